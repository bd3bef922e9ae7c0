import { StyleSheet } from 'react-native';

import type { Theme } from './theme';
import { useTheme } from './useTheme';

/**
 * Returns a hook for the styles that `buildStyles` describes, built once per theme.
 *
 * @example const useStyles = createStyles(({ colors }) => ({ title: { color: colors.text } }));
 */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme: { light?: Styles; dark?: Styles } = {};
  return function useStyles(): Styles {
    const theme = useTheme();
    const scheme = theme.isDark ? 'dark' : 'light';
    return (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(theme)));
  };
}
