import { symlink } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { smtpMailer } from '@shootday/server';
import { expect, test } from '../support/server-test';

test('a worker whose file is missing fails its mail, and sends the next once the file is back', async ({
  site,
  folder,
  onTestFinished,
}) => {
  const mailer = smtpMailer({ url: site.post.smtpUrl, from: 'shootday@example.test' }, join(folder, 'dist'));
  onTestFinished(mailer.close);
  const mail = { to: 'ines@example.test', subject: 'After the upgrade', text: 'Hello', html: 'Hello' };

  await expect(mailer.send(mail)).rejects.toThrow();
  await symlink(resolve('dist'), join(folder, 'dist'));
  await mailer.send(mail);
  expect((await site.mailTo(mail.to)).subject).toBe(mail.subject);
});
