import { button, choose, doubleTap, expect, notificationsOf, tap, test, text } from '../support/browser-test';
import { C, lastChanceDay, SMALL_WEDDING } from '../support/events';

test('check 12: moving one of A’s four shots to B updates both bars for every viewer, with no refresh', {
  tag: '@notifications',
}, async ({ site, phone }) => {
  const shoot = await site.plan(SMALL_WEDDING);
  const viewers = await Promise.all(
    ['ad', 'shooterA', 'shooterB'].map((who) =>
      phone(who, `shoots/${shoot.id}/shots`, { permissions: ['notifications'] }),
    ),
  );
  const [ad, ada, ben] = viewers;
  await tap(ada, 'Done: Aisle');
  await tap(ben, 'Done: Guests');
  async function expectBars(bars) {
    for (const page of viewers) {
      await choose(page, 'Team');
      for (const [name, count, share] of bars) {
        await expect(button(page, name)).toContainText(count);
        await expect(page.getByRole('progressbar', { name })).toHaveAttribute('aria-valuenow', share);
      }
    }
  }
  await expectBars([
    ['Ada Quill', '1 of 4', '25'],
    ['Ben Tarrow', '1 of 1', '100'],
  ]);

  await choose(ad, 'All shots');
  await button(ad, 'Vows').click({ delay: 800 });
  await tap(ad, 'Ben Tarrow');
  await expectBars([
    ['Ada Quill', '1 of 3', '33'],
    ['Ben Tarrow', '1 of 2', '50'],
  ]);

  await expect.poll(() => notificationsOf(ada)).toMatchObject([{ title: 'Moved to Ben Tarrow: Vows' }]);
  await expect.poll(() => notificationsOf(ben)).toMatchObject([{ title: 'Now yours: Vows' }]);
  await ben.goto(`/app/${(await notificationsOf(ben))[0].data.path}`);
  await expect(ben.getByRole('heading', { name: 'Vows' })).toBeVisible();
  await tap(ben, 'Close');
  for (const name of ['Notices, 1 new', 'Close', 'Notices, 0 new']) await tap(ben, name);
  await expect(ben.getByRole('dialog')).toContainText('Now yours: Vows');
  expect(await notificationsOf(ben)).toHaveLength(1);
});

test('one tap gives a must-get to the shooter who can reach it, who works on with no signal', async ({
  site,
  phone,
}) => {
  const shoot = await site.plan(lastChanceDay());
  site.setTime(shoot.time('17:10'));
  const [ad, cleo] = await Promise.all(['ad', 'shooterC'].map((who) => phone(who, `shoots/${shoot.id}/shots`)));
  await expect(text(ad, 'Now, by the schedule')).toBeVisible();
  const { y } = await button(ad, 'Ben Tarrow').boundingBox();
  await tap(ad, 'Give to Cleo Vance');
  await expect(text(ad, 'None at risk')).toBeVisible();
  expect(await button(ad, 'Ben Tarrow').boundingBox()).toMatchObject({ y });
  await expect(button(cleo, 'Done: Grandparents')).toBeVisible();

  await cleo.context().setOffline(true);
  await tap(cleo, 'Done: Grandparents');
  await tap(cleo, 'Add a shot');
  await cleo.getByLabel('Shot', { exact: true }).fill('Dog in a bow tie');
  await cleo.getByRole('checkbox', { name: 'Already got it' }).click();
  await tap(cleo, 'Add shot');
  await choose(cleo, 'All shots');
  await tap(cleo, 'I got it: Groups');
  await tap(cleo, 'Done: Canapés');
  await expect(text(cleo, 'Mark Canapés done')).toBeVisible();
  await tap(cleo, 'Undo');
  await cleo.context().setOffline(false);
  await expect(button(ad, 'Cleo Vance')).toContainText('3 of 4');

  await choose(ad, 'All shots');
  await tap(ad, 'Select');
  await tap(ad, 'Canapés');
  await tap(ad, 'Reassign 1');
  await tap(ad, 'Nobody');
  await expect(button(cleo, 'Canapés')).toContainText('Unassigned');
});

test('a producer fills an event from a starter list, spreads it, drags a shot, and sees it on the board', async ({
  site,
  planner,
}) => {
  const shoot = await site.plan({ type: 'event' });
  const page = await planner('producer', `shoots/${shoot.id}/coverage`);
  const pick = async (menu, name) => {
    await tap(page, menu);
    await page.getByRole('menuitem', { name }).click();
    await expect(page.getByRole('menu')).toHaveCount(0);
  };
  await tap(page, 'Shot lists');
  await doubleTap(button(page.getByRole('row', { name: 'Conference' }), 'Add to the day'));
  for (const name of ['Ada Quill', 'Cleo Vance']) await pick('Add a shooter', name);
  await pick('Spread evenly', 'The unassigned shots (22)');
  await expect(page.getByRole('region', { name: 'Unassigned' })).toContainText('0 of 0');

  const card = page.getByRole('region', { name: 'Ada Quill' }).getByText('Arrivals');
  await card.dragTo(page.getByRole('region', { name: 'Cleo Vance' }), { steps: 8 });
  await expect.poll(async () => (await shoot.day()).shots.where('label', 'Arrivals')[0]?.shooterId).toBe(C);

  await page.goto(`/plan/shoots/${shoot.id}/board`);
  await expect(text(page, '0 of 22 shots')).toBeVisible();
  await shoot.act('shot.finish', { id: (await shoot.day()).shot('Arrivals').id }, { by: 'shooterC' });
  await expect(text(page, '1 of 22 shots')).toBeVisible();
});

test('a note that a colleague saves while the sheet is open is shown before it is replaced', async ({
  site,
  phone,
}) => {
  const shoot = await site.plan(SMALL_WEDDING);
  const vows = async () => (await shoot.day()).shot('Vows');
  const page = await phone('ad', `shoots/${shoot.id}/shots`);
  await choose(page, 'All shots');
  await tap(page, 'Vows');
  await tap(page, 'Notes');
  await page.getByRole('textbox', { name: 'Notes' }).fill('From the left');
  await shoot.act('shot.edit', { id: (await vows()).id, set: { notes: 'No flash' } }, { by: 'producer' });
  await shoot.act('shot.edit', { id: (await shoot.day()).shot('Rings').id, set: { label: 'Both rings' } });
  await expect(page.getByText('Both rings').first()).toBeAttached();

  await tap(page, 'Save the notes');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Notes: No flash');
  expect((await vows()).notes).toBe('No flash');
  await tap(page, 'Save the notes');
  await expect.poll(async () => (await vows()).notes).toBe('From the left');
});
