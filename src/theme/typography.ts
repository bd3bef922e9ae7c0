import type { TextStyle } from 'react-native';

/** Each name is both the file name (Android) and the PostScript name (iOS). Set no `fontWeight`. */
export const fonts = {
  medium: 'PretendardStd-Medium',
  semiBold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
  extraBold: 'PretendardStd-ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 42, lineHeight: 50, letterSpacing: -1.2 },
  headline: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 34, letterSpacing: -0.4 },
  tabTitle: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 30, letterSpacing: -0.4 },
  sectionTitle: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  entry: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 26 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  metadata: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type FontWeightName = keyof typeof fonts;
export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
/** For text in a container that cannot grow: tab labels, chips and badges. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
