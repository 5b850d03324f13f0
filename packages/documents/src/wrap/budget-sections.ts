import {
  agreementLabel,
  type BudgetChange,
  type BudgetFigures,
  budgetOf,
  categoryName,
  describePayers,
  formatMoney,
  isDeclinedByClient,
  isolate,
  line,
  memberName,
  PAYER_LABELS,
  sum,
} from '@shootday/core';
import { type Column, type Content, html, tableSection } from '../layout';
import type { ReportContext } from './report-context';

function signed({ day }: ReportContext, amount: number): string {
  return formatMoney(amount, day.shoot.currency, { signed: true });
}

function changeColumns(context: ReportContext): Record<'reason' | 'amount' | 'client', Column<BudgetChange>> {
  return {
    reason: { head: 'Reason', width: 4, cell: ({ reason }) => reason },
    amount: { head: 'Amount', width: 2.4, right: true, cell: ({ amount }) => signed(context, amount) },
    client: {
      head: 'Client’s answer',
      width: 2.6,
      optional: true,
      cell({ id }) {
        const agreement = context.day.clientAgreements.get(id);
        return (
          agreement &&
          `${agreementLabel({ ...agreement, name: isolate(agreement.name) })}, ${context.clock(agreement.answeredAt)}`
        );
      },
    },
  };
}

export function budgetSections(context: ReportContext): Content {
  const { workspace, day } = context;
  const { categories, total, payers, changes } = budgetOf(day);
  if (categories.length === 0) return null;
  type Line = BudgetFigures & { name: string; id?: string };
  const strongIfTotal = ({ id }: Line, text: string): Content => (id ? text : html`<b>${text}</b>`);
  const money = (head: string, figure: keyof BudgetFigures): Column<Line> => ({
    head,
    width: 1,
    right: true,
    cell: (row) => strongIfTotal(row, formatMoney(row[figure], day.shoot.currency, { signed: figure === 'variance' })),
  });
  const { reason, amount, client } = changeColumns(context);
  const section = (heading: string, status: BudgetChange['status']): Content =>
    tableSection(
      heading,
      changes.filter((change) => change.status === status),
      [
        { head: 'Category', width: 2, cell: (change) => categoryName(day, change) },
        reason,
        amount,
        { head: 'Who pays', width: 2.2, cell: ({ payer, payerNote }) => line(PAYER_LABELS[payer], payerNote) },
        client,
        { head: 'Asked by', width: 2, cell: ({ requestedBy }) => isolate(memberName(workspace, requestedBy)) },
        {
          head: 'Decided by',
          width: 2,
          optional: true,
          cell: ({ decidedBy }) => decidedBy && isolate(memberName(workspace, decidedBy)),
        },
      ],
    );
  return [
    tableSection<Line>(
      `Budget, in ${day.shoot.currency}`,
      [...categories, { ...total, name: 'Total' }],
      [
        { head: 'Category', width: 2.5, cell: (row) => strongIfTotal(row, row.name) },
        money('Planned', 'planned'),
        money('Actual', 'actual'),
        money('Variance', 'variance'),
      ],
    ),
    section('Budget changes approved', 'approved'),
    changes.some(({ status }) => status === 'approved') &&
      html`<p class="sum"><b>By payer:</b> ${describePayers({ payers }, (figure) => signed(context, figure))}</p>`,
    section('Pending changes, not in the totals', 'pending'),
    section('Rejected changes, not in the totals', 'rejected'),
  ];
}

/** Only what the client pays for: no plan, no categories and none of the production's own notes. */
export function clientChangesSection(context: ReportContext): Content {
  const changes = budgetOf(context.day).changes.filter(
    ({ payer, status }) => payer === 'client' && status === 'approved',
  );
  const { reason, amount, client } = changeColumns(context);
  function section(heading: string, declined: boolean): Content {
    const rows = changes.filter((change) => isDeclinedByClient(context.day, change) === declined);
    const total = sum(rows, (change) => change.amount);
    return tableSection(`${heading}: ${signed(context, total)}`, rows, [reason, amount, client]);
  }
  return [section('Changes that the client pays', false), section('Declined by the client, and not charged', true)];
}
