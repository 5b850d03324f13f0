import { syncBanner } from '@shootday/client';
import { PROTOCOL, PROTOCOL_HEADER, step } from '@shootday/core';
import { THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';

const asApp = (protocol) => (request) => {
  request.headers.set(PROTOCOL_HEADER, protocol);
  return fetch(request);
};

/** The first release neither reads nor sends a protocol. */
async function asFirstServer(request) {
  request.headers.delete(PROTOCOL_HEADER);
  const reply = await fetch(request);
  return new Response(reply.body, {
    status: reply.status,
    headers: [...reply.headers].filter(([name]) => name !== PROTOCOL_HEADER),
  });
}

test.for([
  ['an older app', asApp(PROTOCOL - 1), 'This app needs an update.'],
  ['a newer app', asApp(PROTOCOL + 1), 'The server needs an update.'],
  ['a server with no protocol', asFirstServer, 'The server needs an update.'],
])(
  'with %s the queue pauses and the day runs on, until both match',
  async ([, mismatched, message], { site, device }) => {
    const shoot = await site.plan(THREE_BLOCKS);
    let send = fetch;
    const phone = await device('ad', { fetch: (request) => send(request) });
    const logged = await site.database.log.countDocuments();
    const { id } = (await shoot.day()).shot('1A');
    send = mismatched;
    await phone.refresh();
    await phone.dispatch(step('shot.extend', { id, minutes: 5 }, shoot.id));
    await phone.refresh();
    expect([syncBanner(phone), phone.day(shoot.id).shots.get(id).extraMinutes]).toEqual([
      `${message} 1 change waiting.`,
      5,
    ]);
    expect(await site.database.log.countDocuments()).toBe(logged);

    send = fetch;
    await phone.flush();
    expect([syncBanner(phone), (await shoot.day()).shot('1A').extraMinutes]).toEqual([undefined, 5]);
    expect((await site.call(undefined, 'GET', '/health')).body.protocol).toBe(PROTOCOL);
  },
);

test('an updated app pulls afresh, so it gets the collections that it had skipped', async ({
  site,
  device,
  folder,
}) => {
  const shoot = await site.plan(THREE_BLOCKS);
  async function withoutShots(request) {
    const reply = await fetch(request);
    return new Response((await reply.text()).replace('"shots":', '"unknown":'), reply);
  }
  const old = await device('ad', { disk: folder, fetch: withoutShots });
  expect(old.day(shoot.id).shots.size).toBe(0);
  await old.store.transact((tx) => tx.put('device', 'protocol', PROTOCOL - 1));
  await old.close();
  expect((await device('ad', { disk: folder })).day(shoot.id).shots.size).toBe(5);
});
