import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@shootday/core';
import { DeliveryFailure } from '../deliveries/delivery-failure';
import { openWorker } from '../worker';
import type { Account } from './mail-worker';
import type { Mail, Mailer } from './mailer';
import { isPermanent, type SmtpError } from './smtp-error';

// Microsoft 365 allows no more.
const USUAL_CONNECTIONS = 3;
const STALLED_AFTER_MS = 2 * SECOND;
// Providers lock an account that fails to log in once for each of a crew's callsheets.
const PAUSE_AFTER_FAILED_LOGIN_MS = 30 * SECOND;
const NO_TLS = 'The mail server would not encrypt the connection, so the password was not sent.';

export function needsTls(url: string): boolean {
  const { password, hostname } = new URL(url);
  return password !== '' && !/^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
}

/** Sends from a thread of its own: encoding a crew's callsheets would stall every live update. */
export function smtpMailer(
  { url, from, requireTls = needsTls(url) }: { url: string; from: string; requireTls?: boolean },
  builtDir: string,
): Mailer {
  const connections = Number(new URL(url).searchParams.get('maxConnections')) || USUAL_CONNECTIONS;
  // Between mails the thread must still hear its open connections.
  const thread = openWorker(builtDir, 'mail-worker.js', {
    workerData: { url, from, requireTls, connections } satisfies Account,
    concurrentTasksPerWorker: 1000,
    useAtomics: false,
  });
  let starting: Promise<unknown> | undefined;
  let failedLogin: { failure: DeliveryFailure; until: number } | undefined;
  const inPool = new Set<Promise<unknown>>();

  async function poolIsStalled(): Promise<boolean> {
    if (inPool.size < connections) return false;
    return Promise.race([Promise.race(inPool).then(() => false), sleep(STALLED_AFTER_MS, true, { ref: false })]);
  }

  async function deliver(mail: Mail): Promise<SmtpError | undefined> {
    if (mail.interactive && (await poolIsStalled())) return thread.run(mail, { name: 'sendUnpooled' });
    const sending = thread.run(mail, { name: 'send' });
    inPool.add(sending);
    return sending.finally(() => inPool.delete(sending));
  }

  return {
    connections,
    async send(mail) {
      if (!mail.interactive && failedLogin && performance.now() < failedLogin.until) throw failedLogin.failure;
      // Mail waits for the thread to start, since the pool would run tasks queued before that one at a time.
      starting ??= thread.run(undefined, { name: 'start' }).finally(() => {
        starting = undefined;
      });
      await starting;
      const error = await deliver(mail);
      if (!error) {
        failedLogin = undefined;
        return;
      }
      const { code = 'unknown', response, message } = error;
      const reason = code === 'ETLS' && requireTls ? NO_TLS : (response ?? message);
      const failure = new DeliveryFailure(code, reason, isPermanent(error));
      if (code === 'EAUTH') failedLogin = { failure, until: performance.now() + PAUSE_AFTER_FAILED_LOGIN_MS };
      throw failure;
    },
    verify: () => thread.run(undefined, { name: 'verify' }),
    close: () => thread.destroy(),
  };
}
