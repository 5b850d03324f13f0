import type { DayDraft } from '../records/draft';
import { renumber, reordered } from '../records/order';
import type { Day } from '../records/scopes';
import { minutesLater } from '../time';
import type { Block } from './block';
import { unfinishedShotsOf, workBlocks } from './running-order';

/** The blocks that are still to come before this one. */
export function blocksAhead(day: Day, blockId: string): Block[] {
  const ahead: Block[] = [];
  for (const block of workBlocks(day)) {
    if (block.id === blockId) return ahead;
    if (block.actualStart || block.actualEnd) ahead.length = 0;
    else ahead.push(block);
  }
  return [];
}

/** What starting this block now would jump over: the first unshot scene and all that follows it. */
export function blocksJumped(day: Day, blockId: string): Block[] {
  const ahead = blocksAhead(day, blockId);
  const first = ahead.findIndex(({ id }) => unfinishedShotsOf(day, id).length > 0);
  return first < 0 ? [] : ahead.slice(first);
}

/** Gives `block` the place and time of the first of `displaced`, which all move later by its length. */
export function moveUp(day: DayDraft, block: Block, displaced: readonly Block[]): void {
  const [first] = displaced;
  if (!first) return;
  const retime = ({ id, originalStart, plannedStart }: Block, to: string): Block =>
    day.blocks.update(id, { plannedStart: to, originalStart: originalStart ?? plannedStart });

  renumber(day.blocks, reordered(workBlocks(day), [block.id], first.id));
  retime(block, first.plannedStart);
  for (const other of displaced)
    if (!other.fixed) retime(other, minutesLater(other.plannedStart, block.plannedMinutes));
}
