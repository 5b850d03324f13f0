import { type CallsheetSend, DAY, latestRevision, Refusal, toMs } from '@shootday/core';
import type { PersonalCall } from '@shootday/documents';
import { openGuestLink, signGuestLink } from '../links/guest-links';
import type { Services } from '../services';
import type { Ledger } from '../sync/ledger';

const PURPOSE = 'call';
const OUTLIVES_WRAP_MS = 7 * DAY;
const ADVICE = 'Ask the production to send your call again.';

/** The address of one person's page. */
export function callUrl(services: Services, { workspaceId }: Ledger, shootId: string, send: CallsheetSend): string {
  const { id: recordId, generation, call } = send;
  const expiresAt = Math.max(toMs(call.wrapTime), services.clock()) + OUTLIVES_WRAP_MS;
  const token = signGuestLink(services, PURPOSE, { workspaceId, shootId, recordId, generation, expiresAt });
  return `${services.publicUrl}/call/${token}`;
}

export interface OpenedCall extends PersonalCall {
  ledger: Ledger;
  send: CallsheetSend;
}

export async function openCall(services: Services, token: string): Promise<OpenedCall> {
  const { workspaceId, shootId, recordId, generation } = openGuestLink(services, PURPOSE, token, ADVICE);
  const ledger = await services.ledgers.current(workspaceId);
  const { workspace } = await ledger.office();
  const day = await ledger.day(shootId);
  const send = day.callsheetSends.get(recordId);
  const revision = latestRevision(day);
  if (!revision || send?.generation !== generation) throw new Refusal('expired', ADVICE);
  const booking = day.bookings.get(send.bookingId);
  if (!booking)
    throw new Refusal(
      'expired',
      `You are no longer booked on ${day.shoot.title}. If that is news, ring the production.`,
    );
  return { ledger, workspace, day, booking, send, revision, url: `/call/${token}` };
}
