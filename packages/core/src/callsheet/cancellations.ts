import { isSamePhone } from '../deliveries/phone-number';
import type { Day } from '../records/scopes';
import { fold } from '../text';
import type { CallsheetSend } from './callsheet-send';
import { reachOf, routesOf } from './personal-call';

/** Their row was removed, and typed or imported again. */
export function isBookedAgain(day: Day, { to, textTo, personName }: CallsheetSend): boolean {
  const isReachedThere = ({ email, phone }: ReturnType<typeof reachOf>): boolean =>
    textTo && !to ? isSamePhone(phone, textTo) : email === to;
  return day.bookings
    .all()
    .some(
      (other) => isReachedThere(reachOf(day, other)) && (!personName || fold(other.personName) === fold(personName)),
    );
}

/** Calls that were sent to people who have since been removed from the day. */
export function strandedCalls(day: Day): CallsheetSend[] {
  return day.callsheetSends
    .all()
    .filter(
      ({ bookingId, sentAt, openedAt, confirmedAt }) =>
        !day.bookings.get(bookingId) && (sentAt ?? openedAt ?? confirmedAt),
    )
    .filter((send) => day.shoot.calledOff || !isBookedAgain(day, send));
}

export function needsCancelling({ call, mailStopped }: CallsheetSend): boolean {
  return !call.off || mailStopped === true;
}

/** Removing a person can be undone and mail cannot, so these wait for the next send. */
export function callsToCancel(day: Day): CallsheetSend[] {
  return strandedCalls(day).filter((send) => (send.to ?? send.textTo) && needsCancelling(send));
}

/** A cancellation that has waited is not mailed once the day, or its person, is back on. */
export function isCancellationReversed(day: Day, send: CallsheetSend): boolean {
  if (!send.call.off || day.shoot.calledOff) return false;
  return day.bookings.get(send.bookingId) !== undefined || isBookedAgain(day, send);
}

/** While it waited, its number was corrected, its person or day came or went, or the reminder was answered. */
export function isTextObsolete(day: Day, send: CallsheetSend): boolean {
  const booking = day.bookings.get(send.bookingId);
  if (isCancellationReversed(day, send) || (send.text?.reminder && send.openedAt)) return true;
  return booking ? !isSamePhone(routesOf(day, booking).textTo, send.textTo) : !send.call.off;
}
