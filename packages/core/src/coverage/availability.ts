import type { Booking } from '../check-in/booking';
import type { Day, Workspace } from '../records/scopes';
import { fieldLabel } from '../text';
import { floorToMinute } from '../time';

export function bookingsOf(workspace: Workspace, day: Day, memberId: string | undefined): Booking[] {
  const { email, personIds = [] } = workspace.members.get(memberId) ?? {};
  const byEmail = email ? day.bookings.where('email', email) : [];
  return byEmail.length > 0 ? byEmail : personIds.flatMap((personId) => day.bookings.where('personId', personId));
}

/** When a shooter can start work, or why they cannot. `away` follows their name. */
export type Availability = { from: number; away?: undefined } | { from?: undefined; away: string };

export function availabilityOf(workspace: Workspace, day: Day, shooterId: string, now: number): Availability {
  if (!workspace.members.get(shooterId)) return { away: 'was removed' };
  const booking = bookingsOf(workspace, day, shooterId)[0] ?? day.shoot.attendance?.[shooterId];
  if (booking?.removed) return { away: 'is no longer booked' };
  if (booking?.absent) return { away: 'is absent' };
  if (booking?.checkedOutAt) return { away: 'has left' };
  // Someone who has got a shot is here, whether or not anybody checked them in.
  const here = !booking || booking.checkedInAt || day.ticks.where('by', shooterId).length > 0;
  return { from: here ? now : Math.max(now, floorToMinute(booking.callTime)) };
}

/** For a shooter's row, when they cannot take a shot now. */
export function describeAvailability(
  workspace: Workspace,
  day: Day,
  shooterId: string | undefined,
  now: number,
  clock: (moment: number) => string,
): string | undefined {
  const { from = now, away } = shooterId ? availabilityOf(workspace, day, shooterId, now) : {};
  return away ? fieldLabel(away.replace(/^(?:is|was) /, '')) : from > now ? `Called for ${clock(from)}` : undefined;
}

/** Added as a shooter, given a shot, or a shooter who is booked. */
export function isOnTheTeam(workspace: Workspace, day: Day, memberId: string | undefined): boolean {
  const { role, uninvited } = workspace.members.get(memberId) ?? {};
  const booked = role === 'shooter' && !uninvited && bookingsOf(workspace, day, memberId).length > 0;
  return booked || (day.shoot.shooterIds?.includes(memberId ?? '') ?? false);
}

export const TAKING_OFF_NOTE = 'What they have left goes to nobody. They keep what they got.';
