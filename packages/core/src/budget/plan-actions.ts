import { z } from 'zod';
import { defineAction, IdOnly } from '../actions/define-action';
import { defineEdit } from '../actions/define-edit';
import { PRODUCERS } from '../members/roles';
import { Id, oneOf } from '../records/fields';
import { defined, pick } from '../records/lists';
import { orderAfter } from '../records/order';
import { Refusal } from '../records/refusal';
import { count, fold } from '../text';
import { BudgetCategoryFields, STARTER_SETS } from './category';

export const addBudgetCategory = defineAction({
  type: 'budgetCategory.add',
  allowed: PRODUCERS,
  args: BudgetCategoryFields.partial({ order: true, planned: true }).extend({ id: Id }),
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
  allowed: PRODUCERS,
  collection: 'budgetCategories',
  fields: BudgetCategoryFields,
  name: ({ name }) => name,
  follow({ budgetCategories }, { before, after: { id, name, planned, lines } }) {
    if (!lines || planned === before.planned) return;
    if (lines.length > 1)
      throw new Refusal('blocked', `${name} is the sum of ${count(lines.length, 'line')}. Change one of those.`);
    const [line = { id }] = lines.map((only) => defined(pick(only, ['id', 'description'])));
    budgetCategories.update(id, { lines: [{ id, ...line, amount: planned }] });
  },
});

export const removeBudgetCategory = defineAction({
  type: 'budgetCategory.remove',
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
