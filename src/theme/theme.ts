import { avatarColors, darkColors, emotionColors, lightColors } from './colors';
import { fonts, typography } from './typography';

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  emotionColors,
  avatarColors,
  fonts,
  typography,
  /** The screen margin is `lg`; the gap between cards is `md`. */
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, xxxxl: 48 },
  radius: { panel: 26, card: 22, sheet: 20, listGroup: 18, input: 16, image: 12, pill: 999 },
  minTouchSize: 44,
  /** A `boxShadow` value; the dark theme has none. */
  shadow: '0px 4px 14px rgba(60, 60, 120, 0.07)' as string | undefined,
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
  shadow: undefined,
};
