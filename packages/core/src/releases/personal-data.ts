import { z } from 'zod';
import { jobKind } from '../actions/jobs';
import { Id, oneOf } from '../records/fields';

/** The collections that are about a person, each with what a list calls it. */
export const PERSONAL_COLLECTIONS = {
  releases: 'Release',
  bookings: 'Booking',
  contacts: 'Address book',
  clientAgreements: 'Answer as a client',
};
export type PersonalCollection = keyof typeof PERSONAL_COLLECTIONS;

export const ERASED_NAME = 'Erased person';
export const MOST_PERSONAL_RECORDS = 500;

export const PersonalRecord = z.object({
  collection: oneOf(Object.keys(PERSONAL_COLLECTIONS) as PersonalCollection[]),
  id: Id,
  shootId: Id.optional(),
});
export type PersonalRecord = z.infer<typeof PersonalRecord>;

export const FoundPersonalData = z.object({
  total: z.int(),
  found: z.array(PersonalRecord.extend({ about: z.string(), shoot: z.string().optional() })),
});
export type FoundPersonalData = z.infer<typeof FoundPersonalData>;

const NAMING_FIELDS = [
  ...['name', 'personName', 'signerName', 'guardianName'],
  ...['email', 'phone', 'signerContact', 'invitedEmail', 'guardianEmail', 'guardianPhone', 'guardianContact'],
];

/** The names and contact details by which other text may speak of the people in a personal record. */
export function mentionsOf(record: object): string[] {
  return Object.entries(record).flatMap(([field, value]) =>
    NAMING_FIELDS.includes(field) && value && value !== ERASED_NAME ? String(value) : [],
  );
}

/** Matches the text as whole words, so that Kit is not found in Kitchen. JavaScript and MongoDB read it alike. */
export function mentionPattern(text: string): string {
  const literal = text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replaceAll('\0', '\\x00');
  return `(?<![\\p{L}\\p{N}])${literal}(?![\\p{L}\\p{N}])`;
}

export const eraseTracesJob = jobKind<{ ids: string[] }>('person.eraseTraces');
