import { sortBy } from '@shootday/core';
import { isFirm, namesAThirdParty, relationIn } from '../sheets/trade-words';
import { hasDigit, oneOf, startsInLowerCase, wordsOf } from '../sheets/words';
import { DASH } from '../typed/lines';
import { contactsIn, isName, isParticle } from './facts';

export interface GuardianContacts {
  name?: string;
  contacts: string[];
  /** The text says no more of the guardian than who they are, so it is no remark such as "her dad drives her". */
  isPlain?: boolean;
}

const isLabelWord = oneOf('s, is, on, at, phone, mobile, mob, cell, tel, number, email, contact');
const isEmail = (contact = ''): boolean => contact.includes('@');

/** The texts before, between and after the contacts. */
function gapsAround(contacts: string[], text: string): string[] {
  return contacts.reduce((rest, contact) => rest.replace(contact, '\t'), text.replaceAll('\t', ' ')).split('\t');
}

/** The first words that could be a name in "mother, Ann Lund" or "Mum's mobile". */
function wordsAfterRelation(label: string): string[] {
  const isTelling = (word: string): boolean =>
    !relationIn(word) && !hasDigit(word) && !wordsOf(word).every(isLabelWord);
  const parts = [...',;:()<\n'].reduce((all, mark) => all.flatMap((part) => part.split(mark)), label.split(DASH));
  return parts.map((part) => part.split(' ').filter(isTelling)).find(({ length }) => length > 0) ?? [];
}

/** The contacts that a text gives as a guardian's: "Mum: 555 0101", "555 0101 (mother, Ann Lund)" or "c/o Ann 555 0101". */
export function guardianIn(text: string): GuardianContacts | undefined {
  const contacts = relationIn(text) ? sortBy(contactsIn(text), (contact) => text.indexOf(contact)) : [];
  const gaps = gapsAround(contacts, text);
  const at = gaps.findIndex(relationIn);
  const gap = gaps[at];
  if (!gap || !contacts[0]) return undefined;

  const start = relationIn(gap)?.index;
  const aside = gap.trimStart().startsWith('(') ? gap.slice(0, gap.indexOf(')') + 1) : '';
  const words = wordsAfterRelation(relationIn(aside) ? aside : gap.slice(start));
  const isPlain = words.every((word) => !startsInLowerCase(word) || isParticle(word));
  const [before = ''] = gap.slice(0, start).split(DASH).at(-1)?.split(' (') ?? [];
  const name = (isPlain && words.join(' ')) || (isName(before) ? before : undefined);
  if (name && (isFirm(name) || namesAThirdParty(name))) return undefined;

  // A label that comes after is about the last contact, or about a phone and an email together.
  const comesAfter = at > 0 && (relationIn(aside) || at === contacts.length);
  const isPair = at > 1 && !wordsOf(gaps[at - 1] ?? '')[0] && isEmail(contacts[at - 1]) !== isEmail(contacts[at - 2]);
  return { name, isPlain, contacts: contacts.slice(comesAfter ? at - 1 - Number(isPair) : at) };
}
