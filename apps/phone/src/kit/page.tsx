import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useScrolling } from './use-scrolling';

/** A screen's few rows. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView automaticallyAdjustKeyboardInsets {...useScrolling()}>
      {children}
    </ScrollView>
  );
}
