import { type DeliveryKind, groupBy, jobOf, SECOND, urgently } from '@shootday/core';
import type { ScheduledAlert } from '../database/database';
import { ignoreIfFinal } from '../deliveries/delivery-failure';
import { handleDelivery } from '../deliveries/handle-delivery';
import type { JobHandler } from '../jobs/job-handler';
import type { Services } from '../services';
import { claimId } from './claims';
import { freshAlerts } from './push-jobs';

// A native app schedules its own late alert, and cannot move or cancel it while it sleeps.

const cancelJob: DeliveryKind<ScheduledAlert, 'expo push'> = { name: 'push.cancelAlert', lane: 'expo push' };
const LOOK_EVERY_MS = 5 * SECOND;

async function cancel({ database, jobs }: Services, alert: ScheduledAlert): Promise<void> {
  const _id = claimId(alert.deviceId, alert.key);
  const { deletedCount } = await database.pushClaims.deleteOne({ _id, by: 'device', 'scheduled.dueAt': alert.dueAt });
  if (deletedCount > 0) await jobs.enqueue(alert.workspaceId, [jobOf(urgently(cancelJob), alert)]);
}

/** Cancels the scheduled alerts that have moved or gone. The server then pushes a moved one at its new time. */
export async function cancelStaleAlerts(services: Services): Promise<number> {
  const { database, workspaceLogs, clock } = services;
  const claims = await database.pushClaims.find({ by: 'device', 'scheduled.dueAt': { $gt: clock() } }).toArray();
  const scheduled = claims.flatMap((claim) => claim.scheduled ?? []);
  for (const [workspaceId, ofWorkspace] of groupBy(scheduled, (alert) => alert.workspaceId)) {
    const workspaceLog = await workspaceLogs.current(workspaceId);
    for (const [shootId, ofShoot] of groupBy(ofWorkspace, (alert) => alert.shootId)) {
      const current = (await freshAlerts(services, workspaceLog, shootId).catch(ignoreIfFinal)) ?? [];
      for (const alert of ofShoot)
        if (!current.some(({ id, dueAt }) => id === alert.key && dueAt === alert.dueAt)) await cancel(services, alert);
    }
  }
  return LOOK_EVERY_MS;
}

export function pushAlertCancellation(services: Services): JobHandler {
  const { database, clock } = services;
  return handleDelivery(services, cancelJob, {
    async prepare({ deviceId, key, dueAt }) {
      const expoToken = (await database.pushDevices.findOne({ _id: deviceId }))?.target.expoToken;
      const claimedAgain = await database.pushClaims.findOne({ _id: claimId(deviceId, key), by: 'device' });
      const ttlSeconds = Math.ceil((dueAt - clock()) / SECOND);
      if (!expoToken || claimedAgain || ttlSeconds <= 0) return undefined;
      return { expoToken, deviceId, ttlSeconds, message: { cancel: { id: key, dueAt } } };
    },
  });
}
