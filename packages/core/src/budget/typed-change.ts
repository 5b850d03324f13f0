import { z } from 'zod';
import { parseMoney, plainAmount } from '../money/parse-money';
import { Id, oneOf, ShortText } from '../records/fields';
import type { Day } from '../records/scopes';
import { orBlank, typed } from '../records/typed';
import { BudgetChangeFields, type Payer } from './change';
import type { ChangeDraft } from './overage-drafts';
import { categoryChoices } from './totals';

export const DIRECTION_LABELS = { cost: 'Costs more', saving: 'Saves' };

export type TypedChange = {
  direction: keyof typeof DIRECTION_LABELS;
  amount: string;
  categoryId: string;
  reason: string;
  payer: Payer;
  payerNote?: string;
};

/** A request as it is typed. Number pads have no minus, so a saving is a choice, though a typed minus counts too. */
export function typedChange(currency: string): z.ZodType<z.infer<typeof BudgetChangeFields>, TypedChange> {
  return BudgetChangeFields.omit({ receipt: true })
    .extend({
      direction: oneOf(['cost', 'saving']),
      amount: typed((text) => parseMoney(text, currency), 'an amount, such as 500').pipe(
        BudgetChangeFields.shape.amount,
      ),
      categoryId: z.string().min(1, 'is required').pipe(Id),
      payerNote: orBlank(ShortText),
    })
    .transform(({ direction, amount, ...fields }) => ({
      ...fields,
      amount: direction === 'saving' ? -Math.abs(amount) : amount,
    }));
}

/** What the request form holds when it opens. */
export function startingChange(day: Day, { amount, reason = '', payer = 'production' }: ChangeDraft = {}): TypedChange {
  const [first, second] = categoryChoices(day);
  return {
    direction: 'cost',
    amount: amount ? plainAmount(amount, day.shoot.currency) : '',
    categoryId: first && !second ? first.id : '',
    reason,
    payer,
    payerNote: '',
  };
}
