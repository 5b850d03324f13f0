import { button, choose, expect, openTab, tap, test, text } from '../support/browser-test';

const LONG_EVENT = {
  type: 'event',
  blocks: [['10:00', 400, 'Reception', { shots: Array.from({ length: 80 }, (_, index) => [`Table ${index + 1}`, 5]) }]],
};

async function openAllShots(site, phone) {
  const shoot = await site.plan(LONG_EVENT);
  const page = await phone('ad', `shoots/${shoot.id}/shots`);
  await choose(page, 'All shots');
  const done = async () => (await shoot.day()).shots.where('status', 'done').map(({ label }) => label);
  return { page, done };
}

test('a finger’s tap acts once, its drag only scrolls, and its long press is not also a tap', async ({
  site,
  phone,
}) => {
  const { page, done } = await openAllShots(site, phone);
  const screen = await page.context().newCDPSession(page);
  const finger = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  async function touch(target) {
    const { x, y } = await target.boundingBox();
    await finger('touchStart', { x: x + 20, y: y + 20 });
    return { x: x + 20, y: y + 20 };
  }

  await tap(page, 'Select');
  await button(page, 'Table 1').tap();
  await button(page, 'Table 2').tap();
  await expect(button(page, 'Reassign 2')).toBeVisible();
  await tap(page, 'Cancel');

  await touch(button(page, 'Table 2'));
  const reassigning = page.getByRole('dialog').getByRole('heading').first();
  const title = await reassigning.textContent();
  await finger('touchEnd');
  await expect(reassigning).toHaveText(title);
  expect(title).not.toBe('Table 2');
  await tap(page, 'Close');

  const { x, y } = await touch(button(page, /: Table 5$/));
  for (const distance of [20, 40, 60, 80, 100]) await finger('touchMove', { x, y: y - distance });
  await finger('touchEnd');
  await page.getByLabel('Search shots or shooters').fill('Table 80');
  await button(page, /: Table 80$/).tap();
  await expect.poll(done).toEqual(['Table 80']);
});

test('Tab goes down a long list in order, and the list keeps its place behind another tab', async ({ site, phone }) => {
  const { page } = await openAllShots(site, phone);
  await button(page, 'Table 1').focus();
  for (let table = 2; table <= 20; table++) {
    await button(page, `Table ${table}`).waitFor();
    for (const _ of ['Reassign', 'Done', 'the next row']) await page.keyboard.press('Tab');
    await expect(button(page, `Table ${table}`)).toBeFocused();
  }
  await expect(button(page, 'Table 1')).toBeHidden();

  const place = await button(page, 'Table 20').boundingBox();
  await openTab(page, 'Schedule');
  await expect(text(page, '0 of 80 shots')).toBeVisible();
  await openTab(page, 'Shots');
  await expect.poll(() => button(page, 'Table 20').boundingBox()).toEqual(place);
});
