import { defineTrigger } from '../actions/define-trigger';
import { uncancelled } from '../records/facts';
import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { minutesBetween } from '../time';
import type { Booking } from './booking';
import type { CheckIn } from './check-in';

/** A person's check-ins that stand, the earliest first. */
export function checkInsOf(day: Day, bookingId: string): (CheckIn & { at: string })[] {
  return uncancelled(day.checkIns.where('bookingId', bookingId));
}

/** In the order of the crew list. */
export function orderedBookings(day: Day): Booking[] {
  return sortBy(day.bookings.all(), 'order', 'id');
}

/** Everyone booked eats, whether or not they are in yet. */
export function lunchCount(day: Day): number {
  return day.bookings.size;
}

/** Minutes since the call of someone who is still expected, or 0. */
export function minutesOverdue({ shoot }: Day, { checkedInAt, absent, callTime }: Booking, now: number): number {
  return checkedInAt || absent || shoot.calledOff ? 0 : Math.max(0, minutesBetween(callTime, now));
}

export function headcount(day: Day, now: number): { booked: number; present: number; late: number } {
  const bookings = day.bookings.all();
  return {
    booked: bookings.length,
    present: bookings.filter((booking) => booking.checkedInAt).length,
    late: bookings.filter((booking) => minutesOverdue(day, booking, now) > 0).length,
  };
}

/** The earliest check-in holds, and outranks a mark of absence for as long as it stands. */
export const deriveArrivals = defineTrigger({
  on: ['checkIns', 'bookings'],
  run(day, changes) {
    for (const { collection, after } of changes) {
      const booking = day.bookings.get(collection === 'checkIns' ? after.bookingId : after.id);
      if (!booking) continue;
      const checkedInAt = checkInsOf(day, booking.id)[0]?.at;
      const absent = checkedInAt ? undefined : booking.markedAbsent;
      if (checkedInAt !== booking.checkedInAt || absent !== booking.absent)
        day.bookings.update(booking.id, { checkedInAt, absent });
    }
  },
});
