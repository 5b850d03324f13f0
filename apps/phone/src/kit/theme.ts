import type { Tone } from '@shootday/core';
import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

export const LIGHT = {
  ground: '#ffffff',
  panel: '#f2f3f5',
  pressed: '#e2e5ea',
  rule: '#d5d8de',
  ink: '#0b0d10',
  soft: '#4b515c',
  accent: '#1a47c9',
  red: '#ad1118',
  amber: '#7a4a00',
  green: '#0b6130',
  accentWash: '#e9efff',
  redWash: '#fdecec',
  amberWash: '#fff1d6',
  greenWash: '#e3f5ea',
};

export type Theme = typeof LIGHT;

export const DARK: Theme = {
  ground: '#000000',
  panel: '#17191d',
  pressed: '#292d34',
  rule: '#30343b',
  ink: '#f3f4f6',
  soft: '#aab0bb',
  accent: '#8fb0ff',
  red: '#ff8a80',
  amber: '#ffc14d',
  green: '#5fd68b',
  accentWash: '#101a36',
  redWash: '#36100f',
  amberWash: '#2e2105',
  greenWash: '#0a2715',
};

/** The status colours. Each has a matching pale background. */
export type Signal = 'accent' | 'red' | 'amber' | 'green';
export type Colour = Signal | 'ink' | 'soft' | 'ground';

export const TONE_COLOURS: Record<Tone, Colour> = { late: 'red', 'at risk': 'amber', good: 'green', neutral: 'ink' };

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = 8;
export const TARGET = 48;
/** The opacity of a button under a finger. */
export const DIMMED = 0.65;
/** The widest that a sheet gets, or a screen that stands alone on a tablet. */
export const READABLE_WIDTH = 560;

export const ThemeContext = createContext(LIGHT);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** A hook for styles that depend on the theme. Each theme's sheet is made once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  // biome-ignore lint/correctness/noComponentHookFactories: it is called once for each module
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(make(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}

// In a browser, a style from a sheet is a ready class, while one made in place is worked out on every render.
const eachColourAs = (property: 'color' | 'backgroundColor'): (() => Record<string, TextStyle>) =>
  themedStyles((theme) =>
    Object.fromEntries(Object.entries(theme).map(([name, colour]) => [name, { [property]: colour }])),
  );

export const useInks = eachColourAs('color');
export const useGrounds = eachColourAs('backgroundColor');
