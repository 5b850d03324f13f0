import { memberName } from '../members/access';
import { formatMoney } from '../money';
import { projectDate, projectDayName } from '../projects/project';
import { sortBy } from '../records/lists';
import { memoizeRows } from '../records/memoize';
import type { Project, Workspace } from '../records/scopes';
import { fold } from '../text';
import { formatDate } from '../time';
import { type Expense, PAYMENT_LABELS } from './expense';
import { personName } from './float';

const oldestFirst = (expenses: readonly Expense[]): Expense[] => sortBy(expenses, 'date', 'addedAt', 'id');

export const orderedExpenses = memoizeRows(oldestFirst);

/**
 * The ids of expenses that may repeat an earlier one: by their file, or by their amount on one date, unless the two name
 * different vendors.
 */
export const likelyDuplicates = memoizeRows((expenses: readonly Expense[]): ReadonlySet<string> => {
  const [duplicates, files, vendorsOf] = [new Set<string>(), new Set<string>(), new Map<string, Set<string>>()];
  for (const { id, status, receipt, date, amount, vendor = '', notADuplicate } of oldestFirst(expenses)) {
    if (status === 'declined') continue;
    const key = `${date} ${amount}`;
    const vendors = vendorsOf.get(key) ?? new Set();
    const isAlike = vendors.size > 0 && (!vendor || vendors.has('') || vendors.has(fold(vendor)));
    if (!notADuplicate && (isAlike || (receipt && files.has(receipt.sha256)))) duplicates.add(id);
    vendorsOf.set(key, vendors.add(fold(vendor)));
    if (receipt) files.add(receipt.sha256);
  }
  return duplicates;
});

export function expenseCategory(
  { projectCategories }: Project,
  { categoryId }: Pick<Expense, 'categoryId'>,
): string | undefined {
  return projectCategories.get(categoryId)?.name;
}

export function expenseDay({ projectDays }: Project, { forShootId }: Pick<Expense, 'forShootId'>): string | undefined {
  const day = projectDays.get(forShootId);
  return day && projectDayName(day);
}

/** "Card", "Lev’s float" or "Lev’s own money". */
export function howPaid(
  project: Project,
  { paidWith, floatId, personId }: Pick<Expense, 'paidWith' | 'floatId' | 'personId'>,
): string | undefined {
  if (floatId) return `${personName(project, project.floats.get(floatId)?.personId)}’s float`;
  return paidWith === 'own_money' && personId
    ? `${personName(project, personId)}’s own money`
    : paidWith && PAYMENT_LABELS[paidWith];
}

/** Who added it, and each correction: "Kaia, 14 Oct: the amount was $24.00". */
export function expenseHistory(workspace: Workspace, project: Project, expense: Expense, currency: string): string[] {
  const on = (at: string): string => formatDate(projectDate(workspace, project, at), 'short');
  const corrections = (expense.corrections ?? []).map(({ by, at, was }) => {
    const old = Object.fromEntries(Object.entries(was).filter(([, value]) => value !== null)) as Partial<Expense>;
    const money = (amount: number | undefined): string | false => amount !== undefined && formatMoney(amount, currency);
    const shown: Partial<Record<keyof Expense, [label: string, value: string | false | undefined]>> = {
      amount: ['the amount', money(old.amount)],
      tax: ['the tax', money(old.tax)],
      date: ['the date', old.date && formatDate(old.date, 'short')],
      categoryId: ['the category', old.categoryId && (expenseCategory(project, old) ?? 'another')],
      lineId: ['the line', old.lineId && 'another'],
      forShootId: ['the day', expenseDay(project, old)],
      vendor: ['the vendor', old.vendor],
      note: ['the note', old.note],
      paidWith: ['the payment', old.paidWith && PAYMENT_LABELS[old.paidWith]],
      floatId: ['the float', old.floatId && howPaid(project, old)],
      personId: ['the payer', old.personId && personName(project, old.personId)],
      receipt: ['the receipt', old.receipt && 'another'],
    };
    const changes = Object.entries(shown).flatMap(([field, [label, value]]) =>
      field in was ? `${label} was ${value || 'blank'}` : [],
    );
    return `${memberName(workspace, by)}, ${on(at)}: ${changes.join(', ') || 'it is not a duplicate'}`;
  });
  const { addedBy, addedAt, personId } = expense;
  return [
    `${addedBy ? `Added by ${memberName(workspace, addedBy)}` : `Sent by ${personName(project, personId)}`}, ${on(addedAt)}`,
    ...corrections,
  ];
}
