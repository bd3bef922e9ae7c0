import type { ViewStyle } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { useBottomInset } from './useBottomInset';

/** Returns the padding of a screen's scrolling content: the margins and the bottom inset. */
export function useContentPadding(): ViewStyle {
  const { spacing } = useTheme();
  const bottomInset = useBottomInset();
  return {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + bottomInset,
  };
}
