import {
  contactOf,
  effectiveMinutes,
  forecast,
  placeOf,
  projectionOf,
  shootsBySection,
  standing,
  timeSpent,
  toMs,
} from '@shootday/core';
import { describe, expect, test } from 'vitest';
import { MEMBERS, REFERENCE_DAY, THREE_BLOCKS } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';

const starts = (shoot, timing = projectionOf(shoot.day)) => timing.slots.map(({ start }) => shoot.clock(start));
const byTheClock = (shoot, clock) => forecast(shoot.day, toMs(shoot.time(clock)));
const NIGHT = {
  title: 'Night',
  wrap: '01:30',
  blocks: [
    ['22:00', 90, 'A'],
    ['23:30', 60, 'B'],
    ['00:30', 60, 'C'],
  ],
};

describe('the projection', () => {
  test('crosses midnight', () => {
    const shoot = rehearse().plan(NIGHT);
    shoot.act('block.extend', { id: shoot.block('A').id, minutes: 15 });
    expect(starts(shoot)).toEqual(['22:00', '23:45', '00:45', '01:30']);
    expect(projectionOf(shoot.day).minutesBehind).toBe(15);
  });

  test.each([
    ['2027-03-14', '01:30', 60, '2027-03-14T03:30:00-04:00'],
    ['2027-11-07', '00:30', 120, '2027-11-07T01:30:00-05:00'],
  ])('adds elapsed minutes across the clock change of %s', (date, start, minutes, end) => {
    const shoot = rehearse().plan({
      date,
      timeZone: 'America/New_York',
      wrap: '06:00',
      blocks: [[start, minutes, 'A']],
    });
    expect(projectionOf(shoot.day).wrap).toBe(toMs(end));
  });

  test('lets a gap absorb a delay, and never starts a block before its plan', () => {
    const rehearsal = rehearse();
    const shoot = rehearsal.plan({
      blocks: [
        [
          '09:00',
          60,
          'A',
          {
            shots: [
              ['1', 30],
              ['2', 30],
            ],
          },
        ],
        ['10:10', 50, 'B'],
        ['11:00', 30, 'C'],
      ],
    });
    shoot.act('shot.extend', { id: shoot.shot('1').id, minutes: 15 });
    expect(starts(shoot)).toEqual(['09:00', '10:15', '11:05', '18:00']);
    shoot.act('shot.carryOver', { id: shoot.shot('2').id, toShootId: rehearsal.plan({ date: '2026-10-15' }).id });
    expect(starts(shoot)).toEqual(['09:00', '10:10', '11:00', '18:00']);
  });

  test('keeps no time for a removed shot that was dropped, or added on set', () => {
    const shoot = rehearse().plan(THREE_BLOCKS);
    const length = () => effectiveMinutes(shoot.day, shoot.block('Kitchen'));
    const planned = length();
    shoot.act('shot.add', { id: crypto.randomUUID(), blockId: shoot.block('Kitchen').id, label: '1D', onSet: true });
    shoot.act('shot.drop', shoot.shot('1C'));
    for (const label of ['1C', '1D']) shoot.act('shot.remove', shoot.shot(label));
    expect(length()).toBe(planned - 30);
  });

  test('grows with a shot added on set and shrinks with a dropped one, except at an event', () => {
    for (const [type, behind] of [
      ['production', 15],
      ['event', 0],
    ]) {
      const shoot = rehearse().plan({ ...THREE_BLOCKS, type });
      shoot.act('block.start', shoot.block('Kitchen'), { at: '09:00' });
      shoot.act('shot.add', {
        id: crypto.randomUUID(),
        blockId: shoot.block('Kitchen').id,
        label: '1D',
        plannedMinutes: 25,
      });
      shoot.act('shot.drop', shoot.shot('1A'));
      expect(projectionOf(shoot.day).minutesBehind).toBe(behind);
    }
  });
});

