import { button, expect, notificationsOf, tap, test, text } from '../support/browser-test';
import { THREE_BLOCKS } from '../support/plans';

async function onSetAtNine({ site, phone }, options, who = 'ad') {
  const shoot = await site.plan(THREE_BLOCKS);
  site.setTime(shoot.time('09:00'));
  return { shoot, page: await phone(who, `shoots/${shoot.id}/on-set`, options) };
}

const lateAlerts = async (page) => (await notificationsOf(page)).filter(({ tag }) => tag.startsWith('late/'));
const LATE = [{ title: '1A is running late', silent: true }];
const NOTIFIED = { permissions: ['notifications'] };

test('check 04: approving take 3 takes the approval off take 2', async ({ site, phone }) => {
  const { shoot, page } = await onSetAtNine({ site, phone });
  for (const number of [1, 2, 3]) {
    await tap(page, `Roll take ${number}`);
    await tap(page, 'Cut');
    if (number === 2) await page.getByRole('checkbox', { name: 'Approve' }).press('Space');
  }
  await tap(page, 'More');
  const sheet = page.getByRole('dialog');
  await expect(button(sheet, /Approved/)).toHaveText([/^Take 2/]);

  await tap(sheet, 'Approve take 3');
  await expect(button(sheet, /Approved/)).toHaveText([/^Take 3/]);
  await expect
    .poll(async () => (await shoot.day()).takes.where('approved', true).map(({ number }) => number))
    .toEqual([3]);
});

test('a scene with no shots goes by its number and title', async ({ site, phone }) => {
  const shoot = await site.plan({
    blocks: [
      ['09:00', 60, 'Jetty', { sceneNumber: '12' }],
      ['10:00', 60, 'Barn', { sceneNumber: '4A' }],
    ],
  });
  site.setTime(shoot.time('09:00'));
  const page = await phone('ad', `shoots/${shoot.id}/on-set`);
  await expect(page.getByRole('heading', { name: '12 Jetty' })).toBeVisible();
  await expect(text(page, 'Next: 4A Barn')).toBeVisible();
});

test('check 05: a ten-minute shot that runs for eleven alerts the AD and the producer once each', {
  tag: '@notifications',
}, async ({ site, phone, waitUntil }) => {
  const { shoot, page } = await onSetAtNine({ site, phone }, NOTIFIED);
  const producer = await phone('producer', '', NOTIFIED);
  await tap(page, 'Roll take 1');
  await expect(button(producer, 'Test shoot')).toContainText('Live');
  await waitUntil(shoot.time('09:09'));
  await expect(page.getByRole('timer')).toContainText(/^[01]:\d\d left/);
  expect(await lateAlerts(page)).toEqual([]);

  await waitUntil(shoot.time('09:11'));
  await expect.poll(() => lateAlerts(page)).toMatchObject(LATE);
  await expect.poll(() => lateAlerts(producer)).toMatchObject(LATE);
  await expect(page.getByRole('banner')).toContainText(/1A\sis (out of time|\d+ min over)/);

  await page.reload();
  await expect(button(page, 'Cut')).toBeVisible();
  await waitUntil(shoot.time('09:30'));
  await expect(page.getByRole('timer')).toContainText(/^(19|20):\d\d over/);
  expect(await lateAlerts(page)).toMatchObject(LATE);
});

test('an extension moves the late alert, and a restart does not lose it', { tag: '@notifications' }, async ({
  site,
  phone,
  waitUntil,
}) => {
  const { shoot, page } = await onSetAtNine({ site, phone }, NOTIFIED);
  await tap(page, 'Roll take 1');
  await waitUntil(shoot.time('09:08'));
  await tap(page, '+5');
  await expect(text(page, 'Extend 1A by 5 min')).toBeVisible();
  await waitUntil(shoot.time('09:12'));
  await page.reload();
  await expect(button(page, 'Cut')).toBeVisible();
  await waitUntil(shoot.time('09:14'));
  await expect(page.getByRole('timer')).toContainText(/^[01]:\d\d left/);
  expect(await lateAlerts(page)).toEqual([]);
  await waitUntil(shoot.time('09:16'));
  await expect.poll(() => lateAlerts(page)).toMatchObject(LATE);
});

test('with notifications denied, a late shot still shows in the app', async ({ site, phone, waitUntil }) => {
  const { shoot, page } = await onSetAtNine({ site, phone }, { permissions: [] });
  await tap(page, 'Roll take 1');
  await waitUntil(shoot.time('09:11'));
  await expect(page.getByRole('banner')).toContainText(/1A\sis (out of time|\d+ min over)/);
});

test('no sheet covers Cut', async ({ site, phone }) => {
  const { shoot, page } = await onSetAtNine({ site, phone });
  await tap(page, 'Roll take 1');
  await tap(page, 'Take 1');
  await page.getByLabel('Note', { exact: true }).fill('Boom in frame');
  await tap(page.getByRole('dialog'), 'Cut');
  await tap(page, 'Save');
  await expect
    .poll(async () => (await shoot.day()).takes.all())
    .toMatchObject([{ note: 'Boom in frame', cutAt: expect.any(String) }]);
});

test('a crew that logs no takes runs the day with Next shot', async ({ site, phone }) => {
  const { shoot, page } = await onSetAtNine({ site, phone });
  await tap(page, 'Start shot');
  for (const label of ['1B', '1C']) {
    await tap(page, 'Next shot');
    await expect(page.getByRole('heading', { name: label })).toBeVisible();
  }
  await tap(page, 'End scene');
  await expect(page.getByRole('heading', { name: '2A' })).toBeVisible();
  await expect.poll(async () => (await shoot.day()).shots.where('status', 'done').length).toBe(3);
});

test('a phone on its side shows the countdown and the whole of Roll', async ({ site, phone }) => {
  const { page } = await onSetAtNine({ site, phone }, { viewport: { width: 844, height: 390 } });
  await expect(button(page, 'Roll take 1')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
});
