import { step } from '../actions/step';
import type { HandText } from '../callsheet/hand-texts';
import type { CallsheetMessage } from '../callsheet/message';
import { reachOf } from '../callsheet/personal-call';
import { messagesTo } from '../callsheet/sent-messages';
import { type Booking, isMinor } from '../check-in/booking';
import { firstName } from '../deadlines/wording';
import { DELIVERY_LABELS } from '../deliveries/delivery';
import { composeText } from '../deliveries/text-message';
import type { WorkspaceSettings } from '../members/workspace';
import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { count, line, type Tone } from '../text';
import type { AnnouncementReceipt } from './receipt';

export const ANNOUNCEMENT_TEXT = {
  title: 'Tell everyone',
  about: 'Each person gets it their quickest way, and you see who has got it.',
  whom: 'Whom to tell',
  tell: (people: number | undefined): string =>
    people === undefined ? 'Tell everyone now' : `Tell ${count(people, 'person', 'people')}`,
} as const;

export interface SentAnnouncement {
  receipt: AnnouncementReceipt;
  booking: Booking;
  message: CallsheetMessage;
}

/** Nothing, once the message is withdrawn or the person is off the day. */
export function sentAnnouncement(day: Day, receipt: AnnouncementReceipt | undefined): SentAnnouncement | undefined {
  const [booking, message] = [day.bookings.get(receipt?.bookingId), day.callsheetMessages.get(receipt?.messageId)];
  return receipt && booking && message && { receipt, booking, message };
}

/** Those that one person has yet to say that they got, the latest first. */
export function unacknowledged(day: Day, bookingId: string): CallsheetMessage[] {
  const open = day.announcementReceipts.where('bookingId', bookingId).filter(({ acknowledgedAt }) => !acknowledgedAt);
  return messagesTo(day, bookingId).filter(({ id }) => open.some(({ messageId }) => messageId === id));
}

export function announcementSms(
  { textProvider }: WorkspaceSettings,
  { shoot }: Day,
  { booking, message }: SentAnnouncement,
  url: string | undefined,
): string {
  const ask = textProvider ? 'Reply YES if you got this. ' : 'Got it? ';
  // A guardian gets one for each child, with a link of its own.
  const child = isMinor(booking) && { before: 'For ', typed: firstName(booking.personName), after: ': ' };
  return composeText([
    { typed: shoot.title, after: ': ' },
    child,
    { typed: message.text, after: '. ' },
    url && ask + url,
  ]);
}

export function announcementsToTextByHand(day: Day): SentAnnouncement[] {
  return day.announcementReceipts
    .where('by', 'hand')
    .flatMap(
      (receipt) => (receipt.status === 'waiting' && !receipt.acknowledgedAt && sentAnnouncement(day, receipt)) || [],
    );
}

export function announcementsByHand(settings: WorkspaceSettings, day: Day): HandText[] {
  const announcements = announcementsToTextByHand(day).flatMap((sent) => {
    const [{ id }, booking] = [sent.receipt, sent.booking];
    const { phone } = reachOf(day, booking);
    const body: HandText['body'] = (url) => announcementSms(settings, day, sent, url);
    return phone ? { id, name: booking.personName, phone, body, done: step('announcement.markTexted', { id }) } : [];
  });
  return sortBy(announcements, 'name');
}

const WAYS = { text: 'By text', mail: 'By mail', hand: 'From a phone', app: 'In the app' };

export interface Acknowledgements {
  headline: string;
  /** Those who have not answered come first. */
  people: { id: string; name: string; label: string; tone: Tone; detail: string }[];
}

function standingOf({ acknowledgedAt, by, status }: AnnouncementReceipt): { label: string; tone: Tone } {
  if (acknowledgedAt) return { label: 'Got it', tone: 'good' };
  if (by === 'hand' && status === 'waiting') return { label: 'To text', tone: 'at risk' };
  return { label: DELIVERY_LABELS[status], tone: status === 'failed' ? 'late' : 'neutral' };
}

/** Nothing, for a message that went with a callsheet. */
export function acknowledgements(day: Day, messageId: string): Acknowledgements | undefined {
  const sent = day.announcementReceipts
    .where('messageId', messageId)
    .flatMap((receipt) => sentAnnouncement(day, receipt) ?? []);
  if (sent.length === 0) return undefined;
  const inOrder = sortBy(
    sent,
    ({ receipt }) => Number(!!receipt.acknowledgedAt),
    ({ booking }) => booking.personName,
  );
  return {
    headline: `${sent.filter(({ receipt }) => receipt.acknowledgedAt).length} of ${sent.length} got it`,
    people: inOrder.map(({ receipt, booking }) => ({
      ...standingOf(receipt),
      id: booking.id,
      name: booking.personName,
      detail: line(receipt.by && WAYS[receipt.by], receipt.reason, receipt.reply && `Replied “${receipt.reply}”`),
    })),
  };
}
