import { randomUUID } from 'node:crypto';
import { daySheet, stepsToImport } from '@shootday/formats';
import { describe, expect, test } from 'vitest';
import { rehearse } from '../../../test/support/rehearsal';
import { datesOfDays } from '../src/import/file-days';
import { fileQuestions } from '../src/import/file-questions';
import { findParts } from '../src/import/find-parts';
import { readTable } from '../src/import/read-table';
import { read, readAny, workbook } from './reading';

describe('people beside a schedule’s titles', () => {
  const withColumn = (heading, one, other) =>
    read('schedule', `Start,Segment,Location,${heading}\n09:00,Welcome,Hall,${one}\n09:30,Keynote,Hall,${other}`);

  test.each([
    ['Who', 'Crew', 'Ida Moss'],
    ['Featuring', 'the kids', 'a dog'],
    ['Met', 'Bo & Al', 'Ida'],
  ])('under %s are offered as cast', (heading, one, other) => {
    const answered = withColumn(heading, one, other).answer(`Use ${heading} as Cast`);
    expect([answered.asked, answered.rows[1].cast]).toEqual([[], [other]]);
  });

  test('are read as cast if they are all whole names', () => {
    const reading = withColumn('Who is talking?', 'Bo Tran', 'Ida Moss');
    expect(reading.column('cast')).toEqual([['Bo Tran'], ['Ida Moss']]);
    expect(reading.answer('Put it in Notes').column('cast')).toEqual([undefined, undefined]);
  });

  test('are not asked about if they are crew or interviewees', () => {
    expect(withColumn('Who', 'All', 'Gaffer').asked).toEqual([]);
    const reading = withColumn('Interviewee', 'Bo Tran', 'Ida Moss');
    expect([reading.asked, reading.column('cast')]).toEqual([[], [['Bo Tran'], ['Ida Moss']]]);
  });
});

describe('filling a project’s days', () => {
  const table = 'Start,Minutes,Title\n09:00,30,Porch\n09:30,45,Yard';
  const under = (title) => read('schedule', `${title},,\n${table}`, { allDays: true });

  test.each([
    ['Mill film - SHOOT DAY 1 - Tues 2/16/27', '2/16/27'],
    ['Mill film - Day 1 - Tue 16 Feb', 'Tue 16 Feb'],
    ['Tuesday 16 February 2027', 'Tuesday 16 February 2027'],
    ['Mill film - Day 1 - revised 1/6/27', 'No date'],
  ])('dates the day under %j', (title, day) => {
    expect(under(title)).toMatchObject({ asked: [], rows: [{ day }, { day }] });
  });

  test('offers a date that may not be the day’s', () => {
    expect(under('Mill film 16.02.2027').answer('Use that date').rows[0].day).toBe('16.02.2027');
  });

  test('is an answer to which day, though there is nothing to review', () => {
    const tables = [
      { rows: ['Date,Start,Title', 'Day 1,09:00,Porch', 'Day 2,09:00,Yard'].map((row) => row.split(',')) },
    ];
    const parts = findParts(tables, 'schedule');
    const readings = new Map([[0, readTable(parts[0].table, 'schedule')]]);
    const [{ review, answers }] = fileQuestions({ tables, parts, readings, mayFillDays: true }, {});
    expect([review, answers.at(-1).allDays]).toEqual([undefined, true]);
  });

  test('asks once about the columns that the sheets share', () => {
    const rows = [
      ['Start', 'Board', 'Title'],
      ['09:00', '3', 'Porch'],
      ['09:30', '7', 'Yard'],
    ];
    const tables = ['Day 1', 'Day 2'].map((name) => ({ name, rows }));
    const parts = findParts(tables, 'schedule');
    const file = (taken) => ({
      tables,
      parts,
      mayFillDays: true,
      readings: new Map(taken.map((part, at) => [at, readTable(part.table, 'schedule')])),
    });
    const [review] = fileQuestions(file(parts.slice(0, 1)), {});
    expect(review.message).toContain('Board');
    expect(
      fileQuestions(
        file(parts),
        review.answers.find(({ allDays }) => allDays),
      ),
    ).toMatchObject([{ severity: 'note' }]);
  });
});

