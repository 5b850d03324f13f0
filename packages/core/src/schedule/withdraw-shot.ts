import type { ActionContext } from '../actions/context';
import { deriveId } from '../records/ids';
import { Refusal } from '../records/refusal';
import { idOfScope, isShootScope } from '../records/scopes';
import { makeRoom } from './make-room';
import type { Shot } from './shot';
import { loseShot } from './stop-shot';

type Departed = Pick<Shot, 'id' | 'carriedToShootId' | 'movedTo'>;

/** Where a shot went next: a carried one as a copy, and a moved one under its own id. */
export function nextStopOf({ id, carriedToShootId, movedTo }: Departed): { scope: string; id: string } | undefined {
  if (carriedToShootId) return { scope: carriedToShootId, id: deriveId(id, carriedToShootId) };
  return movedTo ? { scope: movedTo, id } : undefined;
}

/** A shot that was got is owed nowhere, however far it had gone. One that is only taken back must be untouched there. */
export function withdrawShot(shot: Departed, got: boolean, context: ActionContext): void {
  const next = nextStopOf(shot);
  if (!next) return;
  const here = { carriedToShootId: undefined, movedTo: undefined, carriedBy: undefined };
  if (!isShootScope(next.scope)) {
    const { sceneShots } = context.project(idOfScope(next.scope)) ?? {};
    const waiting = sceneShots?.getEvenRemoved(next.id);
    if (!waiting) return;
    sceneShots?.put({ ...waiting, movedTo: undefined, removed: true });
    withdrawShot(waiting, got, context);
    return;
  }

  const target = context.day(next.scope, { evenRemoved: true, evenLocked: got });
  const copy = target.shots.getEvenRemoved(next.id);
  if (!copy) return;
  const begun = !copy.removed && (copy.firstStartedAt ?? copy.doneAt ?? target.takes.where('shotId', copy.id)[0]);
  if (!got && target.shoot && begun)
    throw new Refusal('blocked', `${copy.label} has already been taken up on ${target.shoot.title}.`);
  if (target.shoot?.status !== 'locked') {
    // One that was begun stays on that day's record, as a shot of its own.
    const own = { ...here, carriedFromShotId: undefined };
    if (!begun) target.shots.put({ ...copy, ...here, status: 'todo', removed: true });
    else if (copy.status === 'done') target.shots.update(copy.id, own);
    else loseShot(target, copy, context.at, { ...own, status: 'dropped' });
    if (!begun && target.shoot && !copy.removed) makeRoom(target, copy.blockId, -copy.plannedMinutes);
    const block = target.blocks.get(copy.blockId);
    const emptied = block && !block.actualStart && target.shots.where('blockId', block.id).length === 0;
    if (emptied && !copy.removed && shot.movedTo) target.blocks.remove(block.id);
  }
  withdrawShot(copy, got, context);
}
