import {
  DAY,
  type Day,
  daysLater,
  FORECAST_DAYS,
  HOUR,
  instantAt,
  laterOf,
  memoize,
  minutesLater,
  type Pin,
  SYSTEM,
  sameValue,
  step,
  toMs,
  weatherAt,
  weatherPin,
} from '@shootday/core';
import { LRUCache } from 'lru-cache';
import type { Asker } from '../places/ask-service';
import type { Services } from '../services';
import { type FetchedWeather, fetchWeather } from './met-norway';

const KEPT_AT_LEAST_MS = HOUR / 2;
// A day that runs late needs the hours after its wrap.
const OVERTIME_MINUTES = 4 * 60;

const cacheOf = memoize((_: Services) => new LRUCache<string, FetchedWeather>({ max: 500 }));

/** One reply covers nine days, so a project's days at one place share it. */
async function weatherFor(asker: Asker, pin: Pin): Promise<FetchedWeather> {
  const [cache, key, now] = [cacheOf(asker.services), JSON.stringify(pin), asker.services.clock()];
  const kept = cache.get(key);
  if (kept && kept.expiresAt > now) return kept;
  const fetched = await fetchWeather(asker, pin);
  cache.set(key, { ...fetched, expiresAt: Math.max(fetched.expiresAt, now + KEPT_AT_LEAST_MS) });
  return fetched;
}

export async function refreshWeather(asker: Asker, day: Day): Promise<void> {
  const { lookUps, clock } = asker.services;
  const { id, date, timeZone, wrapTime, sample } = day.shoot;
  const from = instantAt(date, '00:00', timeZone);
  const to = laterOf(instantAt(daysLater(date, 1), '00:00', timeZone), minutesLater(wrapTime, OVERTIME_MINUTES));
  if (toMs(to) < clock() || toMs(from) > clock() + FORECAST_DAYS * DAY) return;
  const source = lookUps.weatherSource ?? new URL(lookUps.weatherUrl).hostname;
  for (const pin of day.locations.all().flatMap((location) => weatherPin(location) ?? [])) {
    const known = weatherAt(await asker.workspaceLog.day(id), pin);
    // A sample keeps its invented rain.
    if (sample && known) continue;
    const { issuedAt, periods: all } = await weatherFor(asker, pin);
    const periods = all.filter(({ start, end }) => end > from && start < to);
    const isKnown = known?.issuedAt === issuedAt && sameValue(known.periods.slice(-periods.length), periods);
    if (periods.length > 0 && !isKnown)
      await asker.workspaceLog.perform(SYSTEM, step('weather.record', { ...pin, date, source, issuedAt, periods }, id));
  }
}
