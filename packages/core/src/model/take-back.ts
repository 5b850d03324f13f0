import { z } from 'zod';
import type { ActionContext } from '../actions/context';
import { defineWorkspaceAction } from '../actions/define-action';
import { type FieldChange, ownFields } from '../actions/field-changes';
import { retimeAction, undoAction } from '../actions/undo';
import { chosenProjectIds } from '../members/access';
import { EVERYONE } from '../members/roles';
import { Id, Instant } from '../records/fields';
import { noSuchProject } from '../records/refusal';
import { idOfScope, scopeType } from '../records/scopes';
import { type HeldAction, heldEnvelope } from '../wrap/held-action';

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

/** The project that reversing a change would write to, or put a shoot back in. */
function projectIdOf({ scope, collection, id, before }: FieldChange): unknown {
  if (collection === 'projects') return id;
  if (collection === 'shoots') return before?.projectId;
  return scopeType(scope) === 'project' ? idOfScope(scope) : undefined;
}

/** They may have lost a project since they changed it. */
function requireProjects({ actor, workspace, trace }: ActionContext, actionId: string): void {
  const chosen = chosenProjectIds(workspace.members.get(actor.id));
  if (!chosen) return;
  for (const change of trace(actionId)?.changes ?? []) {
    const id = projectIdOf(change);
    if (typeof id === 'string' && !chosen.includes(id) && ownFields(change).length > 0) throw noSuchProject();
  }
}

export const undo = defineWorkspaceAction({
  type: 'undo',
  allowed: EVERYONE,
  args: z.object({ actionId: Id }),
  describe: () => 'Undo',
  apply(_, { actionId }, context) {
    requireProjects(context, actionId);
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
    const retimed = (held: HeldAction): Partial<HeldAction> => ({
      actionJson: JSON.stringify({ ...heldEnvelope(held), at: to }),
    });
    if (!amendHeld(context, actionId, retimed)) retimeAction(context, actionId, to);
  },
});
