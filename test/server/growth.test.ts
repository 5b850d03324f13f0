import { randomUUID } from 'node:crypto';
import { daysLater, deriveId, step } from '@shootday/core';
import { expect, test } from '../support/server-test';
import { upTo } from '../support/up-to';

function pastShoot(number) {
  const date = daysLater('2026-08-01', -number);
  return step('shoot.create', { title: 'Past', date, wrapTime: `${date}T23:00:00Z` }, deriveId(number));
}

test('a phone starts with the latest shoots and no large address book, and never thins what a planner holds', async ({
  site,
  device,
  folder,
}) => {
  const contacts = upTo(201).map(() => step('contact.add', { id: randomUUID(), personName: 'Someone' }));
  await site.act('batch', { actions: [...upTo(210).map(pastShoot), ...contacts] });
  const held = (client) => [client.shoots().length, client.workspace().contacts.size];
  const phone = await device('ad', { brief: true });
  expect([held(phone), phone.mayLackEarlierShoots, phone.shoots().some(({ id }) => id === deriveId(0))]).toEqual([
    [200, 0],
    true,
    true,
  ]);
  await phone.fetchEarlierShoots();
  expect(held(phone)[0]).toBe(210);

  await (await device('ad', { disk: folder })).close();
  expect(held(await device('ad', { disk: folder, brief: true }))).toEqual([210, 201]);
});

test('sixty open shoots all stay live, and a device drops them once they are past and closed', async ({
  site,
  device,
  folder,
}) => {
  await site.act('batch', { actions: upTo(60).map(pastShoot) });
  const desk = await device('producer', { disk: folder, live: true });
  for (const number of upTo(60)) desk.watch(deriveId(number));
  await desk.flush();
  const id = deriveId(59);
  for (const title of ['Heard', 'Heard again']) {
    await site.act('shoot.edit', { id, set: { title } }, { shootId: id });
    await expect.poll(() => desk.day(id).shoot.title).toBe(title);
  }
  await desk.close();
  const { store } = await device('producer', { disk: folder });
  expect(await store.transact((tx) => tx.list('scopes'))).toHaveLength(3);
});
