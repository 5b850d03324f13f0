import type { Day } from '../records/scopes';
import { count } from '../text';
import type { CallsheetSend } from './callsheet-send';
import { recipientOf } from './recipients';

/** Mail that failed or is held up, and still says what is true. Anything else needs a new send. */
export function unsentMail(day: Day): CallsheetSend[] {
  return day.callsheetSends.all().filter(({ failure, holdUp, bookingId, call }) => {
    if (!failure && !holdUp) return false;
    const booking = day.bookings.get(bookingId);
    return booking ? !recipientOf(day, booking).affected : call.off;
  });
}

/** What both apps say of that mail, if there is any. */
export function unsentMailOffer(day: Day): { label: string; reason: string } | undefined {
  const sends = unsentMail(day);
  const reason = sends.find(({ holdUp }) => holdUp)?.holdUp ?? sends[0]?.failure;
  return reason ? { label: `Try ${count(sends.length, 'mail')} again now`, reason: `Not sent: ${reason}` } : undefined;
}
