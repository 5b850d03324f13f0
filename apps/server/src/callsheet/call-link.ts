import {
  assigneesOf,
  type CallsheetSend,
  DAY,
  type DayProgress,
  dayProgress,
  isBookedAgain,
  isLost,
  orderedShots,
  Refusal,
  shooterIdOf,
  toMs,
  wentElsewhere,
} from '@shootday/core';
import { type GuestLink, openGuestLink, signGuestLink } from '../links/guest-links';
import { shortLink } from '../links/short-links';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';
import { type SentCall, sentCall } from './sent-call';

const PURPOSE = 'call';
const OUTLIVES_WRAP_MS = 7 * DAY;
const ADVICE = 'Ask the production to send your call again.';

function linkOf({ clock }: Services, { workspaceId }: WorkspaceLog, shootId: string, send: CallsheetSend): GuestLink {
  const { id: recordId, generation, call } = send;
  return {
    workspaceId,
    shootId,
    recordId,
    generation,
    expiresAt: Math.max(toMs(call.wrapTime), clock()) + OUTLIVES_WRAP_MS,
  };
}

/** The address of one person's page. */
export function callUrl(services: Services, workspaceLog: WorkspaceLog, shootId: string, send: CallsheetSend): string {
  return `${services.publicUrl}/call/${signGuestLink(services, PURPOSE, linkOf(services, workspaceLog, shootId, send))}`;
}

export function shortCallUrl(
  services: Services,
  workspaceLog: WorkspaceLog,
  shootId: string,
  send: CallsheetSend,
): Promise<string> {
  return shortLink(services, { ...linkOf(services, workspaceLog, shootId, send), path: '/call', purpose: PURPOSE });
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

export async function openCall(services: Services, token: string): Promise<OpenedCall> {
  const { workspaceId, shootId, recordId, generation } = openGuestLink(services, PURPOSE, token, ADVICE);
  const workspaceLog = await services.workspaceLogs.current(workspaceId);
  const workspace = await workspaceLog.workspace();
  const day = await workspaceLog.day(shootId);
  const send = day.callsheetSends.get(recordId);
  const call = send?.generation === generation && sentCall(workspace, day, send, `/call/${token}`);
  if (!call || wentElsewhere(day, call.send)) throw new Refusal('expired', ADVICE);
  if (call.removed) throw isBookedAgain(day, call.send) ? new Refusal('expired', ADVICE) : new CallRemoved(call);
  const shooterId = shooterIdOf(workspace, day.bookings.get(call.booking.id) ?? call.booking);
  const shots = orderedShots(day).filter((shot) => !isLost(shot) && assigneesOf(shot).includes(shooterId));
  const { personId, isClient } = day.bookings.get(call.send.bookingId) ?? {};
  return {
    ...call,
    sendsReceipts: personId !== undefined && !isClient,
    shots,
    workspaceLog,
    progress: dayProgress(day, services.clock()),
  };
}
