import type { Outcome } from '../actions/context';
import type { Envelope } from '../actions/envelope';
import type { FieldChange } from '../actions/field-changes';
import { identifiersOf, ON_SITE_CONTACT_FIELDS } from '../people/identifiers';
import type { AnyCollection } from '../records/collection';
import type { AnyRecord } from '../records/fields';
import { idsOf } from '../records/lists';
import { memoize } from '../records/memoize';
import type { CollectionName } from '../records/model-types';
import { scopeType } from '../records/scopes';
import type { Rows } from '../records/table';
import { collectionsOf, type WorkingCopy } from '../records/working-copy';
import { holdsLocations, identifyingFieldsOf } from './on-site-contact';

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

function isAboutPerson({ collection, before, after }: FieldChange): boolean {
  if (!holdsLocations(collection)) return HOLD_PEOPLE.includes(collection);
  return [before, after].some((values) => identifiersOf(values, ON_SITE_CONTACT_FIELDS).length > 0);
}

/** The names and contact details that a change overwrote. */
export function typedOverIn(change: FieldChange): string[] {
  const { collection, before, after } = change;
  if (!before || !isAboutPerson(change)) return [];
  return identifiersOf(
    before,
    identifyingFieldsOf(collection).filter((field) => field in after),
  );
}

export function subjectsOfChange(change: FieldChange): string[] {
  if (!isAboutPerson(change)) return [];
  return typedOverIn(change).length > 0 ? [change.id, TYPED_OVER_SUBJECT] : [change.id];
}

const ID_LENGTH = 36;

function idsIn(value: unknown, ids = new Set<string>()): Set<string> {
  if (typeof value === 'string' && value.length === ID_LENGTH) ids.add(value);
  if (typeof value === 'object' && value !== null) for (const inner of Object.values(value)) idsIn(inner, ids);
  return ids;
}

type Collections = (workingCopy: WorkingCopy) => Rows<AnyRecord>[];

function collectionsWhere(test: (name: CollectionName, collection: AnyCollection) => unknown): Collections {
  return memoize(({ scope, editors }: WorkingCopy) =>
    collectionsOf(editors, scopeType(scope)).flatMap(([name, rows]) => (test(name, rows.collection) ? rows : [])),
  );
}

const everyCollection = collectionsWhere(() => true);
const holdingPeople = collectionsWhere((name) => HOLD_PEOPLE.includes(name));
/** Also those that point at a person, as a check-in does. */
const aboutPeople = collectionsWhere((name, { references }) => HOLD_PEOPLE.includes(name) || references?.bookingId);

function recordsWith(ids: Set<string>, scopes: readonly WorkingCopy[], collections: Collections): AnyRecord[] {
  const records: AnyRecord[] = [];
  for (const id of ids)
    for (const scope of scopes)
      for (const rows of collections(scope)) {
        const record = rows.getEvenRemoved(id);
        if (record) records.push(record);
      }
  return records;
}

/** The people whom an action changed or named, directly or through a record such as their check-in. */
export function subjectsOf({ args }: Envelope, { refusal, trace }: Outcome, scopes: readonly WorkingCopy[]): string[] {
  // A refusal may name whoever got there first.
  const near = refusal
    ? recordsWith(idsIn(args), scopes, everyCollection)
    : recordsWith(idsIn(args), scopes, aboutPeople).map(({ id, bookingId }) => [id, bookingId]);
  return [
    ...idsOf(recordsWith(idsIn(near), scopes, holdingPeople)),
    ...(trace?.changes.flatMap(subjectsOfChange) ?? []),
    ...(refusal?.reasons ? [UNKNOWN_SUBJECT] : []),
  ];
}
