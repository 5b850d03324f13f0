import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './elements';
import { Stack } from './layout';
import { SPACE, TARGET, themedStyles, WIDEST } from './theme';
import { Toast } from './toast';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** Its controls, under the thumb. */
  footer?: ReactNode;
  /** Keeps a place for the toast and shows this there, on a screen where covering a row would cause a wrong tap. */
  underToast?: ReactNode;
  /** The toast covers the top of the content, where the bottom matters more. */
  toastOnTop?: boolean;
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, width: '100%', maxWidth: WIDEST, alignSelf: 'center' },
  content: { position: 'relative' },
  toastPlace: { minHeight: TARGET + 2 * SPACE.xs, justifyContent: 'center', paddingHorizontal: SPACE.l },
  toast: { position: 'absolute', left: SPACE.s, right: SPACE.s },
  top: { top: SPACE.s },
  bottom: { bottom: SPACE.xs },
  footer: { padding: SPACE.s, borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.rule },
}));

export function Screen({ header, children, footer, underToast, toastOnTop }: ScreenProps): ReactNode {
  'use memo';
  const styles = useStyles();
  const focused = useIsFocused();
  return (
    <Box style={styles.screen}>
      {header}
      <Stack grow gap="none" style={styles.content}>
        {children}
        {underToast !== undefined && <Box style={styles.toastPlace}>{underToast}</Box>}
        <Box style={[styles.toast, toastOnTop ? styles.top : styles.bottom]}>{focused && <Toast />}</Box>
      </Stack>
      {!!footer && <Stack style={styles.footer}>{footer}</Stack>}
    </Box>
  );
}
