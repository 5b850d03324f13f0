import type { ActionContext } from '../actions/context';
import type { MutableDay } from '../records/working-copy';
import { SECOND, toMs } from '../time';
import { closeBlock, openBlock } from './block-progress';
import { runningBlock } from './running-order';
import type { Shot } from './shot';
import { timeSpent } from './shot-clock';
import { stopShot } from './stop-shot';
import type { Tick } from './tick';

// How shots start and finish. Several actions lead to each of these.

/** What happened on set outranks a carry or a drop that was made meanwhile. */
export function completeShot(
  day: MutableDay,
  shot: Shot,
  { at, actor, newId }: ActionContext,
  fields: Pick<Tick, 'shooterId' | 'byApproval'>,
): void {
  day.ticks.put({ ...fields, id: newId(`tick/${shot.id}`), shotId: shot.id, at, by: actor.id });
  if (shot.status !== 'done')
    stopShot(day, shot, at, { status: 'done', carriedToShootId: undefined, carriedBy: undefined });
}

export function cancelTicks(day: MutableDay, shotId: string, cancels: string[], { actor, newId }: ActionContext): void {
  if (cancels.length > 0) day.ticks.put({ id: newId(`untick/${shotId}`), shotId, by: actor.id, cancels });
}

/** Starts a shot's clock, and with it the shot's block. A pickup never restarts a block that has ended. */
export function openShot(day: MutableDay, shot: Shot, at: string): void {
  const block = day.blocks.bringBack(shot.blockId);
  if (!block.actualEnd) openBlock(day, block, at);
  if (shot.status !== 'todo') return;

  // The set is back at a scene that broke for a meal, so the meal is over.
  const meal = runningBlock(day);
  if (meal?.type === 'lunch' && meal.id !== block.id && (meal.resumedAt ?? meal.actualStart ?? at) <= at)
    closeBlock(day, meal, at);

  const others = day.shoot.type === 'production' ? day.shots.where('status', 'rolling') : [];
  // A start that syncs late runs only until the set moved on.
  const [overtakenAt] = [...others.map(({ clockStartedAt }) => clockStartedAt), day.blocks.require(block.id).actualEnd]
    .filter((moment) => moment && moment > at)
    .sort();
  const firstStartedAt = shot.firstStartedAt && shot.firstStartedAt < at ? shot.firstStartedAt : at;
  // Another phone has already counted those minutes.
  if (overtakenAt && shot.clockStartedAt && (shot.clockStoppedAt ?? at) > at) {
    day.shots.update(shot.id, { firstStartedAt });
    return;
  }
  if (!overtakenAt) for (const other of others) stopShot(day, other, at, { status: 'todo' });
  day.shots.update(shot.id, {
    status: overtakenAt ? 'todo' : 'rolling',
    clockStartedAt: at,
    clockStoppedAt: overtakenAt,
    earlierSeconds: Math.round(timeSpent(shot, toMs(at)) / SECOND) || undefined,
    firstStartedAt,
  });
}
