import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';
import { lockDay, performOnServer } from '@shootday/client';
import { step } from '@shootday/core';
import { backUp } from '../../apps/cli/src/backup/back-up';
import { keepBackup, pruneBackups } from '../../apps/cli/src/backup/own-backups';
import { restore } from '../../apps/cli/src/backup/restore';
import { whoCanSignIn } from '../../apps/cli/src/backup/restored-members';
import { DataFolder } from '../../apps/cli/src/data-folder';
import { MEMBERS, THREE_BLOCKS } from '../support/plans';
import { test as base, expect } from '../support/server-test';

const test = base.extend({
  async stage({ site, device, folder }, use) {
    site.setTime(Date.now());
    const installation = {
      database: site.database,
      storage: site.options.storage,
      folder: new DataFolder({ data: folder }),
    };
    const shoot = await site.plan(THREE_BLOCKS);
    const devices = {};
    async function open(who) {
      devices[who] = await device(who, { disk: folder + who });
      devices[who].watch(shoot.id);
      await devices[who].flush();
    }
    for (const who of ['ad', 'secondAd', 'producer', 'owner']) await open(who);
    await use({
      shoot,
      devices,
      id: (await shoot.day()).shot('1A').id,
      async act(who, type, args, shootId = shoot.id) {
        await devices[who].flush();
        const { action } = await devices[who].dispatch(step(type, args, shootId ?? undefined));
        await devices[who].flush();
        return action;
      },
      held: async () => (await shoot.day()).heldActions.where('status', 'held').map(({ summary }) => summary),
      backUp: () => backUp(installation, join(folder, 'backup')),
      async restore({ intoEmpty, ask } = {}) {
        await site.stop();
        if (intoEmpty) for (const collection of await site.database.db.collections()) await collection.deleteMany({});
        await restore(installation, join(folder, 'backup'), ask);
        site.setTime(Date.now() + 1000);
        site.sessions.clear();
        await site.startAgain();
      },
      async reconnect(...order) {
        for (const who of order) await open(who);
      },
    });
  },
});

async function rolesIn(site) {
  return Object.fromEntries((await whoCanSignIn(site.database)).map(({ member }) => [member.email, member.role]));
}

const ORDERS = [
  ['ad', 'producer'],
  ['producer', 'ad'],
];

test.for(ORDERS)('40 minutes and then 10 again ends at 10, with the %s back first', async (order, { stage }) => {
  const { id, shoot, act, devices } = stage;
  await stage.backUp();
  await act('ad', 'shot.edit', { id, set: { plannedMinutes: 40 } });
  await act('ad', 'shot.extend', { id, minutes: 5 });
  await act('producer', 'shot.edit', { id, set: { plannedMinutes: 10 } });
  await act('producer', 'shot.extend', { id, minutes: 10 });
  for (const _ of ['once', 'and again']) {
    await stage.restore();
    await stage.reconnect(...order);
    expect((await shoot.day()).shots.get(id)).toMatchObject({ plannedMinutes: 10, extraMinutes: 15 });
    expect([await stage.held(), devices.ad.notApplied]).toEqual([[], []]);
    await devices.producer.flush();
    expect(devices.producer.notApplied).toEqual([]);
  }
});

for (const lock of ['before', 'after']) {
  test.for(ORDERS)(
    `a dismissed +45 stays dismissed, locked ${lock} the backup, with the %s back first`,
    async (order, { site, stage }) => {
      const { id, shoot, devices } = stage;
      const { action } = await devices.ad.dispatch(step('shot.extend', { id, minutes: 45 }, shoot.id));
      if (lock === 'after') await stage.backUp();
      await site.call('producer', 'POST', `/shoots/${shoot.id}/lock`, { overrideWarnings: true });
      if (lock === 'before') await stage.backUp();
      await devices.ad.flush();
      await performOnServer(devices.producer, step('heldAction.dismiss', { id: action.id }, shoot.id));
      await stage.restore();
      await stage.reconnect(...order);
      const day = await shoot.day();
      expect([day.shots.get(id).extraMinutes, day.heldActions.get(action.id).status]).toEqual([0, 'dismissed']);
      expect(await stage.held()).toEqual([]);
    },
  );
}

