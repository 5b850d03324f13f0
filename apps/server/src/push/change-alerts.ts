import { type Alert, type DeliveryKind, jobOf, pick, SECOND, urgently } from '@shootday/core';
import type { ScheduledAlert } from '../database/database';
import { handleDelivery } from '../deliveries/handle-delivery';
import type { JobHandler } from '../jobs/job-handler';
import type { Services } from '../services';
import { claimId } from './claims';
import { findDevice } from './devices';
import { alertFor } from './push-jobs';

// A native app schedules its own late alert, and cannot move or cancel it while it sleeps.

const changeJob: DeliveryKind<ScheduledAlert, 'expo push'> = { name: 'push.changeAlert', lane: 'expo push' };

export async function scheduledAlerts({ database, clock }: Services): Promise<ScheduledAlert[]> {
  const claims = await database.pushClaims.find({ by: 'device', 'scheduled.dueAt': { $gt: clock() } }).toArray();
  return claims.flatMap((claim) => claim.scheduled ?? []);
}

/** A moved alert stays the phone's to show, so it comes once whether or not this push arrives, and with no signal later. */
export async function changeIfStale(
  { database, jobs, clock }: Services,
  was: ScheduledAlert,
  alerts: Alert[],
): Promise<void> {
  const alert = alerts.find(({ id }) => id === was.key);
  if (alert?.dueAt === was.dueAt) return;
  const claim = { _id: claimId(was.deviceId, was.key), by: 'device', 'scheduled.dueAt': was.dueAt } as const;
  const changed =
    alert && alert.dueAt > clock()
      ? await database.pushClaims.findOneAndUpdate(claim, { $set: { 'scheduled.dueAt': alert.dueAt } })
      : await database.pushClaims.findOneAndDelete(claim);
  if (changed) await jobs.enqueue(was.workspaceId, [jobOf(urgently(changeJob), was)]);
}

export function pushAlertChange(services: Services): JobHandler {
  const { database, clock } = services;
  return handleDelivery(services, changeJob, {
    async prepare({ deviceId, shootId, key, dueAt, claimedFor }, workspaceLog) {
      const { expoToken, member } = await findDevice(database, workspaceLog, deviceId);
      const claim = await database.pushClaims.findOne({ _id: claimId(deviceId, key), by: 'device' });
      const hasWoken = claim && claim.scheduled?.claimedFor !== claimedFor;
      const ttlSeconds = Math.ceil((Math.max(dueAt, claimedFor) - clock()) / SECOND);
      if (!expoToken || hasWoken || ttlSeconds <= 0) return undefined;
      const alert = claim && member ? await alertFor(services, workspaceLog, member, shootId, key) : undefined;
      const to = alert && pick(alert, ['dueAt', 'body']);
      return { expoToken, deviceId, ttlSeconds, message: { change: { id: key, claimedFor, to } } };
    },
  });
}