describe('the forecast', () => {
  test('equals the projection until the shoot is live', () => {
    const shoot = rehearse().plan(THREE_BLOCKS);
    expect(byTheClock(shoot, '11:30')).toEqual(projectionOf(shoot.day));
  });

  test('does not make an on-time day look late when nobody taps its setups', async () => {
    const shoot = await rehearse().load(REFERENCE_DAY);
    shoot.act('booking.checkIn', shoot.person('Zoë Müller'), { at: '06:30' });
    expect(shoot.clock(byTheClock(shoot, '08:55').wrap)).toBe('18:15');
    expect(shoot.clock(byTheClock(shoot, '09:20').wrap)).toBe('18:35');
  });

  test('sees an overrun that the projection cannot, and stops at the lock', () => {
    const shoot = rehearse().plan(THREE_BLOCKS);
    shoot.act('shot.start', shoot.shot('1A'), { at: '09:00' });
    expect(standing(shoot.day, toMs(shoot.time('09:30')))).toMatchObject({
      headline: '20 min late',
      projection: { minutesBehind: 0 },
      forecast: { minutesBehind: 20 },
    });
    shoot.act('shoot.lock', { overrideWarnings: true }, { at: '09:30', by: 'producer' });
    expect(byTheClock(shoot, '15:00').minutesBehind).toBe(20);
  });

  test('holds a fixed block at its time, and shows the overlap as a clash', () => {
    const shoot = rehearse().plan({
      type: 'event',
      blocks: [
        ['14:00', 60, 'Portraits'],
        ['15:00', 30, 'Ceremony', { fixed: true }],
      ],
    });
    shoot.act('block.start', shoot.block('Portraits'), { at: '14:10' });
    expect(starts(shoot, byTheClock(shoot, '14:20'))).toEqual(['14:10', '15:00', '18:00']);
    expect(standing(shoot.day, toMs(shoot.time('14:20'))).headline).toBe('10 min clash');
  });
});

