import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PAID_DAY, paidDayTaps } from '../../../test/support/paid-day';
import { rehearse } from '../../../test/support/rehearsal';
import {
  addressKeyOf,
  cardNotes,
  cardRoute,
  cardStanding,
  cardsToSend,
  costOfDay,
  costsOf,
  describeSteps,
  overtimeOf,
  payLines,
  rulesOf,
  TypedSteps,
  timeCardsOf,
  typedBreaks,
  USUAL_OVERTIME_STEPS,
} from '../src';

function workedDay({ skipping } = {}) {
  const rehearsal = rehearse();
  const shoot = rehearsal.plan(PAID_DAY);
  const act = (type, args, at = '19:00') => shoot.act(type, args, { at, by: 'producer' });
  for (const [at, { type, args }] of paidDayTaps(shoot)) if (type !== skipping) act(type, args, at);
  const card = (name) => timeCardsOf(shoot.day, shoot.project).find(({ booking }) => booking.personName === name);
  const logBreaks = (name, typed) =>
    act('booking.logBreaks', { ...typedBreaks(shoot.day, card(name)).parse(typed), ids: [card(name).id] });
  return {
    rehearsal,
    shoot,
    act,
    card,
    logBreaks,
    gus: shoot.person('Gus'),
    spent: () => costsOf(shoot.project).total.spent,
  };
}

test('a gaffer’s long day with a late lunch comes to $890, and the client has no card', () => {
  const { card } = workedDay();
  expect(card('Gus')).toMatchObject({ minutesWorked: 750, pay: { total: 89_000 } });
  expect(payLines(card('Gus'))).toEqual([
    ['Day of 10 hours', 60_000],
    ['2.00 hours at 1.5×', 18_000],
    ['0.50 hours at 2×', 6000],
    ['Late meal, 2 periods', 5000],
  ]);
  expect(card('Rue')).toMatchObject({ minutesWorked: 630, lateMealPeriods: 0, pay: undefined });
  expect(card('Vera')).toBeUndefined();
});

test.each([
  [10, 600, []],
  [10, 601, [[1.5, 15]]],
  [
    10,
    721,
    [
      [1.5, 120],
      [2, 15],
    ],
  ],
  [12, 750, [[2, 30]]],
  [14, 850, [[2, 15]]],
])('on a rate for %i hours, %i minutes are %j over', (hours, minutes, steps) => {
  const overtime = overtimeOf({ dayRate: 60_000, hours, steps: USUAL_OVERTIME_STEPS }, minutes);
  expect(overtime.map((step) => [step.factor, step.minutes])).toEqual(steps);
});

test('overtime steps read back as they are shown, and must be in order', () => {
  expect(TypedSteps.parse(describeSteps(USUAL_OVERTIME_STEPS))).toEqual(USUAL_OVERTIME_STEPS);
  expect(TypedSteps.parse('1,5x; then 2 after 12h')).toEqual(USUAL_OVERTIME_STEPS);
  expect(TypedSteps.safeParse('2x after 12, 1.5x').success).toBe(false);
});

test('a meal that nobody tapped is asked for, and each person can have their own', () => {
  const { act, card, logBreaks, gus } = workedDay({ skipping: 'block.start' });
  expect(card('Gus')).toMatchObject({ missing: 'Meal not recorded', pay: undefined });
  expect(() => act('timeCard.approve', { ids: [gus.id] })).toThrow('Gus’s card is not complete: meal not recorded.');
  logBreaks('Gus', { meals: '10:30-11, 4:30 to 5' });
  logBreaks('Rue', { meals: 'None' });
  expect(card('Gus')).toMatchObject({ minutesWorked: 750, lateMealPeriods: 0 });
  expect(card('Rue')).toMatchObject({ minutesWorked: 690, lateMealPeriods: 11 });
  expect(() => logBreaks('Rue', { meals: '19:00-19:30' })).toThrow('Rue was not on site for that meal.');
});

test('a meal is due from a later call, or after breakfast, from the crew’s', () => {
  const { shoot, act, card, logBreaks, gus } = workedDay();
  act('booking.edit', { id: gus.id, set: { hadBreakfast: true } });
  act('booking.edit', { id: card('Rue').id, set: { callTime: shoot.time('08:00') } });
  logBreaks('Rue', { meals: '14:00-14:30' });
  expect([card('Gus').lateMealPeriods, card('Rue').lateMealPeriods]).toEqual([0, 0]);
});

test('a minor’s card needs school and rest, and short rest counts from the day before', () => {
  const { rehearsal, shoot, act, card, logBreaks } = workedDay();
  act('booking.edit', { id: card('Rue').id, set: { age: 16 } });
  expect(card('Rue').missing).toBe('School and rest not logged');
  logBreaks('Rue', { meals: '11:45 to 12:45', schoolMinutes: '3', restMinutes: '1' });
  expect(cardNotes(card('Rue'))).toBe('Work 6 h 30, school 3 h, rest 1 h');

  const id = randomUUID();
  rehearsal.act('shoot.duplicate', { fromShootId: shoot.id, date: '2026-10-15' }, { scope: id });
  const next = rehearsal.open(id);
  next.act('booking.checkIn', { id: next.person('Gus').id }, { at: '2026-10-15T04:00:00-07:00' });
  expect(timeCardsOf(next.day, next.project, shoot.day)[0].shortRestMinutes).toBe(30);
});

