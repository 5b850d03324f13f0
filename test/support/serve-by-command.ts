import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Keys } from '@shootday/server';
import { startCommand } from './command';
import { freePort } from './free-port';
import { startSite } from './site';

const SECRET = 'a secret for the tests';

/** The usual site on the real clock, with keys that a command can share. */
export function startSiteForCommand(name) {
  return startSite({ name, now: Date.now(), keys: new Keys(SECRET) });
}

/** Serves that site's database with `shootday start`. */
export async function serveByCommand(site, folder, wantedPort, env = {}) {
  const port = wantedPort ?? (await freePort());
  await mkdir(join(folder, 'keys'));
  await writeFile(join(folder, 'keys/server'), SECRET);
  return startCommand(folder, [], {
    port,
    env: {
      MONGODB_URL: process.env.TEST_MONGODB_URL.replace(/\/\w*\?/, `/${site.database.db.databaseName}?`),
      SMTP_URL: site.post.smtpUrl,
      MAIL_FROM: 'shootday@example.test',
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      ...env,
    },
  });
}
