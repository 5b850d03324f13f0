import { reachOf } from '../callsheet/personal-call';
import type { Day } from '../records/scopes';
import type { Moment } from '../time';
import { type Release, releaseEmail } from './release';
import { isSignedBy } from './signer';

/** The address that the signer gave, or else their booking's. Someone else's release never goes to the booking. */
export function copyAddress(day: Day, release: Release): string | undefined {
  const booking = day.bookings.get(release.bookingId);
  if (!booking || !isSignedBy(release, booking)) return releaseEmail(release);
  return releaseEmail(release) ?? reachOf(day, { ...booking, isMinor: release.isMinor }).email;
}

export function copyProgress(release: Release, clock: (moment: Moment) => string): string {
  const to = releaseEmail(release);
  if (!to || release.problem) return 'Not mailed';
  return release.copySentAt ? `Mailed ${clock(release.copySentAt)} to ${to}` : `Waiting to go to ${to}`;
}
