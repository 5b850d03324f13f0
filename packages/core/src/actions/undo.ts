import type { AnyRecord } from '../records/fields';
import { pick } from '../records/lists';
import { noSuchProject, notAllowed, Refusal } from '../records/refusal';
import { idOfScope, isShootScope, scopeType, WORKSPACE } from '../records/scopes';
import { collectionsOf, editorOf, type MutableDay, type MutableState } from '../records/working-copy';
import type { ActionContext, Trace } from './context';
import { type FieldChange, ownFields, refuseConflict, sameValue, stampedFields, withEmptyAs } from './field-changes';

function ownTrace(context: ActionContext, actionId: string): Trace {
  const trace = context.trace(actionId);
  if (!trace) throw new Refusal('not_found', 'That change was never applied.');
  if (trace.actor.id !== context.actor.id || trace.actor.role !== context.actor.role) throw notAllowed();
  if (trace.final) throw new Refusal('blocked', `“${trace.summary}” cannot be taken back.`);
  if (trace.changes.every(({ after }) => Object.keys(after).length === 0))
    throw new Refusal('blocked', `Someone else had already done “${trace.summary}”, and that stands.`);
  return trace;
}

const isOfShoot = ({ workspace }: ActionContext, { collection }: FieldChange): boolean =>
  editorOf(workspace, collection).collection.root === 'shoot';
const removesShoot = (context: ActionContext, change: FieldChange): boolean =>
  isOfShoot(context, change) && change.after.removed === true;

function stateOf(context: ActionContext, change: FieldChange): MutableState {
  const { scope } = change;
  const evenLocked = editorOf(context.workspace, change.collection).collection.afterLock;
  if (isShootScope(scope)) return context.day(scope, { evenLocked, evenRemoved: removesShoot(context, change) });
  const state = scope === WORKSPACE ? context.workspace : context.project(idOfScope(scope));
  if (!state) throw noSuchProject();
  return state;
}

/** A device does not keep a removed shoot, so it leaves bringing one back to the server. */
function isForgotten(context: ActionContext, change: FieldChange): boolean {
  return (
    removesShoot(context, change) && !editorOf(stateOf(context, change), change.collection).getEvenRemoved(change.id)
  );
}

function itemsNotIn(list: unknown, other: unknown): unknown[] {
  const left = [list ?? []].flat();
  for (const item of [other ?? []].flat()) {
    const index = left.findIndex((each) => sameValue(each, item));
    if (index >= 0) left.splice(index, 1);
  }
  return left;
}

/** A number or a list as it is now, less one change's own part in it. */
function subtracted(now: unknown, before: unknown, after: unknown): unknown {
  if (!Array.isArray(before ?? after)) return Number(now ?? 0) - Number(after) + Number(before);
  return [...itemsNotIn(now, itemsNotIn(after, before)), ...itemsNotIn(before, after)];
}

function reverse(context: ActionContext, change: FieldChange): void {
  const { id, collection, before, after } = change;
  const editor = editorOf(stateOf(context, change), collection);
  const { addsUp = [], onlyGrows = [] } = editor.collection;
  const record: AnyRecord = after.removed ? (editor.getEvenRemoved(id) ?? { id, removed: true }) : editor.require(id);
  const fields = ownFields(change).filter((field) => !onlyGrows.includes(field));
  const overwritten = fields.filter((field) => !before || !addsUp.includes(field));
  // A device may hold an older copy of a removed record, or none, so it is not compared, and comes back whole.
  const comesBack = after.removed && record.removed;
  if (!comesBack) refuseConflict(after, pick(record, overwritten), before);

  const restored = !before ? { removed: true } : comesBack ? { ...before } : pick(before, fields);
  for (const field of fields)
    if (!overwritten.includes(field) && !record.removed && !sameValue(record[field], after[field]))
      restored[field] = subtracted(record[field], before?.[field], after[field]);
  editor.put({ ...record, ...withEmptyAs(undefined, restored) });
}

function removeFollowers(day: MutableDay, actionId: string): void {
  for (const [, editor] of collectionsOf(day, 'shoot')) {
    const { followsFrom } = editor.collection;
    if (followsFrom) for (const { id } of editor.where(followsFrom, actionId)) editor.remove(id);
  }
}

function refuseOrphans(context: ActionContext, change: FieldChange): void {
  const { collection, id } = change;
  const state = stateOf(context, change);
  for (const [, editor] of collectionsOf(state, scopeType(change.scope))) {
    const { references = {}, noun } = editor.collection;
    for (const field in references) {
      if (references[field] === collection && editor.where(field, id).length > 0) {
        throw new Refusal(
          'conflict',
          `That ${editorOf(state, collection).collection.noun} has been given a ${noun} since.`,
        );
      }
    }
  }
}

/** Reverses the fields that an action changed, provided that they still stand. */
export function undoAction(context: ActionContext, actionId: string): void {
  const trace = ownTrace(context, actionId);
  context.markUndone(actionId, trace);
  if (trace.undoWith) {
    context.run(trace.undoWith);
    return;
  }
  // A record that the action both added and removed leaves nothing to take back.
  const changes = trace.changes.filter(
    (change) => ownFields(change).length > 0 && (change.before || !change.after.removed),
  );
  if (changes.some((change) => isForgotten(context, change))) return;
  // A shoot's own record comes back first and goes last, since its other records are reached through it.
  const rank = (change: FieldChange): number =>
    !isOfShoot(context, change) ? 0 : change.before && !change.before.removed ? -1 : 1;
  const ordered = [...changes].sort((a, b) => rank(a) - rank(b));
  const leaving = new Set(ordered.filter((change) => rank(change) === 1).map(({ scope }) => scope));
  for (const change of ordered) reverse(context, change);
  const staying = ordered.filter(({ scope }) => !leaving.has(scope));
  for (const scope of new Set(staying.map((change) => change.scope)))
    if (isShootScope(scope)) removeFollowers(context.day(scope, { evenLocked: true }), actionId);
  for (const change of staying) if (!change.before || change.before.removed) refuseOrphans(context, change);
}

/** Moves every time that an action stamped. */
export function retimeAction(context: ActionContext, actionId: string, to: string): void {
  const { changes, at, summary } = ownTrace(context, actionId);
  const stamped = changes.filter((change) => stampedFields(change, at).length > 0);
  if (stamped.length === 0) throw new Refusal('blocked', `“${summary}” recorded no time to correct.`);
  for (const change of stamped) {
    const editor = editorOf(stateOf(context, change), change.collection);
    const fields = stampedFields(change, at);
    refuseConflict(change.after, pick(editor.require(change.id), fields));
    editor.update(change.id, Object.fromEntries(fields.map((field) => [field, to])));
  }
}