describe('running blocks', () => {
  test('undoing a mistaken end leaves the block running since its start', () => {
    const shoot = rehearse().plan(THREE_BLOCKS);
    shoot.act('block.start', shoot.block('Kitchen'), { at: '09:00' });
    const running = shoot.block('Kitchen');
    const { actionId } = shoot.act('block.end', running, { at: '09:05' });
    shoot.act('undo', { actionId }, { at: '09:06' });
    expect(shoot.block('Kitchen')).toEqual({ ...running, actualStart: shoot.time('09:00') });
  });

  test('an end cannot be undone once another AD has started the next block', () => {
    const shoot = rehearse().plan(THREE_BLOCKS);
    shoot.act('block.start', shoot.block('Kitchen'), { at: '09:00' });
    const { actionId } = shoot.act('block.end', shoot.block('Kitchen'), { at: '10:00' });
    shoot.act('block.start', shoot.block('Garden'), { at: '10:01', by: 'secondAd' });
    expect(() => shoot.act('undo', { actionId })).toThrow('Garden is running now, and one block runs at a time.');
  });

  test.each([
    ['block.start', 'actualStart'],
    ['block.end', 'actualEnd'],
  ])('%s yields to another AD’s, and applies when sent again without what was seen', (type, field) => {
    const shoot = rehearse().plan(THREE_BLOCKS);
    const { id } = shoot.block('Kitchen');
    if (type === 'block.end') shoot.act('block.start', { id }, { at: '09:00' });
    const [mine, theirs] = [shoot.phone('ad'), shoot.phone('secondAd')];
    mine.act(type, { id }, '09:20');
    theirs.act(type, { id }, '09:25');
    theirs.sync();
    expect([mine.sync()[0].refusal.code, shoot.clock(shoot.block('Kitchen')[field])]).toEqual(['conflict', '09:25']);
    shoot.act(type, { id }, { at: '09:20' });
    expect(shoot.clock(shoot.block('Kitchen')[field])).toBe('09:20');
  });

  test('a scene with no shots that is skipped before its time is still to come', () => {
    const shoot = rehearse().plan({
      blocks: [
        ['09:00', 60, 'A'],
        ['10:00', 60, 'B'],
        ['11:00', 60, 'C'],
      ],
    });
    shoot.act('block.start', shoot.block('C'), { at: '09:55' });
    expect(
      byTheClock(shoot, '10:00')
        .slots.map(({ block, start }) => `${block.sceneLabel} ${shoot.clock(start)}`)
        .slice(0, 3),
    ).toEqual(['A 09:00', 'C 09:55', 'B 11:00']);
  });

  test('a start that syncs late never ends a block that began after it', () => {
    const shoot = rehearse().plan({
      blocks: [
        ['09:00', 60, 'A'],
        ['10:00', 60, 'B'],
      ],
    });
    shoot.act('block.start', shoot.block('B'), { at: '10:05' });
    shoot.act('block.start', shoot.block('A'), { at: '09:02', by: 'secondAd' });
    expect(shoot.block('A')).toMatchObject({ actualStart: shoot.time('09:02'), actualEnd: shoot.time('10:05') });
    expect(shoot.block('B').actualEnd).toBeUndefined();
  });

  test('starting a block ahead of unshot scenes moves it up, and keeps the original plan', () => {
    const shoot = rehearse().plan(THREE_BLOCKS);
    shoot.act('block.start', shoot.block('Street'), { at: '09:00' });
    expect(projectionOf(shoot.day).slots.map(({ block }) => block.sceneLabel)).toEqual([
      'Street',
      'Kitchen',
      'Garden',
      undefined,
    ]);
    expect(projectionOf(shoot.day).minutesBehind).toBe(0);
    expect(shoot.clock(shoot.block('Street').originalStart)).toBe('11:00');
  });

  test('a pickup does not restart an ended block', () => {
    const shoot = rehearse().plan(THREE_BLOCKS);
    shoot.act('block.end', shoot.block('Kitchen'), { at: '10:00' });
    shoot.act('take.roll', { id: crypto.randomUUID(), shotId: shoot.shot('1A').id }, { at: '10:30' });
    expect(shoot.clock(shoot.block('Kitchen').actualEnd)).toBe('10:00');
  });
});

