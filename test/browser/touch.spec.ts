import { button, choose, doubleTap, expect, openTab, tap, test, text } from '../support/browser-test';
import { SMALL_WEDDING } from '../support/events';
import { THREE_BLOCKS } from '../support/plans';

const numbered = (name, length) => ({ shots: Array.from({ length }, (_, index) => [`${name} ${index + 1}`, 5]) });
const LONG_EVENT = {
  type: 'event',
  blocks: [
    ['07:00', 180, 'Portraits', numbered('A guest with a name too long for one line,', 30)],
    ['10:00', 400, 'Reception', numbered('Table', 80)],
  ],
};

async function openAllShots(site, phone) {
  const shoot = await site.plan(LONG_EVENT);
  site.setTime(shoot.time('10:05'));
  const page = await phone('ad', `shoots/${shoot.id}/shots`);
  await choose(page, 'All shots');
  const done = async () => (await shoot.day()).shots.where('status', 'done').map(({ label }) => label);
  return { page, done };
}

async function touchScreen(page) {
  const screen = await page.context().newCDPSession(page);
  const finger = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  async function touch(target) {
    const { x, y } = await target.boundingBox();
    await finger('touchStart', { x: x + 20, y: y + 20 });
    return { x: x + 20, y: y + 20 };
  }
  return { finger, touch };
}

test('a finger’s tap acts once, its drag only scrolls, and its long press is not also a tap', async ({
  site,
  phone,
}) => {
  const { page, done } = await openAllShots(site, phone);
  const { finger, touch } = await touchScreen(page);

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
  await expect(button(page, /: Table 5$/)).toHaveCSS('opacity', '0.65');
  for (const distance of [20, 40, 60, 80, 100]) await finger('touchMove', { x, y: y - distance });
  await finger('touchEnd');
  await expect(button(page, /: Table 5$/)).toHaveCSS('opacity', '1');
  const search = page.getByLabel('Search shots or shooters');
  await search.fill('Table 80');
  await button(page, /: Table 80$/).tap();
  await expect.poll(done).toEqual(['Table 80']);
  await expect(search).not.toBeFocused();
});

test('a press never acts on the person or shot that a sync or a search has moved under the finger', async ({
  site,
  phone,
}) => {
  const shoot = await site.plan({ ...SMALL_WEDDING, people: [['Ines Park'], ['Tom Reed'], ['Noor Aziz']] });
  const { person, shot } = await shoot.day();
  const elsewhere = (type, { id }) => shoot.act(type, { id }, { by: 'producer' });
  async function pressAsItGoes(page, name, change) {
    const { finger, touch } = await touchScreen(page);
    await touch(button(page, name));
    await change();
    await expect(button(page, name)).toBeHidden();
    await finger('touchEnd');
  }

  // A device sends its changes in order, so a stray one would reach the server before the tap that follows.
  const ad = await phone('ad', `shoots/${shoot.id}/check-in`);
  await pressAsItGoes(ad, 'Ines Park', () => elsewhere('booking.remove', person('Ines Park')));
  const search = ad.getByLabel('Search by name or role');
  await search.fill('Noor');
  await expect(button(ad, 'Tom Reed')).toBeHidden();
  await pressAsItGoes(ad, 'Noor Aziz', () => search.fill('Tom'));
  await search.clear();
  await tap(ad, 'Noor Aziz');
  await expect.poll(async () => (await shoot.day()).person('Noor Aziz').checkedInAt).toBeDefined();
  expect.soft((await shoot.day()).person('Tom Reed').checkedInAt).toBeUndefined();

  const shooter = await phone('shooterA', `shoots/${shoot.id}/shots`);
  await pressAsItGoes(shooter, 'Done: Aisle', () => elsewhere('shot.finish', shot('Aisle')));
  await tap(shooter, 'Done: Rings');
  await expect.poll(async () => (await shoot.day()).shot('Rings').status).toBe('done');
  expect((await shoot.day()).shot('Vows').status).toBe('todo');
});

test('on set, a double tap acts once, +5 counts twice, and a press is void if the day moves on under it', async ({
  site,
  phone,
}) => {
  const shoot = await site.plan(THREE_BLOCKS);
  site.setTime(shoot.time('09:00'));
  const page = await phone('ad', `shoots/${shoot.id}/on-set`);
  const approve = page.getByRole('checkbox', { name: 'Approve' });
  await doubleTap(button(page, 'Start shot'), () => button(page, 'Next shot').waitFor());
  await doubleTap(button(page, 'Next shot'), () => button(page, 'Roll take 1 of 1B').waitFor());
  await doubleTap(button(page, 'More'), () => page.getByRole('dialog').waitFor());
  await tap(page, 'Close');

  const { finger, touch } = await touchScreen(page);
  await touch(button(page, 'Roll take 1 of 1B'));
  await shoot.act('shot.start', { id: (await shoot.day()).shot('1C').id }, { by: 'secondAd' });
  await button(page, 'Roll take 1 of 1C').waitFor();
  await finger('touchEnd');

  await doubleTap(button(page, '+5'));
  await doubleTap(button(page, 'Roll take 1 of 1C'), () => button(page, 'Cut').waitFor());
  await doubleTap(approve, () => expect(approve).toBeChecked());
  await tap(page, 'Cut');
  await expect.poll(async () => (await shoot.day()).shot('1C')).toMatchObject({ status: 'done', extraMinutes: 10 });
  expect((await shoot.day()).takes.all()).toMatchObject([{ approved: true }]);
});

test('a long list opens at the present scene, is gone through by Tab in order, and keeps its place', async ({
  site,
  phone,
}) => {
  const { page } = await openAllShots(site, phone);
  await expect(button(page, 'Table 1')).toBeInViewport({ ratio: 1 });
  // The rows above are taller than the list guesses, and making room for them must not lose the place.
  await button(page, 'Table 1').hover();
  await page.mouse.wheel(0, -300);
  await expect(button(page, /^A guest.*, 28/)).toBeInViewport();
  await expect(button(page, 'Table 1')).toBeInViewport();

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
