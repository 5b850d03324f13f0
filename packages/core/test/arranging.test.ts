import {
  arrange,
  arrangementStep,
  arrangementText,
  changesAnything,
  daysNeeded,
  dropEffects,
  moveStep,
  numberedTitle,
  placeOf,
  problemOf,
  realPace,
  stripboard,
  workBlocks,
} from '@shootday/core';
import { expect, test } from 'vitest';
import { idOf, PROJECT_ID, rehearseShortFilm } from '../../../test/support/short-film';

const problem = ({ project }) => problemOf(project, stripboard(project, 0), 0);
const plan = (shoot) =>
  workBlocks(shoot.day).map((block) => `${shoot.clock(block.plannedStart)} ${numberedTitle(block)}`);
const booked = ({ day }) =>
  day.bookings
    .all()
    .map(({ personName }) => personName)
    .sort()
    .join();
const edit = (film, number, set) => film.act('scene.edit', { id: idOf(number), set });

test('after rain, the plan of least change moves only that day’s scenes, applies whole and is undone whole', async () => {
  const film = rehearseShortFilm();
  const days = film.days.slice(1);
  edit(film, '9', { omitted: true });
  for (const shoot of days) shoot.act('callsheet.send');
  days[0].act('callsheet.callOff', { reason: 'Rain' });
  const before = days.map((shoot) => [plan(shoot), booked(shoot)]);

  const arrangement = await arrange(problem(film), 'change');
  expect(await arrange(problem(film), 'change')).toEqual(arrangement);
  expect(arrangementText(arrangement, 'USD').sections).toEqual([
    {
      title: 'What moves',
      lines: expect.arrayContaining([expect.stringMatching(/^Day 4 .* gets 11 Bedroom, 1 Kitchen/)]),
    },
  ]);
  const { actionId } = film.act('batch', arrangementStep(PROJECT_ID, arrangement).args);
  expect([['1', '11', '4'].map(film.stateOf), days[3].day.shots.size]).toEqual([
    ['scheduled', 'scheduled', 'scheduled'],
    2,
  ]);
  film.act('undo', { actionId });
  expect(days.map((shoot) => [plan(shoot), booked(shoot)])).toEqual(before);
});

test('the cheapest plan says what it saves, who must be told, and what cannot fit', async () => {
  const film = rehearseShortFilm();
  edit(film, '9', { setting: 'EXT', timeOfDay: 'NIGHT' });
  edit(film, '1', { pinned: true });
  film.days[4].act('callsheet.send');
  const arrangement = await arrange(problem(film), 'cost');
  const { headline, sections } = arrangementText(arrangement, 'USD');
  expect([headline, sections[0].lines, arrangement.toTell, daysNeeded(problem(film))]).toEqual([
    'Saves $2,900',
    ['9 Back door. Nearest is Day 1 · Mon 12 Oct: A night exterior in daylight.'],
    ['Ava', 'Marcus'],
    1,
  ]);
  film.act('batch', arrangementStep(PROJECT_ID, arrangement).args);
  expect([booked(film.days[1]), booked(film.days[4])]).toEqual(['Ava,Gus,Marcus', 'Gus']);
});

test('each day says what a drop would do', () => {
  const film = rehearseShortFilm();
  film.act('person.edit', { id: idOf('Marcus'), set: { unavailable: ['2026-10-13'], age: 1 } });
  edit(film, '8', { minutes: 600 });
  const effects = dropEffects(problem(film), new Set([`${idOf('8')}/0`]));
  expect(effects[1].faults).toEqual([
    '1 h 30 too long',
    'Marcus is not available',
    expect.stringMatching(/past Marcus’s hours$/),
  ]);
  expect(effects.map(({ holdDays, cost }) => [holdDays, cost]).slice(3)).toEqual([
    [0, 0],
    [2, 30_000],
  ]);
});

test('scenes run end to end around lunch, and a night exterior waits for dark', () => {
  const film = rehearseShortFilm();
  const first = film.days[1];
  first.act('shoot.edit', { id: first.id, set: { wrapTime: first.time('21:00') } });
  first.act('block.add', { id: idOf('lunch'), type: 'lunch', plannedMinutes: 60 });
  for (const number of ['11', '4']) edit(film, number, { minutes: 200 });
  edit(film, '1', { setting: 'EXT', timeOfDay: 'NIGHT' });
  for (const _ of ['once', 'twice']) {
    first.act('schedule.orderScenes', { sceneIds: ['4', '11', '1'].map(idOf) });
    expect(plan(first)).toEqual([
      '07:00 Crew call',
      '07:30 4 Porch',
      '10:50 Lunch',
      '11:50 11 Bedroom',
      '19:00 1 Kitchen',
    ]);
  }
});

