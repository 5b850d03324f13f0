import type { Day } from '../records/scopes';
import { fold } from '../text';
import type { CallsheetSend } from './callsheet-send';
import { reachOf } from './personal-call';

/** Their row was removed, and typed or imported again. */
export function isBookedAgain(day: Day, { to, personName }: CallsheetSend): boolean {
  return day.bookings
    .all()
    .some((other) => reachOf(day, other).email === to && (!personName || fold(other.personName) === fold(personName)));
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
  return strandedCalls(day).filter((send) => send.to && needsCancelling(send));
}

/** A cancellation that has waited is not mailed once the day, or its person, is back on. */
export function isCancellationReversed(day: Day, send: CallsheetSend): boolean {
  if (!send.call.off || day.shoot.calledOff) return false;
  return day.bookings.get(send.bookingId) !== undefined || isBookedAgain(day, send);
}
