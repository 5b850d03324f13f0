import { memoize } from '../records/memoize';
import type { Day } from '../records/scopes';
import { type Block, isRunning, realEnd } from '../schedule/block';
import { isRollingIn, lastWorked } from '../schedule/last-worked';
import { workBlocks } from '../schedule/running-order';
import { isUnfinished } from '../schedule/shot';
import { floorToMinute } from '../time';
import type { Deadline } from './deadline';

/** The day at one minute, with the blocks that still have work, in the order that it will be done. */
export interface Progress {
  day: Day;
  remaining: readonly Block[];
  minute: number;
}

type Milestone = Pick<Deadline, 'startOf' | 'endOf' | 'notBefore' | 'recorded'>;

/** A scene that is not running and has no shots left to get keeps nobody waiting. */
export function isStruck(day: Day, block: Block): boolean {
  const shots = day.shots.where('blockId', block.id);
  return !isRunning(block) && shots.length > 0 && !shots.some(isUnfinished);
}

export function startOfBlock({ remaining }: Progress, block: Block): Milestone {
  if (block.actualStart) return { notBefore: floorToMinute(block.actualStart), recorded: true };
  return remaining.includes(block) ? { startOf: remaining.indexOf(block) } : {};
}

/** The end of the work on these blocks, pickups included. Nothing, if all were struck with no work done. */
export function endOfBlocks({ day, remaining, minute }: Progress, blocks: readonly Block[]): Milestone | undefined {
  const notBefore = lastWorked(day, blocks, minute);
  const last = [...blocks]
    .reverse()
    .find((block) => !isStruck(day, block) || lastWorked(day, [block], minute) !== undefined);
  if (!last) return undefined;
  return {
    endOf: remaining.flatMap((block, place) => (blocks.includes(block) ? [place] : [])),
    notBefore,
    recorded: (realEnd(last) !== undefined || isStruck(day, last)) && !isRollingIn(day, blocks),
  };
}

export const endOfDay = memoize((progress: Progress): Milestone => {
  const { length } = progress.remaining;
  return { ...endOfBlocks(progress, workBlocks(progress.day)), endOf: undefined, startOf: length || undefined };
});
