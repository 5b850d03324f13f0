import { HOUR, SYSTEM, toIso, toMs, type WeatherPeriod, weatherPin } from '@shootday/core';
import type { SampleShoot } from './script';

/** An invented forecast, so that a sample has one with look-ups off. It rains from and to these hours, if they are given. */
export function forecastFor(shoot: SampleShoot, [from, to] = [0, 0]): void {
  const pin = weatherPin(shoot.day.locations.get(shoot.day.shoot.mainLocationId));
  const midnight = Math.round(toMs(shoot.time('00:00')) / HOUR) * HOUR;
  const periods = Array.from({ length: 24 }, (_, hour): WeatherPeriod => {
    const degrees = Math.round(18 + 5 * Math.cos(((hour - 14) * Math.PI) / 12));
    const isNearRain = to > from && hour >= from - 2 && hour <= to;
    return {
      start: toIso(midnight + hour * HOUR),
      end: toIso(midnight + (hour + 1) * HOUR),
      low: degrees,
      high: degrees,
      ...(hour >= from && hour < to
        ? { sky: 'rain', wind: 6, rainChance: 70 }
        : { sky: isNearRain ? 'cloudy' : hour < 10 ? 'clear' : 'partly_cloudy', wind: 3 }),
    };
  });
  const issuedAt = toIso(Math.min(midnight - 7 * HOUR, Math.floor(shoot.script.now / HOUR) * HOUR));
  if (pin)
    shoot.act(
      'weather.record',
      { ...pin, date: shoot.setting.date, source: 'Sample Weather', issuedAt, periods },
      { by: SYSTEM },
    );
}
