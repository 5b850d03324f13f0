import { randomUUID } from 'node:crypto';
import {
  blockTitle,
  coverage,
  describeMustGetRisk,
  forecast,
  isUnderWay,
  likelyTargets,
  listedScenes,
  maySee,
  mustGetRisks,
  NO_BLOCK,
  STARTER_SHOT_LISTS,
  sceneNow,
  shotListSteps,
  spreadEvenly,
  toMs,
} from '@shootday/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { A, B, C, lastChanceDay, SMALL_WEDDING } from '../../../test/support/events';
import { MEMBERS } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';

function event(description = SMALL_WEDDING) {
  const world = rehearse();
  const shoot = world.plan(description);
  const lanes = () => coverage(world.workspace, shoot.day).lanes;
  return Object.assign(shoot, {
    world,
    lanes,
    bars: () => lanes().map(({ name, done, shots }) => `${name} ${done}/${shots.length}`),
    risksAt: (clock) => mustGetRisks(world.workspace, shoot.day, toMs(shoot.time(clock))),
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
    const told = (...actions) =>
      shoot
        .act('batch', { actions })
        .notices.flatMap(({ title, body }) => [title, ...body.split(' · ').filter((part) => part.includes(':'))]);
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
    shoot.act('shot.assignMany', {
      shots: spreadEvenly(shoot.world.workspace, shoot.day, shoot.day.shots.all(), [A, B, C]),
    });
    const loads = shoot.lanes().map(({ minutesLeft }) => minutesLeft);
    expect(loads).toHaveLength(3);
    expect(Math.max(...loads) - Math.min(...loads)).toBeLessThanOrEqual(Math.max(...minutes));
  };
  fc.assert(fc.property(lengths, evensOut), { seed: 6, numRuns: 30 });
});

test('a shot list’s scenes go to the blocks that a person chose, and no block is added unasked', () => {
  const shoot = event();
  const [wedding] = STARTER_SHOT_LISTS;
  const [{ blockId }, blocks] = [shoot.shot('Aisle'), shoot.day.blocks.size];
  expect(likelyTargets(shoot.day, wedding).slice(0, 2)).toEqual([undefined, blockId]);
  const targets = wedding.scenes.map((_, index) => (index < 2 ? blockId : NO_BLOCK));
  shoot.act('batch', { actions: shotListSteps(shoot.day, wedding, randomUUID, targets) });
  expect(shoot.shot('Getting dressed').blockId).toBe(blockId);
  expect(shoot.day.blocks.size).toBe(blocks);
  expect(likelyTargets(shoot.day, wedding)[0]).toBe(blockId);
});

test('a shot list joins the blocks that are there, adds nothing twice, and can be kept for another event', () => {
  const shoot = event();
  const [wedding] = STARTER_SHOT_LISTS;
  shoot.act('batch', { actions: shotListSteps(shoot.day, wedding, randomUUID) });
  expect(shoot.shot('The kiss').blockId).toBe(shoot.shot('Aisle').blockId);
  expect(shotListSteps(shoot.day, wedding, randomUUID)).toEqual([]);

  shoot.world.act('shotList.add', { id: randomUUID(), name: 'Ours', scenes: listedScenes(shoot.day) });
  const next = shoot.world.plan({ type: 'event' });
  next.act('batch', { actions: shotListSteps(next.day, shoot.world.workspace.shotLists.all()[0], randomUUID) });
  expect(listedScenes(next.day)).toEqual(listedScenes(shoot.day));
});

const booked = (key, call) => [MEMBERS[key].name, call, { email: MEMBERS[key].email }];
const PORTRAITS = {
  type: 'event',
  wrap: '20:00',
  blocks: [
    [
      '17:00',
      30,
      'Portraits',
      {
        shots: [
          ['Family', 10, { shooterId: B }],
          ['Couple', 5, { shooterId: B, mustGet: true }],
          ['Friends', 5, { shooterId: B }],
        ],
      },
    ],
    [
      '18:00',
      30,
      'Dinner',
      {
        shots: [
          ['Room', 5, { shooterId: C }],
          ['Menu', 5],
        ],
      },
    ],
  ],
  people: [booked('shooterB', '16:00'), booked('shooterC', '16:00')],
};

