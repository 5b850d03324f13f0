import type { Trace } from '../actions/context';
import type { FieldChange, Values } from '../actions/field-changes';
import { mentions } from '../people/identifiers';
import type { CollectionName } from '../records/model-types';
import { ERASED_SUMMARY } from './personal-record';

/** What must go from all that was written about one record. */
export interface Redaction {
  collection: CollectionName;
  identifiers: ReadonlySet<string>;
  /** The record's changes go altogether, and not only those values. */
  whole: boolean;
}

/** A logged action without what it held about these records, by their ids. Nothing, if it was about them alone. */
export function redactTrace(trace: Trace, redactions: ReadonlyMap<string, Redaction>): Trace | undefined {
  let touched = false;
  const changes = trace.changes.flatMap((change): FieldChange[] => {
    const redaction = redactions.get(change.id);
    if (redaction?.collection !== change.collection) return [change];
    const holdsOne = (value: unknown): boolean => redaction.identifiers.has(value as string);
    const cleared = (values: Values): Values =>
      Object.fromEntries(Object.entries(values).map(([field, value]) => [field, holdsOne(value) ? null : value]));
    const { before, after } = change;
    if (!redaction.whole && ![before ?? {}, after].flatMap(Object.values).some(holdsOne)) return [change];
    touched = true;
    return redaction.whole ? [] : [{ ...change, before: before && cleared(before), after: cleared(after) }];
  });
  const named = [...redactions.values()].some(({ identifiers }) => mentions(trace.summary, identifiers));
  if (!named && !touched) return trace;
  if (named && changes.length === 0) return undefined;
  // Half of an action cannot be undone.
  return { ...trace, summary: named ? ERASED_SUMMARY : trace.summary, changes, final: true, undoWith: undefined };
}
