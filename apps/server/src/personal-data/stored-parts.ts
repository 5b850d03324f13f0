import type { PersonalCollection } from '@shootday/core';
import {
  type Booking,
  groupBy,
  guardianIdentifiers,
  type HeldAction,
  heldIdentifiers,
  heldOnSiteContacts,
  holdsLocations,
  identifiersOf,
  identifyingFieldsOf,
  isMinor,
  ownIdentifiers,
  type PersonalRecord,
  personalRecordKey,
  pick,
  type Release,
  type ReportDelivery,
  scopeOf,
} from '@shootday/core';
import type { Document, Filter } from 'mongodb';
import type { RecordDocument, WholeDatabase } from '../database/database';
import { documentIdIn } from '../sync/stored-records';
import { earlierDetails } from './earlier-details';

/** A record, or a part of one, with the names and contact details of the person whom that part is about. */
export interface StoredPart extends PersonalRecord {
  document: RecordDocument;
  identifiers: string[];
}

export function partOf(collection: PersonalCollection, document: RecordDocument, identifiers: string[]): StoredPart {
  return { ...pick(document, ['id', 'shootId', 'projectId']), collection, document, identifiers };
}

export type Query = [PersonalCollection, Filter<RecordDocument>?];

/** Reads records, and splits each by person: its own, a guardian or on-site contact, and anyone who was typed over. */
export async function findParts(
  database: WholeDatabase,
  workspaceId: string,
  queries: readonly Query[],
  projection?: Document,
): Promise<StoredPart[]> {
  const reads = queries.map(([collection, filter]) =>
    database
      .records(collection)
      .find({ ...filter, workspaceId }, { projection })
      .map((document) => ({ collection, document }))
      .toArray(),
  );
  const records = (await Promise.all(reads)).flat();
  const minorIds = records.flatMap(({ collection, document }) =>
    collection === 'bookings' && isMinor(document as Partial<Booking>) ? document.id : [],
  );
  const [earlier, minorsSends] = await Promise.all([
    earlierDetails(database, workspaceId),
    database
      .records('callsheetSends')
      .find({ workspaceId, bookingId: { $in: minorIds } })
      .toArray(),
  ]);
  const guardianAddresses = new Map(minorsSends.map(({ bookingId, to }) => [bookingId, to as string | undefined]));

  return records.flatMap(({ collection, document }): StoredPart[] => {
    const { id } = document;
    const about = (identifiers: string[]): StoredPart => partOf(collection, document, identifiers);
    const partWith = (part: PersonalRecord['part'], identifiers: string[]): StoredPart[] =>
      identifiers.length > 0 ? [{ ...about(identifiers), part }] : [];
    if (collection === 'heldActions') {
      const held = document as unknown as HeldAction;
      return [about(heldIdentifiers(held)), ...partWith('onSiteContact', heldOnSiteContacts(held))];
    }
    if (collection === 'wrapReports') {
      const readers = new Set((document.deliveries as ReportDelivery[]).map(({ to }) => to));
      return [...readers].map((email) => ({ ...about([email]), email }));
    }
    const current = identifiersOf(document, identifyingFieldsOf(collection));
    const typedOver = (earlier.get(id) ?? []).filter((each) => !current.includes(each));
    const guardian = guardianIdentifiers(document).concat(guardianAddresses.get(id) ?? []);
    const present = holdsLocations(collection)
      ? partWith('onSiteContact', current)
      : [about(ownIdentifiers(document)), ...partWith('guardian', guardian)];
    return [...present, ...partWith('earlier', typedOver)];
  });
}

/** What is stored for these records. One that is not there is left out. */
export async function readParts(
  database: WholeDatabase,
  workspaceId: string,
  wanted: readonly PersonalRecord[],
): Promise<StoredPart[]> {
  const queries = [...groupBy(wanted, ({ collection }) => collection)].map(([collection, records]): Query => {
    const $in = records.map((record) => documentIdIn(workspaceId, scopeOf(record), record.id));
    return [collection, { _id: { $in } }];
  });
  const keys = new Set(wanted.map(personalRecordKey));
  return (await findParts(database, workspaceId, queries)).filter((part) => keys.has(personalRecordKey(part)));
}

export function wholeReleases(parts: readonly StoredPart[]): (Release & { shootId: string })[] {
  return parts.flatMap(({ collection, part, document }) =>
    collection === 'releases' && !part ? (document as unknown as Release & { shootId: string }) : [],
  );
}
