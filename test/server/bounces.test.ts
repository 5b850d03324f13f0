import { recipients } from '@shootday/core';
import imapkit from 'imapkit';
import { readBounces } from '../../apps/server/src/mail/bounces';
import { addressOf, emailOf, FIVE_CALLS } from '../support/callsheets';
import { freePort } from '../support/free-port';
import { test as base, expect } from '../support/server-test';

const test = base.extend({
  async mailbox({ site }, use) {
    const [server, port] = [imapkit(), await freePort()];
    await server.start(port, '127.0.0.1');
    await use({
      control: server.control,
      read: (password = 'testpass') =>
        readBounces(site.server.services, `imap://testuser:${password}@127.0.0.1:${port}`),
      receive: (...lines) => server.control.addMessage('INBOX', { raw: `${lines.join('\r\n')}\r\n` }),
    });
    await server.stop();
  },
});

/** As RFC 3464 has it. */
const report = (mail, action, status) => [
  'From: MAILER-DAEMON@mail.example.test',
  'Content-Type: multipart/report; report-type=delivery-status; boundary=part',
  '\r\n--part\r\n\r\nWe are sorry.\r\n--part\r\nContent-Type: message/delivery-status\r\n',
  'Reporting-MTA: dns; mail.example.test\r\n',
  `Final-Recipient: rfc822; ${addressOf(mail)}\r\nAction: ${action}\r\nStatus: ${status}`,
  `Diagnostic-Code: smtp; ${status} The mailbox\r\n  is full\r\n`,
  `--part\r\nContent-Type: text/rfc822-headers\r\n\r\nMessage-ID: ${mail.messageId}\r\n--part--`,
];

test('a late bounce fails that person with its reason and tells staff once, and the mailbox is left as it was', async ({
  site,
  mailbox,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  await mailbox.read();
  await shoot.act('callsheet.send');
  await site.mails();
  const [ines, tom, noor, kit, lou] = await Promise.all(FIVE_CALLS.people.map(([name]) => site.mailTo(emailOf(name))));
  await shoot.act('booking.correct', { id: (await shoot.day()).person('Lou').id, set: { email: emailOf('Louise') } });
  await shoot.act('callsheet.send');
  await site.mails();
  mailbox.receive(...report(tom, 'delayed', '5.2.2'));
  mailbox.receive(
    'From: postmaster@example.test',
    `In-Reply-To: ${noor.messageId}`,
    '',
    'Action: failed to find parking',
  );
  mailbox.receive(`X-Failed-Recipients: ${emailOf('Kit')}`, '', `Message-ID: ${kit.messageId}`);
  mailbox.receive(...report(lou, 'failed', '5.1.1'));
  await mailbox.read();
  mailbox.receive(...report(ines, 'failed', '4.2.2'));
  const untouched = mailbox.control.listMessages('INBOX');
  await mailbox.read();

  const people = recipients(await shoot.day());
  expect(people.map(({ status }) => status)).toEqual(['failed', 'sent', 'sent', 'failed', 'sent']);
  expect(people[0].send.failure).toBe('It bounced: 4.2.2 The mailbox is full');
  const notices = async () => (await site.call('ad', 'GET', '/outbox')).body.records.notices;
  const told = await notices();
  expect(told.map(({ title }) => title).sort()).toEqual(['The mail to Ines bounced', 'The mail to Kit bounced']);
  await site.database.mailboxes.deleteMany({});
  await mailbox.read();
  await mailbox.read();
  expect([await notices(), mailbox.control.listMessages('INBOX')]).toEqual([told, untouched]);
  await expect(mailbox.read('wrong')).rejects.toThrow('The mailbox said');
});

test('a wrap report’s bounce shows beside its reader', async ({ site, mailbox }) => {
  const shoot = await site.plan(FIVE_CALLS);
  await shoot.act('shoot.lock', { overrideWarnings: true, sendTo: [emailOf('Office')] }, { by: 'producer' });
  mailbox.receive(...report((await site.mails())[0], 'failed', '5.2.2'));
  await mailbox.read();
  expect((await shoot.day()).wrapReports.all()[0].deliveries).toMatchObject([
    { status: 'failed', reason: expect.stringContaining('is full') },
  ]);
});
