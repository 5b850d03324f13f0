import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { definePreference, usePreference } from './preference';
import { DARK, LIGHT, ThemeContext } from './theme';

export const appearance = definePreference<'system' | 'light' | 'dark'>('appearance', 'system');

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const chosen = usePreference(appearance);
  const system = useColorScheme();
  const theme = (chosen === 'system' ? system : chosen) === 'dark' ? DARK : LIGHT;
  useEffect(() => void setBackgroundColorAsync(theme.ground), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme === DARK ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
