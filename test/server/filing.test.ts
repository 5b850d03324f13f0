import { randomUUID } from 'node:crypto';
import { step, toIso } from '@shootday/core';
import { WorkspaceLogs } from '../../apps/server/src/sync/workspace-logs';
import { recordsOf } from '../support/crew';
import { MEMBERS, named, THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';

/** Another API process on the same database. Unless it is told to, it never gets round to filing its records. */
function anotherProcess(site, shoot) {
  const { services } = site.server;
  const workspaceLog = new WorkspaceLogs({ ...services, writer: randomUUID(), onJobs() {} }).of(site.workspaceId);
  workspaceLog.filing.fileSoon = () => undefined;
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
  const filedMinutes = async () => (await site.database.records('shots').findOne({ id: shot('1A').id })).extraMinutes;
  await site.stop();
  return { shoot, shot, action, extend, filedMinutes };
}

test('what a process logged before it died is all there for the next, before and after it is filed', async ({
  site,
}) => {
  const { shoot, shot, action, extend, filedMinutes } = await plannedDay(site);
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

  expect(await filedMinutes()).toBeLessThan(15);
  expect(recordsOf(await next.day())).toEqual(told);
  await next.workspaceLog.file();
  expect(await filedMinutes()).toBe(15);
  expect(recordsOf(await last.day())).toEqual(told);
});

test('processes that have not heard of each other’s changes add to them, and file them in any order', async ({
  site,
}) => {
  const { shoot, extend, filedMinutes } = await plannedDay(site);
  const [one, other] = [1, 2].map(() => anotherProcess(site, shoot));
  await Promise.all([one.day(), other.day()]);
  await one.send(extend(1));
  await other.send(extend(2));
  await one.send(extend(4));

  await one.workspaceLog.file();
  await other.workspaceLog.file();
  expect([await filedMinutes(), named(await other.day()).shot('1A').extraMinutes]).toEqual([7, 7]);
});

test('a repeat in the middle of a request is applied once, and so are those around it', async ({ site }) => {
  const { shoot, extend, filedMinutes } = await plannedDay(site);
  const { send, day, workspaceLog } = anotherProcess(site, shoot);
  const repeated = extend(1);
  const [first] = await send(repeated);
  expect(await send(extend(2), repeated, extend(4))).toMatchObject([
    { status: 'applied' },
    first,
    { status: 'applied' },
  ]);

  await workspaceLog.file();
  expect([await filedMinutes(), named(await day()).shot('1A').extraMinutes]).toEqual([7, 7]);
});
