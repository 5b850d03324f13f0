import { randomUUID } from 'node:crypto';
import { lateAt } from '@shootday/core';
import { PUBLIC_PUSH_SERVICES } from '@shootday/server';
import { watchAlerts } from '../../apps/server/src/push/watch-alerts';
import { HANG } from '../support/loopback';
import { MEMBERS, THREE_BLOCKS } from '../support/plans';
import { startPushServices } from '../support/push-services';
import { test as base, expect } from '../support/server-test';

const test = base.extend({
  async push({ site }, use) {
    const push = await startPushServices();
    site.server.services.push = push.services;
    /** What has been pushed since it was last asked. */
    push.take = async () => {
      await watchAlerts(site.server.services);
      await site.server.jobs.drain();
      return push.pushes.splice(0).sort((a, b) => a.to.localeCompare(b.to));
    };
    await use(push);
    push.close();
  },
});

const TOKEN = 'ExponentPushToken[priya]';

async function askForMoney(site, shoot) {
  const [day, categoryId] = [shoot ?? (await site.plan(THREE_BLOCKS)), randomUUID()];
  await day.act('budgetCategory.add', { id: categoryId, name: categoryId, planned: 100 }, { by: 'owner' });
  await day.act('budgetChange.request', { id: randomUUID(), categoryId, amount: 77_700, reason: 'Hush money' });
  return day;
}

async function rolling(site) {
  const shoot = await site.plan({ ...THREE_BLOCKS, wrap: '14:00' });
  site.setTime(shoot.time('09:00'));
  const { id } = (await shoot.day()).shot('1A');
  await shoot.act('shot.start', { id });
  return { shoot, id };
}

test('a notice reaches each of a member’s devices, with no amount or reason, and leads to its item', async ({
  site,
  push,
}) => {
  await push.register(site, 'producer', 'tablet');
  site.sessions.delete('producer');
  await site.call('producer', 'POST', '/push/device', { expoToken: TOKEN });
  await push.register(site, 'ad');
  const shoot = await askForMoney(site);
  const path = `shoots/${shoot.id}/budget?open=${(await shoot.day()).budgetChanges.all()[0].id}`;
  const words = { title: 'A budget change needs a decision', body: 'Open Shootday to read it.' };
  const pushes = await push.take();
  expect(pushes).toMatchObject([
    { ...words, to: TOKEN, data: { path }, channelId: 'silent' },
    { ...words, to: 'tablet', path },
  ]);
  expect(pushes[0]).not.toHaveProperty('sound');
});

test('push ends with a sign-out, a removal, a lost role or project, or another member on the same browser', async ({
  site,
  push,
}) => {
  const { id } = MEMBERS.producer;
  const told = async () => (await askForMoney(site).then(push.take)).map(({ to }) => to);
  const signIn = () => site.sessions.delete('producer') && push.register(site, 'producer');
  await push.register(site, 'producer');
  await site.act('member.edit', { id, set: { projectIds: [] } });
  await rolling(site);
  site.setTime('2026-10-14T09:11:00-07:00');
  expect(await told()).toEqual([]);
  site.setTime('2026-10-14T09:20:00-07:00');
  await site.act('member.edit', { id, set: { projectIds: null } });
  expect(await told()).toEqual(['producer']);
  await site.call('producer', 'POST', '/auth/sign-out');
  expect(await told()).toEqual([]);
  await signIn();
  await site.act('member.signOut', { id });
  expect(await told()).toEqual([]);
  await site.call('shooterA', 'POST', '/push/device', { subscription: await signIn() });
  expect(await told()).toEqual([]);

  await signIn();
  push.fault = () => [503];
  await told();
  await site.act('member.edit', { id, set: { role: 'shooter' } });
  push.fault = () => undefined;
  site.setTime(site.now() + 60_000);
  expect(await push.take()).toEqual([]);
});

