import { DAY, MINUTE, SECOND } from '@shootday/core';
import type { ImapFlow, MailboxObject } from 'imapflow';
import { reportDelivery } from '../deliveries/tracking';
import type { Services } from '../services';
import { needsTls } from './smtp-mailer';

const LOOK_EVERY_MS = MINUTE;
const FIRST_LOOK_BACK_MS = 7 * DAY;
// A report comes ahead of the mail that it quotes, whose attachments are of no use.
const MAX_BYTES_READ = 128 * 1024;
const LOOKS_LIKE_A_BOUNCE = /multipart\/report|^x-failed-recipients:|^from:.*(mailer-daemon|postmaster)/im;

/** Opens the mailbox read-only, so that nothing in it is marked as seen. */
export async function withMailbox<Result>(
  url: string,
  read: (client: ImapFlow, mailbox: MailboxObject) => Promise<Result>,
): Promise<Result> {
  const { protocol, hostname, port, username, password, pathname } = new URL(url);
  const secure = protocol === 'imaps:';
  // The mail libraries are large, and most servers have no mailbox to read.
  const imap = await import('imapflow');
  const client = new imap.ImapFlow({
    host: hostname,
    port: Number(port) || (secure ? 993 : 143),
    secure,
    ...(!secure && { doSTARTTLS: needsTls(url) }),
    auth: { user: decodeURIComponent(username), pass: decodeURIComponent(password) },
    logger: false,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 30 * SECOND,
  });
  // The command that was under way rejects too.
  client.on('error', () => undefined);
  try {
    await client.connect();
    return await read(
      client,
      await client.mailboxOpen(decodeURIComponent(pathname.slice(1)) || 'INBOX', { readOnly: true }),
    );
  } catch (error) {
    const { responseText } = error as { responseText?: string };
    throw responseText ? new Error(`The mailbox said: ${responseText}`) : error;
  } finally {
    client.close();
  }
}

export async function readBounces(services: Services, url: string): Promise<void> {
  const { readBounce } = await import('./read-bounce');
  const { mailboxes } = services.database;
  const { host, username } = new URL(url);
  return withMailbox(url, async (client, { path, uidValidity }) => {
    const _id = [host, username, path, uidValidity].join(' ');
    const lastUid = (await mailboxes.findOne({ _id }))?.lastUid;
    const unread = lastUid ? { uid: `${lastUid + 1}:*` } : { since: new Date(Date.now() - FIRST_LOOK_BACK_MS) };
    // A range that ends in * always holds the last mail, however old.
    const uids = ((await client.search(unread, { uid: true })) || []).filter((uid) => uid > (lastUid ?? 0));
    if (uids.length === 0) return;
    const mails = await client.fetchAll(
      `${uids[0]}:${uids.at(-1)}`,
      { headers: ['content-type', 'from', 'x-failed-recipients'] },
      { uid: true },
    );
    for (const { uid, headers } of mails) {
      if (!LOOKS_LIKE_A_BOUNCE.test(String(headers))) continue;
      const { source } =
        (await client.fetchOne(String(uid), { source: { maxLength: MAX_BYTES_READ } }, { uid: true })) || {};
      // One that cannot be parsed must not keep the rest from being read.
      const bounce = source && (await readBounce(source).catch(() => undefined));
      if (bounce) await reportDelivery(services, bounce.deliveryId, { status: 'failed', reason: bounce.reason });
    }
    await mailboxes.updateOne({ _id }, { $max: { lastUid: uids.at(-1) } }, { upsert: true });
  });
}

export async function watchForBounces(services: Services): Promise<number> {
  if (services.imapUrl) await readBounces(services, services.imapUrl);
  return LOOK_EVERY_MS;
}
