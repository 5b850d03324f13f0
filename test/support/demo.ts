import { rm } from 'node:fs/promises';
import { spaceOutClicks } from '../../scripts/space-out-clicks';
import { startCommand, temporaryFolder } from './command';

/** `shootday start --demo` in a folder of its own, with a way to open it in a browser. */
export async function startDemo(options = {}) {
  const data = await temporaryFolder();
  const { url, signIn, stop } = await startCommand(data, ['--demo'], options);
  const sessions = new Map();
  async function storageOf(who) {
    if (!sessions.has(who)) sessions.set(who, (await signIn(`${who}@demo.test`)).session);
    return [{ name: 'shootday.session', value: JSON.stringify(sessions.get(who)) }];
  }
  return {
    /** A new device, signed in as `producer`, `ad` or another sample member. */
    async open(browser, who, path, device) {
      const storageState = { cookies: [], origins: [{ origin: url, localStorage: await storageOf(who) }] };
      const context = await browser.newContext({ ...device, baseURL: url, storageState });
      await context.addInitScript(spaceOutClicks);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    },
    async stop() {
      await stop();
      await rm(data, { recursive: true });
    },
  };
}
