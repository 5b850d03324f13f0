import { EVERYONE, Presence, SECOND, toIso } from '@shootday/core';
import { LRUCache } from 'lru-cache';
import type { App, Caller, Services } from '../services';
import { documentId } from '../sync/stored-records';

const NOTED_EVERY_MS = 45 * SECOND;
const lastNoted = new LRUCache<string, number>({ max: 50_000 });

/** Records that a member's device was heard from. It is no action: it would wake every other device each minute. */
export function notePresence(services: Services, { member, workspaceLog: { workspaceId } }: Caller): void {
  const now = services.clock();
  const _id = documentId(workspaceId, member.id);
  if (Math.abs(now - (lastNoted.get(_id) ?? 0)) < NOTED_EVERY_MS) return;
  lastNoted.set(_id, now);
  services.database.presence
    .updateOne({ _id, workspaceId }, { $set: { memberId: member.id, lastHeardAt: toIso(now) } }, { upsert: true })
    .catch((err) => services.log.warn({ err }, 'could not note presence'));
}

export async function lastHeard(services: Services, workspaceId: string): Promise<Presence['members']> {
  return services.database.presence
    .find({ workspaceId })
    .map(({ memberId, lastHeardAt }) => ({ memberId, lastHeardAt }))
    .toArray();
}

export function presenceRoute(app: App, services: Services): void {
  app.get(
    '/presence',
    {
      config: { access: EVERYONE },
      schema: { summary: 'When each member was last heard from, to the minute', response: { 200: Presence } },
    },
    async ({ caller }) => ({ members: await lastHeard(services, caller.workspaceLog.workspaceId) }),
  );
}
