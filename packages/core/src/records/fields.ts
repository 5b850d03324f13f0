import { z } from 'zod';
import { wellFormed } from '../text/wording';
import { isTimeZone, toIso } from '../time';

const expecting = (message: string): { error: (issue: { input?: unknown }) => string } => ({
  error: ({ input }) => (input === undefined || input === null ? 'is required' : message),
});
const inOurEra = (text: string): boolean => text >= '1970' && text < '2200';
const OUR_ERA = 'must be between 1970 and 2199';

export const Id = z.guid(expecting('must be a UUID'));

const STORED_LENGTH = toIso(0).length;

export const Instant = z.iso
  .datetime({ offset: true, abort: true, ...expecting('must be a date and time, such as 2026-10-14T07:00:00-07:00') })
  .refine(inOurEra, OUR_ERA)
  .overwrite((text) => (text.length === STORED_LENGTH && text.endsWith('Z') ? text : toIso(text)));

export const CalendarDate = z.iso.date(expecting('must be a date, such as 2026-10-14')).refine(inOurEra, OUR_ERA);

export function textUpTo(length: number): z.ZodString {
  return z
    .string(expecting('must be text'))
    .overwrite(wellFormed)
    .trim()
    .max(length, `must be at most ${length} characters`);
}

export function wholeNumber(least: number, most: number): z.ZodInt {
  return z
    .int(expecting('must be a whole number'))
    .min(least, `must be at least ${least}`)
    .max(most, `must be at most ${most}`);
}

export function numberBetween(least: number, most: number): z.ZodNumber {
  const range = `must be between ${least} and ${most}`;
  return z.number(expecting('must be a number')).min(least, range).max(most, range);
}

export function oneOf<const T extends readonly string[]>(values: T): z.ZodEnum<{ [V in T[number]]: V }> {
  return z.enum(values, expecting(`must be one of ${values.join(', ')}`));
}

export const Name = textUpTo(200).min(1, 'is required');
export const ShortText = textUpTo(500);
export const Note = textUpTo(5000);
export const Flag = z.boolean(expecting('must be true or false'));
export const Minutes = wholeNumber(0, 1440);
export const Order = wholeNumber(0, 1_000_000);
export const Phone = textUpTo(60);
export const Email = textUpTo(254)
  .toLowerCase()
  .regex(z.regexes.email, 'must be an email address, such as name@example.com');
export const TimeZone = Name.refine(isTimeZone, 'must be a time zone, such as America/Los_Angeles');
export const Currency = textUpTo(3)
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'must be a currency code, such as USD');

/** An amount in the currency's smallest unit. */
export const Money = wholeNumber(-1e13, 1e13);

export const Percent = numberBetween(0, 100);

export const recordFields = {
  id: Id,
  /** Removal only marks a record, so that a late take or check-in can bring it back. */
  removed: z.literal(true).optional(),
  broughtBack: z.literal(true).optional(),
};

export interface StoredRecord {
  id: string;
  removed?: true;
  broughtBack?: true;
}

/** A record as the engine sees it, which serves every collection alike. */
export type AnyRecord = StoredRecord & Record<string, unknown>;
