import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { blockTitle, callsheetKey, orderedShots, recordInView, workBlocks } from '@shootday/core';
import {
  contactSheet,
  daySheet,
  exportSheet,
  placeSheet,
  planImport,
  readEdits,
  stepsToImport,
} from '@shootday/formats';
import { expect, test } from 'vitest';
import { MEMBERS, REFERENCE_DAY, referenceFile } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';
import { read } from './reading';

const KINDS = ['locations', 'schedule', 'shots', 'crew', 'budget'];
const newId = randomUUID;

function load(company, shoot, kind, file, sheet = daySheet(kind, shoot.day, company.workspace)) {
  const reading = read(kind, file, { date: sheet.date, check: sheet.check });
  const outcomes = planImport(sheet, reading, newId).map(({ outcome }) => outcome);
  return { outcomes, ...shoot.act('batch', { actions: stepsToImport(sheet, reading, { newId }) }, { by: 'producer' }) };
}

test('shots 1 and 2 update 001 and 002, and the takes stay', () => {
  const company = rehearse();
  const shoot = company.plan({
    blocks: [
      [
        '09:00',
        60,
        'Kitchen',
        {
          shots: [
            ['001', 10],
            ['002', 10],
          ],
        },
      ],
    ],
  });
  shoot.act('take.roll', { id: newId(), shotId: shoot.shot('001').id });

  expect(load(company, shoot, 'shots', 'Shot,Minutes\n1,25\n2,35').outcomes).toEqual(['update', 'update']);
  expect(orderedShots(shoot.day).map((shot) => `${shot.label} ${shot.plannedMinutes}`)).toEqual(['001 25', '002 35']);
  expect(shoot.day.takes.where('shotId', shoot.shot('001').id)).toHaveLength(1);
});

test('importing again changes only what the file changed, even between namesakes', async () => {
  const company = rehearse();
  const shoot = await company.load(REFERENCE_DAY);
  const file = readFileSync(referenceFile('crew'), 'utf8').replace('person37@', 'costume@');
  expect(load(company, shoot, 'crew', file).outcomes.filter((outcome) => outcome !== 'same')).toEqual(['update']);
  expect(shoot.day.bookings.where('email', 'costume@example.test')).toMatchObject([{ role: 'Costume designer' }]);
  expect(shoot.day.bookings.size).toBe(60);
  expect(shoot.person('Greta Ashgrove')).toMatchObject({ isMinor: true, guardianEmail: 'person51@example.test' });
});

test('a second client of the same agent is a new person', () => {
  const company = rehearse();
  const shoot = company.plan({ people: [['Ida Moss', '07:00', { email: 'agent@example.test' }]] });
  expect(load(company, shoot, 'crew', 'Name,Email\nJo Moss,agent@example.test').outcomes).toEqual(['new']);
});

