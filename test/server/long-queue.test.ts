import { step } from '@shootday/core';
import { THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';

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
