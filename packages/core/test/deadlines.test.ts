import {
  advice,
  consequenceOf,
  describeConsequence,
  describeKnockOn,
  outlook,
  planWarnings,
  presetIdOf,
  projectionOf,
  rescue,
  rulesOf,
  step,
  toMs,
} from '@shootday/core';
import { describe, expect, test } from 'vitest';
import { REFERENCE_DAY, referenceDeadlines, SECOND_DAY } from '../../../test/support/plans';
import { rehearse, situationOf } from '../../../test/support/rehearsal';

async function referenceDay(until) {
  const rehearsal = rehearse();
  const [shoot, next] = [await rehearsal.load(REFERENCE_DAY), await rehearsal.load(SECOND_DAY)];
  shoot.act('batch', { actions: referenceDeadlines(shoot.day) });
  const moveOn = (from, to, at) => shoot.act('batch', { actions: [step('shot.finish', shoot.shot(from)), to] }, { at });
  if (until >= '09:25') shoot.act('shot.start', shoot.shot('2A'), { at: '09:25' });
  if (until >= '11:40') {
    moveOn('2A', step('shot.start', shoot.shot('2B')), '10:15');
    moveOn('2B', step('shot.start', shoot.shot('2C')), '10:55');
  }
  const situation = () => situationOf(rehearsal, shoot, until, next);
  return { shoot, next, situation, endKitchen: () => moveOn('2C', step('block.end', shoot.block('Kitchen')), until) };
}

/** A row of the worked table: projected wrap and minutes behind; lunch, child out and wrap by the clock; dollars. */
function figures({ clock }, situation) {
  const { prospects, cost } = outlook(situation);
  const at = (kind) => clock(prospects.find(({ deadline }) => deadline.kind === kind && !deadline.unplanned).at);
  const { wrap, minutesBehind } = projectionOf(situation.day);
  return [clock(wrap), minutesBehind, at('meal'), at('minor'), at('wrap'), cost / 100];
}

const line = (shoot, situation) => advice(situation.day, outlook(situation), situation.now, shoot.clock).text;

describe('the reference day', () => {
  test('as planned', async () => {
    const { shoot, situation } = await referenceDay('06:00');
    expect(figures(shoot, situation())).toEqual(['18:15', 0, '12:45', '16:15', '18:15', 0]);
    expect(
      outlook(situation())
        .prospects.filter(({ deadline }) => deadline.kind !== 'rest' && !deadline.unplanned)
        .map(({ deadline, dueAt }) => `${deadline.kind} ${shoot.clock(dueAt)}`),
    ).toEqual(['minor 16:30', 'light 18:20', 'meal 13:00', 'wrap 18:30']);
    expect(line(shoot, situation())).toBe('End Kitchen by 11:05 for the light');
  });

  test('09:25, Kitchen starts late', async () => {
    const { shoot, situation } = await referenceDay('09:25');
    expect(figures(shoot, situation())).toEqual(['18:40', 10, '13:10', '16:40', '18:40', 1900]);
  });

  test('11:40, the last shot of Kitchen is over its time and still running', async () => {
    const { shoot, situation } = await referenceDay('11:40');
    expect(figures(shoot, situation())).toEqual(['18:40', 10, '13:25', '16:55', '18:55', 2800]);
  });

  test('11:40, Kitchen ends; then 4C is carried over; then 7B is trimmed by 5', async () => {
    const { shoot, next, situation, endKitchen } = await referenceDay('11:40');
    endKitchen();
    expect(figures(shoot, situation())).toEqual(['18:55', 25, '13:25', '16:55', '18:55', 2800]);
    expect(line(shoot, situation())).toBe('Greta leaves 25 min late, +3 risks');
    shoot.act('shot.carryOver', { id: shoot.shot('4C').id, toShootId: next.id }, { at: '11:40' });
    expect(figures(shoot, situation())).toEqual(['18:25', 0, '12:55', '16:25', '18:25', 0]);
    shoot.act('shot.extend', { id: shoot.shot('7B').id, minutes: -5 });
    expect(figures(shoot, situation())).toEqual(['18:20', 0, '12:55', '16:25', '18:20', 0]);
  });

  test('the best plan meets every deadline, applies whole, and has one undo', async () => {
    const { shoot, next, situation, endKitchen } = await referenceDay('11:40');
    endKitchen();
    const { plans, lastResorts } = rescue(situation());
    expect(plans.map(({ changes }) => changes)).toEqual([
      ['Carry 4C to Thu 15 Oct', 'Trim 7B by 5 min, to 30 min'],
      ['Trim 7B by 5 min, to 30 min'],
    ]);
    expect([plans[0].consequence.outlook.atRisk, lastResorts]).toEqual([[], []]);
    expect(describeConsequence(plans[0].consequence).full).toBe(
      'Saves Greta’s hours, the light, lunch, wrap · About $2,800 saved',
    );
    expect(describeKnockOn(situation(), plans[0].consequence, shoot.clock)).toMatch(
      /^Thu 15 Oct then ends \d\d:\d\d, /,
    );

    const { actionId } = shoot.act('shoot.rescue', plans[0].step.args, { at: '11:40' });
    expect(figures(shoot, situation())).toEqual(['18:20', 0, '12:55', '16:25', '18:20', 0]);
    expect(() => shoot.act('shoot.rescue', plans[1].step.args, { by: 'secondAd' })).toThrow(
      '7B has changed since this plan was made.',
    );
    shoot.act('undo', { actionId });
    expect([figures(shoot, situation()).pop(), next.day.shots.where('label', '4C')]).toEqual([2800, []]);
  });

  test.each([
    [5, ['18:25', 0, '13:00', '16:30', '18:25', 0], '5 min of light lost'],
    [
      10,
      ['18:30', 0, '13:05', '16:35', '18:30', 1000],
      'Greta leaves 5 min late · 10 min of light lost · Lunch 5 min late · About $1,000 extra',
    ],
  ])('from the rescue, the preview of +%i on 4A', async (minutes, row, words) => {
    const { shoot, situation, endKitchen } = await referenceDay('11:40');
    endKitchen();
    const rescued = rescue(situation()).plans[0].consequence.situation;
    const preview = consequenceOf(rescued, step('shot.extend', { id: shoot.shot('4A').id, minutes }));
    expect([figures(shoot, preview.situation), describeConsequence(preview).full]).toEqual([row, words]);
  });

  test('had Kitchen ended at 12:00, no change of shots is enough, and lunch is offered', async () => {
    const { shoot, situation, endKitchen } = await referenceDay('12:00');
    endKitchen();
    const { plans, lastResorts } = rescue(situation());
    expect(plans[0].changes).toEqual(['Carry 4C to Thu 15 Oct', 'Trim 7B by 5 min, to 30 min']);
    expect(figures(shoot, plans[0].consequence.situation)).toEqual(['18:40', 10, '13:15', '16:45', '18:40', 1900]);
    expect(
      lastResorts.map(({ changes, consequence }) => [changes[0], ...figures(shoot, consequence.situation).slice(2, 5)]),
    ).toEqual([
      ['Lunch before Basement', '12:00', '17:15', '19:15'],
      ['A 30-minute lunch', '13:45', '16:45', '18:45'],
    ]);
  });
});

