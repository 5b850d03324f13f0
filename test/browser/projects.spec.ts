import { button, downloaded, expect, openTab, tap, test } from '../support/browser-test';
import { cell, expectAccessible } from '../support/planner-steps';
import { DAY_IDS, idOf, PROJECT_ID, shortFilmSteps } from '../support/short-film';

test.beforeEach(async ({ site }) => {
  site.setTime('2026-10-12T15:00:00Z');
  await site.act('batch', { actions: shortFilmSteps() });
});

test('an AD with no signal moves a scene in three taps, and pulls another in', async ({ site, phone, planner }) => {
  await site.act('shot.start', { id: idOf('11A') }, { shootId: DAY_IDS[0] });
  const desk = await planner('producer', `projects/${PROJECT_ID}`);
  const onSet = await phone('ad', `shoots/${DAY_IDS[0]}/schedule`);
  await expect(button(onSet, 'Pull a scene in')).toBeVisible();
  await onSet.context().setOffline(true);

  await tap(onSet, /11 Bedroom.*1 3\/8 pages · Cast 1, 2/);
  await tap(onSet, 'Move scene');
  await expect(button(onSet, /Day 3.*Books Ava, Marcus.*Adds Miller House/)).toBeVisible();
  await tap(onSet, 'Owed');
  await onSet.context().setOffline(false);
  await expect(desk.getByRole('region', { name: 'Owed' })).toContainText('11 Bedroom');
  await expectAccessible(desk);

  await tap(onSet, 'Back');
  await tap(onSet, 'Pull a scene in');
  await tap(onSet, /6 Attic.*Cast and place are here/);
  await tap(onSet, 'Add it to this day');
  await expect(desk.getByRole('row', { name: /^Day 1.*6 Attic/ })).toBeVisible();
  await tap(onSet, 'Undo');
  await expect(desk.getByRole('row', { name: /^Day 2.*6 Attic/ })).toBeVisible();
});

test('a producer adds days, books crew on them all, recasts, and invites an AD to the project alone', async ({
  site,
  planner,
}) => {
  await site.plan({ title: 'Soap' });
  const desk = await planner('owner', `projects/${PROJECT_ID}/crew`);
  await cell(desk, 'New person').click();
  await desk.keyboard.type('Sol\n');
  await tap(desk, 'Add days');
  await desk.getByLabel('Last date').fill('2026-10-19');
  await desk.getByText('Sun 18 Oct').click();
  await tap(desk, 'Add 2 days');
  await openTab(desk, 'Bookings');
  await desk.getByRole('row', { name: /Sol/ }).getByRole('gridcell').nth(2).click();
  await expect
    .poll(
      async () =>
        (await site.call('owner', 'GET', `/projects/${PROJECT_ID}`)).body.records.people.filter(
          ({ shootIds }) => shootIds?.length === 7,
        ).length,
    )
    .toBe(2);

  await openTab(desk, 'Cast');
  await cell(desk, 'Marcus').first().click();
  await desk.keyboard.type('Otto\n');
  await tap(desk, /^Replace/);
  await openTab(desk, 'Overview');
  expect(String(await downloaded(desk, 'Day out of days as CSV'))).toContain('2,Walt,Otto,SW,H,H,WF,,,,2,2,,');

  await openTab(desk, 'Details');
  await desk.getByLabel('Email').fill('freelance@example.test');
  await tap(desk, 'Invite');
  await site.mailTo('freelance@example.test');
  const theirs = await planner('freelance@example.test', 'shoots');
  await expect(theirs.getByRole('link', { name: /Ferry|Soap|Address book/ })).toHaveText(Array(8).fill(/Ferry/));
});

test('a project’s lengths are read as in a grid, and one that cannot be read clears nothing', async ({
  site,
  planner,
}) => {
  const { shoot } = await (await site.plan()).day();
  const desk = await planner('producer', `projects/${shoot.projectId}/details`);
  for (const label of ['Minutes for a company move', 'Minutes for make-up and wardrobe']) {
    const field = desk.getByLabel(label);
    await field.fill('1h30');
    await field.press('Tab');
    await expect(field).toHaveValue('90');
    await field.fill('a while');
    await field.press('Enter');
    await expect(field).toHaveAccessibleDescription(/a length, such as/);
    await field.press('Escape');
    await expect(field).toHaveValue('90');
  }
});