describe('credit', () => {
  test('stays with Ben when the lead who ticked his shots takes one herself', () => {
    const shoot = event(PORTRAITS);
    for (const label of ['Family', 'Couple', 'Friends']) shoot.act('shot.finish', { id: shoot.shot(label).id });
    shoot.act('shot.assign', { id: shoot.shot('Menu').id, shooterId: MEMBERS.ad.id });
    expect(shoot.bars()).toEqual(['Ben Tarrow 3/3', 'Cleo Vance 0/1', 'Zoë Müller 0/1']);
  });

  test.each([
    ['first', 'undo'],
    ['between', 'undo'],
    ['last', 'undo'],
    ['first', 'shot.reopen'],
    ['between', 'shot.reopen'],
    ['last', 'shot.reopen'],
  ])('and a note stand for Cleo, whose phone syncs %s, when Ben takes his tick back with %s', (when, type) => {
    const shoot = event(PORTRAITS);
    const { id } = shoot.shot('Room');
    const cleo = shoot.phone('shooterC');
    cleo.act('shot.note', { id, notes: 'Candles lit' }, '18:01');
    cleo.act('shot.finish', { id }, '18:02');
    shoot.act('shot.assign', { id, shooterId: B });
    if (when === 'first') cleo.sync();
    const { actionId } = shoot.act('shot.finish', { id }, { by: 'shooterB', at: '18:05' });
    if (when === 'between') cleo.sync();
    if (when !== 'last') expect(shoot.bars().slice(0, 2)).toEqual(['Ben Tarrow 1/4', 'Cleo Vance 1/1']);
    shoot.act(type, { id, actionId }, { by: 'shooterB', at: '18:06' });
    cleo.sync();
    expect(shoot.shot('Room')).toMatchObject({ status: 'done', doneAt: shoot.time('18:02'), notes: 'Candles lit' });
    expect(shoot.bars().slice(0, 2)).toEqual(['Ben Tarrow 0/3', 'Cleo Vance 1/1']);
  });
});

describe('a shooter who is not there', () => {
  const ben = (shoot) => shoot.person('Ben Tarrow').id;
  test.each([
    ['Ben Tarrow is absent', (shoot) => shoot.act('booking.markAbsent', { id: ben(shoot) })],
    ['Ben Tarrow is no longer booked', (shoot) => shoot.act('booking.remove', { id: ben(shoot) })],
    ['its shooter was removed', (shoot) => shoot.world.act('member.remove', { id: B })],
    [
      'Ben Tarrow would have it at 18:45',
      (shoot) => shoot.act('booking.edit', { id: ben(shoot), set: { callTime: shoot.time('18:30') } }),
    ],
  ])('puts a must-get at risk and is given no more, when %s', (why, happen) => {
    const shoot = event(PORTRAITS);
    expect(shoot.risksAt('16:00')).toEqual([]);
    happen(shoot);
    const { workspace } = shoot.world;
    const [risk] = shoot.risksAt('16:00');
    expect([describeMustGetRisk(workspace, shoot.day, risk, shoot.clock), risk.rescue.label]).toEqual([
      `Due by 17:30, and ${why}.`,
      'Give to Cleo Vance',
    ]);
    expect(spreadEvenly(workspace, shoot.day, shoot.day.shots.all(), [B, C]).map(({ shooterId }) => shooterId)).toEqual(
      Array(5).fill(C),
    );
    const onAShootersPhone = { ...shoot.day, bookings: rehearse().plan().day.bookings };
    expect(mustGetRisks(workspace, onAShootersPhone, toMs(shoot.time('16:00')))).toHaveLength(1);
  });

  test('can be taken off the event, and one with no shots yet stays listed', () => {
    const shoot = event(PORTRAITS);
    shoot.act('shooter.add', { id: A });
    shoot.act('shot.finish', { id: shoot.shot('Family').id }, { by: 'shooterB' });
    const { actionId, notices } = shoot.act('shooter.remove', { id: C });
    expect(shoot.bars()).toEqual(['Ada Quill 0/0', 'Ben Tarrow 1/3', 'Unassigned 0/2']);
    expect([maySee(MEMBERS.shooterC, shoot.world.workspace, shoot.day), notices[0].title]).toEqual([
      false,
      'No longer yours: Room',
    ]);
    shoot.act('undo', { actionId });
    expect(shoot.bars()).toEqual(['Ada Quill 0/0', 'Ben Tarrow 1/3', 'Cleo Vance 0/1', 'Unassigned 0/1']);
  });
});