async function applyPlan(film, aim, now = 0) {
  const arrangement = await arrange(problemOf(film.project, stripboard(film.project, now), now), aim);
  film.act('batch', arrangementStep(PROJECT_ID, arrangement).args);
  return arrangementText(arrangement, 'USD');
}

test('a day that only needs another order gets it, and pinned scenes that no order makes right are named', async () => {
  const film = rehearseShortFilm();
  const first = film.days[1];
  first.act('shoot.edit', { id: first.id, set: { wrapTime: first.time('21:00') } });
  edit(film, '9', { omitted: true });
  edit(film, '1', { setting: 'EXT', timeOfDay: 'NIGHT' });
  expect(dropEffects(problem(film), new Set())[0].faults).toEqual(['1 Kitchen is 1 h short of darkness']);
  expect((await applyPlan(film, 'change')).headline).toBe('Changes the times of 1 day');
  expect(plan(first)).toContain('19:00 1 Kitchen');
  expect(changesAnything(await arrange(problem(film), 'change'))).toBe(false);

  edit(film, '1', { minutes: 150, pinned: true });
  const { sections } = arrangementText(await arrange(problem(film), 'change'), 'USD');
  expect(sections[0]).toMatchObject({
    title: 'Cannot be met',
    lines: ['Day 1 · Mon 12 Oct: 30 min past wrap.', expect.stringContaining('pinned')],
  });
});

test('a day under way takes an exterior only while there is light for it', async () => {
  const film = rehearseShortFilm();
  const first = film.days[1];
  first.act('shoot.edit', { id: first.id, set: { wrapTime: first.time('23:00') } });
  film.move('6', undefined);
  edit(film, '6', { setting: 'EXT', timeOfDay: 'DAY' });
  first.act('block.start', { id: first.block('Kitchen').id }, { at: '07:30' });
  expect((await cheapestAt(film, '15:50')).today).toEqual(['1', '11', '4', '6']);
  expect((await cheapestAt(film, '16:10')).today).toEqual(['1', '11', '4']);
});

test('a plan that is applied after its day has changed loses no block, and overlaps none', async () => {
  const film = rehearseShortFilm();
  const first = film.days[1];
  const starts = [
    { id: first.block('Crew call').id, start: first.time('07:00') },
    { id: idOf('4'), start: first.time('07:30') },
    { id: idOf('7'), start: first.time('08:00') },
    { id: idOf('1'), start: first.time('08:15') },
  ];
  first.act('schedule.retime', { starts });
  expect(plan(first)).toEqual(['07:00 Crew call', '07:30 4 Porch', '08:30 1 Kitchen', '09:30 11 Bedroom']);
});

const moveCall = (shoot, clock) =>
  shoot.act('block.edit', { id: shoot.block('Crew call').id, set: { plannedStart: shoot.time(clock) } });

test.each([
  ['a date moved', ({ days }) => days[2].act('shoot.edit', { id: days[2].id, set: { date: '2026-10-20' } })],
  ['a crew call moved', ({ days }) => moveCall(days[2], '09:00')],
  ['a day was called off', ({ days }) => days[1].act('callsheet.callOff', { reason: 'Rain' })],
  ['a scene was pinned', (film) => edit(film, '8', { pinned: true })],
  ['a scene was omitted', (film) => edit(film, '9', { omitted: true })],
  ['another device applied it', (film, args) => film.act('batch', args)],
])('a plan that arrives after %s is refused', async (_, meanwhile) => {
  const film = rehearseShortFilm();
  const { args } = arrangementStep(PROJECT_ID, await arrange(problem(film), 'cost'));
  meanwhile(film, args);
  expect(() => film.act('batch', args)).toThrow('has changed since this plan was made');
});

test('a plan still applies after a rename, and again after its undo', async () => {
  const film = rehearseShortFilm();
  const { args } = arrangementStep(PROJECT_ID, await arrange(problem(film), 'cost'));
  edit(film, '8', { title: 'Bar' });
  film.act('undo', { actionId: film.act('batch', args).actionId });
  film.act('batch', args, 'ad');
  expect(plan(film.days[1]).join()).toContain('8 Bar');
});

