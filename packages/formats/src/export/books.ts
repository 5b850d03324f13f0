import {
  billingLine,
  bottomLines,
  COST_FIGURES,
  COST_LABELS,
  costsByDay,
  costsByLine,
  costsOf,
  currencyOf,
  type Day,
  type Expense,
  expenseCategory,
  expenseDay,
  expenseHistory,
  foreignDaysNote,
  howPaid,
  type LineRow,
  likelyDuplicates,
  type Project,
  plainAmount,
  SPENDING_TEXT,
  type Workspace,
} from '@shootday/core';
import { writeCsv } from './write-csv';

export interface NumberedExpense extends Expense {
  number: number;
  /** Where its receipt is in the archive. */
  path?: string;
}

export function expensesCsv(workspace: Workspace, project: Project, expenses: readonly NumberedExpense[]): string {
  const currency = currencyOf(workspace, project);
  const money = (amount: number | undefined): string => (amount === undefined ? '' : plainAmount(amount, currency));
  return writeCsv([
    [
      'Number',
      'Date',
      'Day',
      'Category',
      'Vendor',
      'For',
      'Amount',
      'Tax',
      'Currency',
      'Paid with',
      'Paid back',
      'Receipt',
      'Flag',
      'History',
    ],
    ...expenses.map((expense) => [
      expense.number,
      expense.date,
      expenseDay(project, expense),
      expenseCategory(project, expense),
      expense.vendor,
      expense.note,
      money(expense.amount),
      money(expense.tax),
      currency,
      howPaid(project, expense),
      money(expense.repaid),
      expense.path ?? (expense.receipt ? 'Still on a device' : 'None'),
      likelyDuplicates(project.expenses).has(expense.id) ? SPENDING_TEXT.duplicate : '',
      expenseHistory(workspace, project, expense, currency).join('. '),
    ]),
  ]);
}

export interface CostSheet {
  name: string;
  /** Lines of text above the table. */
  notes: string[];
  headings: string[];
  /** A number is an amount in the currency's smallest unit. */
  rows: (string | number)[][];
}

export function costSheets(workspace: Workspace, project: Project, days: readonly Day[]): CostSheet[] {
  const currency = currencyOf(workspace, project);
  const title = `Cost report: ${workspace.projects.get(project.details.id)?.name}, in ${currency}`;
  const notes = [
    title,
    billingLine(project.details),
    SPENDING_TEXT.aboutFigures,
    foreignDaysNote(project) ?? '',
  ].filter(Boolean);
  const sheet = (name: string, heads: string[], rows: CostSheet['rows']): CostSheet => ({
    name,
    notes,
    headings: [...heads, ...Object.values(COST_LABELS)],
    rows,
  });
  const figures = (row: LineRow): number[] => COST_FIGURES.map((figure) => row[figure]);
  const named = (row: LineRow): CostSheet['rows'][number] => [row.name, ...figures(row)];
  const { categories } = costsOf(project);
  const lines = costsByLine(project, days, currency);
  return [
    sheet('By category', ['Category'], [...categories, ...bottomLines(project)].map(named)),
    sheet('By day', ['Day'], costsByDay(project).map(named)),
    sheet(
      'By line',
      ['Category', 'Line', 'Made of'],
      categories.flatMap((category: LineRow) =>
        (lines.get(category.id) ?? [category]).map((row) => [
          category.name,
          row.name,
          row.detail ?? '',
          ...figures(row),
        ]),
      ),
    ),
  ];
}
