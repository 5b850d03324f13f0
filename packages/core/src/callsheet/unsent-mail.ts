import type { Day } from '../records/scopes';
import { count } from '../text';
import { type CallsheetSend, textFailure } from './callsheet-send';
import { recipientOf } from './recipients';
import { nameOn } from './tell-staff';
import { naming } from './warnings';

/** Why their text failed, if another may do better. One that is only held up is left to its job, which knows if it may have gone. */
export function textToRetry(send: CallsheetSend): string | undefined {
  return send.textsStopped ? undefined : textFailure(send);
}

/** Mail or a text that has not gone, and still says what is true. Anything else needs a new send. */
export function unsentMail(day: Day): CallsheetSend[] {
  return day.callsheetSends.all().filter((send) => {
    const { failure, holdUp, bookingId, call } = send;
    if (!failure && !holdUp && !textToRetry(send)) return false;
    const booking = day.bookings.get(bookingId);
    return booking ? !recipientOf(day, booking).affected : call.off;
  });
}

/** What both apps say of that mail, if there is any. */
export function unsentMailOffer(day: Day): { label: string; reason: string } | undefined {
  const sends = unsentMail(day);
  const [textReason] = sends.flatMap((send) => textToRetry(send) ?? []);
  const reason = sends.find(({ holdUp }) => holdUp)?.holdUp ?? sends[0]?.failure ?? textReason;
  return reason
    ? {
        label: `Try ${count(sends.length, textReason ? 'message' : 'mail')} again now`,
        reason: `${naming('It has not reached', sends.map(nameOn))} The reason given: ${reason}`,
      }
    : undefined;
}
