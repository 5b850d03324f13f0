import { DAY, SECOND } from '@shootday/core';
import type { IndexDescription } from 'mongodb';
import type { Database } from './database';

const keptFor = (days: number): IndexDescription => ({
  key: { createdAt: 1 },
  expireAfterSeconds: (days * DAY) / SECOND,
});

export function addDeliveries({
  jobs,
  deliveries,
  pushDevices,
  pushClaims,
  shortLinks,
  records,
}: Database): Promise<unknown> {
  return Promise.all([
    jobs.updateMany({ sendsMail: true }, { $set: { lane: 'mail' }, $unset: { sendsMail: true } }),
    jobs.createIndex({ lane: 1, urgent: -1, workspaceId: 1, position: 1, dueAt: 1 }),
    deliveries.createIndexes([keptFor(30), { key: { to: 1, createdAt: -1 } }]),
    // As long as a sign-in lasts.
    pushDevices.createIndexes([keptFor(90), { key: { workspaceId: 1, memberId: 1 } }, { key: { address: 1 } }]),
    shortLinks.createIndexes([keptFor(400)]),
    records('members').createIndex({ phone: 1 }, { sparse: true }),
    pushClaims.createIndexes([keptFor(14), { key: { 'scheduled.dueAt': 1 }, sparse: true }]),
  ]);
}
