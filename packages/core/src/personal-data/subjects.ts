import type { Outcome } from '../actions/context';
import type { Envelope } from '../actions/envelope';
import type { FieldChange } from '../actions/field-changes';
import { IDENTIFYING_FIELDS, identifiersOf } from '../people/identifiers';
import type { AnyRecord } from '../records/fields';
import type { CollectionName } from '../records/model-types';
import type { Tables } from '../records/scopes';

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

/** The people whom an action changed or named, directly or through a record such as their check-in. */
export function subjectsOf({ args }: Envelope, outcome: Outcome, scopes: readonly Tables[]): string[] {
  const named = [...new Set(idsIn(args))];
  const records: AnyRecord[] = [];
  for (const tables of scopes)
    for (const table of Object.values(tables))
      for (const id of table.size > 0 ? named : []) {
        const record = table.getEvenRemoved(id);
        if (record) records.push(record);
      }
  // A refusal may name whoever got there first.
  const linked = idsIn(outcome.refusal ? records : records.map(({ bookingId }) => bookingId));
  const holdsPerson = (id: string): boolean =>
    scopes.some((tables) => HOLD_PEOPLE.some((name) => tables[name].getEvenRemoved(id)));
  return [
    ...new Set([...named, ...linked].filter(holdsPerson)),
    ...(outcome.trace?.changes.flatMap(subjectsOfChange) ?? []),
    ...(outcome.refusal?.reasons ? [UNKNOWN_SUBJECT] : []),
  ];
}
