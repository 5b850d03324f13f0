import type { MailContent } from '@shootday/documents';
import type { NamedFile } from '../files/send-file';

export interface Mail extends MailContent {
  to: string;
  /** The sender's name as the reader sees it. The address is always the installation's. */
  fromName?: string;
  replyTo?: string;
  messageId?: string;
  attachments?: NamedFile[];
  /** Someone is waiting for it at a screen, so no other mail's trouble may hold it up. */
  interactive?: true;
}

export interface Mailer {
  /** How many mails it sends at once. */
  connections: number;
  /** Throws a `DeliveryFailure`. */
  send(mail: Mail): Promise<void>;
  /** Throws unless the mail server answers and accepts the sign-in. */
  verify(): Promise<unknown>;
  close(): Promise<void>;
}
