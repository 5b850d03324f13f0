import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type BrowserContextOptions, chromium, type Page } from '@playwright/test';
import { execa } from 'execa';
import getPort from 'get-port';
import sharp, { type Sharp } from 'sharp';
import { spaceOutClicks } from './space-out-clicks';
import { chromiumOnPath } from './test-tools';

type Open = (path: string, device: BrowserContextOptions) => Promise<Page>;

const PHONE = { width: 390, height: 844 };
const DESK = { width: 1360, height: 750 };
const EMAIL = 'producer@demo.test';
const FOLDER = 'docs/pictures';
const SCALE = 1.5;
const GAP = 30;

// The samples are placed around the clock. At this moment the commercial is in Los Angeles, on its own call times.
const MOMENT = Date.parse(`${new Date().getFullYear() + 1}-10-14T11:40:00-07:00`);
const SET_THE_CLOCK = `const now = Date.now; Date.now = () => now() + ${MOMENT - Date.now()};`;

const PHONE_SCREENS = [
  { shoot: /Kite.*Day 1/, tab: 'Schedule', shows: 'Basement' },
  { shoot: /Kite.*Day 1/, tab: 'On Set', shows: 'Roll take', colorScheme: 'dark' as const },
  { shoot: /Kite.*Day 1/, tab: 'Schedule', sheet: 'Save the day', shows: 'Best plan' },
  { shoot: /Kite.*Day 1/, tab: 'Callsheet', shows: 'Kaia Farrowby' },
  { shoot: /wedding/, tab: 'Shots', shows: 'Shooters' },
];

async function pictureOf(page: Page, shows: string): Promise<Buffer> {
  await page.getByText(shows).filter({ visible: true }).first().waitFor();
  await page.waitForLoadState('networkidle');
  return page.screenshot({ animations: 'disabled' });
}

/** Rounds the corners and rules the edge, so that it stands out on a light page or a dark one. */
async function framed(picture: Buffer, radius: number): Promise<Sharp> {
  const { width, height } = await sharp(picture).metadata();
  const outline = (paint: string): Buffer =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}" ${paint}/></svg>`,
    );
  return sharp(picture).composite([
    { input: outline('fill="none" stroke="#8b909a" stroke-width="4"') },
    { input: outline(''), blend: 'dest-in' },
  ]);
}

async function phones(open: Open): Promise<Sharp> {
  const pitch = PHONE.width * SCALE + GAP;
  const screens = [];
  for (const [index, { shoot, tab, sheet, shows, colorScheme }] of PHONE_SCREENS.entries()) {
    const page = await open('/app/', { viewport: PHONE, isMobile: true, colorScheme });
    await page.getByRole('button', { name: shoot }).click();
    await page.getByRole('tab', { name: tab }).click();
    if (sheet) await page.getByRole('button', { name: sheet }).click();
    const screen = await framed(await pictureOf(page, shows), 30);
    screens.push({ input: await screen.toBuffer(), left: index * pitch, top: 0 });
  }
  const size = { width: screens.length * pitch - GAP, height: PHONE.height * SCALE };
  return sharp({ create: { ...size, channels: 4, background: 'transparent' } }).composite(screens);
}

function planner(
  shows: string,
  go?: (page: Page) => Promise<void>,
  colorScheme?: 'dark',
): (open: Open) => Promise<Sharp> {
  return async (open) => {
    const page = await open('/plan/', { viewport: DESK, colorScheme });
    await go?.(page);
    await page.mouse.move(0, 0);
    return framed(await pictureOf(page, shows), 12);
  };
}

const PICTURES = {
  phone: phones,
  home: planner('Needs you'),
  planner: planner('Basement', (page) =>
    page.getByRole('main').getByRole('link', { name: 'Morning Kite' }).first().click(),
  ),
  stripboard: planner(
    'Unscheduled',
    async (page) => {
      await page.getByRole('navigation').getByRole('link', { name: 'The Last Ferry' }).click();
      await page.getByRole('tab', { name: 'Schedule' }).click();
    },
    'dark',
  ),
};

const [data, port] = await Promise.all([mkdtemp(join(tmpdir(), 'shootday-')), getPort({ host: '127.0.0.1' })]);
const baseURL = `http://localhost:${port}`;
const clock = `data:text/javascript,${encodeURIComponent(SET_THE_CLOCK)}`;

async function signIn(): Promise<BrowserContextOptions['storageState']> {
  const { stdout } = await execa`node --import ${clock} bin/shootday.js code ${EMAIL} --data ${data}`;
  const reply = await fetch(`${baseURL}/auth/token`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: EMAIL, code: /\d{8}/.exec(stdout)?.[0] }),
  });
  const signedIn = await reply.json();
  const value = JSON.stringify({ ...signedIn, serverUrl: baseURL, workspaceId: signedIn.members[0].workspaceId });
  return { cookies: [], origins: [{ origin: baseURL, localStorage: [{ name: 'shootday.session', value }] }] };
}

const browser = await chromium.launch({ executablePath: chromiumOnPath() });
const server = execa`node --import ${clock} bin/shootday.js start --demo --data ${data} --port ${port}`;
try {
  await new Promise((ready, fail) => {
    server.stdout.on('data', (printed) => String(printed).includes('Shootday is running') && ready(printed));
    server.catch(fail);
  });
  const storageState = await signIn();
  const open: Open = async (path, device) => {
    const page = await browser.newPage({ ...device, baseURL, storageState, deviceScaleFactor: SCALE, locale: 'en-GB' });
    await page.addInitScript(spaceOutClicks);
    await page.goto(path);
    return page;
  };
  await mkdir(FOLDER, { recursive: true });
  for (const [name, draw] of Object.entries(PICTURES)) {
    const { size } = await (await draw(open)).png({ palette: true }).toFile(`${FOLDER}/${name}.png`);
    console.log(`${FOLDER}/${name}.png, ${Math.round(size / 1000)} KB`);
  }
} finally {
  server.kill('SIGINT');
  await Promise.allSettled([browser.close(), server]);
  await rm(data, { recursive: true });
}
