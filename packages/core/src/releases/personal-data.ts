import { z } from 'zod';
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
