import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../../theme/createStyles';

interface PageDotsProps {
  pageCount: number;
  currentIndex: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative, and legible on any photo. */
export function PageDots({ pageCount, currentIndex, style }: PageDotsProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, style]}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === currentIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  row: {
    flexDirection: 'row',
    gap: 5,
    padding: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.onScrim,
    opacity: 0.55,
  },
  currentDot: { width: 16, opacity: 1 },
}));
