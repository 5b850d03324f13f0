import {
  type CountryCode,
  getCountries,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { Email, Phone, textUpTo } from '../records/fields';
import { Refusal } from '../records/refusal';

export const Country = textUpTo(2)
  .toUpperCase()
  .refine((code) => isSupportedCountry(code) as boolean, 'must be a country code, such as US');

export const countryCodes = (): string[] => getCountries();

export interface PhoneReading {
  /** In international form, such as +12135550100. Without it, no text can go. */
  number?: string;
  /** Why a text may not arrive. It follows the number. */
  doubt?: string;
}

export function readPhone(typed: string, country: string | undefined): PhoneReading {
  const phone = parsePhoneNumberFromString(typed, country as CountryCode | undefined);
  if (!phone && !country && /^[^+]*\d/.test(typed))
    return { doubt: 'needs a + and its country code, since the workspace has no country' };
  if (!phone?.isPossible()) return { doubt: 'is not a whole phone number' };
  return { number: phone.number, ...((!phone.isValid() || phone.ext) && { doubt: 'may not be a mobile number' }) };
}

export function requireNumber(typed: string, country: string | undefined): string {
  const { number, doubt } = readPhone(typed, country);
  if (!number) throw new Refusal('invalid', `That number ${doubt}.`);
  return number;
}

/** Whether this is how someone at home, or abroad, would write that international number. */
export function isWayToWrite(typed: string, number: string): boolean {
  const defaultCallingCode = parsePhoneNumberFromString(number)?.countryCallingCode;
  return parsePhoneNumberFromString(typed, { defaultCallingCode })?.number === number;
}

/** Spacing it another way, or adding its country code, does not make it another number. */
export function isSamePhone(a: string | undefined, b: string | undefined): boolean {
  if (a === b || !a || !b) return a === b;
  const [bareA, bareB] = [a.replace(/[^\d+]/g, ''), b.replace(/[^\d+]/g, '')];
  return bareA === bareB || isWayToWrite(a, bareB) || isWayToWrite(b, bareA);
}

export const Address = z.object({ email: Email.optional(), phone: Phone.min(1, 'is required').optional() });
export type Address = z.infer<typeof Address>;

/** What was typed into a field that takes an email address or a phone number. */
export function typedAddress(text: string): Address {
  const typed = text.trim();
  return /^[\d\s()+./-]+$/.test(typed) ? { phone: typed } : { email: typed };
}

export const EmailOrPhone = textUpTo(254).refine(
  (text) => Address.safeParse(typedAddress(text)).success,
  'must be an email address or a phone number',
);
