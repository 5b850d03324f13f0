import { z } from 'zod';
import { mailKind } from '../actions/jobs';
import { FileRef } from '../files/file-ref';
import { defineCollection } from '../records/collection';
import { Id, Instant, Money, oneOf, recordFields, ShortText } from '../records/fields';
import { Refusal } from '../records/refusal';

export const PAYERS = ['production', 'client', 'vendor'] as const;
export type Payer = (typeof PAYERS)[number];
export const PAYER_LABELS: Record<Payer, string> = { production: 'Production', client: 'Client', vendor: 'Vendor' };

export const Decision = oneOf(['approved', 'rejected']);
export type Decision = z.infer<typeof Decision>;

export const BudgetChangeFields = z.object({
  categoryId: Id,
  amount: Money.refine((amount) => amount !== 0, 'must not be zero'),
  reason: ShortText.min(1, 'is required'),
  payer: oneOf(PAYERS),
  payerNote: ShortText.optional(),
  receipt: FileRef.optional(),
});

export const BudgetChange = BudgetChangeFields.extend({
  ...recordFields,
  status: oneOf(['pending', ...Decision.options]),
  requestedBy: Id,
  requestedAt: Instant,
  decidedBy: Id.optional(),
  decidedAt: Instant.optional(),
  /** The wrong decision that this change puts right. */
  correctsId: Id.optional(),
});
export type BudgetChange = z.infer<typeof BudgetChange>;

export function alreadyDecided({ status, reason }: BudgetChange, decider: string): Refusal {
  return new Refusal('blocked', `${decider} has already ${status} “${reason}”, and that decision stands.`);
}

export const budgetMailJob = mailKind<{ shootId: string; changeId: string; memberId: string }>('budget.mail');

export const budgetChanges = defineCollection({
  scope: 'shoot',
  noun: 'budget change',
  schema: BudgetChange,
  references: { categoryId: 'budgetCategories' },
});
