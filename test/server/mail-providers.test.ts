import { resolve } from 'node:path';
import { smtpMailer } from '@shootday/server';
import { test as base, expect } from 'vitest';
import { startSmtpSink } from '../../apps/cli/dev/inbox/smtp-sink';
import { needsTls } from '../../apps/server/src/mail/smtp-mailer';
import { upTo } from '../support/up-to';

const MAIL = { to: 'ines@example.test', subject: 'Hello', text: 'Hello', html: 'Hello' };

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: vitest reads a fixture's needs from this pattern
  async provider({}, use) {
    const opened = [];
    await use(async ({ receive = async () => {}, account = () => ({}), ...options }) => {
      const sink = await startSmtpSink(receive, options);
      const mailer = smtpMailer(
        { url: sink.smtpUrl, from: 'a@example.test', ...account(sink.smtpUrl) },
        resolve('dist'),
      );
      opened.push(mailer, sink);
      return mailer;
    });
    for (const each of opened) await each.close();
  },
});

test('a fault of the sender’s account is tried again, and one of the recipient or the message is not', async ({
  provider,
}) => {
  const REPLIES = [
    ['onRcptTo', '550 5.4.5 Daily user sending limit exceeded', false],
    ['onData', '550 5.4.5 Quota used up', false],
    ['onData', '554 5.2.0 STOREDRV.Submission.Exception:SubmissionQuotaExceededException', false],
    ['onData', '554 Message rejected: Email address is not verified', false],
    ['onMailFrom', '530 5.7.0 Must issue a STARTTLS command first', false],
    ['onMailFrom', '550 Not allowed', false],
    ['onRcptTo', '530 Log in first', false],
    ['onRcptTo', '553 5.7.1 <a@example.test>: not owned by user', false],
    ['onRcptTo', '553 That domain is not in my list', false],
    ['onRcptTo', '451 4.3.0 Try later', false],
    ['onRcptTo', '550 5.1.1 <relay@example.test>: User unknown', true],
    ['onRcptTo', '550 5.1.1 User unknown in relay recipient table', true],
    ['onRcptTo', '550 Relay not permitted', false],
    ['onRcptTo', '553 5.1.3 Not a valid address', true],
    ['onRcptTo', '552 5.2.2 Mailbox over quota', true],
    ['onRcptTo', '550 No such user', true],
    ['onData', '552 5.3.4 Message too big', true],
  ];
  let current;
  const errorAt = (stage) =>
    stage === current[0]
      ? Object.assign(new Error(current[1].slice(4)), { responseCode: Number(current[1].slice(0, 3)) })
      : undefined;
  const mailer = await provider({
    onMailFrom: (_, __, done) => done(errorAt('onMailFrom')),
    onRcptTo: (_, __, done) => done(errorAt('onRcptTo')),
    onData: (stream, _, done) => stream.resume().on('end', () => done(errorAt('onData'))),
  });
  for (current of REPLIES) {
    const { reason, refused } = await mailer.send(MAIL).catch((failure) => failure);
    expect.soft([current[0], reason, refused]).toEqual(current);
  }
});

test.for([
  [3, ''],
  [5, '?maxConnections=5'],
])('a cold mailer sends %i at once, on no more connections than that', async ([limit, query], { provider }) => {
  let connections = 0;
  const held = [];
  const mailer = await provider({
    account: (url) => ({ url: url + query }),
    onConnect(_, done) {
      connections += 1;
      done();
    },
    receive: () =>
      new Promise((accept) => {
        if (held.push(accept) >= limit) for (const release of held) release();
      }),
  });
  await Promise.all(upTo(12).map(() => mailer.send(MAIL)));
  expect([connections, held.length]).toEqual([limit, 12]);
});

test('a password that would leave this computer is sent only over TLS', async ({ provider }) => {
  const urls = [
    'smtp://a:b@mail.example.test',
    'smtp://a:b@127.0.0.1.example.test',
    'smtp://a:b@127.0.0.1',
    'smtp://a:b@[::1]',
    'smtp://relay.example.test',
  ];
  expect(urls.map(needsTls)).toEqual([true, true, false, false, false]);

  const passwords = [];
  const mailer = await provider({
    account: (url) => ({ url: url.replace('//', '//user:secret@'), requireTls: true }),
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    onAuth: ({ password }, _, done) => done(null, { user: passwords.push(password) }),
  });
  await expect(mailer.verify()).rejects.toThrow('STARTTLS');
  expect(await mailer.send(MAIL).catch(({ reason }) => reason)).toContain('password was not sent');
  expect(passwords).toEqual([]);
});

test('a refused login is not repeated for each mail, though a sign-in code still tries it', async ({ provider }) => {
  let [logins, locked] = [0, true];
  const mailer = await provider({
    account: (url) => ({ url: url.replace('//', '//user:secret@') }),
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    onAuth(_, __, done) {
      logins += 1;
      done(locked ? new Error('Account locked') : null, { user: 'user' });
    },
  });
  for (const _ of upTo(20)) {
    const { reason, refused } = await mailer.send(MAIL).catch((failure) => failure);
    expect([reason, refused]).toEqual(['535 Account locked', false]);
  }
  expect(logins).toBe(1);

  locked = false;
  await mailer.send({ ...MAIL, interactive: true });
  await expect(mailer.send(MAIL)).resolves.toBeUndefined();
});
