import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { MEMBERS } from '../../support/plans';
import { expect, test } from '../../support/server-test';
import { idsIn, OUTSIDER, REMOVED, stageProduction } from './production';

test('the live socket tells each listener only what is theirs, and closes when their access ends', async ({ site }) => {
  const { dayId, otherId } = await stageProduction(site);
  const cursors = { workspace: null, shoots: null, outbox: null, [dayId]: null, [otherId]: null };
  async function listen(who, workspaceId) {
    const socket = new WebSocket(`${site.url.replace('http', 'ws')}/live`);
    const listener = { heard: '', closed: once(socket, 'close') };
    socket.on('message', (message) => {
      listener.heard += message;
    });
    await once(socket, 'open');
    socket.send(JSON.stringify({ token: who ? (await site.session(who)).token : '', workspaceId, cursors }));
    await Promise.race([once(socket, 'message'), listener.closed]);
    return listener;
  }
  async function write(text) {
    await site.act('booking.edit', { id: idsIn(dayId).booking, set: { notes: `SECRET ${text}` } }, { shootId: dayId });
    await site.act('shot.note', { id: idsIn(otherId).shot, notes: `SECRET ${text}` }, { shootId: otherId });
    await site.act('contact.edit', { id: idsIn('workspace').contact, set: { role: `SECRET ${text}` } });
    await site.act('shot.note', { id: idsIn(dayId).shot, notes: `Shot ${text}` }, { shootId: dayId });
    await site.act('workspace.edit', { id: site.workspaceId, set: { name: `Renamed ${text}` } });
  }

  for (const stranger of [await listen(), await listen(REMOVED), await listen(OUTSIDER, site.workspaceId)]) {
    await stranger.closed;
    expect(stranger.heard).toBe('');
  }

  const everyone = ['owner', 'producer', 'ad', 'secondAd', 'shooterA', 'shooterB', OUTSIDER];
  const [owner, producer, ad, secondAd, shooter, otherShooter, outsider] = await Promise.all(
    everyone.map((who) => listen(who)),
  );
  await write('first');
  for (const listener of [ad, shooter, otherShooter])
    await expect.poll(() => listener.heard).toContain('Renamed first');
  expect(ad.heard.match(/SECRET first/g)).toHaveLength(3);
  expect(shooter.heard).toContain('Shot first');
  expect(shooter.heard).not.toMatch(/SECRET|@example/);
  expect(otherShooter.heard).not.toMatch(/SECRET|Shot first/);

  await site.act('member.remove', { id: MEMBERS.producer.id });
  await site.act('member.signOut', { id: MEMBERS.ad.id });
  await site.act('member.edit', { id: MEMBERS.secondAd.id, set: { role: 'shooter' } });
  await write('second');
  await expect.poll(() => owner.heard).toContain('Renamed second');
  await Promise.all([producer.closed, ad.closed, secondAd.closed]);
  expect(producer.heard + ad.heard + secondAd.heard).not.toContain(' second');
  expect(outsider.heard).not.toContain('deltas');
});

test('actions on the live socket need a sign-in, and the same rights as any other', async ({ site }) => {
  await stageProduction(site);
  async function rename(who, name) {
    const socket = new WebSocket(`${site.url.replace('http', 'ws')}/live`);
    await once(socket, 'open');
    if (who) socket.send(JSON.stringify({ token: (await site.session(who)).token, cursors: {} }));
    const args = { id: site.workspaceId, set: { name } };
    socket.send(
      JSON.stringify({ actions: [{ id: randomUUID(), at: new Date(site.now()), type: 'workspace.edit', args }] }),
    );
    return Promise.race([
      once(socket, 'message').then(([message]) => JSON.parse(message).results[0].status),
      once(socket, 'close').then(() => 'closed'),
    ]);
  }

  const answers = [];
  for (const who of ['owner', 'shooterA', REMOVED, undefined]) answers.push(await rename(who, who ?? 'nobody'));
  expect(answers).toEqual(['applied', 'refused', 'closed', 'closed']);
  expect((await site.call('owner', 'GET', '/workspace')).body.records.workspaces).toMatchObject([{ name: 'owner' }]);
});
