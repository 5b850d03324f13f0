import type { z } from 'zod';
import { BookingFields } from '../check-in/booking';
import { defineCollection } from '../records/collection';
import { recordFields } from '../records/fields';
import { remembered } from '../records/remembered';
import { Location } from '../shoots/location';
import { fold } from '../text';
import type { Likeness } from './pair-up';

/** What is true of a person on any day. A shoot books a copy, so a change here never alters a day. */
export const PersonFields = BookingFields.pick({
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

export const Person = PersonFields.extend(recordFields);
export type Person = z.infer<typeof Person>;

export const contacts = defineCollection({ scope: 'workspace', noun: 'contact', schema: Person });
export const places = defineCollection({ scope: 'workspace', noun: 'place', schema: Location });

type Someone = Partial<Pick<Person, 'personName' | 'role' | 'email' | 'phone'>>;

const namesOf = ({ personName = '' }: Someone): string[] => fold(personName).split(/[\s,]+/);

/** A name without case, accents or word order: "Müller, Zoë" is "Zoe Muller". A long list asks again after each edit. */
export const personKey = remembered((person: Someone): string => namesOf(person).sort().join(' '));

/** Two people may share a name, and a family or an agent's clients share an address, so neither is enough alone. */
export const SAME_PERSON: readonly Likeness<Someone>[] = [
  { key: (person) => person.email && `${person.email} ${personKey(person)} ${fold(person.role ?? '')}` },
  { key: (person) => person.email && `${person.email} ${personKey(person)}` },
  { key: (person) => person.phone && `${person.phone.replace(/\D/g, '').slice(-7)} ${personKey(person)}` },
  { key: (person) => person.role && `${personKey(person)} ${fold(person.role)}` },
  { key: personKey, provided: (a, b) => !a.email || !b.email },
  { key: (person) => person.email && `${person.email} ${namesOf(person)[0]}` },
];

/** Every production has a "House", so the name counts only where the addresses do not differ. */
export const SAME_PLACE: readonly Likeness<Pick<Location, 'name' | 'address'>>[] = [
  { key: ({ name, address = '' }) => fold(`${name} ${address}`) },
  { key: ({ name }) => fold(name), provided: (a, b) => !a.address || !b.address },
];
