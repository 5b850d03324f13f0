import { button, expect, openTab, tap, test, text } from '../support/browser-test';
import { SMALL_WEDDING } from '../support/events';
import { THREE_BLOCKS } from '../support/plans';

/** Money can no longer be written, until the returned function is called. */
async function breakMoney(page) {
  await page.evaluate(() => {
    const { toFixed } = Number.prototype;
    window.mendMoney = () => void Object.assign(Number.prototype, { toFixed });
    Number.prototype.toFixed = function (digits) {
      if (Number(this) === 500) throw new TypeError('No money');
      return toFixed.call(this, digits);
    };
  });
  return () => page.evaluate(() => window.mendMoney());
}

test('a fault in one screen leaves the others working, and that screen can be tried again', async ({
  site,
  devices,
  phone,
  planner,
}) => {
  const shoot = await site.plan(THREE_BLOCKS);
  await shoot.act(
    'budgetCategory.add',
    { id: crypto.randomUUID(), name: 'Catering', planned: 50_000 },
    { by: 'producer' },
  );
  for (const open of [phone, planner]) {
    const page = await open('producer', `shoots/${shoot.id}/schedule`);
    await expect(text(page, 'Kitchen').first()).toBeVisible();
    const mend = await breakMoney(page);
    await openTab(page, 'Budget');
    await expect(text(page, 'could not be shown')).toBeVisible();
    await openTab(page, 'Schedule');
    await expect(text(page, 'Kitchen').first()).toBeVisible();
    await openTab(page, 'Budget');
    await expect(button(page, 'Try again')).toBeVisible();
    await mend();
    await tap(page, 'Try again');
    await expect(text(page, '$500').first()).toBeVisible();
    expect(devices.errors.splice(0)[0].message).toContain('No money');
  }
});

test('a shooter’s link to a staff screen opens their own tabs, and nobody signs out or in unawares', async ({
  site,
  phone,
}) => {
  const shoot = await site.plan(SMALL_WEDDING);
  const page = await phone('shooterA');
  for (const screen of ['wrap', 'check-in', 'shot-list', `signing/${shoot.id}`, 'budget']) {
    await page.goto(`/app/shoots/${shoot.id}/${screen}`);
    await expect(page.getByRole('tab', { name: 'Shots' })).toBeVisible();
  }

  await page.goto('/app/settings');
  await button(page, 'Sign out').waitFor();
  await page.context().setOffline(true);
  await tap(page, 'Your changes');
  await tap(page, 'Sync now');
  await expect(button(page, 'Sync now')).toBeEnabled();
  await tap(page, 'Back');
  await tap(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('signing in again needs one');
  await tap(page, 'Sign out anyway');
  await page.getByLabel('Email').clear();
  await tap(page, 'I have a code');
  await expect(page.getByRole('alert')).toHaveText('Type your email address or your phone number.');
});
