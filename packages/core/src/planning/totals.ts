import { sum } from '../records/lists';
import type { Day } from '../records/scopes';
import { plannedMinutesOf } from '../schedule';
import { isLost } from '../schedule/shot';

export type PlanTotals = Record<'scenes' | 'pageEighths' | 'shots' | 'shotsDone' | 'minutes' | 'bookings', number>;

/** A carried shot counts once, on the day that it went to. */
export function planTotals(days: readonly Day[]): PlanTotals {
  const blocks = days.flatMap((day) => day.blocks.all());
  const shots = days.flatMap((day) => day.shots.all()).filter((shot) => !isLost(shot));
  return {
    scenes: blocks.filter(({ type, holdsCarried }) => type === 'scene' && !holdsCarried).length,
    pageEighths: sum(blocks, (block) => block.pageEighths ?? 0),
    shots: shots.length,
    shotsDone: shots.filter(({ status }) => status === 'done').length,
    minutes: plannedMinutesOf(blocks),
    bookings: sum(days, (day) => day.bookings.size),
  };
}
