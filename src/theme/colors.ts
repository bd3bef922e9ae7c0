export const lightColors = {
  background: '#F2F2FA',
  surface: '#FFFFFF',
  surfaceVariant: '#F2F2FA',
  /** Lighter than `surface` in the dark theme, which has no shadow to show elevation. */
  surfaceRaised: '#FFFFFF',
  divider: '#E4E4F0',
  outline: '#8A8A94',
  text: '#16161D',
  textMuted: '#565664',
  /** Below 4.5:1 on `primaryContainer` and `divider`; use `textMuted` there. */
  textSubtle: '#6A6A78',
  /** For fills. Text and icons use `primaryText`. */
  primary: '#5566DD',
  primaryText: '#4A5AD0',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E7EAFF',
  calendarHeart: '#D5DAFF',
  error: '#B91C1C',
  success: '#047857',
  warningContainer: '#FFF4DC',
  onWarningContainer: '#8A5300',
  switchThumb: '#FFFFFF',
  /** Dims the screen behind a sheet or dialog, and backs badges on photos. */
  scrim: '#0000008C',
  onScrim: '#FFFFFF',
  mediaBackground: '#000000',
  logoSecondary: '#8590EA',
  logoTertiary: '#B4BCFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0F0F16',
  surface: '#1A1A24',
  surfaceVariant: '#262633',
  surfaceRaised: '#414156',
  divider: '#2A2A38',
  outline: '#7A7A85',
  text: '#F2F2F6',
  textMuted: '#B8B8C6',
  textSubtle: '#9A9AAC',
  primary: '#9AA6FF',
  primaryText: '#9AA6FF',
  onPrimary: '#101018',
  primaryContainer: '#23274A',
  calendarHeart: '#383F7A',
  error: '#F87171',
  success: '#34D399',
  warningContainer: '#3A2E12',
  onWarningContainer: '#FBBF24',
};

/** Fills only: none has enough contrast for text. */
export const emotionColors = {
  joyful: '#F7C948',
  calm: '#6FCF9F',
  grateful: '#FF8A70',
  hopeful: '#F48FC1',
  tired: '#A9A9BC',
  sad: '#6C9BD9',
  anxious: '#C39BE6',
};

export const avatarColors = [
  { background: '#E7EAFF', text: '#3A48B5' },
  { background: '#FDE2F0', text: '#8E2460' },
  { background: '#DDF3E6', text: '#14603D' },
  { background: '#FFF0C7', text: '#6F4E00' },
  { background: '#FFE1D6', text: '#8A3417' },
] as const;
