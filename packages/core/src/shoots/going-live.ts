import type { DayDraft } from '../records/draft';
import type { Day } from '../records/scopes';

export function goLive(day: DayDraft): void {
  if (day.shoot.status === 'planned') day.shoots.update(day.shoot.id, { status: 'live' });
}

export function hasBegun(day: Day): boolean {
  return (
    day.takes.size > 0 ||
    day.blocks.all().some((block) => block.actualStart) ||
    day.bookings.all().some((booking) => booking.checkedInAt) ||
    day.shots.where('status', 'done').length > 0
  );
}
