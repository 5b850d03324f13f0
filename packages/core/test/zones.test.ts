import { clockIn, instantAt, isTimeZone, MINUTE, offsetAt, SHIPPED_ZONE_TABLE, timeZoneNames } from '@shootday/core';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';

test.each([
  ['America/Vancouver', '14:00'],
  ['America/Edmonton', '13:00'],
  ['America/Winnipeg', '12:00'],
  ['America/Havana', '11:00'],
  ['Africa/Casablanca', '07:00'],
  ['America/Coyhaique', '10:00'],
  ['america/los_angeles', '15:00'],
  ['PST', '15:00'],
  ['+05:30', '01:30'],
])('a 07:00 call in %s on 15 January 2027 is at %s UTC, whatever the engine’s own table says', (zone, utc) => {
  const call = instantAt('2027-01-15', '07:00', zone);
  expect([call, clockIn(call, zone)]).toEqual([`2027-01-15T${utc}:00.000Z`, '07:00']);
});

test('the table matches its source on both sides of every change from 1970 to 2199', () => {
  expect(SHIPPED_ZONE_TABLE.version).toBe(moment.tz.dataVersion);
  const wrong = moment.tz.names().filter((name) => {
    const zone = moment.tz.zone(name);
    return [1, ...zone.untils]
      .filter((until) => until > 0 && until < Date.UTC(2200))
      .flatMap((until) => [until - 1, until])
      .some((instant) => Math.abs(offsetAt(instant, name) + zone.utcOffset(instant) * MINUTE) > 1);
  });
  expect(wrong).toEqual([]);
});

test('a zone is offered under its present name alone, and what is no zone is refused', () => {
  expect(timeZoneNames().filter((name) => /Kolkata|Calcutta|UTC/.test(name))).toEqual(['Asia/Kolkata', 'UTC']);
  expect(['', 'Mars/Olympus', 'constructor', 'Asia', '+25:00'].filter(isTimeZone)).toEqual([]);
});
