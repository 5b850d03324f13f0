import { readPhone } from '@shootday/core';
import type { Filter } from 'mongodb';
import type { Database, DeliveryDocument } from '../database/database';

/** Finds the mail and texts that went to these people. */
export async function deliveriesTo(
  database: Database,
  workspaceId: string,
  people: readonly { identifiers: Iterable<string> }[],
): Promise<Filter<DeliveryDocument>> {
  const settings = await database.records('workspaces').findOne<{ country?: string }>({ workspaceId });
  const identifiers = people.flatMap((person) => [...person.identifiers]);
  const addresses = identifiers.flatMap((each) =>
    each.includes('@') ? each : (readPhone(each, settings?.country).number ?? []),
  );
  return { workspaceId, to: { $in: addresses } };
}
