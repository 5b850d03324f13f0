import { randomUUID } from 'node:crypto';
import {
  blockTitle,
  carryTargets,
  doubleBookings,
  findPlanProblems,
  orderedShots,
  planTotals,
  SYSTEM,
  shootsBySection,
  toMs,
  workBlocks,
} from '@shootday/core';
import { describe, expect, test } from 'vitest';
import { REFERENCE_DAY, SECOND_DAY, THREE_BLOCKS } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';

const starts = (shoot) =>
  workBlocks(shoot.day)
    .map((block) => `${shoot.clock(block.plannedStart)} ${blockTitle(block)}`)
    .join(', ');
const idsOf = (shoot, ...titles) => titles.map((title) => shoot.block(title).id);

describe('times follow from lengths', () => {
  const wedding = () =>
    rehearse().plan({
      blocks: [
        ['09:00', 60, 'Dress'],
        ['10:00', 30, 'Rings'],
        ['10:45', 15, 'Cars'],
        ['11:00', 60, 'Vows', { fixed: true }],
        ['12:00', 30, 'Groups'],
      ],
    });
  const retime = (shoot, title, set) => shoot.act('block.retime', { id: shoot.block(title).id, set });

  test('a gap takes up a longer block, and a fixed block never moves', () => {
    const shoot = wedding();
    retime(shoot, 'Dress', { plannedMinutes: 70 });
    expect(starts(shoot)).toBe('09:00 Dress, 10:10 Rings, 10:45 Cars, 11:00 Vows, 12:00 Groups');
    retime(shoot, 'Dress', { plannedMinutes: 85 });
    expect(starts(shoot)).toBe('09:00 Dress, 10:25 Rings, 10:55 Cars, 11:00 Vows, 12:00 Groups');
    expect(findPlanProblems(shoot.day).map(({ message }) => message)).toEqual(['Cars runs 10 min into Vows.']);
  });

  test('an earlier start pulls up only what followed on', () => {
    const shoot = wedding();
    retime(shoot, 'Dress', { plannedStart: shoot.time('08:30') });
    expect(starts(shoot)).toBe('08:30 Dress, 09:30 Rings, 10:45 Cars, 11:00 Vows, 12:00 Groups');
  });

  test('reordering and removing re-time the day, and undo puts it back', () => {
    const shoot = wedding();
    const before = starts(shoot);
    const { actionId } = shoot.act('schedule.reorder', {
      ids: idsOf(shoot, 'Rings'),
      beforeId: shoot.block('Dress').id,
    });
    expect(starts(shoot)).toBe('09:00 Rings, 09:30 Dress, 10:45 Cars, 11:00 Vows, 12:00 Groups');
    shoot.act('undo', { actionId });
    expect(starts(shoot)).toBe(before);
    shoot.act('schedule.takeOut', { ids: idsOf(shoot, 'Dress') });
    expect(starts(shoot)).toBe('09:00 Rings, 10:45 Cars, 11:00 Vows, 12:00 Groups');
  });
});

test('a plan’s problems: gaps, overfilled blocks, and ends after a limit, sunset or wrap', async () => {
  const shoot = await rehearse().load(REFERENCE_DAY);
  expect(findPlanProblems(shoot.day)).toEqual([]);
  shoot.act('block.edit', {
    id: shoot.block('Kitchen').id,
    set: { plannedMinutes: 100, mustEndBy: shoot.time('10:35') },
  });
  shoot.act('block.edit', { id: shoot.block('Golden hour').id, set: { plannedMinutes: 65, endsBySunset: true } });
  expect(findPlanProblems(shoot.day).map(({ message }) => message)).toEqual([
    'The shots in Kitchen need 20 min more than it has.',
    'Kitchen ends 5 min after it must.',
    '20 min free before Basement.',
    'Golden hour ends 15 min after sunset.',
    'Golden hour ends 5 min after wrap.',
  ]);
});

