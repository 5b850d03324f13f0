import { Button } from '@mantine/core';
import { count, owedOutOfPocket, repayment, SPENDING_TEXT } from '@shootday/core';
import type { ReactNode } from 'react';
import { RecordList, TwoLines } from '../kit/record-list';
import { Section } from '../kit/section';
import { useMoney, useOpenProject } from '../projects/project-context';
import { useAct, useMay } from '../sync/use-act';
import { ExpensesSection } from './expenses-section';
import { FloatsSection } from './floats-section';
import { WaitingReceipts } from './waiting-receipts';

function Owed(): ReactNode {
  const money = useMoney();
  const act = useAct();
  const mayRepay = useMay('expense.repay');
  const debts = owedOutOfPocket(useOpenProject());
  if (debts.length === 0) return null;
  return (
    <Section title={SPENDING_TEXT.owed}>
      <RecordList
        rows={debts}
        columns={[
          {
            head: 'Name',
            line: 'first',
            cell: ({ name, receipts }) => <TwoLines first={name} second={count(receipts.length, 'receipt')} />,
          },
          { head: 'Owed', right: true, cell: ({ amount }) => <b>{money(amount)}</b> },
          {
            head: 'Actions',
            line: 'last',
            right: true,
            cell: (debt) =>
              mayRepay && (
                <Button
                  size="xs"
                  variant="default"
                  aria-label={`${SPENDING_TEXT.repay}: ${debt.name}`}
                  onClick={() => act('expense.repay', repayment(debt))}
                >
                  {SPENDING_TEXT.repay}
                </Button>
              ),
          },
        ]}
      />
    </Section>
  );
}

/** The project's books. Given a day, it lists that day's expenses. */
export function Spending({ shootId }: { shootId?: string }): ReactNode {
  return (
    <>
      {useMay('expense.accept') && <WaitingReceipts />}
      <ExpensesSection shootId={shootId} />
      <FloatsSection />
      <Owed />
    </>
  );
}
