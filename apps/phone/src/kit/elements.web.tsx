import type { AriaRole, ReactNode } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { domStyle } from './dom-style.web';
import type { BoxProps, PressProps, WordsProps } from './element-props';
import './elements.css';
import { tapHandlers } from './tap-handlers.web';
import { DIMMED, themedStyles } from './theme';

// These are the browser's own elements. Each of react-native-web's has a dozen hooks and a paint layer of its own.

export function Box({ style, accessible: _, ...props }: BoxProps): ReactNode {
  return <div {...props} {...domStyle('box', style)} />;
}

const clamps: TextStyle[] = [];

function clampTo(lines: number): TextStyle {
  clamps[lines] ??= StyleSheet.create({ clamp: { WebkitLineClamp: lines } as TextStyle }).clamp;
  return clamps[lines];
}

export function Words({ style, role, numberOfLines: lines, children, ...props }: WordsProps): ReactNode {
  const look = !lines
    ? domStyle('words', style)
    : lines === 1
      ? domStyle('words one-line', style)
      : domStyle('words clamped', [clampTo(lines), style]);
  return (
    <span
      dir="auto"
      role={role as AriaRole}
      {...(role === 'heading' && { 'aria-level': props['aria-level'] ?? 1 })}
      aria-live={props['aria-live']}
      {...look}
    >
      {children}
    </span>
  );
}

const useStyles = themedStyles((theme) => ({
  dimmed: { '--dimmed': String(DIMMED) } as ViewStyle,
  shaded: { '--shaded': theme.pressed } as ViewStyle,
}));

export function Press({ pressed, onPress, onLongPress, style, ...props }: PressProps): ReactNode {
  const look = domStyle(`box press ${pressed}`, [useStyles()[pressed], style]);
  return <button type="button" {...props} {...look} {...(!props.disabled && tapHandlers(onPress, onLongPress))} />;
}
