import { z } from 'zod';
import { EVERYONE } from '../members/roles';
import { type AnyRecord, COLLECTION_NAMES, collectionNamed, collectionsIn } from '../records/collections';
import { type DayDraft, editorOf, type OfficeDraft } from '../records/draft';
import { Id, Instant } from '../records/fields';
import { pick } from '../records/lists';
import { WORKSPACE } from '../records/scopes';
import type { HeldAction } from '../wrap/held-action';
import type { ActionContext, Trace } from './context';
import { defineOfficeAction } from './define-action';
import { type FieldChange, ownFields, refuseConflict, sameValue, stampedFields, withEmptyAs } from './field-changes';
import { notAllowed, Refusal } from './refusal';

function ownTrace(context: ActionContext, actionId: string): Trace {
  const trace = context.trace(actionId);
  if (!trace) throw new Refusal('not_found', 'That change was never applied.');
  if (trace.actor.id !== context.actor.id || trace.actor.role !== context.actor.role) throw notAllowed();
  if (trace.final) throw new Refusal('blocked', `“${trace.summary}” cannot be taken back.`);
  if (trace.changes.length === 0)
    throw new Refusal('blocked', `Someone else had already done “${trace.summary}”, and that stands.`);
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

function reverse(context: ActionContext, change: FieldChange): void {
  const { id, collection, before, after } = change;
  const editor = editorOf(stateOf(context, change), collection);
  const { addsUp = [] } = collectionNamed(collection);
  const record: AnyRecord = after.removed ? (editor.getEvenRemoved(id) ?? { id, removed: true }) : editor.require(id);
  const fields = ownFields(change);
  const overwritten = fields.filter((field) => !before || !addsUp.includes(field));
  refuseConflict(after, pick(record, overwritten), before);

  // A device may hold an older copy of a removed record, or none, so it comes back whole.
  const restored = !before ? { removed: true } : after.removed && record.removed ? { ...before } : pick(before, fields);
  for (const field of fields)
    if (!overwritten.includes(field) && !record.removed && !sameValue(record[field], after[field]))
      restored[field] = Number(record[field] ?? 0) - Number(after[field]) + Number(before?.[field]);
  editor.put({ ...record, ...withEmptyAs(undefined, restored) });
}

function removeFollowers(day: DayDraft, actionId: string): void {
  for (const name of collectionsIn('shoot')) {
    const { followsFrom } = collectionNamed(name);
    const editor = editorOf(day, name);
    if (followsFrom) for (const { id } of editor.where(followsFrom, actionId)) editor.remove(id);
  }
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
    const trace = ownTrace(context, actionId);
    context.markUndone(actionId, trace);
    if (trace.undoWith) {
      context.run(trace.undoWith);
      return;
    }
    const changes = trace.changes.filter((change) => ownFields(change).length > 0);
    if (changes.some((change) => isForgotten(context, change))) return;
    // A shoot's own record comes back first and goes last, since its other records are reached through it.
    const rank = ({ collection, before }: FieldChange): number =>
      collection !== 'shoots' ? 0 : before && !before.removed ? -1 : 1;
    const ordered = [...changes].sort((a, b) => rank(a) - rank(b));
    const leaving = new Set(ordered.filter((change) => rank(change) === 1).map(({ scope }) => scope));
    for (const change of ordered) reverse(context, change);
    const staying = ordered.filter(({ scope }) => !leaving.has(scope));
    for (const scope of new Set(staying.map((change) => change.scope)))
      if (scope !== WORKSPACE) removeFollowers(context.day(scope), actionId);
    for (const change of staying) if (!change.before || change.before.removed) refuseOrphans(context, change);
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
    const { changes, at, summary } = ownTrace(context, actionId);
    const stamped = changes.filter((change) => stampedFields(change, at).length > 0);
    if (stamped.length === 0) throw new Refusal('blocked', `“${summary}” recorded no time to correct.`);
    for (const change of stamped) {
      const editor = editorOf(stateOf(context, change), change.collection);
      const fields = stampedFields(change, at);
      refuseConflict(change.after, pick(editor.require(change.id), fields));
      editor.update(change.id, Object.fromEntries(fields.map((field) => [field, to])));
    }
  },
});
