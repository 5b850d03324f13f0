import type { Matcher } from '../records/pair-up';
import { fold } from '../text';
import type { Location } from './location';

/** Every production has a "House", so the name counts only where the addresses do not differ. */
export const SAME_PLACE: readonly Matcher<Pick<Location, 'name' | 'address'>>[] = [
  { key: ({ name, address = '' }) => fold(`${name} ${address}`) },
  { key: ({ name }) => fold(name), provided: (a, b) => !a.address || !b.address },
];
