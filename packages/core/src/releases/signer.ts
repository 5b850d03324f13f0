import { type Booking, isMinor } from '../check-in/booking';
import { keysOf } from '../records';
import type { Day } from '../records/scopes';
import { isolate, isSameName } from '../text';
import type { Release, SignerFields } from './release';

export type Signer = Partial<SignerFields> & Pick<Release, 'kind' | 'isMinor' | 'bookingId'>;

export const SIGNING_LABELS = {
  signerName: 'Full name',
  signerContact: 'Email or phone',
  address: 'Address',
  birthDate: 'Date of birth',
  guardianName: 'Guardian’s name',
  guardianContact: 'Guardian’s email or phone',
  consent: 'Consent',
  signature: 'Signature',
  guardianSignature: 'Guardian’s signature',
};
export type SigningField = keyof typeof SIGNING_LABELS;

/** For each field that is wrong, words that continue its label. */
export type SigningProblems = Partial<Record<SigningField, string>>;

/** A release counts for a booking if its signer has that name, or staff have said that it is the same person. */
export function isSignedBy({ status, signerName, acceptedFor }: Partial<Release>, { personName }: Booking): boolean {
  return status === 'signed' && (isSameName(signerName, personName) || isSameName(acceptedFor, personName));
}

/** The booking that a release was meant for, if it was signed in another name and staff have yet to settle that. */
export function disputedBooking(day: Day, release: Release): Booking | undefined {
  const booking = day.bookings.get(release.bookingId);
  return release.status === 'signed' && booking && !isSignedBy(release, booking) ? booking : undefined;
}

export interface SignerQuestion {
  title: string;
  answers: { samePerson: boolean; label: string; detail: string }[];
}

export function signerQuestion(day: Day, release: Release): SignerQuestion | undefined {
  const booking = disputedBooking(day, release);
  if (!booking) return undefined;
  const [signer, booked] = [release.signerName ?? '', booking.personName].map(isolate);
  return {
    title: `Is ${signer} the same person as ${booked}?`,
    answers: [
      { samePerson: true, label: 'Same person', detail: `It counts for ${booked}.` },
      { samePerson: false, label: 'Someone else', detail: `It is kept as a walk-on’s, and ${booked} must still sign.` },
    ],
  };
}

export function signerOf(booking: Booking): Signer {
  return {
    kind: 'person',
    bookingId: booking.id,
    signerName: booking.personName,
    signerContact: booking.email ?? booking.phone,
    isMinor: isMinor(booking),
    guardianName: booking.guardianName,
    guardianContact: booking.guardianEmail ?? booking.guardianPhone,
  };
}

/** What the crew already knows of a signer. Whoever they have marked as a minor, here or on the booking, stays one. */
export function knownSigner(day: Day, release: Partial<Signer>): Signer {
  const booking = day.bookings.get(release.bookingId);
  const booked = booking && signerOf(booking);
  return {
    kind: release.kind ?? 'person',
    bookingId: release.bookingId,
    isMinor: Boolean(release.isMinor || booked?.isMinor),
    signerName: release.signerName ?? booked?.signerName,
    signerContact: release.signerContact ?? booked?.signerContact,
    guardianName: release.guardianName ?? booked?.guardianName,
    guardianContact: release.guardianContact ?? booked?.guardianContact,
    address: release.address,
  };
}

/** The rules that span a signing's fields. `today` is the date on set. */
export function signingProblems(
  signing: Signer & { signature?: unknown; guardianSignature?: unknown },
  today: string,
): SigningProblems {
  const { kind, isMinor: minor, birthDate } = signing;
  const problems: SigningProblems = {};
  const eighteenth = birthDate && `${Number(birthDate.slice(0, 4)) + 18}${birthDate.slice(4)}`;
  if (birthDate && (birthDate > today || birthDate < '1900')) problems.birthDate = 'must be between 1900 and today';
  else if (eighteenth && eighteenth > today && !minor)
    problems.birthDate = 'is that of someone under 18, so a guardian must sign';
  if (kind === 'location' && !signing.address) problems.address = 'of the property is required';
  if (!signing.signature) problems.signature = 'is required';
  if (minor && !signing.guardianName) problems.guardianName = 'is required for a minor';
  if (minor && !signing.guardianSignature) problems.guardianSignature = 'is required for a minor';
  return problems;
}

export function describeSigningProblems(problems: SigningProblems): string[] {
  return keysOf(SIGNING_LABELS).flatMap((field) =>
    problems[field] ? `${SIGNING_LABELS[field]} ${problems[field]}.` : [],
  );
}
