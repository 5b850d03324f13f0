import { randomUUID } from 'node:crypto';
import { button, expect, openTab, PHONE, test } from '../support/browser-test';
import { expectAccessible, gridLines } from '../support/planner-steps';
import { THREE_BLOCKS } from '../support/plans';
import { PROJECT_ID, shortFilmSteps } from '../support/short-film';

const LONG_WORD = 'Llanfair'.repeat(10);

/** What scrolls sideways that should not, and the controls that are too small for a finger. */
function misfits(page) {
  return page.evaluate(() => {
    const all = (selector) => [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
    const wide = all('html, main, [role=tabpanel], :has(> table:not([role=grid]))').filter(
      ({ scrollWidth, clientWidth }) => scrollWidth > clientWidth,
    );
    const small = all('button:not([role=grid] *), .mantine-Input-input').filter(
      ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44,
    );
    return [...wide, ...small].map(({ tagName, textContent }) => `${tagName} ${textContent.slice(0, 40)}`);
  });
}

test('on a phone, the planner’s views fit, a grid keeps its names in view, and taps change a cell', async ({
  site,
  planner,
}) => {
  const shoot = await site.plan({ ...THREE_BLOCKS, people: [[LONG_WORD]], locations: [{ name: LONG_WORD }] });
  const categoryId = randomUUID();
  await shoot.act(
    'budgetCategory.add',
    { id: categoryId, name: 'Catering', planned: 98_765_432_100 },
    { by: 'producer' },
  );
  await shoot.act('budgetChange.request', {
    id: randomUUID(),
    categoryId,
    amount: 5000,
    reason: LONG_WORD,
    payer: 'client',
  });
  const small = { ...PHONE, viewport: { width: 360, height: 740 }, reducedMotion: 'reduce' };
  const page = await planner('owner', `shoots/${shoot.id}/schedule`, small);

  const minutes = page.getByRole('row', { name: 'Kitchen' }).getByRole('gridcell').nth(1);
  await page.getByRole('grid').evaluate((grid) => grid.scrollTo(grid.scrollWidth, 0));
  await expect(minutes).not.toBeInViewport();
  await expect(page.getByRole('gridcell', { name: 'Kitchen' })).toBeInViewport({ ratio: 0.9 });
  await page.getByRole('grid').evaluate((grid) => grid.scrollTo(100, 0));
  await minutes.tap();
  await expect(minutes).toHaveAttribute('aria-selected', 'true');
  // Away from the first, so that the two never count as a double tap.
  await minutes.tap({ position: { x: 8, y: 8 } });
  await expect(page.getByRole('textbox', { name: 'Minutes' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Minutes' }).fill('45');
  await page.keyboard.press('Enter');
  await expect.poll(() => gridLines(page, 'Schedule', 'Start')).toEqual(['09:00', '09:45', '10:45']);

  for (const name of [...(await page.getByRole('tab').allInnerTexts()), 'History', 'Details']) {
    await openTab(page, name);
    await expect(page.getByRole('tab', { name })).toHaveAttribute('aria-selected', 'true');
    expect(await misfits(page), page.url()).toEqual([]);
  }
  await button(page, 'Menu').tap();
  await page.getByRole('link', { name: 'Members' }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Members' })).toBeFocused();
  expect(await misfits(page)).toEqual([]);
  await expectAccessible(page);
  await page.goto('/plan/');
  await expect(button(page, /to do/)).toBeVisible();
  expect(await misfits(page)).toEqual([]);
});

test('on a phone, a project’s five days fit beside its people', async ({ site, planner }) => {
  await site.act('batch', { actions: shortFilmSteps() });
  const page = await planner('owner', `projects/${PROJECT_ID}/bookings`, PHONE);
  for (const name of ['Name', '16'])
    await expect(page.getByRole('columnheader', { name })).toBeInViewport({ ratio: 0.9 });
  expect(await misfits(page)).toEqual([]);
  for (const name of ['Stripboard', 'Days', 'Locations']) {
    await openTab(page, name);
    await expect(page.getByRole('tab', { name })).toHaveAttribute('aria-selected', 'true');
    expect(await misfits(page), name).toEqual([]);
  }
});
