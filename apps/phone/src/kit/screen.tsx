import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './layout';
import { usePane } from './panes';
import { BAR_GROWTH, TextGrowth } from './text';
import { READABLE_WIDTH, SPACE, TARGET, themedStyles } from './theme';
import { Toast } from './toast';
import { useWindowShape } from './window';

interface ScreenProps {
  header?: ReactNode;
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
  footer: { padding: SPACE.s, borderColor: theme.rule },
  below: { borderTopWidth: StyleSheet.hairlineWidth },
  beside: { width: '45%', justifyContent: 'flex-end', borderLeftWidth: StyleSheet.hairlineWidth },
}));

export function Screen({ header, children, footer, underToast, toastOnTop }: ScreenProps): ReactNode {
  'use memo';
  const styles = useStyles();
  const pane = usePane();
  const shape = useWindowShape();
  const alone = shape === 'tablet' && !pane;
  const sideways = shape === 'sideways';
  // With two panes, the side pane shows the toast, so that Undo is always in one place.
  const showsToast = useIsFocused() && pane !== 'main';
  return (
    <View style={[styles.screen, alone && styles.column, sideways && styles.sideways]}>
      <View style={styles.screen}>
        {header}
        <Stack grow gap="none">
          {children}
          {underToast !== undefined && <View style={styles.toastPlace}>{underToast}</View>}
          <View style={[styles.toast, toastOnTop ? styles.top : styles.bottom]}>{showsToast && <Toast />}</View>
        </Stack>
      </View>
      {!!footer && (
        <Stack style={[styles.footer, sideways ? styles.beside : styles.below]}>
          <TextGrowth value={BAR_GROWTH}>{footer}</TextGrowth>
        </Stack>
      )}
    </View>
  );
}
