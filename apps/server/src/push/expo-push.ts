import { type AlertChange, jobKind, jobOf, MINUTE } from '@shootday/core';
import { z } from 'zod';
import { DeliveryFailure } from '../deliveries/delivery-failure';
import { callProvider } from '../deliveries/provider-http';
import { type DeliveryOutcome, handleJob, type JobHandler } from '../jobs/job-handler';
import type { Services } from '../services';
import type { Push } from './push-services';

export interface ExpoPush extends Omit<Push, 'message'> {
  message: Push['message'] | { change: AlertChange };
  expoToken: string;
}

const RECEIPT_AFTER_MS = 15 * MINUTE;
const receiptJob = jobKind<{ ticketId: string; expoToken: string }>('push.expoReceipt', 'expo push');

/** Expo's own answer is a ticket, and Apple's or Google's, later, a receipt. They have one shape. */
const Ticket = z.object({
  status: z.enum(['ok', 'error']),
  id: z.string().optional(),
  message: z.string().optional(),
  details: z.object({ error: z.string().optional() }).optional(),
});

async function callExpo<Data>({ push }: Services, path: string, json: unknown, data: z.ZodType<Data>): Promise<Data> {
  if (!push) throw new DeliveryFailure('off', 'This server sends no push.', true);
  const { ok, status, body } = await callProvider('Expo', `${push.expoUrl}/${path}`, {
    json,
    timeout: push.timeout,
    headers: { authorization: push.expoAccessToken && `Bearer ${push.expoAccessToken}` },
  });
  const reply = z.object({ data }).safeParse(body);
  if (ok && reply.success) return reply.data.data;
  throw new DeliveryFailure(String(status), `Expo answered ${status}.`, !ok && status < 500 && status !== 429);
}

async function check({ database }: Services, expoToken: string, ticket: z.infer<typeof Ticket>): Promise<void> {
  if (ticket.status === 'ok') return;
  const code = ticket.details?.error ?? 'unknown';
  if (code === 'DeviceNotRegistered') await database.pushDevices.deleteMany({ address: expoToken });
  throw new DeliveryFailure(code, `Expo answered ${code}.`, code !== 'MessageRateExceeded');
}

function contentOf(message: ExpoPush['message']): object {
  // Apple forbids high priority for a push that shows nothing, and Google demotes an app that sends many.
  if ('change' in message) return { data: message, _contentAvailable: true, priority: 'normal' };
  const { id, title, body, path, scheduledAhead } = message;
  // On iOS this takes the place of the phone's own alert, as `tag` does on Android. Notices must not have one: Google
  // keeps only four such pushes for a phone with no signal.
  const collapseId = scheduledAhead ? id : undefined;
  // With no `sound`, iOS stays quiet. On Android the app's channel does that.
  return { title, body, data: { path }, priority: 'high', tag: id, collapseId, channelId: 'silent' };
}

export async function sendExpoPush(
  services: Services,
  { expoToken, message, ttlSeconds }: ExpoPush,
  { workspaceId }: { workspaceId: string },
): Promise<DeliveryOutcome> {
  const push = { ...contentOf(message), to: expoToken, ttl: ttlSeconds };
  const [ticket] = await callExpo(services, 'send', [push], z.tuple([Ticket]));
  await check(services, expoToken, ticket);
  if (ticket.id)
    await services.jobs.enqueue(workspaceId, [jobOf(receiptJob, { ticketId: ticket.id, expoToken })], RECEIPT_AFTER_MS);
  return { status: 'sent' };
}

export function readExpoReceipt(services: Services): JobHandler {
  return handleJob(receiptJob, {
    async run({ ticketId, expoToken }) {
      const receipts = await callExpo(services, 'getReceipts', { ids: [ticketId] }, z.record(z.string(), Ticket));
      const receipt = receipts[ticketId];
      if (receipt)
        await check(services, expoToken, receipt).catch((err) =>
          services.log.warn({ err }, 'a push was not delivered'),
        );
    },
  });
}
