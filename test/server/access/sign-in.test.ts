import { randomUUID } from 'node:crypto';
import { queueSignOut, sendSignOuts } from '@shootday/client';
import { openIndexedDbStore } from '@shootday/client/browser';
import { DAY, MINUTE, SYSTEM, step, toIso, WORKSPACE_HEADER } from '@shootday/core';
import { connectDatabase, createWorkspace, startServer } from '@shootday/server';
import { COMPANY, MEMBERS } from '../../support/plans';
import { test as base, expect } from '../../support/server-test';

const test = base.extend({
  /** Posts to the site's server, or to a second one that shares nothing with it but the database and keys. */
  async post({ site }, use) {
    const url = process.env.TEST_MONGODB_URL.replace(/\/\w*\?/, `/${site.database.db.databaseName}?`);
    const database = await connectDatabase(url);
    const second = await startServer({ ...site.options, database, port: 0 });
    await use(async (turn, path, body, headers) => {
      const reply = await fetch([site.url, second.app.listeningOrigin][turn % 2] + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-forwarded-for': '203.0.113.7', ...headers },
        body: JSON.stringify(body),
      });
      return { status: reply.status, ...(reply.status !== 204 && (await reply.json())) };
    });
    await second.close();
    await database.client.close();
  },
});

async function mailed(site, email) {
  const { subject, text } = await site.mailTo(email, /\d{8}/);
  return { code: /\d{8}/.exec(subject)[0], link: /#link=([\w-]+)/.exec(text)[1] };
}

const times = (length, call) => Promise.all(Array.from({ length }, (_, turn) => call(turn)));
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;
const { email } = MEMBERS.ad;

test('tries and sends are counted across servers, even all at once, and the link outlives them', async ({
  site,
  post,
}) => {
  const sends = await times(20, (turn) => post(turn, '/auth/code', { email }));
  expect([countOf(sends, 204), countOf(sends, 429)]).toEqual([8, 12]);
  const { code, link } = await mailed(site, email);
  const guesses = await times(40, (turn) =>
    post(
      turn,
      '/auth/token',
      { email: ` ${email.toUpperCase()}`, code: '00000000' },
      { 'x-forwarded-for': `203.0.113.${turn}` },
    ),
  );
  expect([countOf(guesses, 401), countOf(guesses, 429)]).toEqual([8, 32]);
  expect(await post(0, '/auth/token', { email, code })).toMatchObject({ code: 'too_many' });

  expect(countOf(await times(6, (turn) => post(turn, '/auth/token', { link })), 200)).toBe(1);
  const stored = JSON.stringify([
    await site.database.signIns.find().toArray(),
    await site.database.limits.find().toArray(),
  ]);
  for (const { subject } of site.post.mails) expect(stored).not.toContain(/\d{8}/.exec(subject)[0]);
  expect(stored).not.toContain('203.0.113');
});

test('a code is good for its own address, once, for fifteen minutes', async ({ site, post }) => {
  await post(0, '/auth/code', { email });
  const { code } = await mailed(site, email);
  expect((await post(1, '/auth/token', { email: MEMBERS.owner.email, code })).status).toBe(401);
  for (const query of [{ email, code: { $ne: '' } }, { link: { $gt: '' } }, { email }])
    expect((await post(1, '/auth/token', query)).status).toBe(400);
  expect(countOf(await times(4, (turn) => post(turn, '/auth/token', { email, code })), 200)).toBe(1);

  await post(0, '/auth/code', { email });
  site.setTime(site.now() + 15 * MINUTE);
  expect((await post(1, '/auth/token', { email, code: (await mailed(site, email)).code })).status).toBe(401);
});

test('150 people behind one address each mistype and sign in, while another there never gets it right', async ({
  site,
  post,
}) => {
  const emails = Array.from({ length: 150 }, (_, number) => `crew${number}@example.test`);
  const actions = emails.map((each) =>
    step('member.add', { id: randomUUID(), name: 'Crew', email: each, role: 'shooter' }),
  );
  await site.server.services.workspaceLogs.of(site.workspaceId).perform(SYSTEM, step('batch', { actions }));
  const replies = await times(150, async (turn) => {
    await post(turn, '/auth/token', { email, code: '00000000' });
    await post(turn, '/auth/code', { email: emails[turn] });
    await post(turn, '/auth/token', { email: emails[turn], code: '00000000' });
    return post(turn + 1, '/auth/token', { email: emails[turn], code: (await mailed(site, emails[turn])).code });
  });
  expect(countOf(replies, 200)).toBe(150);
});

test('a network that has guessed too often may use links only, and other networks go on', async ({ site, post }) => {
  await post(0, '/auth/token', { link: 'a guess' });
  await site.database.limits.updateMany({}, { $inc: { used: 1498 } });
  expect((await post(1, '/auth/token', { email: 'anyone@example.test', code: '00000000' })).status).toBe(401);
  expect((await post(0, '/auth/token', { link: 'another guess' })).status).toBe(429);

  await post(0, '/auth/code', { email });
  const { code } = await mailed(site, email);
  expect((await post(1, '/auth/token', { email, code })).message).toMatch(/from this network/);
  expect((await post(1, '/auth/token', { email, code }, { 'x-forwarded-for': '203.0.113.8' })).status).toBe(200);
  await post(0, '/auth/code', { email });
  expect((await post(1, '/auth/token', { link: (await mailed(site, email)).link })).status).toBe(200);
});

test('signing out a lost phone ends its token on every server, and the links that it had fetched', async ({
  site,
  post,
}) => {
  const lost = { authorization: `Bearer ${(await site.session('ad')).token}` };
  const action = () => ({
    ...step('project.add', { id: randomUUID(), name: 'Kite' }),
    id: randomUUID(),
    at: toIso(site.now()),
  });
  expect((await post(1, '/actions', { actions: [action()] }, lost)).results[0].status).toBe('applied');
  const [, spare] = (await post(0, '/auth/phone-link', {}, lost)).url.split('#link=');

  await site.act('member.signOut', { id: MEMBERS.ad.id });
  const actions = [action()];
  for (const server of [1, 0]) expect((await post(server, '/actions', { actions }, lost)).status).toBe(401);
  expect((await post(0, '/auth/token', { link: spare })).status).toBe(401);

  await post(0, '/auth/code', { email });
  const { token } = await post(0, '/auth/token', { email, code: (await mailed(site, email)).code });
  expect((await post(1, '/actions', { actions }, { authorization: `Bearer ${token}` })).results[0].status).toBe(
    'applied',
  );
});

const bearer = (token, workspaceId) => ({
  authorization: `Bearer ${token}`,
  ...(workspaceId && { [WORKSPACE_HEADER]: workspaceId }),
});
const reads = async (site, token, workspaceId = site.workspaceId) =>
  (await fetch(`${site.url}/workspace`, { headers: bearer(token, workspaceId) })).status;

async function signIn(site, post) {
  await post(0, '/auth/code', { email });
  return post(0, '/auth/token', { link: (await mailed(site, email)).link });
}

const secondWorkspace = (site) => createWorkspace(site.server.services, { ...COMPANY, ownerName: 'Zoë', email });

test('a lost token cannot get back in through a second workspace', async ({ site, post }) => {
  const second = await secondWorkspace(site);
  const { token: lost } = await signIn(site, post);
  const [, spare] = (await post(0, '/auth/phone-link', {}, bearer(lost, second))).url.split('#link=');
  await site.act('member.signOut', { id: MEMBERS.ad.id });

  expect((await post(1, '/auth/phone-link', {}, bearer(lost, second))).status).toBe(401);
  const { token } = await post(0, '/auth/token', { link: spare });
  const [, link] = (await post(0, '/auth/phone-link', {}, bearer(token, second))).url.split('#link=');
  for (const each of [lost, token, (await post(0, '/auth/token', { link })).token])
    expect([await reads(site, each), await reads(site, each, second)]).toEqual([401, 200]);
});

test('a token stays ended when its member is removed and invited again', async ({ site, post }) => {
  const { token } = await signIn(site, post);
  await site.act('member.remove', { id: MEMBERS.ad.id });
  await site.act('member.invite', { id: randomUUID(), email, role: 'ad' });
  expect([await reads(site, token), await reads(site, (await signIn(site, post)).token)]).toEqual([401, 200]);
});

test.for([DAY, -DAY])(
  'signing out everywhere takes no notice of a clock that jumps by %i ms',
  async (jump, { site, post }) => {
    const { token } = await signIn(site, post);
    site.setTime(site.now() + jump);
    await site.act('member.signOut', { id: MEMBERS.ad.id });
    site.setTime(site.now() - jump);
    expect([await reads(site, token), await reads(site, (await signIn(site, post)).token)]).toEqual([401, 200]);
  },
);

test('signing out on a device, with no signal too, ends its token everywhere and no other device’s', async ({
  site,
  post,
}) => {
  const second = await secondWorkspace(site);
  const [session, other] = [await signIn(site, post), await signIn(site, post)];
  const [, spare] = (await post(1, '/auth/phone-link', {}, bearer(session.token))).url.split('#link=');
  expect(await reads(site, session.signOutToken)).toBe(401);

  const disk = { openStore: openIndexedDbStore };
  await site.stop();
  await queueSignOut(disk, { ...session, serverUrl: site.url });
  expect(await sendSignOuts(disk)).toBe(false);
  await site.startAgain();
  expect(await sendSignOuts(disk)).toBe(true);

  expect([await reads(site, session.token), await reads(site, session.token, second)]).toEqual([401, 401]);
  const actions = [
    { ...step('project.add', { id: randomUUID(), name: 'Kite' }), id: randomUUID(), at: toIso(site.now()) },
  ];
  expect((await post(1, '/actions', { actions }, bearer(session.token))).status).toBe(401);
  expect((await post(1, '/auth/token', { link: spare })).status).toBe(401);
  expect(await reads(site, other.token)).toBe(200);
});
