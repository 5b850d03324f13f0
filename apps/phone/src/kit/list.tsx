import { useClient, useTask } from '@shootday/client/react';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { type RefreshControlProps, ScrollView, StyleSheet } from 'react-native';
import { RefreshControl } from './refresh-control';
import { SPACE, TARGET, useTheme } from './theme';

// Room to scroll the last row out from under the toast.
const styles = StyleSheet.create({ content: { paddingBottom: TARGET + SPACE.l } });

function usePullToRefresh(): ReactElement<RefreshControlProps> {
  'use memo';
  const client = useClient();
  const { busy, run } = useTask();
  return <RefreshControl refreshing={busy} tintColor={useTheme().soft} onRefresh={() => run(() => client.refresh())} />;
}

/** A list of any length. Pulling it down syncs. */
export function List<Item>(props: FlashListProps<Item>): ReactNode {
  'use memo';
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={usePullToRefresh()}
      {...props}
    />
  );
}

/** A screen's few rows. Pulling them down syncs. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
      refreshControl={usePullToRefresh()}
    >
      {children}
    </ScrollView>
  );
}