describe('deadlines', () => {
  const DAY = {
    wrap: '23:30',
    blocks: [
      ['08:00', 300, 'Morning', { shots: [['1', 300]] }],
      ['13:00', 60, 'Lunch', { type: 'lunch' }],
      ['14:00', 510, 'Evening', { shots: [['2', 510]] }],
    ],
  };
  const dues = (shoot, nextDay) =>
    Object.fromEntries(
      outlook({ day: shoot.day, nextDay, now: toMs(shoot.time('06:00')) }).prospects.map(({ deadline, dueAt, at }) => [
        deadline.name,
        `${shoot.clock(at)} for ${shoot.clock(dueAt)}`,
      ]),
    );

  test('a new shoot watches meals, wrap and rest with no set-up, and prices nothing', () => {
    const rehearsal = rehearse();
    const shoot = rehearsal.plan(DAY);
    const tomorrow = rehearsal.plan({ date: '2026-10-15', blocks: [['06:00', 60, 'Dawn']] });
    expect(dues(shoot, tomorrow.day)).toEqual({
      Lunch: '13:00 for 14:00',
      'Another meal': '22:30 for 20:00',
      Rest: '22:30 for 20:00',
      Wrap: '22:30 for 23:30',
    });
    expect(outlook({ day: shoot.day, now: 0 }).cost).toBe(0);
    shoot.act('deadlines.edit', { id: shoot.id, set: { graceMinutes: 12 } });
    expect(dues(shoot).Lunch).toBe('13:00 for 14:12');
  });

  test('a minor’s limit is their hours or the latest hour, counted from an early arrival', () => {
    const shoot = rehearse().plan({
      ...DAY,
      people: [
        ['Baby', '09:00', { age: 0.4 }],
        ['Teen', '14:00', { age: 16 }],
        ['Late', '22:15', { age: 16 }],
        ['Star', '09:00', { hardOut: '2026-10-15T02:00:00Z' }],
      ],
    });
    shoot.act('booking.checkIn', shoot.person('Baby'), { at: '08:40' });
    expect(dues(shoot)).toMatchObject({
      Baby: '22:30 for 11:10',
      Teen: '22:30 for 22:00',
      Late: '22:30 for 22:00',
      Star: '22:30 for 19:00',
    });
  });

  test('a child goes home earlier when the last of their scenes is struck', () => {
    const shoot = rehearse().plan({ ...DAY, people: [['Wren', '08:00', { age: 7 }]] });
    shoot.act('booking.edit', {
      id: shoot.person('Wren').id,
      set: { blockIds: [shoot.block('Morning').id, shoot.block('Evening').id] },
    });
    shoot.act('shot.drop', shoot.shot('2'));
    expect(dues(shoot).Wren).toBe('13:00 for 16:30');
  });

  test('an edited preset reaches new shoots, and leaves old ones alone', () => {
    const rehearsal = rehearse();
    const before = rehearsal.plan(DAY);
    rehearsal.act('deadlinePreset.save', { name: 'US Crew', limits: { firstMealMinutes: 300, ageBands: [] } });
    expect([before, rehearsal.plan(DAY)].map(({ day }) => rulesOf(day).firstMealMinutes)).toEqual([360, 300]);
    before.act('deadlines.usePreset', { presetId: presetIdOf('UK commercials') });
    expect(rulesOf(before.day)).toMatchObject({ firstMealMinutes: 330, restMinutes: 660 });
  });

  test('a night across the clock change says so before the callsheet goes out', () => {
    const shoot = rehearse().plan({
      date: '2026-10-31',
      timeZone: 'America/New_York',
      wrap: '03:00',
      blocks: [['23:00', 240, 'Street']],
      people: [['Wren', '23:00', { isMinor: true }]],
    });
    expect(planWarnings(shoot.day, outlook({ day: shoot.day, now: 0 }), shoot.clock)).toEqual([
      'Wren, a minor, must leave by 22:00, heading for 02:00.',
      'Wren is a minor with no age, so their time on site is not watched.',
      'The clocks go back 1 h during this shoot. Lengths are in real minutes.',
    ]);
  });
});
