import type { Project } from '../records/scopes';
import type { Scene } from '../scenes/scene';
import { isExterior } from '../schedule/block';
import { sunAt } from '../schedule/daylight';
import { pinOf } from '../shoots';
import type { Shoot } from '../shoots/shoot';
import { fold } from '../text';
import { instantAt, toMs } from '../time';

type Heading = Pick<Scene, 'setting' | 'timeOfDay'>;

const isNight = ({ timeOfDay = '' }: Heading): boolean => /night|^n$|nacht|nuit|noche/.test(fold(timeOfDay));

export const STRIP_COLOURS = { white: '#ffffff', yellow: '#fff1a8', blue: '#c5dcfa', green: '#c3e9c0' };

export function stripColour(scene: Heading): keyof typeof STRIP_COLOURS {
  if (isNight(scene)) return isExterior(scene) ? 'green' : 'blue';
  return isExterior(scene) ? 'yellow' : 'white';
}

export function lightNeeded(scene: Heading): 'daylight' | 'darkness' | undefined {
  if (!isExterior(scene)) return undefined;
  return isNight(scene) ? 'darkness' : 'daylight';
}

/** At the first location that has coordinates. Without one, the sun is taken to be up from 06:00 to 19:00. */
export function sunOn(
  project: Project,
  { date, timeZone }: Pick<Shoot, 'date' | 'timeZone'>,
): { sunrise: number; sunset: number } {
  const at = (clock: string): string => instantAt(date, clock, timeZone);
  const pin = project.projectLocations.all().map(pinOf).find(Boolean);
  const { sunrise = toMs(at('06:00')), sunset = toMs(at('19:00')) } = pin ? sunAt(at('12:00'), pin.lat, pin.lng) : {};
  return { sunrise, sunset };
}
