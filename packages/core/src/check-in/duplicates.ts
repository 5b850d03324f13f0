import { groupBy } from '../records/lists';
import { memoize } from '../records/memoize';
import type { Day } from '../records/scopes';
import { fold } from '../text';
import type { Booking } from './booking';

const PLACEHOLDER = /^(?:tb[acd]|extra|background|\?+)$/;

const nameOf = memoize(({ personName }: Booking) =>
  fold(personName)
    .replace(/[\s.]+/g, ' ')
    .trim(),
);
const byName = memoize((bookings: readonly Booking[]) => groupBy(bookings, nameOf));

/** Another booking that may be the same person, as when two ADs with no signal add one walk-in. */
export function duplicateOf(day: Day, booking: Booking): Booking | undefined {
  const name = nameOf(booking);
  const mayBeSame = ({ id, email, distinctFromIds }: Booking): boolean =>
    id !== booking.id &&
    !(email && booking.email && email !== booking.email) &&
    !distinctFromIds?.includes(booking.id) &&
    !booking.distinctFromIds?.includes(id);
  return booking.erasedAt || PLACEHOLDER.test(name) ? undefined : byName(day.bookings.all()).get(name)?.find(mayBeSame);
}
