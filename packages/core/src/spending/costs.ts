import { type BudgetLine, linesOf } from '../budget/category';
import { type BudgetFigures, orderedCategories } from '../budget/totals';
import { formatMoney, percentOf } from '../money';
import { orderedDays, projectDayName } from '../projects/project';
import { groupBy, sum } from '../records/lists';
import { memoize } from '../records/memoize';
import type { Day, Project } from '../records/scopes';
import { line } from '../text';

export interface CostFigures extends BudgetFigures {
  /** Expenses and approved time cards. */
  spent: number;
  /** Actual less spent. */
  left: number;
}

export type CostRow = CostFigures & { id: string; name: string };

export const COST_LABELS = { planned: 'Planned', actual: 'Actual', spent: 'Spent', left: 'Left' };
export const COST_FIGURES = Object.keys(COST_LABELS) as (keyof typeof COST_LABELS)[];

/** One amount in the books. Every total is a sum of these. */
interface Entry extends Partial<Record<'planned' | 'approved' | 'pending' | 'spent', number>> {
  categoryId?: string;
  shootId?: string;
  lineId?: string;
}

function figuresOf(entries: readonly Entry[] = []): CostFigures {
  const [planned = 0, variance = 0, pending = 0, spent = 0] = (
    ['planned', 'approved', 'pending', 'spent'] as const
  ).map((figure) => sum(entries, (entry) => entry[figure] ?? 0));
  return { planned, actual: planned + variance, variance, pending, spent, left: planned + variance - spent };
}

const isForeign = ({ details }: Project, { currency }: { currency: string }): boolean =>
  currency !== (details.currency ?? currency);

function entriesOf(project: Project): Entry[] {
  const { projectCategories, dayBudgets, expenses, timeCards } = project;
  return [
    ...projectCategories.all().map(({ id, planned }) => ({ categoryId: id, planned })),
    ...dayBudgets
      .all()
      .flatMap((day) => (isForeign(project, day) ? [] : day.categories.map((each) => ({ ...each, shootId: day.id })))),
    ...expenses
      .where('status', 'accepted')
      .map(({ categoryId, forShootId: shootId, lineId, amount }) => ({ categoryId, shootId, lineId, spent: amount })),
    ...timeCards
      .all()
      .flatMap(({ shootId, approval }) =>
        approval ? { categoryId: approval.categoryId, shootId, spent: approval.amount } : [],
      ),
  ];
}

export interface Costs {
  categories: CostRow[];
  total: CostFigures;
}

function byCategory(project: Project, entries: readonly Entry[]): Costs {
  const grouped = groupBy(entries, ({ categoryId }) => categoryId);
  return {
    categories: orderedCategories(project.projectCategories).map(({ id, name }) => ({
      id,
      name,
      ...figuresOf(grouped.get(id)),
    })),
    total: figuresOf(entries),
  };
}

export const costsOf = memoize((project: Project): Costs => byCategory(project, entriesOf(project)));

export function costsOfDay(project: Project, shootId: string): Costs {
  return byCategory(
    project,
    entriesOf(project).filter((entry) => entry.shootId === shootId),
  );
}

/** What belongs to no day, or to one that was removed, comes last. */
export function costsByDay(project: Project): CostRow[] {
  const grouped = groupBy(entriesOf(project), ({ shootId }) => project.projectDays.get(shootId)?.id);
  const days = orderedDays(project).map((day) => ({
    id: day.id,
    name: projectDayName(day),
    ...figuresOf(grouped.get(day.id)),
  }));
  const rest = figuresOf(grouped.get(undefined));
  return rest.actual !== 0 || rest.spent !== 0
    ? [...days, { id: project.details.id, name: 'Whole project', ...rest }]
    : days;
}

export interface ListedLine extends BudgetLine {
  categoryId: string;
  shootId?: string;
}

/** The project's own lines, and then those of these days. */
export function listLines(project: Project, days: readonly Day[]): ListedLine[] {
  const own = orderedCategories(project.projectCategories).map((category) => ({ category, categoryId: category.id }));
  const ofDays = days
    .filter(({ shoot }) => !isForeign(project, shoot))
    .flatMap(({ shoot, budgetCategories }) =>
      orderedCategories(budgetCategories).map((category) => ({
        category,
        categoryId: category.projectCategoryId ?? '',
        shootId: shoot.id,
      })),
    );
  return [...own, ...ofDays].flatMap(({ category, ...place }) =>
    linesOf(category).map((each) => ({ ...each, ...place })),
  );
}

