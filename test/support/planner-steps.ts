import AxeBuilder from '@axe-core/playwright';
import { expect, openTab, tap } from './browser-test';

export async function createShoot(page, { title, date }) {
  await tap(page, 'New shoot');
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Date').fill(date);
  await tap(page, 'Create shoot');
}

/** Opens the preview of a file: a path, or Playwright's `{name, mimeType, buffer}`. */
export async function previewFile(page, file) {
  await page.getByRole('button', { name: 'Import', exact: true }).last().click();
  await page.getByLabel('File to import').setInputFiles(file);
  await expect(page.getByRole('grid', { name: 'Preview' })).toBeVisible();
}

export async function acceptImport(page) {
  await tap(page, /^Import \d+ row/);
  await expect(page.getByRole('grid', { name: 'Preview' })).toBeHidden();
}

export async function importFile(page, view, file) {
  await openTab(page, view);
  await previewFile(page, file);
  await acceptImport(page);
}

/** Pastes into whatever has the focus, through the real clipboard. */
export async function paste(page, text) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+V');
}

/** The values in these columns of a grid, a line for each row that has any. */
export function gridLines(page, name, ...titles) {
  return page.getByRole('grid', { name }).evaluate((grid, wanted) => {
    const heads = [...grid.tHead.rows[0].cells].map((cell) => cell.textContent);
    const valueIn = (row, title) => row.cells[heads.indexOf(title)].querySelector('bdi')?.textContent;
    return [...grid.tBodies[0].rows]
      .map((row) =>
        wanted
          .map((title) => valueIn(row, title))
          .join(' ')
          .trim(),
      )
      .filter(Boolean);
  }, titles);
}

export async function expectAccessible(page) {
  await page.waitForFunction(() => document.getAnimations().length === 0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(grave.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`)).toEqual([]);
}
