import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { CalendarDate, Instant, Name, oneOf, Percent, recordFields } from '../records/fields';
import type { Day } from '../records/scopes';
import { Pin, pinOf } from '../shoots/pin';

export const FORECAST_DAYS = 9;

/** From the fairest to the worst. */
export const Sky = oneOf(['clear', 'partly_cloudy', 'cloudy', 'fog', 'rain', 'sleet', 'snow', 'thunder']);
export type Sky = z.infer<typeof Sky>;

export const WeatherPeriod = z.object({
  start: Instant,
  end: Instant,
  sky: Sky,
  low: z.number().describe('In degrees Celsius.'),
  high: z.number(),
  wind: z.number().describe('In metres a second.'),
  rainChance: Percent.optional(),
});
export type WeatherPeriod = z.infer<typeof WeatherPeriod>;

export const WeatherForecast = Pin.extend({
  date: CalendarDate,
  source: Name,
  issuedAt: Instant,
  periods: z.array(WeatherPeriod).max(100),
});
export type WeatherForecast = z.infer<typeof WeatherForecast>;

export const weatherForecasts = defineCollection({
  scope: 'shoot',
  noun: 'weather forecast',
  schema: WeatherForecast.extend({ ...recordFields, fetchedAt: Instant }),
});

/** To about a kilometre, so that neighbours share a forecast and no house is given away. */
export function weatherPin(location: Partial<Pin> | undefined): Pin | undefined {
  const pin = pinOf(location);
  // Adding 0 turns -0 into 0.
  const rounded = (degrees: number): number => Math.round(degrees * 100) / 100 + 0;
  return pin && { lat: rounded(pin.lat), lng: rounded(pin.lng) };
}

/** One that was fetched for another date or pin does not count. */
export function weatherAt(
  day: Day,
  location: Partial<Pin> | undefined,
): (WeatherForecast & { id: string; fetchedAt: string }) | undefined {
  const pin = weatherPin(location);
  return day.weatherForecasts.where('date', day.shoot.date).find(({ lat, lng }) => lat === pin?.lat && lng === pin.lng);
}
