import { type Block, type Booking, type Day, fold, isMinor, isolate, orderedBookings } from '@shootday/core';

/** The sheet goes to everyone and gets left in vans, so a minor is on it by role alone. */
export function printedName(booking: Booking): string {
  return isMinor(booking) ? 'Minor' : isolate(booking.personName);
}

export function isBackground({ isTalent, department, role }: Booking): boolean {
  return isTalent && /\b(?:background|extras?|bg|supporting artiste?s?|stand-ins?)\b/i.test(department ?? role ?? '');
}

/** In the order of their numbers on the sheet, from 1. */
export function castList(day: Day): Booking[] {
  return orderedBookings(day).filter((booking) => booking.isTalent && !isBackground(booking));
}

export function plays({ role = '' }: Booking, character: string): boolean {
  return fold(role) === fold(character);
}

export function appearsIn(booking: Booking, { id, cast = [] }: Block): boolean {
  return booking.blockIds?.includes(id) || cast.some((character) => plays(booking, character));
}