/** Day 1 keeps its three scenes, and may run until 23:00. */
function longFirstDay(...meals) {
  const film = rehearseShortFilm();
  const first = film.days[1];
  first.act('shoot.edit', { id: first.id, set: { wrapTime: first.time('23:00') } });
  edit(film, '9', { omitted: true });
  for (const clock of meals)
    first.act('block.add', { id: idOf(clock), type: 'lunch', plannedStart: first.time(clock), plannedMinutes: 60 });
  return { film, first };
}
const warningsIn = ({ sections }) => sections.find(({ title }) => title === 'Meals, rest and calls')?.lines;

test('meals keep their times while a scene waits for dark, and the interiors do not wait with it', async () => {
  const { film, first } = longFirstDay('13:00', '18:00');
  edit(film, '1', { setting: 'EXT', timeOfDay: 'NIGHT' });
  expect(warningsIn(await applyPlan(film, 'change'))).toBeUndefined();
  expect(plan(first).slice(1)).toEqual([
    '07:30 11 Bedroom',
    '08:30 4 Porch',
    '13:00 Lunch',
    '18:00 Lunch',
    '19:00 1 Kitchen',
  ]);
});

test('a setup between scenes stays ahead of its scene', () => {
  const { first } = longFirstDay();
  first.act('block.add', {
    id: idOf('rig'),
    type: 'setup',
    plannedStart: first.time('11:00'),
    plannedMinutes: 30,
  });
  const ids = [first.block('Crew call').id, ...['1', '11', 'rig', '4'].map(idOf)];
  first.act('schedule.retime', { starts: ids.map((id) => ({ id, start: first.time('07:00') })) });
  first.act('schedule.orderScenes', { sceneIds: ['1', '4', '11'].map(idOf) });
  expect(plan(first).slice(1)).toEqual(['07:30 1 Kitchen', '08:30 Setup', '09:00 4 Porch', '10:00 11 Bedroom']);
});

test('a plan names the second meal and the rest that it cannot keep', async () => {
  const { film } = longFirstDay('13:00');
  edit(film, '4', { setting: 'EXT', timeOfDay: 'NIGHT', minutes: 150 });
  expect(warningsIn(await applyPlan(film, 'change'))).toEqual([
    'Day 1 · Mon 12 Oct: work goes on 1 h 30 after a meal is due, rest is 30 min short.',
  ]);
});

test.each([
  ['12:00', ['08:30 11 Bedroom', '09:30 4 Porch'], undefined],
  [
    '10:00',
    ['07:30 4 Porch', '08:30 11 Bedroom'],
    ['Day 1 · Mon 12 Oct: Ines is needed on set 2 h earlier than called.'],
  ],
])(
  'with wrap at %s, a scene waits for an adult’s sent call, or the plan names them',
  async (wrap, scenes, warnings) => {
    const { film, first } = longFirstDay();
    edit(film, '4', { characterIds: [idOf('June')], pinned: true });
    edit(film, '1', { characterIds: [idOf('Eli')] });
    first.act('callsheet.send');
    first.act('shoot.edit', { id: first.id, set: { wrapTime: first.time(wrap) } });
    film.act('person.edit', { id: idOf('Luis'), set: { unavailable: ['2026-10-12'] } });
    expect(warningsIn(await applyPlan(film, 'change'))).toEqual(warnings);
    expect(plan(first)).toEqual(['07:00 Crew call', ...scenes]);
  },
);

test('a split scene shares its minutes, shots and pages, and is whole again when its parts meet', () => {
  const film = rehearseShortFilm();
  const [, first, second] = film.days;
  const parts = () =>
    stripboard(film.project, 0)
      .days.flatMap(({ strips }) => strips)
      .flatMap(({ scene, minutes, pageEighths }) => (scene.number === '11' ? [[minutes, pageEighths]] : []));
  film.act('scene.split', { id: idOf('11'), fromShootId: first.id, toShootId: second.id });
  expect([parts(), second.day.shots.size, film.project.scenes.get(idOf('11')).minutes]).toEqual([
    [
      [30, 6],
      [30, 5],
    ],
    1,
    60,
  ]);
  film.move('11', 1);
  expect(parts()).toEqual([[60, 11]]);
});

