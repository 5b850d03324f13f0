import { ownAttachmentIds } from '../attachments/attachment';
import { orderedBookings } from '../check-in/arrivals';
import type { Booking } from '../check-in/booking';
import { DELIVERY_LABELS } from '../deliveries/delivery';
import { isSamePhone } from '../deliveries/phone-number';
import { keywordOf, TEXTS_STOPPED } from '../deliveries/text-message';
import { keysOf } from '../records';
import type { Day } from '../records/scopes';
import type { Tone } from '../text';
import { line } from '../text';
import { MINUTE, type Moment, toMs } from '../time';
import { type Call, sameTimeAndPlace } from './call';
import { awaitsHandText, type CallsheetSend, isOnItsWay, textFailure } from './callsheet-send';
import { callOf, reachOf, routesOf, sendOf } from './personal-call';
import type { CallsheetRevision } from './revision';

export const REMINDER_MINUTES = 30;

export const CALL_STATUSES = {
  unsent: { label: 'Not sent', tone: 'neutral' },
  changed: { label: 'Changed', tone: 'at risk' },
  no_contact: { label: 'No contact', tone: 'at risk' },
  to_text: { label: 'To text', tone: 'at risk' },
  waiting: { label: DELIVERY_LABELS.waiting, tone: 'neutral' },
  failed: { label: DELIVERY_LABELS.failed, tone: 'late' },
  sent: { label: DELIVERY_LABELS.sent, tone: 'neutral' },
  delivered: { label: DELIVERY_LABELS.delivered, tone: 'neutral' },
  opened: { label: 'Opened', tone: 'neutral' },
  confirmed: { label: 'Confirmed', tone: 'good' },
  declined: { label: 'Declined', tone: 'late' },
} as const satisfies Record<string, { label: string; tone: Tone }>;
export type CallStatus = keyof typeof CALL_STATUSES;

/** Someone booked, with their call as the plan has it now and what they were last sent. */
export interface CallRecipient {
  booking: Booking;
  /** Where their mail goes, if they get any. */
  email?: string;
  phone?: string;
  /** Their phone, if they get texts. */
  textTo?: string;
  call: Call;
  send?: CallsheetSend;
  /** Their own call, place, address or attachment is not what they were last sent. */
  affected: boolean;
  status: CallStatus;
}

function isUpToDate(
  send: CallsheetSend,
  call: Call,
  { email, textTo }: Pick<CallRecipient, 'email' | 'textTo'>,
): boolean {
  return (
    !send.cancelledAt &&
    !send.mailStopped &&
    // Someone who has their call need not have it again, only because they are now reached another way.
    (send.to === email || (!!send.openedAt && !email && !!textTo)) &&
    (isSamePhone(send.textTo, textTo) || (!!send.openedAt && !(send.textTo && textTo))) &&
    sameTimeAndPlace(send.call, call) &&
    send.call.pickUpTime === call.pickUpTime &&
    send.call.makeUpTime === call.makeUpTime &&
    send.call.onSetTime === call.onSetTime
  );
}

function statusOf({ send, call, email, affected }: Omit<CallRecipient, 'status'>): CallStatus {
  if (!send) return 'unsent';
  if (send.declinedAt && send.to === email && !call.off) return 'declined';
  if (send.cancelledAt || send.mailStopped) return 'unsent';
  if (affected) return 'changed';
  if (send.failure || textFailure(send)) return 'failed';
  if (send.confirmedAt) return 'confirmed';
  if (isOnItsWay(send)) return 'waiting';
  if (send.openedAt) return 'opened';
  if (awaitsHandText(send)) return 'to_text';
  if (send.text?.status === 'delivered') return 'delivered';
  return send.to || send.textTo ? 'sent' : 'no_contact';
}

export function recipientOf(day: Day, booking: Booking): CallRecipient {
  const { phone } = reachOf(day, booking);
  const routes = routesOf(day, booking);
  const call = callOf(day, booking);
  const send = sendOf(day, booking.id);
  const lacksAttachment = !call.off && ownAttachmentIds(day, booking).some((id) => !send?.attachmentIds?.includes(id));
  const affected = !send || lacksAttachment || !isUpToDate(send, call, routes);
  const person = { ...routes, booking, phone, call, send, affected };
  return { ...person, status: statusOf(person) };
}

export function recipients(day: Day): CallRecipient[] {
  return orderedBookings(day).flatMap((booking) => (booking.erasedAt ? [] : recipientOf(day, booking)));
}

export type Audience = 'affected' | 'everyone';

/** Who a send would go to. Nobody gets the same revision twice, so two people who send together send one set. */
export function audienceOf(
  people: readonly CallRecipient[],
  audience: Audience,
  current: CallsheetRevision | undefined,
): CallRecipient[] {
  return people.filter(
    (person) => person.affected || (audience === 'everyone' && person.send?.revision !== current?.number),
  );
}

