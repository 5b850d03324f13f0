import { defineTrigger } from '../actions/define-trigger';
import { reachOf } from '../callsheet/personal-call';
import { type Booking, isMinor } from '../check-in/booking';
import { isSamePhone } from '../deliveries/phone-number';
import type { Day } from '../records/scopes';

/** They, and the minors whose messages go to the address on their booking. */
function reachedThrough(day: Day, booking: Booking, field: 'email' | 'phone'): Booking[] {
  const address = reachOf(day, booking)[field];
  const wards = day.bookings
    .where('guardianName', booking.personName)
    .filter((other) => isMinor(other) && !other[field === 'email' ? 'guardianEmail' : 'guardianPhone']);
  return [booking, ...wards.filter((ward) => reachOf(day, ward)[field] === address)];
}

/** An announcement that went to a wrong address has not reached its person, whatever came back from there. */
export const failMisaddressedAnnouncements = defineTrigger({
  on: ['bookings'],
  run(day, changes) {
    const { announcementReceipts: receipts } = day;
    if (receipts.size === 0) return;
    for (const { before, after } of changes) {
      if (!before || after.removed) continue;
      const [was, now] = [reachOf(day, before), reachOf(day, after)];
      for (const field of ['email', 'phone'] as const) {
        const same = field === 'email' ? was.email === now.email : isSamePhone(was.phone, now.phone);
        if (same || !was[field] || !now[field]) continue;
        const ways = field === 'email' ? ['mail'] : ['text', 'hand'];
        for (const { id, by = '', status } of reachedThrough(day, after, field).flatMap(({ id }) =>
          receipts.where('bookingId', id),
        ))
          if (ways.includes(by) && status !== 'waiting')
            receipts.update(id, {
              misaddressed: true,
              status: 'failed',
              reason: `Their ${field} has been corrected since. Tell them again.`,
              acknowledgedAt: undefined,
              reply: undefined,
            });
      }
    }
  },
});
