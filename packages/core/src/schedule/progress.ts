import type { ActionContext } from '../actions/context';
import type { DayDraft } from '../records/draft';
import { sortBy } from '../records/lists';
import { goLive } from '../shoots/going-live';
import { laterOf, SECOND, toMs } from '../time';
import { type Block, isRunning } from './block';
import { blocksJumped, moveUp } from './move-up';
import { unfinishedShotsOf, workBlocks } from './running-order';
import type { Shot } from './shot';
import { timeSpent } from './shot-clock';

// How blocks and shots start and stop. Several actions lead to each of these.

/** Stops a shot's clock, keeping the time spent, and cuts its open take. */
export function stopShot(day: DayDraft, shot: Shot, at: string, fields: Partial<Shot>): void {
  for (const take of day.takes.where('cutAt', undefined)) {
    if (take.shotId === shot.id && take.rolledAt <= at) day.takes.update(take.id, { cutAt: at, cutEstimated: true });
  }
  const { clockStartedAt, clockStoppedAt } = shot;
  day.shots.update(shot.id, {
    clockStoppedAt: clockStoppedAt ?? (clockStartedAt && laterOf(at, clockStartedAt)),
    ...fields,
  });
}

export function completeShot(day: DayDraft, shot: Shot, { at, actor }: ActionContext): void {
  goLive(day);
  if (shot.status !== 'done') stopShot(day, shot, at, { status: 'done', doneAt: at, doneBy: actor.id });
}

/** Takes a shot out of the day. An extension stays, since that time was used; a trim goes. */
export function loseShot(day: DayDraft, shot: Shot, at: string, fields: Partial<Shot>): void {
  stopShot(day, shot, at, { extraMinutes: Math.max(0, shot.extraMinutes), ...fields });
}

export function closeBlock(day: DayDraft, block: Block, at: string, inferred = false): void {
  for (const shot of day.shots.where('status', 'rolling')) {
    if (shot.blockId === block.id && (shot.clockStartedAt ?? at) <= at) stopShot(day, shot, at, { status: 'todo' });
  }
  day.blocks.update(block.id, { actualEnd: laterOf(at, block.actualStart ?? at), endInferred: inferred || undefined });
}

export function openBlock(day: DayDraft, block: Block, at: string): void {
  goLive(day);
  if (isRunning(block)) return;

  // A start that syncs late takes its place in the past, and leaves alone what began after it.
  const [overtakenAt] = workBlocks(day)
    .flatMap(({ id, actualStart }) => (id !== block.id && actualStart && actualStart > at ? [actualStart] : []))
    .sort();
  if (!overtakenAt && !block.actualEnd && day.shoot.type === 'production')
    moveUp(day, block, blocksJumped(day, block.id));

  const blocks = workBlocks(day);
  const position = blocks.findIndex(({ id }) => id === block.id);
  const untouched = (other: Block): boolean => !other.actualStart && !other.actualEnd;
  for (const [index, other] of blocks.entries()) {
    if (index === position || other.actualEnd || (other.actualStart && other.actualStart > at)) continue;
    const passed = index < position && unfinishedShotsOf(day, other.id).length === 0;
    if (other.actualStart || passed) closeBlock(day, other, at, blocks.slice(index, position).some(untouched));
  }

  const endedLater = block.actualEnd && block.actualEnd > at ? block.actualEnd : undefined;
  const actualEnd = endedLater ?? overtakenAt;
  day.blocks.update(block.id, {
    actualStart: block.actualStart ?? at,
    actualEnd,
    endInferred: endedLater ? block.endInferred : undefined,
  });
}

/** Starts a shot's clock, and with it the shot's block. A pickup never restarts a block that has ended. */
export function openShot(day: DayDraft, shot: Shot, at: string): void {
  goLive(day);
  const block = day.blocks.bringBack(shot.blockId);
  if (!block.actualEnd) openBlock(day, block, at);
  if (shot.status !== 'todo') return;

  const others = day.shoot.type === 'production' ? day.shots.where('status', 'rolling') : [];
  const [overtaker] = sortBy(
    others.filter(({ clockStartedAt = at }) => clockStartedAt > at),
    ({ clockStartedAt = at }) => clockStartedAt,
  );
  if (!overtaker) for (const other of others) stopShot(day, other, at, { status: 'todo' });
  day.shots.update(shot.id, {
    status: overtaker ? 'todo' : 'rolling',
    clockStartedAt: at,
    clockStoppedAt: overtaker?.clockStartedAt,
    earlierSeconds: Math.round(timeSpent(shot, toMs(at)) / SECOND) || undefined,
    firstStartedAt: shot.firstStartedAt ?? at,
  });
}