describe('carrying over', () => {
  test('lands once, after the last block, without its extension', () => {
    const rehearsal = rehearse();
    const [today, tomorrow] = [
      rehearsal.plan(THREE_BLOCKS),
      rehearsal.plan({ date: '2026-10-15', blocks: [['09:00', 60, 'Porch']] }),
    ];
    const carry = { id: today.shot('1C').id, toShootId: tomorrow.id };
    today.act('shot.extend', { id: carry.id, minutes: 10 });
    today.act('shot.carryOver', carry);
    expect(() => today.act('shot.carryOver', carry, { by: 'secondAd' })).toThrow('1C is already carried over.');
    expect(tomorrow.day.shots.all()).toMatchObject([{ label: '1C', status: 'todo', extraMinutes: 0 }]);
    expect(tomorrow.block('Kitchen')).toMatchObject({ plannedStart: tomorrow.time('10:00'), plannedMinutes: 30 });
  });

  test.each([
    [undefined, 30],
    ['09:42', 42],
    ['10:30', 60],
  ])('takes away the part of a 30-minute extension that was not used, when carried at %s', (at, minutesLeft) => {
    const rehearsal = rehearse();
    const [today, tomorrow] = [rehearsal.plan(THREE_BLOCKS), rehearsal.plan({ date: '2026-10-15' })];
    const { id } = today.shot('1C');
    today.act('shot.extend', { id, minutes: 30 });
    if (at) today.act('shot.start', { id }, { at: '09:00' });
    const { actionId } = today.act('shot.carryOver', { id, toShootId: tomorrow.id }, { at });
    expect(effectiveMinutes(today.day, today.block('Kitchen'))).toBe(minutesLeft);
    today.act('undo', { actionId });
    expect(effectiveMinutes(today.day, today.block('Kitchen'))).toBe(90);
  });

  test('brings the scene’s number, place and cast, and either of two carries can be undone first', () => {
    const rehearsal = rehearse();
    const today = rehearsal.plan({
      locations: [{ name: 'Miller House' }],
      blocks: [
        [
          '09:00',
          60,
          'Porch',
          {
            sceneNumber: '11',
            cast: ['JUNE'],
            shots: [
              ['11A', 20],
              ['11B', 25],
            ],
          },
        ],
      ],
      people: [['June Hale']],
    });
    const tomorrow = rehearsal.plan({ date: '2026-10-15', locations: [{ name: 'Diner' }], people: [['June Hale']] });
    today.act('booking.edit', { id: today.person('June Hale').id, set: { blockIds: [today.block('Porch').id] } });
    const plan = () => ['blocks', 'shots', 'locations', 'bookings'].map((name) => tomorrow.day[name].all());
    const before = plan();
    const carries = ['11A', '11B'].map((label) =>
      today.act('shot.carryOver', { id: today.shot(label).id, toShootId: tomorrow.id }),
    );
    const block = tomorrow.block('Porch');
    expect(block).toMatchObject({ sceneNumber: '11', cast: ['JUNE'], plannedMinutes: 45 });
    expect([placeOf(tomorrow.day, block).name, tomorrow.person('June Hale').blockIds]).toEqual([
      'Miller House',
      [block.id],
    ]);

    today.act('undo', { actionId: carries[0].actionId });
    expect([today.shot('11A').status, tomorrow.day.shots.size, tomorrow.block('Porch').plannedMinutes]).toEqual([
      'todo',
      1,
      25,
    ]);
    today.act('undo', { actionId: carries[1].actionId });
    expect(plan()).toEqual(before);
  });

  test.each([
    ['a tick', (phone, id) => phone.act('shot.finish', { id }, '09:20')],
    [
      'an approved take',
      (phone, shotId, id = crypto.randomUUID()) => {
        phone.act('take.roll', { id, shotId }, '09:18');
        for (const type of ['take.cut', 'take.approve']) phone.act(type, { id }, '09:20');
      },
    ],
  ])('yields to %s made with no signal, however far it was carried, and its author is told', (_, get) => {
    const rehearsal = rehearse();
    const [today, tomorrow, dayAfter] = [THREE_BLOCKS, { date: '2026-10-15' }, { date: '2026-10-16' }].map(
      rehearsal.plan,
    );
    const { id } = today.shot('1B');
    const phone = today.phone('secondAd');
    get(phone, id);
    today.act('shot.carryOver', { id, toShootId: tomorrow.id }, { at: '09:30' });
    tomorrow.act('shot.carryOver', { id: tomorrow.shot('1B').id, toShootId: dayAfter.id });
    const notices = phone.sync().flatMap((outcome) => outcome.notices);
    expect([
      today.shot('1B').status,
      tomorrow.day.shots.size,
      dayAfter.day.shots.size,
      dayAfter.day.blocks.size,
    ]).toEqual(['done', 0, 0, 1]);
    expect(notices).toMatchObject([{ memberId: MEMBERS.ad.id, title: '1B was got, and is no longer carried over' }]);
  });

  test('is taken back after the other day has been removed', () => {
    const rehearsal = rehearse();
    const [today, tomorrow] = [rehearsal.plan(THREE_BLOCKS), rehearsal.plan({ date: '2026-10-15' })];
    today.act('shot.carryOver', { id: today.shot('1C').id, toShootId: tomorrow.id });
    tomorrow.act('shoot.remove', {}, { by: 'producer' });
    today.act('shot.bringBack', today.shot('1C'));
    expect(today.shot('1C').status).toBe('todo');
  });

  test('to a locked day changes neither', () => {
    const rehearsal = rehearse();
    const [today, tomorrow] = [rehearsal.plan(THREE_BLOCKS), rehearsal.plan({ title: 'Tomorrow', date: '2026-10-15' })];
    tomorrow.act('shoot.lock', {}, { by: 'producer' });
    expect(() => today.act('shot.carryOver', { id: today.shot('1C').id, toShootId: tomorrow.id })).toThrow(
      'Tomorrow is locked.',
    );
    expect([today.shot('1C').status, tomorrow.day.shots.size]).toEqual(['todo', 0]);
  });
});

