import { type CostFigures, spendingShares } from '@shootday/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE, themedStyles } from '../kit';

const useStyles = themedStyles((theme) => ({
  bar: { flexDirection: 'row', height: 8, marginTop: SPACE.xs },
  spent: { backgroundColor: theme.accent },
  left: { backgroundColor: theme.rule },
  over: { backgroundColor: theme.red, marginLeft: 2 },
}));

/** Spent against actual, drawn to `scale`. The figures beside it say the same in words. */
export function BudgetBar({ figures, scale }: { figures: CostFigures; scale: readonly CostFigures[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {spendingShares(figures, scale).map(([part, percent]) => (
        <View key={part} style={[styles[part], { flexShrink: 1, width: `${percent}%` }]} />
      ))}
    </View>
  );
}
