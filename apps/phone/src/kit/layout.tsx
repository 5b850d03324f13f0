import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  padded?: boolean;
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  padded: { padding: SPACE.l },
});

const GAPS = StyleSheet.create(Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])));

/** Children one below another. */
export function Stack({ gap = 's', grow, padded, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[GAPS[gap], grow && styles.grow, padded && styles.padded, style]} />;
}

/** Children side by side. */
export function HStack({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return <Stack {...props} style={[styles.across, wrap && styles.wrap, style]} />;
}
