import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { createStyles } from '../theme/createStyles';

const VERTICAL_PADDING = 10;

/** The last child of a Screen. FormBottomBar keeps one above the keyboard. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + VERTICAL_PADDING;
  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: VERTICAL_PADDING,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
