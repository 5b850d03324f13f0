import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Across, Stack } from './layout';
import { Text } from './text';
import { RADIUS, SPACE, themedStyles, WIDEST } from './theme';
import { Toast, useToast } from './toast';

export interface Sheets {
  /** Shows a sheet, in place of any that is open. */
  open(sheet: ReactNode): void;
  close(): void;
}

const SheetsContext = createContext<(Sheets & { setTyping(typing: boolean): void }) | undefined>(undefined);

const useStyles = themedStyles((theme) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: '#00000099' },
  outside: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: WIDEST,
    alignSelf: 'center',
    backgroundColor: theme.ground,
    borderTopLeftRadius: 2 * RADIUS,
    borderTopRightRadius: 2 * RADIUS,
    borderTopWidth: 1,
    borderColor: theme.rule,
  },
  head: {
    paddingLeft: SPACE.l,
    padding: SPACE.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.rule,
  },
  body: { flexGrow: 0 },
  foot: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
}));

/** One modal serves every sheet, because iOS cannot present one while it dismisses another. */
export function SheetHost({ children, pinned }: { children: ReactNode; pinned?: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [sheet, open] = useState<ReactNode>();
  const [typing, setTyping] = useState(false);
  const sheets = useMemo(() => ({ open, close: () => open(undefined), setTyping }), []);
  const dismiss = (): void => void (typing || sheets.close());
  return (
    <SheetsContext value={sheets}>
      {children}
      {!!sheet && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label="Details"
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={dismiss}
        >
          <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              android_disableSound
              onPress={dismiss}
              style={[styles.outside, { minHeight: insets.top + SPACE.xl }]}
            />
            <View style={[styles.panel, { paddingBottom: insets.bottom + SPACE.s }]}>
              {sheet}
              {pinned}
            </View>
          </KeyboardAvoidingView>
        </Modal>
      )}
    </SheetsContext>
  );
}

export function useSheets(): Sheets {
  const sheets = use(SheetsContext);
  if (!sheets) throw new Error('useSheets needs a SheetHost above it.');
  return sheets;
}

/** While there is typed text, only the sheet's own Close button dismisses it. */
export function useKeepsTyping(typing: boolean): void {
  const setTyping = use(SheetsContext)?.setTyping;
  useEffect(() => {
    setTyping?.(typing);
    return () => setTyping?.(false);
  }, [setTyping, typing]);
}

interface SheetProps {
  title: string;
  detail?: string;
  children?: ReactNode;
  /** Its buttons, which stay in view while the rest scrolls. */
  footer?: ReactNode;
}

export function Sheet({ title, detail, children, footer }: SheetProps): ReactNode {
  const styles = useStyles();
  const { close } = useSheets();
  const failed = useToast()?.failed;
  return (
    <>
      <Across style={styles.head}>
        <Stack grow gap="none">
          <Text kind="title" role="heading" numberOfLines={2}>
            {title}
          </Text>
          {!!detail && (
            <Text kind="small" colour="soft" numberOfLines={3}>
              {detail}
            </Text>
          )}
        </Stack>
        <Button label="Close" icon={X} iconOnly kind="quiet" colour="soft" onPress={close} />
      </Across>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.body}>
        {children}
      </ScrollView>
      {(!!footer || failed) && (
        <Stack style={styles.foot}>
          {failed && <Toast />}
          {footer}
        </Stack>
      )}
    </>
  );
}
