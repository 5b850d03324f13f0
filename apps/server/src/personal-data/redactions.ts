import {
  type CollectionName,
  groupBy,
  identifiersOf,
  isOnSiteContact,
  type Redaction,
  timeCardId,
} from '@shootday/core';
import type { RecordDocument, WholeDatabase } from '../database/database';
import { earlierDetails } from './earlier-details';
import type { StoredPart } from './stored-parts';

/** By a record's id. */
export type Redactions = Map<string, Redaction & { shootId?: string }>;

function isPrinted({ collection, part }: StoredPart): boolean {
  return collection === 'locations' || (collection === 'bookings' && part !== 'guardian');
}

function isIn(actionJson: string, part: StoredPart): boolean {
  const sought = isOnSiteContact(part) ? part.identifiers.map((each) => JSON.stringify(each)) : [part.id];
  return sought.some((each) => actionJson.includes(each));
}

/** What must go from the log and from notices: about these records, and about the sends and revisions that copy them. */
export async function redactionsFor(
  database: WholeDatabase,
  workspaceId: string,
  parts: StoredPart[],
): Promise<Redactions> {
  const redactions: Redactions = new Map();
  function add(
    collection: CollectionName,
    { id, shootId }: Pick<RecordDocument, 'id' | 'shootId'>,
    identifiers: Iterable<string>,
    whole: boolean,
  ): void {
    const known = redactions.get(id);
    redactions.set(id, {
      collection,
      shootId,
      identifiers: new Set([...(known?.identifiers ?? []), ...identifiers]),
      whole: whole || known?.whole === true,
    });
  }

  const earlier = await earlierDetails(database, workspaceId);
  for (const { collection, id, part, identifiers, document } of parts) {
    const alsoKnownAs = part ? [] : [...identifiersOf(document), ...(earlier.get(id) ?? [])];
    add(collection, document, [...identifiers, ...alsoKnownAs], !part);
  }

  const byShoot = groupBy(parts, ({ shootId }) => shootId ?? '');
  const read = (collection: CollectionName): Promise<RecordDocument[]> =>
    database
      .records(collection)
      .find(
        { workspaceId, shootId: { $in: [...byShoot.keys()] } },
        { projection: { id: 1, shootId: 1, bookingId: 1, actionJson: 1 } },
      )
      .toArray();
  const [receipts, sends, revisions, held] = await Promise.all([
    read('announcementReceipts'),
    read('callsheetSends'),
    read('callsheetRevisions'),
    read('heldActions'),
  ]);
  const onShootOf = ({ shootId = '' }: RecordDocument): StoredPart[] => byShoot.get(shootId) ?? [];

  for (const [collection, documents] of [
    ['callsheetSends', sends],
    ['announcementReceipts', receipts],
  ] as const)
    for (const document of documents) {
      const person = redactions.get(String(document.bookingId));
      if (person) add(collection, document, person.identifiers, true);
    }
  for (const { collection, id, shootId = '' } of parts)
    if (collection === 'bookings') add('timeCards', { id: timeCardId(shootId, id) }, [], true);
  for (const revision of revisions)
    if (onShootOf(revision).some(isPrinted)) add('callsheetRevisions', revision, [], true);
  for (const action of held)
    for (const part of onShootOf(action))
      if (isIn(String(action.actionJson), part))
        add('heldActions', action, redactions.get(part.id)?.identifiers ?? [], true);
  return redactions;
}
