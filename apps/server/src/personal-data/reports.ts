import type { PersonalCollection } from '@shootday/core';
import type { WholeDatabase } from '../database/database';
import { earlierDetails } from './earlier-details';
import type { StoredPart } from './stored-parts';
import { partOf } from './stored-parts';

const PRINTED: readonly PersonalCollection[] = ['bookings', 'releases', 'clientAgreements', 'members'];

/** The wrap reports that may name these people: those of their days, and for a member, of each day that they had a part in. */
export async function reportsNaming(
  database: WholeDatabase,
  workspaceId: string,
  parts: StoredPart[],
): Promise<StoredPart[]> {
  const earlier = await earlierDetails(database, workspaceId);
  const namesByShoot = new Map<string, string[]>();
  for (const { collection, id, shootId, part, identifiers } of parts) {
    if (!PRINTED.includes(collection)) continue;
    const names = identifiers.concat((!part && earlier.get(id)) || []);
    const scopes = shootId
      ? [shootId]
      : await database.log.distinct('scopes', { workspaceId, $or: [{ actorId: id }, { subjects: id }] });
    for (const scope of scopes) namesByShoot.set(scope, names.concat(namesByShoot.get(scope) ?? []));
  }
  return database
    .records('wrapReports')
    .find({ workspaceId, shootId: { $in: [...namesByShoot.keys()] } })
    .map((report) => partOf('wrapReports', report, namesByShoot.get(report.shootId ?? '') ?? []))
    .toArray();
}
