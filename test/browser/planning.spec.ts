import { readFile } from 'node:fs/promises';
import { button, expect, openTab, tap, test, text } from '../support/browser-test';
import { pdfText } from '../support/pdf';
import {
  acceptImport,
  cell,
  createShoot,
  expectAccessible,
  gridLines,
  importFile,
  paste,
  previewFile,
} from '../support/planner-steps';
import { referenceFile, THREE_BLOCKS } from '../support/plans';

const expectLines = (page, grid, ...titles) => expect.poll(() => gridLines(page, grid, ...titles));

async function press(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

const typeRows = (page, keys) => press(page, ...[...keys].map((key) => (key === '\t' ? 'Tab' : key)));

test('a schedule is typed, rearranged and undone by keyboard, while a colleague and a phone follow', async ({
  site,
  planner,
  phone,
}) => {
  const shoot = await site.plan();
  const desk = await planner('producer', `shoots/${shoot.id}/schedule`);
  const colleague = await planner('ad', `shoots/${shoot.id}/schedule`);
  const onSet = await phone('ad');
  await tap(onSet, 'Test shoot');
  const schedule = () => expectLines(desk, 'Schedule', 'Start', 'Minutes', 'Title');

  await desk.getByRole('grid').focus();
  await typeRows(desk, '9a\t1h\tKitchen\n\t45\tGarden\n\t1h30\tStreet\ttr\n');
  await schedule().toEqual(['09:00 60 Kitchen', '10:00 45 Garden', '10:45 90 Street']);
  await expectLines(desk, 'Schedule', 'Type').toEqual(['Scene', 'Scene', 'Travel']);

  // The colleague's half-typed title stays with its row while that row is moved.
  await cell(colleague, 'Street').click();
  await colleague.keyboard.type('High ');
  await press(desk, 'ArrowUp', 'Alt+ArrowUp');
  await schedule().toEqual(['09:00 60 Kitchen', '10:00 90 Street', '11:30 45 Garden']);
  await expectLines(colleague, 'Schedule', 'Minutes').toEqual(['60', '90', '45']);
  await colleague.keyboard.type('Street\n');
  await expect(button(onSet, '10:00 High Street')).toBeVisible();

  await press(desk, 'ArrowRight', 'Shift+ArrowUp');
  await desk.keyboard.type('soon\n');
  await cell(desk, 'Scene').click();
  await expect(desk.getByRole('alert')).toHaveText('Minutes: “soon” is not a length, such as 45 or 1h30.');
  await expectAccessible(desk);
  await press(desk, 'Escape', '2', '0', 'Enter');
  await schedule().toEqual(['09:00 20 Kitchen', '09:20 20 High Street', '09:40 45 Garden']);
  await press(desk, 'ControlOrMeta+Delete');
  await schedule().toEqual(['09:00 20 Kitchen', '09:20 45 Garden']);
  await press(desk, 'ControlOrMeta+z', 'ControlOrMeta+z', 'ControlOrMeta+Shift+z');
  await schedule().toEqual(['09:00 20 Kitchen', '09:20 20 High Street', '09:40 45 Garden']);
  await press(desk, 'Control+y');
  await schedule().toEqual(['09:00 20 Kitchen', '09:20 45 Garden']);
  await press(desk, 'ControlOrMeta+z', 'ControlOrMeta+z');
  await schedule().toEqual(['09:00 60 Kitchen', '10:00 90 High Street', '11:30 45 Garden']);
  await press(desk, 'ArrowUp', 'ControlOrMeta+Enter');
  await typeRows(desk, '15\tLunch\n');
  await schedule().toEqual(['09:00 60 Kitchen', '10:00 15 Lunch', '10:15 90 High Street', '11:45 45 Garden']);
  await press(desk, 'Escape', 'Tab');
  await expect(button(desk, 'Keys')).toBeFocused();

  await desk.getByRole('rowheader', { name: '4' }).dragTo(cell(desk, 'Kitchen'), { targetPosition: { x: 9, y: 3 } });
  await expectLines(desk, 'Schedule', 'Title').toEqual(['Garden', 'Kitchen', 'Lunch', 'High Street']);
  await cell(desk, 'Garden').dragTo(cell(desk, 'Kitchen'));
  await expect(button(desk, 'Remove 2 rows')).toBeVisible();
  await openTab(desk, 'History');
  await expect(desk.getByRole('row', { name: /Zoë Müller.*Street → High Street/ })).toBeVisible();
  await expectAccessible(desk);
});

test('people are pasted, imported with a question answered, remembered, and noticed when booked twice', async ({
  site,
  planner,
}) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const other = await site.plan({ ...THREE_BLOCKS, title: 'Other job' });
  const desk = await planner('producer', `shoots/${shoot.id}/people`, { colorScheme: 'dark' });
  const people = () => expectLines(desk, 'People', 'Name', 'Role', 'Call');
  await desk.getByRole('grid').focus();
  await paste(desk, 'Ida Moss\tDP\t\tida@example.test\r\nJo Penn\tGrip\t\tjo@example.test\r\n');
  await people().toEqual(['Ida Moss DP 09:00', 'Jo Penn Grip 09:00']);

  const buffer = Buffer.from('Crew\n\nName;Gig;Call\nCAMERA;;\nIda Moss;DP;7.5\n"Müller, Zoë";Gaffer;early', 'latin1');
  await previewFile(desk, { name: 'crew.csv', mimeType: 'text/csv', buffer });
  await expect(button(desk, 'Import 2 rows')).toBeDisabled();
  await expectAccessible(desk);
  await tap(desk, 'Müller, Zoë (Western)');
  await desk.getByLabel('Gig is read as').selectOption('Role');
  await tap(desk, '07:30');
  await tap(desk, 'Show');
  await desk.keyboard.type('8a\n');
  await acceptImport(desk);
  await people().toEqual(['Ida Moss DP 07:30', 'Jo Penn Grip 09:00', 'Müller, Zoë Gaffer 08:00']);

  const [download] = await Promise.all([desk.waitForEvent('download'), tap(desk, 'Export')]);
  await previewFile(desk, { name: 'back.csv', mimeType: 'text/csv', buffer: await readFile(await download.path()) });
  await expect(text(desk, '0 new · 0 to update · 3 already here')).toBeVisible();
  await press(desk, 'Escape', 'ControlOrMeta+z');
  await people().toEqual(['Ida Moss DP 09:00', 'Jo Penn Grip 09:00']);

  await desk.goto(`/plan/shoots/${other.id}/people`);
  await desk.getByRole('grid').focus();
  await press(desk, 'i', 'd', 'ArrowDown', 'Enter');
  await expect(desk.getByRole('alert')).toContainText('Ida Moss is also booked on Test shoot, Wed 14 Oct.');
  await expectAccessible(desk);
  await tap(desk, 'From the address book');
  await desk.getByLabel('Jo Penn').check();
  await tap(desk, 'Add 1');
  await expectLines(desk, 'People', 'Email').toEqual(['ida@example.test', 'jo@example.test']);
  await desk.getByRole('link', { name: 'Address book' }).click();
  await expectLines(desk, 'Contacts', 'Name').toEqual(['Ida Moss', 'Jo Penn']);
  await expectAccessible(desk);
});

