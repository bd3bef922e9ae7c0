import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from './theme';
import { ThemeContext } from './useTheme';

export type ThemePreference = 'system' | 'light' | 'dark';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
