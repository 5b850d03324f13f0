import { announcementReceipts } from '../announcements/receipt';
import { attachments } from '../attachments/attachment';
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
import { cameraChanges, cameras } from '../footage/camera';
import { clips } from '../footage/clip';
import { members } from '../members/member';
import type { WorkspaceSettings } from '../members/workspace';
import { workspaces } from '../members/workspace';
import { notices } from '../outbox/notice';
import { timeCards } from '../payroll/time-card';
import { people } from '../people/person';
import { contacts, places } from '../planning/address-book';
import { type ProjectDetails, projectDays, projectDetails, projects } from '../projects/project';
import type { AnyCollection } from '../records/collection';
import type { AnyRecord } from '../records/fields';
import type { CollectionName } from '../records/model-types';
import type { ScopeType, Tables } from '../records/scopes';
import { Table } from '../records/table';
import { releases } from '../releases/release';
import { releaseTerms } from '../releases/terms';
import { characters } from '../scenes/character';
import { projectLocations } from '../scenes/project-location';
import { sceneShots, scenes, strips } from '../scenes/scene';
import { sceneScripts } from '../scenes/script';
import { blocks } from '../schedule/block';
import { shots } from '../schedule/shots';
import { ticks } from '../schedule/tick';
import { locations } from '../shoots/location';
import type { Shoot } from '../shoots/shoot';
import { shoots } from '../shoots/shoot';
import { expenses } from '../spending/expense';
import { floats, floatTransfers } from '../spending/float';
import { dayBudgets, projectCategories } from '../spending/project-category';
import { takes } from '../takes/take';
import { delays } from '../time-cards/delay';
import { incidents } from '../time-cards/incident';
import { weatherForecasts } from '../weather/weather-forecast';
import { heldActions } from '../wrap/held-action';
import { wrapReports } from '../wrap/wrap-report';

/** A line here gives an entity its database collection, its sync and its table on every device. */
export const COLLECTIONS = {
  announcementReceipts,
  attachments,
  blocks,
  bookings,
  budgetCategories,
  budgetChanges,
  callMoves,
  callsheetMessages,
  callsheetNotes,
  callsheetRevisions,
  callsheetSends,
  cameraChanges,
  cameras,
  characters,
  checkIns,
  clientAgreements,
  clips,
  contacts,
  dayBudgets,
  deadlinePresets,
  deadlineRules,
  delays,
  expenses,
  floats,
  floatTransfers,
  heldActions,
  incidents,
  locations,
  members,
  notices,
  people,
  places,
  projectCategories,
  projectDays,
  projectDetails,
  projectLocations,
  projects,
  releaseTerms,
  releases,
  sceneScripts,
  sceneShots,
  scenes,
  shoots,
  shotLists,
  shots,
  strips,
  takes,
  ticks,
  timeCards,
  weatherForecasts,
  workspaces,
  wrapReports,
};

declare module '../records/model-types' {
  interface ModelTypes {
    collections: typeof COLLECTIONS;
    shoot: Shoot;
    details: ProjectDetails;
    settings: WorkspaceSettings;
  }
}

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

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
