import type { WorkspaceSettings } from '../members/workspace';
import { inRoadUnits } from '../places/screen-text';
import type { Day } from '../records/scopes';
import { numberedTitle } from '../scenes/scene-line';
import { pinOf } from '../shoots/pin';
import type { Shoot } from '../shoots/shoot';
import { count } from '../text';
import { dateIn, daysBetween, daysLater, formatDate, type Moment, toMs } from '../time';
import type { DayWeather } from './day-weather';
import type { WetScene, WetSpell } from './rain';
import { FORECAST_DAYS, type Sky } from './weather-forecast';

type Clock = (moment: Moment) => string;

export const SKY_LABELS: Record<Sky, string> = {
  clear: 'Clear',
  partly_cloudy: 'Partly cloudy',
  cloudy: 'Cloudy',
  fog: 'Fog',
  rain: 'Rain',
  sleet: 'Sleet',
  snow: 'Snow',
  thunder: 'Thunder',
};

const isFahrenheit = ({ country }: WorkspaceSettings): boolean => country === 'US';

export function degreesIn(settings: WorkspaceSettings, celsius: number): number {
  return Math.round(isFahrenheit(settings) ? celsius * 1.8 + 32 : celsius);
}

/** "Rain 14:00 to 17:00 (70% chance)". */
export function spellText({ sky, start, end, rainChance }: WetSpell, clock: Clock): string {
  return `${SKY_LABELS[sky]} ${clock(start)} to ${clock(end)}${rainChance ? ` (${Math.round(rainChance)}% chance)` : ''}`;
}

/** "Cloudy, 14 to 21 °C. Rain 14:00 to 17:00. Wind up to 18 km/h." */
export function weatherText(
  settings: WorkspaceSettings,
  { sky, low, high, wind, wet }: DayWeather,
  clock: Clock,
): string {
  const range = [...new Set([degreesIn(settings, low), degreesIn(settings, high)])].join(' to ');
  const { figure, miles } = inRoadUnits(settings, wind * 3.6);
  return [
    `${sky ? `${SKY_LABELS[sky]}, ` : ''}${range}\u00a0°${isFahrenheit(settings) ? 'F' : 'C'}.`,
    ...wet.map((spell) => `${spellText(spell, clock)}.`),
    `Wind up to ${Math.round(figure)}\u00a0${miles ? 'mph' : 'km/h'}.`,
  ].join(' ');
}

/** "Forecast by MET Norway, Wed 14 Oct, 05:00". */
export function weatherCredit(
  { timeZone }: Shoot,
  { source, issuedAt }: Pick<DayWeather, 'source' | 'issuedAt'>,
  clock: Clock,
): string {
  return `Forecast by ${source}, ${formatDate(dateIn(issuedAt, timeZone), 'short')}, ${clock(issuedAt)}`;
}

/** "Rain from 14:00 on scene 7 Picnic and 1 other exterior". */
export function rainText([first, ...others]: readonly WetScene[], now: number, clock: Clock): string | undefined {
  if (!first) return undefined;
  const { sky, start, end } = first.spell;
  const when = toMs(start) > now ? `from ${clock(start)}` : `forecast until ${clock(end)}`;
  return `${SKY_LABELS[sky]} ${when} on ${first.block.sceneNumber ? 'scene ' : ''}${numberedTitle(first.block)}${others.length > 0 ? ` and ${count(others.length, 'other exterior')}` : ''}`;
}

export function whyNoWeather({ lookUps }: WorkspaceSettings, { shoot, locations }: Day, now: number): string {
  if (shoot.status === 'locked' || toMs(shoot.wrapTime) < now) return 'This day is over, so it has no forecast.';
  if (!locations.all().some((location) => pinOf(location))) return 'The forecast comes once a location is on the map.';
  if (!lookUps) return 'There is no forecast while look-ups are off.';
  if (daysBetween(dateIn(now, shoot.timeZone), shoot.date) < FORECAST_DAYS) return 'No forecast has been fetched yet.';
  return `It is too early for a forecast. It comes by itself from about ${formatDate(daysLater(shoot.date, 1 - FORECAST_DAYS), 'short')}.`;
}