test('a block that is 5 over still offers its must-get to a shooter who is free', () => {
  const shoot = event(PORTRAITS);
  shoot.act('block.start', shoot.block('Portraits'), { at: '17:00' });
  expect(shoot.risksAt('17:35')).toMatchObject([{ passed: false, rescue: { label: 'Give to Cleo Vance' } }]);
});

test('an event is under way from its call, though nobody has tapped Start', () => {
  const shoot = event(PORTRAITS);
  expect(['16:59', '17:00', '20:00'].map((clock) => isUnderWay(shoot.day, toMs(shoot.time(clock))))).toEqual([
    false,
    true,
    false,
  ]);
});

test('shooters hear when a move is undone, a shot is dropped or needed again, or one must be shot first', () => {
  const shoot = event(PORTRAITS);
  const { id } = shoot.shot('Couple');
  function toldOfAndItsUndo(type, args) {
    const done = shoot.act(type, { id, ...args });
    const undone = shoot.act('undo', { actionId: done.actionId });
    return [done, undone].map(({ notices }) =>
      notices.map(({ memberId, title }) => `${memberId === B ? 'Ben' : 'Cleo'}, ${title}`),
    );
  }
  expect(toldOfAndItsUndo('shot.assign', { shooterId: C })[1]).toEqual([
    'Ben, Now yours: Couple',
    'Cleo, Moved to Ben Tarrow: Couple',
  ]);
  expect(toldOfAndItsUndo('shot.drop')).toEqual([['Ben, No longer needed: Couple'], ['Ben, Needed again: Couple']]);
  expect(toldOfAndItsUndo('shot.move', { beforeId: shoot.shot('Family').id })).toEqual([
    ['Ben, Shoot first: Couple'],
    ['Ben, Shoot first: Family'],
  ]);
});

test('at a wedding that nobody taps until 7:14, earlier blocks keep their times and the ceremony holds', () => {
  const shoot = event({
    type: 'event',
    wrap: '22:00',
    blocks: [
      ['17:30', 60, 'Getting ready', { shots: [['Dress', 5, { shooterId: B, mustGet: true }]] }],
      ['18:30', 30, 'Drinks'],
      ['19:00', 30, 'First look'],
      ['19:30', 30, 'Ceremony'],
    ],
  });
  shoot.act('block.start', shoot.block('First look'), { at: '19:14' });
  const { slots } = forecast(shoot.day, toMs(shoot.time('19:15')));
  expect(slots.map(({ start }) => shoot.clock(start))).toEqual(['17:30', '18:30', '19:14', '19:30', '22:00']);
  expect(shoot.risksAt('19:15')).toMatchObject([{ shot: { label: 'Dress' }, passed: true }]);
  shoot.act('block.edit', { id: shoot.block('Ceremony').id, set: { fixed: null } });
  expect(shoot.clock(forecast(shoot.day, toMs(shoot.time('19:15'))).slots[3].start)).toBe('19:44');
});

test.each([
  ['Wedding ceremony', true],
  ['CEREMONY BEGINS', true],
  ['Ceremony (garden)', true],
  ['Pre-ceremony', undefined],
  ['Ceremony details', undefined],
  ['Drive to the ceremony', undefined],
])('an event’s block called “%s” starts with fixed as %s', (title, fixed) => {
  expect(event({ type: 'event', blocks: [['15:00', 30, title]] }).block(title).fixed).toBe(fixed);
});

test('a must-get that was missed stays listed once the day is locked', () => {
  const shoot = event();
  shoot.act('shoot.lock', { overrideWarnings: true }, { at: '16:30', by: 'producer' });
  expect(shoot.risksAt('16:35')).toMatchObject([
    { shot: { label: 'Toast' }, passed: true, lastChance: toMs(shoot.time('16:30')) },
  ]);
});
