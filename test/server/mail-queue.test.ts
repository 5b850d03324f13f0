import { randomUUID } from 'node:crypto';
import { budgetMailProblem, recipients, releaseDetail, unsentMailOffer } from '@shootday/core';
import { retryMail } from '@shootday/server';
import { JobLane } from '../../apps/server/src/jobs/job-lane';
import { addressOf, crewOf, emailOf, FIVE_CALLS } from '../support/callsheets';
import { expect, test } from '../support/server-test';
import { signature, upload } from '../support/signing';
import { upTo } from '../support/up-to';

const titlesFor = async (site, who) =>
  (await site.call(who, 'GET', '/outbox')).body.records.notices?.map(({ title }) => title);

async function signRelease(site, shoot) {
  const [id, signer] = [
    randomUUID(),
    { signerName: 'Quilla', signerContact: emailOf('Quilla'), terms: 'Yes.', consent: true },
  ];
  await shoot.act('release.sign', { ...signer, id, signature: await upload(site, await signature()) });
  return async () => (await shoot.day()).releases.get(id);
}

test('when the account is refused partway, the rest wait with the reason, staff are told, and one tap sends them', async ({
  site,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  const statuses = async () => recipients(await shoot.day()).map(({ status }) => status);
  site.post.answer = (address) => ({ [emailOf('Ines')]: 0, [emailOf('Tom')]: 550 })[address] ?? 530;
  await shoot.act('callsheet.send', { message: 'Bring boots' });
  await site.mails();
  expect(await statuses()).toEqual(['sent', 'failed', 'waiting', 'waiting', 'waiting']);
  expect(unsentMailOffer(await shoot.day())).toEqual({
    label: 'Try 4 mails again now',
    reason: expect.stringContaining('530'),
  });
  expect(await titlesFor(site, 'ad')).toEqual([expect.stringMatching(/held up|did not go/)]);

  await site.stop();
  site.post.answer = () => undefined;
  await site.database.jobs.updateMany({}, { $set: { dueAt: new Date(site.now() + 300_000) } });
  await site.startAgain();
  await Promise.all([shoot.act('callsheet.retry'), shoot.act('callsheet.retry', {}, { by: 'secondAd' })]);
  await site.mails();
  expect(await statuses()).toEqual(Array(5).fill('sent'));
  expect(await retryMail(site.database)).toBe(3);
  const mails = await site.mails();
  expect(mails).toHaveLength(5);
  for (const { subject, text } of mails)
    expect([subject, text]).toEqual([mails[0].subject, expect.stringContaining('Bring boots')]);
});

test('a report, a release’s copy, an invitation and a test wait with their reason too, and each goes once', async ({
  site,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  const id = randomUUID();
  site.post.answer = () => 553;
  const release = await signRelease(site, shoot);
  await site.act('member.invite', { id, email: emailOf('New'), role: 'ad' });
  await shoot.act('callsheet.sendTest');
  await shoot.act('shoot.lock', { overrideWarnings: true, sendTo: [emailOf('Office')] }, { by: 'producer' });
  await site.mails();
  const member = async () =>
    (await site.call('owner', 'GET', '/workspace')).body.records.members.find((each) => each.id === id);
  const [report] = (await shoot.day()).wrapReports.all();
  const waiting = { status: 'waiting', reason: expect.stringContaining('553') };
  expect([report.deliveries[0], (await member()).invitationProblem]).toMatchObject([waiting, waiting]);
  expect(releaseDetail(await shoot.day(), await release())).toContain('Still trying: 553');
  expect(await titlesFor(site, 'ad')).toContain('Your test has not gone');
  expect(await titlesFor(site, 'owner')).toContain('An invitation has not gone');
  expect((await titlesFor(site, 'producer')).sort()).toEqual([
    'A release needs attention',
    'A wrap report has not gone',
  ]);

  await site.stop();
  site.post.answer = () => undefined;
  await site.database.jobs.updateMany({}, { $set: { dueAt: new Date(site.now() + 300_000) } });
  await site.startAgain();
  await site.act('member.inviteAgain', { id });
  await shoot.act('release.sendCopy', { id: (await release()).id, email: emailOf('Quilla') });
  await shoot.act('wrapReport.send', { id: report.id, to: emailOf('Office'), copy: 'full' }, { by: 'producer' });
  expect(await site.mails()).toHaveLength(3);
  await retryMail(site.database);
  expect((await site.mails()).map(addressOf).sort()).toEqual(['Ad', 'New', 'Office', 'Quilla'].map(emailOf));
  expect([(await member()).invitationProblem, (await release()).holdUp]).toEqual([undefined, undefined]);
});

test('a budget request’s mail shows why it has not gone, tells who asked, and goes again only where it is owed', async ({
  site,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  const [id, categoryId] = [randomUUID(), randomUUID()];
  const problem = async () => budgetMailProblem((await shoot.day()).budgetChanges.get(id));
  await shoot.act('budgetCategory.add', { id: categoryId, name: 'Catering', planned: 100 }, { by: 'producer' });
  site.post.answer = (address) => (address === emailOf('Owner') ? undefined : 530);
  await shoot.act('budgetChange.request', { id, categoryId, amount: 50, reason: 'Second meal' });
  await site.mails();
  expect(await problem()).toContain('530');
  expect(await titlesFor(site, 'ad')).toEqual(['Your request’s mail has not gone']);

  await site.stop();
  site.post.answer = () => undefined;
  await site.database.jobs.updateMany({}, { $set: { dueAt: new Date(site.now() + 300_000) } });
  await site.startAgain();
  await Promise.all(['ad', 'secondAd'].map((by) => shoot.act('budgetChange.mailAgain', { id }, { by })));
  expect(await site.mails()).toHaveLength(2);
  expect(await retryMail(site.database)).toBe(1);
  expect((await site.mails()).map(addressOf)).toEqual(['Owner', 'Producer'].map(emailOf));
  expect(await problem()).toBeUndefined();
});

test('while the mail server hangs a release is sealed and a sign-in code goes, and a call-off then goes ahead of a crew’s callsheets', async ({
  site,
}) => {
  const [small, large] = [
    await site.plan({ ...FIVE_CALLS, people: FIVE_CALLS.people.slice(0, 1) }),
    await site.plan(crewOf(30)),
  ];
  await small.act('callsheet.send');
  (await site.mails()).length = 0;

  let answer;
  const hanging = new Promise((resolve) => {
    answer = resolve;
  });
  site.post.answer = (address) => (address === emailOf('Owner') ? undefined : hanging);
  try {
    await large.act('callsheet.send');
    const release = await signRelease(site, small);
    await expect.poll(async () => (await release()).pdfKey, { timeout: 45_000 }).toBeDefined();
    await small.act('callsheet.callOff');
    expect((await site.call(undefined, 'POST', '/auth/code', { email: emailOf('Owner') })).status).toBe(204);
  } finally {
    answer();
  }
  const order = (await site.mails()).map(addressOf);
  expect(order).toHaveLength(33);
  // Six were already in hand, on three connections.
  expect(order.indexOf(emailOf('Ines'))).toBeLessThan(12);
  expect(order.indexOf(emailOf('Owner'))).toBe(0);
});

test('jobs are taken urgent first, then by workspace in turn, and a small send does not wait for a large one', async ({
  site,
}) => {
  const { jobs } = site.database;
  const queued = (workspaceId, name, count, more) =>
    upTo(count).map((position) => ({
      _id: name + position,
      kind: 'test',
      workspaceId,
      position,
      dueAt: new Date(0),
      ...more,
    }));
  await jobs.insertMany([
    ...queued('a', 'large', 4),
    ...queued('a', 'small', 1, { dueAt: new Date(1) }),
    ...queued('b', 'other', 2),
    ...queued('c', 'urgent', 2, { urgent: true }),
  ]);
  const lane = new JobLane(jobs, { kind: 'test' }, 1);
  const taken = await Promise.all(upTo(10).map(() => lane.lease(10, 1000)));
  expect(taken.map((job) => job?._id).join(' ')).toBe(
    'urgent0 urgent1 large0 other0 small0 other1 large1 large2 large3 ',
  );
});
