import { dateIn, instantAt, minutesBetween, sortBy } from '@shootday/core';

// One town for each hour of the day.
const TOWNS: [timeZone: string, lat: number, lng: number][] = [
  ['Pacific/Pago_Pago', -14.28, -170.7],
  ['Pacific/Honolulu', 21.31, -157.86],
  ['Pacific/Gambier', -23.12, -134.97],
  ['America/Los_Angeles', 34.05, -118.24],
  ['America/Phoenix', 33.45, -112.07],
  ['America/Mexico_City', 19.43, -99.13],
  ['America/Lima', -12.05, -77.04],
  ['America/Caracas', 10.49, -66.88],
  ['America/Montevideo', -34.9, -56.16],
  ['America/Noronha', -3.85, -32.42],
  ['Atlantic/Cape_Verde', 14.93, -23.51],
  ['Africa/Dakar', 14.72, -17.47],
  ['Africa/Lagos', 6.52, 3.38],
  ['Africa/Johannesburg', -26.2, 28.05],
  ['Africa/Nairobi', -1.29, 36.82],
  ['Asia/Dubai', 25.2, 55.27],
  ['Asia/Karachi', 24.86, 67.01],
  ['Asia/Dhaka', 23.81, 90.41],
  ['Asia/Bangkok', 13.76, 100.5],
  ['Asia/Singapore', 1.35, 103.82],
  ['Asia/Seoul', 37.57, 126.98],
  ['Australia/Brisbane', -27.47, 153.03],
  ['Pacific/Noumea', -22.28, 166.46],
  ['Pacific/Fiji', -18.14, 178.44],
];

export interface Somewhere {
  town: string;
  timeZone: string;
  lat: number;
  lng: number;
  date: string;
  shiftMinutes: number;
}

/** Where it is nearest to `clock` right now, so that a sample under way still has its lunch near noon, whenever it is opened. */
export function somewhereAt(clock: string, now: number): Somewhere {
  const places = TOWNS.map(([timeZone, lat, lng]) => {
    const date = dateIn(now, timeZone);
    const town = timeZone.replace(/.*\//, '').replaceAll('_', ' ');
    const minutesPast = minutesBetween(instantAt(date, clock, timeZone), now);
    // Nobody calls a crew for 06:53.
    return { town, timeZone, lat, lng, date, shiftMinutes: Math.floor(minutesPast / 5) * 5 };
  });
  return sortBy(places, ({ shiftMinutes }) => Math.abs(shiftMinutes))[0] as Somewhere;
}
