import { button, expect, tap, test, text } from '../support/browser-test';
import { THREE_BLOCKS } from '../support/plans';

const FIVE = {
  ...THREE_BLOCKS,
  people: [
    ['Zoë Müller', '07:00'],
    ['Łukasz Żółć', '07:00'],
    ['Ines Park', '07:00'],
    ['Tom Reed', '08:00'],
    ['Noor Aziz', '08:00'],
  ],
};
const checkedIn = async (shoot) =>
  (await shoot.day()).bookings
    .all()
    .filter((booking) => booking.checkedInAt)
    .map((booking) => booking.personName)
    .sort();

test('check 10: two check-ins made in airplane mode wait, then reach the server', async ({ site, phone }) => {
  const shoot = await site.plan(FIVE);
  const page = await phone('ad', `shoots/${shoot.id}/schedule`);
  await tap(page, 'Check-in');
  const before = await button(page, 'Ines Park').boundingBox();
  await page.context().setOffline(true);
  await tap(page, 'Zoë Müller');
  await tap(page, 'Ines Park');
  await expect(text(page, 'Offline — 2 changes waiting.')).toBeVisible();
  expect(await button(page, 'Ines Park').boundingBox()).toEqual(before);
  expect(await checkedIn(shoot)).toEqual([]);

  await page.context().setOffline(false);
  await expect(text(page, 'Offline')).toBeHidden();
  expect(await checkedIn(shoot)).toEqual(['Ines Park', 'Zoë Müller']);
});

test('with the network up but the server down, the app opens where it was left, still signed in', async ({
  site,
  phone,
  waitUntil,
}) => {
  const shoot = await site.plan(FIVE);
  const page = await phone('ad', '', { serviceWorkers: 'allow' });
  await tap(page, 'Test shoot');
  await tap(page, 'Check-in');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await site.stop();

  await page.goto('/app/');
  await tap(page, 'Tom Reed');
  await tap(page, 'Noor Aziz');
  await expect(text(page, 'Offline — 2 changes waiting.')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Offline — 2 changes waiting.')).toBeVisible();

  await site.startAgain();
  await waitUntil(site.now() + 20_000);
  await expect.poll(() => checkedIn(shoot)).toEqual(['Noor Aziz', 'Tom Reed']);
});

test('search ignores accents, late people are flagged, and a second tap checks nobody out', async ({ site, phone }) => {
  const shoot = await site.plan(FIVE);
  site.setTime(shoot.time('07:12'));
  const page = await phone('ad', `shoots/${shoot.id}/check-in`);
  await expect(button(page, 'Łukasz')).toContainText(/Call\s07:00.*12 min late/);
  await expect(button(page, 'Tom Reed')).not.toContainText('late');

  await page.getByLabel('Search by name or role').fill('lukasz zolc');
  await expect(button(page, 'Tom Reed')).toBeHidden();
  await tap(page, 'Łukasz');
  await expect(button(page, 'Łukasz')).toContainText('In 07:12');
  await tap(page, 'Łukasz');
  await expect.poll(() => checkedIn(shoot)).toEqual(['Łukasz Żółć']);
  await tap(page, 'Not here after all');
  await expect.poll(() => checkedIn(shoot)).toEqual([]);
});

test('lunch follows the bookings, whether they change on the web or on the phone', async ({ site, phone }) => {
  const shoot = await site.plan(FIVE);
  const page = await phone('ad', `shoots/${shoot.id}/check-in`);
  await expect(text(page, 'Lunch for 5')).toBeVisible();
  await shoot.act('booking.remove', { id: (await shoot.day()).person('Tom Reed').id }, { by: 'producer' });
  await expect(text(page, 'Lunch for 4')).toBeVisible();
  await expect(button(page, 'Tom Reed')).toBeHidden();

  await tap(page, 'Add a person');
  await page.getByLabel('Name', { exact: true }).fill('Wren Daley');
  await page.getByLabel('Email').fill('wren@');
  await tap(page, 'Add to the day');
  await expect(page.getByRole('alert')).toHaveText('Email must be an email address, such as name@example.com.');
  await page.getByLabel('Email').clear();
  await tap(page, 'Add to the day');
  await expect(button(page, 'Wren Daley')).toBeVisible();
  await expect(text(page, 'Lunch for 5')).toBeVisible();
});

test('a change that lost a conflict is readable under Not applied, and can be applied again', async ({
  site,
  phone,
}) => {
  const shoot = await site.plan(FIVE);
  const { id } = (await shoot.day()).person('Ines Park');
  site.setTime(shoot.time('07:30'));
  await shoot.act('booking.checkIn', { id }, { at: '07:20' });
  const page = await phone('ad', `shoots/${shoot.id}/check-in`);
  await tap(page, 'Ines Park');
  await page.context().setOffline(true);
  await tap(page, 'In at 07:20');
  await tap(page, '15 min earlier');
  await tap(page, 'Save the time');
  await expect(text(page, 'Offline — 1 change waiting.')).toBeVisible();
  await shoot.act('booking.correctTimes', { id, set: { checkedInAt: shoot.time('07:10') } }, { by: 'secondAd' });

  await page.context().setOffline(false);
  await expect(button(page, 'Ines Park')).toContainText('In 07:10');
  await tap(page, '1 change not applied');
  await expect(text(page, 'was changed meanwhile')).toBeVisible();
  await tap(page, 'Apply mine again');
  await expect.poll(async () => shoot.clock((await shoot.day()).person('Ines Park').checkedInAt)).toBe('07:05');
});
