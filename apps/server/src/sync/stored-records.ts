import { type AnyRecord, COLLECTIONS, type CollectionName, idOfScope, scopeOf, scopeType } from '@shootday/core';
import type { RecordDocument } from '../database/database';

/** A record with where it lives and the version that last changed it. */
export interface Versioned {
  scope: string;
  collection: CollectionName;
  record: AnyRecord;
  version: number;
}

export function recordKey({ scope, collection }: Pick<Versioned, 'scope' | 'collection'>, id: string): string {
  return `${scope}/${collection}/${id}`;
}

/** Devices make ids, so a key starts with the workspace: no id can collide with another workspace's. */
export function documentId(workspaceId: string, ...parts: string[]): string {
  return [workspaceId, ...parts].join('/');
}

/** The field by which a document names its scope. In any other scope, a field of that name is the record's own. */
export const SCOPE_FIELDS: Partial<Record<string, 'shootId' | 'projectId'>> = {
  shoot: 'shootId',
  project: 'projectId',
};

export function documentIdIn(workspaceId: string, scope: string, id: string): string {
  return documentId(workspaceId, ...(scopeType(scope) in SCOPE_FIELDS ? [scope, id] : [id]));
}

export function toDocument(
  workspaceId: string,
  { scope, record, version }: Omit<Versioned, 'collection'>,
): RecordDocument {
  const field = SCOPE_FIELDS[scopeType(scope)];
  const _id = documentIdIn(workspaceId, scope, record.id);
  return { _id, workspaceId, ...(field && { [field]: idOfScope(scope) }), version, ...record };
}

export function toRecord(collection: CollectionName, document: RecordDocument): AnyRecord {
  const { _id, workspaceId, version, [SCOPE_FIELDS[COLLECTIONS[collection].scope] ?? '_id']: _, ...record } = document;
  return record as AnyRecord;
}

export function scopeOfDocument(collection: CollectionName, document: RecordDocument): string {
  const field = SCOPE_FIELDS[COLLECTIONS[collection].scope];
  return scopeOf(field ? { [field]: document[field] } : {});
}
