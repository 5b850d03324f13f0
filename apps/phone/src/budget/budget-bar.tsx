import { type BudgetFigures, barShares } from '@shootday/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE, themedStyles } from '../kit';

const useStyles = themedStyles((theme) => ({
  bar: { flexDirection: 'row', height: 8, marginTop: SPACE.xs },
  within: { backgroundColor: theme.accent },
  saved: { borderWidth: 1, borderColor: theme.green },
  over: { backgroundColor: theme.red, marginLeft: 2 },
}));

/** Actual against planned, drawn to `scale`. The figures beside it say the same in words. */
export function BudgetBar({ figures, scale }: { figures: BudgetFigures; scale: readonly BudgetFigures[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {barShares(figures, scale).map(([part, percent]) => (
        <View key={part} style={[styles[part], { flexShrink: 1, width: `${percent}%` }]} />
      ))}
    </View>
  );
}
