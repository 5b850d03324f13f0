import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import ky from 'ky';
import puppeteer from 'puppeteer-core';
import { glob } from 'tinyglobby';
import { chromiumOnPath, firefoxOnPath, headlessShellOnPath } from '../../scripts/test-tools';
import { freePort } from './free-port';
import { until } from './until';

// Playwright drives only its own builds of Firefox and WebKit. These are the system's, behind one small interface.

async function byPuppeteer(options) {
  const browser = await puppeteer.launch(options);
  const page = await browser.newPage();
  return {
    resize: (width, height) => page.setViewport({ width, height }),
    open: (url) => page.goto(url),
    run: (script, ...args) => page.evaluate(script, ...args),
    async press(first, ...through) {
      await page.mouse.move(...first);
      await page.mouse.down();
      for (const point of through) await page.mouse.move(...point);
      await page.mouse.up();
    },
    type: (text) => page.keyboard.type(text),
    close: () => browser.close(),
  };
}

async function webKit() {
  const [port, home] = [await freePort(), await mkdtemp(join(tmpdir(), 'shootday-webkit-'))];
  const screen = execa('Xvfb', ['-displayfd', '1', '-screen', '0', '1400x1100x24'], { reject: false });
  const [display] = await once(screen.stdout, 'data');
  const env = { DISPLAY: `:${Number(display)}`, HOME: home, WEBKIT_DISABLE_COMPOSITING_MODE: '1' };
  const driver = execa('WebKitWebDriver', [`--port=${port}`], { env, reject: false, stdio: 'ignore' });
  const http = ky.create({ prefixUrl: `http://127.0.0.1:${port}`, timeout: 60_000, throwHttpErrors: false, retry: 0 });
  async function call(path, json, method = json ? 'post' : 'get') {
    const { value } = await http(path, { method, json }).json();
    if (value?.error) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }
  await until('WebKitWebDriver', () => call('status'));
  const [binary] = await glob('/usr/lib/*/webkit*gtk-*/MiniBrowser', { absolute: true });
  const { sessionId } = await call('session', {
    capabilities: { alwaysMatch: { 'webkitgtk:browserOptions': { binary, args: ['--automation'] } } },
  });
  const send = (path, json) => call(`session/${sessionId}/${path}`, json);
  const act = (type, actions) => send('actions', { actions: [{ type, id: type, actions }] });
  const moveTo = ([x, y]) => ({ type: 'pointerMove', x: Math.round(x), y: Math.round(y) });
  return {
    resize: (width, height) => send('window/rect', { width, height }),
    open: (url) => send('url', { url }),
    run: (script, ...args) => send('execute/sync', { script: `return (${script})(...arguments)`, args }),
    press: (first, ...through) =>
      act('pointer', [
        moveTo(first),
        { type: 'pointerDown', button: 0 },
        ...through.map(moveTo),
        { type: 'pointerUp', button: 0 },
      ]),
    type: (text) =>
      act(
        'key',
        [...text].flatMap((value) => ['keyDown', 'keyUp'].map((type) => ({ type, value }))),
      ),
    async close() {
      await call(`session/${sessionId}`, undefined, 'delete');
      for (const child of [driver, screen]) child.kill();
      await Promise.all([driver, screen]);
      await rm(home, { recursive: true, maxRetries: 5 });
    },
  };
}

export const ENGINES = {
  Chromium: () =>
    byPuppeteer({
      executablePath: headlessShellOnPath() ?? chromiumOnPath(),
      args: process.getuid?.() === 0 ? ['--no-sandbox'] : [],
    }),
  Firefox: () =>
    byPuppeteer({
      browser: 'firefox',
      executablePath: firefoxOnPath(),
      // Without it, Firefox ignores the settings that keep it from calling home.
      env: { ...process.env, MOZ_REMOTE_SETTINGS_DEVTOOLS: '1' },
      extraPrefsFirefox: { 'network.dns.disabled': true },
    }),
  WebKit: webKit,
};
