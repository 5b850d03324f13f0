import { clientAgreements } from '../budget/agreement';
import { budgetCategories } from '../budget/category';
import { budgetChanges } from '../budget/change';
import { callMoves } from '../callsheet/call-move';
import { callsheetSends } from '../callsheet/callsheet-send';
import { callsheetMessages } from '../callsheet/message';
import { callsheetNotes } from '../callsheet/notes';
import { callsheetRevisions } from '../callsheet/revision';
import { bookings } from '../check-in/booking';
import { checkIns } from '../check-in/check-in';
import { shotLists } from '../coverage/shot-list';
import { deadlinePresets, deadlineRules } from '../deadlines/rules';
import { members } from '../members/member';
import { workspaces } from '../members/workspace';
import { notices } from '../outbox/notice';
import { contacts, places } from '../planning/address-book';
import { projects } from '../planning/project';
import { unscheduledScenes } from '../planning/unscheduled';
import { releases } from '../releases/release';
import { releaseTerms } from '../releases/terms';
import { blocks } from '../schedule/block';
import { shots } from '../schedule/shots';
import { ticks } from '../schedule/tick';
import { locations } from '../shoots/location';
import { shoots } from '../shoots/shoot';
import { takes } from '../takes/take';
import { delays } from '../times/delay';
import { incidents } from '../times/incident';
import { heldActions } from '../wrap/held-action';
import { wrapReports } from '../wrap/wrap-report';
import type { Collection, ScopeKind } from './collection';
import type { StoredRecord } from './fields';

/** A line here gives an entity its database collection, its sync and its table on every device. */
export const COLLECTIONS = {
  blocks,
  bookings,
  budgetCategories,
  budgetChanges,
  callMoves,
  callsheetMessages,
  callsheetNotes,
  callsheetRevisions,
  callsheetSends,
  checkIns,
  clientAgreements,
  contacts,
  deadlinePresets,
  deadlineRules,
  delays,
  heldActions,
  incidents,
  locations,
  members,
  notices,
  places,
  projects,
  releaseTerms,
  releases,
  shoots,
  shotLists,
  shots,
  takes,
  ticks,
  unscheduledScenes,
  workspaces,
  wrapReports,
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
