import { HOUR, Instant, Percent, type Pin, type Sky, toIso, toMs, type WeatherPeriod } from '@shootday/core';
import { z } from 'zod';
import { type Asker, askService } from '../places/ask-service';

const NextHours = z.object({
  summary: z.object({ symbol_code: z.string() }),
  // Outside the Nordic countries there is no chance of rain.
  details: z
    .object({ air_temperature_min: z.number(), air_temperature_max: z.number(), probability_of_precipitation: Percent })
    .partial()
    .optional(),
});

const Entry = z.object({
  time: Instant,
  data: z.object({
    instant: z.object({ details: z.object({ air_temperature: z.number(), wind_speed: z.number() }) }),
    next_1_hours: NextHours.optional(),
    next_6_hours: NextHours.optional(),
  }),
});
type Entry = z.infer<typeof Entry>;

const Reply = z.object({
  properties: z.object({ meta: z.object({ updated_at: Instant }), timeseries: z.array(Entry) }),
});

// A symbol such as "lightrainshowersandthunder_day" takes the first of these that it holds.
const SKIES: [word: string, Sky][] = [
  ['thunder', 'thunder'],
  ['snow', 'snow'],
  ['sleet', 'sleet'],
  ['rain', 'rain'],
  ['fog', 'fog'],
  ['partlycloudy', 'partly_cloudy'],
  ['cloudy', 'cloudy'],
  ['fair', 'clear'],
  ['clearsky', 'clear'],
];

/** The first days come by the hour, and the rest in six hours. */
function periodOf({ time: start, data }: Entry, next: Entry | undefined): WeatherPeriod | [] {
  const gap = next ? toMs(next.time) - toMs(start) : 6 * HOUR;
  const outlook = gap > HOUR ? (data.next_6_hours ?? data.next_1_hours) : (data.next_1_hours ?? data.next_6_hours);
  const [, sky] = SKIES.find(([word]) => outlook?.summary.symbol_code.includes(word)) ?? [];
  if (!outlook || !sky) return [];
  const { air_temperature: degrees, wind_speed: wind } = data.instant.details;
  const {
    air_temperature_min: low = degrees,
    air_temperature_max: high = degrees,
    probability_of_precipitation: rainChance,
  } = outlook.details ?? {};
  const end = toIso(toMs(start) + Math.min(gap, outlook === data.next_1_hours ? HOUR : 6 * HOUR));
  return { start, end, sky, low, high, wind, ...(rainChance !== undefined && { rainChance }) };
}

export interface FetchedWeather {
  issuedAt: string;
  periods: WeatherPeriod[];
  /** Its terms forbid asking again before then. */
  expiresAt: number;
}

export async function fetchWeather(asker: Asker, { lat, lng }: Pin): Promise<FetchedWeather> {
  const { body, headers } = await askService(asker, {
    service: 'The weather service',
    url: `${asker.services.lookUps.weatherUrl}/complete`,
    searchParams: { lat, lon: lng },
    schema: Reply,
  });
  const { meta, timeseries } = body.properties;
  return {
    issuedAt: meta.updated_at,
    periods: timeseries.flatMap((entry, index) => periodOf(entry, timeseries[index + 1])),
    expiresAt: Date.parse(headers.get('expires') ?? '') || 0,
  };
}
