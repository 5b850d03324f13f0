import { z } from 'zod';
import { groupBy, sortBy, sum } from '../records/lists';
import type { Day } from '../records/scopes';
import { generalCall } from '../schedule/day-time';
import { placeOf } from '../schedule/place';
import { workBlocks } from '../schedule/running-order';
import { minutesBetween, minutesLater } from '../time';
import { isWet, WetSpell, wetSpells } from './rain';
import { Sky, WeatherForecast, WeatherPeriod, weatherAt } from './weather-forecast';

const USUAL_DAY_MINUTES = 12 * 60;

/** The forecast as a callsheet gives it. */
export const DayWeather = z.object({
  ...WeatherPeriod.pick({ low: true, high: true, wind: true }).shape,
  ...WeatherForecast.pick({ source: true, issuedAt: true }).shape,
  /** How it mostly looks while it is dry. */
  sky: Sky.optional(),
  wet: z.array(WetSpell),
});
export type DayWeather = z.infer<typeof DayWeather>;

function mainForecast(day: Day): WeatherForecast | undefined {
  const places = [day.locations.get(day.shoot.mainLocationId), ...day.locations.all()];
  return places.map((place) => weatherAt(day, place)).find(Boolean);
}

/** From crew call to wrap, each for the place where the company is then. */
export function workingWeather(day: Day): WeatherPeriod[] {
  const { wrapTime } = day.shoot;
  const call = generalCall(day) ?? minutesLater(wrapTime, -USUAL_DAY_MINUTES);
  const periods = mainForecast(day)?.periods.filter(({ start, end }) => end > call && start < wrapTime) ?? [];
  const blocks = workBlocks(day);
  return periods.map((period) => {
    const block = blocks.filter(({ plannedStart }) => plannedStart < period.end).pop();
    const there = block && weatherAt(day, placeOf(day, block));
    return there?.periods.find(({ start, end }) => start === period.start && end === period.end) ?? period;
  });
}

export function dayWeather(day: Day): DayWeather | undefined {
  const main = mainForecast(day);
  const periods = workingWeather(day);
  if (!main || periods.length === 0) return undefined;
  const dry = groupBy(
    periods.filter((period) => !isWet(period)),
    ({ sky }) => sky,
  );
  const [sky] = sortBy([...dry], ([, alike]) => sum(alike, ({ start, end }) => minutesBetween(start, end))).pop() ?? [];
  return {
    ...(sky && { sky }),
    low: Math.min(...periods.map(({ low }) => low)),
    high: Math.max(...periods.map(({ high }) => high)),
    wind: Math.max(...periods.map(({ wind }) => wind)),
    wet: wetSpells(periods),
    source: main.source,
    issuedAt: main.issuedAt,
  };
}
