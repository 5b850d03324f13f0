import type { Booking } from '../check-in/booking';
import { isSamePhone } from '../deliveries/phone-number';
import type { MutableDay } from '../records/working-copy';
import type { Release } from './release';
import { isSignedBy, signerOf } from './signer';

// What happens to a person's releases when their booking changes.

function pendingFor(day: MutableDay, bookingId: string): Release[] {
  return day.releases.where('bookingId', bookingId).filter(({ status }) => status === 'pending');
}

/** That ends their links. Someone who was noted in a take must still sign. */
export function dropPendingReleases(day: MutableDay, bookingId: string): void {
  for (const { id, takeId } of pendingFor(day, bookingId)) {
    if (takeId) day.releases.update(id, { bookingId: undefined });
    else day.releases.remove(id);
  }
}

/** A link that went to an address which has been corrected ends. */
export function followContacts(day: MutableDay, before: Booking, after: Booking): void {
  const [was, now] = [signerOf(before), signerOf(after)];
  for (const release of pendingFor(day, after.id)) {
    const { id, invitedEmail, invitedPhone, linkGeneration = 0 } = release;
    const hasNumber = ({ phone, guardianPhone }: Booking): boolean =>
      [phone, guardianPhone].some((each) => isSamePhone(each, invitedPhone));
    if (invitedPhone && hasNumber(before) && !hasNumber(after))
      day.releases.update(id, { invitedPhone: undefined, invitedAt: undefined, linkGeneration: linkGeneration + 1 });
    for (const field of ['signerContact', 'guardianContact'] as const) {
      if (was[field] === now[field]) continue;
      if (release[field] === was[field]) day.releases.update(id, { [field]: now[field] });
      if (invitedEmail && invitedEmail === was[field])
        day.releases.update(id, { invitedEmail: undefined, invitedAt: undefined, linkGeneration: linkGeneration + 1 });
    }
  }
}

/** Staff have said that it is the same person, so what they signed still counts. */
export function followName(day: MutableDay, before: Booking, { id, personName }: Booking): void {
  if (before.personName === personName) return;
  for (const release of day.releases.where('bookingId', id)) {
    if (release.status === 'pending') day.releases.update(release.id, { signerName: personName });
    else if (isSignedBy(release, before)) day.releases.update(release.id, { acceptedFor: personName });
  }
}
