import { type ReactNode, type TouchEvent, useRef } from 'react';
import { ActivityIndicator, type RefreshControlProps, StyleSheet } from 'react-native';
import { SPACE } from './theme';

const PULL = 80;
const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, position: 'relative' } as const;
const styles = StyleSheet.create({ spinner: { position: 'absolute', top: SPACE.m, alignSelf: 'center' } });

/** react-native-web's own does nothing. It is given the scroll view as its child. */
export function RefreshControl({ refreshing, onRefresh, tintColor, children }: RefreshControlProps): ReactNode {
  const pulledFrom = useRef(Number.POSITIVE_INFINITY);
  const heightOf = (event: TouchEvent): number => event.changedTouches[0]?.clientY ?? 0;
  function begin(event: TouchEvent): void {
    pulledFrom.current = event.currentTarget.firstElementChild?.scrollTop ? Number.POSITIVE_INFINITY : heightOf(event);
  }
  return (
    <div
      style={FILL}
      onTouchStart={begin}
      onTouchEnd={(event) => heightOf(event) - pulledFrom.current > PULL && onRefresh?.()}
    >
      {children}
      {refreshing && <ActivityIndicator aria-label="Refreshing" color={tintColor} style={styles.spinner} />}
    </div>
  );
}
