import { randomUUID } from 'node:crypto';
import { mayApplyAgain } from '@shootday/client';
import { projectScope, step } from '@shootday/core';
import {
  budgetSheet,
  castSheet,
  contactSheet,
  daySheet,
  findParts,
  openFile,
  placeSheet,
  planFile,
  projectCrewSheet,
  projectLocationSheet,
  sceneSheet,
} from '@shootday/formats';
import { THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';

/** Headings, and two rows that are not the same. */
const FILES = {
  crew: ['Name,Role,Email', 'Ida Moss,Gaffer,ida@example.test', 'Ida Moss,Runner,moss@example.test'],
  schedule: ['Title,Start,Minutes', 'Attic,10:00,30', 'Cellar,11:00,30'],
  shots: ['Scene,Shot', 'Kitchen,9A', 'Garden,9A'],
  locations: ['Name,Address', 'The Mill,1 Weir Rd', 'The Pier,2 Sea Rd'],
  budget: ['Category,Description,Planned', 'Catering,Lunch,1200', 'Catering,Coffee,80'],
  script: ['Scene no.,Set,Pages', '41,Attic,1', '42,Attic,1'],
};

const onDay = (kind) => ({ kind, open: ({ day, workspace }) => daySheet(kind, day, workspace), scope: ({ id }) => id });
const inProject = (kind, open) => ({ kind, open, scope: ({ projectId }) => projectScope(projectId) });
const inWorkspace = (kind, open) => ({ kind, open: ({ workspace }) => open(workspace), scope: () => undefined });

const GRIDS = {
  'a day’s people': onDay('crew'),
  'a day’s schedule': onDay('schedule'),
  'a day’s shots': onDay('shots'),
  'a day’s locations': onDay('locations'),
  'a day’s budget': onDay('budget'),
  'a project’s crew': inProject('crew', projectCrewSheet),
  'a project’s cast': inProject('crew', castSheet),
  'a project’s scenes': inProject('script', sceneSheet),
  'a project’s locations': inProject('locations', projectLocationSheet),
  'a project’s budget': inProject('budget', ({ project }) => budgetSheet(project.projectCategories, 'USD')),
  'the address book’s people': inWorkspace('crew', contactSheet),
  'the address book’s places': inWorkspace('locations', placeSheet),
};

const IMPORT_AGAIN = { status: 'refused', message: expect.stringContaining('Import the file again.') };

/** Two devices with one grid open. Each imports as the planner does, and syncs only when told to. */
async function twoPlanners({ site, device }, { kind, open, scope }) {
  const { id: shootId } = await site.plan(THREE_BLOCKS);
  return [await device('producer'), await device('owner')].map((client) => {
    const { shoot } = client.day(shootId);
    const source = () => ({
      day: client.day(shootId),
      project: client.project(shoot.projectId),
      workspace: client.workspace(),
      today: shoot.date,
    });
    const batch = (actions) => step('batch', { actions }, scope(shoot));
    return {
      client,
      source,
      sheet: () => open(source()),
      change: (actions) => client.dispatch(batch(actions)),
      async import(lines, choices = {}) {
        const id = client.newId();
        const tables = await openFile(Buffer.from(lines.join('\n')), kind);
        const plan = planFile(tables, findParts(tables, kind), choices, {
          ...source(),
          sheet: open(source()),
          newId: randomUUID,
          daysAfter: (actions) => client.daysAfter(batch(actions), id),
        });
        await client.dispatch(batch(plan.steps()), id);
      },
    };
  });
}

async function sync(...planners) {
  for (const { client } of planners) await client.refresh();
}

test.for(Object.entries(GRIDS))('two imports at once double nothing in %s', async ([, grid], { site, device }) => {
  const [first, second] = await twoPlanners({ site, device }, grid);
  const [headings, one, other] = FILES[grid.kind];
  const before = first.sheet().rows.map(({ id }) => id);
  const added = () => second.sheet().rows.flatMap(({ id }) => (before.includes(id) ? [] : id));

  await first.import([headings, one]);
  await second.import([headings, other]);
  await sync(first, second);
  expect([added().length, second.client.notApplied]).toEqual([2, []]);

  await second.change(second.sheet().remove(added()));
  await sync(second, first);
  await first.import([headings, one]);
  await second.import([headings, one, other]);
  await sync(first, second);
  expect(added()).toHaveLength(1);
  expect(second.client.notApplied).toMatchObject([IMPORT_AGAIN]);
  expect(second.client.notApplied.map(mayApplyAgain)).toEqual([false]);

  await second.import([headings, one, other]);
  await sync(second);
  expect([added().length, second.client.notApplied.length]).toEqual([2, 1]);
});

test('equal rows that their author could see are kept, through Undo, Redo and renaming', async ({ site, device }) => {
  const [planner] = await twoPlanners({ site, device }, onDay('budget'));
  const [headings, lunch] = FILES.budget;
  const { history } = planner.client;
  const rename = () => step('budgetLine.edit', { id: planner.sheet().rows[0].id, set: { description: 'Dinner' } });
  for (const [act, lines] of [
    [() => planner.import([headings, lunch, lunch]), 2],
    [() => history.undoLatest(), 0],
    [() => history.redo(), 2],
    [() => history.undoLatest(), 0],
    [() => planner.import([headings, lunch]), 1],
    [() => planner.import([headings, lunch, lunch]), 2],
    [() => planner.change([rename()]), 2],
    [() => planner.import([headings, lunch, lunch]), 3],
  ]) {
    await act();
    await sync(planner);
    expect([planner.sheet().rows.length, planner.client.notApplied]).toEqual([lines, []]);
  }
});

test('Redo doubles nothing after someone else has imported the file', async ({ site, device }) => {
  const [first, second] = await twoPlanners({ site, device }, onDay('budget'));
  await first.import(FILES.budget);
  await first.client.history.undoLatest();
  await sync(first, second);
  await second.import(FILES.budget);
  await first.client.history.redo();
  await sync(second, first);
  expect(first.sheet().rows).toHaveLength(2);
  expect(first.client.notApplied).toMatchObject([IMPORT_AGAIN]);
});

test('an import can be redone though the project has a namesake of what followed from it', async ({ site, device }) => {
  const [planner] = await twoPlanners({ site, device }, onDay('crew'));
  await planner.import(['Name,Role,Talent', 'Ida Moss,Dancer,yes']);
  await planner.import(['Name,Role,Talent', 'Bo Li,Dancer,yes']);
  await planner.client.history.undoLatest();
  await planner.client.history.redo();
  await sync(planner);
  expect([planner.source().day.bookings.where('role', 'Dancer').length, planner.client.notApplied]).toEqual([2, []]);
});

test('a second job is booked on a day that the device has not downloaded', async ({ site, device }) => {
  const [planner] = await twoPlanners({ site, device }, GRIDS['a project’s crew']);
  const projectId = planner.source().project.details.id;
  await site.act('project.addDays', { days: [{ id: randomUUID(), date: '2026-09-01' }] }, { projectId });
  await site.act('person.add', { id: randomUUID(), name: 'Ida Moss', role: 'Gaffer', everyDay: true }, { projectId });
  await sync(planner);
  await planner.import(['Name,Role,Every day', 'Ida Moss,Gaffer,yes', 'Ida Moss,Driver,yes']);
  await sync(planner);
  expect([planner.source().project.people.where('name', 'Ida Moss').length, planner.client.notApplied]).toEqual([
    2,
    [],
  ]);
});

test.for([
  ['schedule', 'Title,Start,Scene no.', 'Attic,10:00,4', 'Attic,10:00,'],
  ['shots', 'Scene,Shot', 'Kitchen,9', 'Kitchen,009'],
])('%s rows that the preview would match are not doubled', async ([kind, headings, one, alike], { site, device }) => {
  const [first, second] = await twoPlanners({ site, device }, onDay(kind));
  await first.import([headings, one]);
  await second.import([headings, alike]);
  await sync(first, second);
  expect(second.client.notApplied).toMatchObject([IMPORT_AGAIN]);
});

test('two imports of one file that were held on a locked day cannot be applied together', async ({ site, device }) => {
  const [first, second] = await twoPlanners({ site, device }, onDay('budget'));
  const shootId = first.source().day.shoot.id;
  for (const planner of [first, second]) await planner.import(FILES.budget);
  await site.act('shoot.lock', { overrideWarnings: true }, { shootId });
  await sync(first, second);
  await site.mails();
  await site.act('shoot.reopen', {}, { shootId });
  await sync(first);
  const actions = first
    .source()
    .day.heldActions.all()
    .map(({ id }) => step('heldAction.apply', { id }));
  expect(await site.send('owner', step('batch', { actions }, shootId))).toMatchObject(IMPORT_AGAIN);
});

test('namesakes may be typed on two devices at once', async ({ site, device }) => {
  const [first, second] = await twoPlanners({ site, device }, onDay('crew'));
  for (const planner of [first, second])
    await planner.change([step('booking.add', { id: randomUUID(), personName: 'Ida Moss' })]);
  await sync(first, second);
  expect(second.source().day.bookings.where('personName', 'Ida Moss')).toHaveLength(2);
});

test('an import that met a conflict doubles nothing when it is applied again', async ({ site, device }) => {
  const [first, second] = await twoPlanners({ site, device }, onDay('budget'));
  const [headings, lunch, coffee] = FILES.budget;
  await first.import([headings, lunch]);
  await sync(first, second);
  await first.import([headings, 'Catering,Lunch,1300', coffee]);
  await second.import([headings, 'Catering,Lunch,1400', coffee]);
  await sync(first, second);
  await expect(second.client.applyAgain(second.client.notApplied[0])).rejects.toThrow('Import the file again.');
  expect(second.client.notApplied).toMatchObject([{ ...IMPORT_AGAIN, code: 'conflict' }]);
  expect(second.sheet().rows.map(({ planned }) => planned)).toEqual([130_000, 8000]);
});

test('two imports at once add a day once', async ({ site, device }) => {
  const [first, second] = await twoPlanners({ site, device }, onDay('schedule'));
  for (const planner of [first, second])
    await planner.import(['Date,Title,Start', '2026-11-02,Attic,09:00', '2026-11-03,Cellar,09:00'], { allDays: true });
  await sync(first, second);
  expect(second.source().project.projectDays.size).toBe(3);
  expect(second.client.notApplied).toMatchObject([IMPORT_AGAIN]);
});
