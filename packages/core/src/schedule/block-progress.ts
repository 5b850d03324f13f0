import type { MutableDay } from '../records/working-copy';
import { laterOf, minutesBetween } from '../time';
import { type Block, isRunning, isUntouched } from './block';
import { blocksJumped, moveUp } from './move-up';
import { unfinishedShotsOf, workBlocks } from './running-order';
import type { Shot } from './shot';
import { stopShot } from './stop-shot';

// How blocks start and stop. Several actions lead to each of these.

function leaveShots(day: MutableDay, at: string, isLeft: (shot: Shot) => boolean): void {
  for (const shot of day.shots.where('status', 'rolling'))
    if (isLeft(shot) && (shot.clockStartedAt ?? at) <= at) stopShot(day, shot, at, { status: 'todo' });
}

export function closeBlock(day: MutableDay, block: Block, at: string, inferred = false): void {
  leaveShots(day, at, ({ blockId }) => blockId === block.id);
  day.blocks.update(block.id, { actualEnd: laterOf(at, block.actualStart ?? at), endInferred: inferred || undefined });
}

function startsAfter({ actualStart, resumedAt }: Block, at: string): string[] {
  return [actualStart, resumedAt].flatMap((start) => (start && start > at ? [start] : []));
}

/** Ends the running block, and every earlier one with no unfinished shots. */
function closeOthers(day: MutableDay, starting: Block, at: string): void {
  const blocks = workBlocks(day);
  const position = blocks.findIndex(({ id }) => id === starting.id);
  for (const [index, other] of blocks.entries()) {
    if (index === position || other.actualEnd || startsAfter(other, at).length > 0) continue;
    const passed = index < position && unfinishedShotsOf(day, other.id).length === 0;
    if (other.actualStart || passed) closeBlock(day, other, at, blocks.slice(index, position).some(isUntouched));
  }
  if (day.shoot.type === 'production') leaveShots(day, at, ({ blockId }) => blockId !== starting.id);
}

/** Starts a block, or goes back into one that has ended. */
export function openBlock(day: MutableDay, block: Block, at: string): void {
  if (isRunning(block)) return;
  const { id, actualStart, actualEnd, breakMinutes = 0 } = block;

  // A start that syncs late takes its place in the past, and leaves alone what began after it.
  const [overtakenAt] = workBlocks(day)
    .flatMap((other) => (other.id === id ? [] : startsAfter(other, at)))
    .sort();
  if (!overtakenAt && !actualEnd && day.shoot.type === 'production') moveUp(day, block, blocksJumped(day, id, at));
  closeOthers(day, block, at);

  if (actualEnd && actualEnd > at) {
    day.blocks.update(id, { actualStart: actualStart ?? at });
    return;
  }
  day.blocks.update(id, { actualStart: actualStart ?? at, actualEnd: overtakenAt, endInferred: undefined });
  if (!actualStart || !actualEnd) return;
  day.blocks.update(id, { resumedAt: at });
  // Shots keep their own time. A block without any goes on for what it had left.
  if (day.shots.where('blockId', id).length === 0)
    day.blocks.update(id, { breakMinutes: breakMinutes + minutesBetween(actualEnd, at) });
}
