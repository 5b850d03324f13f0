import { type Alert, DAY, membersWith, SECOND, STAFF, toIso } from '@shootday/core';
import { NOT_REMOVED } from '../database/database';
import { ignoreIfFinal } from '../deliveries/delivery-failure';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';
import { changeIfStale, scheduledAlerts } from './change-alerts';
import { devicesOf } from './devices';
import { enqueuePushes, freshAlerts } from './push-jobs';

const LOOK_EVERY_MS = 10 * SECOND;
// A push that moves or cancels a phone's own alert has this long to get there.
const LAST_LOOK_MS = 5 * SECOND;
// An open app shows its own alert on the second, and has this long to say so.
const APP_GOES_FIRST_MS = 2 * SECOND;

async function pushDue(
  services: Services,
  workspaceLog: WorkspaceLog,
  shootId: string,
  alerts: Alert[],
): Promise<void> {
  const due = alerts.filter(({ dueAt }) => dueAt <= services.clock());
  if (due.length === 0) return;
  const { workspaceId } = workspaceLog;
  const staff = membersWith(await workspaceLog.workspace(), STAFF, (await workspaceLog.day(shootId)).shoot);
  const devices = await devicesOf(services.database, workspaceId, staff);
  const pushes = due.flatMap(({ id }) => devices.map((device) => ({ device, key: id, about: { shootId } })));
  await enqueuePushes(services, workspaceId, pushes);
}

/**
 * Pushes the alerts that are due, changes those that phones have scheduled, and returns how long to wait. They are read
 * from the day each time, so an extension moves one and a finish cancels it, and no tap pays for a job.
 */
export async function watchAlerts(services: Services): Promise<number> {
  const { database, workspaceLogs, clock } = services;
  const began = clock();
  // A day that nobody locked stays live for good.
  const live = { status: 'live', wrapTime: { $gt: toIso(began - DAY) }, ...NOT_REMOVED };
  const allScheduled = await scheduledAlerts(services);
  const looks: number[] = [];
  for (const workspaceId of await database.pushDevices.distinct('workspaceId')) {
    const scheduled = allScheduled.filter((alert) => alert.workspaceId === workspaceId);
    const shoots = await workspaceLogs.of(workspaceId).records('shoots');
    const liveIds = await shoots.distinct('id', { workspaceId, ...live });
    for (const shootId of new Set([...liveIds, ...scheduled.map((alert) => alert.shootId)])) {
      const workspaceLog = await workspaceLogs.current(workspaceId);
      const alerts = (await freshAlerts(services, workspaceLog, shootId).catch(ignoreIfFinal)) ?? [];
      for (const was of scheduled) if (was.shootId === shootId) await changeIfStale(services, was, alerts);
      await pushDue(services, workspaceLog, shootId, alerts).catch(ignoreIfFinal);
      for (const { dueAt, scheduledAhead } of alerts)
        if (scheduledAhead) looks.push(dueAt - LAST_LOOK_MS, dueAt + APP_GOES_FIRST_MS);
    }
  }
  return Math.min(LOOK_EVERY_MS, ...looks.filter((at) => at > began).map((at) => at - clock()));
}
