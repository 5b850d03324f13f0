import { z } from 'zod';
import { EVERYONE } from '../members/roles';
import { type AnyRecord, COLLECTION_NAMES, collectionNamed } from '../records/collections';
import { type DayDraft, editorOf, type OfficeDraft } from '../records/draft';
import { Id, Instant } from '../records/fields';
import { pick } from '../records/lists';
import { WORKSPACE } from '../records/scopes';
import { goLive, hasBegun } from '../shoots/going-live';
import type { HeldAction } from '../wrap/held-action';
import type { ActionContext, Trace } from './context';
import { defineOfficeAction } from './define-action';
import { type FieldChange, refuseConflict, stampedFields, type Values, withEmptyAs } from './field-changes';
import { notAllowed, Refusal } from './refusal';

function ownTrace(context: ActionContext, actionId: string): Trace {
  const trace = context.trace(actionId);
  if (!trace) throw new Refusal('not_found', 'That change was never applied.');
  if (trace.actor.id !== context.actor.id || trace.actor.role !== context.actor.role) throw notAllowed();
  if (trace.final) throw new Refusal('blocked', `“${trace.summary}” cannot be taken back.`);
  return trace;
}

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

const removesShoot = ({ collection, after }: FieldChange): boolean => collection === 'shoots' && after.removed === true;

function stateOf(context: ActionContext, change: FieldChange): DayDraft | OfficeDraft {
  return change.scope === WORKSPACE ? context.office : context.day(change.scope, { evenRemoved: removesShoot(change) });
}

/** A device does not keep a removed shoot, so it leaves bringing one back to the server. */
function isForgotten(context: ActionContext, change: FieldChange): boolean {
  return removesShoot(change) && !editorOf(stateOf(context, change), 'shoots').getEvenRemoved(change.id);
}

/** Replaces values that an action wrote, provided that they still stand. */
function rewrite(
  context: ActionContext,
  change: FieldChange,
  written: Values,
  values: (record: AnyRecord) => Values,
): void {
  const editor = editorOf(stateOf(context, change), change.collection);
  const { id, after } = change;
  const record: AnyRecord = editor.getEvenRemoved(id) ?? (after.removed ? { id, removed: true } : editor.require(id));
  refuseConflict(written, pick(record, Object.keys(written)));
  editor.put({ ...record, ...withEmptyAs(undefined, values(record)) });
}

function reverse(context: ActionContext, change: FieldChange): void {
  const { before, after } = change;
  if (!before) {
    rewrite(context, change, after, () => ({ removed: true }));
    return;
  }
  // Extensions add up across devices, so one is undone by subtracting it.
  const { extraMinutes, ...written } = after;
  rewrite(context, change, written, (record) =>
    extraMinutes === undefined
      ? before
      : { ...before, extraMinutes: Number(record.extraMinutes) - Number(extraMinutes) + Number(before.extraMinutes) },
  );
}

function refuseOrphans(context: ActionContext, change: FieldChange): void {
  const { collection, id } = change;
  for (const name of COLLECTION_NAMES) {
    const { references = {}, noun } = collectionNamed(name);
    for (const field in references) {
      if (references[field] === collection && editorOf(stateOf(context, change), name).where(field, id).length > 0) {
        throw new Refusal('conflict', `That ${collectionNamed(collection).noun} has been given a ${noun} since.`);
      }
    }
  }
}

export const undo = defineOfficeAction({
  type: 'undo',
  allowed: EVERYONE,
  args: z.object({ actionId: Id }),
  describe: () => 'Undo',
  apply(_, { actionId }, context) {
    if (amendHeld(context, actionId, () => ({ status: 'dismissed' }))) return;
    const { changes, undoWith } = ownTrace(context, actionId);
    if (undoWith) {
      context.run(undoWith);
      return;
    }
    if (changes.some((change) => isForgotten(context, change))) return;
    // A shoot's own record comes back first and goes last, since its other records are reached through it.
    const rank = ({ collection, before }: FieldChange): number =>
      collection !== 'shoots' ? 0 : before && !before.removed ? -1 : 1;
    const ordered = [...changes].sort((a, b) => rank(a) - rank(b));
    const leaving = new Set(ordered.filter((change) => rank(change) === 1).map(({ scope }) => scope));
    for (const change of ordered) reverse(context, change);
    for (const change of ordered.filter(({ scope }) => !leaving.has(scope))) {
      if (!change.before || change.before.removed) refuseOrphans(context, change);
      if (change.collection === 'shoots' && hasBegun(context.day(change.scope))) goLive(context.day(change.scope));
    }
  },
});

/** "This happened five minutes ago": moves every time that an action stamped. */
export const retime = defineOfficeAction({
  type: 'retime',
  allowed: EVERYONE,
  args: z.object({ actionId: Id, to: Instant }),
  describe: () => 'Correct a time',
  apply(_, { actionId, to }, context) {
    if (
      amendHeld(context, actionId, (held) => ({
        actionJson: JSON.stringify({ ...JSON.parse(held.actionJson), at: to }),
      }))
    )
      return;
    const { changes, at } = ownTrace(context, actionId);
    for (const change of changes) {
      const fields = stampedFields(change, at);
      if (fields.length === 0) continue;
      rewrite(context, change, pick(change.after, fields), () =>
        Object.fromEntries(fields.map((field) => [field, to])),
      );
    }
  },
});
