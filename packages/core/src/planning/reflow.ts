import type { MutableDay } from '../records/working-copy';
import { type Block, plannedEnd } from '../schedule/block';
import { workBlocks } from '../schedule/running-order';
import { laterOf, minutesBetween, minutesLater } from '../time';

/**
 * Re-times the day after its blocks changed from `before`. A block that followed on still does, a gap takes up what
 * runs into it, and a block that is fixed, begun or `typed` stays where it is.
 */
export function reflow(
  day: MutableDay,
  before: readonly Block[],
  { typed, moved }: { typed?: string; moved?: readonly string[] } = {},
): void {
  const gaps = new Map<string, number>();
  for (const [index, block] of before.entries()) {
    const previous = before[index - 1];
    if (previous && !moved?.includes(block.id))
      gaps.set(block.id, minutesBetween(plannedEnd(previous), block.plannedStart));
  }

  let free = before[0]?.plannedStart;
  for (const [index, block] of workBlocks(day).entries()) {
    const gap = gaps.get(block.id) ?? 0;
    let { plannedStart } = block;
    if (free && !block.fixed && !block.actualStart && block.id !== typed)
      plannedStart = gap > 0 ? laterOf(plannedStart, free) : minutesLater(free, index === 0 ? 0 : gap);
    free = plannedEnd(plannedStart === block.plannedStart ? block : day.blocks.update(block.id, { plannedStart }));
  }
}
