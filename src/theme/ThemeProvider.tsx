import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from './theme';
import { ThemeContext } from './useTheme';

export type ThemePreference = 'system' | 'light' | 'dark';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
