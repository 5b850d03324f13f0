import { z } from 'zod';
import { mailKind } from '../actions/jobs';
import { DeliveryState } from '../deliveries/delivery';
import { FileRef } from '../files/file-ref';
import { percentOf } from '../money';
import { defineCollection } from '../records/collection';
import { Id, Instant, Money, Name, oneOf, Percent, recordFields, ShortText } from '../records/fields';
import { sum } from '../records/lists';
import { Refusal } from '../records/refusal';

export const PAYERS = ['production', 'client', 'vendor'] as const;
export type Payer = (typeof PAYERS)[number];
export const PAYER_LABELS: Record<Payer, string> = { production: 'Production', client: 'Client', vendor: 'Vendor' };

export const Decision = oneOf(['approved', 'rejected']);
export type Decision = z.infer<typeof Decision>;

export const ChangeLines = z.array(z.object({ description: Name, amount: Money })).max(50, 'must be at most 50');

export const BudgetChangeFields = z.object({
  categoryId: Id,
  amount: Money.refine((amount) => amount !== 0, 'must not be zero'),
  reason: ShortText.min(1, 'is required'),
  payer: oneOf(PAYERS),
  payerNote: ShortText.optional(),
  receipt: FileRef.optional(),
  lines: ChangeLines.optional().describe('With the markup, they add up to the amount.'),
  markupPercent: Percent.optional(),
});

export const BudgetChange = BudgetChangeFields.extend({
  ...recordFields,
  status: oneOf(['pending', ...Decision.options]),
  requestedBy: Id,
  requestedAt: Instant,
  decidedBy: Id.optional(),
  decidedAt: Instant.optional(),
  /** Changes that the client pays are numbered through the project. */
  overageNumber: z.int().optional(),
  /** Its latest mail to the agency's producer. */
  clientMail: DeliveryState.extend({ mailId: Id }).optional(),
  /** The wrong decision that this change puts right. */
  correctsId: Id.optional(),
  /** Each producer whose mail met trouble: their latest mail, and why it has not gone. */
  mails: z.array(z.object({ memberId: Id, mailId: Id.optional(), problem: ShortText.optional() })).optional(),
});
export type BudgetChange = z.infer<typeof BudgetChange>;

export function priceOf({
  lines = [],
  markupPercent,
}: Pick<BudgetChange, 'lines' | 'markupPercent'>): Record<'cost' | 'markup' | 'total', number> {
  const cost = sum(lines, ({ amount }) => amount);
  const markup = percentOf(cost, markupPercent);
  return { cost, markup, total: cost + markup };
}

export function alreadyDecided({ status, reason }: BudgetChange, decider: string): Refusal {
  return new Refusal('blocked', `${decider} has already ${status} “${reason}”, and that decision stands.`);
}

export interface BudgetMail {
  shootId: string;
  changeId: string;
  memberId: string;
  /** The first mail has none. */
  mailId?: string;
}

export const budgetMailJob = mailKind<BudgetMail>('budget.mail');
export const overageMailJob = mailKind<Record<'shootId' | 'changeId' | 'personId' | 'mailId', string>>('overage.mail');

/** False once the request is decided, or a later mail has taken this one's place. */
export function isMailOwed({ status, mails }: BudgetChange, mail: Pick<BudgetMail, 'memberId' | 'mailId'>): boolean {
  return status === 'pending' && mails?.find(({ memberId }) => memberId === mail.memberId)?.mailId === mail.mailId;
}

export function budgetMailProblem({ mails }: BudgetChange): string | undefined {
  const problem = mails?.find((mail) => mail.problem)?.problem;
  return problem && `A producer’s mail has not gone: ${problem}`;
}

export const budgetChanges = defineCollection({
  scope: 'shoot',
  noun: 'budget change',
  schema: BudgetChange,
  references: { categoryId: 'budgetCategories' },
  problem: (change) =>
    (change.lines || change.markupPercent) && priceOf(change).total !== change.amount
      ? 'The lines and the markup must add up to the amount.'
      : undefined,
});