/** "2 people × 3 × $450". */
function workingOf({ quantity, unit, periods, rate }: BudgetLine, currency: string): string {
  const counts = [quantity, periods]
    .flatMap((figure) => figure ?? [])
    .map((figure, index) => (index === 0 && unit ? `${figure} ${unit}` : figure));
  return [...counts, ...(rate === undefined ? [] : [formatMoney(rate, currency, { short: true })])].join(' × ');
}

export type LineRow = CostRow & { detail?: string };

/** By category. Changes, and spending on no line, make a last row, so that the lines add up to their category. */
export function costsByLine(project: Project, days: readonly Day[], currency: string): Map<string, LineRow[]> {
  const lines = groupBy(listLines(project, days), ({ categoryId }) => categoryId);
  const entries = groupBy(entriesOf(project), ({ categoryId }) => categoryId);
  function rowsOf({ id, name, planned }: CostRow): LineRow[] {
    const listed = lines.get(id) ?? [];
    // A duplicated day's lines have the ids of its original's.
    const byId = groupBy(listed, (each) => each.id);
    const lineOf = ({ lineId = '', shootId }: Entry): ListedLine | undefined =>
      byId.get(lineId)?.find((each) => each.shootId === shootId) ?? byId.get(lineId)?.[0];
    const onLine = groupBy(entries.get(id) ?? [], lineOf);
    const rows = listed.map((each): LineRow => {
      const day = project.projectDays.size > 1 && project.projectDays.get(each.shootId);
      return {
        id: `${each.shootId} ${each.id}`,
        name: each.description ?? name,
        detail: line(workingOf(each, currency), day && projectDayName(day)),
        ...figuresOf([{ planned: each.amount }, ...(onLine.get(each) ?? [])]),
      };
    });
    const unlisted = (onLine.get(undefined) ?? []).map((entry) => ({ ...entry, planned: 0 }));
    const rest = figuresOf([{ planned: planned - sum(listed, ({ amount }) => amount) }, ...unlisted]);
    return COST_FIGURES.some((figure) => rest[figure] !== 0)
      ? [...rows, { id: `rest ${id}`, name: 'Changes, and spending on no line', ...rest }]
      : rows;
  }
  const isItemised = ({ id }: CostRow): boolean | undefined =>
    lines.get(id)?.some(({ description, rate }) => description || rate);
  return new Map(
    costsOf(project)
      .categories.filter(isItemised)
      .map((category) => [category.id, rowsOf(category)]),
  );
}

/** The total, and where they are set, the contingency and the fee on it, and the total with them. */
export function bottomLines(project: Project): CostRow[] {
  const { total } = costsOf(project);
  const { contingencyPercent, feePercent } = project.details;
  const extras = Object.entries({ Contingency: contingencyPercent, 'Production fee': feePercent }).flatMap(
    ([id, percent]) =>
      percent ? { id, name: `${id}, ${percent}%`, ...figuresOf([{ planned: percentOf(total.planned, percent) }]) } : [],
  );
  const all = figuresOf([total, ...extras].map((row) => ({ ...row, approved: row.variance })));
  return [
    ...(extras.length > 0 ? [{ id: 'subtotal', name: 'Subtotal', ...total }, ...extras] : []),
    { id: 'total', name: 'Total', ...all },
  ];
}

/** Nothing is converted, so the plan of a day in another currency is in no total. */
export function foreignDaysNote(project: Project): string | undefined {
  const names = orderedDays(project).flatMap((day) => {
    const budget = project.dayBudgets.get(day.id);
    return budget && isForeign(project, budget) ? `${projectDayName(day)} (${budget.currency})` : [];
  });
  return names.length > 0
    ? `These totals are in ${project.details.currency}, and leave out the plan of ${names.join(', ')}.`
    : undefined;
}

/** The change that would cover a category's overspending, less what is already asked for. */
export function overspendingDraft({
  id,
  name,
  left,
  pending,
}: CostRow): { categoryId: string; amount: number; reason: string } | undefined {
  const amount = -left - Math.max(0, pending);
  return amount > 0 ? { categoryId: id, amount, reason: `${name} is overspent` } : undefined;
}

/** A bar's parts, as percentages of the largest figure in `scale`. */
export function spendingShares(
  { actual, spent, left }: CostFigures,
  scale: readonly CostFigures[],
): [part: 'spent' | 'left' | 'over', percent: number][] {
  const largest = Math.max(1, ...scale.flatMap((figures) => [figures.actual, figures.spent]));
  const parts = [
    ['spent', Math.min(spent, actual)],
    ['left', Math.min(left, actual)],
    ['over', Math.min(spent, -left)],
  ] as const;
  return parts.filter(([, amount]) => amount > 0).map(([part, amount]) => [part, (100 * amount) / largest]);
}
