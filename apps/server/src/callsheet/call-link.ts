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
import type { GuestLink } from '../links/guest';
import type { LinkKind } from '../links/guest-links';
import { linkTo, openLink } from '../links/guest-links';
import type { Services } from '../services';
import type { OpenedDay } from '../shoots/open-day';
import type { WorkspaceLog } from '../sync/workspace-log';
import { type SentCall, sentCall } from './sent-call';

const OUTLIVES_WRAP_MS = 7 * DAY;
export const CALL: LinkKind = { path: '/call', purpose: 'call', advice: 'Ask the production to send your call again.' };

/** The link to one person's page. */
export function callLink({ clock }: Services, opened: OpenedDay, { id, generation, call }: CallsheetSend): GuestLink {
  return linkTo(opened, id, Math.max(toMs(call.wrapTime), clock()) + OUTLIVES_WRAP_MS, generation);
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
  const { link, workspaceLog, workspace, day } = await openLink(services, CALL, token);
  const send = day.callsheetSends.get(link.recordId);
  const call = send?.generation === link.generation && sentCall(workspace, day, send, `/call/${token}`);
  if (!call || wentElsewhere(day, call.send)) throw new Refusal('expired', CALL.advice);
  if (call.removed) throw isBookedAgain(day, call.send) ? new Refusal('expired', CALL.advice) : new CallRemoved(call);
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
