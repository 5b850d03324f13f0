import { randomUUID as newId } from 'node:crypto';
import { orderedDays, projectScope, sortBy, step } from '@shootday/core';
import { castSheet, daySheet, openFile, readInto, stepsToImport } from '@shootday/formats';
import { expect, test } from 'vitest';
import { rehearse } from '../../../test/support/rehearsal';
import { bytesOf, workbook } from './reading';

/** A project whose only day is Monday 8 March 2027. */
function newProject() {
  const [rehearsal, projectId] = [rehearse(), newId()];
  rehearsal.act('project.add', { id: projectId, name: 'Low Tide' });
  const shoot = rehearsal.plan({ projectId, date: '2027-03-08' });
  const scheduleOf = ({ id }) => daySheet('schedule', rehearsal.open(id).day).rows;
  return {
    rehearsal,
    shoot,
    load: (kind, file, choices) => rehearsal.importInto(shoot, kind, file, choices),
    cast: () => sortBy(shoot.project.characters.all(), 'number').map(({ number, name }) => `${number} ${name}`),
    days: () =>
      orderedDays(shoot.project).map((day) => [
        day.date,
        ...scheduleOf(day).map((row) => `${row.plannedStart} ${row.sceneLabel}`),
      ]),
  };
}

const STRIPS = 'Scene,Set,Pages,Cast\n4,Dock,1,"1, 12"\n5,Shed,2,"3, 2"';

test('a schedule’s cast keep their numbers, in whatever order they first appear', async () => {
  const { load, cast, shoot } = newProject();
  await load('schedule', STRIPS);
  expect(cast()).toEqual(['1 1', '2 2', '3 3', '12 12']);
  expect([shoot.block('Dock').castNumbers, shoot.block('Shed').castNumbers]).toEqual([
    [1, 12],
    [2, 3],
  ]);
});

test('a cast list names the numbers that a schedule gave, in a day or in the project', async () => {
  const { load, cast, shoot, rehearsal } = newProject();
  await load('schedule', STRIPS);
  await load('crew', '#,Character,Actor\n12,Maud,Ida Moss\n7,Pip,Bo Tran');
  expect(shoot.person('Ida Moss').blockIds).toEqual([shoot.block('Dock').id]);
  const sheet = castSheet({ workspace: rehearsal.workspace, project: shoot.project, today: '2027-03-01' });
  const [table] = await openFile(
    bytesOf('Character,Actor\n2. Len,Al Roy\n12. MAUD,Ida Moss\n3rd Guard,Jo Penn'),
    'crew',
  );
  const actions = stepsToImport(sheet, readInto(sheet, table), { newId });
  rehearsal.act('batch', { actions }, { scope: projectScope(shoot.project.details.id) });
  expect(cast()).toEqual(['1 1', '2 Len', '3 3', '7 Pip', '12 Maud', '13 3rd Guard']);
});

test('a key above the strips names the cast, and a second import changes nothing', async () => {
  const { load, cast } = newProject();
  const file = `Cast: 1. Maud,2. Pip,3. Old Len,12. Clerk\n\n${STRIPS}`;
  await load('schedule', file);
  expect(cast()).toEqual(['1 Maud', '2 Pip', '3 Old Len', '12 Clerk']);
  expect((await load('schedule', file)).steps()).toEqual([]);
});

test.each(['ADVANCE SCHEDULE - Tuesday 9 March', 'NEXT DAY', 'DAY 2 - Tuesday 9 March - ADVANCE'])(
  'a call sheet’s footer, and its scenes under %s, stay out of the day',
  async (title) => {
    const { load, days, cast } = newProject();
    await load(
      'crew',
      `Scene,Set,Pages,Cast\n4,Dock,1,3\n5,Shed,1,3\n,No smoking near the barn.\n\nCharacter,Actor,Call\n3. Maud,Ida Moss,07:00\n
${title}\nScene,Set,Pages,Cast\n9,Pier,1,3`,
    );
    expect(days()).toEqual([['2027-03-08', '08:00 Dock', '08:30 Shed', '18:00 Wrap']]);
    expect(cast()).toEqual(['3 Maud']);
  },
);

test('each day takes the hours in its heading', async () => {
  const { load, days } = newProject();
  const day = (number, date, hours, set) =>
    `DAY ${number} - ${date} - ${hours}\n\n${number},${set},1\nEnd of Day ${number}`;
  const file = [
    'Scene,Set,Pages',
    day(1, '8 March 2027', '0900-1900', 'Dock'),
    day(2, '9 March 2027', 'Crew call 1:00 PM', 'Pier'),
  ];
  await load('schedule', file.join('\n'), { allDays: true });
  expect(days()).toEqual([
    ['2027-03-08', '09:00 Dock', '19:00 Wrap'],
    ['2027-03-09', '13:00 Pier', '18:00 Wrap'],
  ]);
});

test('a timed day gets the call in its heading, and the lunch that is written across its row', async () => {
  const { load, days } = newProject();
  const file =
    'Time,Scene,Set,D/N\nDAY 1 - 8 March 2027 - Unit call 07:30\n08:30,4,Dock,D\n,,,LUNCH 13:00 - 14:00\n14:00,5,Shed,D\nDAY 2 - 9 March 2027 - Unit call 10:00\n10:00,6,Pier,D';
  await load('schedule', file, { allDays: true });
  expect(days()).toEqual([
    ['2027-03-08', '07:30 Crew call', '08:30 Dock', '13:00 LUNCH', '14:00 Shed', '18:00 Wrap'],
    ['2027-03-09', '10:00 Pier', '18:00 Wrap'],
  ]);
});

