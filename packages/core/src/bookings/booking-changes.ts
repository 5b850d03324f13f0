import { sendOf } from '../callsheet/personal-call';
import type { Booking } from '../check-in/booking';
import { orderAfter } from '../records/order';
import type { MutableDay } from '../records/working-copy';
import { followContacts, followName } from '../releases/follow-booking';
import { generalCall } from '../schedule/day-time';
import { nextFreeSlot } from '../schedule/next-free-slot';

/** Called with the crew, and last on the list. */
export function defaultBooking(
  day: MutableDay,
  given: Partial<Booking> = {},
): Pick<Booking, 'callTime' | 'order' | 'isTalent' | 'followsSchedule'> {
  const { callTime = generalCall(day) ?? nextFreeSlot(day).plannedStart, order = orderAfter(day.bookings.all()) } =
    given;
  const isTyped = given.callTime ?? given.makeUpTime ?? given.onSetTime;
  return { callTime, order, isTalent: false, followsSchedule: isTyped ? undefined : true };
}

/** It is the same person, so their answer, link and release stand. */
export function correctName(day: MutableDay, before: Booking, after: Booking): void {
  const send = sendOf(day, after.id);
  followName(day, before, after);
  followContacts(day, before, after);
  if (send) day.callsheetSends.update(send.id, { personName: after.personName });
  // A minor with no guardian's address is reached through the booking that has the guardian's name.
  if (day.bookings.where('personName', before.personName).length === 0)
    for (const { id } of day.bookings.where('guardianName', before.personName))
      day.bookings.update(id, { guardianName: after.personName });
}
