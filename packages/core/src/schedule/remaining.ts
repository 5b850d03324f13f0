import type { Day } from '../records/scopes';
import { floorToMinute } from '../time';
import { type Block, isRunning } from './block';
import { workBlocks } from './running-order';
import { LONG_AGO, shotsToGet } from './workload';

/** The work that the day still has. */
export interface Remaining {
  /** In the order that it will be done: the running block, then shots that were left behind, then the rest. */
  blocks: Block[];
  /** Those that the day has moved past, but for their unfinished shots. */
  leftBehind: ReadonlySet<Block>;
  /** When the last finished work ended. */
  since: number;
}

export function remainingWork(day: Day): Remaining {
  const all = workBlocks(day);
  const lastStarted = all.map(({ actualStart }) => actualStart !== undefined).lastIndexOf(true);
  const running = all.filter(isRunning);
  const passed = all.filter((block, index) => block.actualEnd || (!block.actualStart && index < lastStarted));
  const leftBehind = passed.filter(({ id }) => shotsToGet(day, id).length > 0);
  const ahead = all.filter(({ actualEnd }, index) => !actualEnd && index > lastStarted);
  // A block that nobody started was only passed, so its end says nothing about the time.
  const ends = passed.flatMap(({ actualStart, actualEnd, endInferred }) =>
    actualEnd && (actualStart || !endInferred) ? [floorToMinute(actualEnd)] : [],
  );
  return {
    blocks: [...running, ...leftBehind, ...ahead],
    leftBehind: new Set(leftBehind),
    since: Math.max(LONG_AGO, ...ends),
  };
}
