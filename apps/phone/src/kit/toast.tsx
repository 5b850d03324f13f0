import { createContext, type ReactNode, use, useEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { BAR_GROWTH, LITTLE_GROWTH, Text, TextGrowth } from './text';
import { RADIUS, SPACE, TARGET, themedStyles } from './theme';

const SHOWN_MS = 8000;

export interface ToastContent {
  message: string;
  failed?: boolean;
  buttons?: Pick<ButtonProps, 'label' | 'icon' | 'iconOnly' | 'onPress'>[];
}

interface ToastStore {
  shown(): ToastContent | undefined;
  show(toast: ToastContent | undefined): void;
  subscribe(listener: () => void): () => void;
}

/** It is kept outside React, as the day is, so that a change and its toast are painted in the same frame. */
function createToastStore(): ToastStore {
  const listeners = new Set<() => void>();
  let shown: ToastContent | undefined;
  return {
    shown: () => shown,
    show(toast) {
      shown = toast;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const ToastContext = createContext(createToastStore());

function Announcer(): ReactNode {
  const toast = useToast();
  const show = useShowToast();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => show(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, show]);
  return null;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createToastStore);
  return (
    <ToastContext value={store}>
      <Announcer />
      {children}
    </ToastContext>
  );
}

export function useShowToast(): ToastStore['show'] {
  return use(ToastContext).show;
}

export function useToast(): ToastContent | undefined {
  const { subscribe, shown } = use(ToastContext);
  return useSyncExternalStore(subscribe, shown);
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
  message: { flex: 1, minWidth: 0, paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs },
}));

/** What was just done, with its Undo, or why it could not be. Each screen gives it a place clear of its controls. */
export function Toast(): ReactNode {
  'use memo';
  const styles = useStyles();
  const toast = useToast();
  if (!toast) return null;
  return (
    <View role={toast.failed ? 'alert' : 'status'} style={[styles.toast, toast.failed && styles.failed]}>
      <Text
        kind="small"
        maxFontSizeMultiplier={BAR_GROWTH}
        colour={toast.failed ? 'red' : 'ink'}
        numberOfLines={toast.failed ? undefined : 2}
        style={styles.message}
      >
        {toast.message}
      </Text>
      <TextGrowth value={LITTLE_GROWTH}>
        {toast.buttons?.map((button) => (
          <Button key={button.label} kind="quiet" {...button} />
        ))}
      </TextGrowth>
    </View>
  );
}
