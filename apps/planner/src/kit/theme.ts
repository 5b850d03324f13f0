import { type CSSVariablesResolver, createTheme } from '@mantine/core';
import type { Tone } from '@shootday/core';

const DIALOG = { title: { fontWeight: 700, lineHeight: 1.25 } };

export const theme = createTheme({
  black: '#0b0d10',
  primaryColor: 'accent',
  primaryShade: { light: 7, dark: 6 },
  colors: {
    dark: [
      '#e6e8ec',
      '#c3c8d1',
      '#aab0bb',
      '#737a87',
      '#363b44',
      '#2a2e36',
      '#1e2127',
      '#131519',
      '#0e1013',
      '#08090b',
    ],
    accent: [
      '#e9efff',
      '#d3deff',
      '#b0c6ff',
      '#9fbbff',
      '#8fb0ff',
      '#5580f0',
      '#3561e0',
      '#1a47c9',
      '#153aa6',
      '#102e85',
    ],
    red: ['#fdecec', '#fbd5d4', '#ffb3ad', '#ff9e96', '#ff8a80', '#e8524c', '#c92a2a', '#ad1118', '#910e14', '#750b10'],
    green: [
      '#e3f5ea',
      '#c6ebd4',
      '#9fe3b8',
      '#7fdda2',
      '#5fd68b',
      '#2f9e5b',
      '#187a41',
      '#0b6130',
      '#095128',
      '#074020',
    ],
    amber: [
      '#fff1d6',
      '#ffe5b0',
      '#ffd98a',
      '#ffcd6b',
      '#ffc14d',
      '#c78618',
      '#965e06',
      '#7a4a00',
      '#663e00',
      '#523200',
    ],
  },
  respectReducedMotion: true,
  defaultRadius: 'sm',
  fontFamily: '"Archivo Variable", system-ui, sans-serif',
  headings: {
    sizes: { h1: { fontSize: '1.625rem', fontWeight: '800' }, h2: { fontSize: '1.125rem' }, h3: { fontSize: '1rem' } },
  },
  components: {
    CloseButton: { defaultProps: { 'aria-label': 'Close' } },
    Drawer: { styles: DIALOG },
    EmptyState: { defaultProps: { variant: 'light', size: 'sm', py: 48 } },
    // A stray click would lose what was typed in it.
    Modal: { styles: DIALOG, defaultProps: { closeOnClickOutside: false } },
    // Safari scrolls only what can take the focus.
    TableScrollContainer: { defaultProps: { type: 'native', tabIndex: 0 } },
    Menu: { defaultProps: { withInitialFocusPlaceholder: false } },
  },
});

// Mantine's own greys, and its error red in the dark, fall short of a 4.5 contrast.
export const cssVariables: CSSVariablesResolver = () => ({
  variables: { '--slate': '#0b0d10', '--on-strip': '#14171c', '--strip-rule': '#aeb4bf' },
  light: { '--mantine-color-dimmed': '#4b515c', '--mantine-color-placeholder': '#6b717c', '--panel': '#f2f3f5' },
  dark: {
    '--mantine-color-dimmed': '#aab0bb',
    '--mantine-color-placeholder': '#9aa0ab',
    '--mantine-color-error': '#ff8a80',
    '--panel': '#1e2127',
  },
});

export const TONE_COLOURS: Record<Tone, string | undefined> = {
  late: 'red',
  'at risk': 'amber',
  good: 'green',
  neutral: undefined,
};
