import { deriveId } from '../records/ids';
import type { Day } from '../records/scopes';
import { minutesBetween } from '../time';
import { type Block, plannedEnd } from './block';
import { placeOf } from './place';

/** On a production, a gap between two places is a company move. It is shown as a block, and never stored. */
export function moveBetween(day: Day, previous: Block | undefined, next: Block): Block | undefined {
  if (
    !previous ||
    day.shoot.type === 'event' ||
    [previous, next].some(({ type }) => type === 'travel' || type === 'wrap')
  )
    return undefined;
  const [from, to] = [placeOf(day, previous), placeOf(day, next)];
  const plannedStart = plannedEnd(previous);
  const plannedMinutes = minutesBetween(plannedStart, next.plannedStart);
  if (!from || !to || from === to || plannedMinutes <= 0) return undefined;
  return {
    id: deriveId(next.id, 'move'),
    type: 'travel',
    sceneLabel: 'Company move',
    locationId: to.id,
    order: next.order,
    plannedStart,
    plannedMinutes,
    extraMinutes: 0,
  };
}
