import {
  count,
  type Expense,
  expenseCategory,
  floatStatements,
  howPaid,
  likelyDuplicates,
  line,
  orderedExpenses,
  owedOutOfPocket,
  type Project,
  SPENDING_TEXT,
  totalOf,
} from '@shootday/core';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { section } from '../budget/section';
import { useProjectMoney } from '../budget/use-budget';
import { Row, Text, useSheets } from '../kit';
import { useDaysProject, useMay } from '../shoots/shoot-context';
import { AcceptSheet } from './accept-sheet';
import { ExpenseSheet } from './expense-sheet';
import { FloatSheet, HandOutSheet, RepaySheet } from './float-sheets';

const LATEST_SHOWN = 10;

function ExpenseRow({ project, expense }: { project: Project; expense: Expense }): ReactNode {
  const { open } = useSheets();
  const { id, vendor, note, amount, status } = expense;
  const [title = 'A receipt', ...details] = [
    vendor,
    note,
    expenseCategory(project, expense),
    howPaid(project, expense),
  ].filter(Boolean);
  return (
    <Row
      title={title}
      detail={line(...details)}
      tag={<Text kind="strong">{useProjectMoney().plain(amount)}</Text>}
      onPress={() =>
        open(
          status === 'waiting' ? (
            <AcceptSheet project={project} expense={expense} />
          ) : (
            <ExpenseSheet expense={expense} />
          ),
        )
      }
    >
      {likelyDuplicates(project.expenses).has(id) && (
        <Text kind="smallStrong" colour="amber">
          {SPENDING_TEXT.duplicate}
        </Text>
      )}
    </Row>
  );
}

/** The books as rows of the Budget screen: receipts that want an answer, and the rest. Given a day, it lists that day's expenses. */
export function useSpendingRows(shootId: string | undefined): Record<'open' | 'settled', ReactElement[]> {
  const { open } = useSheets();
  const project = useDaysProject();
  const { plain } = useProjectMoney();
  const producer = useMay('float.add');
  const [showsAll, setShowsAll] = useState(false);
  if (!project) return { open: [], settled: [] };

  const rowsOf = (expenses: Expense[]): ReactElement[] =>
    expenses.map((expense) => <ExpenseRow key={expense.id} project={project} expense={expense} />);
  const waiting = producer ? orderedExpenses(project.expenses).filter(({ status }) => status === 'waiting') : [];
  const spent = orderedExpenses(project.expenses)
    .filter((each) => each.status === 'accepted' && (!shootId || each.forShootId === shootId))
    .reverse();
  const expenses = rowsOf(showsAll ? spent : spent.slice(0, LATEST_SHOWN));
  if (expenses.length < spent.length)
    expenses.push(
      <Row key="all expenses" colour="accent" title={`Show all ${spent.length}`} onPress={() => setShowsAll(true)} />,
    );

  const floats = floatStatements(project).map((float) => (
    <Row
      key={float.id}
      title={float.holder}
      detail={line(
        `${plain(float.spent)} spent of ${plain(float.given)}`,
        float.balance < 0 && 'They are owed the rest',
      )}
      tag={<Text kind="strong">{plain(float.balance)}</Text>}
      onPress={producer ? () => open(<FloatSheet float={float} />) : undefined}
    />
  ));
  if (producer && project.people.size > 0)
    floats.push(
      <Row
        key="hand out"
        icon={Plus}
        colour="accent"
        title={SPENDING_TEXT.handOut}
        onPress={() => open(<HandOutSheet project={project} />)}
      />,
    );
  const debts = owedOutOfPocket(project).map((debt) => (
    <Row
      key={`owed ${debt.id}`}
      title={debt.name}
      detail={count(debt.receipts.length, 'receipt')}
      tag={<Text kind="strong">{plain(debt.amount)}</Text>}
      onPress={producer ? () => open(<RepaySheet debt={debt} />) : undefined}
    />
  ));
  return {
    open: section(SPENDING_TEXT.toAccept, plain(totalOf(waiting)), rowsOf(waiting)),
    settled: [
      ...section(SPENDING_TEXT.expenses, plain(totalOf(spent)), expenses),
      ...section(SPENDING_TEXT.floats, project.floats.size > 0 ? 'Holds' : undefined, floats),
      ...section(SPENDING_TEXT.owed, undefined, debts),
    ],
  };
}
