import { randomUUID } from 'node:crypto';
import { zipSync } from 'fflate';
import writeXlsx from 'write-excel-file/node';
import { button, expect, openTab, tap, test, text } from '../support/browser-test';
import { CALL_SHEETS, ods } from '../support/documents';
import { acceptImport, expectAccessible, gridLines, previewFile } from '../support/planner-steps';

const file = (content) => ({ name: 'file', mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
const expectLines = (page, grid, ...titles) => expect.poll(() => gridLines(page, grid, ...titles));
const choose = (page, content) => page.getByLabel('File to import').setInputFiles(file(content));

test('a PDF call sheet fills a day in one go, a corrected list is paired with it, and one undo takes each back', async ({
  site,
  planner,
}) => {
  const desk = await planner('producer', `shoots/${(await site.plan()).id}/people`);
  const people = () => expectLines(desk, 'People', 'Name', 'Scenes');
  await previewFile(desk, file(CALL_SHEETS.PDF));
  await expect(
    desk.getByRole('group', { name: 'Tables in the file' }).getByRole('checkbox', { checked: true }),
  ).toHaveCount(5);
  await text(desk, 'Whole file').click();
  await expectAccessible(desk);
  await tap(desk, 'Import 9 rows');
  await people().toEqual(['Suki Lorne Oars; Jetty', 'Al Roy Jetty', 'Yara Stoll', 'Dov Acht', 'Olu Marsh']);

  await previewFile(desk, file(CALL_SHEETS.DOCX));
  await tap(desk, 'Take all 5');
  await expect(text(desk, '0 new · 0 to update · 9 already here')).toBeVisible();
  await tap(desk, 'Another file');
  const corrected = ods([
    ['Name', 'Gig', 'Fee'],
    ['Yara Stohl', 'Camera', '1'],
    ['Kit Ray', 'Sound', '2'],
  ]);
  await choose(desk, corrected);
  await text(desk, 'Whole file').click();
  await desk.getByRole('gridcell', { name: 'Name', exact: true }).click();
  await desk
    .getByRole('dialog')
    .getByRole('gridcell', { name: '1', exact: true })
    .click({ modifiers: ['Shift'] });
  await tap(desk, 'Read the selected cells');
  await desk.getByLabel('Gig is read as').selectOption('Role');
  await expect(desk.getByText('1 column is left out: Fee (“1”).')).toBeVisible();
  await expect(desk.getByRole('button', { name: /^Import \d+ row/ })).toBeDisabled();
  await button(desk, 'That is right').press('Space');
  await expect(desk.getByRole('region', { name: 'How the file is read' })).toBeFocused();
  await desk.keyboard.press('Space');
  await tap(desk, 'The same');
  await text(desk, 'Changes').click();
  await desk.getByLabel('Remove Dov Acht').check();
  await expectAccessible(desk);
  await tap(desk, 'Import 1 row, remove 1');
  await people().toEqual(['Suki Lorne Oars; Jetty', 'Al Roy Jetty', 'Yara Stohl', 'Olu Marsh']);

  await previewFile(desk, file(corrected));
  await expect(desk.getByLabel('Gig is read as')).toHaveValue('role');
  await tap(desk, 'Another file');
  await desk.getByLabel('File to import').setInputFiles('packages/formats/test/fixtures/unit-list.xls');
  await expect(desk.getByText('The workbook hides 1 row')).toBeVisible();
  await desk.keyboard.press('Escape');
  await openTab(desk, 'Locations');
  await expectLines(desk, 'Locations', 'Name', 'Address').toEqual(['The Boathouse 48 Tanner St']);
  await tap(desk, /^Undo/);
  await tap(desk, /^Undo/);
  await expectLines(desk, 'Locations', 'Name').toEqual([]);
});

test('a file with many dates fills a project’s days', async ({ site, planner }) => {
  const projectId = randomUUID();
  await site.act('project.add', { id: projectId, name: 'Kite' });
  const shoot = await site.plan({ projectId, people: [['Ida', '08:30']] });
  const desk = await planner('producer', `shoots/${shoot.id}/schedule`);
  await previewFile(desk, file('Date,Start,Minutes,Scene,Title\nDay 1,09:00,60,4,Barn\nDay 1,10:00,60,7,Pier'));
  await acceptImport(desk);
  await previewFile(
    desk,
    file(
      'Date,Start,Minutes,Scene,Title\nDay 1,09:00,60,4,Barn\n,,,,Bring the long ladder.\n20 Oct,08:00,90,7,Pier\n11/12/26,19:00,30,9,Lane',
    ),
  );
  await button(desk, 'Fill the project’s days').click();
  await expect(desk.getByLabel('Fill the project’s days')).toBeChecked();
  await expect(desk.getByLabel('20 Oct', { exact: true })).toHaveValue('2026-10-20');
  await expect(button(desk, /^Import \d/)).toBeDisabled();
  await desk.getByLabel('11/12/26').fill('2026-11-12');
  await acceptImport(desk);
  await expectLines(desk, 'Schedule', 'Start', 'Title').toEqual(['09:00 Barn']);
  await expect(desk.getByText('Saved', { exact: true })).toBeVisible();
  await tap(desk, /^Undo/);
  await expectLines(desk, 'Schedule', 'Start', 'Title').toEqual(['09:00 Barn', '10:00 Pier']);
  await tap(desk, /^Redo/);
  await expectLines(desk, 'Schedule', 'Start', 'Title').toEqual(['09:00 Barn']);
  await desk.goto(`/plan/projects/${projectId}/scenes`);
  await expectLines(desk, 'Scenes', 'Set', 'Status').toEqual(['Barn Day 1', 'Pier Day 2', 'Lane Day 3']);
  const added = () => site.database.db.collection('shoots').findOne({ date: '2026-11-12' });
  await expect.poll(added).not.toBeNull();
  await desk.goto(`/plan/shoots/${(await added()).id}/schedule`);
  await expectLines(desk, 'Schedule', 'Start', 'Title').toEqual(['19:00 Lane']);
  await openTab(desk, 'People');
  await expectLines(desk, 'People', 'Name', 'Call').toEqual(['Ida 18:30']);
});

test('a large workbook is read, each limit is told, and a reading can be cancelled or run out of time', async ({
  planner,
}) => {
  const desk = await planner('producer', 'address-book');
  const people = (length) =>
    writeXlsx([['Name', 'Role'], ...Array.from({ length }, (_, n) => [`Extra ${n.toString(36)}`, 'Crowd'])]).toBuffer();
  await previewFile(desk, file(await people(10_000)));
  await expect(button(desk, 'Import 10000 rows')).toBeEnabled();
  await tap(desk, 'Another file');
  for (const [limit, content] of Object.entries({
    'over 20 MB': Buffer.alloc(20 * 2 ** 20 + 1),
    'unpacks to over 50 MB': zipSync({ 'xl/styles.xml': new Uint8Array(51 * 2 ** 20) }, { level: 1 }),
    'over 10,000 rows': `Name,Role\n${'Ida,Grip\n'.repeat(11_000)}`,
    'over 500 columns': await writeXlsx([Array(501).fill('Name')]).toBuffer(),
  })) {
    await choose(desk, content);
    await expect(desk.getByRole('alert')).toContainText(limit);
  }

  await desk.context().route(/file-worker/, (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));
  await choose(desk, 'Name\nIda');
  await tap(desk, 'Cancel');
  await choose(desk, 'Name\nIda');
  await expect(desk.getByRole('progressbar')).toBeVisible();
  await desk.clock.fastForward(60_000);
  await expect(desk.getByRole('dialog').getByRole('alert')).toContainText('took over 60 seconds');
});

test('choosing a character set keeps the answers given before it', async ({ planner }) => {
  const desk = await planner('producer', 'address-book');
  await previewFile(desk, file(Buffer.from('Name,Role,Phone\nPawe\xb3 Nowak,Grip,555 0101 or 555 0102', 'latin1')));
  await tap(desk, 'Use the last number');
  await tap(desk, 'Paweł (Central European)');
  await acceptImport(desk);
  await expectLines(desk, 'Contacts', 'Name', 'Phone').toEqual(['Paweł Nowak 555 0102']);
});
