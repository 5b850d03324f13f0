import { Editor } from './editor';
import type { AnyRecord } from './fields';
import type { CollectionIn, CollectionName, ModelTypes, RecordOf } from './model-types';
import { type Day, type ScopeType, scopeType, type Tables, tablesIn } from './scopes';
import type { Rows } from './table';

export type MutableDay = { readonly shoot: ModelTypes['shoot'] } & {
  readonly [C in CollectionIn<'shoot'>]: Editor<RecordOf<C>>;
};
export type MutableProject = { readonly details: ModelTypes['details'] } & {
  readonly [C in CollectionIn<'project'>]: Editor<RecordOf<C>>;
};
export type MutableState = MutableDay | MutableProject | MutableWorkspace;
export type MutableWorkspace = { readonly settings: ModelTypes['settings'] } & {
  readonly [C in CollectionIn<'workspace'>]: Editor<RecordOf<C>>;
};

export function editorOf(state: MutableState, name: CollectionName): Editor<AnyRecord> {
  return (state as unknown as Record<CollectionName, Editor<AnyRecord>>)[name];
}

/** A state's collections of one type of scope, by name. */
export function collectionsOf(state: MutableState, type: ScopeType): [CollectionName, Editor<AnyRecord>][];
export function collectionsOf(state: Day, type: ScopeType): [CollectionName, Rows<AnyRecord>][];
export function collectionsOf(state: object, type: ScopeType): [string, Rows<AnyRecord>][] {
  return Object.entries(state).filter(([, rows]) => rows?.collection?.scope === type);
}

export interface Change {
  scope: string;
  collection: CollectionName;
  before: AnyRecord | undefined;
  after: AnyRecord;
  /** The fields that only triggers changed. A record that a trigger added has its `id` here. */
  derived?: readonly string[];
}

/** All that a working copy knows of an action. The server caches copies, which must not keep whole commits alive. */
export interface Writer {
  isTrigger: boolean;
  /** Those that it has written. Most triggers watch none of them, and are passed over at once. */
  collections: Set<string>;
}

const keyOf = (collection: CollectionName, { id }: AnyRecord): string => `${collection}/${id}`;

function changedFields(before: AnyRecord | undefined, after: AnyRecord): string[] {
  return Object.keys({ ...before, ...after }).filter((field) => before?.[field] !== after[field]);
}

/** One scope as actions change it. The tables that it starts from are never altered: each is copied on its first write. */
export class WorkingCopy {
  readonly tables: Tables;
  readonly editors: MutableDay & MutableProject & MutableWorkspace;
  /** The collection whose record stands for this scope. */
  readonly root: Editor<AnyRecord> | undefined;
  private readonly copied = new Set<CollectionName>();
  private readonly pending = new Map<string, Change>();
  /** What has changed since triggers last ran. */
  readonly recent = new Map<string, Change>();
  /** The running action sets it. */
  writer: Writer = { isTrigger: false, collections: new Set() };

  constructor(
    readonly scope: string,
    base: Tables,
  ) {
    const tables = {} as Tables;
    const editors: Record<string, unknown> = {};
    for (const [name, table] of tablesIn(base)) {
      const { collection } = table;
      const editor = new Editor<AnyRecord>(
        collection,
        () => tables[name],
        (record, before) => this.write(name, record, before),
        (after) =>
          this.noteRecent(keyOf(name, after), { scope, collection: name, before: { ...after, removed: true }, after }),
      );
      tables[name] = table;
      editors[name] = editor;
      if (!collection.root) continue;
      Object.defineProperty(editors, collection.root, { enumerable: true, get: () => editor.all()[0] });
      if (collection.scope === scopeType(scope)) this.root = editor;
    }
    this.tables = tables;
    this.editors = editors as unknown as MutableDay & MutableProject & MutableWorkspace;
  }

  /** What the running action has changed so far, one entry a record. */
  changes(): Iterable<Change> {
    return this.pending.values();
  }

  touch(now: string): void {
    for (const [key, { collection, after, derived = [] }] of this.pending) {
      const { touchedAt } = this.tables[collection].collection;
      if (!touchedAt || after.removed) continue;
      this.write(collection, { ...after, [touchedAt]: now }, after);
      Object.assign(this.pending.get(key) ?? {}, { derived: [...derived, touchedAt] });
    }
  }

  keep(): void {
    this.pending.clear();
    this.recent.clear();
  }

  rollBack(): void {
    for (const { collection, before, after } of this.pending.values()) this.tables[collection].set(after.id, before);
    this.keep();
  }

  private write(collection: CollectionName, after: AnyRecord, before: AnyRecord | undefined): void {
    if (!this.copied.has(collection)) {
      this.tables[collection] = this.tables[collection].copy();
      this.copied.add(collection);
    }
    const { scope } = this;
    const key = keyOf(collection, after);
    const earlier = this.pending.get(key) ?? { before };
    const derived = this.derivedAfter(earlier, before, after);
    this.pending.set(key, { scope, collection, before: earlier.before, after, derived });
    this.noteRecent(key, { scope, collection, before: (this.recent.get(key) ?? { before }).before, after });
    this.tables[collection].set(after.id, after);
  }

  private noteRecent(key: string, change: Change): void {
    this.recent.set(key, change);
    this.writer.collections.add(change.collection);
  }

  private derivedAfter(
    { before: original, derived }: Pick<Change, 'before' | 'derived'>,
    before: AnyRecord | undefined,
    after: AnyRecord,
  ): Change['derived'] {
    if (!this.writer.isTrigger) return derived?.filter((field) => before?.[field] === after[field]);
    const untouched = changedFields(before, after).filter((field) => original?.[field] === before?.[field]);
    return [...(derived ?? []), ...untouched];
  }
}
