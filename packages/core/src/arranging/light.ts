import type { Project } from '../records/scopes';
import type { Scene } from '../scenes/scene';
import { isExterior } from '../schedule/block';
import { type Daylight, sunAt } from '../schedule/daylight';
import { pinOf } from '../shoots';
import type { Shoot } from '../shoots/shoot';
import { fold } from '../text';
import { instantAt } from '../time';
import { inMinutes, MINUTES_A_DAY } from './minutes';

export type Heading = Pick<Scene, 'setting' | 'timeOfDay'>;

export const isNight = ({ timeOfDay = '' }: Heading): boolean => /night|^n$|nacht|nuit|noche/.test(fold(timeOfDay));

export type Light = 'daylight' | 'darkness';

export function lightNeeded(scene: Heading): Light | undefined {
  if (!isExterior(scene)) return undefined;
  return isNight(scene) ? 'darkness' : 'daylight';
}

/** Below 0 for an exterior at dawn, and above it for one at dusk. */
export function twilightOf(scene: Heading): number {
  const time = isExterior(scene) ? fold(scene.timeOfDay ?? '') : '';
  return Number(/dusk|sunset|evening|twilight|golden|magic/.test(time)) - Number(/dawn|sunrise/.test(time));
}

export type Sun = Record<'sunrise' | 'sunset', number>;

/** The sun's times at each location that has a pin. `usual` is the first one's, or else 06:00 and 19:00. */
export function sunsOn(
  project: Project,
  { date, timeZone }: Pick<Shoot, 'date' | 'timeZone'>,
): { usual: Sun; byPlace: Map<string | undefined, Sun> } {
  const [morning = '', noon = '', evening = ''] = ['06:00', '12:00', '19:00'].map((clock) =>
    instantAt(date, clock, timeZone),
  );
  const sunOf = ({ sunrise, sunset }: Daylight): Sun => ({
    sunrise: inMinutes(sunrise ?? morning),
    sunset: inMinutes(sunset ?? evening),
  });
  const pinned = project.projectLocations.all().flatMap((place) => {
    const pin = pinOf(place);
    return pin ? [[place.id, sunOf(sunAt(noon, pin.lat, pin.lng))] as const] : [];
  });
  return { usual: pinned[0]?.[1] ?? sunOf({}), byPlace: new Map(pinned) };
}

/** It counts the next morning too, for a night shoot. */
function daylightBetween({ sunrise, sunset }: Sun, from: number, to: number): number {
  const today = Math.min(to, sunset) - Math.max(from, sunrise);
  const tomorrow = Math.min(to, sunset + MINUTES_A_DAY) - Math.max(from, sunrise + MINUTES_A_DAY);
  return Math.max(0, today) + Math.max(0, tomorrow);
}

export function lightBetween(light: Light, sun: Sun, from: number, to: number): number {
  const daylight = daylightBetween(sun, from, to);
  return light === 'daylight' ? daylight : Math.max(0, to - from) - daylight;
}

/** The first time from `ready` at which an exterior has its light. It never waits for light that comes after wrap. */
export function whenLit(light: Light, { sunrise, sunset }: Sun, ready: number, minutes: number, wrap: number): number {
  const isDay = light === 'daylight';
  const start = isDay && sunrise < wrap ? Math.max(ready, sunrise) : ready;
  const comesAgain = isDay ? sunrise + MINUTES_A_DAY : sunset;
  return start + minutes > (isDay ? sunset : sunrise) && comesAgain < wrap ? Math.max(start, comesAgain) : start;
}
