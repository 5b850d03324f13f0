import type { ActionContext } from '../actions/context';
import { defineTrigger } from '../actions/define-trigger';
import { memberName } from '../members/access';
import { deriveId } from '../records/ids';
import { orderAfter } from '../records/order';
import type { MutableDay } from '../records/working-copy';
import { line } from '../text';
import { formatDate } from '../time';
import { blockForCarried } from './carried-block';
import { lastTakeNumber } from './last-take-number';
import { makeRoom } from './make-room';
import { planOf, remainingAssignees, type Shot } from './shot';
import { withdrawShot } from './withdraw-shot';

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
    ...remainingAssignees(context.workspace, shot),
    lastChance: undefined,
    status: 'todo',
    extraMinutes: 0,
    carriedFromShootId: day.shoot.id,
    carriedFromShotId: shot.id,
    carriedFromDate: day.shoot.date,
    earlierTakes: lastTakeNumber(day, shot.id),
  });
  makeRoom(target, block.id, shot.plannedMinutes);
}

const NEWS: Partial<Record<Shot['status'], string>> = {
  done: 'was got, and is no longer carried over',
  carried_over: 'is carried over again',
};

function tellCarrier(day: MutableDay, carrier: string, shot: Shot, { notify, workspace, actor }: ActionContext): void {
  notify([carrier], {
    kind: 'carry_changed',
    replaces: shot.id,
    title: `${shot.label.slice(0, 150)} ${NEWS[shot.status] ?? `is back on ${formatDate(day.shoot.date, 'short')}`}`,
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
      if (!before) continue;
      const got = after.status === 'done';
      if (after.movedTo && !after.removed && got !== (before.status === 'done')) {
        if (got) withdrawShot(after, true, context);
        // Its tick was taken back, so it is owed here now.
        else day.shots.update(after.id, { status: 'todo', movedTo: undefined });
      } else if (before.carriedToShootId !== after.carriedToShootId) {
        if (before.carriedToShootId) withdrawShot(before, got, context);
        if (after.carriedToShootId) land(day, after, after.carriedToShootId, context);
      } else if (!before.movedTo || after.movedTo) continue;
      const carrier = before.carriedBy ?? after.carriedBy;
      if (carrier) tellCarrier(day, carrier, after, context);
    }
  },
});
