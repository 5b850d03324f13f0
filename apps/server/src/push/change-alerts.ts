import { type Alert, type DeliveryKind, groupBy, isSignedOut, jobOf, pick, SECOND, urgently } from '@shootday/core';
import type { ScheduledAlert } from '../database/database';
import { ignoreIfFinal } from '../deliveries/delivery-failure';
import { handleDelivery } from '../deliveries/handle-delivery';
import type { JobHandler } from '../jobs/job-handler';
import type { Services } from '../services';
import { claimId } from './claims';
import { alertFor, freshAlerts } from './push-jobs';

// A native app schedules its own late alert, and cannot move or cancel it while it sleeps.

const changeJob: DeliveryKind<ScheduledAlert, 'expo push'> = { name: 'push.changeAlert', lane: 'expo push' };
const LOOK_EVERY_MS = 5 * SECOND;

/** A moved alert stays the phone's to show, so it comes once whether or not this push arrives, and with no signal later. */
async function change(
  { database, jobs, clock }: Services,
  was: ScheduledAlert,
  alert: Alert | undefined,
): Promise<void> {
  const claim = { _id: claimId(was.deviceId, was.key), by: 'device', 'scheduled.dueAt': was.dueAt } as const;
  const changed =
    alert && alert.dueAt > clock()
      ? await database.pushClaims.findOneAndUpdate(claim, { $set: { 'scheduled.dueAt': alert.dueAt } })
      : await database.pushClaims.findOneAndDelete(claim);
  if (changed) await jobs.enqueue(was.workspaceId, [jobOf(urgently(changeJob), was)]);
}

export async function changeStaleAlerts(services: Services): Promise<number> {
  const { database, workspaceLogs, clock } = services;
  const claims = await database.pushClaims.find({ by: 'device', 'scheduled.dueAt': { $gt: clock() } }).toArray();
  const scheduled = claims.flatMap((claim) => claim.scheduled ?? []);
  for (const [workspaceId, ofWorkspace] of groupBy(scheduled, (alert) => alert.workspaceId)) {
    const workspaceLog = await workspaceLogs.current(workspaceId);
    for (const [shootId, ofShoot] of groupBy(ofWorkspace, (alert) => alert.shootId)) {
      const alerts = await freshAlerts(services, workspaceLog, shootId).catch(ignoreIfFinal);
      for (const was of ofShoot) {
        const alert = alerts?.find(({ id }) => id === was.key);
        if (alert?.dueAt !== was.dueAt) await change(services, was, alert);
      }
    }
  }
  return LOOK_EVERY_MS;
}

export function pushAlertChange(services: Services): JobHandler {
  const { database, clock } = services;
  return handleDelivery(services, changeJob, {
    async prepare({ deviceId, shootId, key, dueAt, claimedFor }, workspaceLog) {
      const device = await database.pushDevices.findOne({ _id: deviceId });
      const claim = await database.pushClaims.findOne({ _id: claimId(deviceId, key), by: 'device' });
      const hasWoken = claim && claim.scheduled?.claimedFor !== claimedFor;
      const ttlSeconds = Math.ceil((Math.max(dueAt, claimedFor) - clock()) / SECOND);
      const expoToken = device?.target.expoToken;
      if (!expoToken || hasWoken || ttlSeconds <= 0) return undefined;
      const member = (await workspaceLog.workspace()).members.get(device.memberId);
      const mayKnow = claim && member && !isSignedOut(member, device.signIn);
      const alert = mayKnow ? await alertFor(services, workspaceLog, member, shootId, key) : undefined;
      const to = alert && pick(alert, ['dueAt', 'body']);
      return { expoToken, deviceId, ttlSeconds, message: { change: { id: key, claimedFor, to } } };
    },
  });
}
