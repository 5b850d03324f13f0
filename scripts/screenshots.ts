import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Browser, chromium } from '@playwright/test';
import { execa } from 'execa';
import getPort from 'get-port';
import sharp from 'sharp';
import { PICTURES, type Site } from './pictures';
import { spaceOutClicks } from './space-out-clicks';
import { chromiumOnPath } from './test-tools';

const EMAIL = 'producer@demo.test';
const FOLDER = 'docs/pictures';

// The samples are placed around the clock. At this moment the commercial is in Los Angeles, on its own call times.
const MOMENT = Date.parse(`${new Date().getFullYear() + 1}-10-14T11:40:00-07:00`);
// The clock runs slow, so that every picture shows the same minute.
const SET_THE_CLOCK = `const now = Date.now; Date.now = () => ${MOMENT} + Math.round((now() - ${Date.now()}) / 10);`;

const [data, port] = await Promise.all([mkdtemp(join(tmpdir(), 'shootday-')), getPort({ host: '127.0.0.1' })]);
const baseURL = `http://localhost:${port}`;
const clock = `data:text/javascript,${encodeURIComponent(SET_THE_CLOCK)}`;

async function signIn(browser: Browser): Promise<Site> {
  const { stdout } = await execa`node --import ${clock} bin/shootday.js code ${EMAIL} --data ${data}`;
  const reply = await fetch(`${baseURL}/auth/token`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: EMAIL, code: /\d{8}/.exec(stdout)?.[0] }),
  });
  const signedIn = await reply.json();
  const value = JSON.stringify({ ...signedIn, serverUrl: baseURL, workspaceId: signedIn.members[0].workspaceId });
  const storageState = {
    cookies: [],
    origins: [{ origin: baseURL, localStorage: [{ name: 'shootday.session', value }] }],
  };
  return {
    get: (path) => fetch(new URL(path, baseURL), { headers: { authorization: `Bearer ${signedIn.token}` } }),
    async open(path, device) {
      const page = await browser.newPage({ ...device, baseURL, storageState, locale: 'en-GB' });
      await page.addInitScript(spaceOutClicks);
      await page.goto(path);
      return page;
    },
  };
}

const browser = await chromium.launch({ executablePath: chromiumOnPath() });
const server = execa`node --import ${clock} bin/shootday.js start --demo --data ${data} --port ${port}`;
try {
  await new Promise((ready, fail) => {
    server.stdout.on('data', (printed) => String(printed).includes('Shootday is running') && ready(printed));
    server.catch(fail);
  });
  const site = await signIn(browser);
  await mkdir(FOLDER, { recursive: true });
  for (const [name, draw] of Object.entries(PICTURES)) {
    const { size } = await sharp(await draw(site))
      .png({ palette: true, quality: 80, dither: 0 })
      .toFile(`${FOLDER}/${name}.png`);
    console.log(`${FOLDER}/${name}.png, ${Math.round(size / 1000)} KB`);
  }
} finally {
  server.kill('SIGINT');
  await Promise.allSettled([browser.close(), server]);
  await rm(data, { recursive: true });
}
