import type { TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

/** Returns the props that match a TextInput's placeholder, caret and keyboard to the theme. */
export function useThemedInputProps(): TextInputProps {
  const { colors, isDark } = useTheme();
  return {
    placeholderTextColor: colors.textSubtle,
    cursorColor: colors.primary,
    keyboardAppearance: isDark ? 'dark' : 'light',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
}
