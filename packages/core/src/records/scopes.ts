import type { Workspace } from '../members/workspace';
import type { Shoot } from '../shoots/shoot';
import { type AnyRecord, COLLECTION_NAMES, type CollectionIn, type CollectionName, type RecordOf } from './collections';
import { type Rows, Table } from './table';

// A scope is what one pull and one cursor cover: one of these three, or a shoot, named by its id.
export const WORKSPACE = 'workspace';
export const SHOOT_LIST = 'shoots';
export const OUTBOX = 'outbox';
export const STANDING_SCOPES: readonly string[] = [WORKSPACE, SHOOT_LIST, OUTBOX];

export function isShootScope(scope: string): boolean {
  return !STANDING_SCOPES.includes(scope);
}

export type Tables = Record<CollectionName, Table<AnyRecord>>;

export function emptyTables(): Tables {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Table<AnyRecord>()])) as Tables;
}

/** One shoot with all its records. */
export type Day = { readonly shoot: Shoot } & { readonly [C in CollectionIn<'shoot'>]: Rows<RecordOf<C>> };

/** The production office: what a workspace keeps apart from any shoot. */
export type Office = { readonly workspace: Workspace } & {
  readonly [C in CollectionIn<'workspace'>]: Rows<RecordOf<C>>;
};

export function rowsOf<C extends CollectionName>(tables: Tables, name: C): Rows<RecordOf<C>> {
  return tables[name] as unknown as Rows<RecordOf<C>>;
}

export function asDay(tables: Tables): Day | undefined {
  const [shoot] = tables.shoots.all();
  return shoot && ({ ...tables, shoot } as unknown as Day);
}

export function asOffice(tables: Tables): Office | undefined {
  const [workspace] = tables.workspaces.all();
  return workspace && ({ ...tables, workspace } as unknown as Office);
}
