import { z } from 'zod';
import { parseMoney } from '../money';
import { parseClock, parseMinutes } from '../time';

// Fields as a person types them into a form: text first, then the record's own rule.

/** An optional field, where a blank means none. */
export function orBlank<Value>(schema: z.ZodType<Value, string>): z.ZodType<Value | undefined, string | undefined> {
  return z
    .string()
    .optional()
    .transform((text) => text?.trim() || undefined)
    .pipe(schema.optional());
}

export function typed<Value>(parse: (text: string) => Value | undefined, expected: string): z.ZodType<Value, string> {
  return z.string('is required').transform((text, context) => {
    const value = parse(text);
    if (value === undefined) context.addIssue(text.trim() ? `must be ${expected}` : 'is required');
    return value ?? z.NEVER;
  });
}

export const TypedMinutes = typed(parseMinutes, 'a length, such as 15 or 1h30');
export const TypedClock = typed(parseClock, 'a time, such as 07:30 or 7p');

const MAX_BARE_HOURS = 16;

/** For a limit that is counted in hours: "6" is six hours, and "90" is still minutes. */
export const TypedHours = typed(
  (text) => parseMinutes(Number(text.replace(',', '.')) <= MAX_BARE_HOURS ? `${text} h` : text),
  'a length, such as 6 or 5h30',
);

export const TypedNumber = typed((text) => {
  const figure = /^\s*(\d+(?:[.,]\d+)?)\s*[%x×]?\s*$/.exec(text)?.[1];
  return figure === undefined ? undefined : Number(figure.replace(',', '.'));
}, 'a number, such as 12.5');

export function typedMoney(currency: string): z.ZodType<number, string> {
  return typed((text) => parseMoney(text, currency), 'an amount, such as 500');
}
