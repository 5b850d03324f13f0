import { Id, Instant, textUpTo } from '@shootday/core';
import { z } from 'zod';

export const IdParams = z.object({ id: Id });
export const TokenParams = z.object({ token: textUpTo(2000) });

// In a query, the + of an offset that was not escaped arrives as a space.
const asTyped = (at: unknown): unknown =>
  typeof at === 'string' ? at.replace(/ (?=\d\d:\d\d$)/, '+') || undefined : at;

export const AtQuery = z.object({
  at: z.preprocess(asTyped, Instant.optional()).optional().describe('The moment of the forecast. The default is now.'),
});
