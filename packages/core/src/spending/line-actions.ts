import { z } from 'zod';
import type { ActionContext } from '../actions/context';
import { defineProjectAction, IdAndWas, IdOnly } from '../actions/define-action';
import { editOf } from '../actions/define-edit';
import { refuseConflict, withEmptyAs } from '../actions/field-changes';
import { validate } from '../actions/validate';
import { type BudgetLine, BudgetLineFields, linesOf, type PlannedCategory } from '../budget/category';
import { categoryNamed, findOrAddCategory } from '../budget/find-category';
import { orderedCategories } from '../budget/totals';
import { PRODUCERS } from '../members/roles';
import { withLines } from '../money';
import type { Editor } from '../records/editor';
import { Id, Money, Name } from '../records/fields';
import { defined, pick } from '../records/lists';
import { Refusal } from '../records/refusal';
import type { MutableDay, MutableProject } from '../records/working-copy';
import { daysUsing, dropIfUnused } from './project-category';

const MAX_LINES = 1000;

const LineFields = BudgetLineFields.extend({ category: Name.describe('Its name. A new name makes a category.') });

/** The lines of one day, or without a day, those for the whole project. */
interface Plan {
  project: MutableProject;
  day?: MutableDay;
  categories: Editor<PlannedCategory>;
}

function planOf(project: MutableProject, context: ActionContext): Plan {
  const day = context.shootId ? context.day(context.shootId) : undefined;
  return { project, day, categories: day?.budgetCategories ?? project.projectCategories };
}

function find({ categories }: Plan, id: string): { category: PlannedCategory; line: BudgetLine } | undefined {
  for (const category of categories.all()) {
    const line = linesOf(category).find((each) => each.id === id);
    if (line) return { category, line };
  }
  return undefined;
}

function requireLine(plan: Plan, id: string): { category: PlannedCategory; line: BudgetLine } {
  const found = find(plan, id);
  if (!found) throw new Refusal('not_found', 'That budget line is not there. It may have been removed.');
  return found;
}

/** An amount that is given stands. Otherwise it follows from what it is made of. */
function priced(before: Partial<BudgetLine> & { id: string }, set: Partial<BudgetLine>): BudgetLine {
  const line = { ...defined({ ...before, ...set }), id: before.id };
  const { quantity = 1, periods = 1, rate, amount = 0 } = line;
  const factorsChange = ['quantity', 'periods', 'rate'].some((field) => field in set);
  const product = rate === undefined ? amount : Math.round(quantity * periods * rate);
  if (factorsChange && set.amount === undefined) return { ...line, amount: validate(Money, product, 'Amount') };
  if (!factorsChange && amount !== before.amount && amount !== product) delete line.rate;
  return { ...line, amount };
}

function place({ categories }: Plan, name: string, line: BudgetLine, { newId }: ActionContext): void {
  const category = findOrAddCategory(categories, name, newId('category'));
  // A category that has only its name gives up its blank line.
  const others = category.lines || category.planned !== 0 ? linesOf(category) : [];
  if (others.length >= MAX_LINES) throw new Refusal('too_large', `A category can have at most ${MAX_LINES} lines.`);
  categories.update(category.id, withLines([...others, line]));
}

function takeOut({ project, day, categories }: Plan, category: PlannedCategory, id: string): void {
  const { lines } = categories.update(category.id, withLines(linesOf(category).filter((line) => line.id !== id)));
  if (!day) dropIfUnused(project, category.id);
  else if (lines?.length === 0 && day.budgetChanges.where('categoryId', category.id).length === 0)
    categories.remove(category.id);
}

/** Whether this plan's line is the only one in its category, on any day. */
function isOnlyLine({ project, day }: Plan, category: PlannedCategory): boolean {
  const shared = project.projectCategories.get(
    day ? day.budgetCategories.get(category.id)?.projectCategoryId : category.id,
  );
  const isUsedElsewhere =
    shared && (daysUsing(project, shared.id).some((id) => id !== day?.shoot.id) || (day && shared.lines?.length));
  return linesOf(category).length === 1 && !isUsedElsewhere;
}

/** Sent for a shoot, a line is for that day. Sent for a project, it is for the whole project. */
export const addBudgetLine = defineProjectAction({
  type: 'budgetLine.add',
  allowed: PRODUCERS,
  args: LineFields.partial({ amount: true }).extend({ id: Id }),
  describe: (_, { category }) => `Add a line to ${category}`,
  apply(project, { id, category, ...fields }, context) {
    const plan = planOf(project, context);
    if (find(plan, id)) throw new Refusal('exists', 'Another budget line already has that id.');
    place(plan, category, priced({ id }, fields), context);
  },
});

function valuesOf(plan: Plan, id: string, set: object): Record<string, unknown> {
  const { category, line } = requireLine(plan, id);
  return pick<Record<string, unknown>, string>({ ...line, category: category.name }, Object.keys(set));
}

export const editBudgetLine = defineProjectAction({
  type: 'budgetLine.edit',
  allowed: PRODUCERS,
  args: IdAndWas.extend({ set: editOf(LineFields) }),
  describe: () => 'Edit a budget line',
  observed: (project, { id, set }, context) => ({
    was: withEmptyAs(null, valuesOf(planOf(project, context), id, set)),
  }),
  apply(project, { id, set, was }, context) {
    const plan = planOf(project, context);
    if (was) refuseConflict(was, valuesOf(plan, id, set), set);
    const { category, line } = requireLine(plan, id);
    const { category: name = category.name, ...fields } = set;
    const edited = priced(line, withEmptyAs(undefined, fields));
    const other = name === category.name ? category : categoryNamed(plan.categories, name);
    if (other ? other === category : isOnlyLine(plan, category)) {
      const lines = linesOf(category).map((each) => (each.id === id ? edited : each));
      plan.categories.update(category.id, { name, ...withLines(lines) });
    } else {
      place(plan, name, edited, context);
      takeOut(plan, category, id);
    }
  },
});

export const removeBudgetLine = defineProjectAction({
  type: 'budgetLine.remove',
  allowed: PRODUCERS,
  args: IdOnly,
  describe: () => 'Remove a budget line',
  apply(project, { id }, context) {
    const plan = planOf(project, context);
    takeOut(plan, requireLine(plan, id).category, id);
  },
});

/** For a budget that was typed into one day, but covers them all. */
export const moveLinesToProject = defineProjectAction({
  type: 'budgetLine.moveToProject',
  allowed: PRODUCERS,
  args: z.object({ shootId: Id }),
  describe: () => 'Move a day’s budget to the whole project',
  apply(project, { shootId }, context) {
    const day = context.day(project.projectDays.require(shootId).id);
    const whole = { project, categories: project.projectCategories };
    for (const category of orderedCategories(day.budgetCategories)) {
      // A duplicated day's lines have the ids of its original's.
      for (const line of linesOf(category))
        place(whole, category.name, find(whole, line.id) ? { ...line, id: context.newId(line.id) } : line, context);
      day.budgetCategories.update(category.id, withLines([]));
    }
  },
});
