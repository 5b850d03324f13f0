import {
  type Block,
  type Booking,
  type Day,
  isBackground,
  isMinor,
  isolate,
  line,
  numberedTitle,
  orderedBookings,
  sceneLine,
  sortBy,
  workBlocks,
} from '@shootday/core';

/** The sheet goes to everyone and gets left in vans, so a minor is on it by role alone. */
export function printedName(booking: Pick<Booking, 'personName' | 'isMinor' | 'age'>): string {
  return isMinor(booking) ? 'Minor' : isolate(booking.personName);
}

/** In the order of their numbers. A device that does not hold the project has no numbers yet, and counts from 1. */
export function castList(day: Day): Booking[] {
  const cast = orderedBookings(day).filter((booking) => booking.isTalent && !isBackground(booking));
  return sortBy(
    cast.map((booking, index) => ({ castNumber: index + 1, ...booking })),
    ({ castNumber }) => castNumber,
  );
}

export function appearsIn({ blockIds = [] }: Booking, { id }: Block): boolean {
  return blockIds.includes(id);
}

/** A line for each of their scenes. */
export function sceneLinesOf(day: Day, booking: Booking): string[] {
  return workBlocks(day).flatMap((block) =>
    appearsIn(booking, block) ? line(numberedTitle(block), sceneLine(block)) : [],
  );
}
