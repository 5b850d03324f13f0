import { randomBytes } from 'node:crypto';
import { Client } from '@shootday/client';
import { openIndexedDbStore } from '@shootday/client/browser';
import { ACTIONS, defineUpgrade, deriveId, heldEnvelope, step, UPGRADES } from '@shootday/core';
import { migrate } from '@shootday/server';
import { vi } from 'vitest';
import { migrationsWith } from '../../apps/server/src/database/migrate';
import { upgradeRecords } from '../../apps/server/src/database/upgrade-records';
import { named } from '../support/plans';
import { expect, test } from '../support/server-test';

const DAY = { blocks: [['09:00', 60, 'Kitchen', { shots: [['1A', 20]] }]] };

const inMillimetres = (lens) => lens?.replace(/\d$/, '$& mm');
const upgrade = defineUpgrade({
  name: 'test upgrade',
  scope: 'shoot',
  collections: ['shoots', 'shots', 'locations'],
  records: ({ shoots, shots }, shootId) => ({
    shoots: shoots.map((shoot) => ({ ...shoot, title: shoot.title.toUpperCase() })),
    shots: shots.map((shot) => ({ ...shot, lens: inMillimetres(shot.lens) })),
    locations: [{ id: deriveId(shootId, 'base'), name: 'Base camp' }],
  }),
  step: (old) =>
    old.args.set?.lens ? { ...old, args: { id: old.args.id, set: { lens: inMillimetres(old.args.set.lens) } } } : old,
});
const upgrades = [...UPGRADES, upgrade];

async function upgradeServer(site, whileStopped) {
  await site.stop();
  await whileStopped?.();
  await migrate(site.database, undefined, migrationsWith(upgrades));
  await site.database.db.collection('migrations').deleteMany({ name: /^test upgrade/ });
  await site.startAgain();
}

async function planWithLens(site) {
  const shoot = await site.plan({ ...DAY, title: 'Soup' });
  const { id } = (await shoot.day()).shot('1A');
  const edit = await shoot.act('shot.edit', { id, set: { lens: '50' } });
  return { shoot, id, edit };
}

test('a device that was level before an upgrade pulls the new shape, and follows on from it', async ({
  site,
  device,
}) => {
  const { shoot, id } = await planWithLens(site);
  const phone = await device('ad', { live: true });
  await upgradeServer(site);
  await phone.flush();
  expect([phone.shoots()[0].title, phone.day(shoot.id).shots.get(id).lens]).toEqual(['SOUP', '50 mm']);
  expect(phone.day(shoot.id).locations.all()).toMatchObject([{ name: 'Base camp' }]);

  await shoot.act('shot.extend', { id, minutes: 5 });
  await expect.poll(() => phone.day(shoot.id).shots.get(id).extraMinutes).toBe(5);
});

test('what a crash left unfiled is upgraded too, and cannot be undone into the old shape', async ({ site }) => {
  const { shoot, id, edit } = await planWithLens(site);
  await upgradeServer(site, async () => {
    await site.database.counters.updateMany({}, { $inc: { version: -1 } });
    await site.database.records('shots').updateMany({}, { $unset: { lens: true }, $inc: { version: -1 } });
  });
  expect((await shoot.day()).shots.get(id).lens).toBe('50 mm');
  expect(await site.send('ad', step('undo', { actionId: edit.id }, shoot.id))).toMatchObject({ code: 'blocked' });
});

test('an upgrade that is cut short, then run by two processes, changes each scope once', async ({ site }) => {
  const shoots = [await site.plan(DAY), await site.plan(DAY), await site.plan(DAY)];
  await site.stop();
  let scopes = 0;
  const doubling = defineUpgrade({
    name: 'doubling',
    scope: 'shoot',
    collections: ['shots'],
    records({ shots }) {
      if (++scopes === 2) throw new Error('Power cut');
      return { shots: shots.map((shot) => ({ ...shot, plannedMinutes: shot.plannedMinutes * 2 })) };
    },
  });
  await expect(upgradeRecords(site.database, doubling)).rejects.toThrow('Power cut');
  await Promise.all([upgradeRecords(site.database, doubling), upgradeRecords(site.database, doubling)]);
  await site.startAgain();
  for (const shoot of shoots) expect((await shoot.day()).shot('1A').plannedMinutes).toBe(40);
});

test('a held action is upgraded where it waits', async ({ site }) => {
  const { shoot, id } = await planWithLens(site);
  await site.call('producer', 'POST', `/shoots/${shoot.id}/lock`, { overrideWarnings: true });
  await site.send('ad', step('shot.edit', { id, set: { lens: '85' } }, shoot.id));
  await upgradeServer(site);
  expect((await shoot.day()).heldActions.all().map(heldEnvelope)).toMatchObject([{ args: { set: { lens: '85 mm' } } }]);
});

test('a device that is upgraded offline runs its day, and sends its queue later', async ({ site, device, folder }) => {
  const { shoot, id } = await planWithLens(site);
  const before = await device('ad', { disk: folder });
  await before.dispatch(step('batch', { actions: [step('shot.edit', { id, set: { lens: '85' } })] }, shoot.id));
  await before.close();

  let signal = false;
  const fetchOrFail = (...request) => (signal ? fetch(...request) : Promise.reject(new TypeError('No signal')));
  const phone = await device('ad', { disk: folder, upgrades, fetch: fetchOrFail });
  const seen = (day) => [day.shoot.title, named(day).shot('1A').lens, day.locations.all().map(({ name }) => name)];
  expect(seen(phone.day(shoot.id))).toEqual(['SOUP', '85 mm', ['Base camp']]);

  await upgradeServer(site);
  signal = true;
  await phone.flush();
  expect([phone.waiting, phone.notApplied]).toEqual([[], []]);
  for (const day of [phone.day(shoot.id), await shoot.day()])
    expect(seen(day)).toEqual(['SOUP', '85 mm', ['Base camp']]);

  await expect(device('ad', { disk: folder })).rejects.toThrow('newer Shootday');
});

test('an action that throws on replay stops neither the opening nor the queue', async ({ site, device, folder }) => {
  const { shoot, id } = await planWithLens(site);
  const before = await device('ad', { disk: folder });
  await before.dispatch(step('shot.extend', { id, minutes: 5 }, shoot.id));
  await before.dispatch(step('shot.edit', { id, set: { lens: '85' } }, shoot.id));
  await before.close();

  const fault = vi.spyOn(ACTIONS.get('shot.extend'), 'apply').mockImplementation(() => {
    throw new TypeError('A fault in the action');
  });
  const store = await openIndexedDbStore(folder);
  const phone = await Client.open({ session: before.session, store, randomBytes, deviceNow: site.now }).finally(() =>
    fault.mockRestore(),
  );
  expect(phone.day(shoot.id).shots.get(id)).toMatchObject({ lens: '85', extraMinutes: 0 });
  await phone.flush();
  await phone.close();
  expect((await shoot.day()).shots.get(id)).toMatchObject({ lens: '85', extraMinutes: 5 });
});
