import { expect, test } from 'vitest';
import { rehearse } from '../../../test/support/rehearsal';
import { daySummary, GAP_LABELS, timesheet } from '../src';

test('hours are elapsed time across midnight and a clock change, less the lunch that a person was there for', () => {
  const blocks = [
    ['20:00', 180, 'Street'],
    ['23:00', 30, 'Lunch', { type: 'lunch' }],
    ['23:30', 120, 'Roof'],
  ];
  const shoot = rehearse().plan({
    date: '2027-11-06',
    timeZone: 'America/New_York',
    wrap: '04:00',
    blocks,
    people: [['Ines'], ['Tomas'], ['Umar']],
  });
  const [ines, tomas, umar] = ['Ines', 'Tomas', 'Umar'].map((name) => shoot.person(name).id);
  for (const id of [ines, tomas]) shoot.act('booking.checkIn', { id }, { at: '20:00' });
  for (const [at, , title] of blocks) shoot.act('block.start', { id: shoot.block(title).id }, { at });
  shoot.act('booking.markAbsent', { id: umar });
  expect(() => shoot.act('booking.markAbsent', { id: ines })).toThrow('Ines has checked in.');

  shoot.act('booking.checkOut', { ids: [tomas] }, { at: '23:10' });
  expect(daySummary(shoot.day).lastOut).toBeUndefined();
  const { actionId } = shoot.act('booking.checkOut', { ids: [ines, tomas, umar] }, { at: '04:00' });
  const cards = () => timesheet(shoot.day).map(({ gap, minutesWorked }) => minutesWorked ?? GAP_LABELS[gap]);
  expect(cards()).toEqual([9 * 60 - 30, 180, 'Absent']);
  expect(shoot.clock(daySummary(shoot.day).lastOut)).toBe('04:00');

  shoot.act('undo', { actionId });
  expect(cards()).toEqual(['Not checked out', 180, 'Absent']);
});

test('a lunch whose end was only inferred is not reported as fact', () => {
  const shoot = rehearse().plan({
    blocks: [
      ['12:00', 60, 'Lunch', { type: 'lunch' }],
      ['13:00', 60, 'Move'],
      ['14:00', 60, 'Park'],
    ],
  });
  shoot.act('block.start', { id: shoot.block('Lunch').id }, { at: '12:05' });
  shoot.act('block.start', { id: shoot.block('Park').id }, { at: '14:10' });
  expect(daySummary(shoot.day)).toMatchObject({ lunchStart: shoot.time('12:05'), lunchEnd: undefined });
});
