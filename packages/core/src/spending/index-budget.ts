import { defineProjectTrigger, defineTrigger } from '../actions/define-trigger';
import type { BudgetCategory } from '../budget/category';
import type { BudgetChange } from '../budget/change';
import { categoryNamed, findOrAddCategory } from '../budget/find-category';
import { budgetOf, isDeclinedByClient, orderedCategories } from '../budget/totals';
import { type DayInProject, defineDayInProjectTrigger } from '../projects/in-project';
import { deriveId } from '../records/ids';
import type { Day } from '../records/scopes';
import type { MutableProject } from '../records/working-copy';
import { type DayBudget, daysUsing, dropIfUnused, isInUse } from './project-category';

function link({ day, project }: DayInProject, category: BudgetCategory, isRenamed: boolean): void {
  const { projectCategories } = project;
  const { id, name, projectCategoryId } = category;
  const [linked, namesake] = [projectCategories.get(projectCategoryId), categoryNamed(projectCategories, name)];
  if (linked && !isRenamed) {
    if (day.shoot.status !== 'locked') day.budgetCategories.update(id, { name: linked.name });
  } else if (linked && (namesake ?? linked) === linked) projectCategories.update(linked.id, { name });
  else {
    const free = projectCategories.get(id) ? deriveId(day.shoot.id, id) : id;
    day.budgetCategories.update(id, { projectCategoryId: findOrAddCategory(projectCategories, name, free).id });
  }
}

/** A day that joins a project keeps the numbers that no other day has used. */
function numberOverages({ day, project }: DayInProject, changes: readonly BudgetChange[]): void {
  const others = project.dayBudgets.all().filter(({ id }) => id !== day.shoot.id);
  const taken = new Set(others.flatMap(({ overages }) => overages.map(({ number }) => number)));
  let last = Math.max(project.details.lastOverageNumber ?? 0, ...changes.map(({ overageNumber = 0 }) => overageNumber));
  for (const { id, overageNumber } of changes)
    if (!overageNumber || taken.has(overageNumber)) day.budgetChanges.update(id, { overageNumber: ++last });
  if (last > 0) project.projectDetails.update(project.details.id, { lastOverageNumber: last });
}

function isCharged(day: Day, change: BudgetChange): boolean {
  if (change.status === 'pending') return day.clientAgreements.get(change.id)?.answer !== 'declined';
  return change.status === 'approved' && !isDeclinedByClient(day, change);
}

function summaryOf(day: Day): DayBudget {
  const { categories, changes } = budgetOf(day);
  return {
    id: day.shoot.id,
    currency: day.shoot.currency,
    categories: categories.map(({ id, planned, variance: approved, pending }) => ({
      id,
      categoryId: day.budgetCategories.get(id)?.projectCategoryId ?? id,
      planned,
      approved,
      pending,
    })),
    overages: changes.flatMap((change) =>
      change.overageNumber ? { number: change.overageNumber, amount: isCharged(day, change) ? change.amount : 0 } : [],
    ),
  };
}

function replaceSummary(project: MutableProject, shootId: string, summary: DayBudget | undefined): void {
  const before = project.dayBudgets.get(shootId);
  if (summary) project.dayBudgets.put(summary);
  else if (before) project.dayBudgets.remove(shootId);
  const kept = new Set(summary?.categories.map(({ categoryId }) => categoryId));
  for (const { categoryId } of before?.categories ?? []) if (!kept.has(categoryId)) dropIfUnused(project, categoryId);
}

export const forgetBudget = defineTrigger({
  on: ['shoots'],
  evenRemoved: true,
  run(_, [change], context) {
    if (!change?.before) return;
    const { before, after } = change;
    const left =
      (after.removed || after.discarded || after.projectId !== before.projectId) && context.project(before.projectId);
    if (left) replaceSummary(left, after.id, undefined);
  },
});

/** A category that is typed into a day is found or made in the project, and a new name reaches the project's. */
export const linkCategories = defineDayInProjectTrigger(['shoots', 'budgetCategories'], (within, changes) => {
  const { budgetCategories } = within.day;
  for (const { collection, before, after } of changes)
    if (collection === 'budgetCategories' && !after.removed)
      link(within, after, !!before && before.name !== after.name);
  if (changes.some(({ collection }) => collection === 'shoots'))
    for (const category of orderedCategories(budgetCategories)) link(within, category, false);
});

/** The project keeps each day's figures, so that nobody opens sixty days to see its budget. */
export const indexBudget = {
  ...defineDayInProjectTrigger(['shoots', 'budgetCategories', 'budgetChanges', 'clientAgreements'], (within) => {
    const { day, project } = within;
    if (day.budgetChanges.size > 0)
      numberOverages(
        within,
        budgetOf(day).changes.filter(({ payer }) => payer === 'client'),
      );
    replaceSummary(project, day.shoot.id, day.budgetCategories.size > 0 ? summaryOf(day) : undefined);
  }),
  perAction: true,
};

export const followCategories = defineProjectTrigger({
  on: ['projectCategories'],
  run(project, changes, { openDays }) {
    for (const { before, after } of changes)
      for (const { budgetCategories } of before && before.name !== after.name
        ? openDays(daysUsing(project, after.id))
        : [])
        for (const { id } of budgetCategories.where('projectCategoryId', after.id))
          budgetCategories.update(id, { name: after.name });
  },
});

/** Undoing the line that made a category leaves the category, if a day or an entry has used it since. */
export const keepUsedCategories = defineProjectTrigger({
  on: ['projectCategories'],
  run(project, changes) {
    for (const { id, name, order, removed } of changes.map(({ after }) => after))
      if (removed && isInUse(project, id)) project.projectCategories.put({ id, name, order, planned: 0, lines: [] });
  },
});
