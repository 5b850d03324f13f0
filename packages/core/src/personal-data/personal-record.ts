import { z } from 'zod';
import { keysOf } from '../records';
import { Email, Id, oneOf } from '../records/fields';

/** The collections in which an owner finds a person, each with what a list calls it. */
const PERSONAL_COLLECTIONS = {
  releases: 'Release',
  bookings: 'Booking',
  people: 'Person in a project',
  contacts: 'Address book',
  clientAgreements: 'Answer as a client',
  members: 'Member',
  heldActions: 'Held change',
  wrapReports: 'Reader of a report',
  callsheetMessages: 'Message',
  locations: 'Location',
  projectLocations: 'Project’s location',
  places: 'Address book',
};
export type PersonalCollection = keyof typeof PERSONAL_COLLECTIONS;

const PARTS = { guardian: 'as a guardian', onSiteContact: 'as on-site contact', earlier: 'since typed over' };

export const ERASED_SUMMARY = 'A change about an erased person';
export const MAX_PERSONAL_RECORDS = 500;

export const PersonalRecord = z.object({
  collection: oneOf(keysOf(PERSONAL_COLLECTIONS)),
  id: Id,
  shootId: Id.optional(),
  projectId: Id.optional(),
  part: oneOf(keysOf(PARTS))
    .optional()
    .describe('Only the guardian, the on-site contact, or details that were typed over. The rest of the record stays.'),
  email: Email.optional().describe('Which of a report’s readers.'),
});
export type PersonalRecord = z.infer<typeof PersonalRecord>;

const FoundRecord = PersonalRecord.extend({
  about: z.string(),
  shoot: z.string().optional(),
  note: z.string().optional(),
});
export type FoundRecord = z.infer<typeof FoundRecord>;

export const FoundPersonalData = z.object({
  total: z.int(),
  found: z.array(FoundRecord),
  related: z.array(FoundRecord).describe('They name the person, but erasing one takes more. Each has a note.'),
});
export type FoundPersonalData = z.infer<typeof FoundPersonalData>;

export function personalRecordKey({ collection, shootId, projectId, id, part, email }: PersonalRecord): string {
  return [collection, shootId ?? projectId, id, part, email].join('/');
}

export function personalRecordKind({ collection, part }: PersonalRecord): string {
  return PERSONAL_COLLECTIONS[collection] + (part ? `, ${PARTS[part]}` : '');
}
