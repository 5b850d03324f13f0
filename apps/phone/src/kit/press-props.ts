import type { ReactNode } from 'react';
import type { StyleProp, ViewProps, ViewStyle } from 'react-native';

export interface PressProps extends Pick<ViewProps, 'role' | 'aria-label' | 'aria-checked' | 'aria-selected'> {
  /** How it shows that it is pressed. What has no ground of its own is shaded. */
  pressed: 'dimmed' | 'shaded';
  disabled?: boolean;
  onPress(): unknown;
  onLongPress?(): unknown;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}
