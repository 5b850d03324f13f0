import { z } from 'zod';
import { orderedBookings } from '../check-in/arrivals';
import { type Booking, departmentOf } from '../check-in/booking';
import { wholeNumber } from '../records/fields';
import { groupBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { TypedMinutes } from '../records/typed';
import { type Moment, minutesLater } from '../time';
import { notYetIn, type SlipOffer } from './slip';

export const MAX_CALL_MOVE_MINUTES = 720;
export const TypedCallMove = z.object({ minutes: TypedMinutes.pipe(wholeNumber(1, MAX_CALL_MOVE_MINUTES)) });

/** People whose calls move together. */
export interface CallGroup {
  key: string;
  label: string;
  bookingIds: string[];
}

/** The likeliest first: those who would wait, those not yet in, everyone, then each department. */
export function callGroups(day: Day, now: number, { only, offer }: { only?: Booking; offer?: SlipOffer }): CallGroup[] {
  if (only) return [{ key: only.id, label: only.personName, bookingIds: [only.id] }];
  const everyone = orderedBookings(day);
  const expected = day.shoot.status === 'live' ? notYetIn(day, now) : [];
  const waiting = expected.filter(({ id }) => offer?.bookingIds.includes(id));
  const group = (name: string, people: Booking[], key = name): CallGroup[] =>
    people.length > 0 ? [{ key, label: `${name} (${people.length})`, bookingIds: people.map(({ id }) => id) }] : [];
  return [
    ...group('Would arrive too early', waiting.length < expected.length ? waiting : []),
    ...group('Not arrived yet', expected),
    ...group('Everyone', everyone),
    ...[...groupBy(everyone, departmentOf)].flatMap(([name, people]) => group(name, people, `Department ${name}`)),
  ];
}

/** Pushing every call before the day begins usually means pushing the day. */
export function mayMoveSchedule(day: Day, bookingIds: readonly string[]): boolean {
  return day.shoot.status === 'planned' && bookingIds.length === day.bookings.size;
}

/** What a move would do to the earliest of these calls. */
export function previewMove(
  day: Day,
  bookingIds: readonly string[],
  minutes: number,
  clock: (moment: Moment) => string,
): string {
  const [first] = bookingIds.flatMap((id) => day.bookings.get(id)?.callTime ?? []).sort();
  if (!first) return '';
  return `The ${bookingIds.length > 1 ? 'earliest ' : ''}call goes from ${clock(first)} to ${clock(minutesLater(first, minutes))}.`;
}
