import { type Budget, budgetOf } from '../budget/totals';
import { isApproved, timeCardsOf } from '../payroll/cards';
import { sum } from '../records/lists';
import type { Day, Project } from '../records/scopes';
import { count } from '../text';
import { type CostRow, type Costs, costsOf, costsOfDay } from './costs';
import { totalOf } from './float';

/**
 * A day's own plan beside what was spent on it. A plan may be for the whole project, so what is left is the project's.
 * Spending is in the project's currency, so a day in another shows none.
 */
export function dayBeside(project: Project | undefined, day: Day, { categories, total }: Budget): Costs {
  const { id: shootId, currency } = day.shoot;
  const books = project && (project.details.currency ?? currency) === currency ? project : undefined;
  const [today, whole] = [books && costsOfDay(books, shootId), books && costsOf(books)];
  const spentIn = new Map(today?.categories.map(({ id, spent }) => [id, spent]));
  const unlisted = new Map(
    whole?.categories.map(({ id, name, left }) => [id, { id, name, left, spent: spentIn.get(id) ?? 0 }]),
  );
  const planned = categories.map((category): CostRow => {
    const shared = unlisted.get(day.budgetCategories.get(category.id)?.projectCategoryId ?? '');
    unlisted.delete(shared?.id ?? '');
    return { ...category, spent: 0, left: books ? 0 : category.actual, ...shared, name: category.name };
  });
  const others = [...unlisted.values()].filter(({ spent, left }) => spent !== 0 || left !== 0);
  return {
    categories: [...planned, ...others.map((row) => ({ planned: 0, actual: 0, variance: 0, pending: 0, ...row }))],
    total: { ...total, spent: today?.total.spent ?? 0, left: whole?.total.left ?? total.actual },
  };
}

export interface DayCost {
  planned: number;
  /** The sum of `parts`. */
  cost: number;
  parts: [label: string, amount: number][];
  /** Why the figure may still move. */
  doubts: string[];
}

/** What a day has cost so far. Unlike Spent, it counts the time cards that still await approval. */
export function costOfDay(day: Day, project: Project): DayCost {
  const cards = timeCardsOf(day, project).filter(({ booking }) => booking.checkedInAt);
  const pay = cards.flatMap((card) => card.pay ?? []);
  const expenses = project.expenses.where('forShootId', day.shoot.id);
  const parts = Object.entries({
    'Day rates': sum(pay, ({ terms }) => terms.dayRate),
    Overtime: totalOf(pay.flatMap(({ overtime }) => overtime)),
    'Late meals': sum(pay, ({ lateMeals }) => lateMeals),
    Expenses: totalOf(expenses.filter(({ status }) => status === 'accepted')),
  }).filter(([, amount]) => amount !== 0);
  const doubts: [number, string, string][] = [
    [cards.filter((card) => card.pay && !isApproved(card)).length, 'time card', 'counted but not yet approved'],
    [cards.length - pay.length, 'time card', 'left out, with a time or a rate missing'],
    [expenses.filter(({ status }) => status === 'waiting').length, 'receipt', 'left out until accepted'],
  ];
  return {
    planned: budgetOf(day).total.planned,
    cost: sum(parts, ([, amount]) => amount),
    parts,
    doubts: doubts.flatMap(([number, noun, why]) => (number > 0 ? `${count(number, noun)} ${why}` : [])),
  };
}
