import type { WorkspaceSettings } from '../members/workspace';
import type { ProjectDetails } from '../projects/project';
import { keysOf, pick } from '../records';
import type { AnyCollection } from '../records/collection';
import type { AnyRecord } from '../records/fields';
import type { CollectionName } from '../records/model-types';
import type { ScopeType, Tables } from '../records/scopes';
import { Table } from '../records/table';
import type { Shoot } from '../shoots/shoot';
import * as all from './all-collections';

// Bundlers list a module's exports in different orders, so they are sorted.
export const COLLECTIONS = pick(all, keysOf(all).sort());

declare module '../records/model-types' {
  interface ModelTypes {
    collections: typeof COLLECTIONS;
    shoot: Shoot;
    details: ProjectDetails;
    settings: WorkspaceSettings;
  }
}

export const COLLECTION_NAMES = keysOf(COLLECTIONS);

export function collectionNamed(name: CollectionName): AnyCollection {
  return COLLECTIONS[name] as unknown as AnyCollection;
}

export function collectionsIn(scope: ScopeType): CollectionName[] {
  return COLLECTION_NAMES.filter((name) => COLLECTIONS[name].scope === scope);
}

export function emptyTables(): Tables {
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, new Table<AnyRecord>(collectionNamed(name))]),
  ) as Tables;
}
