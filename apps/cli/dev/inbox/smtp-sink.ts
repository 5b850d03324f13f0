import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface SmtpSink {
  smtpUrl: string;
  close(): Promise<void>;
}

/** A real SMTP server on loopback that hands each mail to `receive`, and passes none on. */
export async function startSmtpSink(
  receive: (raw: Buffer) => Promise<unknown>,
  options: SMTPServerOptions = {},
): Promise<SmtpSink> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _, done) =>
      void buffer(stream)
        .then(receive)
        .then(() => done(), done),
    ...options,
  });
  // A sender that hangs up is no fault of the sink's.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