test('every grid exports a file that imports back unchanged, here or onto an empty day', async () => {
  const company = rehearse();
  const shoot = await company.load(REFERENCE_DAY);
  const copy = company.plan();
  load(company, shoot, 'budget', 'Category,Planned\nCrew,1000\n-Rebate,-12.5\n@Hire,80');
  const awkward = { label: '=1+1', description: 'A\ttab, a "quote"; and\na break', shooterId: MEMBERS.shooterA.id };
  shoot.act('shot.edit', { id: shoot.shot('2A').id, set: { ...awkward, lastChance: shoot.time('10:00') } });
  const twin = { sceneLabel: 'Kitchen', cast: ['Mother, older'], pageEighths: 11, setting: 'INT/EXT', fixed: true };
  shoot.act('block.edit', { id: shoot.block('Basement').id, set: twin });

  for (const kind of KINDS) {
    const file = exportSheet(daySheet(kind, shoot.day, company.workspace));
    expect(file).not.toMatch(/(^|,)"?[=+@]/m);
    expect(load(company, shoot, kind, file).changes).toEqual([]);
    load(company, copy, kind, file);
    expect(exportSheet(daySheet(kind, copy.day, company.workspace))).toBe(file);
  }
  expect(copy.day.budgetCategories.size).toBe(3);

  for (const sheet of [contactSheet, placeSheet].map((open) => open(company.workspace))) {
    expect(sheet.rows).not.toEqual([]);
    expect(load(company, copy, sheet.kind, exportSheet(sheet), sheet).changes).toEqual([]);
  }
});

test('a night schedule runs into the next date, and sets wrap', () => {
  const company = rehearse();
  const shoot = company.plan({ blocks: [['07:00', 30, undefined, { type: 'crew_call' }]] });
  load(company, shoot, 'schedule', 'Time,Activity,Where\n22:00,Unit call,Roof\n00:30,Chase,Street\n01:30,Wrap,');
  expect(workBlocks(shoot.day).map(({ plannedStart }) => plannedStart)).toEqual([
    '2026-10-15T05:00:00.000Z',
    '2026-10-15T07:30:00.000Z',
  ]);
  expect(shoot.day.shoot.wrapTime).toBe('2026-10-15T08:30:00.000Z');
  expect(shoot.day.locations.size).toBe(2);
});

test('a script’s scenes find their cast, and shots find scenes by number or make them', () => {
  const company = rehearse();
  const shoot = company.plan({ people: [['Lu Sand', '08:00', { role: 'Ida', isTalent: true }]] });
  load(company, shoot, 'schedule', 'INT. BARN - NIGHT #4#\n\nIDA\nHello.\n');
  load(company, shoot, 'shots', 'Scene,Shot,Minutes\n04,A,20\n5,A,15\n5,B,25');
  expect(workBlocks(shoot.day).map((block) => `${blockTitle(block)} ${block.plannedMinutes}`)).toEqual([
    'BARN 30',
    'Scene 5 40',
  ]);
  expect(shoot.person('Lu Sand').blockIds).toEqual([shoot.block('BARN').id]);
});

test('a location that a file only names does not take another job’s address', () => {
  const company = rehearse();
  const shoot = company.plan();
  company.act('place.add', { id: newId(), name: 'House', address: '1 Other Street' });
  load(company, shoot, 'schedule', 'Start,Title,Location\n09:00,Kitchen,House');
  expect(shoot.day.locations.all()).toEqual([
    { id: expect.any(String), projectLocationId: expect.any(String), name: 'House' },
  ]);
});

test('nothing is written while a question is open, and one undo takes an import back', () => {
  const company = rehearse();
  const shoot = company.plan();
  expect(() => load(company, shoot, 'shots', 'Shot,Shooter\nRings,Ada\nCake,Nobody Known')).toThrow(
    'Row 3, Shooter: “Nobody Known” is not a member',
  );

  const { actionId } = load(company, shoot, 'crew', 'Name,Email,Reports to\nIda Moss,ida@example.test,Barn');
  expect(company.workspace.contacts.size).toBe(1);
  shoot.act('undo', { actionId }, { by: 'producer' });
  expect(
    [shoot.day.shots, shoot.day.bookings, shoot.day.locations, company.workspace.contacts].map(({ size }) => size),
  ).toEqual([0, 0, 0, 0]);
});

test('an aside marks a minor when it is typed or pasted into a grid, unless the Minor cell says no', () => {
  const pasted = [
    ['Mia Lund (minor)', ''],
    ['Noa Lund (9)', ''],
    ['Kate Minor', ''],
    ['Jo Penn (minor)', 'no'],
  ];
  const cells = pasted.flatMap(([name, minor], rowId) => [
    { rowId, field: 'personName', text: name },
    { rowId, field: 'isMinor', text: minor },
  ]);
  expect(readEdits(daySheet('crew', rehearse().plan().day), cells).map(({ values }) => values)).toEqual([
    { personName: 'Mia Lund', isMinor: true },
    { personName: 'Noa Lund', isMinor: true, age: 9 },
    { personName: 'Kate Minor', isMinor: false },
    { personName: 'Jo Penn (minor)', isMinor: false },
  ]);
});

test('a date of birth books a minor by the date of the shoot, and is stored nowhere', () => {
  const company = rehearse();
  const shoot = company.plan();
  load(company, shoot, 'crew', 'Name,DOB\nMia Lund,2008-10-15');
  expect(shoot.person('Mia Lund')).toMatchObject({ isMinor: true, age: 17 });
  expect(JSON.stringify([shoot.day.bookings.all(), company.workspace.contacts.all()])).not.toContain('2008-10-15');
});

test('a location’s notes are exported, and reach neither a shooter nor the callsheet', () => {
  const company = rehearse();
  const shoot = company.plan({});
  load(company, shoot, 'locations', 'Name,Address\nThe Mill,1 Weir Rd');
  const printed = callsheetKey(shoot.day);
  load(company, shoot, 'locations', 'Name,Address,Notes\nThe Mill,1 Weir Rd,Key under the mat');
  const [mill] = shoot.day.locations.where('name', 'The Mill');
  expect(exportSheet(daySheet('locations', shoot.day))).toContain('Key under the mat');
  expect(recordInView('shooter', 'locations', mill)).toEqual({ ...mill, notes: undefined });
  expect(callsheetKey(shoot.day)).toBe(printed);
});

test('the sample files and their exports need no review', () => {
  const company = rehearse();
  const shoot = company.plan({});
  for (const kind of KINDS) {
    const file = readFileSync(referenceFile(kind));
    load(company, shoot, kind, file);
    expect([file, exportSheet(daySheet(kind, shoot.day))].flatMap((each) => read(kind, each).asked)).toEqual([]);
  }
});

test('shots under “Scene 3 - Shed” go to scene 3, or add it', () => {
  const company = rehearse();
  const shoot = company.plan({ blocks: [['09:00', 60, 'Tool shed', { sceneNumber: '3' }]] });
  const file = 'Scene,Shot\nScene 3 - Shed,A\nScene 5 - Creek,B';
  load(company, shoot, 'shots', file);
  load(company, shoot, 'shots', file);
  expect(workBlocks(shoot.day).map(blockTitle)).toEqual(['Tool shed', 'Scene 5 - Creek']);
  expect(orderedShots(shoot.day).map(({ blockId }) => shoot.day.blocks.get(blockId).sceneNumber)).toEqual(['3', '5']);
});
