import { defineTrigger } from '../actions/define-trigger';
import type { Booking } from '../check-in/booking';
import type { StoredRecord } from '../records/fields';
import type { RecordOf } from '../records/model-types';
import type { Day } from '../records/scopes';
import { toMs } from '../time';
import type { Block } from './block';
import { generalCall } from './day-time';
import type { Shot } from './shot';

type DayRecord = StoredRecord &
  Partial<Pick<Block, 'actualStart' | 'actualEnd'>> &
  Partial<Pick<Booking, 'checkedInAt'> & Pick<Shot, 'doneAt'> & Pick<RecordOf<'takes'>, 'rolledAt'>>;

function showsWork(record: DayRecord | undefined): boolean {
  if (!record || record.removed) return false;
  return (
    (record.actualStart ?? record.actualEnd ?? record.checkedInAt ?? record.doneAt ?? record.rolledAt) !== undefined
  );
}

export function hasBegun(day: Day): boolean {
  return day.takes.size > 0 || [day.blocks, day.bookings, day.shots].some((rows) => rows.all().some(showsWork));
}

/** Live, or between its call and its wrap though nobody has tapped anything. */
export function isUnderWay(day: Day, now: number): boolean {
  const { status, calledOff, wrapTime } = day.shoot;
  if (calledOff || status === 'locked') return false;
  return status === 'live' || (now < toMs(wrapTime) && now >= toMs(generalCall(day) ?? wrapTime));
}

/** A shoot is live for as long as any record shows work on it. */
export const deriveLive = defineTrigger({
  on: ['blocks', 'bookings', 'shots', 'takes'],
  run(day, changes) {
    const { id, status } = day.shoot;
    if (status === 'planned' && changes.some(({ after }) => showsWork(after)))
      day.shoots.update(id, { status: 'live' });
    if (status === 'live' && changes.some(({ before, after }) => showsWork(before) && !showsWork(after)))
      day.shoots.update(id, { status: hasBegun(day) ? 'live' : 'planned' });
  },
});
