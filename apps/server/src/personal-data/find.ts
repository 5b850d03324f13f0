import {
  ERASED_NAME,
  type FoundPersonalData,
  type FoundRecord,
  fold,
  formatDate,
  groupBy,
  type HeldAction,
  heldSteps,
  IDENTIFYING_FIELDS,
  identifiersOf,
  isOnSiteContact,
  isSameName,
  line,
  MAX_PERSONAL_RECORDS,
  mentions,
  NAME_FIELDS,
  ON_SITE_CONTACT_FIELDS,
  personalRecordKey,
  personSearch,
} from '@shootday/core';
import type { RecordDocument, WholeDatabase } from '../database/database';
import { shootHeadings } from '../releases/search';
import type { Query } from './stored-parts';
import { findParts, partOf, type StoredPart } from './stored-parts';

/** Removed records and removed shoots count too: they are still held. */
const SEARCHED: Query[] = [
  ['releases'],
  ['bookings'],
  ['people', { name: { $ne: ERASED_NAME } }],
  ['contacts'],
  ['locations'],
  ['projectLocations'],
  ['places'],
  ['clientAgreements'],
  ['members', { name: { $ne: ERASED_NAME } }],
  // One that was applied is erased with the record that it made.
  ['heldActions', { status: { $ne: 'applied' } }],
  ['wrapReports'],
];
const FIELDS_READ = [
  ...IDENTIFYING_FIELDS,
  ...ON_SITE_CONTACT_FIELDS,
  'id',
  'shootId',
  'projectId',
  'personId',
  'removed',
  'role',
  'status',
  'isMinor',
  'age',
  'bookingId',
  'acceptedFor',
  'actionJson',
  'deliveries',
];

/** With a caution, it is offered apart, and erased only if the owner picks it out. */
type Match = StoredPart & { caution?: string };

const nameIn = (document: RecordDocument): string => identifiersOf(document, NAME_FIELDS)[0] ?? 'this person';

function whatStays(match: StoredPart): string {
  const rest = isOnSiteContact(match) ? (match.document.name ?? 'the change') : `${nameIn(match.document)}’s record`;
  return `Only these details go. The rest of ${rest} stays.`;
}

function withCaution(match: StoredPart, asGuardian: ReadonlySet<RecordDocument>): Match {
  const { collection, document, part } = match;
  // A search for a guardian often finds the child too, by their shared surname or address.
  if (!part && asGuardian.has(document)) return { ...match, caution: 'This is the child’s own record.' };
  if (collection === 'releases' && part === 'guardian' && document.status !== 'pending') {
    const caution = `They signed it for ${nameIn(document)}. Erasing it destroys that child’s release.`;
    return { ...match, part: undefined, identifiers: identifiersOf(document), caution };
  }
  if (collection === 'members' && !part && !document.removed)
    return { ...match, caution: 'Still a member. Remove them under Members before you erase this.' };
  if (collection === 'heldActions' && heldSteps(document as unknown as HeldAction).length > 1) {
    const effect = part ? 'takes the on-site contacts out of' : 'dismisses';
    return { ...match, caution: `It has other steps too, and erasing it ${effect} them all.` };
  }
  return match;
}

/** A booking leads to its releases and a release to its booking, though only one of them has what was sought. */
function tiedTo(
  matches: readonly StoredPart[],
  everything: readonly StoredPart[],
  asGuardian: ReadonlySet<RecordDocument>,
): Match[] {
  const bookingOf = ({ collection, id, document }: StoredPart): unknown =>
    collection === 'bookings' ? id : document.bookingId;
  const matched = new Set(matches);
  const leads = groupBy(
    matches.filter((match) => !asGuardian.has(match.document) && bookingOf(match)),
    bookingOf,
  );
  const namesOf = ({ identifiers, document }: StoredPart): string[] =>
    identifiers.concat(identifiersOf(document, ['acceptedFor']));
  return everything.flatMap((other) => {
    const names = leads.get(bookingOf(other))?.flatMap((lead) => (lead.id === other.id ? [] : namesOf(lead)));
    if (!names?.length || other.part || other.identifiers.length === 0 || matched.has(other)) return [];
    const same = namesOf(other).some((name) => names.some((known) => isSameName(name, known)));
    return same ? other : { ...other, caution: 'It is tied to a record above, but is in another name.' };
  });
}