test('minutes follow the pace until they are typed, and the real pace comes from what was shot', () => {
  const film = rehearseShortFilm();
  film.act('scene.add', { id: idOf('20'), number: '20', pageEighths: 12 });
  film.act('project.editDetails', { id: PROJECT_ID, set: { minutesPerPage: 90 } });
  expect(['20', '11'].map((number) => film.project.scenes.get(idOf(number)).minutes)).toEqual([135, 60]);
  const { id } = film.days[1].block('Kitchen');
  film.days[1].act('block.start', { id }, { at: '08:00' });
  film.days[1].act('block.end', { id }, { at: '10:40' });
  expect(realPace(film.project, 0)).toEqual({ minutesPerPage: 160, needed: 880, room: 5 * 630 - 160 });
});

async function cheapestAt(film, clock) {
  const now = Date.parse(film.days[1].time(clock));
  const { days, toTell } = await arrange(problemOf(film.project, stripboard(film.project, now), now), 'cost');
  return { today: days[0].strips.map(({ scene }) => scene.number), toTell };
}

test('a day under way is not changed for a saving, and takes only waiting work that it has the cast and place for', async () => {
  const film = rehearseShortFilm();
  film.move('6', undefined);
  film.days[1].act('block.start', { id: film.days[1].block('Kitchen').id }, { at: '07:30' });
  expect(await cheapestAt(film, '08:00')).toEqual({ today: ['1', '11', '4', '6'], toTell: [] });
});

test('a day is under way from the call that was sent, though the set has no signal', async () => {
  const film = rehearseShortFilm();
  film.days[1].act('callsheet.send');
  expect(await cheapestAt(film, '08:00')).toEqual({ today: ['1', '11', '4'], toTell: [] });
});

test('a day under way keeps the scene that is rolling, and who loses theirs must be told though nothing was sent', async () => {
  const film = rehearseShortFilm();
  film.move('7', 1);
  film.days[1].act('block.start', { id: film.days[1].block('Kitchen').id }, { at: '07:30' });
  film.days[1].act('block.start', { id: film.days[1].block('Bedroom').id }, { at: '17:30' });
  expect(await cheapestAt(film, '17:40')).toEqual({ today: ['1', '11'], toTell: ['Luis'] });
});

test('a company move gets its time, and the crew call and lunch are where the company is', () => {
  const film = rehearseShortFilm();
  const second = film.days[2];
  const places = () =>
    plan(second).map((line, at) => `${line}, ${placeOf(second.day, workBlocks(second.day)[at])?.name}`);
  const order = (...numbers) => second.act('schedule.orderScenes', { sceneIds: numbers.map(idOf) });
  edit(film, '6', { minutes: 270 });
  film.move('7', 2);
  second.act('block.add', { id: idOf('lunch'), type: 'lunch', plannedMinutes: 60 });
  for (const _ of ['once', 'twice']) order('6', '7');
  const houseFirst = [
    '07:00 Crew call, Miller House',
    '07:30 6 Attic, Miller House',
    '12:00 Lunch, Miller House',
    '14:00 7 Booth, Diner',
  ];
  expect(places()).toEqual(houseFirst);
  second.act('undo', { actionId: order('7', '6').actionId });
  expect(places()).toEqual(houseFirst);

  second.act('block.add', { id: idOf('move'), type: 'travel', plannedMinutes: 20 });
  order('7', '6');
  expect(places()).toEqual([
    '07:00 Crew call, Diner',
    '07:30 7 Booth, Diner',
    '08:30 Lunch, Diner',
    '09:30 Travel, Miller House',
    '09:50 6 Attic, Miller House',
  ]);
  film.move('6', 3);
  expect(second.day.locations.all().map(({ name }) => name)).toEqual(['Diner']);
});

test('the part of a scene that waits is moved without the part that has a day', () => {
  const film = rehearseShortFilm();
  film.days[1].act('plan.moveShots', { ids: [idOf('11B')] });
  const waiting = stripboard(film.project, 0).unscheduled.find(({ isPart }) => isPart);
  const { type, args } = moveStep(waiting, film.days[2].id);
  film.act(type, args);
  expect([film.days[1].day.shots.size, film.days[2].day.shots.size]).toEqual([1, 1]);
  expect(() => film.act(type, args)).toThrow('All of 11 Bedroom already has a day.');
});

