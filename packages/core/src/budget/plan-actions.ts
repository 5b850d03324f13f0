import { z } from 'zod';
import { defineAction, IdOnly } from '../actions/define-action';
import { defineEdit } from '../actions/define-edit';
import { PRODUCERS } from '../members/roles';
import { oneOf } from '../records/fields';
import { orderAfter } from '../records/order';
import { Refusal } from '../records/refusal';
import { count, fold } from '../text';
import { BudgetCategoryFields, NewCategory, STARTER_SETS } from './category';
import { followPlanned } from './follow-planned';

export const addBudgetCategory = defineAction({
  type: 'budgetCategory.add',
  onProject: 'projectCategory.add',
  allowed: PRODUCERS,
  args: NewCategory,
  describe: (_, { name }) => `Add ${name} to the budget`,
  apply(day, { planned = 0, order = orderAfter(day.budgetCategories.all()), ...fields }) {
    day.budgetCategories.add({ ...fields, planned, order });
  },
});

export const addStarterSet = defineAction({
  type: 'budgetCategory.addStarterSet',
  allowed: PRODUCERS,
  args: z.object({ set: oneOf(['simple', 'aicp']) }),
  describe: () => 'Add the starting categories',
  apply(day, { set }, { newId }) {
    const known = new Set(day.budgetCategories.all().map(({ name }) => fold(name)));
    for (const name of STARTER_SETS[set].names)
      if (!known.has(fold(name)))
        day.budgetCategories.add({ id: newId(name), name, planned: 0, order: orderAfter(day.budgetCategories.all()) });
  },
});

export const editBudgetCategory = defineEdit({
  type: 'budgetCategory.edit',
  onProject: 'projectCategory.edit',
  allowed: PRODUCERS,
  collection: 'budgetCategories',
  fields: BudgetCategoryFields,
  name: ({ name }) => name,
  follow: (day, edit) => followPlanned(day.budgetCategories, edit),
});

export const removeBudgetCategory = defineAction({
  type: 'budgetCategory.remove',
  onProject: 'projectCategory.remove',
  allowed: PRODUCERS,
  args: IdOnly,
  describe: (day, { id }) => `Remove ${day.budgetCategories.require(id).name} from the budget`,
  apply(day, { id }) {
    const { length } = day.budgetChanges.where('categoryId', id);
    if (length > 0) {
      const { name } = day.budgetCategories.require(id);
      throw new Refusal('blocked', `${name} has ${count(length, 'budget change')}, so it cannot be removed.`);
    }
    day.budgetCategories.remove(id);
  },
});
