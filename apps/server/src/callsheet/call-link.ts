import {
  type CallsheetSend,
  DAY,
  type Day,
  type DayProgress,
  dayProgress,
  isBookedAgain,
  Refusal,
  reachOf,
  toMs,
} from '@shootday/core';
import { openGuestLink, signGuestLink } from '../links/guest-links';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';
import { type SentCall, sentCall } from './sent-call';

const PURPOSE = 'call';
const OUTLIVES_WRAP_MS = 7 * DAY;
const ADVICE = 'Ask the production to send your call again.';

/** The address of one person's page. */
export function callUrl(
  services: Services,
  { workspaceId }: WorkspaceLog,
  shootId: string,
  send: CallsheetSend,
): string {
  const { id: recordId, generation, call } = send;
  const expiresAt = Math.max(toMs(call.wrapTime), services.clock()) + OUTLIVES_WRAP_MS;
  const token = signGuestLink(services, PURPOSE, { workspaceId, shootId, recordId, generation, expiresAt });
  return `${services.publicUrl}/call/${token}`;
}

export interface OpenedCall extends SentCall {
  workspaceLog: WorkspaceLog;
  progress: DayProgress;
}

/** Its person was taken off the day. */
export class CallRemoved extends Refusal {
  constructor(readonly call: SentCall) {
    super('expired', 'This call is cancelled. If that is news, ring the production.');
  }
}

/** The old address may be a stranger's, so its link stops working as soon as the address is corrected. */
function wentToOldAddress(day: Day, { bookingId, sentAt, to }: CallsheetSend): boolean {
  const booking = day.bookings.get(bookingId);
  return booking !== undefined && sentAt !== undefined && (reachOf(day, booking).email ?? to) !== to;
}

export async function openCall(services: Services, token: string): Promise<OpenedCall> {
  const { workspaceId, shootId, recordId, generation } = openGuestLink(services, PURPOSE, token, ADVICE);
  const workspaceLog = await services.workspaceLogs.current(workspaceId);
  const workspace = await workspaceLog.workspace();
  const day = await workspaceLog.day(shootId);
  const send = day.callsheetSends.get(recordId);
  const call = send?.generation === generation && sentCall(workspace, day, send, `/call/${token}`);
  if (!call || wentToOldAddress(day, call.send)) throw new Refusal('expired', ADVICE);
  if (call.removed) throw isBookedAgain(day, call.send) ? new Refusal('expired', ADVICE) : new CallRemoved(call);
  return { ...call, workspaceLog, progress: dayProgress(day, services.clock()) };
}
