import { groupBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { plannedMinutesOf } from '../schedule';
import { blockTitle, plannedEnd } from '../schedule/block';
import { moveBetween } from '../schedule/company-moves';
import { daylight } from '../schedule/daylight';
import { placeOf } from '../schedule/place';
import { workBlocks } from '../schedule/running-order';
import { isLost } from '../schedule/shot';
import { formatMinutes, type Moment, minutesBetween } from '../time';

/** Something in a day's plan that does not fit. */
export interface PlanProblem {
  kind: 'gap' | 'overlap' | 'overfilled' | 'late';
  blockId: string;
  minutes: number;
  message: string;
}

/** How long a block's shots take. At an event shooters work side by side, so the busiest one counts. */
export function shotMinutes(day: Day, blockId: string): number {
  const shots = day.shots.where('blockId', blockId).filter((shot) => !isLost(shot));
  const queues = groupBy(shots, ({ shooterId }) => day.shoot.type === 'event' && shooterId);
  return Math.max(0, ...[...queues.values()].map((queue) => plannedMinutesOf(queue)));
}

export function findPlanProblems(day: Day): PlanProblem[] {
  return workBlocks(day).flatMap((block, index, blocks) => {
    const planProblems: PlanProblem[] = [];
    const title = blockTitle(block);
    function note(kind: PlanProblem['kind'], minutes: number, wording: (length: string) => string): void {
      if (minutes > 0)
        planProblems.push({ kind, blockId: block.id, minutes, message: wording(formatMinutes(minutes)) });
    }
    function noteLate(limit: Moment | undefined, name: string): void {
      if (limit) note('late', minutesBetween(limit, plannedEnd(block)), (by) => `${title} ends ${by} after ${name}.`);
    }

    const previous = blocks[index - 1];
    if (previous) {
      const gap = minutesBetween(plannedEnd(previous), block.plannedStart);
      const movesTo = day.locations.get(moveBetween(day, previous, block)?.locationId)?.name;
      note('gap', gap, (length) => (movesTo ? `${length} to move to ${movesTo}.` : `${length} free before ${title}.`));
      note('overlap', -gap, (length) => `${blockTitle(previous)} runs ${length} into ${title}.`);
    }
    const excess = shotMinutes(day, block.id) - block.plannedMinutes - block.extraMinutes;
    note('overfilled', excess, (length) => `The shots in ${title} need ${length} more than it has.`);
    noteLate(block.mustEndBy, 'it must');
    if (block.endsBySunset) noteLate(daylight(day, placeOf(day, block)).sunset, 'sunset');
    if (index === blocks.length - 1) noteLate(day.shoot.wrapTime, 'wrap');
    return planProblems;
  });
}
