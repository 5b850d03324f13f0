import axe from 'axe-core';
import { expect, openTab, tap } from './browser-test';

export async function createShoot(page, { title, date, call, wrap, zone, type }) {
  await tap(page, 'New shoot');
  const form = page.getByRole('dialog');
  for (const [label, value] of Object.entries({ Title: title, Date: date, Call: call, Wrap: wrap }))
    if (value) await form.getByLabel(label, { exact: true }).fill(value);
  if (type) await form.getByRole('radio', { name: type }).check();
  if (zone) {
    await form.getByRole('combobox', { name: 'Time zone' }).fill(zone);
    await page.getByRole('option', { name: zone }).click();
  }
  await tap(page, 'Create shoot');
  await expect(form).toBeHidden();
}

/** A file to import, from its lines. */
export const csvFile = (...lines) => ({
  name: 'list.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\n')),
});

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

/** What axe-core finds serious or critical, by all its rules or by these. */
export async function graveFaults(page, rules) {
  await page.evaluate(() => new Promise((painted) => requestAnimationFrame(() => requestAnimationFrame(painted))));
  await page.waitForFunction(() => document.getAnimations().length === 0);
  // Once for each page: its first run takes several times as long as the next.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const options = { resultTypes: ['violations'], iframes: false, ...(rules && { runOnly: rules }) };
  const violations = await page.evaluate(async (given) => (await window.axe.run(given)).violations, options);
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return grave.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

export async function expectAccessible(page) {
  expect(await graveFaults(page)).toEqual([]);
}

export const cell = (page, name) => page.getByRole('gridcell', { name }).first();
