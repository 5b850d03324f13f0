import { type Booking, isMinor } from '../check-in/booking';
import { firstName } from '../deadlines/wording';
import { composeText, type TextPart } from '../deliveries/text-message';
import type { WorkspaceSettings } from '../members/workspace';
import type { Day } from '../records/scopes';
import type { Shoot } from '../shoots/shoot';
import { clockIn, dateIn, formatDate } from '../time';
import { dayAsIssued } from './as-issued';
import type { CallsheetSend } from './callsheet-send';
import { revisionNumbered } from './printed';

interface CallToText extends Pick<CallsheetSend, 'call' | 'previousCall' | 'confirmedAt' | 'previousRevision'> {
  booking: Pick<Booking, 'personName' | 'isMinor' | 'age'> | undefined;
  reminder?: boolean;
  message?: string;
  url?: string;
}

function leadOf({ call, reminder, previousCall, previousRevision, message }: CallToText): string {
  if (reminder) return 'Reminder: ';
  if (call.off) return '';
  if (previousCall) return previousCall.off ? 'BACK ON: ' : 'CHANGED: ';
  return previousRevision && !message ? 'New callsheet: ' : '';
}

export function composeCallText(
  { twelveHour, textProvider }: WorkspaceSettings,
  shoot: Shoot,
  text: CallToText,
): string {
  const { call, booking, message, confirmedAt, url } = text;
  const { timeZone } = shoot;
  const when = `${clockIn(call.callTime, timeZone, twelveHour)}, ${formatDate(dateIn(call.callTime, timeZone), 'short')}`;
  const whose = booking && isMinor(booking) ? { typed: firstName(booking.personName), after: "'s " } : 'your ';
  const news: TextPart[] = call.off
    ? [`call at ${when} is CANCELLED. Do not come. `, { typed: shoot.calledOff?.reason, after: '. ' }]
    : [
        `call is ${when}`,
        { before: ', at ', typed: call.place },
        { before: ', ', typed: call.address },
        '. ',
        call.pickUpTime && `Pick-up ${clockIn(call.pickUpTime, timeZone, twelveHour)}. `,
      ];
  // With no provider, a reply reaches only the phone that sent the text.
  const ask = confirmedAt ? '' : textProvider ? 'Reply YES to confirm. ' : 'Confirm: ';
  return composeText([
    leadOf(text),
    { typed: shoot.title, after: ': ' },
    whose,
    ...news,
    { typed: message, after: '. ' },
    url && ask + url,
  ]);
}

/** One person's text, from the revision that they were sent. */
export function callText(settings: WorkspaceSettings, today: Day, send: CallsheetSend, url?: string): string {
  const revision = revisionNumbered(today, send.revision);
  const day = (revision && dayAsIssued(today, revision)) ?? today;
  return composeCallText(settings, day.shoot, {
    ...send,
    booking: day.bookings.getEvenRemoved(send.bookingId),
    reminder: send.text?.reminder,
    message: today.callsheetMessages.get(send.text?.messageId)?.text,
    url: today.bookings.get(send.bookingId) && url,
  });
}
