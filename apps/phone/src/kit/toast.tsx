import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Text } from './text';
import { RADIUS, SPACE, TARGET, themedStyles } from './theme';

const SHOWN_MS = 8000;

export interface ToastContent {
  message: string;
  failed?: boolean;
  buttons?: Pick<ButtonProps, 'label' | 'icon' | 'iconOnly' | 'onPress'>[];
}

const Shown = createContext<ToastContent | undefined>(undefined);
const Show = createContext<(toast: ToastContent | undefined) => void>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, show] = useState<ToastContent>();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => show(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <Show value={show}>
      <Shown value={toast}>{children}</Shown>
    </Show>
  );
}

export function useShowToast(): (toast: ToastContent | undefined) => void {
  return use(Show);
}

export function useToast(): ToastContent | undefined {
  return use(Shown);
}

const useStyles = themedStyles((theme) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    borderRadius: RADIUS,
    backgroundColor: theme.pressed,
  },
  failed: { backgroundColor: theme.redWash },
  message: { flex: 1, paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs },
}));

/** What was just done, with its Undo, or why it could not be. Each screen gives it a place clear of its controls. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const toast = useToast();
  if (!toast) return null;
  return (
    <View role={toast.failed ? 'alert' : 'status'} style={[styles.toast, toast.failed && styles.failed]}>
      <Text
        kind="small"
        colour={toast.failed ? 'red' : 'ink'}
        numberOfLines={toast.failed ? undefined : 2}
        style={styles.message}
      >
        {toast.message}
      </Text>
      {toast.buttons?.map((button) => (
        <Button key={button.label} kind="quiet" {...button} />
      ))}
    </View>
  );
}
