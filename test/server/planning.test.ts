import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { clockIn, step } from '@shootday/core';
import { shootday, temporaryFolder } from '../support/command';
import { pdfText } from '../support/pdf';
import { named, REFERENCE_DAY, referenceFile, THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';

test('a duplicate keeps clock times across a clock change, and takes nothing that happened', async ({
  site,
  device,
}) => {
  const shoot = await site.plan(REFERENCE_DAY);
  const { person, shot } = await shoot.day();
  await shoot.act('budgetCategory.add', { id: randomUUID(), name: 'Crew' }, { by: 'producer' });
  await shoot.act('booking.checkIn', { id: person('Greta Ashgrove').id });
  await shoot.act('take.roll', { id: randomUUID(), shotId: shot('2A').id });
  await shoot.act('shoot.lock', { overrideWarnings: true }, { by: 'producer' });

  async function duplicate(who, parts) {
    const [client, id] = [await device(who), randomUUID()];
    await client.dispatch(step('shoot.duplicate', { fromShootId: shoot.id, date: '2026-11-02', parts }, id));
    await client.refresh();
    expect([client.waiting, client.notApplied]).toEqual([[], []]);
    return client.day(id);
  }
  const whole = await duplicate('ad');
  const child = named(whole).person('Greta Ashgrove');
  expect(whole.shoot).toMatchObject({ status: 'planned', wrapTime: '2026-11-03T02:30:00.000Z' });
  expect([clockIn(child.callTime, whole.shoot.timeZone), child.checkedInAt]).toEqual(['08:00', undefined]);
  expect(child.blockIds.map((id) => whole.blocks.get(id).sceneLabel)).toEqual(['Kitchen', 'Swings']);
  expect(whole.locations.get(whole.shoot.mainLocationId).name).toBe('House');
  expect([
    whole.blocks.size,
    whole.shots.where('status', 'todo').length,
    whole.takes.size,
    whole.budgetCategories.size,
  ]).toEqual([12, 10, 0, 0]);

  const part = await duplicate('producer', ['people', 'budget']);
  expect([part.blocks.size, part.locations.size, part.bookings.size, part.budgetCategories.size]).toEqual([
    1, 0, 60, 1,
  ]);
});

test('two planners lengthen two blocks at once, and the day follows both', async ({ site, device }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const { block } = await shoot.day();
  const planners = { Kitchen: await device('producer'), Garden: await device('ad') };
  for (const [title, client] of Object.entries(planners))
    await client.dispatch(step('block.retime', { id: block(title).id, set: { plannedMinutes: 75 } }, shoot.id));
  for (const client of Object.values(planners)) await client.refresh();
  expect(shoot.clock((await shoot.day()).block('Street').plannedStart)).toBe('11:30');
});

test('the history says who changed what, a page at a time, and not to shooters', async ({ site }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  await site.plan(THREE_BLOCKS);
  const { id } = (await shoot.day()).shot('1A');
  for (let minutes = 11; minutes <= 60; minutes++)
    await shoot.act('shot.edit', { id, set: { plannedMinutes: minutes } });
  const history = (who, query = '') => site.call(who, 'GET', `/shoots/${shoot.id}/history${query}`);

  const { entries, earlier } = (await history('producer')).body;
  expect(entries[0]).toMatchObject({
    actorName: 'Zoë Müller',
    changes: [{ id, before: { plannedMinutes: 59 }, after: { plannedMinutes: 60 } }],
  });
  expect((await history('producer', `?before=${earlier}`)).body).toEqual({
    entries: [expect.objectContaining({ moreChanges: 5 })],
  });
  expect((await history('shooterA')).status).toBe(403);
});

test('the schedule and the shot list print', async ({ site, device }) => {
  const shoot = await site.plan(REFERENCE_DAY);
  await shoot.act('shot.edit', { id: (await shoot.day()).shot('4A').id, set: { lens: '<b>24' } });
  const { api } = await device('ad');
  const printed = async (paper) => pdfText(await api.getBytes(`shoots/${shoot.id}/${paper}/pdf`));
  expect(await printed('schedule')).toMatch(/09:00 +11:00 +Kitchen +Mother, Father, Child +3 +House[\s\S]*18:30 +Wrap/);
  expect(await printed('shot-list')).toMatch(/4A +Down the stairs with a torch +<b>24 +40/);
});

test('shootday read prints rows and problems in any zone, and exits 1 only for a question', async () => {
  const folder = await temporaryFolder();
  const read = async (file, kind, ...more) => {
    const { exitCode, stdout } = await shootday(['read', file, '--as', kind, ...more], { env: { TZ: 'Asia/Kolkata' } });
    return { exitCode, ...JSON.parse(stdout) };
  };
  await writeFile(join(folder, 'crew.csv'), 'Name,Call,DOB\nIda Moss,0.375,2015-04-27\nJo Penn,early');

  expect(await read(referenceFile('budget'), 'budget')).toMatchObject({
    exitCode: 0,
    problems: [],
    rows: { 0: { name: 'Crew', planned: 2880000, lines: [{ planned: 2880000 }] } },
  });
  expect(await read(join(folder, 'crew.csv'), 'crew', '--date', '2024-04-26')).toMatchObject({
    exitCode: 1,
    rows: [{ callTime: '09:00', age: 8 }, {}],
    problems: [
      {
        severity: 'question',
        message: expect.stringContaining('“early”'),
        options: ['That is right', 'Let me choose'],
      },
      { severity: 'note', row: 2 },
      { severity: 'note', row: 3, column: 'Call' },
    ],
  });
  expect(await read(join(folder, 'none.csv'), 'crew')).toMatchObject({
    exitCode: 1,
    problems: [{ message: expect.stringContaining('no file called') }],
  });
  await rm(folder, { recursive: true });
});

test('undo and redo walk both ways through a shoot’s making, and a new change ends the way forward', async ({
  site,
  device,
}) => {
  const desk = await device('producer');
  const [shootId, id] = [randomUUID(), randomUUID()];
  const onServer = async () => {
    await desk.refresh();
    const { records } = (await site.call('producer', 'GET', `/shoots/${shootId}`)).body;
    return records && (records.bookings?.[0]?.personName ?? 'nobody');
  };
  await desk.dispatch(
    step('shoot.create', { title: 'Kite', date: '2026-10-14', wrapTime: '2026-10-15T01:00:00Z' }, shootId),
  );
  await desk.dispatch(step('booking.add', { id, personName: 'Ida' }, shootId));
  await desk.dispatch(step('booking.edit', { id, set: { personName: 'Ida Moss' } }, shootId));
  await desk.dispatch(step('shoot.remove', {}, shootId));
  const undo = () => desk.history.undo(desk.history.receipts[0]);
  for (const expected of ['Ida Moss', 'Ida', 'nobody', undefined]) {
    await desk.refresh().then(undo);
    expect(await onServer()).toBe(expected);
  }
  for (const expected of ['nobody', 'Ida']) {
    await desk.history.redo();
    expect(await onServer()).toBe(expected);
  }
  await undo();
  expect(await onServer()).toBe('nobody');
  await desk.dispatch(step('booking.add', { id: randomUUID(), personName: 'Jo' }, shootId));
  expect(await desk.history.redo()).toBeUndefined();
  expect(desk.notApplied).toEqual([]);
});

test('an edit and a removal that sync together can both be undone with no signal', async ({ site, device }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const desk = await device('producer');
  const { id } = (await shoot.day()).shot('1C');
  await desk.dispatch(step('shot.edit', { id, set: { label: '1D' } }, shoot.id));
  await desk.dispatch(step('shot.remove', { id }, shoot.id));
  await desk.refresh();
  for (const label of ['1D', '1C']) {
    await desk.history.undo(desk.history.receipts[0]);
    expect(desk.day(shoot.id).shots.get(id).label).toBe(label);
  }
});
