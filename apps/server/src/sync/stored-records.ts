import { type AnyRecord, COLLECTIONS, type CollectionName, isShootScope } from '@shootday/core';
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

export function toDocument(
  workspaceId: string,
  { scope, record, version }: Omit<Versioned, 'collection'>,
): RecordDocument {
  return isShootScope(scope)
    ? { _id: documentId(workspaceId, scope, record.id), workspaceId, shootId: scope, version, ...record }
    : { _id: documentId(workspaceId, record.id), workspaceId, version, ...record };
}

export function toRecord(
  collection: CollectionName,
  { _id, workspaceId, version, shootId, ...record }: RecordDocument,
): AnyRecord {
  // Outside a shoot's scope, `shootId` is the record's own field.
  return shootId === undefined || COLLECTIONS[collection].scope === 'shoot' ? record : { ...record, shootId };
}
