import { z } from 'zod';
import { PlannedCategory } from '../budget/category';
import { defineCollection } from '../records/collection';
import { Currency, Id, Money, recordFields } from '../records/fields';
import { Refusal } from '../records/refusal';
import type { Project } from '../records/scopes';
import type { MutableProject } from '../records/working-copy';
import { fold } from '../text';

/** Its own lines are for the whole project. A day keeps the lines that are for that day. */
export const projectCategories = defineCollection({
  scope: 'project',
  noun: 'budget category',
  schema: PlannedCategory,
  producersOnly: ['lines'],
});

/** A day's budget as its project knows it, under the shoot's id. */
const DayBudget = z.object({
  ...recordFields,
  currency: Currency,
  categories: z.array(z.object({ id: Id, categoryId: Id, planned: Money, approved: Money, pending: Money })),
  /** The amount is zero once one is rejected or declined. */
  overages: z.array(z.object({ number: z.int(), amount: Money })),
});
export type DayBudget = z.infer<typeof DayBudget>;

export const dayBudgets = defineCollection({ scope: 'project', noun: 'day’s budget', schema: DayBudget });

/** The ids of the days that have a category. */
export function daysUsing({ dayBudgets: days }: Project, id: string): string[] {
  return days.all().flatMap((day) => (day.categories.some(({ categoryId }) => categoryId === id) ? day.id : []));
}

export function isInUse(project: Project, id: string): boolean {
  return (
    daysUsing(project, id).length > 0 ||
    project.expenses.where('categoryId', id).length > 0 ||
    project.timeCards.all().some(({ approval }) => approval?.categoryId === id)
  );
}

/** A category goes with the last line, day or entry that uses it. */
export function dropIfUnused(project: MutableProject, id: string): void {
  if (project.projectCategories.get(id)?.lines?.length === 0 && !isInUse(project, id))
    project.projectCategories.remove(id);
}

export function refuseSecondName({ projectCategories: categories }: Project, name: string): void {
  if (categories.all().filter((other) => fold(other.name) === fold(name)).length > 1)
    throw new Refusal('exists', `The project already has a category called ${name}.`);
}
