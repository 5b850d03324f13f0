import { memoize } from '../records/memoize';
import type { Matcher } from '../records/pair-up';
import { fold } from '../text';
import type { Booking } from './booking';

type Someone = Partial<Pick<Booking, 'personName' | 'role' | 'email' | 'phone'>>;

const namesOf = ({ personName = '' }: Someone): string[] => fold(personName).split(/[\s,]+/);

/** A name without case, accents or word order: "Müller, Zoë" is "Zoe Muller". A long list asks again after each edit. */
export const personKey = memoize((person: Someone): string => namesOf(person).sort().join(' '));

/** Two people may share a name, and a family or an agent's clients share an address, so neither is enough alone. */
export const SURELY_SAME_PERSON: readonly Matcher<Someone>[] = [
  { key: (person) => person.email && `${person.email} ${personKey(person)} ${fold(person.role ?? '')}` },
  { key: (person) => person.email && `${person.email} ${personKey(person)}` },
  { key: (person) => person.phone && `${person.phone.replace(/\D/g, '').slice(-7)} ${personKey(person)}` },
];

/** For someone who is typing or importing, and sees the result. */
export const SAME_PERSON: readonly Matcher<Someone>[] = [
  ...SURELY_SAME_PERSON,
  { key: (person) => person.role && `${personKey(person)} ${fold(person.role)}` },
  { key: personKey, provided: (a, b) => !a.email || !b.email },
  { key: (person) => person.email && `${person.email} ${namesOf(person)[0]}` },
];
