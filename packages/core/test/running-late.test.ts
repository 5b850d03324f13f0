import {
  advice,
  blockDueAt,
  consequenceOf,
  describeConsequence,
  describeForecast,
  lateAt,
  mealToBreakFor,
  missedDeadlines,
  onSet,
  outlook,
  rescue,
  standing,
  step,
  timetable,
} from '@shootday/core';
import { describe, expect, test } from 'vitest';
import { rehearse, situationOf } from '../../../test/support/rehearsal';

/** Mia, a minor, is in the scenes that are `hers`. `due` gives the first meal's time and her limit. */
function dayOf({ hers = [], due: [meal, minor], people = [], ...plan }) {
  const rehearsal = rehearse();
  const call = plan.blocks[0][0];
  const shoot = rehearsal.plan({ ...plan, people: [['Mia Okoro', call, { age: 9 }], ...people] });
  const minutesTo = (clock) => (Date.parse(shoot.time(clock)) - Date.parse(shoot.time(call))) / 60_000;
  const ageBands = [{ fromAge: 0, onSiteMinutes: minutesTo(minor), earliest: '05:00', latest: '22:00' }];
  shoot.act('deadlines.edit', {
    id: shoot.id,
    set: { ageBands, minorMealMinutes: 0, firstMealMinutes: minutesTo(meal), nextMealMinutes: null },
  });
  const mia = shoot.person('Mia Okoro');
  shoot.act('booking.edit', { id: mia.id, set: { blockIds: hers.map((title) => shoot.block(title).id) } });
  return Object.assign(shoot, {
    mia,
    tap: (type, name, at, more) =>
      shoot.act(type, { id: (type.startsWith('block') ? shoot.block(name) : shoot.shot(name)).id, ...more }, { at }),
    at(clock) {
      const situation = situationOf(rehearsal, shoot, clock);
      const { day, now } = situation;
      const seen = outlook(situation);
      const stands = standing(day, now);
      return {
        ...Object.fromEntries(
          seen.prospects
            .toReversed()
            .map(({ deadline, state, at }) => [
              deadline.kind,
              state === 'unrecorded' ? state : `${state} ${shoot.clock(at)}`,
            ]),
        ),
        headline: stands.headline,
        cause: describeForecast(stands, shoot.clock),
        line: advice(day, seen, now, shoot.clock)?.text,
        breaksFor: mealToBreakFor(situation, seen)?.sceneLabel,
        preview: (type, args) => describeConsequence(consequenceOf(situation, step(type, args))).full,
        lunchPlans: () => rescue(situation).lastResorts.flatMap(({ changes }) => changes),
      };
    },
  });
}

const LUNCH = (at) => [at, 60, 'Lunch', { type: 'lunch' }];
const KITCHEN_DAY = {
  wrap: '14:00',
  due: ['12:15', '14:10'],
  hers: ['Garden'],
  blocks: [
    [
      '11:00',
      60,
      'Kitchen',
      {
        shots: [
          ['1A', 20],
          ['1B', 40],
        ],
      },
    ],
    LUNCH('12:00'),
    ['13:00', 60, 'Garden', { shots: [['2A', 60]] }],
  ],
};

function kitchenShot(plan) {
  const shoot = dayOf({ ...KITCHEN_DAY, ...plan });
  shoot.tap('shot.start', '1A', '11:00');
  shoot.tap('shot.moveOn', '1A', '11:20', { nextId: shoot.shot('1B').id });
  shoot.tap('shot.moveOn', '1B', '12:00');
  return shoot;
}

describe.each(['setup', 'scene'])('a %s with no shots that overruns', (type) => {
  function overrun(wrap = '12:39') {
    const shoot = dayOf({
      wrap,
      due: ['11:00', '12:50'],
      hers: ['Garden'],
      blocks: [['10:09', 30, 'Rigging', { type }], LUNCH('10:39'), ['11:39', 60, 'Garden', { shots: [['2A', 60]] }]],
    });
    shoot.tap('block.start', 'Rigging', '10:09');
    return shoot;
  }

  test('makes the day late, with the minor and the meal at risk', () => {
    expect(overrun().at('10:39').headline).toBe('On time');
    expect(overrun().at('11:09')).toMatchObject({
      headline: '30 min late',
      cause: 'Rigging is 30 min over, so 13:09',
      minor: 'at_risk 13:09',
      meal: 'at_risk 11:09',
    });
    expect(overrun('18:00').at('11:09').headline).toBe('30 min over');
  });

  test('has ten minutes from now when it is extended by ten', () => {
    const shoot = overrun();
    const { actionId } = shoot.tap('block.extend', 'Rigging', '11:09', { minutes: 10 });
    expect(shoot.at('11:09').meal).toBe('at_risk 11:19');
    shoot.act('undo', { actionId });
    expect(shoot.at('11:09').cause).toBe('Rigging is 30 min over, so 13:09');
  });
});

