import type { AnyRecord } from './fields';
import type { CollectionIn, CollectionName, ModelTypes, RecordOf } from './model-types';
import { type Rows, Table } from './table';

/** A scope is what one pull and one cursor cover. Every device has the first three. A shoot is named by its id. */
export type ScopeType = 'workspace' | 'shoot list' | 'outbox' | 'project' | 'shoot';

export const WORKSPACE = 'workspace';
export const SHOOT_LIST = 'shoots';
export const OUTBOX = 'outbox';

const NAMED_SCOPES = new Map<string, ScopeType>([
  [WORKSPACE, 'workspace'],
  [SHOOT_LIST, 'shoot list'],
  [OUTBOX, 'outbox'],
]);
export const COMMON_SCOPES: readonly string[] = [...NAMED_SCOPES.keys()];

const PROJECT = 'project/';

export const projectScope = (projectId: string): string => PROJECT + projectId;

/** The id of a project's or a shoot's scope. */
export const idOfScope = (scope: string): string => scope.replace(PROJECT, '');

/** The server tells members' outboxes apart as `outbox/ID`. */
export function scopeType(scope: string): ScopeType {
  if (scope.startsWith(PROJECT)) return 'project';
  return NAMED_SCOPES.get(scope.startsWith(`${OUTBOX}/`) ? OUTBOX : scope) ?? 'shoot';
}

export function isShootScope(scope: string): boolean {
  return scopeType(scope) === 'shoot';
}

export type Tables = Record<CollectionName, Table<AnyRecord>>;

/** One shoot with all its records. */
export type Day = { readonly shoot: ModelTypes['shoot'] } & {
  readonly [C in CollectionIn<'shoot'>]: Rows<RecordOf<C>>;
};

/** What outlives a day: scenes, characters, people and locations. */
export type Project = { readonly details: ModelTypes['details'] } & {
  readonly [C in CollectionIn<'project'>]: Rows<RecordOf<C>>;
};

/** What a workspace keeps apart from any shoot. */
export type Workspace = { readonly settings: ModelTypes['settings'] } & {
  readonly [C in CollectionIn<'workspace'>]: Rows<RecordOf<C>>;
};

export function rowsOf<C extends CollectionName>(tables: Tables, name: C): Rows<RecordOf<C>> {
  return tables[name] as unknown as Rows<RecordOf<C>>;
}

/** A `Day` is its tables too, with its root record beside them. */
export function tablesIn(state: Tables | Day): [CollectionName, Table<AnyRecord>][] {
  return Object.entries(state).filter(
    (entry): entry is [CollectionName, Table<AnyRecord>] => entry[1] instanceof Table,
  );
}

function withRoot<State>(tables: Tables, root: string): State | undefined {
  const record = Object.values(tables)
    .find(({ collection }) => collection.root === root)
    ?.all()[0];
  return record && ({ ...tables, [root]: record } as State);
}

export const asDay = (tables: Tables): Day | undefined => withRoot(tables, 'shoot');
export const asProject = (tables: Tables): Project | undefined => withRoot(tables, 'details');
export const asWorkspace = (tables: Tables): Workspace | undefined => withRoot(tables, 'settings');
