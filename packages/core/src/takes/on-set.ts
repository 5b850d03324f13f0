import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import type { Block } from '../schedule/block';
import { openTake } from '../schedule/open-take';
import { remainingWork } from '../schedule/remaining';
import { shotsOf, unfinishedShotsOf } from '../schedule/running-order';
import { isUnfinished, type Shot } from '../schedule/shot';

/** What the set is working on. */
export interface OnSet {
  /** The block in hand: running, being picked up, or due next. None once the day is over. */
  block?: Block;
  /** The shot on the slate. One that was just finished stays there, to be rolled again, until the set moves on. */
  shot?: Shot;
  nextShot?: Shot;
  nextBlock?: Block;
}

/** The shot that the set was last at in this block, unless it was finished before a break. */
function lastInHand(day: Day, { id, resumedAt, actualEnd }: Block): Shot | undefined {
  const shots = shotsOf(day, id);
  const since = shots.some(isUnfinished) ? (actualEnd ?? resumedAt ?? '') : '';
  const begun = shots.filter(({ firstStartedAt }) => firstStartedAt);
  const done = begun.filter(({ doneAt }) => doneAt && doneAt > since);
  const broken = since ? begun.filter(isUnfinished) : [];
  return sortBy(done, ({ doneAt = '' }) => doneAt).pop() ?? sortBy(broken, (shot) => shot.clockStoppedAt ?? '').pop();
}

export function onSet(day: Day): OnSet {
  const { blocks } = remainingWork(day);
  const shooting = day.shots.get(openTake(day)?.shotId) ?? day.shots.where('status', 'rolling')[0];
  const block = day.blocks.get(shooting?.blockId) ?? blocks[0];
  if (!block) return {};

  const unfinished = unfinishedShotsOf(day, block.id);
  const shot = shooting ?? lastInHand(day, block) ?? unfinished[0];
  const others = unfinished.filter(({ id }) => id !== shot?.id);
  return {
    block,
    shot,
    nextShot: others.find(({ order }) => order > (shot?.order ?? -1)) ?? others[0],
    nextBlock: blocks.find(({ id }) => id !== block.id),
  };
}
