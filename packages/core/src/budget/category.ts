import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Id, Money, Name, numberBetween, Order, recordFields, ShortText } from '../records/fields';

export const BudgetCategoryFields = z.object({ name: Name, planned: Money, order: Order });
export const NewCategory = BudgetCategoryFields.partial({ order: true, planned: true }).extend({ id: Id });

const Quantity = numberBetween(0, 1_000_000);

export const BudgetLineFields = z.object({
  description: ShortText.optional(),
  quantity: Quantity.optional(),
  unit: Name.optional(),
  periods: Quantity.optional().describe('How many days, or other periods.'),
  rate: Money.optional(),
  amount: Money.describe('The default is quantity times periods times rate.'),
});

const BudgetLine = BudgetLineFields.extend({ id: Id });
export type BudgetLine = z.infer<typeof BudgetLine>;

/** A category with what is planned in it, for one day or for the whole project. */
export const PlannedCategory = BudgetCategoryFields.extend({ ...recordFields, lines: z.array(BudgetLine).optional() });
export type PlannedCategory = z.infer<typeof PlannedCategory>;

/** A category that was given only a figure has that as its one line. */
export function linesOf({ id, planned, lines }: PlannedCategory): BudgetLine[] {
  return lines ?? [{ id, amount: planned }];
}

export const BudgetCategory = PlannedCategory.extend({ projectCategoryId: Id.optional() });
export type BudgetCategory = z.infer<typeof BudgetCategory>;

export const STARTER_SETS = {
  simple: {
    title: 'simple',
    names: ['Crew', 'Talent', 'Equipment', 'Locations', 'Art', 'Catering', 'Transport', 'Other'],
  },
  aicp: {
    title: 'AICP-style',
    names: [
      'A Prep and wrap crew',
      'B Shooting crew',
      'C Prep and wrap expenses',
      'D Location and travel',
      'E Props, wardrobe and animals',
      'F Studio rental',
      'G Set construction crew',
      'H Set construction materials',
      'I Equipment rental',
      'J Media and storage',
      'K Miscellaneous',
      'L Director’s fees',
      'M Talent',
      'N Talent expenses',
    ],
  },
} as const;
export type StarterSet = keyof typeof STARTER_SETS;

export const budgetCategories = defineCollection({
  scope: 'shoot',
  noun: 'budget category',
  schema: BudgetCategory,
  duplicated: { part: 'budget', fields: ['name', 'planned', 'order', 'lines'] },
  // A line may be one person's rate.
  producersOnly: ['lines'],
});
