import { renumber, reordered } from '../records/order';
import type { Day } from '../records/scopes';
import type { MutableDay } from '../records/working-copy';
import { type Moment, minutesLater, toMs } from '../time';
import { type Block, isUntouched } from './block';
import { runningBlock, shotsOf, workBlocks } from './running-order';
import { isUnfinished } from './shot';

/** The blocks that are still to come before this one. */
function blocksAhead(day: Day, blockId: string): Block[] {
  const ahead: Block[] = [];
  for (const block of workBlocks(day)) {
    if (block.id === blockId) return ahead;
    if (isUntouched(block)) ahead.push(block);
    else ahead.length = 0;
  }
  return [];
}

/** A scene with no shot list may have been shot with nobody tapping, but not before its time had come. */
function isUnshot(day: Day, { id, type, plannedStart }: Block, at: Moment): boolean {
  const shots = shotsOf(day, id);
  return shots.length > 0 ? shots.some(isUnfinished) : type === 'scene' && toMs(plannedStart) >= toMs(at);
}

function fromFirst(blocks: Block[], isFirst: (block: Block) => boolean): Block[] {
  const first = blocks.findIndex(isFirst);
  return first < 0 ? [] : blocks.slice(first);
}

/** What starting this block now would jump over: the first unshot scene and all that follows it. */
export function blocksJumped(day: Day, blockId: string, at: Moment): Block[] {
  return fromFirst(blocksAhead(day, blockId), (block) => isUnshot(day, block, at));
}

/** What would move later if this block went ahead of `beforeId`, or else next. */
export function blocksDisplaced(day: Day, blockId: string, at: Moment, beforeId?: string): Block[] {
  if (beforeId) return fromFirst(blocksAhead(day, blockId), ({ id }) => id === beforeId);
  return runningBlock(day) ? blocksAhead(day, blockId) : blocksJumped(day, blockId, at);
}

/** Gives `block` the place and time of the first of `displaced`, which all move later by its length. */
export function moveUp(day: MutableDay, block: Block, displaced: readonly Block[]): void {
  const [first] = displaced;
  if (!first) return;
  const retime = ({ id, originalStart, plannedStart }: Block, to: string): Block =>
    day.blocks.update(id, { plannedStart: to, originalStart: originalStart ?? plannedStart });

  renumber(day.blocks, reordered(workBlocks(day), [block.id], first.id));
  retime(block, first.plannedStart);
  for (const other of displaced)
    if (!other.fixed) retime(other, minutesLater(other.plannedStart, block.plannedMinutes));
}
