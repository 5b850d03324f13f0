import { z } from 'zod';
import { DocumentRef } from '../files/file-ref';
import { defineCollection } from '../records/collection';
import { CalendarDate, Flag, Id, Instant, Money, Name, oneOf, recordFields, ShortText } from '../records/fields';

export const PAYMENT_LABELS = { card: 'Card', cash: 'Cash', invoice: 'Invoice', own_money: 'Own money' };

export const ExpenseFields = z.object({
  categoryId: Id,
  amount: Money.refine((amount) => amount !== 0, 'must not be zero').describe('With its tax. A refund is negative.'),
  date: CalendarDate,
  forShootId: Id.optional().describe('The day that it is a cost of.'),
  lineId: Id.optional(),
  vendor: Name.optional(),
  note: ShortText.optional(),
  tax: Money.optional().describe('The part of the amount that is tax.'),
  paidWith: oneOf(['card', 'cash', 'invoice', 'own_money']).optional(),
  floatId: Id.optional().describe('The float that it was paid from.'),
  personId: Id.optional().describe('Who paid it with their own money.'),
  receipt: DocumentRef.optional(),
  notADuplicate: Flag.optional(),
});

export const Expense = ExpenseFields.partial({ categoryId: true }).extend({
  ...recordFields,
  /** A receipt from someone's own page is in no total until a producer accepts it. */
  status: oneOf(['waiting', 'accepted', 'declined']),
  /** A member. A receipt from someone's own page has none. */
  addedBy: Id.optional(),
  addedAt: Instant,
  /** How much of it has been paid back to the person. */
  repaid: Money.optional(),
  /** Oldest first, each with the values that it replaced. */
  corrections: z.array(z.object({ by: Id, at: Instant, was: z.record(z.string(), z.unknown()) })).optional(),
});
export type Expense = z.infer<typeof Expense>;

function problem({ amount, tax = 0, paidWith, floatId, personId }: Expense): string | undefined {
  if (Math.abs(tax) > Math.abs(amount) || tax * amount < 0) return 'The tax must be a part of the amount.';
  if (floatId && paidWith) return 'An expense is paid from a float or in another way, not both.';
  return paidWith === 'own_money' && !personId ? 'Say whose money it was.' : undefined;
}

export const expenses = defineCollection({
  scope: 'project',
  noun: 'expense',
  schema: Expense,
  references: { categoryId: 'projectCategories', forShootId: 'projectDays', floatId: 'floats', personId: 'people' },
  problem,
});
