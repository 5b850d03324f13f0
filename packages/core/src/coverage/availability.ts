import type { Booking } from '../check-in/booking';
import type { Day, Office } from '../records/scopes';
import { fieldLabel } from '../text';
import { floorToMinute } from '../time';

export function bookingsOf(office: Office, day: Day, memberId: string | undefined): Booking[] {
  const email = office.members.get(memberId)?.email;
  return email ? day.bookings.where('email', email) : [];
}

/** When a shooter can start work, or why they cannot. `away` follows their name. */
export type Availability = { from: number; away?: undefined } | { from?: undefined; away: string };

export function availabilityOf(office: Office, day: Day, shooterId: string, now: number): Availability {
  if (!office.members.get(shooterId)) return { away: 'was removed' };
  const booking = bookingsOf(office, day, shooterId)[0] ?? day.shoot.attendance?.[shooterId];
  if (booking?.removed) return { away: 'is no longer booked' };
  if (booking?.absent) return { away: 'is absent' };
  if (booking?.checkedOutAt) return { away: 'has left' };
  // Someone who has got a shot is here, whether or not anybody checked them in.
  const here = !booking || booking.checkedInAt || day.ticks.where('by', shooterId).length > 0;
  return { from: here ? now : Math.max(now, floorToMinute(booking.callTime)) };
}

/** For a shooter's row, when they cannot take a shot now. */
export function describeAvailability(
  office: Office,
  day: Day,
  shooterId: string | undefined,
  now: number,
  clock: (moment: number) => string,
): string | undefined {
  const { from = now, away } = shooterId ? availabilityOf(office, day, shooterId, now) : {};
  return away ? fieldLabel(away.replace(/^(?:is|was) /, '')) : from > now ? `Called for ${clock(from)}` : undefined;
}

/** Added as a shooter, given a shot, or a shooter who is booked. */
export function isOnTheTeam(office: Office, day: Day, memberId: string | undefined): boolean {
  const booked = office.members.get(memberId)?.role === 'shooter' && bookingsOf(office, day, memberId).length > 0;
  return booked || (day.shoot.shooterIds?.includes(memberId ?? '') ?? false);
}

export const TAKING_OFF_NOTE = 'What they have left goes to nobody. They keep what they got.';
