import { DAY, membersWith, SECOND, STAFF, toIso } from '@shootday/core';
import { NOT_REMOVED } from '../database/database';
import { ignoreIfFinal } from '../deliveries/delivery-failure';
import type { Services } from '../services';
import { devicesOf } from './devices';
import { enqueuePushes, freshAlerts } from './push-jobs';

const LOOK_EVERY_MS = 10 * SECOND;
// An open app shows its own alert on the second, and has this long to say so.
const APP_GOES_FIRST_MS = 2 * SECOND;

/** Returns when the day's later alerts are due. */
async function pushDay(services: Services, workspaceId: string, shootId: string): Promise<number[]> {
  const workspaceLog = await services.workspaceLogs.current(workspaceId);
  const alerts = await freshAlerts(services, workspaceLog, shootId);
  if (alerts.length === 0) return [];
  const staff = membersWith(await workspaceLog.workspace(), STAFF, (await workspaceLog.day(shootId)).shoot);
  const devices = await devicesOf(services.database, workspaceId, staff);
  const now = services.clock();
  const pushes = alerts.flatMap(({ id, dueAt }) =>
    dueAt <= now ? devices.map((device) => ({ device, key: id, about: { shootId } })) : [],
  );
  await enqueuePushes(services, workspaceId, pushes);
  return alerts.flatMap(({ dueAt }) => (dueAt > now ? dueAt : []));
}

/**
 * Pushes the alerts that are due, and returns how long to wait. They are read from the day each time, so an extension
 * moves one and a finish cancels it, and no tap pays for a job.
 */
export async function pushDueAlerts(services: Services): Promise<number> {
  const { database, clock } = services;
  // A day that nobody locked stays live for good.
  const live = { status: 'live', wrapTime: { $gt: toIso(clock() - DAY) }, ...NOT_REMOVED };
  const later: number[] = [];
  for (const workspaceId of await database.pushDevices.distinct('workspaceId')) {
    const shoots = await services.workspaceLogs.of(workspaceId).records('shoots');
    for (const id of await shoots.distinct('id', { workspaceId, ...live }))
      later.push(...((await pushDay(services, workspaceId, id).catch(ignoreIfFinal)) ?? []));
  }
  return Math.min(LOOK_EVERY_MS, ...later.map((dueAt) => dueAt + APP_GOES_FIRST_MS - clock()));
}
