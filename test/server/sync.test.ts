import { once } from 'node:events';
import { step } from '@shootday/core';
import { WebSocket } from 'ws';
import { THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';

const WITH_INES = { ...THREE_BLOCKS, people: [['Ines', '07:00']] };

for (const first of ['the earlier', 'the later']) {
  test(`two check-ins, one with a lost reply, leave the earlier when ${first} arrives first`, async ({
    site,
    device,
  }) => {
    const shoot = await site.plan(WITH_INES);
    const checkIn = step('booking.checkIn', { id: (await shoot.day()).person('Ines').id }, shoot.id);
    let losesReplies = false;
    const early = await device('ad', {
      fetch: (request) =>
        fetch(request).then((reply) => (losesReplies ? Promise.reject(new TypeError('lost')) : reply)),
    });
    const late = await device('secondAd');
    site.setTime(shoot.time('07:02'));
    await early.dispatch(checkIn);
    site.setTime(shoot.time('07:05'));
    await late.dispatch(checkIn);

    if (first === 'the later') await late.refresh();
    losesReplies = true;
    await early.refresh();
    expect(early.waiting).toHaveLength(1);
    losesReplies = false;
    for (const client of [early, late, early]) await client.refresh();

    for (const client of [early, late]) {
      expect(
        client
          .day(shoot.id)
          .bookings.all()
          .map(({ checkedInAt }) => shoot.clock(checkedInAt)),
      ).toEqual(['07:02']);
      expect([...client.waiting, ...client.notApplied]).toEqual([]);
    }
  });
}

test('two extensions add up, and a typo fixed on the web undoes neither', async ({ site, device }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const { id } = (await shoot.day()).shot('1A');
  const phones = [await device('ad'), await device('secondAd')];
  for (const phone of phones) await phone.dispatch(step('shot.extend', { id, minutes: 5 }, shoot.id));
  await shoot.act('shot.edit', { id, set: { description: 'Wide' } }, { by: 'producer' });
  for (const phone of phones) await phone.refresh();
  expect(phones[1].day(shoot.id).shots.get(id)).toMatchObject({ extraMinutes: 10, description: 'Wide' });
});

test('an extension that is undone twice, in two requests, is taken off once', async ({ site }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const { id } = (await shoot.day()).shot('1A');
  const extension = await site.send('ad', step('shot.extend', { id, minutes: 5 }, shoot.id));
  const undo = async () => (await site.send('ad', step('undo', { actionId: extension.id }, shoot.id))).status;
  expect([await undo(), await undo(), (await shoot.day()).shot('1A').extraMinutes]).toEqual(['applied', 'refused', 0]);
});

test('a refused action leaves the queue with its reason, and blocks nothing behind it', async ({ site, device }) => {
  const shoot = await site.plan(WITH_INES);
  const day = await shoot.day();
  const { id } = day.shot('1A');
  const phone = await device('ad');
  await phone.dispatch(step('shot.edit', { id, set: { lens: '35' } }, shoot.id));
  await phone.dispatch(step('booking.checkIn', { id: day.person('Ines').id }, shoot.id));
  await shoot.act('shot.edit', { id, set: { lens: '50' } }, { by: 'producer' });
  await phone.refresh();

  expect(phone.notApplied).toMatchObject([{ summary: 'Edit 1A: lens', code: 'conflict' }]);
  expect(phone.day(shoot.id).shots.get(id).lens).toBe('50');
  expect((await shoot.day()).person('Ines').checkedInAt).toBeDefined();
});

test('a pull since a cursor holds only what changed, and names what was removed', async ({ site }) => {
  const shoot = await site.plan(WITH_INES);
  const day = await shoot.day();
  const { cursor } = (await site.call('ad', 'GET', `/shoots/${shoot.id}`)).body;
  await shoot.act('shot.extend', { id: day.shot('1B').id, minutes: 5 });
  const { id } = day.person('Ines');
  await shoot.act('booking.remove', { id });
  const { body } = await site.call('ad', 'GET', `/shoots/${shoot.id}?since=${cursor}`);
  expect(body.records).toEqual({ shots: [expect.objectContaining({ label: '1B', extraMinutes: 5 })] });
  expect(body.removed).toEqual({ bookings: [id] });
});

test('an open device follows changes without asking', async ({ site, device }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const viewer = await device('producer', { live: true });
  await shoot.act('block.start', { id: (await shoot.day()).block('Kitchen').id });
  await expect.poll(() => viewer.day(shoot.id).shoot.status).toBe('live');
});

test('an open device sends over its socket, and what a dropped socket leaves unanswered counts once', async ({
  site,
  device,
}) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const { id } = (await shoot.day()).shot('1A');
  const [posts, sockets] = [[], []];
  const phone = await device('ad', {
    fetch(request) {
      if (request.method === 'POST') posts.push(request);
      return fetch(request);
    },
  });
  phone.connect((url) => sockets[sockets.push(new WebSocket(url)) - 1]);
  await expect.poll(() => sockets[0]?.readyState).toBe(WebSocket.OPEN);
  async function extend(minutes) {
    await phone.dispatch(step('shot.extend', { id, minutes }, shoot.id));
    await expect.poll(() => phone.waiting).toEqual([]);
    return [(await shoot.day()).shot('1A').extraMinutes, phone.day(shoot.id).shots.get(id).extraMinutes, posts.length];
  }

  expect(await extend(5)).toEqual([5, 5, 0]);
  sockets[0].onmessage = () => sockets[0].terminate();
  expect(await extend(10)).toEqual([15, 15, 1]);
});

