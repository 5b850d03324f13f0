import type { Values } from '../actions/field-changes';
import { fold } from '../text';
import { ERASED_NAME } from '../text/wording';

export const NAME_FIELDS = ['name', 'personName', 'signerName'];
const OWN_FIELDS = [...NAME_FIELDS, 'description', 'email', 'phone', 'signerContact'];
export const GUARDIAN_FIELDS = ['guardianName', 'guardianEmail', 'guardianPhone', 'guardianContact'];
/** Where a release's mail went, which for a minor is to the guardian. */
export const MAILED_FIELDS = ['invitedEmail', 'invitedPhone', 'copyTo'];
export const IDENTIFYING_FIELDS = [...OWN_FIELDS, ...GUARDIAN_FIELDS, ...MAILED_FIELDS];
export const ON_SITE_CONTACT_FIELDS = ['onSiteContactName', 'onSiteContactPhone'];

/** The names and contact details in a record. */
export function identifiersOf(record: Values | undefined, fields = IDENTIFYING_FIELDS): string[] {
  return fields.flatMap((field) => {
    const value = record?.[field];
    return typeof value === 'string' && value && value !== ERASED_NAME ? value : [];
  });
}

export function ownIdentifiers(record: Values): string[] {
  return identifiersOf(record, record.isMinor ? OWN_FIELDS : [...OWN_FIELDS, ...MAILED_FIELDS]);
}

export function guardianIdentifiers(record: Values): string[] {
  return identifiersOf(record, record.isMinor ? [...GUARDIAN_FIELDS, ...MAILED_FIELDS] : GUARDIAN_FIELDS);
}

const isInWord = (letter = ''): boolean => letter.toLowerCase() !== letter.toUpperCase() || /\d/.test(letter);

/** As whole words, so that Kit is not found in Kitchen. */
export function mentions(text: string, identifiers: Iterable<string>): boolean {
  for (const identifier of identifiers) {
    for (let at = text.indexOf(identifier); at >= 0; at = text.indexOf(identifier, at + 1))
      if (!isInWord(text[at - 1]) && !isInWord(text[at + identifier.length])) return true;
  }
  return false;
}

const MIN_DIGITS_SOUGHT = 5;
const MIN_DIGITS_OF_A_NUMBER = 7;

/** Without the zeros that are dialled only at home or only from abroad. */
const digitsOf = (phone: string): string => phone.replace(/\(0\)|\D/g, '').replace(/^0+/, '');

/** Every word must match. A phone number matches however it is spaced, with or without its country code. */
export function personSearch(query: string): (identifiers: readonly string[]) => boolean {
  const words = fold(query).split(/\s+/).filter(Boolean);
  const sought = /^[\d\s()+./-]+$/.test(query) ? digitsOf(query) : '';
  const isSought = (digits: string): boolean =>
    digits.includes(sought) || (digits.length >= MIN_DIGITS_OF_A_NUMBER && sought.endsWith(digits));
  if (sought.length >= MIN_DIGITS_SOUGHT) return (identifiers) => identifiers.map(digitsOf).some(isSought);
  return (identifiers) => {
    const text = fold(identifiers.join(' '));
    return words.length > 0 && words.every((word) => text.includes(word));
  };
}
