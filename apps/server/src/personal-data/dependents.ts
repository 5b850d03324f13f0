import type { Delivery } from '@shootday/core';
import type { Database, RecordDocument } from '../database/database';
import type { StoredPart } from './stored-parts';

/** Adds what is erased along with a person: messages sent to them alone, and their address among a report's readers. */
export async function withDependents(
  database: Database,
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
  return [
    ...chosen,
    ...messages.map(
      (message): StoredPart => ({ ...whereIs(message), collection: 'callsheetMessages', identifiers: [] }),
    ),
    ...reports.flatMap((report) =>
      (report.deliveries as Delivery[])
        .filter(({ to }) => addresses.has(to))
        .map(({ to }): StoredPart => ({ ...whereIs(report), collection: 'wrapReports', email: to, identifiers: [to] })),
    ),
  ];
}