test('a call sheet’s lunch and wrap go among scenes that have no starts', () => {
  const reading = read(
    'schedule',
    'Crew call,07:00,\nLunch,13:00,\nWrap,19:00,\n,,\nScene,Set,Minutes\n1,Porch,180\n2,Yard,150\n3,Barn,90',
  );
  expect(reading.column('sceneLabel')).toEqual(['Crew call', 'Porch', 'Yard', 'Lunch', 'Barn', 'Wrap']);
  expect(reading.answer('Leave lunch out')).toMatchObject({ asked: [], rows: { length: 5 } });
});

test('a night’s rigging, breaks and dinner are no scenes', () => {
  const reading = read(
    'schedule',
    'Start,Title\n17:00,Pre-light yard\n18:00,Tea break\n18:15,Break-in\n21:00,Dinner\n22:00,De-rig',
  );
  expect(reading.column('type')).toEqual(['setup', 'setup', 'scene', 'lunch', 'setup']);
});

test('a day that is ticked for everyone is kept', () => {
  expect(read('crew', 'Name,Role,Tue,Wed\nIda Moss,DP,x,x\nBo Tran,Gaffer,,x').rows[1].notes).toBe('Wed: x');
});

test('a shot’s number proves the scene that is left blank', () => {
  const shots = (label) => read('shots', `Scene,Shot,Description\n4,4.1,The door\n,${label},The key`);
  expect(shots('4.2')).toMatchObject({ asked: [], rows: [{ sceneLabel: '4' }, { sceneLabel: '4' }] });
  expect(shots('5.1').asked).toHaveLength(1);
});

test('a lunch among untimed scenes keeps its time on the day', () => {
  const shoot = rehearse().plan({ blocks: [] });
  const text = 'Crew call,07:00,\nLunch,13:00,\n,,\nScene,Set,Pages\n1,Porch,4 1/8\n2,Yard,5';
  const actions = stepsToImport(daySheet('schedule', shoot.day), read('schedule', text).answer('That is right'), {
    newId: randomUUID,
  });
  shoot.act('batch', { actions }, { by: 'producer' });
  expect(
    daySheet('schedule', shoot.day)
      .rows.slice(0, 4)
      .map((row) => row.plannedStart),
  ).toEqual(['07:00', '07:30', '08:00', '13:00']);
});

test.each(['Day 1, 2/16/27', 'Day 1, Tue 16 Feb'])('%s goes by its date, and not by its number', (name) => {
  expect(datesOfDays([name], undefined, '2027-02-01').get(name)).toBe('2027-02-16');
});

test.each([
  ['Fri 14 May', '2027-05-14'],
  ['Thu 14 May', '2026-05-14'],
  ['Fri 14 May 2026', '2026-05-14'],
  ['Wed 13 Oct', '2026-10-13'],
])('in October 2026, %s is %s', (name, date) => {
  expect(datesOfDays([name], undefined, '2026-10-14').get(name)).toBe(date);
});

test('a sheet that is named for a day takes the year from its title', async () => {
  const day = (title) => [[title], ['Start', 'Title'], ['09:00', 'Barn']];
  const dayUnder = async (title) =>
    (await readAny('schedule', workbook({ '14 May': day(title) }), { allDays: true })).rows[0].day;
  expect(await dayUnder('Promo - 14 May 2027')).toBe('14 May 2027');
  expect(await dayUnder('Promo - 3 Dec 2026')).toBe('14 May');
});

test('a title gives its scene’s number, and offers its cast', () => {
  const reading = read('schedule', '9:00 Sc 3 INT. SHED - DAY (Maud, Pip)\n11:00 Scene 4 rehearsal');
  expect(reading.rows).toMatchObject([
    { sceneNumber: '3', sceneLabel: 'SHED', setting: 'INT', timeOfDay: 'DAY', cast: ['Maud', 'Pip'] },
    { sceneLabel: 'Scene 4 rehearsal' },
  ]);
  expect(reading.answer('That is no cast').rows[0].sceneLabel).toBe('SHED (Maud, Pip)');
});

test('“All” is no character', () => {
  const { rows } = read('schedule', 'Start,Title,Presenter\n10:00,Welcome,Ida Moss\n10:30,Questions,All');
  expect(rows).toMatchObject([{ cast: ['Ida Moss'] }, { notes: 'Presenter: All' }]);
});
