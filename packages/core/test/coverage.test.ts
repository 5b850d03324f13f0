import { randomUUID } from 'node:crypto';
import {
  blockTitle,
  coverage,
  forecast,
  listedScenes,
  mustGetRisks,
  STARTER_SHOT_LISTS,
  sceneNow,
  shotListSteps,
  spreadEvenly,
  toMs,
} from '@shootday/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { A, B, C, lastChanceDay, SMALL_WEDDING } from '../../../test/support/events';
import { rehearse } from '../../../test/support/rehearsal';

function event(description = SMALL_WEDDING) {
  const world = rehearse();
  const shoot = world.plan(description);
  const lanes = () => coverage(world.office, shoot.day).lanes;
  return Object.assign(shoot, {
    world,
    lanes,
    bars: () => lanes().map(({ name, done, shots }) => `${name} ${done}/${shots.length}`),
    risksAt: (clock) => mustGetRisks(world.office, shoot.day, toMs(shoot.time(clock))),
  });
}

describe('coverage', () => {
  test('credits whoever got the shot, or its shooter when staff tick it off, and leaves out dropped shots', () => {
    const shoot = event();
    shoot.act('shot.finish', { id: shoot.shot('Aisle').id }, { by: 'shooterB' });
    shoot.act('shot.finish', { id: shoot.shot('Vows').id });
    shoot.act('shot.drop', { id: shoot.shot('Rings').id });
    shoot.act('shot.assign', { id: shoot.shot('Toast').id, shooterId: null });
    expect(shoot.bars()).toEqual(['Ada Quill 1/1', 'Ben Tarrow 1/2', 'Unassigned 0/1']);
  });

  test('"now" follows the schedule until someone taps Start, and a fixed block holds its time', () => {
    const shoot = event();
    const now = toMs(shoot.time('16:10'));
    const scene = () => [blockTitle(sceneNow(shoot.day, now).current.block), sceneNow(shoot.day, now).bySchedule];
    expect(scene()).toEqual(['Drinks', true]);
    shoot.act('block.edit', { id: shoot.block('Drinks').id, set: { fixed: true } });
    shoot.act('block.start', { id: shoot.block('Ceremony').id }, { at: '15:20' });
    expect(scene()).toEqual(['Ceremony', false]);
    expect(shoot.clock(forecast(shoot.day, now).slots[1].start)).toBe('16:00');
  });

  test('a shooter may note their own shots, but not reassign or extend', () => {
    const shoot = event();
    const { id } = shoot.shot('Aisle');
    shoot.act('shot.note', { id, notes: 'Backlit' }, { by: 'shooterA' });
    expect(shoot.shot('Aisle').notes).toBe('Backlit');
    expect(() => shoot.act('shot.note', { id, notes: '' }, { by: 'shooterB' })).toThrow('Not allowed');
    expect(() => shoot.act('shot.assign', { id, shooterId: B }, { by: 'shooterA' })).toThrow('Not allowed');
    expect(() => shoot.act('shot.extend', { id, minutes: 5 }, { by: 'shooterA' })).toThrow('Not allowed');
  });
});

describe('reassigning', () => {
  test('all of a shooter’s shots leaves the done ones, and tells each shooter once', () => {
    const shoot = event();
    shoot.act('shot.finish', { id: shoot.shot('Aisle').id });
    const shots = shoot.day.shots.where('shooterId', A).map(({ id }) => ({ id, shooterId: B }));
    const { notices } = shoot.act('shot.assignMany', { shots });
    expect(shoot.bars()).toEqual(['Ada Quill 1/1', 'Ben Tarrow 0/4']);
    expect(notices.map(({ memberId, title }) => [memberId, title])).toEqual([
      [B, 'Now yours: Vows, Rings, Toast'],
      [A, 'Moved to Ben Tarrow: Vows, Rings, Toast'],
    ]);
  });

  test('by editing tells the shooters once the shoot is live, of every shot in a paste', () => {
    const shoot = event();
    const edit = (label, set) => ({ type: 'shot.edit', args: { id: shoot.shot(label).id, set } });
    const told = (...actions) => shoot.act('batch', { actions }).notices.map(({ title }) => title);
    expect(told(edit('Aisle', { shooterId: B }))).toEqual([]);
    shoot.act('shot.finish', { id: shoot.shot('Aisle').id });
    expect(
      told(edit('Vows', { shooterId: B }), edit('Rings', { shooterId: null }), edit('Toast', { notes: 'Low' })),
    ).toEqual(['Now yours: Vows', 'Moved to Ben Tarrow: Vows', 'No longer yours: Rings']);
  });

  test('yields to a reassignment made meanwhile', () => {
    const shoot = event();
    const { id } = shoot.shot('Aisle');
    shoot.act('shot.assign', { id, shooterId: B, was: { shooterId: A } });
    expect(() => shoot.act('shot.assign', { id, shooterId: C, was: { shooterId: A } })).toThrow('changed meanwhile');
  });
});