describe('a scene that breaks for lunch', () => {
  function atLunch() {
    const shoot = dayOf({ ...KITCHEN_DAY, hers: ['Kitchen'], due: ['12:15', '13:45'] });
    shoot.tap('shot.start', '1A', '11:00');
    shoot.tap('shot.finish', '1A', '12:00');
    expect(shoot.at('12:00').breaksFor).toBe('Lunch');
    shoot.tap('block.start', 'Lunch', '12:00');
    return shoot;
  }

  test('goes on after it, with its shots, its extension and its cast', () => {
    const shoot = atLunch();
    expect(shoot.at('12:30')).toMatchObject({
      meal: 'met 12:00',
      minor: 'ahead 13:40',
      cause: 'Kitchen has 40 min left, so 14:40',
    });
    shoot.act('block.start', onSet(shoot.day).nextBlock, { at: '13:00' });
    expect([onSet(shoot.day).block.sceneLabel, onSet(shoot.day).shot.label]).toEqual(['Kitchen', '1B']);
    expect(shoot.clock(timetable(shoot.day).slots[2].start)).toBe('13:40');
    for (const [type, name] of [
      ['shot.extend', '1B'],
      ['block.extend', 'Kitchen'],
    ]) {
      const { actionId } = shoot.tap(type, name, '13:00', { minutes: 15 });
      expect(shoot.at('13:00')).toMatchObject({
        headline: '55 min late',
        minor: 'at_risk 13:55',
        wrap: 'at_risk 14:55',
      });
      shoot.act('undo', { actionId });
    }
  });

  test('ends lunch when one of its shots is simply rolled', () => {
    const shoot = atLunch();
    shoot.tap('shot.start', '1B', '12:45');
    expect([shoot.clock(shoot.block('Lunch').actualEnd), shoot.at('13:00').wrap]).toEqual(['12:45', 'at_risk 14:25']);
  });
});

describe('a meal that nobody started', () => {
  test('is asked for once it is due, and is met only when recorded', () => {
    const shoot = kitchenShot();
    expect(shoot.at('12:10')).toMatchObject({ headline: 'On time', meal: 'ahead 12:10', line: 'Start Lunch by 12:15' });
    expect(shoot.at('12:30')).toMatchObject({
      headline: '1 deadline at risk',
      meal: 'unrecorded',
      line: 'Lunch is due 12:15, and is not recorded',
    });
    shoot.tap('block.record', 'Lunch', '12:30', { start: shoot.time('12:00') });
    expect([shoot.at('12:30').meal, onSet(shoot.day).block.actualEnd]).toEqual(['met 12:00', undefined]);
  });

  test('is not recorded by rolling the scene after it, on set or in the report', () => {
    const shoot = kitchenShot();
    shoot.tap('shot.start', '2A', '12:05');
    expect(shoot.at('12:06').meal).toBe('unrecorded');
    expect(missedDeadlines(shoot.day)).toContainEqual(
      expect.objectContaining({ state: 'unrecorded', dueAt: Date.parse(shoot.time('12:15')) }),
    );
    shoot.tap('block.record', 'Lunch', '13:40', { start: shoot.time('12:30') });
    expect([shoot.at('13:40').meal, onSet(shoot.day).block.sceneLabel]).toEqual(['missed 12:30', 'Garden']);
  });
});

describe('a minor whose last scene has ended', () => {
  const plan = { hers: ['Kitchen'], due: ['14:00', '12:30'] };

  test('is over her limit when a pickup rolls past it', () => {
    const shoot = kitchenShot(plan);
    shoot.act('take.roll', { id: crypto.randomUUID(), shotId: shoot.shot('1A').id }, { at: '12:28' });
    expect([shoot.at('12:29').minor, shoot.at('12:40').minor]).toEqual(['ahead 12:29', 'missed 12:40']);
  });

  test('is on the clock until she is checked out', () => {
    const shoot = kitchenShot(plan);
    expect(shoot.at('12:40').minor).toBe('unrecorded');
    shoot.act('booking.checkIn', shoot.mia, { at: '11:00' });
    expect(shoot.at('12:20').line).toBe('Check Mia out by 12:30');
    expect(shoot.at('12:40')).toMatchObject({
      minor: 'missed 12:40',
      line: 'Mia, a minor, must leave by 12:30, and is not checked out',
    });
    shoot.act('booking.checkOut', { ids: [shoot.mia.id] }, { at: '12:10' });
    expect(shoot.at('12:40')).toMatchObject({ minor: 'met 12:10', headline: 'On time' });
  });
});

test('the line names a minor who is 80 over before a lunch that is 5 late', () => {
  const shoot = dayOf({ ...KITCHEN_DAY, due: ['11:55', '12:40'] });
  expect(shoot.at('10:00').line).toBe('Mia leaves 1 h 20 late, +1 risk');
});

