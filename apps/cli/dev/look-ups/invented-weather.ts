import { HOUR, toIso } from '@shootday/core';

const HOURLY_FOR = 60;
const REACH_HOURS = 9 * 24;

const solarHour = (time: number, lng: number): number => (((time / HOUR + lng / 15) % 24) + 24) % 24;
const seconds = (time: number): string => toIso(time).replace('.000', '');

/** A reply in the form of MET Norway's Locationforecast. Unless told otherwise, it rains for three hours every afternoon. */
export function inventedWeather(
  lat: number,
  lng: number,
  now: number,
  rainsAt = (time: number): boolean => Math.abs(solarHour(time, lng) - 14) <= 1.5,
): object {
  const first = Math.floor(now / HOUR) * HOUR;
  const degreesAt = (time: number): number =>
    Math.round(170 + 50 * Math.cos(((solarHour(time, lng) - 14) * Math.PI) / 12)) / 10;
  function outlook(from: number, hours: number): object {
    const times = Array.from({ length: hours }, (_, hour) => from + hour * HOUR);
    const wet = times.filter(rainsAt).length;
    const range = {
      air_temperature_min: Math.min(...times.map(degreesAt)),
      air_temperature_max: Math.max(...times.map(degreesAt)),
    };
    return {
      summary: { symbol_code: wet > 0 ? 'rainshowers_day' : 'partlycloudy_day' },
      details: {
        precipitation_amount: 0.8 * wet,
        probability_of_precipitation: wet > 0 ? 70 : 5,
        ...(hours > 1 && range),
      },
    };
  }
  const lastHourly = Math.ceil((first + HOURLY_FOR * HOUR) / (6 * HOUR)) * 6 * HOUR;
  const timeseries = Array.from({ length: REACH_HOURS }, (_, hour) => first + hour * HOUR)
    .filter((time) => time < lastHourly || time % (6 * HOUR) === 0)
    .map((time, index, { length }) => ({
      time: seconds(time),
      data: {
        instant: { details: { air_temperature: degreesAt(time), wind_speed: rainsAt(time) ? 5.5 : 2.5 } },
        ...(time < lastHourly && { next_1_hours: outlook(time, 1) }),
        ...(index < length - 1 && { next_6_hours: outlook(time, 6) }),
      },
    }));
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat, 0] },
    properties: {
      meta: { updated_at: seconds(first), units: { air_temperature: 'celsius', wind_speed: 'm/s' } },
      timeseries,
    },
  };
}
