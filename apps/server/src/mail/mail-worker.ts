import { createTransport, type Transporter } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import Tinypool from 'tinypool';
import type { Mail } from './mailer';
import type { SmtpError } from './smtp-error';

export interface Account {
  url: string;
  from: string;
  requireTls: boolean;
  connections: number;
}

const { url, from, requireTls, connections }: Account = Tinypool.workerData;
const address = addressparser(from, { flatten: true })[0]?.address ?? from;
const settings = {
  url,
  ...(requireTls && { requireTLS: true }),
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 60_000,
};
const pool = createTransport({ ...settings, pool: true, maxConnections: connections });

export const send = (mail: Mail): Promise<SmtpError | undefined> => sendOver(pool, mail);

export async function sendUnpooled(mail: Mail): Promise<SmtpError | undefined> {
  const transport = createTransport(settings);
  return sendOver(transport, mail).finally(() => transport.close());
}

async function sendOver(
  transport: Pick<Transporter, 'sendMail'>,
  { fromName, attachments, interactive: _, ...content }: Mail,
): Promise<SmtpError | undefined> {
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
    const { message, code, command, response, responseCode } = error as SmtpError;
    return { message, code, command, response, responseCode };
  }
}

export const verify = (): Promise<unknown> => pool.verify();

/** Does nothing, so that its answer says that the thread is up. */
export const start = (): void => undefined;
