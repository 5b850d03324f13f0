import { randomUUID } from 'node:crypto';
import { DAY, step, toIso, WORKSPACE } from '@shootday/core';
import { trimLogs } from '../../apps/server/src/planning/trim-log';
import { WorkspaceLogs } from '../../apps/server/src/sync/workspace-logs';
import { recordsOf } from '../support/crew';
import { MEMBERS, named, REFERENCE_DAY, THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';

/** Another API process on the same database. Unless it is told to, it makes no checkpoint. */
function anotherProcess(site, shoot, recordsCached) {
  const { services } = site.server;
  const workspaceLog = new WorkspaceLogs({ ...services, writer: randomUUID(), onJobs() {} }, recordsCached).of(
    site.workspaceId,
  );
  workspaceLog.checkpointer.runSoon = () => undefined;
  return {
    workspaceLog,
    send: (...actions) => workspaceLog.submit(MEMBERS.ad, actions),
    day: () => workspaceLog.catchUp().then(() => workspaceLog.day(shoot.id)),
  };
}

async function plannedDay(site) {
  const shoot = await site.plan(THREE_BLOCKS);
  const { shot } = await shoot.day();
  const action = (type, args) => ({ ...step(type, args, shoot.id), id: randomUUID(), at: toIso(site.now()) });
  const extend = (minutes) => action('shot.extend', { id: shot('1A').id, minutes });
  const storedMinutes = async () => (await site.database.records('shots').findOne({ id: shot('1A').id })).extraMinutes;
  await site.stop();
  return { shoot, shot, action, extend, storedMinutes };
}

test('what a process logged before it died is all there for the next, before and after its checkpoint', async ({
  site,
}) => {
  const { shoot, shot, action, extend, storedMinutes } = await plannedDay(site);
  const [dead, next, last] = [1, 2, 3].map(() => anotherProcess(site, shoot));
  const [take, lens] = [randomUUID(), action('shot.edit', { id: shot('1A').id, set: { lens: '35' } })];
  const actions = [
    extend(5),
    lens,
    action('take.roll', { id: take, shotId: shot('1A').id, number: 1 }),
    action('take.cut', { id: take }),
    action('shot.remove', { id: shot('1B').id }),
    { ...action('undo', { actionId: lens.id }), shootId: undefined },
    extend(10),
  ];
  for (const each of actions) expect(await dead.send(each)).toMatchObject([{ status: 'applied' }]);
  const told = recordsOf(await dead.day());

  expect(await storedMinutes()).toBeLessThan(15);
  expect(recordsOf(await next.day())).toEqual(told);
  await next.workspaceLog.checkpointer.run();
  expect(await storedMinutes()).toBe(15);
  expect(recordsOf(await last.day())).toEqual(told);
});

test('processes that have not heard of each other’s changes add to them, and checkpoint in any order', async ({
  site,
}) => {
  const { shoot, extend, storedMinutes } = await plannedDay(site);
  const [one, other] = [1, 2].map(() => anotherProcess(site, shoot));
  await Promise.all([one.day(), other.day()]);
  await one.send(extend(1));
  await other.send(extend(2));
  await one.send(extend(4));

  await one.workspaceLog.checkpointer.run();
  await other.workspaceLog.checkpointer.run();
  expect([await storedMinutes(), named(await other.day()).shot('1A').extraMinutes]).toEqual([7, 7]);
});

test('a repeat in the middle of a request is applied once, and so are those around it', async ({ site }) => {
  const { shoot, extend, storedMinutes } = await plannedDay(site);
  const { send, day, workspaceLog } = anotherProcess(site, shoot);
  const repeated = extend(1);
  const [first] = await send(repeated);
  expect(await send(extend(2), repeated, extend(4))).toMatchObject([
    { status: 'applied' },
    first,
    { status: 'applied' },
  ]);

  await workspaceLog.checkpointer.run();
  expect([await storedMinutes(), named(await day()).shot('1A').extraMinutes]).toEqual([7, 7]);
});

test('a row whose checkpoint failed still gives its mail and notices, once', async ({ site }) => {
  const { shoot, action } = await plannedDay(site);
  const [dead, next] = [1, 2].map(() => anotherProcess(site, shoot));
  dead.workspaceLog.checkpointer.tryToRun = async () => undefined;
  const categoryId = randomUUID();
  await dead.workspaceLog.submit(MEMBERS.owner, [action('budgetCategory.add', { id: categoryId, name: 'Art' })]);
  await dead.send(action('budgetChange.request', { id: randomUUID(), categoryId, amount: 500, reason: 'Paint' }));
  const { jobs, log, records } = site.database;
  const counts = () =>
    Promise.all([
      jobs.countDocuments({ lane: 'mail' }),
      records('notices').countDocuments(),
      log.countDocuments({ pending: { $exists: true } }),
    ]);
  expect(await counts()).toEqual([0, 0, 1]);
  await next.day();
  for (const { workspaceLog } of [next, dead]) await workspaceLog.checkpointer.run();
  expect(await counts()).toEqual([2, 2, 0]);
});

test('a day that is evicted, or changed while it is being read, is still read right', async ({ site }) => {
  const other = await site.plan(THREE_BLOCKS);
  const { shoot, extend } = await plannedDay(site);
  const [small, writer] = [anotherProcess(site, shoot, 100), anotherProcess(site, shoot)];
  const minutes = async () => named(await small.day()).shot('1A').extraMinutes;
  for (let round = 1; round <= 6; round++) {
    for (const scope of [other.id, WORKSPACE]) await small.workspaceLog.scope(scope);
    await expect.poll(() => small.workspaceLog.cache.scopes.has(shoot.id)).toBe(false);
    await Promise.all([minutes(), (round % 2 ? small : writer).send(extend(1))]);
    expect(await minutes()).toBe(round);
  }
});

test('an old action keeps its line in the history, and loses its undo and the rest of its trace', async ({ site }) => {
  const shoot = await site.plan(REFERENCE_DAY);
  const { id: actionId } = await shoot.act('shot.extend', { id: (await shoot.day()).shot('2A').id, minutes: 5 });
  const history = () => site.call('ad', 'GET', `/shoots/${shoot.id}/history`);
  const size = async () => (await site.database.log.distinct('trace')).join().length;
  const [told, whole] = [await history(), await size()];
  await site.server.services.workspaceLogs.of(site.workspaceId).checkpointer.run();
  await trimLogs(site.database, site.now() + 29 * DAY);
  expect(await size()).toBe(whole);
  await trimLogs(site.database, site.now() + 31 * DAY);
  expect(await size()).toBeLessThan(whole / 5);
  expect(await history()).toEqual(told);
  await expect(shoot.act('undo', { actionId })).rejects.toThrow('cannot be taken back');
});
