import type { z } from 'zod';
import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { isStillToShoot } from '../scenes';
import { type Block, isExterior } from '../schedule/block';
import { forecast } from '../schedule/forecast';
import { placeOf } from '../schedule/place';
import type { Pin } from '../shoots/pin';
import { floorToMinute, toMs } from '../time';
import { Sky, WeatherPeriod, weatherAt } from './weather-forecast';

const LIKELY_PERCENT = 50;

/** Rain, sleet, snow or thunder, without a break. */
export const WetSpell = WeatherPeriod.pick({ start: true, end: true, sky: true, rainChance: true });
export type WetSpell = z.infer<typeof WetSpell>;

const worseOf = (a: Sky, b: Sky): Sky => (Sky.options.indexOf(a) > Sky.options.indexOf(b) ? a : b);

export function isWet({ sky, rainChance = 0 }: WeatherPeriod): boolean {
  return worseOf(sky, 'rain') === sky || rainChance >= LIKELY_PERCENT;
}

export function wetSpells(periods: readonly WeatherPeriod[]): WetSpell[] {
  const spells: WetSpell[] = [];
  for (const { start, end, sky, rainChance = 0 } of periods.filter(isWet)) {
    const last = spells.at(-1)?.end === start ? spells.pop() : undefined;
    const chance = Math.max(rainChance, last?.rainChance ?? 0);
    spells.push({
      start: last?.start ?? start,
      end,
      sky: worseOf(sky, last?.sky ?? 'rain'),
      ...(chance > 0 && { rainChance: chance }),
    });
  }
  return spells;
}

export function wetSpellAt(day: Day, place: Partial<Pin> | undefined, from: number, to: number): WetSpell | undefined {
  return wetSpells(weatherAt(day, place)?.periods ?? []).find(({ start, end }) => toMs(start) < to && toMs(end) > from);
}

export interface WetScene {
  block: Block;
  spell: WetSpell;
}

/** The exteriors still to shoot that have rain over them, by the times that the day is heading for. The soonest first. */
export function wetScenes(day: Day, now: number): WetScene[] {
  const { status, calledOff } = day.shoot;
  if (day.weatherForecasts.size === 0 || status === 'locked' || calledOff) return [];
  const ahead = forecast(day, now).slots.filter(
    ({ block, end, over }) => isExterior(block) && !over && end >= floorToMinute(now) && isStillToShoot(day, block),
  );
  return sortBy(ahead, ({ start, resumesAt = start }) => resumesAt).flatMap(
    ({ block, start, resumesAt = start, end }) => {
      const spell = wetSpellAt(day, placeOf(day, block), Math.max(now, resumesAt), end);
      return spell ? { block, spell } : [];
    },
  );
}