test('an approved card is spending once, after the lock too, and keeps its rate', () => {
  const { shoot, act, card, gus, spent } = workedDay();
  expect(costOfDay(shoot.day, shoot.project).parts).toEqual([
    ['Day rates', 60_000],
    ['Overtime', 24_000],
    ['Late meals', 5000],
  ]);
  act('shoot.lock', { overrideWarnings: true });
  act('undo', act('timeCard.approve', { ids: [gus.id] }));
  expect(spent()).toBe(0);
  for (const _ of [1, 2]) act('timeCard.approve', { ids: [gus.id, gus.id] });
  act('person.edit', { id: gus.personId, set: { dayRate: 70_000 } });
  expect(costsOf(shoot.project).categories).toMatchObject([{ name: 'Crew', spent: 89_000 }]);
  expect(cardStanding(card('Gus')).label).toBe('Approved');
  act('timeCard.withdrawApproval', { id: gus.id });
  expect([spent(), card('Gus').pay.total]).toEqual([0, 103_000]);
});

test('a card that changes is no longer agreed or approved, and an approval from before is refused', () => {
  const { shoot, act, card, gus, spent } = workedDay();
  const { key } = card('Gus');
  const answer = () =>
    shoot.act('timeCard.answer', { id: gus.id, key, answer: 'agreed' }, { by: { id: gus.id, role: 'guest' } });
  const leaveAt = (clock) => act('booking.correctTimes', { id: gus.id, set: { checkedOutAt: shoot.time(clock) } });
  answer();
  const phone = shoot.phone('producer');
  phone.act('timeCard.approve', { ids: [gus.id] }, '19:00');
  leaveAt('18:45');
  expect(cardStanding(card('Gus')).label).toBe('Changed since they saw it');
  expect(answer).toThrow('Your card has changed.');
  expect(phone.sync()[0].refusal.message).toBe('Gus’s card has changed since you saw it.');

  act('timeCard.approve', { ids: [gus.id] });
  leaveAt('18:30');
  expect([cardStanding(card('Gus')).label, spent()]).toEqual(['Changed since approval', 92_000]);
  expect(() => act('booking.remove', { id: gus.id })).toThrow('approved time card');
});

test('the overtime rate is what a period costs for those who have a rate', () => {
  const { shoot, act } = workedDay();
  act('person.edit', { id: shoot.person('Rue').personId, set: { dayRate: 24_000, rateHours: 12 } });
  act('deadlines.fillOvertimeRate');
  expect(rulesOf(shoot.day).overtimeRate).toBe(2250 + 750);
});

test('a dispute stops an approval of many that waited on a phone, and moves with its day', () => {
  const { rehearsal, shoot, act, card, gus } = workedDay();
  const phone = shoot.phone('producer');
  phone.act('timeCard.approve', { ids: [gus.id, card('Rue').id] }, '19:00');
  const dispute = { id: gus.id, key: card('Gus').key, answer: 'disputed', message: 'No lunch' };
  shoot.act('timeCard.answer', dispute, { by: { id: gus.id, role: 'guest' } });
  expect(phone.sync()[0].refusal.message).toContain('Gus disputes their card');
  const projectId = randomUUID();
  rehearsal.act('project.add', { id: projectId, name: 'Other' });
  act('shoot.setProject', { projectId });
  expect(cardStanding(card('Gus')).label).toContain('No lunch');
});

test('a corrected number or email ends a card’s link, and it can go again, after the lock too', () => {
  const { rehearsal, act, card, gus } = workedDay();
  act('shoot.lock', { overrideWarnings: true });
  const due = () => cardsToSend(rehearsal.workspace, [card('Gus')]).length;
  for (const set of [{ phone: '+1 202 555 0143' }, { email: 'gustav@example.test' }]) {
    act('timeCard.send', { ids: [gus.id] });
    const [key, dueBefore] = [addressKeyOf(card('Gus')), due()];
    act('person.edit', { id: gus.personId, set });
    expect([dueBefore, due(), addressKeyOf(card('Gus')) === key]).toEqual([0, 1, false]);
  }
  expect(cardRoute(rehearsal.workspace, card('Gus')).to).toBe('gustav@example.test');
});

test('an undo cannot approve the card of someone who has been taken off the day', () => {
  const { act, gus } = workedDay();
  act('timeCard.approve', { ids: [gus.id] });
  const withdrawn = act('timeCard.withdrawApproval', { id: gus.id });
  act('booking.remove', { id: gus.id });
  expect(() => act('undo', withdrawn)).toThrow('no longer in this project');
});
