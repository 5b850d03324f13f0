import {
  type BudgetChange,
  categoryName,
  type Day,
  formatMoney,
  line,
  memberName,
  PAYER_LABELS,
  type Workspace,
} from '@shootday/core';
import { type MailContent, mail } from '../layout';

export function budgetChangeMail(workspace: Workspace, day: Day, change: BudgetChange, publicUrl: string): MailContent {
  const { shoot } = day;
  const amount = formatMoney(change.amount, shoot.currency, { signed: true });
  const category = categoryName(day, change);
  return mail(`Budget change to decide: ${amount} to ${category}, ${shoot.title}`, shoot.title, [
    { label: category, figure: amount },
    {
      facts: [
        ['Reason', change.reason],
        ['Who pays', line(PAYER_LABELS[change.payer], change.payerNote)],
        ['Asked by', memberName(workspace, change.requestedBy)],
      ],
    },
    { button: 'Approve or reject', url: `${publicUrl}/app/shoots/${shoot.id}/budget?open=${change.id}` },
    { small: 'The day cannot be locked until this is decided.' },
  ]);
}
