import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Colour, themedStyles, useTheme } from './theme';

const useStyles = themedStyles((theme) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: theme.pressed, overflow: 'hidden' },
  fill: { height: '100%' },
}));

export function Bar({
  label,
  value,
  of,
  colour = 'accent',
}: {
  label: string;
  value: number;
  of: number;
  colour?: Colour;
}): ReactNode {
  const styles = useStyles();
  const share = of > 0 ? Math.min(1, Math.max(0, value / of)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * share)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${100 * share}%`, backgroundColor: useTheme()[colour] }]} />
    </View>
  );
}
