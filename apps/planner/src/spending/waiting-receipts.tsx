import { Button, Group } from '@mantine/core';
import {
  ChosenId,
  type Expense,
  expenseCategories,
  formatDate,
  howPaid,
  likelyDuplicates,
  line,
  orderedExpenses,
  personName,
  SPENDING_TEXT,
  validate,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { Receipt } from '../files/receipt-field';
import { ChoiceSelect } from '../kit/choice-select';
import { DialogButton } from '../kit/dialog-button';
import { RecordList, TwoLines } from '../kit/record-list';
import { Section } from '../kit/section';
import { useMoney, useOpenProject } from '../projects/project-context';
import { useAct, useDispatch } from '../sync/use-act';

function DecideButtons({ expense: { id, amount, receipt, personId } }: { expense: Expense }): ReactNode {
  const project = useOpenProject();
  const act = useAct();
  const dispatch = useDispatch();
  const [categoryId, setCategoryId] = useState('');
  const what = `${useMoney()(amount)} from ${personName(project, personId)}`;
  return (
    <Group gap={6} justify="end" wrap="nowrap">
      <Button size="xs" variant="default" aria-label={`Decline ${what}`} onClick={() => act('expense.decline', { id })}>
        Decline
      </Button>
      <DialogButton
        label="Look at it"
        aria-label={`Look at it: ${what}`}
        variant="filled"
        title={what}
        confirm="Accept"
        onConfirm={() => dispatch('expense.accept', { id, categoryId: validate(ChosenId, categoryId, 'Category') })}
      >
        {receipt && <Receipt file={receipt} />}
        <ChoiceSelect
          label="Category"
          choices={expenseCategories(project)}
          value={categoryId}
          onChange={({ target }) => setCategoryId(target.value)}
        />
      </DialogButton>
    </Group>
  );
}

/** What people have sent from their own pages. */
export function WaitingReceipts(): ReactNode {
  const project = useOpenProject();
  const money = useMoney();
  const waiting = orderedExpenses(project.expenses).filter(({ status }) => status === 'waiting');
  if (waiting.length === 0) return null;
  return (
    <Section title={SPENDING_TEXT.toAccept} about="They were sent from people’s own pages, and are in no total yet.">
      <RecordList
        rows={waiting}
        columns={[
          { head: 'Date', width: 110, cell: ({ date }) => formatDate(date, 'short') },
          {
            head: SPENDING_TEXT.payment,
            line: 'first',
            cell: (each) => (
              <TwoLines
                first={howPaid(project, each)}
                second={line(
                  each.vendor,
                  each.note,
                  likelyDuplicates(project.expenses).has(each.id) && SPENDING_TEXT.duplicate,
                )}
              />
            ),
          },
          { head: 'Amount', right: true, cell: ({ amount }) => <b>{money(amount)}</b> },
          { head: 'Actions', line: 'last', right: true, cell: (each) => <DecideButtons expense={each} /> },
        ]}
      />
    </Section>
  );
}
