import { step } from '@shootday/core';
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
