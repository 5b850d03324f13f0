import { Badge } from '@mantine/core';
import type { ConfirmedBudget } from '@shootday/client';
import {
  agreementLabel,
  BUDGET_TEXT,
  type BudgetChange,
  categoryName,
  clientMailLabel,
  correctionOf,
  fieldLabel,
  formatMoney,
  line,
  memberName,
  PAYER_LABELS,
  sortBy,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { RecordList, TwoLines } from '../kit/record-list';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useClock, useDay } from '../shoots/day-context';
import { ChangeButtons } from './change-buttons';

const STATUS_COLOURS: Record<BudgetChange['status'], string> = {
  pending: 'amber',
  approved: 'green',
  rejected: 'gray',
};

/** The queue first, then the approved, then the rejected. */
export function ChangeList({ budget: { changes, waiting } }: { budget: ConfirmedBudget }): ReactNode {
  const day = useDay();
  const workspace = useLoadedWorkspace();
  const clock = useClock();
  const history = (change: BudgetChange): string =>
    line(
      categoryName(day, change),
      BUDGET_TEXT.askedBy(memberName(workspace, change.requestedBy), clock(change.requestedAt)),
      change.decidedAt &&
        `${fieldLabel(change.status)} by ${memberName(workspace, change.decidedBy)}, ${clock(change.decidedAt)}`,
      correctionOf(day, change) && 'Reversed',
    );
  function payer(change: BudgetChange): ReactNode {
    const { id, payer: who, payerNote } = change;
    const agreement = day.clientAgreements.get(id);
    return (
      <TwoLines
        first={PAYER_LABELS[who]}
        second={line(payerNote, agreement ? agreementLabel(agreement) : clientMailLabel(change))}
      />
    );
  }
  return (
    <RecordList
      empty="No changes have been requested."
      rows={sortBy(changes, ({ status }) => Object.keys(STATUS_COLOURS).indexOf(status))}
      columns={[
        {
          head: 'Status',
          line: 'beside',
          width: 110,
          cell: ({ id, status }) => (
            <Badge variant="light" radius="sm" color={STATUS_COLOURS[status]} miw="max-content">
              {waiting.has(id) ? 'Waiting' : fieldLabel(status)}
            </Badge>
          ),
        },
        {
          head: 'Amount',
          width: 100,
          right: true,
          cell: ({ amount }) => <b>{formatMoney(amount, day.shoot.currency, { signed: true })}</b>,
        },
        {
          head: 'Reason',
          line: 'first',
          width: '30%',
          cell: (change) => <TwoLines first={change.reason} second={history(change)} />,
        },
        { head: BUDGET_TEXT.payer, cell: payer },
        {
          head: 'Actions',
          line: 'last',
          right: true,
          cell: (change) => waiting.get(change.id) !== 'decision' && <ChangeButtons change={change} />,
        },
      ]}
    />
  );
}
