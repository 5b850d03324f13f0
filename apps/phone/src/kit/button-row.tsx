import { createContext, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { HStack } from './layout';
import { LargeText } from './window';

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });

/** Each button is as wide as its words need, in place of its share of the row. */
export const ButtonsWrap = createContext(false);

/** Buttons side by side. With large text they take as many lines as they need. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const large = use(LargeText);
  return (
    <HStack wrap={large} style={styles.row}>
      <ButtonsWrap value={large}>{children}</ButtonsWrap>
    </HStack>
  );
}
