import type { AnyRecord, CollectionName, FieldChange, Values } from '@shootday/core';
import type { AnyBulkWriteOperation } from 'mongodb';
import type { RecordDocument } from '../database/database';
import { recordKey, toDocument } from './stored-records';

/** What one action did to one record. */
export interface Patch {
  scope: string;
  collection: CollectionName;
  version: number;
  /** `null` clears a field. */
  fields: Values & { id: string };
  isNew: boolean;
}

export function patchOf({ scope, collection, id, before, after }: FieldChange, version: number): Patch {
  return { scope, collection, version, fields: { id, ...after }, isNew: !before };
}

export function patched(record: AnyRecord | undefined, { fields }: Patch): AnyRecord {
  const all = record ? { ...record, ...fields } : fields;
  const standing = {} as AnyRecord;
  for (const field in all) if (all[field] !== null) standing[field] = all[field];
  return standing;
}

/** One patch a record, with the effect of all of its own in order. */
export function merged(patches: readonly Patch[]): Patch[] {
  const byRecord = new Map<string, Patch>();
  for (const patch of patches) {
    const key = recordKey(patch, patch.fields.id);
    const first = byRecord.get(key);
    byRecord.set(
      key,
      first ? { ...first, version: patch.version, fields: Object.assign({}, first.fields, patch.fields) } : patch,
    );
  }
  return [...byRecord.values()];
}

export function toWrite(workspaceId: string, patch: Patch): AnyBulkWriteOperation<RecordDocument> {
  const document = toDocument(workspaceId, { record: patched(undefined, patch), ...patch });
  if (patch.isNew) return { insertOne: { document } };
  const $unset = Object.fromEntries(
    Object.keys(patch.fields).flatMap((field) => (field in document ? [] : [[field, true] as const])),
  );
  return {
    updateOne: { filter: { _id: document._id, workspaceId }, update: { $set: document, $unset }, upsert: true },
  };
}
