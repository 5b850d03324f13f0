import { z } from 'zod';
import { formatMoney, parseMoney, plainAmount } from '../money';
import { Id, oneOf, Percent, ShortText } from '../records/fields';
import type { Day, Project } from '../records/scopes';
import { orBlank, TypedNumber, typed, typedMoney } from '../records/typed';
import { BudgetChangeFields, ChangeLines, type Payer, priceOf } from './change';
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
  lines?: string;
  markupPercent?: string;
};

export const ChosenId = z.string().min(1, 'is required').pipe(Id);

/** "Crane hire 900", one to a line. */
function parseLines(text: string, currency: string): z.infer<typeof ChangeLines> | undefined {
  const rows = text.split('\n').filter((row) => row.trim());
  const lines = rows.flatMap((row) => {
    const words = row.trim().split(/\s+/);
    const amount = parseMoney(words.pop() ?? '', currency);
    return amount === undefined
      ? []
      : {
          description: words
            .join(' ')
            .replace(/[\s:,–-]$/, '')
            .trim(),
          amount,
        };
  });
  return lines.length === rows.length ? lines : undefined;
}

/** A request as it is typed. Number pads have no minus, so a saving is a choice, though a typed minus counts too. */
export function typedChange(currency: string): z.ZodType<z.infer<typeof BudgetChangeFields>, TypedChange> {
  return BudgetChangeFields.omit({ receipt: true })
    .extend({
      direction: oneOf(['cost', 'saving']),
      amount: typedMoney(currency).pipe(BudgetChangeFields.shape.amount),
      categoryId: ChosenId,
      payerNote: orBlank(ShortText),
      lines: orBlank(
        typed(
          (text) => ChangeLines.safeParse(parseLines(text, currency)).data,
          'a name and an amount on each line, such as Crane hire 900',
        ),
      ),
      markupPercent: orBlank(TypedNumber.pipe(Percent)),
    })
    .transform(({ direction, amount: figure, lines: typedLines, markupPercent, ...fields }, context) => {
      const amount = direction === 'saving' ? -Math.abs(figure) : figure;
      if (fields.payer !== 'client' || !(typedLines || markupPercent)) return { ...fields, amount };
      const listed = typedLines ?? [{ description: fields.reason.slice(0, 200), amount }];
      const { cost } = priceOf({ lines: listed });
      if (Math.abs(cost) !== Math.abs(amount))
        context.addIssue({
          code: 'custom',
          path: ['lines'],
          message: `must add up to the amount, but come to ${formatMoney(cost, currency)}`,
        });
      const lines = cost === amount ? listed : listed.map((line) => ({ ...line, amount: -line.amount }));
      return { ...fields, lines, markupPercent, amount: priceOf({ lines, markupPercent }).total };
    });
}

/** What the request form holds when it opens. */
export function startingChange(
  day: Day,
  project: Project | undefined,
  { categoryId, amount, reason = '', payer = 'production' }: ChangeDraft = {},
): TypedChange {
  const [first, second] = categoryChoices(day, project);
  const named = categoryId && (day.budgetCategories.where('projectCategoryId', categoryId)[0]?.id ?? categoryId);
  return {
    direction: 'cost',
    amount: amount ? plainAmount(amount, day.shoot.currency) : '',
    categoryId: named ?? (first && !second ? first.id : ''),
    reason,
    payer,
    payerNote: '',
    lines: '',
    markupPercent: '',
  };
}
