import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { HStack, Stack } from './layout';
import { Press } from './press';
import { BAR_GROWTH, Text, TextGrowth } from './text';
import { DARK, RADIUS, READABLE_WIDTH, SPACE, themedStyles } from './theme';
import { Toast, useToast } from './toast';
import { LargeText, useIsTablet, useWindowShape } from './window';

export interface Sheets {
  /** Shows a sheet, in place of any that is open. */
  open(sheet: ReactNode): void;
  close(): void;
  /** Closes the open sheet once this has succeeded, unless another has been opened meanwhile. */
  closeAfter<Result>(work: Promise<Result>): Promise<Result>;
}

function sheetsShownBy(show: (sheet: ReactNode) => void, setClosing: (closing: boolean) => void): Sheets {
  let opened = 0;
  let isOpen = false;
  function close(): void {
    isOpen = false;
    show(undefined);
  }
  return {
    open(sheet) {
      opened++;
      isOpen = true;
      show(sheet);
    },
    close,
    async closeAfter(work) {
      if (!isOpen) return work;
      const before = opened;
      setClosing(true);
      const result = await work.finally(() => setClosing(false));
      if (opened === before) close();
      return result;
    },
  };
}

const SheetsContext = createContext<(Sheets & { setTyping(typing: boolean): void }) | undefined>(undefined);

const useStyles = themedStyles((theme) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: '#00000099' },
  centred: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    backgroundColor: theme.ground,
    borderTopLeftRadius: 2 * RADIUS,
    borderTopRightRadius: 2 * RADIUS,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: theme === DARK ? theme.soft : theme.rule,
  },
  dialog: { borderRadius: 2 * RADIUS, borderWidth: 1, paddingBottom: SPACE.s },
  head: {
    paddingLeft: SPACE.l,
    padding: SPACE.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.rule,
  },
  body: { flexGrow: 0 },
  warning: { maxHeight: 110 },
  foot: {
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.rule,
    // It lies on the last row's rule, which would otherwise look doubled.
    marginTop: -StyleSheet.hairlineWidth,
  },
}));

/** One modal serves every sheet, because iOS cannot present one while it dismisses another. */
export function SheetHost({ children, pinned }: { children: ReactNode; pinned?: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tablet = useIsTablet();
  const [sheet, show] = useState<ReactNode>();
  const [closing, setClosing] = useState(false);
  const [typing, setTyping] = useState(false);
  const sheets = useMemo(() => ({ ...sheetsShownBy(show, setClosing), setTyping }), []);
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
          <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, tablet && styles.centred]}>
            <Press role="none" accessible={false} tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
            <View
              aria-busy={closing}
              style={[
                styles.panel,
                { marginTop: insets.top + SPACE.xl },
                tablet
                  ? [styles.dialog, { marginBottom: insets.bottom + SPACE.xl }]
                  : { paddingBottom: insets.bottom + SPACE.s },
              ]}
            >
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

const LONG_TITLE = 32;
const LONG_HEADING = 140;

interface SheetProps {
  title: string;
  detail?: string;
  children?: ReactNode;
  /** Its buttons, which stay in view while the rest scrolls. */
  footer?: ReactNode;
  /** Something to read before pressing them. */
  warning?: string;
}

export function Sheet({ title, detail, children, footer, warning }: SheetProps): ReactNode {
  const styles = useStyles();
  const { close } = useSheets();
  const failed = useToast()?.failed;
  const large = use(LargeText);
  // Sideways, with large text or with many words, a fixed heading would leave no room above the keyboard.
  const headScrolls = useWindowShape() === 'sideways' || large || title.length + (detail?.length ?? 0) > LONG_HEADING;
  const head = (
    <HStack style={styles.head}>
      <Stack grow gap="none">
        <Text kind={title.length > LONG_TITLE ? 'strong' : 'title'} role="heading" maxFontSizeMultiplier={BAR_GROWTH}>
          {title}
        </Text>
        {!!detail && (
          <Text kind="small" colour="soft">
            {detail}
          </Text>
        )}
      </Stack>
      <Button label="Close" icon={X} iconOnly kind="quiet" colour="soft" onPress={close} />
    </HStack>
  );
  return (
    <>
      {!headScrolls && head}
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.body}>
        {headScrolls && head}
        {children}
      </ScrollView>
      {(!!footer || failed) && (
        <Stack style={styles.foot}>
          {failed && <Toast />}
          {!!warning && (
            <ScrollView tabIndex={0} style={styles.warning}>
              <Text kind="smallStrong" colour="amber" role="alert" selectable>
                {warning}
              </Text>
            </ScrollView>
          )}
          <TextGrowth value={BAR_GROWTH}>{footer}</TextGrowth>
        </Stack>
      )}
    </>
  );
}