test('the late alert goes once to each of the staff, is moved by an extension, and spares a phone that shows its own', async ({
  site,
  push,
}) => {
  for (const who of ['ad', 'secondAd', 'producer', 'shooterA']) await push.register(site, who);
  const { shoot, id } = await rolling(site);
  const claim = async (who, body) => (await site.call(who, 'POST', '/push/claims', body)).body.pushed;
  const keys = [`late/${id}`];
  const claims = keys.map((key) => ({ key }));
  await Promise.all([claim('secondAd', { claim: claims }), claim('ad', { claim: claims })]);
  await claim('ad', { release: keys });
  await shoot.act('shot.extend', { id, minutes: 5 });
  site.setTime(shoot.time('09:14'));
  expect(await push.take()).toEqual([]);
  site.setTime(shoot.time('09:16'));
  expect(await push.take()).toMatchObject(
    ['ad', 'producer'].map((to) => ({ to, title: '1A is running late', ttl: 60 })),
  );
  expect(await claim('ad', { claim: claims })).toEqual(keys);
  await shoot.act('shot.extend', { id, minutes: 5 });
  site.setTime(shoot.time('09:22'));
  expect(await push.take()).toEqual([]);
});

test('a sleeping phone’s own alert is moved or cancelled with its shot, and the server adds no second', async ({
  site,
  push,
}) => {
  await site.call('producer', 'POST', '/push/device', { expoToken: TOKEN });
  const { shoot, id } = await rolling(site);
  async function schedule(shotId) {
    const [key, dueAt] = [`late/${shotId}`, lateAt((await shoot.day()).shots.get(shotId))];
    await site.call('producer', 'POST', '/push/claims', { claim: [{ key, scheduled: { shootId: shoot.id, dueAt } }] });
    return (minutesLater) => ({
      to: TOKEN,
      data: {
        change: {
          id: key,
          claimedFor: dueAt,
          to:
            minutesLater === undefined
              ? undefined
              : { dueAt: dueAt + minutesLater * 60_000, body: expect.stringContaining(`${10 + minutesLater} min`) },
        },
      },
      _contentAvailable: true,
      priority: 'normal',
      ttl: expect.any(Number),
    });
  }
  const movedBy = await schedule(id);
  expect(await push.take()).toEqual([]);
  const extension = await shoot.act('shot.extend', { id, minutes: 10 });
  // The server's own watch may have changed the claim, and not yet have queued its push.
  await expect.poll(push.take).toEqual([movedBy(10)]);
  await site.act('undo', { actionId: extension.id }, { by: 'ad' });
  await expect.poll(push.take).toEqual([movedBy(0)]);
  await shoot.act('shot.extend', { id, minutes: 5 });
  await expect.poll(push.take).toEqual([movedBy(5)]);
  site.setTime(shoot.time('09:16'));
  expect(await push.take()).toEqual([]);

  const next = (await shoot.day()).shot('1B').id;
  await shoot.act('shot.start', { id: next });
  const cancellation = (await schedule(next))();
  expect(await push.take()).toEqual([]);
  const finish = await shoot.act('shot.finish', { id: next });
  await expect.poll(push.take).toEqual([cancellation]);
  site.setTime(cancellation.data.change.claimedFor + 1000);
  expect(await push.take()).toEqual([]);
  await site.act('undo', { actionId: finish.id }, { by: 'ad' });
  await expect.poll(push.take).toMatchObject([{ title: '1B is running late', collapseId: `late/${next}` }]);
});

test('the watch looks again 5 s before an alert is due, and 2 s after', async ({ site, push }) => {
  await push.register(site, 'ad');
  const { shoot, id } = await rolling(site);
  const dueAt = lateAt((await shoot.day()).shots.get(id));
  const waits = [];
  for (const seconds of [-60, -8, -5, 2])
    waits.push(await watchAlerts({ ...site.server.services, clock: () => dueAt + seconds * 1000 }));
  expect(waits).toEqual([10_000, 3000, 7000, 10_000]);
});

test('an alert that was held up is dropped once its shot is finished, and a deadline at risk is pushed once', async ({
  site,
  push,
}) => {
  await push.register(site, 'ad');
  const { shoot, id } = await rolling(site);
  push.fault = () => [429];
  site.setTime(shoot.time('09:11'));
  await push.take();
  expect(push.requests).not.toEqual([]);
  await shoot.act('shot.finish', { id });
  await site.server.jobs.drain();
  push.fault = () => undefined;
  site.setTime(shoot.time('09:12'));
  expect(await push.take()).toEqual([]);

  await shoot.act('shot.extend', { id: (await shoot.day()).shot('1B').id, minutes: 150 });
  expect(await push.take()).toMatchObject([{ title: 'At risk: Wrap', path: `shoots/${shoot.id}/schedule` }]);
  expect(await push.take()).toEqual([]);
});

