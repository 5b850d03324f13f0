import type { BrowserContextOptions, Locator, Page } from '@playwright/test';
import { execa } from 'execa';
import sharp from 'sharp';
import { pressFaded } from './press-faded';

/** A server with the sample shoots, as their producer sees it. */
export interface Site {
  open(path: string, device: BrowserContextOptions): Promise<Page>;
  get(path: string): Promise<Response>;
}

type Draw = (site: Site) => Promise<Buffer>;
type Steps = (page: Page) => Promise<void>;

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5, isMobile: true };
const DESK = { viewport: { width: 1360, height: 750 }, deviceScaleFactor: 1.5 };
const GAP = 30;

const CREW_LIST = `Name,Job,Dept,Mobile,Call
Ines Okoro,Steadicam operator,Camera,+1 213 555 0171,7a
Tomas Rell,Crane operator,Grip,+1 213 555 0172,6:30
Edda Northway,Director,Production,+1 213 555 0101,7:00
Wen Adair,Animal trainer,Art,+1 213 555 0173,after lunch
`;

async function pictureOf(page: Page, shows: string, part: Page | Locator = page): Promise<Buffer> {
  await page.getByText(shows).filter({ visible: true }).first().waitFor();
  await page.waitForLoadState('networkidle');
  await page.getByRole('img', { name: 'not on this phone yet' }).first().waitFor({ state: 'hidden' });
  await pressFaded(page);
  const picture = await part.screenshot({ animations: 'disabled' });
  await page.close();
  return picture;
}

/** Rounds the corners and rules the edge, so that it stands out on a light page or a dark one. */
async function framed(picture: Buffer, radius: number): Promise<Buffer> {
  const { width, height } = await sharp(picture).metadata();
  const outline = (paint: string): Buffer =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}" ${paint}/></svg>`,
    );
  return sharp(picture)
    .composite([
      { input: outline('fill="none" stroke="#8b909a" stroke-width="4"') },
      { input: outline(''), blend: 'dest-in' },
    ])
    .png()
    .toBuffer();
}

/** The pictures must be of one size. */
function sideBySide(...draws: Draw[]): Draw {
  return async (site) => {
    const pictures = [];
    for (const draw of draws) pictures.push(await draw(site));
    const { width, height } = await sharp(pictures[0]).metadata();
    const pitch = width + GAP;
    return sharp({ create: { width: pictures.length * pitch - GAP, height, channels: 4, background: 'transparent' } })
      .composite(pictures.map((input, index) => ({ input, left: index * pitch, top: 0 })))
      .png()
      .toBuffer();
  };
}

function phone(
  tab: string,
  shows: string,
  { shoot = /Kite.*Day 1/, sheet, colorScheme }: { shoot?: RegExp; sheet?: string; colorScheme?: 'dark' } = {},
): Draw {
  return async ({ open }) => {
    const page = await open('/app/', { ...PHONE, colorScheme });
    await page.getByRole('button', { name: shoot }).click();
    await page.getByRole('tab', { name: tab }).click();
    if (sheet) await page.getByRole('button', { name: sheet }).click();
    return framed(await pictureOf(page, shows), 30);
  };
}

function planner(shows: string, steps?: Steps, colorScheme?: 'dark'): Draw {
  return async ({ open }) => {
    const page = await open('/plan/', { ...DESK, colorScheme });
    await steps?.(page);
    await page.mouse.move(0, 0);
    return framed(await pictureOf(page, shows), 12);
  };
}

async function openToday(page: Page, name: string, view: string): Promise<void> {
  const link = await page.getByRole('main').getByRole('link', { name }).first().getAttribute('href');
  await page.goto(`/plan/shoots/${link?.split('/')[3]}/${view}`);
}

/** The first page of a PDF about the commercial's first day. */
function paper(fetchPdf: (get: Site['get'], shootId: string) => Promise<Response>): Draw {
  return async ({ get }) => {
    const { shoots } = await (await get('/shoots')).json();
    const { id } = shoots.find(
      ({ title, status }: Record<string, string>) => title === 'Morning Kite commercial' && status === 'live',
    );
    const input = new Uint8Array(await (await fetchPdf(get, id)).arrayBuffer());
    const { stdout } = await execa({ input, encoding: 'buffer' })`pdftoppm -png -r 100 -singlefile -`;
    return framed(Buffer.from(stdout), 0);
  };
}

const onSet = phone('On Set', 'Roll take', { colorScheme: 'dark' });
const saveTheDay = phone('Schedule', 'Best plan', { sheet: 'Save the day' });

export const PICTURES: Record<string, Draw> = {
  phone: sideBySide(
    phone('Schedule', 'Basement'),
    onSet,
    saveTheDay,
    phone('Callsheet', 'Kaia Farrowby'),
    phone('Shots', 'Shooters', { shoot: /wedding/ }),
  ),
  'save-the-day': sideBySide(onSet, saveTheDay),
  home: planner('Needs you'),
  planner: planner('Basement', (page) => openToday(page, 'Morning Kite', 'schedule')),
  budget: planner('Spent', (page) => openToday(page, 'Morning Kite', 'budget')),
  footage: planner('Cards read', (page) => openToday(page, 'Morning Kite', 'footage')),
  coverage: planner('Spread evenly', (page) => openToday(page, 'wedding', 'coverage')),
  async import({ open }) {
    const page = await open('/plan/', DESK);
    await openToday(page, 'Morning Kite', 'people');
    await page.getByRole('button', { name: 'Import', exact: true }).last().click();
    await page
      .getByLabel('File to import')
      .setInputFiles({ name: 'crew.csv', mimeType: 'text/csv', buffer: Buffer.from(CREW_LIST) });
    return framed(await pictureOf(page, 'Another file', page.getByRole('dialog')), 12);
  },
  stripboard: planner(
    'Unscheduled',
    async (page) => {
      await page.getByRole('navigation').getByRole('link', { name: 'The Last Ferry' }).click();
      await page.getByRole('tab', { name: 'Schedule' }).click();
    },
    'dark',
  ),
  callsheet: paper(async (get, id) => get((await (await get(`/shoots/${id}/callsheet/pdf`)).json()).url)),
  'wrap-report': paper((get, id) => get(`/shoots/${id}/wrap-preview.pdf`)),
};
