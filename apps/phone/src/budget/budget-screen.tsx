import {
  BUDGET_TEXT,
  type BudgetChange,
  bottomLines,
  costsOf,
  dayBeside,
  foreignDaysNote,
  line,
  overageDrafts,
  PAYER_LABELS,
  SPENDING_TEXT,
  standsAlone,
} from '@shootday/core';
import Receipt from 'lucide-react-native/icons/receipt-text';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow, Choice, Fact, List, Row, Screen, Stack, Text, useSheets } from '../kit';
import { useOpenedItem } from '../navigation/use-opened-item';
import { useDay, useDaysProject, useMay } from '../shoots/shoot-context';
import { ExpenseSheet } from '../spending/expense-sheet';
import { useSpendingRows } from '../spending/use-spending-rows';
import { ChangeRow } from './change-row';
import { ChangeSheet } from './change-sheet';
import { CategoryRow, Total } from './cost-rows';
import { DraftRow } from './draft-row';
import { NoBudget } from './no-budget';
import { RequestChangeSheet } from './request-change-sheet';
import { section } from './section';
import { useBudget, useMoney } from './use-budget';

const EXTENTS = { day: 'This day', project: 'The project' };
const styles = StyleSheet.create({ extent: { paddingBottom: 0 } });

/** The day's changes: those that want an answer, and the rest. */
function useChangeRows(): Record<'open' | 'decided', ReactElement[]> {
  const money = useMoney();
  const { total, payers, changes, waiting } = useBudget();
  const drafts = overageDrafts(useDay());
  const mayChange = useMay('budgetChange.request');
  const changesThatAre = (status: BudgetChange['status']): ReactElement[] =>
    changes
      .filter((change) => change.status === status)
      .map((change) => <ChangeRow key={change.id} change={change} waiting={waiting.get(change.id)} />);
  const byPayer = (changes.length > 0 ? payers : []).map(({ payer, approved, pending, declined }) => (
    <Row
      key={payer}
      title={PAYER_LABELS[payer]}
      detail={line(
        pending !== 0 && `${money.signed(pending)} pending`,
        declined !== 0 && `${money.signed(declined)} declined`,
      )}
      tag={<Text kind="strong">{money.signed(approved)}</Text>}
    />
  ));
  return {
    open: [
      ...section('Pending', money.signed(total.pending), changesThatAre('pending')),
      ...section(
        'Drafts',
        'Delays to charge the client',
        mayChange ? drafts.map((draft) => <DraftRow key={draft.id} draft={draft} />) : [],
      ),
    ],
    decided: [
      ...section('Changes by payer', 'Approved', byPayer),
      ...section('Approved', money.signed(total.variance), changesThatAre('approved').reverse()),
      ...section('Rejected', undefined, changesThatAre('rejected').reverse()),
    ],
  };
}

export function BudgetScreen(): ReactNode {
  const { open } = useSheets();
  const day = useDay();
  const project = useDaysProject();
  const budget = useBudget();
  const [extent, setExtent] = useState<keyof typeof EXTENTS>('day');
  const alone = standsAlone(day.shoot);
  const whole = extent === 'project' && !alone ? project : undefined;
  const money = useMoney(whole?.details.currency);
  const changes = useChangeRows();
  const spending = useSpendingRows(whole || alone ? undefined : day.shoot.id);
  const mayChange = useMay('budgetChange.request');
  const seesPay = useMay('timeCard.approve');
  useOpenedItem(ChangeSheet);

  const { categories, total } = whole ? costsOf(whole) : dayBeside(project, day, budget);
  const notes = [SPENDING_TEXT.aboutFigures, !seesPay && SPENDING_TEXT.withoutPay, whole && foreignDaysNote(whole)];
  const [, ...withExtras] = project && (whole || alone) ? bottomLines(project) : [];
  const rows = [
    ...(project && !alone
      ? [
          <Stack key="extent" padded style={styles.extent}>
            <Choice<typeof extent> label="Budget of" value={extent} onChange={setExtent} options={EXTENTS} />
          </Stack>,
        ]
      : []),
    categories.length > 0 || total.left !== 0 ? (
      <Total key="total" total={total} money={money} note={notes.filter(Boolean).join(' ')} />
    ) : (
      <NoBudget key="none" />
    ),
    ...(whole ? [] : changes.open),
    ...spending.open,
    ...section(
      BUDGET_TEXT.byCategory,
      'Actual',
      categories.map((figures) => <CategoryRow key={figures.id} figures={figures} scale={categories} money={money} />),
    ),
    ...withExtras.map(({ id, name, actual }) => <Fact key={`with ${id}`} name={name} value={money.plain(actual)} />),
    ...spending.settled,
    ...(whole ? [] : changes.decided),
  ];
  return (
    <Screen
      footer={
        <ButtonRow>
          {mayChange && <Button grow label={BUDGET_TEXT.request} onPress={() => open(<RequestChangeSheet />)} />}
          {!!project && (
            <Button
              grow
              kind="solid"
              icon={Receipt}
              label="Expense"
              spoken={SPENDING_TEXT.add}
              onPress={() => open(<ExpenseSheet />)}
            />
          )}
        </ButtonRow>
      }
    >
      <List items={rows} keyOf={({ key }) => String(key)} draw={(item) => item} />
    </Screen>
  );
}