test('a day becomes a project, its scenes move among its days, and an archived day leaves the phone', async ({
  site,
  planner,
  phone,
}) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const desk = await planner('producer', `shoots/${shoot.id}/schedule`);
  const onSet = await phone('ad');
  await tap(desk, 'Duplicate');
  await desk.getByLabel('Title').fill('Pickups');
  for (const name of ['Shots', 'Schedule']) await desk.getByRole('checkbox', { name }).uncheck();
  await expectAccessible(desk);
  await tap(desk, 'Create the day');
  await expect(button(onSet, 'Pickups')).toBeVisible();

  await desk.goBack();
  await cell(desk, 'Garden').click();
  await tap(desk, 'Move to');
  await desk.getByRole('menuitem', { name: 'Unscheduled' }).click();
  await expectLines(desk, 'Schedule', 'Start', 'Title').toEqual(['09:00 Kitchen', '10:00 Street']);
  await desk.getByRole('link', { name: 'Test shoot' }).click();
  await openTab(desk, 'Scenes');
  await cell(desk, 'Garden').click();
  await tap(desk, 'Schedule on');
  await desk.getByRole('menuitem', { name: 'Pickups' }).click();
  await openTab(desk, 'Days');
  await expect(desk.getByRole('row', { name: /Pickups · Day 2.*0 of 1 / })).toBeVisible();
  await expect(desk.getByRole('row', { name: /^Total 3 0 0 of 5 3 h/ })).toBeVisible();
  await expectAccessible(desk);
  await openTab(desk, 'Calendar');
  await expectAccessible(desk);

  await desk.getByRole('main').getByRole('link', { name: 'Pickups' }).click();
  await openTab(desk, 'Details');
  await tap(desk, 'Archive this shoot');
  await expect(button(onSet, 'Pickups')).toBeHidden();
  await expectAccessible(desk);
  await desk.goto('/plan/shoots?view=archive');
  await tap(desk, 'Restore');
  await expect(button(onSet, 'Pickups')).toBeVisible();
});

