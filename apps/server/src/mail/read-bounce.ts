import { simpleParser } from 'mailparser';
import { OUR_MESSAGE_ID } from './send-mail';

export interface Bounce {
  deliveryId: string;
  reason: string;
}

function fieldOf(report: string, name: string): string | undefined {
  return new RegExp(`^${name}:(?:\\s*[\\w-]+;)?\\s*(.+)$`, 'im').exec(report)?.[1]?.trim();
}

/** Nothing, unless it says that one of our mails has failed for good. */
export async function readBounce(source: Buffer): Promise<Bounce | undefined> {
  const [, deliveryId] = OUR_MESSAGE_ID.exec(source.toString('latin1')) ?? [];
  if (!deliveryId) return undefined;
  const { attachments, headers } = await simpleParser(source, {
    keepDeliveryStatus: true,
    skipHtmlToText: true,
  } as object);
  const part = attachments.find(({ contentType }) => /^message\/(global-)?delivery-status$/.test(contentType));
  if (!part) return headers.has('x-failed-recipients') ? { deliveryId, reason: 'It bounced.' } : undefined;
  // The action decides, and not the code: a report of a delay may carry a 5, and one that gives up a 4.
  const failed = part.content
    .toString()
    .replace(/\r?\n[ \t]+/g, ' ')
    .split(/(?:\r?\n){2}/)
    .find((recipient) => /^failed/i.test(fieldOf(recipient, 'Action') ?? ''));
  if (!failed) return undefined;
  return {
    deliveryId,
    reason: `It bounced: ${fieldOf(failed, 'Diagnostic-Code') ?? fieldOf(failed, 'Status') ?? 'no reason was given.'}`,
  };
}
