import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Stack } from './layout';
import { usePane } from './panes';
import { BAR_GROWTH, TextGrowth } from './text';
import { READABLE_WIDTH, SPACE, TARGET, themedStyles } from './theme';
import { Toast } from './toast';
import { useWindowShape } from './window';

interface ScreenProps {
  header?: ReactNode;
  /** A list's search, filters or warning: above it, or at the right of a phone on its side, so the list keeps its height. */
  tools?: ReactNode;
  children: ReactNode;
  /** Its controls, under the thumb: at the bottom, or at the right of a phone on its side. */
  footer?: ReactNode;
  /** Keeps a place for the toast and shows this there, on a screen where covering a row would cause a wrong tap. */
  underToast?: ReactNode;
  /** The toast covers the top of the content, where the bottom matters more. */
  toastOnTop?: boolean;
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1 },
  column: {
    width: READABLE_WIDTH,
    alignSelf: 'center',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: theme.rule,
  },
  toastPlace: { minHeight: TARGET + 2 * SPACE.xs, justifyContent: 'center', paddingHorizontal: SPACE.l },
  toast: { position: 'absolute', left: SPACE.s, right: SPACE.s },
  top: { top: SPACE.s },
  bottom: { bottom: SPACE.xs },
  sideways: { flexDirection: 'row' },
  footer: { padding: SPACE.s },
  shrinks: { flexShrink: 1 },
  below: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.rule },
  beside: {
    width: '45%',
    justifyContent: 'flex-end',
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: theme.rule,
  },
}));

export function Screen({ header, tools, children, footer, underToast, toastOnTop }: ScreenProps): ReactNode {
  'use memo';
  const styles = useStyles();
  const pane = usePane();
  const shape = useWindowShape();
  const alone = shape === 'tablet' && !pane;
  const sideways = shape === 'sideways';
  // With two panes, the side pane shows the toast, so that Undo is always in one place.
  const showsToast = useIsFocused() && pane !== 'main';
  const toolsBeside = sideways && !!tools;
  const toast = (
    <>
      {underToast !== undefined && <View style={styles.toastPlace}>{underToast}</View>}
      <View style={[styles.toast, toastOnTop ? styles.top : styles.bottom]}>{showsToast && <Toast />}</View>
    </>
  );
  const controls = !!footer && (
    <Stack style={[styles.footer, sideways ? styles.shrinks : styles.below]}>
      <TextGrowth value={BAR_GROWTH}>{footer}</TextGrowth>
    </Stack>
  );
  return (
    <View style={[styles.screen, alone && styles.column, sideways && styles.sideways]}>
      <View style={styles.screen}>
        {header}
        {!sideways && tools}
        <Stack grow gap="none">
          {children}
          {!toolsBeside && toast}
        </Stack>
      </View>
      {sideways && (toolsBeside || controls) ? (
        <View style={styles.beside}>
          {toolsBeside && (
            <Stack grow gap="none">
              <ScrollView keyboardShouldPersistTaps="handled">{tools}</ScrollView>
              {toast}
            </Stack>
          )}
          {controls}
        </View>
      ) : (
        controls
      )}
    </View>
  );
}
