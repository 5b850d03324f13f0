import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { step, toIso } from '@shootday/core';
import { expect } from 'vitest';
import { WebSocket } from 'ws';
import { emailOf, FIVE_CALLS, loadPage, pageOf } from '../support/callsheets';
import { test } from '../support/own-process';
import { MEMBERS } from '../support/plans';
import { signature, upload } from '../support/signing';

test('a day’s log at debug level is JSON lines with no token or personal detail, also when mail fails', async ({
  site,
}) => {
  const failing = { [emailOf('Tom')]: 550, [emailOf('Noor')]: 451, [MEMBERS.producer.email]: 550 };
  site.post.answer = (address) => failing[address];
  const shoot = await site.plan(FIVE_CALLS);
  const [categoryId, changeId] = [randomUUID(), randomUUID()];

  await site.call(undefined, 'POST', '/auth/code', { email: MEMBERS.ad.email });
  const [code] = /\d{8}/.exec((await site.mailTo(MEMBERS.ad.email)).subject);
  const { token } = (await site.call(undefined, 'POST', '/auth/token', { email: MEMBERS.ad.email, code })).body;
  expect((await site.call(undefined, 'POST', '/auth/code', { email: MEMBERS.producer.email })).status).toBe(503);

  await shoot.act('callsheet.send');
  const callPage = pageOf(await site.mailTo(emailOf('Ines')));
  await (await loadPage(callPage)).answer({ answer: 'decline', message: 'At the dentist' });
  await Promise.all([fetch(`${callPage}/mistyped`), fetch(`${callPage}%`), fetch(callPage, { method: 'DELETE' })]);
  await once(new WebSocket(callPage.replace('http', 'ws')), 'close');

  const signer = { signerName: 'Quilla Brandt', signerContact: emailOf('Tom'), terms: 'Yes.', consent: true };
  await shoot.act('release.sign', { ...signer, id: randomUUID(), signature: await upload(site, await signature()) });
  await shoot.act('budgetCategory.add', { id: categoryId, name: 'Catering' }, { by: 'owner' });
  await shoot.act('budgetChange.request', { id: changeId, categoryId, amount: 1, reason: 'Hattie', payer: 'client' });
  const links = [
    callPage,
    (await site.call('ad', 'POST', `/shoots/${shoot.id}/releases/${randomUUID()}/qr`)).body.url,
    (await site.call('owner', 'GET', `/budget-changes/${changeId}/client-link`)).body.url,
  ];
  await Promise.all(links.map((link) => fetch(link)));
  await site.call('owner', 'GET', '/personal-data?search=Quilla');
  await fetch(links[1], { method: 'POST', headers: { 'content-type': 'application/json' }, body: '{Quilla' });
  await site.call('owner', 'POST', `/budget-changes/${changeId}/decision`, { decision: 'approved' });
  await site.call('owner', 'POST', `/shoots/${shoot.id}/lock`);
  await site.mailTo(MEMBERS.owner.email, /wrap report/i);

  const { all, stderr } = await site.command.stop();
  const lines = all.replace(/\nShootday is running.*? {2}Data [^\n]*|Stopping…/gs, '').match(/.+/g);
  const messages = lines.map((line) => JSON.parse(line).msg);
  expect(stderr).toBe('');
  expect(messages).toEqual(
    expect.arrayContaining([
      'request completed',
      'could not send a sign-in code',
      'job will be retried',
      'job given up',
    ]),
  );
  const secrets = [token, `\\b${code}\\b`, ...links.map((link) => link.slice(-30))];
  const personal = new RegExp(
    [...secrets, 'eyJ|example\\.test|Ines|Noor|Quilla|Hattie|Müller|dentist|remoteAddress'].join('|'),
  );
  expect(lines.filter((line) => personal.test(line))).toEqual([]);
});

test('SIGTERM finishes the requests that were accepted, one of them half sent, and stores no other', async ({
  site,
}) => {
  const addContact = () => ({
    ...step('contact.add', { id: randomUUID(), personName: 'Ines' }),
    id: randomUUID(),
    at: toIso(site.now()),
  });
  const slow = request(`${site.url}/actions`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${(await site.session('ad')).token}` },
  });
  slow.write('{"actions":');

  const answered = [];
  const senders = Array.from({ length: 20 }, async () => {
    for (let result = await site.send('ad', addContact()); result?.status;) {
      answered.push(result);
      result = await site.send('ad', addContact()).catch(() => undefined);
    }
  });
  await expect.poll(() => answered.length).toBeGreaterThan(100);
  const stopped = site.command.stop('SIGTERM');
  await Promise.all(senders);

  slow.end(`${JSON.stringify([addContact()])}}`);
  answered.push(...(await json((await once(slow, 'response'))[0])).results);
  expect((await stopped).exitCode).toBe(0);
  expect(answered.filter(({ status }) => status !== 'applied')).toEqual([]);
  expect(await site.database.records('contacts').countDocuments()).toBe(answered.length);
});
