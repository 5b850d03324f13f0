import { PROTOCOL, PROTOCOL_HEADER } from '@shootday/core';
import { button, expect, test, text } from '../support/browser-test';
import { THREE_BLOCKS } from '../support/plans';

/** The first `oldLoads` loads of the page speak an older protocol. */
function ageApp({ header, protocol }) {
  sessionStorage.loads = Number(sessionStorage.loads ?? 0) + 1;
  const isOld = () => Number(sessionStorage.loads) <= Number(sessionStorage.oldLoads);
  const send = fetch;
  window.fetch = (request, ...rest) => {
    if (isOld()) request.headers?.set(header, protocol);
    return send(request, ...rest);
  };
  window.WebSocket = class extends WebSocket {
    send(message) {
      if (isOld()) this.close();
      else super.send(message);
    }
  };
}

const APPS = {
  async phone({ phone }, shoot) {
    const page = await phone('ad', `shoots/${shoot.id}/check-in`);
    const control = button(page, 'Wren');
    return { page, control, change: () => control.click() };
  },
  async planner({ planner }, shoot) {
    const page = await planner('ad', `shoots/${shoot.id}/shots`);
    const control = page.getByRole('gridcell', { name: '1A' }).first();
    async function change() {
      await control.click();
      await page.keyboard.type('1Z\n');
    }
    return { page, control, change };
  },
};

for (const [name, open] of Object.entries(APPS))
  test(`an outdated ${name} reloads with its queue, and waits if that did not help`, async ({
    site,
    phone,
    planner,
  }) => {
    const shoot = await site.plan(THREE_BLOCKS);
    await shoot.act('booking.add', { id: crypto.randomUUID(), personName: 'Wren' });
    const { page, control, change } = await open({ phone, planner }, shoot);
    await page.addInitScript(ageApp, { header: PROTOCOL_HEADER, protocol: PROTOCOL - 1 });
    await page.reload();
    await expect(control).toBeVisible();
    const logged = await site.database.log.countDocuments();
    await page.evaluate(() => Object.assign(sessionStorage, { oldLoads: 2, 'shootday.reloadedAt': Date.now() }));
    await change();

    for (const loads of ['1', '2']) {
      const banner = text(page, 'This app needs an update. 1 change waiting.');
      await expect(banner).toBeVisible();
      await Promise.all([page.waitForResponse((reply) => reply.status() === 426), page.clock.fastForward('05:00')]);
      await expect(banner).toBeVisible();
      expect([await page.evaluate('sessionStorage.loads'), await site.database.log.countDocuments()]).toEqual([
        loads,
        logged,
      ]);
      await Promise.all([page.waitForEvent('load'), page.clock.fastForward('06:00')]);
    }
    await expect.poll(() => site.database.log.countDocuments()).toBe(logged + 1);
  });
