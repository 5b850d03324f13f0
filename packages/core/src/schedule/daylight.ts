import { getTimes } from 'suncalc';
import type { Day } from '../records/scopes';
import { pinOf } from '../shoots';
import type { Location } from '../shoots/location';
import { instantAt, MINUTE } from '../time';

/** To the nearest minute. Near the poles a day may lack any of them. */
export type Daylight = Partial<Record<'sunrise' | 'goldenHour' | 'sunset', number>>;

// Every preview asks for the same one.
let latest: { key: string; sun: Daylight } | undefined;

export function sunAt(noon: string, lat: number, lng: number): Daylight {
  const key = `${noon} ${lat} ${lng}`;
  if (latest?.key === key) return latest.sun;
  const times = getTimes(new Date(noon), lat, lng);
  const minuteOf = (name: keyof Daylight): number | undefined =>
    times[name] ? Math.round(Number(times[name]) / MINUTE) * MINUTE : undefined;
  latest = {
    key,
    sun: { sunrise: minuteOf('sunrise'), goldenHour: minuteOf('goldenHour'), sunset: minuteOf('sunset') },
  };
  return latest.sun;
}

/** The sun on the shoot's date: at this place if it has coordinates, or else at the main location or any other that has. */
export function daylight(day: Day, place?: Location): Daylight {
  const { date, timeZone, mainLocationId } = day.shoot;
  const pin = [place, day.locations.get(mainLocationId), ...day.locations.all()].map(pinOf).find(Boolean);
  return pin ? sunAt(instantAt(date, '12:00', timeZone), pin.lat, pin.lng) : {};
}
