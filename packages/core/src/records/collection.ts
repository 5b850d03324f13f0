import type { z } from 'zod';
import type { StoredRecord } from './fields';

export type ScopeKind = 'workspace' | 'shoot' | 'outbox';

export interface Collection<R extends StoredRecord, S extends ScopeKind = ScopeKind> {
  scope: S;
  /** What a message calls one of them. */
  noun: string;
  schema: z.ZodType<R>;
  /** Fields that hold ids, with the collection that each points into. Every write checks them. */
  references?: { [F in keyof R]?: string };
  /** Planned instants, which keep their clock time when the shoot's date or zone changes. */
  plannedTimes?: readonly (keyof R)[];
  /** The fields that go along when a day is duplicated with this part ticked. A record with the shoot's own id takes the new shoot's. */
  duplicated?: { part: string; fields: readonly (keyof R)[] };
  /** What reaches a shooter's device. Nothing does unless it is listed. */
  shooterSees?: 'all' | readonly (keyof R)[];
  /** Fields that never leave the server. */
  serverOnly?: readonly (keyof R)[];
  /** Why a record may not be stored, where the rule spans its fields. */
  problem?(record: R): string | undefined;
}

export function defineCollection<R extends StoredRecord, S extends ScopeKind>(
  collection: Collection<R, S>,
): Collection<R, S> {
  return collection;
}
