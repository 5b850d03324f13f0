import type { ActionContext } from '../actions/context';
import { defineTrigger } from '../actions/define-trigger';
import { memberName } from '../members/access';
import { deriveId } from '../records/ids';
import { orderAfter } from '../records/order';
import { Refusal } from '../records/refusal';
import type { MutableDay } from '../records/working-copy';
import { line } from '../text';
import { blockForCarried } from './carried-block';
import { makeRoom } from './make-room';
import { planOf, type Shot } from './shot';
import { loseShot } from './stop-shot';

function land(day: MutableDay, shot: Shot, toShootId: string, context: ActionContext): void {
  // A shooter who undoes their tick may not see that day, and their device does not hold it.
  const target = context.day(toShootId, { evenRemoved: true });
  if (!target.shoot) return;
  const id = deriveId(shot.id, toShootId);
  // A copy that was begun there stays on that day's record, and is owed again.
  const kept = target.shots.get(id);
  if (kept) {
    target.shots.update(id, { carriedFromShotId: shot.id, status: kept.status === 'dropped' ? 'todo' : kept.status });
    return;
  }
  const block = blockForCarried(day, day.blocks.require(shot.blockId), target);
  target.shots.put({
    ...planOf(shot),
    id,
    blockId: block.id,
    order: orderAfter(target.shots.where('blockId', block.id)),
    shooterId: context.workspace.members.get(shot.shooterId)?.id,
    lastChance: undefined,
    status: 'todo',
    extraMinutes: 0,
    carriedFromShootId: day.shoot.id,
    carriedFromShotId: shot.id,
    carriedFromDate: day.shoot.date,
  });
  makeRoom(target, block.id, shot.plannedMinutes);
}

/** A shot that was got is owed nowhere, however far it had been carried. One that is only taken back must be untouched. */
function withdraw(shotId: string, fromShootId: string, got: boolean, context: ActionContext): void {
  const target = context.day(fromShootId, { evenRemoved: true, evenLocked: got });
  const copy = target.shots.getEvenRemoved(deriveId(shotId, fromShootId));
  if (!copy) return;
  const begun = !copy.removed && (copy.firstStartedAt ?? copy.doneAt ?? target.takes.where('shotId', copy.id)[0]);
  if (!got && target.shoot && begun)
    throw new Refusal('blocked', `${copy.label} has already been taken up on ${target.shoot.title}.`);
  if (copy.carriedToShootId) withdraw(copy.id, copy.carriedToShootId, got, context);
  if (target.shoot?.status === 'locked') return;

  const notCarried = { carriedToShootId: undefined, carriedBy: undefined };
  if (!begun) {
    target.shots.put({ ...copy, ...notCarried, status: 'todo', removed: true });
    if (target.shoot && !copy.removed) makeRoom(target, copy.blockId, -copy.plannedMinutes);
    return;
  }
  // It stays on that day's record, as a shot of its own.
  const own = { ...notCarried, carriedFromShotId: undefined };
  if (copy.status === 'done') target.shots.update(copy.id, own);
  else loseShot(target, copy, context.at, { ...own, status: 'dropped' });
}

const NEWS: Partial<Record<Shot['status'], string>> = {
  done: 'was got, and is no longer carried over',
  carried_over: 'is carried over again',
};

function tellCarrier(day: MutableDay, carrier: string, shot: Shot, { notify, workspace, actor }: ActionContext): void {
  notify([carrier], {
    kind: 'carry_changed',
    replaces: shot.id,
    title: `${shot.label.slice(0, 150)} ${NEWS[shot.status] ?? 'is no longer carried over'}`,
    body: line(memberName(workspace, actor.id), day.shoot.title),
    shootId: day.shoot.id,
    subjectId: shot.blockId,
  });
}

/** A carried shot has one copy, on the day that it was carried to, for as long as it is carried. */
export const syncCarriedCopies = defineTrigger({
  on: ['shots'],
  run(day, changes, context) {
    for (const { before, after } of changes) {
      if (!before || before.carriedToShootId === after.carriedToShootId) continue;
      if (before.carriedToShootId) withdraw(after.id, before.carriedToShootId, after.status === 'done', context);
      if (after.carriedToShootId) land(day, after, after.carriedToShootId, context);
      const carrier = before.carriedBy ?? after.carriedBy;
      if (carrier) tellCarrier(day, carrier, after, context);
    }
  },
});
