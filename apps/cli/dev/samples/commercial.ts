import { randomUUID } from 'node:crypto';
import { daysLater, minutesLater, orderedBookings, SECOND, step, toIso, toMs } from '@shootday/core';
import crew from './commercial/crew.csv?raw';
import secondSchedule from './commercial/day-2-schedule.csv?raw';
import secondShots from './commercial/day-2-shots.csv?raw';
import locations from './commercial/locations.csv?raw';
import schedule from './commercial/schedule.csv?raw';
import shots from './commercial/shots.csv?raw';
import { setUpCameras } from './footage';
import { planFromFiles } from './plan';
import type { SampleShoot, Script } from './script';
import { somewhereAt } from './somewhere';

function checkInTheMorning(shoot: SampleShoot): void {
  const missing = shoot.person('Umar Corrow').id;
  for (const [index, { id, callTime }] of orderedBookings(shoot.day).entries()) {
    if (id === missing || toMs(callTime) > shoot.script.now) continue;
    shoot.script.play(
      shoot.script.member('ad'),
      step('booking.checkIn', { id }, shoot.id),
      minutesLater(callTime, ((index * 7) % 16) - 12),
    );
  }
}

/** Rolls a take at each time. The first is no good, and with `approve` the last is the one. */
function shootTakes(shoot: SampleShoot, label: string, times: string[], approve: boolean): void {
  const ad = shoot.script.member('ad');
  for (const [index, at] of times.entries()) {
    const id = randomUUID();
    const cutAt = toIso(toMs(shoot.time(at)) + (34 + index * 7) * SECOND);
    shoot.act('take.roll', { id, shotId: shoot.shot(label).id }, { at });
    shoot.script.play(ad, step('take.cut', { id }, shoot.id), cutAt);
    if (index === 0) shoot.act('take.edit', { id, set: { note: 'Boom in frame' } });
    if (index === 0) shoot.act('take.mark', { id, mark: 'no_good' });
    if (approve && index === times.length - 1) shoot.script.play(ad, step('take.approve', { id }, shoot.id), cutAt);
  }
}

/** A two-day commercial. On day 1 it is 11:40: the kitchen started late, and its last shot is over its time. */
export function commercial(script: Script): { dayOne: SampleShoot; dayTwo: SampleShoot } {
  const where = somewhereAt('11:40', script.now);
  const heading = { title: 'Morning Kite commercial', type: 'production', dayCount: 2 } as const;
  const dayOne = planFromFiles(script, where, { ...heading, dayNumber: 1, wrap: '18:30' }, [
    ['locations', locations],
    ['schedule', schedule],
    ['shots', shots],
    ['crew', crew],
  ]);

  const adults = crew.split('\n').filter((row) => !/,(Background|Cast support),|,Child,/.test(row));
  const secondCrew = adults.join('\n').replaceAll('Kitchen; Basement; Picnic; Golden hour', 'Bedroom; Porch');
  const tomorrow = { ...where, date: daysLater(where.date, 1), shiftMinutes: 0 };
  const dayTwo = planFromFiles(script, tomorrow, { ...heading, dayNumber: 2, wrap: '17:30' }, [
    ['locations', locations],
    ['schedule', secondSchedule],
    ['shots', secondShots],
    ['crew', secondCrew],
  ]);

  checkInTheMorning(dayOne);
  setUpCameras(dayOne);
  for (const [title, at] of [
    ['Crew call', '07:00'],
    ['Light the kitchen', '07:30'],
    ['Talent call', '08:40'],
  ] as const)
    dayOne.act('block.start', dayOne.block(title), { at });
  dayOne.act('shot.start', dayOne.shot('2A'), { at: '09:25' });
  shootTakes(dayOne, '2A', ['09:41', '09:52', '10:04', '10:15'], true);
  dayOne.act('shot.start', dayOne.shot('2B'), { at: '10:17' });
  shootTakes(dayOne, '2B', ['10:35', '10:47', '10:59'], true);
  dayOne.act('shot.start', dayOne.shot('2C'), { at: '11:02' });
  shootTakes(dayOne, '2C', ['11:24', '11:36'], false);
  return { dayOne, dayTwo };
}
