import { type CostFigures, type CostRow, line, overspendingDraft, SPENDING_TEXT } from '@shootday/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type Colour, HStack, Stack, Text, useSheets } from '../kit';
import { useMay } from '../shoots/shoot-context';
import { BudgetBar } from './budget-bar';
import { RequestChangeSheet } from './request-change-sheet';
import type { Money } from './use-budget';

// The longest amount, in characters, that fits the narrowest phone.
const MAX_FIGURE_LENGTH = 12;
const styles = StyleSheet.create({
  category: { paddingVertical: 10 },
  pair: { rowGap: 0 },
  first: { maxWidth: '100%' },
  last: { maxWidth: '100%', marginLeft: 'auto' },
});

const colourOf = (variance: number): Colour => (variance > 0 ? 'red' : variance < 0 ? 'green' : 'soft');

function Spent({ figures: { actual, spent, left }, money }: { figures: CostFigures; money: Money }): ReactNode {
  return (
    <HStack wrap style={styles.pair}>
      <Text kind="small" colour="soft" style={styles.first}>
        Spent {money.plain(spent)}
      </Text>
      <Text kind={left < 0 ? 'smallStrong' : 'small'} colour={left < 0 ? 'red' : 'soft'} style={styles.last}>
        {money.plain(Math.abs(left))} {left < 0 ? 'overspent' : 'left'}
        {left !== actual - spent && ' in the project'}
      </Text>
    </HStack>
  );
}

/** Until something is spent, a budget is only its plan and its changes. */
const showsSpending = ({ spent, left, actual }: CostFigures): boolean =>
  spent !== 0 || (left !== actual && (left < 0 || actual === 0));

export function Total({ total, money, note }: { total: CostFigures; money: Money; note: string }): ReactNode {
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
      {showsSpending(total) && (
        <>
          <BudgetBar figures={total} scale={[total]} />
          <Spent figures={total} money={money} />
          <Text kind="small" colour="soft">
            {note}
          </Text>
        </>
      )}
    </Stack>
  );
}

export function CategoryRow({
  figures,
  scale,
  money,
}: {
  figures: CostRow;
  scale: CostRow[];
  money: Money;
}): ReactNode {
  const { open } = useSheets();
  const { name, planned, actual, variance, pending } = figures;
  const draft = useMay('budgetChange.request') && overspendingDraft(figures);
  return (
    <Stack padded gap="xs" style={styles.category}>
      <Stack gap="none" accessible role="group" aria-label={name}>
        <HStack wrap style={styles.pair}>
          <Text kind="strong" style={styles.first}>
            {name}
          </Text>
          <Text kind="strong" style={styles.last}>
            {money.plain(actual)}
          </Text>
        </HStack>
        <HStack wrap style={styles.pair}>
          <Text kind="small" colour="soft" style={styles.first}>
            {line(`Planned ${money.plain(planned)}`, pending !== 0 && `${money.signed(pending)} pending`)}
          </Text>
          <Text kind="smallStrong" colour={colourOf(variance)} style={styles.last}>
            {variance === 0 ? 'On plan' : money.signed(variance)}
          </Text>
        </HStack>
        <BudgetBar figures={figures} scale={scale} />
        {showsSpending(figures) && <Spent figures={figures} money={money} />}
      </Stack>
      {!!draft && (
        <Button
          label={SPENDING_TEXT.request(money.plain(draft.amount))}
          spoken={`${SPENDING_TEXT.request(money.plain(draft.amount))} for ${name}`}
          onPress={() => open(<RequestChangeSheet draft={draft} />)}
        />
      )}
    </Stack>
  );
}