test('a change that would write over a later one is left for the producer', async ({ stage }) => {
  const { id, shoot, act, devices } = stage;
  await stage.backUp();
  // Both make the same edit, so the second has no effect at the time.
  await devices.secondAd.dispatch(step('shot.edit', { id, set: { plannedMinutes: 40 } }, shoot.id));
  await act('ad', 'shot.edit', { id, set: { plannedMinutes: 40 } });
  await devices.secondAd.flush();
  await act('ad', 'shot.edit', { id, set: { plannedMinutes: 10 } });
  await stage.restore();
  await stage.reconnect('ad', 'secondAd', 'producer');
  expect((await shoot.day()).shots.get(id).plannedMinutes).toBe(10);
  expect(await stage.held()).toEqual(['Edit 1A: planned minutes']);
  expect(devices.secondAd.notApplied).toMatchObject([{ status: 'held' }]);
  expect(devices.producer.notices()).toMatchObject([{ title: expect.stringContaining('after a restore') }]);
});

test('a member who was removed since the backup cannot sign in, before any device is back', async ({ site, stage }) => {
  await stage.backUp();
  await stage.act('owner', 'member.remove', { id: MEMBERS.secondAd.id }, null);
  await stage.restore();
  expect((await site.call(undefined, 'POST', '/auth/code', { email: MEMBERS.secondAd.email })).status).toBe(403);
});

test('a lesser role and fewer projects outlast a restore, and a greater role does not', async ({ site, stage }) => {
  await stage.backUp();
  await site.act('member.edit', { id: MEMBERS.producer.id, set: { role: 'shooter' } });
  await site.act('member.edit', { id: MEMBERS.secondAd.id, set: { role: 'owner' } });
  await site.act('member.edit', { id: MEMBERS.ad.id, set: { projectIds: [] } });
  await stage.restore();
  expect(await rolesIn(site)).toMatchObject({ [MEMBERS.producer.email]: 'shooter', [MEMBERS.secondAd.email]: 'ad' });
  expect((await site.call('ad', 'GET', `/shoots/${stage.shoot.id}`)).status).toBeOneOf([403, 404]);
  expect((await site.call('secondAd', 'GET', `/shoots/${stage.shoot.id}`)).status).toBe(200);
});

test('an owner who has handed over and left stays out, and so does a number that was corrected', async ({
  site,
  stage,
}) => {
  const { owner, producer, ad } = MEMBERS;
  await site.act('member.edit', { id: ad.id, set: { phone: '+12135550101' } });
  await stage.backUp();
  await site.act('member.edit', { id: ad.id, set: { phone: '+12135550102' } });
  await site.act('member.edit', { id: producer.id, set: { role: 'owner' } });
  await site.act('member.remove', { id: owner.id }, { by: 'producer' });
  await stage.restore();
  const roles = await rolesIn(site);
  expect([roles[owner.email], roles[producer.email]]).toEqual([undefined, 'owner']);
  expect(await site.database.records('members').distinct('phone', { id: ad.id })).toEqual(['+12135550102']);
  await site.act('member.edit', { id: ad.id, set: { role: 'producer' } }, { by: 'producer' });
});

test('someone who was erased since the backup is erased again', async ({ site, stage }) => {
  const search = async () => (await site.call('owner', 'GET', '/personal-data?search=Quenby')).body.found;
  await stage.shoot.act('booking.add', {
    id: crypto.randomUUID(),
    personName: 'Zia Quenby',
    email: 'zia@example.test',
  });
  await stage.backUp();
  expect((await site.call('owner', 'POST', '/personal-data/erase', { records: await search() })).status).toBe(204);
  for (const _ of ['once', 'again']) {
    await stage.restore();
    await site.server.jobs.drain();
    expect(await search()).toEqual([]);
    expect(JSON.stringify(await site.database.log.find().toArray())).not.toContain('Quenby');
  }
});

test('the backup before a restore never displaces the archive that is being restored', async ({ site, folder }) => {
  const source = { database: site.database, storage: site.options.storage, folder: new DataFolder({ data: folder }) };
  const kept = [];
  for (const _ of [1, 2, 3, 4, 5]) kept.push(await keepBackup(source, 'before-restore'));
  await pruneBackups(source.folder, relative('.', kept[0]));
  expect(kept.map(existsSync)).toEqual([true, false, true, true, true]);
  await pruneBackups(source.folder, kept[4]);
  expect(kept.map(existsSync)).toEqual([false, false, true, true, true]);
});

