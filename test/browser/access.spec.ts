import { test as base } from '@playwright/test';
import { pressFaded } from '../../scripts/press-faded';
import { button, choose, DESK, expect, openTab, PHONE, tap, text } from '../support/browser-test';
import { startDemo } from '../support/demo';
import { graveFaults } from '../support/planner-steps';
import { shownLink } from '../support/signing';

const test = base.extend({
  demo: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const demo = await startDemo();
      await use(demo);
      await demo.stop();
    },
    { scope: 'worker' },
  ],
  async device({ demo, browser }, use) {
    const pages = [];
    await use(async (who, path, options) => {
      pages.push(await demo.open(browser, who, path, { ...options, reducedMotion: 'reduce' }));
      return pages.at(-1);
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
test.describe.configure({ timeout: 400_000 });

const SMALL_PHONE = { ...PHONE, viewport: { width: 320, height: 640 }, locale: 'en-US' };

/** Every rule in the light theme, and in the dark one the only rules that a theme can break. */
async function audit(page, name) {
  await pressFaded(page);
  const faults = await graveFaults(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  faults.push(...(await graveFaults(page, ['color-contrast', 'link-in-text-block'])).map((fault) => `Dark ${fault}`));
  await page.emulateMedia({ colorScheme: 'light' });
  const width = await page.evaluate(() => document.documentElement.scrollWidth);
  if (width > page.viewportSize().width) faults.push(`It is ${width} wide.`);
  expect.soft(faults, name).toEqual([]);
}

/** Audits the screen, and then the sheet that each of these buttons opens. */
async function auditWithSheets(page, name, openers) {
  await expect(button(page, openers[0]).first()).toBeVisible();
  await audit(page, name);
  for (const opener of openers) {
    await button(page, opener).first().click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await audit(page, `${name}: ${opener}`);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
}

test('axe finds nothing serious on a production’s phone screens', async ({ device }) => {
  const page = await device('producer', '/app/', SMALL_PHONE);
  await expect(button(page, /Kite.*Day 1/)).toBeVisible();
  await audit(page, 'Shoots');
  for (const screen of ['Settings', 'Your changes']) {
    await tap(page, screen);
    await expect(page.getByRole('heading', { name: screen })).toBeVisible();
    await audit(page, screen);
  }
  await page.goto('/app/shoots');
  await tap(page, /Kite.*Day 1/);
  for (const [screen, openers] of [
    [/Basement .*Scene/, ['4C', 'Add a shot']],
    ['Check-in', ['More for', 'Add a person', 'Check people out']],
    ['Wrap the day', ['Export', 'Note a delay', 'Note an incident', 'Preview', 'Lock day']],
  ]) {
    await tap(page, screen);
    await auditWithSheets(page, String(screen), openers);
    await tap(page, 'Back');
  }
  for (const [tab, openers] of Object.entries({
    Schedule: ['Greta leaves', 'Save the day'],
    Callsheet: [
      'Map, weather',
      '1 file',
      'Call off the day',
      'Move calls',
      'Notes',
      'Notices',
      'Kaia Farrowby',
      'PDF',
      'Remind unopened',
      'Send',
    ],
    Releases: ['Neighbour', 'Someone on camera', 'Show QR', 'New release'],
    Budget: ['+$500', 'Approve', 'Request a change'],
    'On Set': ['Take 2', 'More', 'Cameras and sound'],
  })) {
    await openTab(page, tab);
    await auditWithSheets(page, tab, openers);
  }
  for (const name of ['Cameras and sound', 'Show the slate']) await tap(page, name);
  await audit(page, 'Slate');
  for (const name of ['Close the slate', 'Shot list']) await tap(page, name);
  await auditWithSheets(page, 'Shot list', ['2A']);
});

test('axe finds nothing serious on an event’s phone screens, or in signing in', async ({ device }) => {
  const page = await device('producer', '/app/', SMALL_PHONE);
  await tap(page, /wedding/);
  await openTab(page, 'Shots');
  await auditWithSheets(page, 'Team', ['Reassign what is left', 'Add a shot']);
  await choose(page, 'All shots');
  await expect(button(page, 'Wedding party').first()).toBeInViewport();
  await auditWithSheets(page, 'All shots', ['Wedding party']);

  const shooter = await device('shooter-a', '/app/', SMALL_PHONE);
  await tap(shooter, /wedding/);
  await auditWithSheets(shooter, 'My shots', ['More for']);
  await shooter.evaluate(() => localStorage.clear());
  for (const path of ['/app/', '/plan/']) {
    await shooter.goto(path);
    await expect(shooter.getByLabel('Email')).toBeVisible();
    await audit(shooter, `Signing in to ${path}`);
  }
});

test('axe finds nothing serious where people without an account read and sign', async ({ device }) => {
  const page = await device('producer', '/app/', SMALL_PHONE);
  const links = [];
  await tap(page, /Kite.*Day 1/);
  for (const [tab, ...taps] of [
    ['Budget', '+$500', 'Ask the client'],
    ['Releases', 'Show QR'],
  ]) {
    await openTab(page, tab);
    for (const name of taps) await tap(page, name);
    links.push(await shownLink(page));
    await tap(page, 'Close');
  }

  await tap(page, 'New release');
  await tap(page, 'Walk-on, a minor');
  await page.getByLabel('Full name').fill('Milo Hart');
  await audit(page, 'Signing: details');
  await tap(page, 'Read the terms');
  await page.getByRole('checkbox', { name: /I agree/ }).click();
  await audit(page, 'Signing: terms');
  await tap(page, 'Go on to sign');
  await tap(page, 'Finish');
  await expect(text(page, /required for a minor/).first()).toBeVisible();
  await audit(page, 'Signing: signatures');

  const desk = await device('producer', page.url().replace(/\/app(.*)\/signing.*/, '/plan$1/callsheet'), DESK);
  await desk.getByText('Who has it').click();
  await tap(desk, 'Edda Northway');
  await expect(desk.getByLabel('Their page')).toHaveValue(/\/call\//);
  const call = await desk.getByLabel('Their page').inputValue();
  for (const link of [...links, call, `${call}-spoilt`]) {
    await page.goto(link);
    await audit(page, await page.title());
  }
});

test('axe finds nothing serious in the planner, and the keyboard alone reaches every view', async ({ device }) => {
  const page = await device('owner', '/plan/', DESK);
  async function enter(target) {
    await expect(target).toBeVisible();
    const isFocused = () => target.evaluate((element) => element === document.activeElement);
    for (let presses = 0; presses < 60 && !(await isFocused()); presses++) await page.keyboard.press('Tab');
    await expect(target).toBeFocused();
    await page.keyboard.press('Enter');
  }
  async function auditView(name) {
    await expect(page.locator('.mantine-Loader-root:visible')).toHaveCount(0);
    await audit(page, name);
  }
  async function auditTabs(wanted = /./, row = 0) {
    const tabs = page.getByRole('tablist').nth(row);
    await enter(tabs.getByRole('tab', { selected: true }));
    for (const tab of await tabs.getByRole('tab').all()) {
      await page.keyboard.press('Enter');
      await expect(tab).toHaveAttribute('aria-selected', 'true');
      if (await tab.getAttribute('title')) {
        await auditTabs(wanted, row + 1);
        await tab.focus();
      } else if (wanted.test(await tab.innerText())) await auditView(page.url());
      await page.keyboard.press('ArrowRight');
    }
  }
  async function follow(name) {
    await page.goto('/plan/');
    await expect(page.getByText('Needs you')).toBeVisible();
    await enter(
      page
        .getByRole(/Kite|wedding/.test(name) ? 'main' : 'navigation')
        .getByRole('link', { name })
        .first(),
    );
  }

  for (const name of ['Home', 'Projects', 'Members', 'Settings']) {
    await follow(name);
    await auditView(name);
  }
  for (const [name, tabs] of [
    ['Shoots'],
    ['Address book'],
    ['Releases'],
    ['Morning Kite'],
    ['The Last Ferry'],
    ['wedding', /Cover/],
  ]) {
    await follow(name);
    await auditTabs(tabs);
  }
  for (const name of ['Live board', 'History', 'Details']) {
    await enter(button(page, /^More$/));
    await page.getByRole('menuitem', { name }).press('Enter');
    await expect(page.getByRole('menu')).toBeHidden();
    await auditView(name);
  }

  await page.setViewportSize({ width: 768, height: 1024 });
  await follow('Morning Kite');
  await openTab(page, 'Budget');
  await expect(button(page, 'Approve')).toBeInViewport({ ratio: 1 });
  await auditView('Budget on a tablet');
});
