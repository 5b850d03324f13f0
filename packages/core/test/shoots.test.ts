import { randomUUID } from 'node:crypto';
import {
  hasCallsOut,
  likelyCallAndWrap,
  likelyCheckOut,
  likelyWrap,
  minutesBetween,
  rulesOf,
  shootsBySection,
  shootsOfProject,
  TypedHours,
  TypedReadings,
} from '@shootday/core';
import { expect, test } from 'vitest';
import { rehearse } from '../../../test/support/rehearsal';

const DAY = {
  wrap: '18:00',
  blocks: [['07:00', 60, 'Kitchen']],
  people: [['Ida', '07:00', { email: 'ida@example.test' }]],
};
const read = (text) => TypedReadings.parse(text);

test.each([
  ['6:00', 11.5],
  ['7:00', 12.5],
  ['11:00', 4.5],
  ['12:30', 6],
  ['1a', 18.5],
  ['06:00', 23.5],
])('out at %s after in at 6:30 is %d hours', (out, hours) => {
  const { day, time } = rehearse().plan(DAY);
  expect(minutesBetween(time('06:30'), likelyCheckOut(day, time('06:30'), read(out)))).toBe(hours * 60);
});

test('a bare wrap is in the evening of a day shoot, and in the morning after a night shoot', () => {
  const { day, time } = rehearse().plan(DAY);
  expect(['6:30', '9'].map((wrap) => likelyWrap(day, read(wrap)))).toEqual([time('18:30'), time('21:00')]);
  const hours = (call, wrap) =>
    minutesBetween(...Object.values(likelyCallAndWrap(day.shoot, read(call), read(wrap)))) / 60;
  expect([hours('7', '6'), hours('9', '12'), hours('2', '10'), hours('6p', '4')]).toEqual([11, 3, 8, 10]);
});

test('a limit typed as a small bare number is in hours', () => {
  expect(['6', '5,5', '90', '6 min', '5h30'].map((text) => TypedHours.parse(text))).toEqual([360, 330, 90, 6, 330]);
});

test('only a producer changes the currency, and every amount survives a trip to yen and back', () => {
  const shoot = rehearse().plan();
  const [crew, taxis] = [randomUUID(), randomUUID()];
  const asProducer = (type, args) => shoot.act(type, args, { by: 'producer' });
  const payIn = (currency, by = 'producer') => shoot.act('shoot.edit', { id: shoot.id, set: { currency } }, { by });
  const amounts = () => [
    ...[crew, taxis].map((id) => shoot.day.budgetCategories.get(id).planned),
    rulesOf(shoot.day).overtimeRate,
  ];
  asProducer('budgetCategory.add', { id: crew, name: 'Crew', planned: 125_050 });
  asProducer('budgetCategory.add', { id: taxis, name: 'Taxis', planned: 9_950 });
  shoot.act('deadlines.edit', { id: shoot.id, set: { overtimeRate: 50_000 } });

  expect(() => payIn('JPY', 'ad')).toThrow('Not allowed.');
  payIn('JPY');
  expect(amounts()).toEqual([1251, 100, 500]);
  asProducer('budgetCategory.edit', { id: taxis, set: { planned: 200 } });
  for (const currency of ['KRW', 'KWD', 'USD']) payIn(currency);
  expect(amounts()).toEqual([125_050, 20_000, 50_000]);

  shoot.act('budgetChange.request', { id: randomUUID(), categoryId: taxis, amount: 100, reason: 'Taxi' });
  expect(() => payIn('JPY')).toThrow('The currency cannot change');
});

test('a removed shoot leaves the list and its project, and is restored whole', () => {
  const rehearsal = rehearse();
  const shoot = rehearsal.plan(DAY);
  const projectId = randomUUID();
  rehearsal.act('project.add', { id: projectId, name: 'Kite' });
  shoot.act('shoot.setProject', { projectId });
  expect(hasCallsOut(shoot.day)).toBe(false);
  shoot.act('callsheet.send');
  const listings = () => [...shootsBySection([shoot.day.shoot], 0), ...shootsOfProject([shoot.day.shoot], projectId)];

  shoot.act('shoot.discard', {}, { by: 'producer' });
  expect(listings()).toEqual([]);
  shoot.act('shoot.restore');
  expect(listings()).toHaveLength(2);
  expect(hasCallsOut(shoot.day)).toBe(true);
});
