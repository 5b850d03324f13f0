import { SECOND } from '@shootday/core';
import { createTransport } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import { type Mailer, MailFailure } from './mailer';

interface SmtpError extends Error {
  code?: string;
  response?: string;
  responseCode?: number;
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: 8,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 60 * SECOND,
  });
  const address = addressparser(from, { flatten: true })[0]?.address ?? from;
  return {
    async send({ fromName, ...mail }) {
      try {
        await transport.sendMail({
          ...mail,
          from: fromName ? { name: fromName.replace(/[\s\p{Cc}]+/gu, ' '), address } : from,
          disableFileAccess: true,
          disableUrlAccess: true,
        });
      } catch (error) {
        const { code = 'unknown', response, responseCode = 0, message } = error as SmtpError;
        // A wrong password is answered with a 5xx too, but that is ours to fix, and the mail should wait for it.
        throw new MailFailure(
          code,
          response ?? message,
          responseCode >= 500 && (code === 'EENVELOPE' || code === 'EMESSAGE'),
        );
      }
    },
    verify: () => transport.verify(),
    close: () => transport.close(),
  };
}
