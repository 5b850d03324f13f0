import type { Day } from '../records/scopes';
import { instantAt, laterOf, minutesLater } from '../time';
import { type Block, plannedEnd } from './block';
import { workBlocks } from './running-order';

const USUAL_DAY_MINUTES = 10 * 60;

/** Where a block goes that follows on from the last one. An empty day opens a usual day's length before its wrap. */
export function nextFreeSlot(day: Day): Pick<Block, 'order' | 'plannedStart'> {
  const last = workBlocks(day).pop();
  if (last) return { order: last.order + 1, plannedStart: plannedEnd(last) };
  const { date, timeZone, wrapTime } = day.shoot;
  return {
    order: 0,
    plannedStart: laterOf(minutesLater(wrapTime, -USUAL_DAY_MINUTES), instantAt(date, '00:00', timeZone)),
  };
}