/** What a location held before may be this contact's old number, or another person. */
function earlierAtLocations(matches: readonly StoredPart[], everything: readonly StoredPart[]): Match[] {
  const locations = new Set(matches.flatMap(({ part, document }) => (part === 'onSiteContact' ? document : [])));
  return everything
    .filter((other) => other.part === 'earlier' && locations.has(other.document) && !matches.includes(other))
    .map((other) => ({ ...other, caution: `${other.document.name} had this before. It may be someone else’s.` }));
}

/** Typed text has no ids, so a message is only ever offered. */
function messagesNaming(
  matches: readonly Match[],
  messages: RecordDocument[],
  isSought: (texts: string[]) => boolean,
): Match[] {
  const byShoot = groupBy(matches, ({ shootId }) => shootId);
  const wordsOf = ({ identifiers }: Match): string[] =>
    identifiers
      .flatMap((each) => (/[@\d]/.test(each) ? fold(each) : fold(each).split(/[\s,]+/)))
      .filter((word) => word.length > 1);
  return messages.flatMap((document): Match | [] => {
    const { shootId, removed } = document;
    const text = String(document.text);
    const named = mentions(fold(text.replace(/['’]s\b/g, '')), byShoot.get(shootId)?.flatMap(wordsOf) ?? []);
    if (!named && !isSought([text])) return [];
    const caution = removed
      ? 'It may name them. It has been withdrawn.'
      : 'It may name them. Erasing it withdraws it from everyone’s page.';
    return { ...partOf('callsheetMessages', document, [text]), caution };
  });
}

export async function findPersonalData(
  database: WholeDatabase,
  workspaceId: string,
  query: string,
): Promise<FoundPersonalData> {
  const projection = Object.fromEntries(FIELDS_READ.map((field) => [field, 1]));
  const [shoots, messages, parts] = await Promise.all([
    shootHeadings(database, workspaceId),
    database.records('callsheetMessages').find({ workspaceId }).toArray(),
    findParts(database, workspaceId, SEARCHED, projection),
  ]);
  const isReal = ({ shootId }: RecordDocument): boolean => !shootId || shoots.has(shootId);
  const everything = parts.filter(({ document }) => isReal(document));

  const isSought = personSearch(query);
  const sought = everything.filter(({ identifiers }) => isSought(identifiers));
  // A project's person goes with their bookings, so one who has any is not listed too.
  const booked = new Set(sought.map(({ document, part }) => `${document.personId}/${part}`));
  const direct = sought.filter(({ id, part }) => !booked.has(`${id}/${part}`));
  const asGuardian = new Set(direct.flatMap(({ part, document }) => (part === 'guardian' ? document : [])));
  const matches = [
    ...direct.map((match) => withCaution(match, asGuardian)),
    ...tiedTo(direct, everything, asGuardian),
    ...earlierAtLocations(direct, everything),
  ];
  const whole = new Set(matches.flatMap(({ caution, part, document }) => (caution || part ? [] : document)));
  const own = matches.filter(({ caution, part, document }) => !caution && !(part && whole.has(document)));
  const cautioned = new Map(matches.flatMap((match) => (match.caution ? [[personalRecordKey(match), match]] : [])));
  const related = [...cautioned.values(), ...messagesNaming(own, messages.filter(isReal), isSought)];

  function listed(match: Match): FoundRecord {
    const { document, identifiers, caution, ...record } = match;
    const shoot = shoots.get(record.shootId ?? '');
    const role = !record.part && (document.role as string | undefined);
    const [name, ...details] = new Set(identifiers);
    const note = caution ?? (record.part && whatStays(match));
    return {
      ...record,
      about: line(name, role, ...details).slice(0, 500),
      shoot: shoot && line(shoot.title, formatDate(shoot.date)),
      note,
    };
  }
  return {
    total: own.length,
    found: own.slice(0, MAX_PERSONAL_RECORDS).map(listed),
    related: related.slice(0, MAX_PERSONAL_RECORDS).map(listed),
  };
}
