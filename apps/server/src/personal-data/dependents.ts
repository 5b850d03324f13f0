import { groupBy, type ReportDelivery } from '@shootday/core';
import type { RecordDocument, WholeDatabase } from '../database/database';
import { partsOf, type StoredPart } from './stored-parts';

/** The project's person goes with the last of their bookings, and a part of them with the same part of any. */
async function peopleOf(database: WholeDatabase, workspaceId: string, chosen: StoredPart[]): Promise<StoredPart[]> {
  const partsByPerson = groupBy(chosen, ({ document }) => document.personId);
  const $in = [...partsByPerson.keys()].filter((id) => typeof id === 'string');
  const $nin = chosen.flatMap(({ part, document }) => (part ? [] : document._id));
  const [people, stillBooked] = await Promise.all([
    database.records('people').find({ workspaceId, id: { $in } }).toArray(),
    database
      .records('bookings')
      .distinct('personId', { workspaceId, personId: { $in }, _id: { $nin }, removed: { $exists: false } }),
  ]);
  const parts = await partsOf(
    database,
    workspaceId,
    people.map((document) => ({ collection: 'people', document })),
  );
  return parts.filter(
    ({ id, part }) =>
      (part || !stillBooked.includes(id)) && partsByPerson.get(id)?.some((other) => other.part === part),
  );
}

/** The records that were merged into these people, and into those in turn. */
async function mergedInto(database: WholeDatabase, workspaceId: string, parts: StoredPart[]): Promise<StoredPart[]> {
  const people = parts.filter(({ collection, part }) => collection === 'people' && part !== 'earlier');
  if (people.length === 0) return [];
  const records = await database
    .records('people')
    .find({ workspaceId, removed: true, mergedIntoId: { $in: people.map(({ id }) => id) } })
    .map((document) => ({ collection: 'people' as const, document }))
    .toArray();
  const merged = (await partsOf(database, workspaceId, records)).filter(({ document, part }) =>
    people.some((person) => person.id === document.mergedIntoId && person.part === part),
  );
  return [...merged, ...(await mergedInto(database, workspaceId, merged))];
}

/** Adds what is erased along with a person: their project's record, messages to them alone, and reports' readers. */
export async function withDependents(
  database: WholeDatabase,
  workspaceId: string,
  chosen: StoredPart[],
): Promise<StoredPart[]> {
  const people = chosen.filter(
    ({ collection, part }) => !part && collection !== 'heldActions' && collection !== 'wrapReports',
  );
  const addresses = new Set(people.flatMap(({ identifiers }) => identifiers.filter((each) => each.includes('@'))));
  const [messages, reports] = await Promise.all([
    database
      .records('callsheetMessages')
      .find({ workspaceId, bookingIds: { $size: 1, $in: people.map(({ id }) => id) } })
      .toArray(),
    database
      .records('wrapReports')
      .find({ workspaceId, 'deliveries.to': { $in: [...addresses] } })
      .toArray(),
  ]);
  const whereIs = (document: RecordDocument): Pick<StoredPart, 'id' | 'shootId' | 'document'> => ({
    id: document.id,
    shootId: document.shootId,
    document,
  });
  const own = [...chosen, ...(await peopleOf(database, workspaceId, chosen))];
  return [
    ...own,
    ...(await mergedInto(database, workspaceId, own)),
    ...messages.map(
      (message): StoredPart => ({ ...whereIs(message), collection: 'callsheetMessages', identifiers: [] }),
    ),
    ...reports.flatMap((report) =>
      (report.deliveries as ReportDelivery[])
        .filter(({ to }) => addresses.has(to))
        .map(({ to }): StoredPart => ({ ...whereIs(report), collection: 'wrapReports', email: to, identifiers: [to] })),
    ),
  ];
}