test('in an empty installation, the host says who has lost access before anyone can sign in', async ({
  site,
  stage,
}) => {
  const { owner, producer, secondAd } = MEMBERS;
  await stage.backUp();
  const answers = [
    '',
    secondAd,
    'Removed ',
    owner,
    'gone',
    owner,
    'removed',
    producer,
    'owner',
    owner,
    'removed',
    'OK',
  ];
  const questions = [];
  async function ask(question) {
    questions.push(question);
    const answer = answers.shift();
    return answer.email ? question.match(`(\\d+)\\. .* ${answer.email} `)[1] : answer;
  }
  await stage.restore({ intoEmpty: true, ask });
  expect(questions.join().match(/not one of the choices|needs an owner/g)).toEqual([
    'not one of the choices',
    'not one of the choices',
    'needs an owner',
  ]);
  expect(await rolesIn(site)).toMatchObject({ [producer.email]: 'owner' });
  for (const { email } of [owner, secondAd])
    expect((await site.call(undefined, 'POST', '/auth/code', { email })).status).toBe(403);
});

test('outside a shoot, the author of a change that came back out of order is told', async ({ site, stage }) => {
  const id = crypto.randomUUID();
  await site.act('contact.add', { id, personName: 'Ines' });
  await stage.backUp();
  await stage.act('ad', 'contact.edit', { id, set: { personName: 'Inez' } }, null);
  await stage.act('producer', 'contact.edit', { id, set: { personName: 'Ines' } }, null);
  await stage.restore();
  await stage.reconnect('producer', 'ad');
  expect(stage.devices.producer.notApplied).toMatchObject([{ code: 'conflict' }]);
});

test.for(ORDERS)('a lock since the backup waits for the producer, with the %s back first', async (order, { stage }) => {
  const { id, shoot, act, devices } = stage;
  await stage.backUp();
  await act('ad', 'shot.extend', { id, minutes: 5 });
  await lockDay(devices.producer, shoot.id, { overrideWarnings: true, sendTo: ['office@example.test'] });
  expect(devices.producer.waiting).toEqual([]);
  await stage.restore();
  await stage.reconnect(...order);
  expect(await stage.held()).toEqual(['Lock the day']);

  const [lock] = (await shoot.day()).heldActions.all();
  await performOnServer(devices.producer, step('heldAction.apply', { id: lock.id }, shoot.id));
  const day = await shoot.day();
  expect([day.shoot.status, day.shots.get(id).extraMinutes]).toEqual(['locked', 5]);
  expect(day.wrapReports.all()).toMatchObject([{ deliveries: [{ to: 'office@example.test' }] }]);
});

test('a lock that the backup holds is not asked about again', async ({ stage }) => {
  await lockDay(stage.devices.producer, stage.shoot.id, { overrideWarnings: true });
  await stage.backUp();
  await stage.restore();
  await stage.reconnect('producer');
  expect([(await stage.shoot.day()).shoot.status, await stage.held()]).toEqual(['locked', []]);
});

test('in an empty installation, a member is removed again once the owner’s device is back', async ({ site, stage }) => {
  await stage.backUp();
  await stage.act('owner', 'member.remove', { id: MEMBERS.secondAd.id }, null);
  await stage.restore({ intoEmpty: true });
  expect(await rolesIn(site)).toMatchObject({ [MEMBERS.secondAd.email]: 'ad' });
  await stage.reconnect('secondAd', 'owner');
  expect((await site.call('secondAd', 'GET', '/shoots')).status).toBeOneOf([401, 403]);
  expect((await site.call(undefined, 'POST', '/auth/code', { email: MEMBERS.secondAd.email })).status).toBe(403);
});

test('a late device does not set off an old reopening, once the producer has locked again', async ({ site, stage }) => {
  const { id, shoot, act, devices } = stage;
  const lock = () => lockDay(devices.producer, shoot.id, { overrideWarnings: true, sendTo: [] }).then(site.mails);
  await stage.backUp();
  await act('ad', 'shot.extend', { id, minutes: 5 });
  await lock();
  await performOnServer(devices.producer, step('shoot.reopen', {}, shoot.id));
  await stage.restore();
  await stage.reconnect('producer');
  await lock();
  await stage.reconnect('ad');
  expect((await shoot.day()).shoot.status).toBe('locked');
});
