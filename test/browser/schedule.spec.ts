import { button, expect, tap, test, text } from '../support/browser-test';
import { REFERENCE_DAY, THREE_BLOCKS } from '../support/plans';

test('check 02: extending a shot moves the later blocks, and leaves wrap where it is', async ({ site, phone }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  site.setTime(shoot.time('09:00'));
  await shoot.act('block.start', { id: (await shoot.day()).block('Kitchen').id });
  const page = await phone('ad', `shoots/${shoot.id}/schedule`);
  await expect(page.getByRole('banner')).toContainText('On time');

  await tap(page, '09:00 Kitchen');
  await tap(page, '1A');
  await tap(page.getByRole('dialog'), 'Extend');
  await page.getByLabel('Minutes').fill('15');
  await tap(page.getByRole('dialog'), 'Extend');
  await tap(page, 'Back');

  await expect(button(page, '10:15 10:00 Garden')).toBeVisible();
  await expect(button(page, '11:15 11:00 Street')).toBeVisible();
  await expect(button(page, '12:00 Wrap')).toBeVisible();
  await expect(page.getByRole('banner')).toContainText(/15 min behind.*Wrap 12:15.*planned 12:00/);
  await expect
    .poll(async () => (await site.call('ad', 'GET', `/shoots/${shoot.id}/schedule`)).body.minutesBehind)
    .toBe(15);
});

test('check 03: carrying a shot over pulls the day in, and puts the shot on tomorrow', async ({ site, phone }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const tomorrow = await site.plan({ title: 'Tomorrow', date: '2026-10-15', blocks: [['09:00', 60, 'Porch']] });
  const day = await shoot.day();
  await shoot.act('shot.extend', { id: day.shot('1A').id, minutes: 40 });
  const page = await phone('ad', `shoots/${shoot.id}/schedule`);
  await expect(button(page, '10:40 10:00 Garden')).toBeVisible();

  async function carry(label) {
    await tap(page, '09:00 Kitchen');
    await tap(page, label);
    await tap(page, 'Carry over');
    await tap(page, 'Thu 15 Oct');
    await tap(page, 'Back');
  }
  await carry('1C');
  await expect(button(page, '10:10 10:00 Garden')).toBeVisible();
  await expect(button(page, '11:10 11:00 Street')).toBeVisible();
  await carry('1B');
  await expect(button(page, '10:00 Garden')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, 'Tomorrow');
  await tap(page, '10:00 Kitchen 1C · 1B Scene · From Wed 14 Oct');
  await expect(button(page, '1C')).toContainText(/To do.*From Wed 14 Oct/);
  await expect.poll(async () => (await tomorrow.day()).shots.where('status', 'todo').length).toBe(2);
});

test('check 08: a travel block shows no on-site contact', async ({ site, phone }) => {
  const shoot = await site.plan(REFERENCE_DAY);
  const page = await phone('ad', `shoots/${shoot.id}/schedule`);
  await tap(page, '12:45 Lunch');
  await expect(text(page, 'On-site contact')).toBeVisible();
  await tap(page, 'Back');

  await expect(button(page, '12:45 Lunch')).toContainText('Site representative');
  await expect(button(page, 'Ring Site representative').first()).toBeVisible();
  await expect(button(page, '13:45 Company move')).not.toContainText('Site representative');
  await tap(page, '13:45 Company move');
  await expect(page.getByRole('heading', { name: 'Company move' })).toBeVisible();
  await expect(text(page, /On-site contact|Site representative|555/)).toHaveCount(0);
});

