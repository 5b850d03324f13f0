import { button, expect, openTab, test } from '../support/browser-test';

test('the planner’s focus stays where the work is when its control, row, dialog or page goes', async ({ planner }) => {
  const page = await planner('owner', 'shoots', { reducedMotion: 'reduce' });
  const press = (name, scope = page) => button(scope, name).press('Enter');
  const dialog = page.getByRole('dialog');

  await press('New shoot');
  await expect(page.getByLabel('Title')).toBeFocused();
  await press('Create shoot');
  await expect(page.getByLabel('Title')).toHaveAttribute('aria-invalid', 'true');
  await page.keyboard.type('Harbour\n');
  await expect(page.getByRole('heading', { name: 'Harbour' })).toBeFocused();

  await press('Remove row');
  await expect(button(page, 'Remove row')).toBeDisabled();
  await expect(page.getByRole('grid')).toBeFocused();

  await openTab(page, 'Budget');
  await press('Add simple categories');
  for (const reason of ['Tape', 'Taxi']) {
    await press('Request a change');
    await expect(page.getByLabel('Amount')).toBeFocused();
    await page.keyboard.type('50');
    await dialog.getByLabel('Category').selectOption('Crew');
    await page.getByLabel('Reason').pressSequentially(`${reason}\n`);
    await expect(dialog).toBeHidden();
    await expect(button(page, 'Request a change')).toBeFocused();
  }
  // The queue's first, so that its row moves down once it is decided.
  const [reason] = /Ta../.exec(await button(page, 'Approve').first().getAttribute('aria-label'));
  await press(`Approve: ${reason}`);
  await expect(button(dialog, 'Close')).toBeFocused();
  await press('Approve', dialog);
  await expect(page.getByRole('row', { name: `Approved +$50.00 ${reason}` })).toBeFocused();

  await page.getByRole('link', { name: 'Members' }).press('Enter');
  await expect(page.getByRole('heading', { name: 'Members' })).toBeFocused();
  await press('More for Ada Quill');
  await expect(page.getByRole('menuitem').first()).toBeFocused();
  await page.getByRole('menuitem', { name: 'Remove' }).press('Enter');
  await expect(page.getByRole('row', { name: 'Ben Tarrow' })).toBeFocused();
});