describe('a last chance', () => {
  test('that B would miss at 17:40 is saved by giving it to C', () => {
    const shoot = event(lastChanceDay());
    expect(shoot.risksAt('17:00')).toEqual([]);
    const [risk] = shoot.risksAt('17:10');
    expect([risk.shot.label, shoot.clock(risk.expectedAt), risk.rescue.label]).toEqual([
      'Grandparents',
      '17:40',
      'Give to Cleo Vance',
    ]);
    shoot.act('batch', risk.rescue.batch);
    expect(shoot.shot('Grandparents').shooterId).toBe(C);
    expect(shoot.risksAt('17:10')).toEqual([]);
  });

  test('is never saved at the cost of another must-get', () => {
    const cake = ['Cake', 10, { shooterId: C, mustGet: true, order: 9, lastChance: '2026-10-14T17:22:00-07:00' }];
    const shoot = event(lastChanceDay([cake]));
    shoot.act('shot.move', { id: shoot.shot('Cake').id });
    const [{ rescue }] = shoot.risksAt('17:10');
    expect(rescue.label).toBe('Shoot it first');
    shoot.act('batch', rescue.batch);
    expect(shoot.risksAt('17:10')).toEqual([]);
  });

  test('is its block’s end, unless it has its own', () => {
    const shoot = event();
    expect(shoot.risksAt('16:55')).toEqual([]);
    expect(shoot.risksAt('16:56')).toMatchObject([{ shot: { label: 'Toast' }, passed: false, rescue: undefined }]);
    expect(shoot.risksAt('17:01')).toMatchObject([{ passed: true }]);
  });

  test('that nobody has is flagged half an hour before its block', () => {
    const shoot = event();
    shoot.act('shot.assign', { id: shoot.shot('Toast').id, shooterId: null });
    expect(shoot.risksAt('15:29')).toEqual([]);
    expect(shoot.risksAt('15:30')[0].rescue.label).toBe('Give to Ada Quill');
  });
});

test('spreading evenly leaves no shooter more than one shot’s length ahead in a block', () => {
  const lengths = fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 3, maxLength: 25 });
  const evensOut = (minutes) => {
    const shoot = event({
      type: 'event',
      blocks: [['15:00', 60, 'Drinks', { shots: minutes.map((length) => ['Shot', length]) }]],
    });
    shoot.act('shot.assignMany', { shots: spreadEvenly(shoot.day, shoot.day.shots.all(), [A, B, C]) });
    const loads = shoot.lanes().map(({ minutesLeft }) => minutesLeft);
    expect(loads).toHaveLength(3);
    expect(Math.max(...loads) - Math.min(...loads)).toBeLessThanOrEqual(Math.max(...minutes));
  };
  fc.assert(fc.property(lengths, evensOut), { seed: 6, numRuns: 30 });
});

test('a shot list joins the blocks that are there, adds nothing twice, and can be kept for another event', () => {
  const shoot = event();
  const [wedding] = STARTER_SHOT_LISTS;
  shoot.act('batch', { actions: shotListSteps(shoot.day, wedding, randomUUID) });
  expect(shoot.shot('The kiss').blockId).toBe(shoot.shot('Aisle').blockId);
  expect(shotListSteps(shoot.day, wedding, randomUUID)).toEqual([]);

  shoot.world.act('shotList.add', { id: randomUUID(), name: 'Ours', scenes: listedScenes(shoot.day) });
  const next = shoot.world.plan({ type: 'event' });
  next.act('batch', { actions: shotListSteps(next.day, shoot.world.office.shotLists.all()[0], randomUUID) });
  expect(listedScenes(next.day)).toEqual(listedScenes(shoot.day));
});
