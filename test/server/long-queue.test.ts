import { step } from '@shootday/core';
import { startServer } from '@shootday/server';
import { MongoNetworkError } from 'mongodb';
import { vi } from 'vitest';
import { freePort } from '../support/free-port';
import { THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';
import { upTo } from '../support/up-to';

test('a long queue is split to fit even a proxy’s limit, and what can never pass blocks nothing', async ({
  site,
  device,
}) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const { id } = (await shoot.day()).block('Kitchen');
  const phone = await device('ad', {
    fetch: async (request) =>
      (await request.clone().text()).length > 50_000 ? new Response('<h1>413</h1>', { status: 413 }) : fetch(request),
  });
  const extend = (extra) => phone.dispatch(step('block.extend', { id, minutes: 1, extra }, shoot.id));

  await extend('x'.repeat(60_000));
  for (let count = 0; count < 300; count++) {
    await extend('x'.repeat(1000));
    if (count === 150) await extend(JSON.parse('['.repeat(40) + ']'.repeat(40)));
    if (count === 200) await extend(JSON.parse('{"__proto__": {}}'));
  }
  await phone.refresh();

  expect((await shoot.day()).block('Kitchen').extraMinutes).toBe(300);
  expect({ waiting: phone.waiting, notApplied: phone.notApplied }).toMatchObject({
    waiting: [],
    notApplied: [{ code: 'too_large' }, { code: 'too_large' }, { code: 'invalid' }],
  });
});

test('one request of many actions applies each once, with repeats in it and another day needed halfway', async ({
  site,
}) => {
  const [shoot, other] = [await site.plan(THREE_BLOCKS), await site.plan({ ...THREE_BLOCKS, date: '2026-10-15' })];
  const {
    shoot: { projectId },
    block,
  } = await shoot.day();
  await other.act('shoot.setProject', { projectId }, { by: 'owner' });
  const action = (type, args) => ({ ...step(type, args, shoot.id), id: crypto.randomUUID(), at: shoot.time('08:00') });
  const actions = upTo(900).map(() => action('block.extend', { id: block('Kitchen').id, minutes: 1 }));
  actions.splice(450, 0, action('shoot.edit', { id: shoot.id, set: { date: '2026-10-16' } }));
  await site.call('owner', 'POST', '/actions', { actions: [actions[250], actions[700]] });
  // Once restarted, the server has neither day in memory.
  await site.stop();
  await site.startAgain();

  const { results } = (await site.call('owner', 'POST', '/actions', { actions: [...actions, actions[0]] })).body;
  expect(results.map(({ id, status }) => [id, status])).toEqual(
    [...actions, actions[0]].map(({ id }) => [id, 'applied']),
  );
  expect((await shoot.day()).block('Kitchen').extraMinutes).toBe(900);
  expect([(await shoot.day()).shoot.dayNumber, (await other.day()).shoot.dayNumber]).toEqual([2, 1]);
});

async function longQueues(site) {
  const shoot = await site.plan(THREE_BLOCKS);
  const { id } = (await shoot.day()).block('Kitchen');
  const extend = () => ({
    ...step('block.extend', { id, minutes: 1 }, shoot.id),
    id: crypto.randomUUID(),
    at: shoot.time('08:00'),
  });
  return { shoot, id, queueOf: (length) => upTo(length).map(extend) };
}

test('two servers that get long queues at once, with actions in common, apply each once', async ({ site }) => {
  const { shoot, queueOf } = await longQueues(site);
  const port = await freePort();
  const second = await startServer({ ...site.options, port });
  const headers = { authorization: `Bearer ${(await site.session('ad')).token}`, 'content-type': 'application/json' };
  const shared = queueOf(300);
  const replies = await Promise.all(
    [site.url, `http://127.0.0.1:${port}`].map(async (url) => {
      const body = JSON.stringify({ actions: [...queueOf(250), ...shared, ...queueOf(250)] });
      return (await fetch(`${url}/actions`, { method: 'POST', headers, body })).json();
    }),
  );
  await second.close();
  expect(replies.map(({ results }) => results.filter(({ status }) => status === 'applied').length)).toEqual([800, 800]);
  expect((await shoot.day()).block('Kitchen').extraMinutes).toBe(1300);
});

test('when the database fails between parts, viewers get the part that stands, and a retry adds the rest', async ({
  site,
  device,
}) => {
  const { shoot, id, queueOf } = await longQueues(site);
  const viewer = await device('producer', { live: true });
  viewer.watch(shoot.id);
  const seen = () => viewer.day(shoot.id)?.blocks.get(id).extraMinutes;
  await shoot.act('block.extend', { id, minutes: 1 });
  await expect.poll(seen).toBe(1);
  await site.mails();

  const { log } = site.database;
  const insert = log.insertMany.bind(log);
  vi.spyOn(log, 'insertMany').mockImplementationOnce(insert).mockRejectedValueOnce(new MongoNetworkError('Lost'));
  const actions = queueOf(700);
  expect((await site.call('ad', 'POST', '/actions', { actions })).status).toBe(503);
  await expect.poll(seen).toBe(201);
  await site.call('ad', 'POST', '/actions', { actions });
  await expect.poll(seen).toBe(701);
});
