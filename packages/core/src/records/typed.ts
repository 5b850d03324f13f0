import { z } from 'zod';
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