test('a travel block shows the contact of its own place, but never that of the main location', () => {
  const shoot = rehearse().plan({
    locations: [
      { name: 'House', onSiteContactName: 'Rosa' },
      { name: 'Park', onSiteContactName: 'Ranger' },
    ],
    blocks: [
      ['09:00', 30, 'Scene'],
      ['10:00', 30, 'Out', { type: 'travel', location: 'Park' }],
      ['11:00', 30, 'Back', { type: 'travel', location: 'House' }],
    ],
  });
  expect(['Scene', 'Out', 'Back'].map((title) => contactOf(shoot.day, shoot.block(title))?.name)).toEqual([
    'Rosa',
    'Ranger',
    undefined,
  ]);
});

test('a live night shoot stays first in the list after midnight', () => {
  const rehearsal = rehearse();
  const [night, next] = [rehearsal.plan(NIGHT), rehearsal.plan({ title: 'Another', date: '2026-10-15' })];
  night.act('block.start', night.block('A'), { at: '22:00' });
  expect(shootsBySection([next.day.shoot, night.day.shoot], toMs(night.time('00:10')))).toMatchObject([
    { section: 'Today', shoots: [{ title: 'Night' }, { title: 'Another' }] },
  ]);
});

test('changing the date and the zone keeps every clock time', () => {
  const shoot = rehearse().plan({ ...NIGHT, people: [['Ines', '21:30']] });
  shoot.act('shoot.edit', { id: shoot.id, set: { date: '2027-01-04', timeZone: 'Europe/Berlin' } });
  expect([shoot.person('Ines').callTime, shoot.block('C').plannedStart, shoot.block('Wrap').plannedStart]).toEqual([
    '2027-01-04T20:30:00.000Z',
    '2027-01-04T23:30:00.000Z',
    '2027-01-05T00:30:00.000Z',
  ]);
});

describe('a shot’s clock runs only where the set is', () => {
  function shooting() {
    const shoot = rehearse().plan(THREE_BLOCKS);
    const { actionId } = shoot.act('block.start', shoot.block('Kitchen'), { at: '09:00' });
    shoot.act('shot.start', shoot.shot('1A'), { at: '09:01' });
    const clock = () => [shoot.shot('1A').status, timeSpent(shoot.shot('1A'), toMs(shoot.time('10:00'))) / 60_000];
    return { shoot, clock, blockStart: { actionId } };
  }

  test('its block’s start cannot be undone meanwhile', () => {
    const { shoot, blockStart } = shooting();
    expect(() => shoot.act('undo', blockStart)).toThrow('1A is being shot now, so Kitchen has started.');
  });

  test('undoing Done after its block ended leaves it to do', () => {
    const { shoot, clock } = shooting();
    const { actionId } = shoot.act('shot.finish', shoot.shot('1A'), { at: '09:05' });
    shoot.act('block.start', shoot.block('Garden'), { at: '09:06' });
    shoot.act('undo', { actionId }, { at: '09:30' });
    expect(clock()).toEqual(['todo', 5]);
  });

  test('moving it to a later scene stops it', () => {
    const { shoot, clock } = shooting();
    shoot.act('shot.move', { id: shoot.shot('1A').id, blockId: shoot.block('Street').id }, { at: '09:05' });
    expect(clock()).toEqual(['todo', 4]);
  });
});
