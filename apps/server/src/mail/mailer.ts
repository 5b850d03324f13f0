import type { MailContent } from '@shootday/documents';
import type { NamedFile } from '../files/send-file';

export interface Mail extends MailContent {
  to: string;
  /** The sender's name as the reader sees it. The address is always the installation's. */
  fromName?: string;
  replyTo?: string;
  attachments?: NamedFile[];
  /** Someone is waiting for it at a screen, so no other mail's trouble may hold it up. */
  interactive?: true;
}

export interface Mailer {
  /** How many mails it sends at once. */
  connections: number;
  /** Throws a `MailFailure`. */
  send(mail: Mail): Promise<void>;
  /** Throws unless the mail server answers and accepts the sign-in. */
  verify(): Promise<unknown>;
  close(): Promise<void>;
}

export class MailFailure extends Error {
  // Private, so that a logged error leaves it out: a mail server's words often quote the address.
  readonly #reason: string;

  constructor(
    code: string,
    reason: string,
    /** The mail server said no for good, so trying again would not help. */
    readonly refused: boolean,
  ) {
    super(`The mail was not sent (${code}).`);
    this.#reason = reason;
  }

  get reason(): string {
    return this.#reason;
  }
}