test('a service that hangs holds up no other, and is tried again with the same token', async ({ site, push }) => {
  await push.register(site, 'owner');
  await site.call('producer', 'POST', '/push/device', { expoToken: TOKEN });
  let giveUp;
  const hanging = new Promise((resolve) => {
    giveUp = resolve;
  });
  push.fault = ({ url }) => url.startsWith('/push/') && hanging;
  await askForMoney(site);
  await expect.poll(() => push.pushes, { timeout: 10_000 }).toMatchObject([{ to: TOKEN }]);
  push.fault = () => undefined;
  giveUp([504]);
  await site.server.jobs.drain();
  site.setTime(site.now() + 60_000);
  expect(await push.take()).toMatchObject([{ to: TOKEN }, { to: 'owner' }]);
  expect(new Set(push.requests.flatMap(({ headers }) => headers.authorization ?? [])).size).toBe(1);
});

test('a test says what is wrong, no redirect is followed, and dead subscriptions and tokens are forgotten', async ({
  site,
  push,
}) => {
  const problem = async (who) => (await site.call(who, 'POST', '/push/test')).body.problem;
  await push.register(site, 'ad');
  expect([await problem('ad'), await push.take()]).toMatchObject([undefined, [{ title: 'Push works' }]]);
  push.fault = () => [307, {}, { location: `${push.url}/elsewhere` }];
  expect(await problem('ad')).toContain('did not answer');
  expect(push.requests).toHaveLength(2);
  [push.fault, push.services.timeout] = [() => HANG, 50];
  expect(await problem('ad')).toContain('did not answer');
  [push.fault, push.services.timeout] = [() => [410], undefined];
  expect(await problem('ad')).toContain('410');
  expect(await problem('ad')).toContain('not registered');

  push.fault = () => undefined;
  await site.call('producer', 'POST', '/push/device', { expoToken: TOKEN });
  expect(await problem('producer')).toBeUndefined();
  push.unregistered.add(TOKEN);
  site.setTime(site.now() + 16 * 60_000);
  await site.server.jobs.drain();
  expect(await problem('producer')).toContain('not registered');
  await site.call('producer', 'POST', '/push/device', { expoToken: TOKEN });
  expect(await problem('producer')).toContain('DeviceNotRegistered');
  expect(await site.database.pushDevices.countDocuments()).toBe(0);
});

test('only the browsers’ own push services are taken as endpoints', async ({ site, push }) => {
  const known = (url) => PUBLIC_PUSH_SERVICES.isWebPushEndpoint(new URL(url));
  const theirs = [
    'fcm.googleapis.com',
    'web.push.apple.com',
    'wns2-par02p.notify.windows.com',
    'updates.push.services.mozilla.com',
  ];
  const others = [
    'fcm.googleapis.com.example.test',
    'notpush.apple.com',
    'fcm.googleapis.com:8443',
    'fcm.googleapis.com@example.test',
  ];
  expect([...theirs, ...others].filter((host) => known(`https://${host}/a`))).toEqual(theirs);
  expect(known('http://fcm.googleapis.com/a')).toBe(false);

  const subscription = await push.subscribe(site, 'ad');
  for (const wrong of [{ endpoint: `${site.url}/health` }, { keys: { ...subscription.keys, p256dh: 'B'.repeat(87) } }])
    expect(
      (await site.call('ad', 'POST', '/push/device', { subscription: { ...subscription, ...wrong } })).status,
    ).toBe(400);
});

test('an announcement is not pushed once it is withdrawn, or too old to text', async ({ site, push }) => {
  await push.register(site, 'producer');
  const shoot = await site.plan(THREE_BLOCKS);
  site.setTime(shoot.time('16:00'));
  await shoot.act('announcement.send', { text: 'Queued all day' }, { at: '09:00' });
  await shoot.act('announcement.send', { text: 'Indoors' });
  expect(await push.take()).toMatchObject([{ title: 'Indoors' }]);

  push.fault = () => [429];
  await shoot.act('announcement.send', { text: 'Outdoors' });
  await push.take();
  const [{ id }] = (await shoot.day()).callsheetMessages.where('text', 'Outdoors');
  await shoot.act('callsheet.withdrawMessage', { id });
  push.fault = () => undefined;
  site.setTime(shoot.time('16:05'));
  expect(await push.take()).toEqual([]);
});
