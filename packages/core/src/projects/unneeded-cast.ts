import type { Step } from '../actions/envelope';
import type { Booking } from '../check-in/booking';
import type { Day, Project } from '../records/scopes';
import { isStillToShoot } from '../scenes';
import { isInAnyScene } from './casting';

/** Those of these people who are still expected or on set, and have nothing left to shoot on the day. */
export function noLongerNeeded(day: Day, personIds: readonly string[] = []): Booking[] {
  const blocks = day.blocks.all().filter((block) => isStillToShoot(day, block));
  return personIds
    .flatMap((personId) => day.bookings.where('personId', personId))
    .filter(
      ({ isTalent, checkedOutAt, absent, blockIds }) =>
        isTalent && !checkedOutAt && !absent && !blocks.some(({ id }) => blockIds?.includes(id)),
    );
}

/** Cast and background whose scenes are all on other days, or on none. */
export function castWithoutScenes(day: Day, project: Project): Booking[] {
  return day.bookings
    .where('isTalent', true)
    .filter((booking) => !booking.blockIds && !booking.checkedInAt && isInAnyScene(project, booking.personId));
}

/** Someone on set is checked out. Anyone else is taken off the day. */
export function standDownSteps(bookings: readonly Booking[]): Step[] {
  return bookings.map(({ id, checkedInAt }) =>
    checkedInAt ? { type: 'booking.checkOut', args: { ids: [id] } } : { type: 'booking.remove', args: { id } },
  );
}
