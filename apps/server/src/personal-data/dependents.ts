import { groupBy, idsOf, personalRecordKey, type ReportDelivery } from '@shootday/core';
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

/** A project and its days share a location, so an on-site contact goes from each copy that has the same details. */
async function locationCopies(
  database: WholeDatabase,
  workspaceId: string,
  chosen: StoredPart[],
): Promise<StoredPart[]> {
  const sharedId = ({ collection, id, document }: StoredPart): unknown =>
    collection === 'projectLocations' ? id : collection === 'locations' && document.projectLocationId;
  const partsByLocation = groupBy(chosen, sharedId);
  const $in = [...partsByLocation.keys()].filter((id) => typeof id === 'string');
  if ($in.length === 0) return [];
  const copies = await findParts(database, workspaceId, [
    ['projectLocations', { id: { $in } }],
    ['locations', { projectLocationId: { $in } }],
  ]);
  const keys = new Set(chosen.map(personalRecordKey));
  return copies.filter((copy) => {
    const covers = ({ part, identifiers }: StoredPart): boolean =>
      part === copy.part && copy.identifiers.every((each) => identifiers.includes(each));
    return !keys.has(personalRecordKey(copy)) && partsByLocation.get(sharedId(copy))?.some(covers);
  });
}

/** Adds what is erased along with a person: their project's records, messages to them alone, and reports' readers. */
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
    ...(await locationCopies(database, workspaceId, chosen)),
    ...messages.map((message) => partOf('callsheetMessages', message, [])),
    ...reports.flatMap((report) =>
      (report.deliveries as ReportDelivery[])
        .filter(({ to }) => addresses.has(to))
        .map(({ to }) => ({ ...partOf('wrapReports', report, [to]), email: to })),
    ),
  ];
}
