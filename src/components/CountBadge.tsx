import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

/** Returns the accessible label of a control that shows a badge: "Messages, 3 unread". */
export function formatUnreadLabel(label: string, unreadCount: number): string {
  return unreadCount > 0 ? `${label}, ${formatBadgeCount(unreadCount)} unread` : label;
}

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing when `count` is 0. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText
        variant="caption"
        weight="bold"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
