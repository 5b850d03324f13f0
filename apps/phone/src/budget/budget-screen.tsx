import { BUDGET_TEXT, type BudgetChange, type BudgetFigures, line, overageDrafts, PAYER_LABELS } from '@shootday/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type Colour, HStack, List, Row, Screen, SectionHeading, Stack, Text, useSheets } from '../kit';
import { useOpenedItem } from '../navigation/use-opened-item';
import { useDay, useMay } from '../shoots/shoot-context';
import { BudgetBar } from './budget-bar';
import { ChangeRow } from './change-row';
import { ChangeSheet } from './change-sheet';
import { DraftRow } from './draft-row';
import { NoBudget } from './no-budget';
import { RequestChangeSheet } from './request-change-sheet';
import { useBudget, useMoney } from './use-budget';

// The longest amount, in characters, that fits the narrowest phone.
const MAX_FIGURE_LENGTH = 12;
const styles = StyleSheet.create({
  category: { paddingVertical: 10 },
  first: { flexShrink: 1 },
  last: { flexShrink: 0, marginLeft: 'auto' },
});

const colourOf = (variance: number): Colour => (variance > 0 ? 'red' : variance < 0 ? 'green' : 'soft');

function Total({ total }: { total: BudgetFigures }): ReactNode {
  const money = useMoney();
  const { planned, actual, variance } = total;
  return (
    <Stack padded gap="xs">
      <Text kind={money.plain(actual).length > MAX_FIGURE_LENGTH ? 'title' : 'figure'}>{money.plain(actual)}</Text>
      <Text colour="soft">
        <Text kind="strong" colour={colourOf(variance)}>
          {variance === 0 ? 'On' : `${money.plain(Math.abs(variance))} ${variance > 0 ? 'over' : 'under'}`}
        </Text>{' '}
        the plan of {money.plain(planned)}
      </Text>
    </Stack>
  );
}

function CategoryRow({
  figures,
  scale,
}: {
  figures: BudgetFigures & { name: string };
  scale: BudgetFigures[];
}): ReactNode {
  const money = useMoney();
  const { name, planned, actual, variance, pending } = figures;
  return (
    <Stack padded gap="none" accessible role="group" aria-label={name} style={styles.category}>
      <HStack>
        <Text kind="strong" numberOfLines={2} style={styles.first}>
          {name}
        </Text>
        <Text kind="strong" style={styles.last}>
          {money.plain(actual)}
        </Text>
      </HStack>
      <HStack>
        <Text kind="small" colour="soft" style={styles.first}>
          {line(`Planned ${money.plain(planned)}`, pending !== 0 && `${money.signed(pending)} pending`)}
        </Text>
        <Text kind="smallStrong" colour={colourOf(variance)} style={styles.last}>
          {variance === 0 ? 'On plan' : money.signed(variance)}
        </Text>
      </HStack>
      <BudgetBar figures={figures} scale={scale} />
    </Stack>
  );
}

export function BudgetScreen(): ReactNode {
  const { open } = useSheets();
  const money = useMoney();
  const { total, categories, payers, changes, waiting } = useBudget();
  const drafts = overageDrafts(useDay());
  const mayChange = useMay('budgetChange.request');
  useOpenedItem(ChangeSheet);

  const section = (title: string, aside: string | undefined, rows: ReactElement[]): ReactElement[] =>
    rows.length > 0 ? [<SectionHeading key={title} title={title} aside={aside} />, ...rows] : [];
  const changesThatAre = (status: BudgetChange['status']): ReactElement[] =>
    changes
      .filter((change) => change.status === status)
      .map((change) => <ChangeRow key={change.id} change={change} waiting={waiting.get(change.id)} />);
  const rows = [
    categories.length > 0 ? <Total key="total" total={total} /> : <NoBudget key="none" />,
    ...section('Pending', money.signed(total.pending), changesThatAre('pending')),
    ...section('Drafts', undefined, mayChange ? drafts.map((draft) => <DraftRow key={draft.id} draft={draft} />) : []),
    ...section(
      BUDGET_TEXT.byCategory,
      'Actual',
      categories.map((figures) => <CategoryRow key={figures.id} figures={figures} scale={categories} />),
    ),
    ...section(
      'Changes by payer',
      'Approved',
      (changes.length > 0 ? payers : []).map(({ payer, approved, pending, declined }) => (
        <Row
          key={payer}
          title={PAYER_LABELS[payer]}
          detail={line(
            pending !== 0 && `${money.signed(pending)} pending`,
            declined !== 0 && `${money.signed(declined)} declined`,
          )}
          trailing={<Text kind="strong">{money.signed(approved)}</Text>}
        />
      )),
    ),
    ...section('Approved', money.signed(total.variance), changesThatAre('approved').reverse()),
    ...section('Rejected', undefined, changesThatAre('rejected').reverse()),
  ];
  return (
    <Screen
      footer={
        mayChange && (
          <Button kind="solid" icon={Plus} label={BUDGET_TEXT.request} onPress={() => open(<RequestChangeSheet />)} />
        )
      }
    >
      <List items={rows} keyOf={({ key }) => String(key)} draw={(item) => item} />
    </Screen>
  );
}
