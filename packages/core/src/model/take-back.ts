import { z } from 'zod';
import type { ActionContext } from '../actions/context';
import { defineWorkspaceAction } from '../actions/define-action';
import { retimeAction, undoAction } from '../actions/undo';
import { EVERYONE } from '../members/roles';
import { Id, Instant } from '../records/fields';
import type { HeldAction } from '../wrap/held-action';

/** An action that is held on a locked day was never applied, so it is taken back or corrected where it waits. */
function amendHeld(
  context: ActionContext,
  actionId: string,
  amend: (held: HeldAction) => Partial<HeldAction>,
): boolean {
  if (!context.shootId || context.trace(actionId)) return false;
  const { heldActions } = context.day(context.shootId, { evenLocked: true });
  const held = heldActions.get(actionId);
  if (held?.status !== 'held' || held.actor.id !== context.actor.id) return false;
  heldActions.update(actionId, amend(held));
  return true;
}

export const undo = defineWorkspaceAction({
  type: 'undo',
  allowed: EVERYONE,
  args: z.object({ actionId: Id }),
  describe: () => 'Undo',
  apply(_, { actionId }, context) {
    if (!amendHeld(context, actionId, () => ({ status: 'dismissed' }))) undoAction(context, actionId);
  },
});

/** "This happened five minutes ago". */
export const retime = defineWorkspaceAction({
  type: 'retime',
  allowed: EVERYONE,
  args: z.object({ actionId: Id, to: Instant }),
  describe: () => 'Correct a time',
  apply(_, { actionId, to }, context) {
    const retimed = ({ actionJson }: HeldAction): Partial<HeldAction> => ({
      actionJson: JSON.stringify({ ...JSON.parse(actionJson), at: to }),
    });
    if (!amendHeld(context, actionId, retimed)) retimeAction(context, actionId, to);
  },
});
