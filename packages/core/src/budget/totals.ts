import { deriveId } from '../records/ids';
import { groupBy, sortBy, sum } from '../records/lists';
import type { Day } from '../records/scopes';
import type { BudgetCategory } from './category';
import { type BudgetChange, PAYERS, type Payer } from './change';

export interface BudgetFigures {
  planned: number;
  /** Planned plus the approved changes, whoever pays. */
  actual: number;
  variance: number;
  pending: number;
}

export interface Budget {
  categories: (BudgetFigures & { id: string; name: string })[];
  total: BudgetFigures;
  payers: { payer: Payer; approved: number; pending: number }[];
  /** Oldest first. */
  changes: BudgetChange[];
}

export function orderedCategories(day: Day): BudgetCategory[] {
  return sortBy(
    day.budgetCategories.all(),
    ({ order }) => order,
    ({ id }) => id,
  );
}

function amountOf(changes: readonly BudgetChange[], status: BudgetChange['status']): number {
  return sum(changes, (change) => (change.status === status ? change.amount : 0));
}

function figuresOf(planned: number, changes: readonly BudgetChange[] = []): BudgetFigures {
  const variance = amountOf(changes, 'approved');
  return { planned, actual: planned + variance, variance, pending: amountOf(changes, 'pending') };
}

export function budgetOf(day: Day, changes: readonly BudgetChange[] = day.budgetChanges.all()): Budget {
  const byCategory = groupBy(changes, ({ categoryId }) => categoryId);
  const categories = orderedCategories(day).map(({ id, name, planned }) => ({
    id,
    name,
    ...figuresOf(planned, byCategory.get(id)),
  }));
  return {
    categories,
    total: figuresOf(
      sum(categories, ({ planned }) => planned),
      changes,
    ),
    payers: PAYERS.map((payer) => {
      const theirs = changes.filter((change) => change.payer === payer);
      return { payer, approved: amountOf(theirs, 'approved'), pending: amountOf(theirs, 'pending') };
    }),
    changes: sortBy(
      changes,
      ({ requestedAt }) => requestedAt,
      ({ id }) => id,
    ),
  };
}

export function categoryName(day: Day, { categoryId }: BudgetChange): string {
  return day.budgetCategories.get(categoryId)?.name ?? 'A removed category';
}

export function correctionOf(day: Day, { id }: BudgetChange): BudgetChange | undefined {
  return day.budgetChanges.where('correctsId', id)[0];
}

/** The client pays for it, and it has been neither rejected nor reversed. */
export function isOverage(day: Day, change: BudgetChange): boolean {
  return change.payer === 'client' && change.status !== 'rejected' && !correctionOf(day, change);
}

/** A bar's parts, as percentages of the largest figure in `scale`. */
export function barShares(
  { planned, actual, variance }: BudgetFigures,
  scale: readonly BudgetFigures[],
): [part: 'within' | 'saved' | 'over', percent: number][] {
  const largest = Math.max(1, ...scale.flatMap((figures) => [figures.planned, figures.actual]));
  const parts = [
    ['within', Math.min(planned, actual)],
    ['saved', Math.min(planned, -variance)],
    ['over', Math.min(actual, variance)],
  ] as const;
  return parts.filter(([, amount]) => amount > 0).map(([part, amount]) => [part, (100 * amount) / largest]);
}

/** The category that a request makes for itself on a shoot with no budget, so that an AD can always ask. */
export function catchAllCategory({ shoot }: Day): BudgetCategory {
  return { id: deriveId(shoot.id, 'catch-all category'), name: 'Other', planned: 0, order: 0 };
}

export function categoryChoices(day: Day): BudgetCategory[] {
  return day.budgetCategories.size > 0 ? orderedCategories(day) : [catchAllCategory(day)];
}