test('a producer goes from files to a sent callsheet and a duplicated day 2', async ({ site, planner }) => {
  const desk = await planner('producer');
  await createShoot(desk, { title: 'Morning Kite', date: '2026-10-20' });
  const files = { Schedule: 'schedule', Locations: 'locations', People: 'crew', Budget: 'budget', Shots: 'shots' };
  for (const [view, name] of Object.entries(files)) await importFile(desk, view, referenceFile(name));
  const [shotList] = await Promise.all([desk.waitForEvent('download'), tap(desk, 'PDF')]);
  expect(pdfText(await readFile(await shotList.path()))).toContain('Kite against the sun');
  await expectAccessible(desk);

  await openTab(desk, 'Callsheet');
  await tap(desk, 'Send');
  await tap(desk.getByRole('dialog'), /^Send to/);
  expect((await site.mailTo('person1@example.test')).text).toContain('06:30');

  await tap(desk, 'Duplicate');
  await tap(desk, 'Create the day');
  await expect(text(desk, 'Wednesday 21 October 2026 · Day 2')).toBeVisible();
  await expectLines(desk, 'Schedule', 'Start', 'Title', 'Location').toContain('09:00 Kitchen House');
  await expectLines(desk, 'Schedule', 'Title').toHaveLength(11);
  await desk.getByRole('link', { name: 'Morning Kite' }).click();
  await openTab(desk, 'Days');
  await expect(desk.getByRole('row', { name: /^Total 10 .* 120 \$66,100/ })).toBeVisible();
});

test('only a shoot that is slow to open says that it is being fetched', async ({ site, planner }) => {
  const desk = await planner('producer');
  await desk.route(/:\d+\/shoots\/[\w-]+/, () => undefined);
  await site.plan(THREE_BLOCKS);
  const link = desk.getByRole('link', { name: 'Test shoot' });
  await expect(link).toBeVisible();
  await desk.clock.pauseAt(site.now() + 5000);
  await link.click();
  await expect(desk.getByRole('main')).toBeEmpty();
  await desk.clock.runFor(700);
  await expect(text(desk, 'Fetching the shoot…')).toBeVisible();
});

test('Import says so when it cannot be fetched, and the planner stays', async ({ planner }) => {
  const desk = await planner('producer', 'address-book');
  await expect(desk.getByRole('grid')).toBeVisible();
  await desk.context().setOffline(true);
  await tap(desk, 'Import');
  await expect(desk.getByRole('alert')).toContainText('Check the connection');
  await expect(desk.getByRole('grid')).toBeVisible();
});
