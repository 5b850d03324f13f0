import {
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
  floatStatements,
  foreignDaysNote,
  formatDate,
  formatMoney,
  isolate,
  type LineRow,
  line,
  owedOutOfPocket,
  type Project,
  projectDate,
  SPENDING_TEXT,
  sortBy,
  type Workspace,
} from '@shootday/core';
import { type Column, type Content, figures, html, type Paperwork, tableSection } from '../layout';
import { projectPaper } from '../planning/schedule-papers';

type Row = LineRow & { strong?: boolean };

export function costReportPaperwork(workspace: Workspace, project: Project, now: number, ...days: Day[]): Paperwork {
  const currency = currencyOf(workspace, project);
  const money = (amount: number): string => formatMoney(amount, currency);
  const weighted = ({ strong }: Row, text: string): Content => (strong ? html`<b>${text}</b>` : text);
  const columns = (head: string): Column<Row>[] => [
    { head, width: 3.4, cell: (row) => weighted(row, line(row.name, row.detail)) },
    ...COST_FIGURES.map(
      (figure): Column<Row> => ({
        head: COST_LABELS[figure],
        width: 1,
        right: true,
        cell: (row) => weighted(row, money(row[figure])),
      }),
    ),
  ];
  const strong = (row: LineRow): Row => ({ ...row, strong: true });
  const { categories } = costsOf(project);
  const lines = costsByLine(project, days, currency);
  const bottom = bottomLines(project).map(strong);
  const byDay = costsByDay(project);
  return projectPaper(
    workspace,
    project,
    'Cost report',
    [
      figures(COST_FIGURES.map((figure) => [COST_LABELS[figure], money(bottom[bottom.length - 1]?.[figure] ?? 0)])),
      html`<p style="margin-top:3px">${SPENDING_TEXT.aboutFigures} Spent is expenses and approved time cards. ${foreignDaysNote(project)}</p>`,
      tableSection('By category', [...categories, ...bottom], columns('Category')),
      byDay.length > 1 && tableSection('By day', byDay, columns('Day')),
      tableSection(
        'By line',
        categories.flatMap((category) =>
          lines.has(category.id) ? [strong(category), ...(lines.get(category.id) ?? [])] : [],
        ),
        columns('Line'),
      ),
    ],
    `In ${currency}, as of ${formatDate(projectDate(workspace, project, now))}`,
  );
}

interface Movement {
  date: string;
  what: string;
  amount: number;
}

export function floatStatementsPaperwork(
  workspace: Workspace,
  project: Project,
  now: number,
  numbers: Record<string, number>,
): Paperwork {
  const currency = currencyOf(workspace, project);
  const money = (amount: number): string => formatMoney(amount, currency);
  const columns: Column<Movement>[] = [
    { head: 'Date', width: 1.2, cell: ({ date }) => formatDate(date) },
    { head: 'What', width: 5, cell: ({ what }) => what },
    { head: 'Amount', width: 1.2, right: true, cell: ({ amount }) => money(amount) },
  ];
  const receiptRow = (expense: Expense, amount: number): Movement => ({
    date: expense.date,
    what: line(`Expense ${numbers[expense.id]}`, expense.vendor, expense.note, expenseCategory(project, expense)),
    amount,
  });
  return projectPaper(
    workspace,
    project,
    'Float statements',
    [
      floatStatements(project).map(({ holder, transfers, receipts, balance }) => {
        const movements = [
          ...transfers.map(({ label, amount, at }) => ({
            date: projectDate(workspace, project, at),
            what: label,
            amount,
          })),
          ...receipts.map((expense) => receiptRow(expense, -expense.amount)),
        ];
        const standing = balance < 0 ? `is owed ${money(-balance)}` : `holds ${money(balance)}`;
        return tableSection(
          `${isolate(holder)} ${standing}`,
          sortBy(movements, ({ date }) => date),
          columns,
        );
      }),
      owedOutOfPocket(project).map(({ name, amount, receipts }) =>
        tableSection(
          `${isolate(name)} is owed ${money(amount)} out of pocket`,
          receipts.map((expense) => receiptRow(expense, expense.amount - (expense.repaid ?? 0))),
          columns,
        ),
      ),
    ],
    `In ${currency}, as of ${formatDate(projectDate(workspace, project, now))}`,
  );
}
