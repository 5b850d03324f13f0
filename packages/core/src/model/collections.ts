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
import type { WorkspaceSettings } from '../members/workspace';
import { workspaces } from '../members/workspace';
import { notices } from '../outbox/notice';
import { contacts, places } from '../planning/address-book';
import { projects } from '../planning/project';
import { unscheduledScenes } from '../planning/unscheduled';
import type { AnyCollection, ScopeKind } from '../records/collection';
import type { AnyRecord } from '../records/fields';
import type { CollectionName } from '../records/model-types';
import type { Tables } from '../records/scopes';
import { Table } from '../records/table';
import { releases } from '../releases/release';
import { releaseTerms } from '../releases/terms';
import { blocks } from '../schedule/block';
import { shots } from '../schedule/shots';
import { ticks } from '../schedule/tick';
import { locations } from '../shoots/location';
import type { Shoot } from '../shoots/shoot';
import { shoots } from '../shoots/shoot';
import { takes } from '../takes/take';
import { delays } from '../time-cards/delay';
import { incidents } from '../time-cards/incident';
import { heldActions } from '../wrap/held-action';
import { wrapReports } from '../wrap/wrap-report';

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

declare module '../records/model-types' {
  interface ModelTypes {
    collections: typeof COLLECTIONS;
    shoot: Shoot;
    settings: WorkspaceSettings;
  }
}

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function collectionNamed(name: CollectionName): AnyCollection {
  return COLLECTIONS[name] as unknown as AnyCollection;
}

export function collectionsIn(scope: ScopeKind): CollectionName[] {
  return COLLECTION_NAMES.filter((name) => COLLECTIONS[name].scope === scope);
}

export function emptyTables(): Tables {
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, new Table<AnyRecord>(collectionNamed(name))]),
  ) as Tables;
}
