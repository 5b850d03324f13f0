import { randomUUID } from 'node:crypto';
import { shooterIdOf } from '@shootday/core';
import { emailOf } from '../support/callsheets';
import { MEMBERS } from '../support/plans';
import { BY_PHONE, expect, INES, linkIn, noticesOf, test } from '../support/texts-test';

async function withALane(site, fields = {}) {
  const shoot = await site.plan({
    ...BY_PHONE,
    type: 'event',
    people: [['Ines', '07:00', { phone: INES, ...fields }]],
  });
  const { person, shot } = await shoot.day();
  const workspace = () => site.server.services.workspaceLogs.of(site.workspaceId).workspace();
  const [id, shooterId] = [person('Ines').id, shooterIdOf(await workspace(), person('Ines'))];
  await shoot.act('shooter.add', { id: shooterId, bookingId: id });
  await shoot.act('shot.assign', { id: shot('1B').id, shooterId });
  const invite = (by) => shoot.act('shooter.invite', { id, by }, { by: 'owner' });
  return { shoot, id, shooterId, invite, member: async () => (await workspace()).members.getEvenRemoved(shooterId) };
}

const follow = (site, url) => site.call(undefined, 'POST', '/auth/token', { link: url.split('#link=')[1] });
const shootsFor = (site, { body }) =>
  fetch(`${site.url}/shoots`, { headers: { authorization: `Bearer ${body.token}` } });

test('a booked person sees their shots on their page, cannot sign in until invited, and then gets in by one text', async ({
  site,
  provider,
}) => {
  const sms = await provider();
  const { shoot, id, shooterId, invite, member } = await withALane(site);
  await shoot.act('callsheet.send');
  const page = await (await fetch(linkIn(await sms.latestTo(INES)))).text();
  expect([/Your shots.*1B/s.test(page), page.includes('>1A')]).toEqual([true, false]);
  for (const address of [{ phone: INES }, { email: (await member()).email }])
    expect((await site.call(undefined, 'POST', '/auth/code', address)).body.code).toBe('not_invited');
  await expect(site.act('member.edit', { id: shooterId, set: { role: 'ad' } })).rejects.toThrow('email');

  expect(JSON.stringify((await site.call('ad', 'GET', '/workspace')).body.records.members)).not.toMatch(/Ines|5550101/);

  await invite('text');
  expect((await member()).name).toBe('Ines');
  const url = linkIn(await sms.latestTo(INES));
  expect(url).toContain(`/app/shoots/${shoot.id}/shots#link=`);
  site.setTime(site.now() + 3 * 86_400_000);
  const signedIn = await follow(site, url);
  expect((await (await shootsFor(site, signedIn)).json()).shoots).toMatchObject([{ id: shoot.id }]);
  expect((await follow(site, url)).status).toBe(401);

  await shoot.act('booking.correct', { id, set: { phone: '213.555.0101' } });
  expect((await shootsFor(site, signedIn)).status).toBe(200);
  await shoot.act('booking.correct', { id, set: { phone: '213 555 0111' } });
  expect((await shootsFor(site, signedIn)).status).toBe(401);
  expect((await site.call(undefined, 'POST', '/auth/code', { phone: INES })).body.code).toBe('not_invited');
  expect(await noticesOf(site, 'owner')).toMatchObject([{ title: 'A shooter needs a new invitation' }]);
  await invite('text');
  expect((await follow(site, linkIn(await sms.latestTo('+12135550111')))).body.members).toMatchObject([
    { id: shooterId, role: 'shooter' },
  ]);
  expect((await withALane(site, { phone: '(213) 555-0111' })).shooterId).toBe(shooterId);
});

test('an invitation signs in by mail or by hand, and not once its member is removed', async ({ site }) => {
  const { shoot, shooterId, invite } = await withALane(site, { email: emailOf('Ines') });
  const byHand = (id) => site.call('owner', 'POST', `/shoots/${shoot.id}/shooters/${id}/invitation-link`);
  expect([(await byHand(shooterId)).status, (await byHand(MEMBERS.producer.id)).status]).toEqual([404, 404]);
  await invite('mail');
  expect((await follow(site, /\S+#link=\S+/.exec((await site.mailTo(emailOf('Ines'))).text)[0])).body.email).toBe(
    emailOf('Ines'),
  );
  const [first, second] = [(await byHand(shooterId)).body.url, (await byHand(shooterId)).body.url];
  expect((await follow(site, first)).status).toBe(200);
  await site.act('member.remove', { id: shooterId });
  await invite('hand');
  expect((await follow(site, second)).status).toBe(401);
});

test('an invitation to an email that is then corrected in the project lets nobody in', async ({ site }) => {
  const { shoot, shooterId, invite } = await withALane(site, { email: emailOf('Inez') });
  const linkTo = async (name) => /\S+#link=\S+/.exec((await site.mailTo(emailOf(name))).text)[0];
  await invite('mail');
  const strangers = await linkTo('Inez');
  const id = (await shoot.day()).person('Ines').personId;
  await shoot.act('person.correct', { id, set: { email: emailOf('Ines') } });
  expect((await shootsFor(site, await follow(site, strangers))).status).toBe(401);
  expect((await site.call(undefined, 'POST', '/auth/code', { email: emailOf('Inez') })).body.code).toBe('not_invited');
  await invite('mail');
  expect((await follow(site, await linkTo('Ines'))).body.members).toMatchObject([{ id: shooterId }]);
});

test('someone who became a member meanwhile takes over their lane', async ({ site }) => {
  const { shoot, invite } = await withALane(site, { email: emailOf('Ines') });
  const memberId = randomUUID();
  await site.act('member.invite', { id: memberId, email: emailOf('Ines'), role: 'shooter' });
  await invite('mail');
  expect((await shoot.day()).shot('1B').shooterId).toBe(memberId);
});
