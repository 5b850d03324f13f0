import { createContext, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { HStack } from './layout';
import { LargeText } from './window';

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });

/** Each button is as wide as its words need, in place of its share of the row. */
export const ButtonsWrap = createContext(false);

/** Buttons side by side. With large text or `long` labels they take as many lines as they need. */
export function ButtonRow({ long = false, children }: { long?: boolean; children: ReactNode }): ReactNode {
  const wraps = use(LargeText) || long;
  return (
    <HStack wrap={wraps} style={styles.row}>
      <ButtonsWrap value={wraps}>{children}</ButtonsWrap>
    </HStack>
  );
}
