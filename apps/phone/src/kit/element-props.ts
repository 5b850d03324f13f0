import type { TextProps, ViewProps } from 'react-native';

type Shared = 'role' | 'style' | 'children';

/** A box that holds something placed absolutely must say `position: 'relative'`. */
export type BoxProps = Pick<ViewProps, Shared | 'accessible' | 'aria-label' | 'aria-hidden'>;

export type WordsProps = Pick<
  TextProps,
  Shared | 'aria-live' | 'numberOfLines' | 'maxFontSizeMultiplier' | 'accessibilityHint'
> & { 'aria-level'?: number };

export interface PressProps extends Pick<ViewProps, Shared | 'aria-label' | 'aria-checked' | 'aria-selected'> {
  /** How it shows that it is pressed. What has no ground of its own is shaded. */
  pressed: 'dimmed' | 'shaded';
  disabled?: boolean;
  onPress(): unknown;
  onLongPress?(): unknown;
}
