import { defineTrigger } from '../actions/define-trigger';
import { checkInsOf } from './arrivals';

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
