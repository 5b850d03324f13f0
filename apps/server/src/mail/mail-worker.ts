import { createTransport } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import Tinypool from 'tinypool';
import type { Mail } from './mailer';

export interface Account {
  url: string;
  from: string;
}

/** Returned and not thrown, since an error loses its fields on the way between threads. */
export interface SmtpError {
  message: string;
  code?: string;
  response?: string;
  responseCode?: number;
}

const { url, from }: Account = Tinypool.workerData;
const address = addressparser(from, { flatten: true })[0]?.address ?? from;
const transport = createTransport({
  url,
  pool: true,
  maxConnections: 8,
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 60_000,
});

export async function send({ fromName, attachments, ...content }: Mail): Promise<SmtpError | undefined> {
  try {
    await transport.sendMail({
      ...content,
      attachments: attachments?.map((file) => ({ ...file, content: Buffer.from(file.content) })),
      from: fromName ? { name: fromName.replace(/[\s\p{Cc}]+/gu, ' '), address } : from,
      disableFileAccess: true,
      disableUrlAccess: true,
    });
    return undefined;
  } catch (error) {
    const { message, code, response, responseCode } = error as SmtpError;
    return { message, code, response, responseCode };
  }
}

export const verify = (): Promise<unknown> => transport.verify();
