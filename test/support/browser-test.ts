import { test as base } from '@playwright/test';
import { toMs } from '@shootday/core';
import { startSite } from './site';

export { expect } from '@playwright/test';

// Neither device is in a shoot's time zone, so a time that is not set time shows up as wrong.
export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'America/New_York',
};
export const DESK = { viewport: { width: 1360, height: 860 }, locale: 'en-GB', timezoneId: 'Europe/London' };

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
        ...options,
        baseURL: site.url,
        storageState: { cookies: [], origins: [{ origin: site.url, localStorage }] },
      });
      contexts.push(context);
      context.on('weberror', (error) => errors.push(error.error()));
      await context.clock.install({ time: site.now() });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    }
    await use({ open, contexts });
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
      // A second past it, so that a device a little behind the server has reached it too.
      const to = toMs(moment) + 1000;
      const ahead = to - site.now();
      site.setTime(to);
      await Promise.all(devices.contexts.map((context) => context.clock.fastForward(ahead)));
    }),
});

/** A button whose name is, or starts with, this text. */
export function button(scope, name) {
  return scope.getByRole('button', {
    name: typeof name === 'string' ? new RegExp(`^${name.replace(/[^\w ]/g, '\\$&')}(?!\\w)`) : name,
  });
}

export function tap(scope, name) {
  return button(scope, name).click();
}

/** Text that is on screen. The phone app keeps hidden screens in the page. */
export function text(scope, content) {
  return scope.getByText(content).filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Taps Roll or Cut, after the time in which a second tap is ignored. */
export async function slate(page, name) {
  await page.clock.fastForward(750);
  await tap(page, name);
}
