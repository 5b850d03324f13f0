import type { CSSProperties } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';

interface DomStyle {
  className?: string;
  style?: CSSProperties;
}

/** What one run of styles comes to, and the longer runs that begin with it. */
interface Run {
  resolved?: DomStyle;
  longer?: WeakMap<object, Run>;
}

const NO_STYLES: Run = {};

function extend(run: Run, style: unknown): Run {
  if (!style) return run;
  if (Array.isArray(style)) return style.reduce(extend, run);
  run.longer ??= new WeakMap();
  if (!run.longer.has(style)) run.longer.set(style, {});
  return run.longer.get(style) as Run;
}

/** React Native's styles as an element's attributes. Every row of a list asks for the same, so each is worked out once. */
export function domStyle(classes: string, style: unknown): DomStyle {
  const run = extend(NO_STYLES, style);
  run.resolved ??= createElement('div', { style }).props as DomStyle;
  return { className: `${classes} ${run.resolved.className ?? ''}`, style: run.resolved.style };
}