test.each([
  ['17:30,60,Toasts', '18:00 Wrap'],
  ['19:00,45,Toasts', '19:45 Wrap'],
  ['23:30,90,Party', '01:00 Wrap'],
  ['17:00,300,Reception\n18:30,15,Cake', '22:00 Wrap'],
])('with no wrap in the file, %s leaves %s', async (row, wrap) => {
  const { load, days } = newProject();
  await load('schedule', `Start,Minutes,Title\n15:00,30,Vows\n${row}`);
  expect(days()[0].at(-1)).toBe(wrap);
});

test.each([
  [
    ['08/03/2027', '09/03/2027'],
    ['2027-03-08', '2027-03-09'],
  ],
  [
    ['04/05/2027', '04/13/2027'],
    ['2027-04-05', '2027-04-13'],
  ],
  [
    ['04/05/2027', '04/06/2027'],
    [undefined, undefined],
  ],
  [
    ['"Monday\n8th Mar 2027"', '"Tuesday\n9th Mar 2027"'],
    ['2027-03-08', '2027-03-09'],
  ],
])('the days %j are %j', async ([one, other], dates) => {
  const plan = await newProject().load('schedule', `Date,Start,Title\n${one},09:00,Dive\n${other},09:00,Lab`, {
    allDays: true,
  });
  expect(plan.days.map(({ date }) => date)).toEqual(dates);
});

test('a calendar’s dates may hold their times', async () => {
  const { load, days, shoot } = newProject();
  const file =
    'Name,Date,Place,Status\nDive,"March 8, 2027 9:00 AM → 10:15 AM",Reef,Fixed\nLab,"March 9, 2027 2:00 PM → 3:00 PM",Town,Fixed';
  await load('schedule', file, { allDays: true });
  expect(days().map(([, first]) => first)).toEqual(['09:00 Dive', '14:00 Lab']);
  expect([shoot.block('Dive').plannedMinutes, shoot.day.locations.size]).toEqual([75, 1]);
});

test('a sheet for each day is reviewed once, and a corrected column holds for all', async () => {
  const { load, rehearsal, shoot } = newProject();
  const sheet = (date, place) => [
    [`${date} - Location: ${place}, Leeds`],
    ['From', 'To', 'Board', 'Action', 'Met'],
    ['09:00', '10:00', '1', `Wide of ${place}`, 'Maud'],
    ['10:00', '11:00', '2', `Close on ${place}`, 'Pip'],
  ];
  const file = await workbook({
    'Day 1': sheet('Monday 8 March 2027', 'Mill'),
    'Day 2': sheet('Tuesday 9 March 2027', 'Barn'),
  });
  const { review } = (await newProject().load('schedule', file)).questions[0];
  const offers = review.guesses.flatMap(({ answers }) => answers).filter(({ label }) => label === 'Use Met as Cast');
  const plan = await load('schedule', file, { ...offers[0], allDays: true });
  const second = rehearsal.open(orderedDays(shoot.project)[1].id);
  expect(plan.questions.map(({ severity }) => severity)).toEqual(['note']);
  expect([second.block('Wide of Barn').cast, second.day.locations.all()[0].name]).toEqual([['Maud'], 'Barn']);
});

const answerIn = (plan, wanted) =>
  plan.questions[0].review.guesses.flatMap(({ answers }) => answers).find(({ label }) => label === wanted);

test('numbers with no key are read as the project’s, for review', async () => {
  const [trial, { load, shoot }] = [newProject(), newProject()];
  for (const each of [trial.load, load]) await each('schedule', 'Scene,Set,Pages,Cast\n4,Dock,1,Ruth');
  const plan = await trial.load('schedule', STRIPS);
  expect(plan.questions[0].message).toContain('Cast numbers are read as the project’s: 1 is Ruth.');
  await load('schedule', STRIPS, answerIn(plan, 'Leave the cast out'));
  expect([shoot.block('Dock').cast, shoot.block('Shed').cast]).toEqual([['Ruth'], undefined]);
});

test('a character that was renamed since the first import can keep its scenes', async () => {
  const file = `Cast: 1. Maud,2. Pip,3. Old Len,12. Clerk\n\n${STRIPS}`;
  async function renamed() {
    const project = newProject();
    await project.load('schedule', file);
    const { characters, details } = project.shoot.project;
    const [{ id }] = characters.where('number', 3);
    project.rehearsal.act('character.edit', { id, set: { name: 'Leonard' } }, { scope: projectScope(details.id) });
    return project;
  }
  const answer = answerIn(await (await renamed()).load('schedule', file), 'They are the same');
  expect((await (await renamed()).load('schedule', file, answer)).steps()).toEqual([]);
});

test('of two devices that fill the same new day, the later one is refused', async () => {
  const { load, shoot, rehearsal } = newProject();
  const plan = await load('schedule', 'Date,Start,Title\n2027-03-08,09:00,Dive\n2027-03-09,09:00,Lab', {
    allDays: true,
  });
  const { type, args } = plan.steps().find((each) => each.type === 'project.addDays');
  const again = { ...args, days: args.days.map((day) => ({ ...day, id: newId() })) };
  const actions = [
    step(type, again),
    step('import.check', { added: { projectDays: again.days.map(({ id }) => id) }, seenIds: [] }),
  ];
  expect(() => rehearsal.act('batch', { actions }, { scope: projectScope(shoot.project.details.id) })).toThrow(
    'has been given a day',
  );
});
