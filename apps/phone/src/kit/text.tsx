import { hasRightToLeft } from '@shootday/core';
import { Children, createContext, type ReactNode, use } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  Platform,
  StyleSheet,
  type TextStyle,
} from 'react-native';
import { type Colour, useInks } from './theme';

const face = (
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
  more?: TextStyle,
): TextStyle => ({
  fontSize,
  lineHeight,
  fontWeight,
  fontVariant: ['tabular-nums'],
  // A sentence that starts with a Hebrew or Arabic name would otherwise be laid out backwards.
  writingDirection: 'ltr',
  ...more,
});

const KINDS = StyleSheet.create({
  clock: face(60, 64, '700', { letterSpacing: -1.5 }),
  figure: face(40, 44, '700', { letterSpacing: -1 }),
  title: face(24, 30, '700', { letterSpacing: -0.3 }),
  strong: face(17, 22, '600'),
  body: face(17, 22, '400'),
  small: face(15, 20, '400'),
  smallStrong: face(15, 20, '600'),
  label: face(12, 16, '700', { letterSpacing: 0.6, textTransform: 'uppercase' }),
});

const ALIGNS = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export interface TextProps extends NativeTextProps {
  'aria-level'?: number;
  kind?: keyof typeof KINDS;
  colour?: Colour;
  align?: 'center' | 'right';
}

/** How far text follows the system's text size. Controls that must share one screen lower it. */
export const TextGrowth = createContext(1.8);
/** The limit for fixed bars, which must leave room for the content. */
export const BAR_GROWTH = 1.3;
export const LITTLE_GROWTH = 1.1;

/** Android ignores `writingDirection` and goes by each paragraph's first letter, so a left-to-right mark is put first. */
function fromTheLeft(children: ReactNode): ReactNode {
  if (Platform.OS !== 'android') return children;
  if (Array.isArray(children)) return Children.map(children, fromTheLeft);
  return typeof children === 'string' && hasRightToLeft(children) ? children.replace(/^/gm, '\u200e') : children;
}

export function Text({ kind = 'body', colour = 'ink', align, style, children, ...props }: TextProps): ReactNode {
  const inks = useInks();
  // Figures are large already, and would push the controls off the screen.
  const growth = kind === 'clock' || kind === 'figure' ? LITTLE_GROWTH : use(TextGrowth);
  return (
    <NativeText
      maxFontSizeMultiplier={growth}
      {...props}
      style={[KINDS[kind], inks[colour], ALIGNS[align ?? 'left'], style]}
    >
      {fromTheLeft(children)}
    </NativeText>
  );
}
