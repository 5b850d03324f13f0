import { expect, test, text } from '../support/browser-test';
import { THREE_BLOCKS } from '../support/plans';

test('On Set takes the wake lock again after a switch of app', async ({ site, phone }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const page = await phone('ad');
  await page.addInitScript(() => {
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => ({ number: ++window.wakeLocks });
  });
  await page.goto(`/app/shoots/${shoot.id}/on-set`);
  await expect.poll(() => page.evaluate('wakeLocks')).toBe(1);
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  expect(await page.evaluate('wakeLocks')).toBe(2);
});

test('a tab on an iPhone says to install first, and the installed app does not', async ({ phone }) => {
  const page = await phone(undefined);
  await page.addInitScript(() => Object.assign(navigator, { standalone: location.search === '?installed' }));
  await page.reload();
  await expect(text(page, 'Add to Home Screen')).toBeVisible();
  await page.goto('/app/?installed');
  await expect(text(page, 'Send me a code')).toBeVisible();
  await expect(text(page, 'Add to Home Screen')).toBeHidden();
});