/** Those whose call changed or is off. A change that touches nobody's call, such as a safety note, is for everyone. */
export function usualAudience(
  people: readonly CallRecipient[],
  cancellations: number,
  current: CallsheetRevision | undefined,
): Audience {
  return current || cancellations > 0 || people.some(({ affected }) => affected) ? 'affected' : 'everyone';
}

/** When they may next be reminded. Never before their mail has gone, once they have opened or declined it, or if it is out of date. */
export function remindableFrom({ send, affected, status }: CallRecipient): number | undefined {
  if (!send?.sentAt || isOnItsWay(send) || send.openedAt || affected || status === 'declined') return undefined;
  return send.lastRemindedAt ? toMs(send.lastRemindedAt) + REMINDER_MINUTES * MINUTE : 0;
}

export function mayRemind(person: CallRecipient, now: Moment): boolean {
  return (remindableFrom(person) ?? Number.POSITIVE_INFINITY) <= toMs(now);
}

export const RECIPIENT_FILTERS = {
  all: { label: 'All', statuses: keysOf(CALL_STATUSES) },
  problems: { label: 'Needs you', statuses: ['unsent', 'changed', 'no_contact', 'to_text', 'failed', 'declined'] },
  unopened: { label: 'Unopened', statuses: ['waiting', 'sent'] },
  opened: { label: 'Opened', statuses: ['opened'] },
  confirmed: { label: 'Confirmed', statuses: ['confirmed'] },
} satisfies Record<string, { label: string; statuses: CallStatus[] }>;
export type RecipientFilter = keyof typeof RECIPIENT_FILTERS;

/** They answered their text with something else, such as a question or STOP. */
function repliedWithoutConfirming({ send }: CallRecipient): boolean {
  return !!send?.reply && !send.confirmedAt && keywordOf(send.reply) !== 'start';
}

export function filterRecipients(people: readonly CallRecipient[], filter: RecipientFilter): CallRecipient[] {
  const statuses: CallStatus[] = RECIPIENT_FILTERS[filter].statuses;
  return people.filter(
    (person) => statuses.includes(person.status) || (filter === 'problems' && repliedWithoutConfirming(person)),
  );
}

/** Each filter's label with its count: "Unopened 3". */
export function recipientCounts(people: readonly CallRecipient[]): Record<RecipientFilter, string> {
  const entries = Object.entries(RECIPIENT_FILTERS).map(([filter, { label }]) => [
    filter,
    `${label} ${filterRecipients(people, filter as RecipientFilter).length}`,
  ]);
  return Object.fromEntries(entries);
}

/** What lies behind a status, in a line. */
export function statusDetail(
  { send, status, call, email, textTo }: CallRecipient,
  clock: (moment: Moment) => string,
): string {
  if (!send) return '';
  if (send.call.off && !call.off && status !== 'declined')
    return send.mailStopped
      ? 'Their cancellation was not mailed. Their page says cancelled until you send.'
      : 'Their call was cancelled. They have not been told that it is back on.';
  if (status === 'changed') {
    if (send.call.callTime !== call.callTime) return `Was told ${clock(send.call.callTime)}. The change is not sent.`;
    if (textTo && !isSamePhone(send.textTo, textTo)) return 'Nothing has gone to their number.';
    return send.to === email || !email ? 'The change is not sent.' : 'Nothing has gone to their new address.';
  }
  if (status === 'no_contact') return 'Add an email or a phone, or share their link.';
  const reminded = send.lastRemindedAt && `Reminded ${clock(send.lastRemindedAt)}`;
  const { text } = send;
  const holdUp = send.holdUp ?? (text?.status === 'waiting' && text.reason);
  const texted = (text?.status === 'sent' || text?.status === 'delivered') && !send.openedAt;
  return line(
    holdUp && `Still trying: ${holdUp}`,
    send.failure,
    send.textsStopped ? TEXTS_STOPPED : textFailure(send),
    texted && (text.byHand ? 'Texted from a phone' : send.to ? 'By mail and text' : 'By text'),
    send.reply && !send.textsStopped && `Replied “${send.reply}”`,
    send.failure && send.confirmedAt && 'Confirmed earlier',
    call.off && send.confirmedAt && 'Knows not to come',
    send.confirmedBy && 'By phone',
    send.lateMinutes !== undefined && `Running ${send.lateMinutes} min late`,
    call.off && send.declinedAt && 'Had declined',
    send.message && `“${send.message}”`,
    !send.openedAt && (send.waitingReminder ? 'Reminder waiting' : reminded),
  );
}
