import { groupBy, idsOf, type ReportDelivery } from '@shootday/core';
import type { WholeDatabase } from '../database/database';
import { NOT_REMOVED } from '../database/database';
import { findParts, partOf, type StoredPart } from './stored-parts';

/** The project's person goes with the last of their bookings, and a part of them with the same part of any. */
async function peopleOf(database: WholeDatabase, workspaceId: string, chosen: StoredPart[]): Promise<StoredPart[]> {
  const partsByPerson = groupBy(chosen, ({ document }) => document.personId);
  const $in = [...partsByPerson.keys()].filter((id) => typeof id === 'string');
  const $nin = chosen.flatMap(({ part, document }) => (part ? [] : document._id));
  const [parts, stillBooked] = await Promise.all([
    findParts(database, workspaceId, [['people', { id: { $in } }]]),
    database
      .records('bookings')
      .distinct('personId', { workspaceId, personId: { $in }, _id: { $nin }, ...NOT_REMOVED }),
  ]);
  return parts.filter(
    ({ id, part }) =>
      (part || !stillBooked.includes(id)) && partsByPerson.get(id)?.some((other) => other.part === part),
  );
}

/** The records that were merged into these people, and into those in turn. */
async function mergedInto(database: WholeDatabase, workspaceId: string, parts: StoredPart[]): Promise<StoredPart[]> {
  const people = parts.filter(({ collection, part }) => collection === 'people' && part !== 'earlier');
  if (people.length === 0) return [];
  const filter = { removed: true, mergedIntoId: { $in: idsOf(people) } } as const;
  const merged = (await findParts(database, workspaceId, [['people', filter]])).filter(({ document, part }) =>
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
  const own = [...chosen, ...(await peopleOf(database, workspaceId, chosen))];
  return [
    ...own,
    ...(await mergedInto(database, workspaceId, own)),
    ...messages.map((message) => partOf('callsheetMessages', message, [])),
    ...reports.flatMap((report) =>
      (report.deliveries as ReportDelivery[])
        .filter(({ to }) => addresses.has(to))
        .map(({ to }) => ({ ...partOf('wrapReports', report, [to]), email: to })),
    ),
  ];
}
