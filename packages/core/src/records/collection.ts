import type { z } from 'zod';
import type { AnyRecord, StoredRecord } from './fields';

export type ScopeKind = 'workspace' | 'project' | 'shoot' | 'outbox';

/** Why a record may not stand beside the others, or nothing if it may. */
type Invariant<R, Scope> = (record: R, scope: Scope, otherScope: (id: string) => Scope) => string | undefined;

/** By name. `Scope` is the part of the record's scope that they read. */
export type Invariants<R, Scope> = Record<string, Invariant<R, Scope>>;

export interface Collection<R extends StoredRecord, S extends ScopeKind = ScopeKind> {
  scope: S;
  /** What a message calls one of them. */
  noun: string;
  schema: z.ZodType<R>;
  /** Its one record stands for the whole scope, which has it under this name. */
  root?: string;
  /** The field that is set to the time of each change. Undo leaves it alone. */
  touchedAt?: keyof R;
  /** Fields that hold ids, with the collection that each points into. Every write checks them. */
  references?: { [F in keyof R]?: string };
  /** Planned instants, which keep their clock time when the shoot's date or zone changes. */
  plannedTimes?: readonly (keyof R)[];
  /** The fields that go along when a day is duplicated with this part ticked. A record with the shoot's own id takes the new shoot's. */
  duplicated?: { part: string; fields: readonly (keyof R)[] };
  /** What reaches a shooter's device. Nothing does unless it is listed. */
  shooterSees?: 'all' | readonly (keyof R)[];
  /** What reaches only owners and producers. */
  producersOnly?: 'all' | readonly (keyof R)[];
  /** Fields that never leave the server. */
  serverOnly?: readonly (keyof R)[];
  /** Why a record may not be stored, where the rule spans its fields. */
  problem?(record: R): string | undefined;
  /** What must hold across records. The engine checks each record that an action, undo or replay changes. */
  invariants?: Invariants<R, never>;
  /** Numbers and lists in which several people's changes add up, so undo subtracts its own part. */
  addsUp?: readonly (keyof R)[];
  /** The lock does not close it, so a change to it can be undone on a locked day. */
  afterLock?: boolean;
  /** Counters, which undo leaves as they are. */
  onlyGrows?: readonly (keyof R)[];
  /** The field that names the action which the record follows from. Undoing that action removes the record. */
  followsFrom?: keyof R;
}

export type AnyCollection = Collection<AnyRecord>;

export function defineCollection<R extends StoredRecord, S extends ScopeKind>(
  collection: Collection<R, S>,
): Collection<R, S> {
  return collection;
}