test('ending a block asks about its unfinished shots, and Undo takes it all back', async ({ site, phone }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  site.setTime(shoot.time('09:00'));
  const page = await phone('ad', `shoots/${shoot.id}/schedule`);
  await tap(page, '09:00 Kitchen');
  await tap(page, 'Start block');
  await tap(page, 'End block');
  await expect(text(page, 'What about 1A, 1B, 1C?')).toBeVisible();
  await tap(page, 'Later today');
  await tap(page, 'Street');
  await expect(button(page, 'Ended 09:00')).toBeVisible();
  await expect(button(page, '1A')).toBeHidden();

  await tap(page, 'Undo');
  await expect(button(page, 'Started 09:00')).toBeVisible();
  await expect(button(page, 'End block')).toBeVisible();
  await expect(button(page, '1A')).toBeVisible();
});

test('a start that was tapped late is corrected to when it happened', async ({ site, phone }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  site.setTime(shoot.time('09:10'));
  const page = await phone('ad', `shoots/${shoot.id}/on-set`);
  await tap(page, 'Start shot');
  await expect(page.getByRole('banner')).toContainText('10 min behind');
  await tap(page, 'It happened earlier');
  await tap(page, '5 min earlier');
  await tap(page, 'Save the time');
  await expect(page.getByRole('banner')).toContainText('5 min behind');

  await tap(page, 'More');
  await tap(page, 'Your recent changes');
  await tap(page, 'Undo Start 1A');
  await expect(page.getByRole('banner')).toContainText('Not started');
  await expect.poll(async () => (await shoot.day()).shoot.status).toBe('planned');
});

test('an AD adds, reorders and drops shots, and does a later scene next', async ({ site, phone }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  site.setTime(shoot.time('09:00'));
  const page = await phone('ad', `shoots/${shoot.id}/schedule`);
  await tap(page, '09:00 Kitchen');
  // The second tap comes while the first is still being saved, and its sheet must stay open.
  const buttons = await Promise.all(['Start block', 'Add a shot'].map((name) => button(page, name).elementHandle()));
  await page.evaluate((both) => {
    for (const each of both) each.click();
  }, buttons);
  await expect.poll(async () => (await shoot.day()).shoot.status).toBe('live');
  await page.getByLabel('Minutes').fill('soon');
  await tap(page, 'Add shot');
  await expect(page.getByRole('alert')).toHaveText('Minutes must be a length, such as 15 or 1h30.');
  await page.getByLabel('Minutes').fill('15');
  await tap(page, 'Add shot');
  await tap(page, '1D');
  await tap(page, 'Earlier');
  await tap(page, 'Close');
  await tap(page, '1A');
  await tap(page, 'Drop');
  await tap(page, 'Back');
  await expect(button(page, '09:00 Kitchen')).toContainText('1B · 1D · 1C');

  await tap(page, '11:05 11:00 Street');
  await tap(page, 'Do this next');
  await tap(page, 'Back');
  await expect(button(page, '10:05 10:00 Street')).toBeVisible();
  await expect(button(page, '11:05 11:00 Garden')).toBeVisible();
});

test('a small phone shows a must-get’s whole name and its countdown, and on its side a list keeps its height', async ({
  site,
  phone,
}) => {
  const name = 'Grandmother opens the letter and reads it aloud';
  const shoot = await site.plan({
    blocks: [
      ['09:00', 60, 'Kitchen', { shots: [[name, 30, { mustGet: true, description: 'A slow push in. '.repeat(12) }]] }],
    ],
    people: [['Ines'], ['Tomas'], ['Wren']],
  });
  const upright = { width: 360, height: 640 };
  const page = await phone('ad', `shoots/${shoot.id}/on-set`, { viewport: upright, screen: upright });
  const heading = page.getByRole('heading', { name });
  await expect(heading).toBeInViewport({ ratio: 1 });
  expect(await heading.evaluate((shown) => shown.scrollWidth - shown.clientWidth)).toBe(0);
  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });

  const sideways = { width: 640, height: 360 };
  const turned = await phone('ad', `shoots/${shoot.id}/check-in`, { viewport: sideways, screen: sideways });
  await expect(button(turned, 'Wren')).toBeInViewport({ ratio: 1 });
});
