import type { Outcome } from '../actions/context';
import type { Envelope } from '../actions/envelope';
import type { FieldChange } from '../actions/field-changes';
import { IDENTIFYING_FIELDS, identifiersOf } from '../people/identifiers';
import type { AnyRecord } from '../records/fields';
import { idsOf, keysOf } from '../records/lists';
import { memoize } from '../records/memoize';
import type { CollectionName } from '../records/model-types';
import { type Tables, tablesIn } from '../records/scopes';

// A log row or a notice lists its subjects: the ids of the records that hold whoever it is about. Erasing goes by these.

/** The subject of a row whose text may name people whose ids it lacks, as the lock's warnings do. It changed nothing. */
export const UNKNOWN_SUBJECT = 'unknown';
/** The subject of a row that holds a name or contact which its record no longer has. */
export const TYPED_OVER_SUBJECT = 'typed over';

const HOLD_PEOPLE: readonly CollectionName[] = [
  'announcementReceipts',
  'bookings',
  'callsheetMessages',
  'callsheetRevisions',
  'callsheetSends',
  'clientAgreements',
  'contacts',
  'heldActions',
  'members',
  'people',
  'releases',
  'timeCards',
  'wrapReports',
];

/** The names and contact details that a change overwrote. */
export function typedOverIn({ collection, before, after }: FieldChange): string[] {
  if (!before || !HOLD_PEOPLE.includes(collection)) return [];
  return identifiersOf(
    before,
    IDENTIFYING_FIELDS.filter((field) => field in after),
  );
}

export function subjectsOfChange(change: FieldChange): string[] {
  if (!HOLD_PEOPLE.includes(change.collection)) return [];
  return typedOverIn(change).length > 0 ? [change.id, TYPED_OVER_SUBJECT] : [change.id];
}

const ID_LENGTH = 36;

function idsIn(value: unknown): string[] {
  if (typeof value === 'string') return value.length === ID_LENGTH ? [value] : [];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(idsIn) : [];
}

/** The collections whose records hold a person or point at one, as a check-in does. */
const aboutPeople = memoize((tables: Tables) =>
  tablesIn(tables)
    .filter(([name, { collection }]) => HOLD_PEOPLE.includes(name) || collection.references?.bookingId)
    .map(([name]) => name),
);

function recordsWith(
  ids: readonly string[],
  scopes: readonly Tables[],
  namesIn: (tables: Tables) => readonly CollectionName[],
): AnyRecord[] {
  const records: AnyRecord[] = [];
  for (const tables of scopes)
    for (const name of namesIn(tables))
      for (const id of ids) {
        const record = tables[name].getEvenRemoved(id);
        if (record) records.push(record);
      }
  return records;
}

/** The people whom an action changed or named, directly or through a record such as their check-in. */
export function subjectsOf({ args }: Envelope, { refusal, trace }: Outcome, scopes: readonly Tables[]): string[] {
  const ids = [...new Set(idsIn(args))];
  // A refusal may name whoever got there first.
  const near = refusal
    ? recordsWith(ids, scopes, keysOf)
    : recordsWith(ids, scopes, aboutPeople).map(({ id, bookingId }) => [id, bookingId]);
  return [
    ...idsOf(recordsWith([...new Set(idsIn(near))], scopes, () => HOLD_PEOPLE)),
    ...(trace?.changes.flatMap(subjectsOfChange) ?? []),
    ...(refusal?.reasons ? [UNKNOWN_SUBJECT] : []),
  ];
}
