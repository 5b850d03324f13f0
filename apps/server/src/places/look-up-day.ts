import { addressToFind, DAY, daysLater, FORECAST_DAYS, MINUTE, SYSTEM, step, toIso } from '@shootday/core';
import { NOT_REMOVED } from '../database/database';
import type { Services } from '../services';
import { refreshWeather } from '../weather/refresh-weather';
import { type Asker, asProblem } from './ask-service';
import { findAddress } from './photon';

const LOOK_EVERY_MS = 10 * MINUTE;

async function findPins(asker: Asker, shootId: string): Promise<void> {
  const { workspaceLog } = asker;
  for (const location of (await workspaceLog.day(shootId)).locations.all()) {
    const [words, { id, address = '' }] = [addressToFind(location), location];
    if (!words) continue;
    const [found] = await findAddress(asker, words);
    await workspaceLog.perform(SYSTEM, step('location.recordLookUp', { id, address, found }, shootId));
  }
}

/** Pins the day's addresses and fetches its weather. Either goes on if the other fails. It returns what went wrong. */
export async function lookUpDay(asker: Asker, shootId: string): Promise<string | undefined> {
  const { workspaceLog } = asker;
  const { shoot } = await workspaceLog.day(shootId);
  if (shoot.status === 'locked' || !(await workspaceLog.workspace()).settings.lookUps) return undefined;
  const problems = [
    await findPins(asker, shootId).catch(asProblem),
    await refreshWeather(asker, await workspaceLog.day(shootId)).catch(asProblem),
  ];
  return [...new Set(problems)].filter(Boolean).join(' ') || undefined;
}

/** Keeps the coming days' forecasts fresh while nobody looks. After a failure, a workspace waits for the next round. */
export async function lookUpComingDays(services: Services): Promise<number> {
  const { database, workspaceLogs, clock, log } = services;
  const coming = {
    status: { $ne: 'locked' },
    wrapTime: { $gt: toIso(clock() - DAY) },
    date: { $lte: daysLater(toIso(clock()).slice(0, 10), FORECAST_DAYS) },
    archived: { $exists: false },
    sample: { $exists: false },
    ...NOT_REMOVED,
  };
  for (const workspaceId of await database.records('workspaces').distinct('workspaceId', { lookUps: true })) {
    const workspaceLog = await workspaceLogs.current(workspaceId);
    for (const id of await (await workspaceLog.records('shoots')).distinct('id', { workspaceId, ...coming })) {
      const problem = await lookUpDay({ services, workspaceLog }, id).catch(asProblem);
      if (!problem) continue;
      log.info({ problem }, 'a look-up failed');
      break;
    }
  }
  return LOOK_EVERY_MS;
}
