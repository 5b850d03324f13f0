import { orderedBookings } from '../check-in/arrivals';
import type { Booking } from '../check-in/booking';
import { personKey, SAME_PERSON } from '../check-in/same-person';
import { groupBy } from '../records/lists';
import { pairUp } from '../records/pair-up';
import type { Day } from '../records/scopes';
import type { Shoot } from '../shoots/shoot';
import { daysBetween, formatDate } from '../time';

/** The other shoots that are near enough to want the same people. A night shoot reaches into the next date. */
export function neighbouringShoots(shoots: readonly Shoot[], shoot: Shoot): Shoot[] {
  return shoots.filter(
    ({ id, archived, date }) => id !== shoot.id && !archived && Math.abs(daysBetween(date, shoot.date)) <= 1,
  );
}

/** A warning, by booking id, for each person who is on this day twice or is wanted elsewhere at the same time. */
export function doubleBookings(day: Day, others: readonly Day[]): Map<string, string> {
  const warnings = new Map<string, string>();
  const bookings = orderedBookings(day).filter(({ erasedAt }) => !erasedAt);
  const namesakes = [...groupBy(bookings, personKey).values()].filter(({ length }) => length > 1);
  const reachable = namesakes.flat().filter(({ email, phone }) => email || phone);
  const alike = groupBy(reachable, (booking) => `${personKey(booking)} ${booking.email ?? booking.phone}`);
  for (const [, ...repeats] of alike.values())
    for (const { id, personName } of repeats) warnings.set(id, `${personName} is on this day twice.`);

  const leaves = ({ hardOut }: Booking, { shoot }: Day): string => hardOut ?? shoot.wrapTime;
  for (const other of others) {
    const known = new Set(other.bookings.all().flatMap((booking) => [personKey(booking), booking.email ?? '']));
    const suspects = bookings.filter(
      (booking) => known.has(personKey(booking)) || (booking.email && known.has(booking.email)),
    );
    for (const [here, there] of pairUp<Booking, Booking>(suspects, other.bookings.all(), SAME_PERSON)) {
      if (here.callTime >= leaves(there, other) || there.callTime >= leaves(here, day)) continue;
      const { title, date } = other.shoot;
      warnings.set(here.id, `${here.personName} is also booked on ${title}, ${formatDate(date, 'short')}.`);
    }
  }
  return warnings;
}
