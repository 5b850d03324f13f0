import type { Workspace } from '../members/workspace';
import type { Shoot } from '../shoots/shoot';
import {
  type AnyRecord,
  COLLECTION_NAMES,
  type CollectionIn,
  type CollectionName,
  collectionNamed,
  type RecordOf,
} from './collections';
import { Editor } from './editor';
import type { Tables } from './scopes';

export type DayDraft = { readonly shoot: Shoot } & { readonly [C in CollectionIn<'shoot'>]: Editor<RecordOf<C>> };
export type OfficeDraft = { readonly workspace: Workspace } & {
  readonly [C in CollectionIn<'workspace'>]: Editor<RecordOf<C>>;
};

export function editorOf(state: DayDraft | OfficeDraft, name: CollectionName): Editor<AnyRecord> {
  return (state as unknown as Record<CollectionName, Editor<AnyRecord>>)[name];
}

export interface Change {
  scope: string;
  collection: CollectionName;
  before: AnyRecord | undefined;
  after: AnyRecord;
  /** The fields that only triggers changed. A record that a trigger added has its `id` here. */
  derived?: readonly string[];
}

function changedFields(before: AnyRecord | undefined, after: AnyRecord): string[] {
  return Object.keys({ ...before, ...after }).filter((field) => before?.[field] !== after[field]);
}

/** One scope as actions change it. The tables that it starts from are never altered: each is copied on its first write. */
export class Draft {
  readonly tables: Tables;
  readonly editors: DayDraft & OfficeDraft;
  private readonly copied = new Set<CollectionName>();
  private readonly pending = new Map<string, Change>();
  /** What has changed since triggers last ran. */
  readonly recent = new Map<string, Change>();
  /** Whether a trigger is the one writing. The running action sets it. */
  isDeriving: () => boolean = () => false;

  constructor(
    private readonly scope: string,
    base: Tables,
  ) {
    const tables = { ...base };
    const editors: Record<string, unknown> = {
      get shoot(): unknown {
        return tables.shoots.all()[0];
      },
      get workspace(): unknown {
        return tables.workspaces.all()[0];
      },
    };
    for (const name of COLLECTION_NAMES) {
      editors[name] = new Editor<AnyRecord>(
        collectionNamed(name).noun,
        () => tables[name],
        (record, before) => this.write(name, record, before),
      );
    }
    this.tables = tables;
    this.editors = editors as unknown as DayDraft & OfficeDraft;
  }

  /** What the running action has changed so far, one entry a record. */
  changes(): Iterable<Change> {
    return this.pending.values();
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
    const key = `${collection}/${after.id}`;
    const write: Change = { scope: this.scope, collection, before, after };
    const earlier = this.pending.get(key) ?? write;
    this.pending.set(key, { ...earlier, after, derived: this.derivedAfter(earlier, write) });
    this.recent.set(key, { ...(this.recent.get(key) ?? write), after });
    this.tables[collection].set(after.id, after);
  }

  private derivedAfter({ before: original, derived }: Change, { before, after }: Change): Change['derived'] {
    if (!this.isDeriving()) return derived?.filter((field) => before?.[field] === after[field]);
    const untouched = changedFields(before, after).filter((field) => original?.[field] === before?.[field]);
    return [...(derived ?? []), ...untouched];
  }
}
