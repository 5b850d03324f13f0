import * as budget from '../budget/collections';
import * as callsheet from '../callsheet/collections';
import { bookings } from '../check-in/booking';
import * as coverage from '../coverage/collections';
import * as deadlines from '../deadlines/collections';
import * as files from '../files/collections';
import { members } from '../members/member';
import { workspaces } from '../members/workspace';
import { notices } from '../outbox/notice';
import * as planning from '../planning/collections';
import * as releases from '../releases/collections';
import { blocks } from '../schedule/block';
import { shots } from '../schedule/shot';
import { locations } from '../shoots/location';
import { shoots } from '../shoots/shoot';
import { takes } from '../takes/take';
import * as times from '../times/collections';
import { heldActions } from '../wrap/held-action';
import { wrapReports } from '../wrap/wrap-report';
import type { Collection, ScopeKind } from './collection';
import type { StoredRecord } from './fields';

/** A line here gives an entity its database collection, its sync and its table on every device. */
export const COLLECTIONS = {
  blocks,
  bookings,
  heldActions,
  locations,
  members,
  notices,
  shoots,
  shots,
  takes,
  workspaces,
  wrapReports,
  ...budget,
  ...callsheet,
  ...coverage,
  ...deadlines,
  ...files,
  ...planning,
  ...releases,
  ...times,
};

type Collections = typeof COLLECTIONS;
export type CollectionName = keyof Collections;
export type RecordOf<C extends CollectionName> = Collections[C]['schema']['_output'];
export type CollectionIn<S extends ScopeKind> = {
  [C in CollectionName]: Collections[C]['scope'] extends S ? C : never;
}[CollectionName];

/** A record as the mechanisms see it, which serve every collection alike. */
export type AnyRecord = StoredRecord & Record<string, unknown>;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function collectionNamed(name: CollectionName): Collection<AnyRecord> {
  return COLLECTIONS[name] as unknown as Collection<AnyRecord>;
}

export function collectionsIn(scope: ScopeKind): CollectionName[] {
  return COLLECTION_NAMES.filter((name) => COLLECTIONS[name].scope === scope);
}
