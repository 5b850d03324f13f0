import { dequal } from 'dequal/lite';
import type { CollectionName } from '../records/model-types';
import { Refusal } from '../records/refusal';
import type { Change } from '../records/working-copy';
import { fieldLabel } from '../text';

/** Field values as they travel, where `null` stands for a field that is not set. */
export type Values = Record<string, unknown>;

/** What an action did to one record. An added record has no `before`. */
export interface FieldChange {
  scope: string;
  collection: CollectionName;
  id: string;
  before?: Values;
  after: Values;
  /** The fields that only triggers changed. A record that a trigger added has its `id` here. */
  derived?: readonly string[];
}

export function sameValue(a: unknown, b: unknown): boolean {
  return a === b || dequal(a ?? null, b ?? null);
}

export function toFieldChange({ scope, collection, before, after, derived }: Change): FieldChange {
  // A removal keeps the whole record, since a device hears only its id, and may hold an older copy or none.
  const kept = before && (after.removed && !before.removed ? { ...before } : {});
  const change: FieldChange = { scope, collection, id: after.id, before: kept, after: {}, derived };
  function compare(field: string): void {
    if (sameValue(before?.[field], after[field]) || field === 'id') return;
    if (change.before) change.before[field] = before?.[field] ?? null;
    change.after[field] = after[field] ?? null;
  }
  for (const field in before) compare(field);
  for (const field in after) if (before?.[field] === undefined) compare(field);
  return change;
}

/** The fields that the action itself changed. */
export function ownFields({ after, derived = [] }: FieldChange): string[] {
  return derived.includes('id') ? [] : Object.keys(after).filter((field) => !derived.includes(field));
}

/** The fields that an action set to its own time. */
export function stampedFields(change: FieldChange, at: string): string[] {
  return ownFields(change).filter((field) => change.after[field] === at);
}

/** Swaps between a record's empty field, `undefined`, and the wire's, `null`. */
export function withEmptyAs(empty: null | undefined, values: Values): Values {
  return Object.fromEntries(Object.entries(values).map(([field, value]) => [field, value ?? empty]));
}

/** The conflict rule: a field that moved since it was seen stays as it is, unless it moved to what was wanted. */
export function refuseConflict(was: Values, current: Values, wanted: Values = {}): void {
  for (const field of Object.keys(current)) {
    if (!(field in was) || sameValue(was[field], current[field])) continue;
    if (field in wanted && sameValue(wanted[field], current[field])) continue;
    throw new Refusal('conflict', `“${fieldLabel(field)}” was changed meanwhile, and that change stands.`);
  }
}
