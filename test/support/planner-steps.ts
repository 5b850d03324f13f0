import { expect, openTab, tap } from './browser-test';

export async function createShoot(page, { title, date }) {
  await tap(page, 'New shoot');
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Date').fill(date);
  await tap(page, 'Create shoot');
}

export async function importFile(page, view, path) {
  await openTab(page, view);
  await page.locator('input[type=file]').setInputFiles(path);
  await expect(page.getByRole('row').nth(1)).toBeVisible();
}
