import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { Api, signIn } from '@shootday/client';
import { execa } from 'execa';
import { startLocalLookUps } from '../../apps/cli/dev/look-ups/local-look-ups';
import { freePort } from './free-port';

export const temporaryFolder = () => mkdtemp(join(tmpdir(), 'shootday-'));

// An account that is set in the developer's shell must never be used by a test.
const NO_ACCOUNTS = { SMTP_URL: '', IMAP_URL: '', SMS_URL: '' };
const { weatherUrl: WEATHER_URL, placesUrl: PLACES_URL } = await startLocalLookUps();

/** Runs the built `shootday` command. A failure is a result, not an error. */
export function shootday(args, { root = '.', ...options } = {}) {
  return execa(process.execPath, [resolve(root, 'bin/shootday.js'), ...args], {
    reject: false,
    all: true,
    ...options,
    env: { ...NO_ACCOUNTS, WEATHER_URL, PLACES_URL, ...options.env },
  });
}

/** Runs `shootday start` until it says where to go. */
export async function startCommand(data, args = [], { port: given, ...options } = {}) {
  const port = given ?? (await freePort());
  const running = shootday(['start', '--data', data, '--port', String(port), ...args], options);
  let printed = '';
  await new Promise((ready, fail) => {
    running.stdout.on('data', (chunk) => {
      printed += chunk;
      if (printed.includes('  Data  ')) ready();
    });
    running.then(({ all }) => fail(new Error(all)));
  });
  const url = `http://localhost:${port}`;
  return {
    url,
    printed,
    pid: running.pid,
    setUpLink: /\S+\/plan\/setup#\S+/.exec(printed)?.[0],
    inbox: /Inbox +(\S+)/.exec(printed)?.[1],
    /** Signs in with a code from the command line. Returns a way to call a server as that member. */
    async signIn(email) {
      const [code] = /\d{8}/.exec((await shootday(['code', email, '--data', data], options)).stdout);
      const session = await signIn(url, { email, code });
      const call = (serverUrl, path, body) =>
        new Api({ ...session, serverUrl })[body ? 'post' : 'get'](path.slice(1), body);
      return Object.assign(call, { session });
    },
    stop(signal = 'SIGINT') {
      running.kill(signal);
      return running;
    },
  };
}