test('a held change is never listed as settled, which would hide it from its author', async ({ site }) => {
  const shoot = await site.plan(WITH_INES);
  const { id } = (await shoot.day()).person('Ines');
  await shoot.act('shoot.lock', { overrideWarnings: true }, { by: 'producer' });
  await site.mails();
  const { cursor } = (await site.call('ad', 'GET', `/shoots/${shoot.id}`)).body;
  const socket = new WebSocket(`${site.url.replace('http', 'ws')}/live`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: (await site.session('ad')).token, cursors: { [shoot.id]: null } }));
  await once(socket, 'message');

  const heard = once(socket, 'message');
  expect(await site.send('ad', step('booking.checkIn', { id }, shoot.id))).toMatchObject({ status: 'held' });
  const live = JSON.parse((await heard)[0]).deltas[shoot.id];
  const pulled = (await site.call('ad', 'GET', `/shoots/${shoot.id}?since=${cursor}`)).body;
  for (const delta of [live, pulled]) expect([delta.records.heldActions.length, delta.settled]).toEqual([1, []]);
  socket.close();
});

test('a phone whose clock is hours out records set time', async ({ site, device }) => {
  const shoot = await site.plan(WITH_INES);
  site.setTime('2026-10-14T07:02:20-07:00');
  const phone = await device('ad', { deviceNow: () => site.now() - 3 * 3_600_000 });
  await phone.dispatch(step('booking.checkIn', { id: (await shoot.day()).person('Ines').id }, shoot.id));
  await phone.refresh();
  expect(shoot.clock((await shoot.day()).person('Ines').checkedInAt)).toBe('07:02');
});

test('an AD who is made a shooter goes on syncing, and loses the project', async ({ site, device }) => {
  await site.plan();
  const phone = await device('ad');
  const [{ projectId }] = phone.shoots();
  await site.act('member.edit', { id: phone.actor.id, set: { role: 'shooter' } });
  await phone.refresh();
  expect([phone.connection, phone.actor.role, phone.project(projectId)]).toEqual(['online', 'shooter', undefined]);
});

test('a block that was changed and removed comes back, though no pull ever held it', async ({ site, device }) => {
  const shoot = await site.plan();
  const desk = await device('producer');
  const id = desk.newId();
  await desk.dispatch(step('block.add', { id, sceneLabel: 'Barn', plannedStart: shoot.time('09:00') }, shoot.id));
  const actions = [
    step('block.edit', { id, set: { plannedStart: shoot.time('10:00') } }),
    step('block.remove', { id }),
  ];
  await desk.dispatch(step('batch', { actions }, shoot.id));
  await desk.flush();
  await desk.history.undoLatest();
  await desk.flush();
  expect(desk.day(shoot.id).blocks.get(id).plannedStart).toBe(shoot.time('09:00'));
});
