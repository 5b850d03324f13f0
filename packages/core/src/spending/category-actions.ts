import { defineProjectAction, IdOnly } from '../actions/define-action';
import { defineEdit } from '../actions/define-edit';
import { BudgetCategoryFields, NewCategory } from '../budget/category';
import { followPlanned } from '../budget/follow-planned';
import { PRODUCERS } from '../members/roles';
import { orderAfter } from '../records/order';
import { Refusal } from '../records/refusal';
import { isInUse, refuseSecondName } from './project-category';

export const addProjectCategory = defineProjectAction({
  type: 'projectCategory.add',
  allowed: PRODUCERS,
  args: NewCategory,
  describe: (_, { name }) => `Add ${name} to the budget`,
  apply(project, { planned = 0, order = orderAfter(project.projectCategories.all()), ...fields }) {
    project.projectCategories.add({ ...fields, planned, order });
    refuseSecondName(project, fields.name);
  },
});

export const editProjectCategory = defineEdit({
  type: 'projectCategory.edit',
  allowed: PRODUCERS,
  scope: 'project',
  collection: 'projectCategories',
  fields: BudgetCategoryFields,
  name: ({ name }) => name,
  follow(project, edit) {
    refuseSecondName(project, edit.after.name);
    followPlanned(project.projectCategories, edit);
  },
});

export const removeProjectCategory = defineProjectAction({
  type: 'projectCategory.remove',
  allowed: PRODUCERS,
  args: IdOnly,
  describe: ({ projectCategories }, { id }) => `Remove ${projectCategories.require(id).name} from the budget`,
  apply(project, { id }) {
    const { name } = project.projectCategories.require(id);
    if (isInUse(project, id))
      throw new Refusal('blocked', `${name} has spending or is in a day’s budget, so it cannot be removed.`);
    project.projectCategories.remove(id);
  },
});
