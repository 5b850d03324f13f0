import { pressFaded } from '../../scripts/press-faded';
import { button, expect, openTab, tap, test } from '../support/browser-test';
import { SMALL_WEDDING } from '../support/events';
import { graveFaults } from '../support/planner-steps';
import { THREE_BLOCKS } from '../support/plans';

const TABLET = { viewport: { width: 820, height: 1180 } };

test('a tablet keeps On Set beside every screen, except while a stranger signs', async ({ site, phone }) => {
  const shoot = await site.plan({ ...THREE_BLOCKS, people: [['Ines Park'], ['Tom Reed']] });
  site.setTime(shoot.time('09:00'));
  const page = await phone('ad', `shoots/${shoot.id}/on-set`, TABLET);
  await tap(page, 'Roll take 1');
  await expect(button(page, /Kitchen .*Scene/)).toContainText('Now');
  await tap(page, 'Check-in');
  await tap(page, 'Ines Park');
  await expect(page.getByRole('status')).toHaveText([/Ines Park/]);
  await tap(page, 'Cut');
  await tap(page, 'Approve take 1');
  await expect.poll(async () => (await shoot.day()).shot('1A').status).toBe('done');
  await pressFaded(page);
  expect(await graveFaults(page)).toEqual([]);

  await page.getByLabel('Search by name or role').fill('Tom');
  await page.setViewportSize({ width: 400, height: 1180 });
  await expect(button(page, 'Roll')).toBeHidden();
  await page.setViewportSize(TABLET.viewport);
  await expect(button(page, 'Roll')).toBeVisible();
  await expect(page.getByLabel('Search by name or role')).toHaveValue('Tom');

  await tap(page, 'Back');
  await openTab(page, 'Releases');
  await tap(page, 'New release');
  await tap(page, 'Walk-on, 18 or older');
  await expect(page.getByLabel('Full name')).toBeVisible();
  await expect(button(page, 'Roll')).toBeHidden();
  await expect(button(page, 'Shoots')).toBeHidden();
});

test('at an event a tablet keeps the team in view, and a shooter leads to their shots', async ({ site, phone }) => {
  const shoot = await site.plan(SMALL_WEDDING);
  const page = await phone('ad', `shoots/${shoot.id}/check-in`, TABLET);
  await tap(page, 'Ben Tarrow');
  await expect(button(page, 'Show everyone’s shots, not only: Ben Tarrow')).toBeVisible();
  await expect(button(page, 'Vows')).toBeHidden();
  await tap(page, /: Guests$/);
  await expect(button(page, 'Ben Tarrow')).toContainText('1 of 1');
  await tap(page, 'Ada Quill');
  await expect(button(page, 'Vows')).toBeVisible();
  await tap(page, 'Shoots');
  await expect(button(page, 'Settings')).toBeVisible();
});
