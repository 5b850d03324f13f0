import {
  type Booking,
  groupBy,
  guardianIdentifiers,
  type HeldAction,
  heldIdentifiers,
  identifiersOf,
  isMinor,
  ownIdentifiers,
  type PersonalRecord,
  personalRecordKey,
  type Release,
  type ReportDelivery,
  scopeOf,
} from '@shootday/core';
import type { RecordDocument, WholeDatabase } from '../database/database';
import { documentIdIn } from '../sync/stored-records';
import { earlierDetails } from './earlier-details';

/** A record, or a part of one, with the names and contact details of the person whom that part is about. */
export interface StoredPart extends PersonalRecord {
  document: RecordDocument;
  identifiers: string[];
}

/** Splits records into the people whom they hold: their own, a guardian, and anyone who was typed over. */
export async function partsOf(
  database: WholeDatabase,
  workspaceId: string,
  records: readonly Pick<StoredPart, 'collection' | 'document'>[],
): Promise<StoredPart[]> {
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
    const { id, shootId, projectId } = document;
    const record = { collection, id, shootId, projectId, document };
    if (collection === 'heldActions')
      return [{ ...record, identifiers: heldIdentifiers(document as unknown as HeldAction) }];
    if (collection === 'wrapReports') {
      const readers = new Set((document.deliveries as ReportDelivery[]).map(({ to }) => to));
      return [...readers].map((email) => ({ ...record, email, identifiers: [email] }));
    }
    const current = identifiersOf(document);
    const parts: StoredPart[] = [
      {
        ...record,
        part: 'guardian',
        identifiers: guardianIdentifiers(document).concat(guardianAddresses.get(id) ?? []),
      },
      { ...record, part: 'earlier', identifiers: (earlier.get(id) ?? []).filter((each) => !current.includes(each)) },
    ];
    return [
      { ...record, identifiers: ownIdentifiers(document) },
      ...parts.filter(({ identifiers }) => identifiers.length > 0),
    ];
  });
}

/** What is stored for these records. One that is not there is left out. */
export async function readParts(
  database: WholeDatabase,
  workspaceId: string,
  wanted: readonly PersonalRecord[],
): Promise<StoredPart[]> {
  const reads = [...groupBy(wanted, ({ collection }) => collection)].map(([collection, records]) => {
    const $in = records.map((record) => documentIdIn(workspaceId, scopeOf(record), record.id));
    return database
      .records(collection)
      .find({ workspaceId, _id: { $in } })
      .map((document) => ({ collection, document }))
      .toArray();
  });
  const keys = new Set(wanted.map(personalRecordKey));
  const parts = await partsOf(database, workspaceId, (await Promise.all(reads)).flat());
  return parts.filter((part) => keys.has(personalRecordKey(part)));
}

export function wholeReleases(parts: readonly StoredPart[]): (Release & { shootId: string })[] {
  return parts.flatMap(({ collection, part, document }) =>
    collection === 'releases' && !part ? (document as unknown as Release & { shootId: string }) : [],
  );
}
