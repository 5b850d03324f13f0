import type { z } from 'zod';
import { BookingFields } from '../check-in/booking';
import { defineCollection } from '../records/collection';
import { recordFields } from '../records/fields';
import { LocationFields } from '../shoots/location';

/** What is true of a person on any day. A shoot books a copy, so a change here never alters a day. */
export const ContactFields = BookingFields.pick({
  personName: true,
  role: true,
  department: true,
  email: true,
  phone: true,
  isTalent: true,
  isMinor: true,
  age: true,
  guardianName: true,
  guardianEmail: true,
  guardianPhone: true,
}).partial({ isTalent: true });

export const AddressBookContact = ContactFields.extend(recordFields);
export type AddressBookContact = z.infer<typeof AddressBookContact>;

export const contacts = defineCollection({ scope: 'workspace', noun: 'contact', schema: AddressBookContact });
export const places = defineCollection({
  scope: 'workspace',
  noun: 'place',
  schema: LocationFields.extend(recordFields),
});
