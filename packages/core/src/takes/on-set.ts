import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import type { Block } from '../schedule/block';
import { runningBlock, shotsOf, unfinishedShotsOf, workBlocks } from '../schedule/running-order';
import type { Shot } from '../schedule/shot';
import { openTake } from './slate';

/** What the set is working on. */
export interface OnSet {
  /** The block in hand: running, being picked up, or due next. None once the day is over. */
  block?: Block;
  /** The shot on the slate. One that was just finished stays there, to be rolled again, until the set moves on. */
  shot?: Shot;
  nextShot?: Shot;
  nextBlock?: Block;
}

export function onSet(day: Day): OnSet {
  const blocks = workBlocks(day);
  const shooting = day.shots.get(openTake(day)?.shotId) ?? day.shots.where('status', 'rolling')[0];
  const block = day.blocks.get(shooting?.blockId) ?? runningBlock(day) ?? blocks.find(({ actualEnd }) => !actualEnd);
  if (!block) return {};

  const unfinished = unfinishedShotsOf(day, block.id);
  const done = shotsOf(day, block.id).filter(({ status, firstStartedAt }) => status === 'done' && firstStartedAt);
  const shot = shooting ?? sortBy(done, ({ doneAt = '' }) => doneAt).pop() ?? unfinished[0];
  const others = unfinished.filter(({ id }) => id !== shot?.id);
  return {
    block,
    shot,
    nextShot: others.find(({ order }) => order > (shot?.order ?? -1)) ?? others[0],
    nextBlock: blocks.find(({ id, actualEnd }) => id !== block.id && !actualEnd),
  };
}
