import { openThread } from '../thread';
import type { Account, SmtpError } from './mail-worker';
import { type Mailer, MailFailure } from './mailer';

/** Sends from a thread of its own: encoding a crew's callsheets would stall every live update. */
export function smtpMailer(account: Account, builtDir: string): Mailer {
  // Between mails the thread must still hear its open connections.
  const thread = openThread(builtDir, 'mail-worker.js', {
    workerData: account,
    concurrentTasksPerWorker: 32,
    useAtomics: false,
  });
  return {
    async send(mail) {
      const error: SmtpError | undefined = await thread.run(mail, { name: 'send' });
      if (!error) return;
      const { code = 'unknown', response, responseCode = 0, message } = error;
      // A wrong password is answered with a 5xx too, but that is ours to fix, and the mail should wait for it.
      const refused = responseCode >= 500 && (code === 'EENVELOPE' || code === 'EMESSAGE');
      throw new MailFailure(code, response ?? message, refused);
    },
    verify: () => thread.run(undefined, { name: 'verify' }),
    close: () => thread.destroy(),
  };
}