test('a gaffer called two hours before the crew is due his meal two hours earlier, unless he had breakfast', () => {
  const shoot = dayOf({
    ...KITCHEN_DAY,
    people: [
      ['Gus Hale', '09:00'],
      ['Dee Park', '10:00'],
    ],
  });
  shoot.act('deadlines.edit', { id: shoot.id, set: { mealRate: 2500 } });
  expect(shoot.at('08:00').line).toBe('Lunch for Gus Hale is due 10:15, heading for 12:00');
  expect(outlook({ day: shoot.day, now: 0 }).cost).toBe(4 * 2500);
  shoot.act('booking.edit', { id: shoot.person('Gus Hale').id, set: { hadBreakfast: true } });
  expect(shoot.at('08:00').meal).toBe('ahead 12:00');
});

test('+10 on a shot that is 15 over means ten from now, and warns of the lunch that is due in 5', () => {
  const shoot = dayOf({ ...KITCHEN_DAY, wrap: '18:00', due: ['12:20', '18:00'] });
  shoot.tap('shot.start', '1A', '11:00');
  shoot.tap('shot.moveOn', '1A', '11:20', { nextId: shoot.shot('1B').id });
  expect(shoot.at('12:15').preview('shot.extend', { id: shoot.shot('1B').id, minutes: 10 })).toBe('Lunch 5 min late');
  shoot.tap('shot.extend', '1B', '12:15', { minutes: 10 });
  expect([shoot.clock(lateAt(shoot.shot('1B'))), shoot.shot('1B').extraMinutes]).toEqual(['12:25', 10]);
});

test.each([
  ['shot', '1B', '12:16', ['12:35', '12:26', '12:00', '12:26']],
  ['shot', '1B', '12:40', ['12:50', '12:50', '12:00', '12:50']],
  ['block', 'Kitchen', '12:16', ['12:35', '12:26', '12:00', '12:26']],
])('the second +10 on a late %s, %s, counts from %s once the first is undone', (kind, name, at, expected) => {
  const shoot = dayOf({ ...KITCHEN_DAY, wrap: '18:00', due: ['12:20', '18:00'] });
  const due = () => shoot.clock(kind === 'shot' ? lateAt(shoot.shot(name)) : blockDueAt(shoot.day, shoot.block(name)));
  shoot.tap('shot.start', '1A', '11:00');
  shoot.tap('shot.moveOn', '1A', '11:20', { nextId: shoot.shot('1B').id });
  const [first, second] = ['12:15', at].map((time) => shoot.tap(`${kind}.extend`, name, time, { minutes: 10 }));
  const dues = [due()];
  function undo({ actionId }) {
    const undone = shoot.act('undo', { actionId });
    dues.push(due());
    return undone;
  }
  undo(first);
  undo(undo(second));
  expect(dues).toEqual(expected);
});

test('a block that began after a gap shows its real start, and later rows follow it', () => {
  const shoot = dayOf({
    ...KITCHEN_DAY,
    blocks: [
      ['10:00', 30, 'Setup', { type: 'setup' }],
      ['10:30', 60, 'Kitchen'],
      ['11:30', 60, 'Garden'],
    ],
  });
  shoot.tap('block.start', 'Setup', '10:00');
  shoot.tap('block.end', 'Setup', '10:43');
  shoot.tap('block.start', 'Kitchen', '11:08');
  expect(timetable(shoot.day).slots.map(({ start }) => shoot.clock(start))).toEqual([
    '10:00',
    '11:08',
    '12:08',
    '14:00',
  ]);
  expect(shoot.at('11:10').cause).toBe('Kitchen started 25 min late, so 13:08');
});

test('Save the day moves lunch ahead of the scene that makes it late, and never to breakfast time', () => {
  const scene = (at, minutes, title) => [at, minutes, title, { shots: [[title, minutes, { mustGet: true }]] }];
  const plan = { wrap: '18:00', due: ['13:00', '18:00'] };
  const shoot = dayOf({
    ...plan,
    blocks: [scene('07:00', 120, 'Hall'), scene('09:00', 180, 'Attic'), scene('12:00', 90, 'Cellar'), LUNCH('13:30')],
  });
  shoot.tap('shot.start', 'Hall', '07:00');
  expect(shoot.at('07:05').lunchPlans()).toEqual(['Lunch before Cellar']);

  const long = dayOf({ ...plan, blocks: [scene('07:00', 390, 'Hall'), LUNCH('13:30')] });
  long.tap('shot.start', 'Hall', '07:00');
  expect([long.at('07:05').lunchPlans(), long.at('12:30').lunchPlans()]).toEqual([
    [],
    ['Lunch now, and finish Hall after it'],
  ]);
});