describe('moving work', () => {
  test('a scene takes its shots and location to another day, and the totals hold', async () => {
    const company = rehearse();
    const first = await company.load(REFERENCE_DAY);
    const second = company.plan({ ...THREE_BLOCKS, date: '2026-10-15', people: [['Sami Juniper']] });
    const totals = planTotals([first.day, second.day]);
    first.act('plan.moveScenes', { ids: idsOf(first, 'Picnic'), toShootId: second.id });

    expect(starts(first)).toMatch(/15:30 Swings, 16:15 Golden hour$/);
    expect(starts(second)).toMatch(/12:00 Picnic$/);
    expect(second.shot('7B')).toMatchObject({ blockId: second.block('Picnic').id, shortestMinutes: 30 });
    expect(second.day.locations.get(second.block('Picnic').locationId).parking).toBe('North lot');
    expect(second.person('Sami Juniper').blockIds).toEqual(idsOf(second, 'Picnic'));
    expect(planTotals([first.day, second.day])).toEqual(totals);
  });

  test('shots wait in the project, and rejoin their scene', async () => {
    const company = rehearse();
    const shoot = await company.load(SECOND_DAY);
    shoot.act('plan.moveShots', { ids: [shoot.shot('1A').id] });
    const [waiting] = shoot.project.sceneShots.all();
    expect(waiting).toMatchObject({ sceneId: shoot.block('Bedroom').sceneId, label: '1A' });

    shoot.act('scene.move', { id: waiting.sceneId, toShootId: shoot.id });
    expect(
      orderedShots(shoot.day)
        .map(({ label }) => label)
        .slice(0, 4),
    ).toEqual(['1B', '1C', '1A', '5A']);
    expect(shoot.project.sceneShots.all()).toEqual([]);
  });

  test('what has been shot stays, and a locked day takes nothing', () => {
    const company = rehearse();
    const [shoot, locked] = [company.plan(THREE_BLOCKS), company.plan()];
    shoot.act('shot.finish', { id: shoot.shot('1A').id });
    locked.act('shoot.lock', { overrideWarnings: true }, { by: 'producer' });
    expect(() => shoot.act('plan.moveShots', { ids: [shoot.shot('1A').id] })).toThrow('1A is already');
    expect(() => shoot.act('plan.moveScenes', { ids: idsOf(shoot, 'Garden'), toShootId: locked.id })).toThrow(
      'is locked',
    );
    expect(shoot.day.shots.size).toBe(5);
  });
});

test('an archived shoot leaves the lists, even a locked one, and comes back', () => {
  const company = rehearse();
  const [shoot, other] = [company.plan(), company.plan()];
  const listed = () => shootsBySection([shoot.day.shoot], toMs(shoot.time('09:00'))).length;
  shoot.act('shoot.archive');
  expect([listed(), carryTargets([shoot.day.shoot], other.day.shoot)]).toEqual([0, []]);
  shoot.act('shoot.restore');
  shoot.act('shoot.lock', { overrideWarnings: true }, { by: 'producer' });
  const { actionId } = shoot.act('shoot.archive');
  expect(listed()).toBe(0);
  shoot.act('undo', { actionId });
  expect(listed()).toBe(1);
});

test('the address book keeps one entry a person, and never changes a day', () => {
  const company = rehearse();
  const days = [{ phone: '555 0100' }, { role: 'Gaffer' }].map((more) =>
    company.plan({ people: [['Ida Moss', '07:00', { email: 'ida@example.test', ...more }], ['Walk-on']] }),
  );
  for (const shoot of days) shoot.act('addressBook.remember', { ids: shoot.day.bookings.all().map(({ id }) => id) });
  expect(company.workspace.contacts.all()).toMatchObject([
    { personName: 'Ida Moss', phone: '555 0100', role: 'Gaffer' },
  ]);

  company.act('contact.edit', { id: company.workspace.contacts.all()[0].id, set: { phone: '555 0199' } });
  expect(days[0].person('Ida Moss').phone).toBe('555 0100');
});

test('a sample leaves with its project and contacts', async () => {
  const company = rehearse();
  const shoot = await company.load(SECOND_DAY);
  const projectId = randomUUID();
  company.act('project.add', { id: projectId, name: SECOND_DAY.title });
  company.act('place.add', { id: randomUUID(), name: 'House', address: '1 Real Street' });
  shoot.act('shoot.markSample', {}, { by: SYSTEM });
  shoot.act('shoot.setProject', { projectId });
  shoot.act('plan.moveScenes', { ids: idsOf(shoot, 'Porch') });
  shoot.act('addressBook.remember', { ids: shoot.day.locations.all().map(({ id }) => id) });
  const sizes = () => ['projects', 'places'].map((name) => company.workspace[name].size);
  expect(sizes()).toEqual([1, 3]);
  shoot.act('shoot.remove', {}, { by: SYSTEM });
  expect(sizes()).toEqual([0, 1]);
});

test('someone is booked twice only where the hours meet, and a namesake is someone else', () => {
  const company = rehearse();
  const ida = { email: 'ida@example.test' };
  const night = company.plan({
    title: 'Night',
    date: '2026-10-13',
    wrap: '08:00',
    blocks: [['20:00', 60, 'Roof']],
    people: [['Ida Moss', '20:00', ida], ['Jo Penn'], ['Kit Ray', '20:00', { email: 'kit@example.test' }]],
  });
  const day = company.plan({
    people: [
      ['Ida Moss', '07:00', ida],
      ['Jo Penn', '09:00'],
      ['Kit Ray', '07:00', { email: 'other@example.test' }],
    ],
  });
  expect([...doubleBookings(day.day, [night.day]).values()]).toEqual(['Ida Moss is also booked on Night, Tue 13 Oct.']);
});
