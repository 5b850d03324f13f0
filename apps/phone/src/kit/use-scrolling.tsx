import { useClient, useTask } from '@shootday/client/react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { RefreshControl } from './refresh-control';
import { SPACE, TARGET, useTheme } from './theme';

// Room to scroll the last row out from under the toast.
const styles = StyleSheet.create({ content: { paddingBottom: TARGET + SPACE.l } });

type Scrolling = Required<
  Pick<ScrollViewProps, 'keyboardShouldPersistTaps' | 'contentContainerStyle' | 'refreshControl'>
>;

/** What every screen that scrolls has in common. Pulling it down syncs. */
export function useScrolling(): Scrolling {
  'use memo';
  const client = useClient();
  const { soft } = useTheme();
  const { busy, run } = useTask();
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
    refreshControl: <RefreshControl refreshing={busy} tintColor={soft} onRefresh={() => run(() => client.refresh())} />,
  };
}
