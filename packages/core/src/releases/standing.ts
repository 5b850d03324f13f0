import { orderedBookings } from '../check-in/arrivals';
import type { Booking } from '../check-in/booking';
import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { approvedTake } from '../takes/slate';
import { line } from '../text';
import { type Release, releaseName } from './release';
import { disputedBooking, isSignedBy } from './signer';

export type ReleaseState = 'pending' | 'files_waiting' | 'signed' | 'void' | 'erased';

export const RELEASE_STATE_LABELS: Record<ReleaseState, string> = {
  pending: 'Pending',
  files_waiting: 'Files waiting',
  signed: 'Signed',
  void: 'Void',
  erased: 'Erased',
};

export function releaseState({
  status,
  pdfKey,
  erasedAt,
}: Pick<Release, 'status' | 'pdfKey' | 'erasedAt'>): ReleaseState {
  if (erasedAt) return 'erased';
  return status === 'signed' && !pdfKey ? 'files_waiting' : status;
}

/** A QR code that was shown to nobody in particular, and has not been used. */
export function isOpenCode({
  status,
  signerName,
  description,
  invitedEmail,
  invitedPhone,
  qrShownAt,
}: Partial<Release>): boolean {
  return (
    status === 'pending' && qrShownAt !== undefined && !signerName && !description && !invitedEmail && !invitedPhone
  );
}

/** Every release that is about someone, oldest first. */
export function listedReleases(day: Day): Release[] {
  return sortBy(
    day.releases.all().filter((release) => !isOpenCode(release)),
    ({ signedAt, createdAt }) => signedAt ?? createdAt,
    'id',
  );
}

function hasSigned(day: Day, bookingId: string | undefined): boolean {
  const booking = day.bookings.get(bookingId);
  return (
    booking !== undefined &&
    (booking.releasedInProject ??
      day.releases.where('bookingId', bookingId).some((release) => isSignedBy(release, booking)))
  );
}

export function pendingReleases(day: Day): Release[] {
  return listedReleases(day).filter(({ status, bookingId }) => status === 'pending' && !hasSigned(day, bookingId));
}

/** Signed in another name than the booking's. */
export function disputedReleases(day: Day): Release[] {
  return listedReleases(day).filter((release) => disputedBooking(day, release));
}

/** Booked talent with no release of their own, signed or pending. */
export function talentWithoutRelease(day: Day): Booking[] {
  return orderedBookings(day).filter(
    ({ id, isTalent, absent, erasedAt }) =>
      isTalent &&
      !absent &&
      !erasedAt &&
      !hasSigned(day, id) &&
      day.releases.where('bookingId', id).every(({ status }) => status !== 'pending'),
  );
}

/** Who is in this shot's approved take without having signed: those noted on the take, and talent booked for its scene. */
export function unsignedInApprovedTake(day: Day, shotId: string): string[] {
  const take = approvedTake(day, shotId);
  const blockId = day.shots.get(shotId)?.blockId;
  if (!take || !blockId) return [];
  const noted = day.releases.where('takeId', take.id).filter(({ status }) => status === 'pending');
  const cast = day.bookings
    .where('isTalent', true)
    .filter(
      ({ id, absent, erasedAt, blockIds }) =>
        !absent && !erasedAt && blockIds?.includes(blockId) && !hasSigned(day, id),
    );
  return [...new Set([...noted.map(releaseName), ...cast.map(({ personName }) => personName)])];
}

/** "2A, take 3". */
export function seenIn(day: Day, { takeId }: Pick<Release, 'takeId'>): string | undefined {
  const take = day.takes.get(takeId);
  return take && `${day.shots.get(take.shotId)?.label ?? 'A removed shot'}, take ${take.number}`;
}

/** A release's second line in a list. */
export function releaseDetail(day: Day, release: Release): string {
  const { kind, isMinor, status, invitedAt } = release;
  const invited = release.invitedEmail ?? release.invitedPhone;
  const waiting = release.textByHand ? 'to text from the phone app' : 'waiting to go';
  const mailed =
    status === 'pending' && invited && !release.problem && `Link ${invitedAt ? 'sent' : waiting} to ${invited}`;
  const role =
    kind === 'location' ? 'Location' : release.bookingId ? day.bookings.get(release.bookingId)?.role : 'Walk-on';
  const disputed = disputedBooking(day, release);
  return line(
    disputed ? `Was meant for ${disputed.personName}` : role,
    isMinor && 'Minor',
    seenIn(day, release),
    mailed,
    (mailed || status === 'signed') && release.holdUp && `Still trying: ${release.holdUp}`,
    release.secondSigningOf && 'Signed twice',
    release.broughtBack && 'Removed, then brought back',
  );
}
