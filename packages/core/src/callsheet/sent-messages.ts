import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { count, isolate } from '../text';
import type { CallsheetMessage } from './message';

/** Those that are not withdrawn, the latest first. */
export function sentMessages(day: Day): CallsheetMessage[] {
  return sortBy(day.callsheetMessages.all(), 'sentAt', 'id').reverse();
}

export function messagesTo(day: Day, bookingId: string): CallsheetMessage[] {
  return sentMessages(day).filter(({ bookingIds }) => bookingIds.includes(bookingId));
}

const MAX_NAMED = 3;

/** "Ana, Tom", "everyone" or "12 people". */
export function describeReaders(day: Day, bookingIds: readonly string[]): string {
  const readers = bookingIds.flatMap((id) => day.bookings.get(id) ?? []);
  if (readers.length <= MAX_NAMED)
    return readers.map(({ personName }) => isolate(personName)).join(', ') || 'nobody who is booked';
  return readers.length === day.bookings.size ? 'everyone' : count(readers.length, 'person', 'people');
}
