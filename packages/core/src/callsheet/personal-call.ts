import { type Booking, isMinor } from '../check-in/booking';
import { isSamePhone } from '../deliveries/phone-number';
import { defined } from '../records';
import type { Day } from '../records/scopes';
import type { Call } from './call';
import type { CallsheetSend } from './callsheet-send';

function plannedCall(day: Day, { callTime, pickUpTime, makeUpTime, onSetTime, locationId }: Booking): Call {
  const { id, name: place, address } = day.locations.get(locationId ?? day.shoot.mainLocationId) ?? {};
  const where = { locationId: id, place, address: address || undefined };
  return { callTime, wrapTime: day.shoot.wrapTime, ...defined({ pickUpTime, makeUpTime, onSetTime, ...where }) };
}

export function callOf(day: Day, booking: Booking): Call {
  if (!day.shoot.calledOff) return plannedCall(day, booking);
  // A cancellation names the call that they were sent, even if the plan has moved to a new date.
  return { ...(sendOf(day, booking.id)?.call ?? plannedCall(day, booking)), off: true };
}

const GUARDIAN_ROLE = /\b(?:guardian|parent|mother|father|m[ou]m|dad|chaperone?)s?\b/i;

/** A name alone may be a namesake's, so something else must agree. */
function isGuardianOf(day: Day, minor: Booking, { role = '', department = '', email, phone }: Booking): boolean {
  const known = [minor.guardianEmail, minor.guardianPhone, sendOf(day, minor.id)?.to];
  return GUARDIAN_ROLE.test(`${role} ${department}`) || [email, phone].some((each) => each && known.includes(each));
}

/** How to reach someone. A minor is reached through their guardian, who may be booked too. */
export function reachOf(day: Day, booking: Booking): Pick<Booking, 'email' | 'phone'> {
  if (!isMinor(booking)) return booking;
  const { guardianName = '', guardianEmail, guardianPhone } = booking;
  const namesakes = day.bookings
    .where('personName', guardianName)
    .filter((other) => !isMinor(other) && isGuardianOf(day, booking, other));
  const guardian = namesakes.length === 1 ? namesakes[0] : undefined;
  return { email: guardianEmail ?? guardian?.email, phone: guardianPhone ?? guardian?.phone };
}

/** Where their mail and their texts go. A choice that has no address behind it gives way to the one that they have. */
export function routesOf(day: Day, booking: Booking): { email?: string; textTo?: string } {
  const { email, phone } = reachOf(day, booking);
  const reachBy = !phone ? 'mail' : !email ? 'text' : (booking.reachBy ?? 'mail');
  return { email: reachBy === 'text' ? undefined : email, textTo: reachBy === 'mail' ? undefined : phone };
}

/** The address or number that it went to has been corrected, and may be a stranger's. */
export function wentElsewhere(day: Day, { bookingId, sentAt, to, textTo }: CallsheetSend): boolean {
  const booking = day.bookings.get(bookingId);
  if (!booking || !sentAt) return false;
  const { email = to, phone = textTo } = reachOf(day, booking);
  return (to !== undefined && email !== to) || (textTo !== undefined && !isSamePhone(phone, textTo));
}

export function sendOf(day: Day, bookingId: string): CallsheetSend | undefined {
  return day.callsheetSends.where('bookingId', bookingId)[0];
}
