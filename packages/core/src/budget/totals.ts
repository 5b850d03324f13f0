import { deriveId } from '../records/ids';
import { groupBy, sortBy, sum } from '../records/lists';
import type { Day, Project } from '../records/scopes';
import type { Rows } from '../records/table';
import { line } from '../text';
import type { BudgetCategory, PlannedCategory } from './category';
import { type BudgetChange, PAYER_LABELS, PAYERS, type Payer } from './change';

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
  /** What the client declined is set apart from what was approved for them to pay. */
  payers: { payer: Payer; approved: number; pending: number; declined: number }[];
  /** Oldest first. */
  changes: BudgetChange[];
}

export function orderedCategories<Category extends PlannedCategory>(categories: Rows<Category>): Category[] {
  return sortBy(
    categories.all(),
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
  const categories = orderedCategories(day.budgetCategories).map(({ id, name, planned }) => ({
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
      const declined = sum(theirs, (change) => (isDeclinedByClient(day, change) ? change.amount : 0));
      return {
        payer,
        approved: amountOf(theirs, 'approved') - declined,
        pending: amountOf(theirs, 'pending'),
        declined,
      };
    }),
    changes: sortBy(changes, 'requestedAt', 'id'),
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

export function awaitsClient(day: Day, change: BudgetChange): boolean {
  return isOverage(day, change) && !day.clientAgreements.get(change.id);
}

/** An approval is cancelled by its opposite, and a rejection is granted after all. */
export function reversingAmount({ status, amount }: BudgetChange): number {
  return status === 'approved' ? -amount : amount;
}

/** It stands approved for the client to pay, and their last word on it, or on a decision that it corrects, was no. */
export function isDeclinedByClient(day: Day, change: BudgetChange): boolean {
  if (change.status !== 'approved' || !isOverage(day, change)) return false;
  const latestFirst: BudgetChange[] = [];
  for (let link: BudgetChange | undefined = change; link; link = day.budgetChanges.get(link.correctsId))
    latestFirst.push(link);
  const [agreement] = latestFirst.flatMap(({ id }) => day.clientAgreements.get(id) ?? []);
  return agreement?.answer === 'declined' && amountOf(latestFirst, 'approved') !== 0;
}

/** "Production $0.00 · Client +$500.00 · Vendor $0.00 · Declined by the client +$90.00". */
export function describePayers({ payers }: Pick<Budget, 'payers'>, money: (amount: number) => string): string {
  return line(
    ...payers.map(({ payer, approved }) => `${PAYER_LABELS[payer]} ${money(approved)}`),
    ...payers.map(({ declined }) => declined !== 0 && `Declined by the client ${money(declined)}`),
  );
}

/** The category that a request makes for itself on a shoot with no budget, so that an AD can always ask. */
export function catchAllCategory({ shoot }: Day): BudgetCategory {
  return { id: deriveId(shoot.id, 'catch-all category'), name: 'Other', planned: 0, order: 0 };
}

/** The day's own categories, and then the rest of its project's. */
export function categoryChoices(day: Day, project?: Project): PlannedCategory[] {
  const others = project ? orderedCategories(project.projectCategories) : [];
  const choices = [
    ...orderedCategories(day.budgetCategories),
    ...others.filter(({ id }) => day.budgetCategories.where('projectCategoryId', id).length === 0),
  ];
  return choices.length > 0 ? choices : [catchAllCategory(day)];
}
