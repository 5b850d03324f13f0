import { z } from 'zod';
import { jobKind, mailKind, textKind } from '../actions/jobs';
import { FileRef } from '../files/file-ref';
import { defineCollection } from '../records/collection';
import {
  CalendarDate,
  Email,
  Flag,
  Id,
  Instant,
  Name,
  numberBetween,
  oneOf,
  Phone,
  recordFields,
  ShortText,
  textUpTo,
} from '../records/fields';
import type { Shoot } from '../shoots/shoot';
import { ERASED_NAME } from '../text/wording';
import { DAY, toMs } from '../time';
import type { TermsKind } from './starting-terms';

const Contact = textUpTo(254).refine(
  (text) => (text.includes('@') ? Email.safeParse(text).success : /\d{3}/.test(text.replace(/\D/g, ''))),
  'must be an email address or a phone number',
);

/** What a signer types. */
export const SignerFields = z.object({
  signerName: Name,
  signerContact: Contact.optional(),
  isMinor: Flag,
  guardianName: Name.optional(),
  guardianContact: Contact.optional(),
  /** A person's own, or for a location release, the property's. */
  address: ShortText.optional(),
  birthDate: z.iso.date('must be a date, such as 1990-04-27').optional(),
});
export type SignerFields = z.infer<typeof SignerFields>;

/** What a signature carries beside the signer's details. */
export const Evidence = z.object({
  /** Exactly as they were shown. */
  terms: textUpTo(60_000).min(1, 'are required'),
  signature: FileRef,
  guardianSignature: FileRef.optional(),
  photo: FileRef.optional(),
  gpsLat: numberBetween(-90, 90).optional(),
  gpsLng: numberBetween(-180, 180).optional(),
});

export const ReleaseKind = oneOf(['person', 'location']);

/** What the server adds once it has the files. */
export const ReleaseFiles = z.object({
  signatureKey: z.string(),
  guardianSignatureKey: z.string().optional(),
  photoKey: z.string().optional(),
  pdfKey: z.string(),
  pdfSha256: z.string(),
});

export const Release = z.object({
  ...recordFields,
  ...SignerFields.partial({ signerName: true }).shape,
  ...Evidence.partial().shape,
  ...ReleaseFiles.partial().shape,
  kind: ReleaseKind,
  status: oneOf(['pending', 'signed', 'void']),
  method: oneOf(['on_device', 'qr', 'link']),
  createdAt: Instant,
  bookingId: Id.optional(),
  /** The booking's name, where staff have said that a signer with another name is that person. */
  acceptedFor: Name.optional(),
  /** How to recognise someone whose name is not known. */
  description: ShortText.optional(),
  takeId: Id.optional(),
  qrShownAt: Instant.optional(),
  invitedEmail: Email.optional(),
  invitedPhone: Phone.optional(),
  invitedAt: Instant.optional(),
  /** With no provider, the link is texted from a member's phone. */
  textByHand: z.literal(true).optional(),
  /** Only the latest mailed link works. */
  linkGeneration: z.int().optional(),
  /** What a guest's own clock said, which nothing corrects. */
  deviceTime: Instant.optional(),
  signedAt: Instant.optional(),
  receivedAt: Instant.optional(),
  /** Names as they stood at the signing. */
  signedFor: z.object({ company: Name, production: Name, date: CalendarDate }).optional(),
  /** The member who held the phone, showed the code or sent the link. */
  witness: z.object({ id: Id, name: Name }).optional(),
  ipAddress: ShortText.optional(),
  browser: ShortText.optional(),
  /** Where the copy goes, if not to the address that the signer gave. */
  copyTo: Email.optional(),
  copySentAt: Instant.optional(),
  /** Why a link or copy that is still being tried has not gone yet. */
  holdUp: ShortText.optional(),
  /** Something that staff must look into. */
  problem: ShortText.optional(),
  secondSigningOf: Id.optional(),
  voidedAt: Instant.optional(),
  voidedBy: Id.optional(),
  voidReason: ShortText.optional(),
  erasedAt: Instant.optional(),
});
export type Release = z.infer<typeof Release>;

export const METHOD_LABELS: Record<Release['method'], string> = {
  on_device: 'On a crew phone',
  qr: 'By QR code',
  link: 'By mailed link',
};

export const QR_LIFETIME_MS = DAY;

export function linkExpiry({ wrapTime }: Shoot): number {
  return toMs(wrapTime) + 7 * DAY;
}

export function termsKindOf({ kind, isMinor }: Pick<Release, 'kind' | 'isMinor'>): TermsKind {
  return kind === 'location' ? kind : isMinor ? 'minor' : 'adult';
}

export function releaseName({
  signerName,
  description,
  invitedEmail,
  invitedPhone,
  erasedAt,
}: Partial<Release>): string {
  return erasedAt ? ERASED_NAME : (signerName ?? description ?? invitedEmail ?? invitedPhone ?? 'Someone');
}

export const PICTURE_FIELDS = ['signature', 'guardianSignature', 'photo'] as const;
export type PictureField = (typeof PICTURE_FIELDS)[number];

export function filesOf(release: Pick<Release, PictureField>): FileRef[] {
  return PICTURE_FIELDS.flatMap((field) => release[field] ?? []);
}

/** Where a release's mail goes. A minor's goes to the guardian alone. */
export function releaseEmail({
  copyTo,
  isMinor,
  guardianContact,
  signerContact,
}: Partial<Release>): string | undefined {
  return copyTo ?? Email.safeParse(isMinor ? guardianContact : signerContact).data;
}

type OneRelease = { shootId: string; releaseId: string };
export const sealReleaseJob = jobKind<OneRelease>('release.seal');
export const releaseCopyJob = mailKind<OneRelease>('release.copy');
export const releaseLinkJob = mailKind<OneRelease & { generation: number }>('release.link');
export const releaseTextJob = textKind<OneRelease & { generation: number }>('release.text');

/** The email address or phone number that a signing link would go to. */
export function linkAddress(release: Partial<Release>): string | undefined {
  const { invitedEmail, invitedPhone, isMinor, guardianContact, signerContact } = release;
  return invitedEmail ?? invitedPhone ?? releaseEmail(release) ?? (isMinor ? guardianContact : signerContact);
}

export const releases = defineCollection({ scope: 'shoot', noun: 'release', schema: Release });
