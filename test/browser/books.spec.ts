import { randomUUID } from 'node:crypto';
import { expect, tap, test, text } from '../support/browser-test';
import { pageOf } from '../support/callsheets';
import { PAID_DAY, paidDayTaps } from '../support/paid-day';
import { signature } from '../support/signing';

test('receipts from a phone without signal and from a runner’s page, and a time card, become spending', async ({
  site,
  phone,
  planner,
  guest,
}) => {
  site.setTime('2026-10-15T02:00:00Z');
  const shoot = await site.plan(PAID_DAY);
  for (const [at, { type, args }] of paidDayTaps({ ...(await shoot.day()), id: shoot.id }))
    if (type !== 'block.start') await shoot.act(type, args, { by: 'producer', at });
  await shoot.act('budgetCategory.add', { id: randomUUID(), name: 'Catering', planned: 15_000 }, { by: 'producer' });
  await shoot.act('callsheet.send', {});

  const desk = await planner('producer', `shoots/${shoot.id}/budget`);
  await tap(desk, 'Hand out a float');
  await desk.getByLabel('Holder').selectOption('Rue, Runner');
  await desk.getByLabel('Amount in USD').fill('500');
  await tap(desk, 'Hand it out');

  const ad = await phone('ad', `shoots/${shoot.id}/budget`);
  await expect(text(ad, '$0 spent of $500')).toBeVisible();
  await ad.context().setOffline(true);
  await tap(ad, 'Add an expense');
  await ad.getByLabel('Amount in USD').fill('42');
  await ad.getByRole('radio', { name: 'Rue’s float' }).click();
  await tap(ad, 'Save the expense');
  await expect(text(ad, '$42 spent of $500')).toBeVisible();
  await ad.context().setOffline(false);

  const runner = await guest(pageOf(await site.mailTo('rue@example.test')));
  await runner.getByRole('link', { name: 'Send a receipt' }).click();
  await runner
    .getByLabel('Photo of the receipt')
    .setInputFiles({ name: 'till.png', mimeType: 'image/png', buffer: await signature() });
  await runner.getByLabel('Amount in USD').fill('118.50');
  await runner.getByRole('button', { name: 'Send it' }).click();
  await expect(runner.getByText('$118.50 · Waiting')).toBeVisible();

  await tap(desk, 'Look at it: $118.50 from Rue');
  await desk.getByRole('dialog').getByLabel('Category').selectOption('Catering');
  await tap(desk, 'Accept');
  await expect(desk.getByRole('region', { name: 'Floats' })).toContainText('$339.50');
  await expect(desk.getByRole('button', { name: 'Request $10.50: Catering is overspent' })).toBeVisible();

  await desk.getByRole('tab', { name: 'Wrap' }).click();
  await tap(desk, 'Gus: meals, When did they eat?');
  await desk.getByRole('dialog').getByLabel('Meals', { exact: true }).fill('11:45-12:45');
  await desk.getByLabel('The same for 1 other with no meal recorded').check();
  await tap(desk, 'Save');
  await tap(desk, 'Approve 2 cards');
  await tap(desk, 'Approve $890.00');
  await desk.getByRole('tab', { name: 'Budget' }).click();
  await expect(desk.getByRole('definition').nth(4)).toHaveText('$1,050.50');
});
