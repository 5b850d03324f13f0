import { randomUUID } from 'node:crypto';
import { button, expect, openTab, tap, test, text } from '../support/browser-test';
import { CALL_SHEETS } from '../support/documents';
import { cell, expectAccessible, gridLines } from '../support/planner-steps';
import { THREE_BLOCKS } from '../support/plans';
import { DAY_IDS, idOf, PROJECT_ID, shortFilmSteps } from '../support/short-film';
import { sidewaysPhoto } from '../support/signing';

test('an empty workspace leads, by its loud buttons alone, from a template to a sent callsheet', async ({
  site,
  planner,
}) => {
  const desk = await planner('owner');
  await expect(desk.getByRole('heading', { name: 'What are you shooting?' })).toBeVisible();
  await expectAccessible(desk);
  await tap(desk, 'Wedding');
  await desk.getByLabel('Title').fill('Ana and Bo');
  await site.act('project.add', { id: randomUUID(), name: 'A colleague’s film' });
  await expect(desk.getByRole('link', { name: 'A colleague’s film' })).toBeVisible();
  await desk.getByLabel('Date').fill('2026-11-21');
  await tap(desk, 'Create shoot');
  await expect(text(desk, 'No gaps or overlaps, and no deadline is at risk.')).toBeVisible();
  await expect(desk.getByRole('columnheader', { name: /I\/E|Pages|Title/ })).toHaveText(['Title']);

  await desk.getByRole('link', { name: 'Next: Add the people' }).click();
  await cell(desk, 'New person').click();
  await desk.keyboard.type('Ines Park\n');
  await desk.getByRole('link', { name: 'Next: Add a location' }).click();
  await cell(desk, 'New location').click();
  await desk.keyboard.type('Mill\n');
  await tap(desk, /to do/);
  await desk.getByRole('menuitem', { name: 'Give an email or phone for Ines Park' }).click();
  await expect(cell(desk, 'Ines Park')).toBeVisible();
  const email = (await desk.getByRole('columnheader').allInnerTexts()).indexOf('Email') - 1;
  await desk.getByRole('row', { name: 'Ines Park' }).getByRole('gridcell').nth(email).click();
  await desk.keyboard.type('ines@example.test\n');
  await openTab(desk, 'Locations');
  await desk.getByRole('link', { name: 'Next: Send the callsheet' }).click();
  await tap(desk, 'Send');
  await tap(desk.getByRole('dialog'), /^Send to/);
  expect((await site.mailTo('ines@example.test')).text).toMatch(/12:00.*Mill/s);
});

test('starting from a callsheet brings its people and locations with its schedule', async ({ planner }) => {
  const desk = await planner('owner');
  await tap(desk, 'Start from a file');
  await desk.getByLabel('Title').fill('Harbour Soup');
  await tap(desk, 'Create shoot');
  const file = { name: 'callsheet.docx', mimeType: 'application/octet-stream', buffer: Buffer.from(CALL_SHEETS.DOCX) };
  await desk.getByLabel('File to import').setInputFiles(file);
  await tap(desk, 'Import 9 rows');
  await openTab(desk, 'People');
  await expect(cell(desk, 'Yara Stoll')).toBeVisible();
  await openTab(desk, 'Locations');
  await expect(cell(desk, '48 Tanner St')).toBeVisible();
});

test('home says what needs whom, and search reaches a project that this browser does not hold', async ({
  site,
  planner,
}) => {
  await site.act('batch', { actions: shortFilmSteps() });
  const shoot = await site.plan({ ...THREE_BLOCKS, date: '2026-11-25' });
  site.setTime(shoot.time('08:00'));
  const categoryId = randomUUID();
  await shoot.act('budgetCategory.add', { id: categoryId, name: 'Catering', planned: 200_000 }, { by: 'producer' });
  await shoot.act('budgetChange.request', {
    id: randomUUID(),
    categoryId,
    amount: 5000,
    reason: 'Tea',
    payer: 'client',
  });
  const desk = await planner('producer');
  await desk.getByRole('link', { name: 'Approve or reject $50.00 for “Tea”' }).click();
  await expect(button(desk, 'Approve')).toBeVisible();

  await desk.keyboard.press('Control+k');
  await desk.getByRole('dialog').getByLabel('Search projects').fill('attíc');
  await expect(desk.getByRole('option')).toHaveText([/6 Attic.*The Last Ferry/]);
  await expectAccessible(desk);
  await desk.keyboard.press('Enter');
  await expect.poll(() => gridLines(desk, 'Scenes', 'Set')).toEqual(['Attic']);

  await desk.getByRole('link', { name: /^Day 2/ }).click();
  await openTab(desk, 'Releases');
  await tap(desk, 'Next day');
  await expect(desk).toHaveURL(`/plan/shoots/${DAY_IDS[2]}/releases`);

  await desk.getByRole('link', { name: 'Members' }).click();
  await site.act('scene.edit', { id: idOf('6'), set: { title: 'Loft' } }, { projectId: PROJECT_ID });
  await desk.keyboard.press('Control+k');
  await desk.getByRole('dialog').getByLabel('Search projects').fill('attic');
  await expect(text(desk, 'Nothing matches.')).toBeVisible();
});

test('shots are sorted, picked with Ctrl, and given many frames at once; a late lunch shows in Schedule', async ({
  site,
  planner,
}) => {
  const shoot = await site.plan({ ...THREE_BLOCKS, wrap: '18:00', people: [['Edda Northway']] });
  await shoot.act('block.add', { id: randomUUID(), type: 'lunch', plannedStart: shoot.time('15:30') });
  const desk = await planner('ad', `shoots/${shoot.id}/schedule`);
  await expect(text(desk, /Lunch .*15:00.*15:30/)).toBeVisible();

  await openTab(desk, 'Shots');
  const planned = await gridLines(desk, 'Shots', 'Shot');
  for (const _ of ['up', 'down']) await desk.getByRole('columnheader', { name: 'Shot', exact: true }).click();
  await expect.poll(() => gridLines(desk, 'Shots', 'Shot')).toEqual(planned.toReversed());
  await cell(desk, '1A').click();
  await cell(desk, '1C').click({ modifiers: ['ControlOrMeta'] });
  await tap(desk, 'Remove 2 rows');
  await tap(desk, 'Sorted by Shot');
  await expect.poll(() => gridLines(desk, 'Shots', 'Shot')).toEqual(planned.filter((label) => !/1[AC]/.test(label)));
  await tap(desk, 'Undo');

  await openTab(desk, 'Storyboard');
  const picture = async (name, width) => ({ name, mimeType: 'image/jpeg', buffer: await sidewaysPhoto(width, 90) });
  await desk
    .getByLabel('Frames to add')
    .setInputFiles([
      await picture('board_1c_v2.jpg', 50),
      await picture('sketch.jpg', 60),
      { name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('words') },
    ]);
  await expect(text(desk, 'notes.png was left out')).toBeVisible();
  const framed = async () =>
    (await shoot.day()).shots
      .all()
      .flatMap(({ label, image }) => (image ? label : []))
      .sort();
  await expect.poll(framed).toEqual(['1A', '1C']);
  await button(desk, '1A').dragTo(button(desk, '1C'));
  await expect(button(desk.getByRole('region', { name: 'Kitchen' }), /^1/)).toHaveText([/1B/, /1C/, /1A/]);
});
