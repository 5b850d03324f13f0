import { readFile } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';
import { SERVER_TIME_HEADER, toMs } from '@shootday/core';
import { spaceOutClicks } from '../../scripts/space-out-clicks';
import { startSite } from './site';

export { expect };

// Neither device is in a shoot's time zone, so a time that is not set time shows up as wrong.
export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'America/New_York',
};
export const DESK = { viewport: { width: 1360, height: 860 }, locale: 'en-GB', timezoneId: 'Europe/London' };

function recordNotifications() {
  const prototype = window.ServiceWorkerRegistration?.prototype ?? {};
  const show = prototype.showNotification;
  prototype.showNotification = async function (title, options) {
    await show.call(this, title, options);
    localStorage.notified = JSON.stringify([...JSON.parse(localStorage.notified ?? '[]'), { title, ...options }]);
  };
}

/** The two clocks cannot move at the same instant, and a device must not measure one against the other in between. */
function hideServerTimeWhileMoving(header) {
  const send = fetch;
  window.clockMoves = { begun: 0, ended: 0 };
  window.fetch = async (...request) => {
    const { ended } = window.clockMoves;
    const reply = await send(...request);
    if (window.clockMoves.begun <= ended) return reply;
    return new Response(reply.status === 204 ? null : reply.body, {
      status: reply.status,
      headers: [...reply.headers].filter(([name]) => name !== header),
    });
  };
  window.WebSocket = class extends WebSocket {
    send(message) {
      this.ended = window.clockMoves.ended;
      super.send(message);
    }
    set onmessage(hear) {
      const hidden = (data) => data.replace(/"serverTime":\d+/, `"serverTime":${Date.now()}`);
      super.onmessage = ({ data }) => hear?.({ data: window.clockMoves.begun <= this.ended ? data : hidden(data) });
    }
  };
}

/** Every notification that the browser accepted from this device, across reloads. */
export function notificationsOf(page) {
  return page.evaluate(() => JSON.parse(localStorage.notified ?? '[]'));
}

export const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  async site({}, use) {
    const site = await startSite();
    await use(site);
    await site.close();
  },

  /** Each page is a separate device, on the server's clock. An error that a page throws fails the test. */
  async devices({ site, browser }, use) {
    const contexts = [];
    const errors = [];
    async function open(who, path, options) {
      const localStorage = who ? [{ name: 'shootday.session', value: JSON.stringify(await site.session(who)) }] : [];
      const context = await browser.newContext({
        reducedMotion: 'reduce',
        ...options,
        baseURL: site.url,
        storageState: { cookies: [], origins: [{ origin: site.url, localStorage }] },
      });
      contexts.push(context);
      context.on('weberror', (error) => errors.push(error.error()));
      // React only logs an error that a screen has contained.
      context.on('console', (line) => /^\w*Error: /.test(line.text()) && errors.push(new Error(line.text())));
      await context.clock.install({ time: site.now() });
      await context.addInitScript(recordNotifications);
      await context.addInitScript(spaceOutClicks);
      await context.addInitScript(hideServerTimeWhileMoving, SERVER_TIME_HEADER);
      const page = await context.newPage();
      // A sheet closes once its change is saved. Every step and assertion first waits for that.
      await page.addLocatorHandler(
        page.locator('[role=dialog] :is(div, form)[aria-busy=true]').first(),
        async () => {},
      );
      await page.goto(path);
      return page;
    }
    await use({ open, contexts, errors });
    await Promise.all(contexts.map((context) => context.close()));
    if (errors.length > 0) throw errors[0];
  },

  /** The phone app at a path, signed in as a key of MEMBERS, or as nobody. */
  phone: ({ devices }, use) =>
    use((who, path = '', options = {}) => devices.open(who, `/app/${path}`, { ...PHONE, ...options })),
  planner: ({ devices }, use) =>
    use((who, path = '', options = {}) => devices.open(who, `/plan/${path}`, { ...DESK, ...options })),
  /** Someone with no account, following a link on their own phone. */
  guest: ({ devices }, use) => use((url, options = {}) => devices.open(undefined, url, { ...PHONE, ...options })),

  /** Moves the server and every device on to a later moment. */
  waitUntil: ({ site, devices }, use) =>
    use(async (moment) => {
      const pages = devices.contexts.flatMap((context) => context.pages());
      const note = (stage) => Promise.all(pages.map((page) => page.evaluate(`clockMoves.${stage}++`)));
      await note('begun');
      // A second past it, so that a device a little behind the server has reached it too.
      const to = toMs(moment) + 1000;
      const ahead = to - site.now();
      site.setTime(to);
      await Promise.all(devices.contexts.map((context) => context.clock.fastForward(ahead)));
      await note('ended');
    }),
});

/** Loads a page and lets its first sync end. The last pull follows the socket's opening. */
export async function openSynced(page, path) {
  await Promise.all([page.waitForEvent('websocket'), page.goto(path, { waitUntil: 'networkidle' })]);
}

/** A button whose name is, or starts with, this text. */
export function button(scope, name) {
  return scope.getByRole('button', {
    name: typeof name === 'string' ? new RegExp(`^${name.replace(/[^\w ]/g, '\\$&')}(?!\\w)`) : name,
  });
}

/** A click alone fails at once on two matches, though one may be on a screen that is just going. */
export async function tap(scope, name) {
  await expect(button(scope, name)).toHaveCount(1);
  await button(scope, name).click();
}

/** Text that is on screen. The phone app keeps hidden screens in the page. */
export function text(scope, content) {
  return scope.getByText(content).filter({ visible: true });
}

/** In the planner a view may be under another tab, or in a menu, whose tooltip then lists it. */
export async function openTab(page, name) {
  const view = page.getByRole('tab', { name }).or(page.getByRole('menuitem', { name }));
  const holder = page.locator('[role=tab], [aria-haspopup=menu]').and(page.getByTitle(name));
  await view.or(holder).first().waitFor();
  if (!(await view.isVisible()) && (await holder.isVisible())) await holder.click();
  await view.click();
}

export function choose(scope, name) {
  return scope.getByRole('radio', { name }).click();
}

/** The bytes of the file that a button hands over. */
export async function downloaded(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, name)]);
  return readFile(await download.path());
}

/** Two taps on one spot, stamped 200 ms apart. The second lands on whatever is there once `meanwhile` has resolved. */
export async function doubleTap(control, meanwhile) {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await meanwhile?.();
  await page.evaluate('msBetweenClicks = 200');
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.evaluate('msBetweenClicks = 1000');
}
