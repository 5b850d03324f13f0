import { openThread } from '../thread';
import type { Account } from './mail-worker';
import { type Mailer, MailFailure } from './mailer';
import { isPermanent, type SmtpError } from './smtp-error';

// Microsoft 365 allows no more.
const USUAL_CONNECTIONS = 3;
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
  const thread = openThread(builtDir, 'mail-worker.js', {
    workerData: { url, from, requireTls, connections } satisfies Account,
    concurrentTasksPerWorker: 1000,
    useAtomics: false,
  });
  let starting: Promise<unknown> | undefined;
  return {
    connections,
    async send(mail) {
      // Mail waits for the thread to start, since the pool would run tasks queued before that one at a time.
      starting ??= thread.run(undefined, { name: 'start' }).finally(() => {
        starting = undefined;
      });
      await starting;
      const error: SmtpError | undefined = await thread.run(mail, { name: 'send' });
      if (!error) return;
      const { code = 'unknown', response, message } = error;
      throw new MailFailure(code, code === 'ETLS' && requireTls ? NO_TLS : (response ?? message), isPermanent(error));
    },
    verify: () => thread.run(undefined, { name: 'verify' }),
    close: () => thread.destroy(),
  };
}
