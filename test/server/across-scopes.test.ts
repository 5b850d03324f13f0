import { randomUUID } from 'node:crypto';
import { projectScope, step } from '@shootday/core';
import { describeShoot, THREE_BLOCKS } from '../support/plans';
import { test as base, expect } from '../support/server-test';
import { signature, upload } from '../support/signing';

const test = base.extend({
  shoot: async ({ site }, use) => use(await site.plan(THREE_BLOCKS)),
  /** A device whose socket is known to follow the shoot. */
  async desk({ shoot, device }, use) {
    const desk = await device('producer', { live: true });
    await shoot.act('shoot.edit', { id: shoot.id, set: { title: 'Heard live' } });
    await expect.poll(() => desk.day(shoot.id).shoot.title).toBe('Heard live');
    await desk.flush();
    await use(desk);
  },
});

/** Every value that is on screen from now until the device has synced. */
async function shownUntilSynced(desk, read) {
  const shown = new Set([read()]);
  const stop = desk.subscribe(() => shown.add(read()));
  await expect.poll(() => desk.waiting).toEqual([]);
  await desk.flush();
  stop();
  return [...shown];
}

/** A past day, which no device follows. */
async function addPastDay(site, { projectId }) {
  const id = randomUUID();
  await site.act('project.addDays', { days: [{ id, date: '2026-09-01' }] }, { projectId });
  return id;
}

const moveScene = (client, { id }, toShootId) =>
  client.dispatch(step('scene.move', { id: client.day(id).blocks.where('type', 'scene')[0].sceneId, toShootId }, id));

test('a project’s new day stays on screen when the socket brings its project before the day is pulled', async ({
  desk,
}) => {
  const { id, typed } = describeShoot({ date: '2026-10-15' });
  const actions = [...typed, step('shoot.setProject', { projectId: desk.shoots()[0].projectId })];
  await desk.dispatch(step('batch', { actions }, id));
  expect(await shownUntilSynced(desk, () => desk.day(id)?.shoot.dayNumber)).toEqual([2]);
});

test('a new project stays on screen when the workspace lists it before it is pulled', async ({ site, desk }) => {
  const id = randomUUID();
  await desk.dispatch(step('project.add', { id, name: 'The Last Ferry' }));
  expect(await shownUntilSynced(desk, () => desk.project(id)?.details.id)).toEqual([id]);
  await site.act('project.remove', { id });
  await desk.flush();
  expect(desk.project(id)).toBeUndefined();
});

test.for([
  ['a coming day', 'a day', '2026-10-20', ({ id }) => id],
  ['a past day', 'a day', '2026-09-01', ({ id }) => id],
  ['a past day', 'its project', '2026-09-01', ({ projectId }) => projectScope(projectId)],
  ['a past day', 'the workspace', '2026-09-01', () => undefined],
])(
  'adding %s from %s is shown throughout, and can be undone and redone again and again',
  async ([, , date, scopeOf], { desk }) => {
    const [first] = desk.shoots();
    const id = randomUUID();
    const actions = [step('project.addDays', { days: [{ id, date }] }, projectScope(first.projectId))];
    const shown = () =>
      `${desk.project(first.projectId).projectDays.size} days, ${desk.day(id)?.blocks.size ?? 0} blocks`;
    await desk.dispatch(step('batch', { actions }, scopeOf(first)));
    expect(await shownUntilSynced(desk, shown)).toEqual(['2 days, 2 blocks']);
    await desk.history.undoLatest();
    expect(await shownUntilSynced(desk, shown)).toEqual(['1 days, 0 blocks']);

    for (const [move, days] of [
      ['redo', 2],
      ['undoLatest', 1],
      ['redo', 2],
    ]) {
      await desk.history[move]();
      await desk.flush();
      expect(desk.shoots()).toHaveLength(days);
    }
    expect(desk.notApplied).toEqual([]);
  },
);

test('deleting a shoot can be undone, redone and undone', async ({ shoot, desk }) => {
  await desk.dispatch(step('shoot.remove', {}, shoot.id));
  await desk.flush();
  for (const [move, days] of [
    ['undoLatest', 1],
    ['redo', 0],
    ['undoLatest', 1],
  ]) {
    await desk.history[move]();
    await desk.flush();
    expect(desk.shoots()).toHaveLength(days);
  }
});

test('an archived shoot stays so in the list', async ({ shoot, desk }) => {
  await desk.dispatch(step('shoot.archive', {}, shoot.id));
  expect(await shownUntilSynced(desk, () => desk.shoots()[0].archived)).toEqual([true]);
});

test('a move to a day that is not followed downloads nothing of it, and can be undone and redone', async ({
  site,
  shoot,
  desk,
}) => {
  const pastId = await addPastDay(site, desk.shoots()[0]);
  await desk.flush();
  const strips = () => desk.project(desk.shoots()[0].projectId).strips.where('shootId', pastId).length;
  for (const [act, moved] of [
    [() => moveScene(desk, shoot, pastId), 1],
    [() => desk.history.undoLatest(), 0],
    [() => desk.history.redo(), 1],
  ]) {
    await act();
    await desk.flush();
    expect([strips(), desk.day(pastId), desk.notApplied]).toEqual([moved, undefined, []]);
  }
});

test('a tab stores no part of an action that another tab has queued', async ({ site, shoot, device }) => {
  const disk = randomUUID();
  const [tab, other] = [await device('producer', { disk }), await device('producer', { disk })];
  await moveScene(tab, shoot, null);
  await site.send('producer', tab.waiting[0].action);
  const delta = await other.api.get(`shoots/${shoot.id}`, { since: other.device.replicas.get(shoot.id).cursor });
  expect(await other.device.receive({ [shoot.id]: delta })).toEqual([shoot.id]);
});

test.for([
  ['has begun', (_, id) => ['booking.checkIn', { id }]],
  ['given scenes or shots', () => ['block.add', { id: randomUUID(), sceneLabel: 'Barn' }]],
  ['People have been called', () => ['callsheet.send', {}]],
  [
    'signed releases',
    async (site) => [
      'release.sign',
      {
        id: randomUUID(),
        terms: 'I agree.',
        consent: true,
        signerName: 'Ida',
        signature: await upload(site, await signature()),
      },
    ],
  ],
])('no undo removes a day that is in use: %s', async ([reason, use], { site, desk }) => {
  const [shootId, id] = [randomUUID(), randomUUID()];
  const days = [{ id: shootId, date: '2026-10-14' }];
  await desk.dispatch(step('project.addDays', { days }, projectScope(desk.shoots()[0].projectId)));
  for (const move of ['undoLatest', 'redo']) {
    await desk.history[move]();
    await desk.flush();
  }
  await site.act('booking.add', { id, personName: 'Ida', email: 'ida@example.test' }, { shootId });
  await site.act(...(await use(site, id)), { shootId });
  expect(await desk.history.undoLatest()).toBe('Add 1 day, once the server has it');
  await desk.flush();
  expect(desk.notApplied).toMatchObject([{ message: expect.stringContaining(reason) }]);
  expect(desk.shoots()).toHaveLength(2);
  await expect(desk.history.redo()).rejects.toThrow('The server did not apply it.');
});
