import { sortBy } from '../records/lists';
import { memoize } from '../records/memoize';
import type { Day } from '../records/scopes';
import { type Block, isRunning, isUntouched } from './block';
import { isUnfinished, type Shot } from './shot';

const inOrder = memoize((blocks: readonly Block[]) =>
  sortBy(blocks, (block) => (block.type === 'wrap' ? 1 : 0), 'order', 'plannedStart', 'id'),
);

/** Every block in running order. The wrap block is always last. */
export function orderedBlocks(day: Day): Block[] {
  return [...inOrder(day.blocks.all())];
}

/** The blocks before wrap, in running order. */
export function workBlocks(day: Day): Block[] {
  return orderedBlocks(day).filter(({ type }) => type !== 'wrap');
}

/** The index after the last block that has started or ended. */
export function firstAhead(blocks: readonly Block[]): number {
  return blocks.map(isUntouched).lastIndexOf(false) + 1;
}

export function runningBlock(day: Day): Block | undefined {
  return sortBy(day.blocks.all().filter(isRunning), (block) => block.actualStart ?? '').pop();
}

export function shotsOf(day: Day, blockId: string): Shot[] {
  return sortBy(day.shots.where('blockId', blockId), 'order', 'id');
}

export function orderedShots(day: Day): Shot[] {
  return orderedBlocks(day).flatMap(({ id }) => shotsOf(day, id));
}

export function unfinishedShotsOf(day: Day, blockId: string): Shot[] {
  return shotsOf(day, blockId).filter(isUnfinished);
}