test('half of a scene with no shots is not lost when it leaves the days', () => {
  const film = rehearseShortFilm();
  const [, first, second] = film.days;
  const waiting = () => stripboard(film.project, 0).unscheduled.filter(({ isPart }) => isPart);
  film.act('scene.split', { id: idOf('1'), fromShootId: first.id, toShootId: second.id });
  film.move('1', undefined, { fromShootId: second.id });
  expect(waiting()).toMatchObject([{ minutes: 30 }]);
  first.act('block.start', { id: first.block('Kitchen').id }, { at: '07:30' });
  first.act('block.end', { id: first.block('Kitchen').id }, { at: '08:00' });
  expect(film.stateOf('1')).toBe('part_shot');
  film.act('scene.move', moveStep(waiting()[0], second.id).args);
  expect([waiting(), second.block('Kitchen').plannedMinutes]).toEqual([[], 30]);
});

test('the second half of a scene is owed when its day is locked without it, until the day is reopened', () => {
  const film = rehearseShortFilm();
  const [, first, second] = film.days;
  film.act('scene.split', { id: idOf('1'), fromShootId: first.id, toShootId: second.id });
  first.act('block.start', { id: first.block('Kitchen').id }, { at: '07:30' });
  first.act('block.end', { id: first.block('Kitchen').id }, { at: '08:00' });
  second.act('block.start', { id: second.block('Attic').id }, { at: '07:30' });
  second.act('shoot.lock', { overrideWarnings: true, sendToMembers: [] }, { at: '18:00', by: 'producer' });
  expect(stripboard(film.project, 0).owed).toMatchObject([{ scene: { number: '1' }, minutes: 30 }]);
  second.act('wrapReport.fail', { id: second.day.wrapReports.all()[0].id }, { by: { id: PROJECT_ID, role: 'system' } });
  second.act('shoot.reopen', {}, { at: '18:10', by: 'producer' });
  expect([film.stateOf('1'), stripboard(film.project, 0).owed]).toEqual(['part_shot', []]);
});

test.each(['cost', 'change'])(
  'a plan for least %s leaves a locked day alone, and is applied and undone beside it',
  async (aim) => {
    const film = rehearseShortFilm();
    const [, locked, ...open] = film.days;
    locked.act('block.start', { id: locked.block('Kitchen').id }, { at: '07:30' });
    locked.act('block.end', { id: locked.block('Kitchen').id }, { at: '08:30' });
    locked.act('shoot.lock', { overrideWarnings: true, sendToMembers: [] }, { at: '18:00', by: 'producer' });
    const now = Date.parse(locked.time('19:00'));
    const owed = () => stripboard(film.project, now).owed.map(({ scene }) => scene.number);
    const lockedRecords = () =>
      ['shoots', 'blocks', 'shots', 'bookings', 'locations'].map((name) => locked.day[name].all());
    const openDays = () => open.map((shoot) => [plan(shoot), booked(shoot)]);
    const [lockedBefore, openBefore] = [lockedRecords(), openDays()];

    const arrangement = await arrange(problemOf(film.project, stripboard(film.project, now), now), aim);
    const { actionId } = film.act('batch', arrangementStep(PROJECT_ID, arrangement).args);
    expect([lockedRecords(), owed()]).toEqual([lockedBefore, []]);
    expect(['11', '4'].map(film.stateOf)).toEqual(['scheduled', 'scheduled']);
    film.act('undo', { actionId });
    expect([lockedRecords(), openDays(), owed()]).toEqual([lockedBefore, openBefore, ['11', '4']]);
  },
);

test('a tap on set tells the project how far the day has got, and does not log its outline again', () => {
  const shoot = rehearseShortFilm().days[1];
  const progress = () => shoot.project.projectDays.get(shoot.id).progress;
  const blocks = workBlocks(shoot.day);
  const [first, second] = blocks.filter(({ sceneId }) => sceneId);
  const start = shoot.act('block.start', { id: first.id }, { at: '07:30' });
  const before = progress();
  const next = shoot.act('block.start', { id: second.id }, { at: '09:00' });
  expect(progress()).toEqual({
    blocksPast: blocks.indexOf(second) + 1,
    skippedIds: [],
    running: { id: second.id, actualStart: shoot.time('09:00') },
  });
  expect(JSON.stringify([start.trace, next.trace])).not.toContain('plannedStart');
  shoot.act('undo', { actionId: next.actionId });
  expect(progress()).toEqual(before);
});
