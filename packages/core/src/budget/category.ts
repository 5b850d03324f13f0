import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Money, Name, Order, recordFields } from '../records/fields';

export const BudgetCategoryFields = z.object({ name: Name, planned: Money, order: Order });

export const BudgetCategory = BudgetCategoryFields.extend(recordFields);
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
  duplicated: { part: 'budget', fields: ['name', 'planned', 'order'] },
});
