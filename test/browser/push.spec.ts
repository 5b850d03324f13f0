import { randomUUID } from 'node:crypto';
import { watchAlerts } from '../../apps/server/src/push/watch-alerts';
import { expect, notificationsOf, openSynced, PHONE, tap, test, text } from '../support/browser-test';
import { THREE_BLOCKS } from '../support/plans';
import { startPushServices } from '../support/push-services';

test('a push shows with the app’s page closed, and a late shot gives one alert with it open or closed', {
  tag: '@notifications',
}, async ({ site, devices, waitUntil }) => {
  const push = await startPushServices();
  site.server.services.push = push.services;
  const shoot = await site.plan({ ...THREE_BLOCKS, wrap: '14:00' });
  const { shot } = await shoot.day();
  site.setTime(shoot.time('09:00'));

  // The app is opened only once the stand-in has replaced the browser's own push service.
  const outside = await devices.open('producer', '/health', { ...PHONE, permissions: ['notifications'] });
  const context = outside.context();
  await context.addInitScript(
    (subscription) => {
      PushManager.prototype.subscribe = async () => ({ toJSON: () => subscription });
    },
    await push.subscribe(site, 'producer'),
  );
  const browser = await context.newCDPSession(outside);
  const registered = new Promise((resolve) =>
    browser.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations: [one] }) => one && resolve(one.registrationId),
    ),
  );
  await browser.send('ServiceWorker.enable');

  /** Hands the browser what the server has pushed, and returns the titles. */
  async function deliver() {
    await watchAlerts(site.server.services);
    await site.server.jobs.drain();
    const [pushes, registrationId] = [push.pushes.splice(0), await registered];
    for (const message of pushes)
      await browser.send('ServiceWorker.deliverPushMessage', {
        origin: site.url,
        registrationId,
        data: JSON.stringify(message),
      });
    return pushes.map(({ title }) => title);
  }
  const showing = () =>
    outside.evaluate(async () => {
      const shown = await (await navigator.serviceWorker.getRegistration('/app/')).getNotifications();
      return shown.flatMap(({ title, silent }) => (silent ? title : [])).sort();
    });

  let page = await context.newPage();
  await page.goto('/app/settings');
  await expect(text(page, 'On, with the app closed too.')).toBeVisible();
  await tap(page, 'Send me a test');
  await expect(text(page, 'A test is on its way.')).toBeVisible();
  expect(await deliver()).toEqual(['Push works']);

  await shoot.act('shot.start', { id: shot('1A').id });
  // A pull that the clock's jump cut off would put the app offline.
  await openSynced(page, `/app/shoots/${shoot.id}/on-set`);
  await expect(page.getByRole('timer')).toContainText('left');
  await waitUntil(shoot.time('09:11'));
  await expect.poll(() => site.database.pushClaims.countDocuments()).toBe(1);
  const pushed = await deliver();
  const raised = async () => (await notificationsOf(outside)).map(({ title }) => title);
  await expect.poll(async () => [...pushed, ...(await raised())]).toEqual(['1A is running late']);
  const raisedWhileOpen = await raised();

  await page.close();
  const categoryId = randomUUID();
  await shoot.act('shot.finish', { id: shot('1A').id });
  await shoot.act('shot.start', { id: shot('1B').id });
  await shoot.act('budgetCategory.add', { id: categoryId, name: 'Catering', planned: 100 }, { by: 'owner' });
  await shoot.act('budgetChange.request', { id: randomUUID(), categoryId, amount: 500, reason: 'Second meal' });
  await site.server.jobs.drain();
  await waitUntil(shoot.time('09:33'));
  expect(await deliver()).toHaveLength(2);
  await expect
    .poll(showing)
    .toEqual(['1A is running late', '1B is running late', 'A budget change needs a decision', 'Push works']);

  page = await context.newPage();
  const asked = page.waitForResponse(
    async (reply) => reply.url().endsWith('/push/claims') && (await reply.text()).includes(`late/${shot('1B').id}`),
  );
  await page.goto(`/app/shoots/${shoot.id}/on-set`);
  await asked;
  await expect(page.getByRole('banner')).toContainText(/1B\sis (out of time|\d+ min over)/);
  expect([await deliver(), await raised()]).toEqual([[], raisedWhileOpen]);
  push.close();
});
