import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Keys } from '@shootday/server';
import { startCommand } from './command';
import { test as base } from './server-test';
import { startSite } from './site';

const SECRET = 'a secret for the tests';

export const test = base.extend({
  /** The usual site, served by `shootday start` at debug level with a 512 MB heap. Its clock is the real one. */
  async site({ folder }, use) {
    const site = await startSite({ now: Date.now(), keys: new Keys(SECRET) });
    await site.stop();
    await mkdir(join(folder, 'keys'));
    await writeFile(join(folder, 'keys/server'), SECRET);
    const env = {
      MONGODB_URL: process.env.TEST_MONGODB_URL.replace(/\/\w*\?/, `/${site.database.db.databaseName}?`),
      SMTP_URL: site.post.smtpUrl,
      MAIL_FROM: 'shootday@example.test',
      PUBLIC_URL: site.url,
      LOG_LEVEL: 'debug',
      NODE_OPTIONS: '--max-old-space-size=512',
    };
    const command = await startCommand(folder, [], { port: site.options.port, env });
    await use(Object.assign(site, { command }));
    await command.stop();
    await site.close();
  },
});
