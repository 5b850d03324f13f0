import type { Editor } from '../records/editor';
import type { StoredRecord } from '../records/fields';
import { sortBy } from '../records/lists';
import { remembered } from '../records/remembered';
import type { Day } from '../records/scopes';
import { type Block, isRunning } from './block';
import { isUnfinished, type Shot } from './shot';

const inOrder = remembered((blocks: readonly Block[]) =>
  sortBy(
    blocks,
    (block) => (block.type === 'wrap' ? 1 : 0),
    (block) => block.order,
    (block) => block.plannedStart,
    (block) => block.id,
  ),
);

/** Every block in running order. The wrap block is always last. */
export function orderedBlocks(day: Day): Block[] {
  return [...inOrder(day.blocks.all())];
}

/** The blocks before wrap, in running order. */
export function workBlocks(day: Day): Block[] {
  return orderedBlocks(day).filter(({ type }) => type !== 'wrap');
}

export function runningBlock(day: Day): Block | undefined {
  return sortBy(day.blocks.all().filter(isRunning), (block) => block.actualStart ?? '').pop();
}

export function shotsOf(day: Day, blockId: string): Shot[] {
  return sortBy(
    day.shots.where('blockId', blockId),
    (shot) => shot.order,
    (shot) => shot.id,
  );
}

export function orderedShots(day: Day): Shot[] {
  return orderedBlocks(day).flatMap(({ id }) => shotsOf(day, id));
}

export function unfinishedShotsOf(day: Day, blockId: string): Shot[] {
  return shotsOf(day, blockId).filter(isUnfinished);
}

/** Puts `record` before `beforeId` among `siblings`, or last, and numbers them all afresh. */
export function placeBefore<R extends StoredRecord & { order: number }>(
  editor: Editor<R>,
  siblings: readonly R[],
  record: R,
  beforeId: string | undefined,
): void {
  if (beforeId === record.id) return;
  const placed = siblings.filter(({ id }) => id !== record.id);
  const index = placed.findIndex(({ id }) => id === beforeId);
  placed.splice(index < 0 ? placed.length : index, 0, record);
  for (const [order, { id, order: was }] of placed.entries())
    if (order !== was) editor.update(id, { order } as Partial<R>);
}
