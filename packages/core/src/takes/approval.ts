import type { ActionContext } from '../actions/context';
import { defineTrigger } from '../actions/define-trigger';
import { idsOf } from '../records/lists';
import type { MutableDay } from '../records/working-copy';
import { cancelTicks, completeShot } from '../schedule/shot-progress';
import { ticksOf } from '../schedule/tick';
import { approvedTake } from './slate';
import type { Take } from './take';

export function isDoneByApproval(day: MutableDay, shotId: string): boolean {
  return ticksOf(day, shotId).some(({ byApproval }) => byApproval);
}

/** A take that is both cut and approved, in either order, finishes its shot. */
export function finishIfInTheCan(day: MutableDay, take: Take, context: ActionContext): void {
  if (take.approved && take.cutAt) completeShot(day, day.shots.require(take.shotId), context, { byApproval: true });
}

/** Cancels the tick that the approval gave, and its author's "Next shot" tick after it. */
export function withdrawApproval(day: MutableDay, shotId: string, context: ActionContext): void {
  const ticks = ticksOf(day, shotId);
  const approval = ticks.find(({ byApproval }) => byApproval);
  if (!approval) return;
  const resting = ticks.filter(({ byApproval, by, at }) => byApproval || (by === approval.by && at >= approval.at));
  cancelTicks(day, shotId, idsOf(resting), context);
}

/** Undone out of order, a cut or an approval is not the action that finished the shot, so the shot must follow it. */
export const followApproval = defineTrigger({
  on: ['takes'],
  run(day, changes, context) {
    for (const { before, after } of changes) {
      if (!before || !day.shots.get(after.shotId)) continue;
      const approved = approvedTake(day, after.shotId);
      // An estimated cut comes from leaving the shot, which does not finish it.
      const restored = !before.approved || (!before.cutAt && !after.cutEstimated);
      if (restored && !isDoneByApproval(day, after.shotId)) finishIfInTheCan(day, after, context);
      const withdrawn = !approved || (approved.id === after.id && !approved.cutAt);
      if (before.approved && before.cutAt && withdrawn) withdrawApproval(day, after.shotId, context);
    }
  },
});
