import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View, type ViewProps } from 'react-native';

import { AppText } from '../components/AppText';
import { CountBadge, formatUnreadLabel } from '../components/CountBadge';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useGetBadgesQuery, type Badges } from '../services/api/generated';
import { createStyles } from '../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import type { TabParamList } from './routes';

interface TabDefinition {
  label: string;
  icon: IconName;
  activeIcon: IconName;
  badgeField?: keyof Badges;
}

const TABS: Record<keyof TabParamList, TabDefinition> = {
  TodayTab: { label: 'Today', icon: 'heart-outline', activeIcon: 'heart' },
  FeedTab: { label: 'Feed', icon: 'view-agenda-outline', activeIcon: 'view-agenda' },
  CommunitiesTab: {
    label: 'Communities',
    icon: 'account-group-outline',
    activeIcon: 'account-group',
    badgeField: 'unreadCommunityMessageCount',
  },
  MessagesTab: {
    label: 'Messages',
    icon: 'chat-outline',
    activeIcon: 'chat',
    badgeField: 'unreadConversationMessageCount',
  },
  ProfileTab: { label: 'Profile', icon: 'account-circle-outline', activeIcon: 'account-circle' },
};

/** The labels fill a bar of this width at their regular size. */
const MIN_BAR_WIDTH = 320;

// iOS has no trait for `tablist` or `tab`, and Android throws on `tabbar`.
const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { data: badges } = useGetBadgesQuery();
  const widthScale = Math.max(1, useWindowDimensions().width / MIN_BAR_WIDTH);
  const maxFontScale = Math.min(widthScale, MAX_COMPACT_FONT_SCALE);

  function handlePress(route: { key: string; name: string }, isActive: boolean): void {
    // The active tab's stack listens for this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isActive) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View {...TAB_LIST_PROPS} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { label, icon, activeIcon, badgeField } = TABS[route.name as keyof TabParamList];
        const isActive = index === state.index;
        const color = isActive ? 'primaryText' : 'textSubtle';
        const unreadCount = badges && badgeField ? badges[badgeField] : 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={formatUnreadLabel(label, unreadCount)}
            aria-selected={isActive}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => handlePress(route, isActive)}
            style={[styles.tab, route.name === 'CommunitiesTab' && styles.wideTab]}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon name={isActive ? activeIcon : icon} color={color} />
              <CountBadge count={unreadCount} style={styles.badge} />
            </View>
            <AppText
              variant="caption"
              weight={isActive ? 'bold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale}
              align="center"
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  // With `flex: 1`, Yoga would add the wide tab's `minWidth` to its share of the bar.
  tab: { width: '20%', flexShrink: 1, justifyContent: 'center', gap: 2, minHeight: 58 },
  // "Communities" is wider than a fifth of a 320-wide screen.
  wideTab: { minWidth: 80 },
  pill: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  activePill: { backgroundColor: colors.primaryContainer },
  // A wide badge grows to the left, because the next tab would cover its right end.
  badge: { position: 'absolute', top: -3, right: 0 },
  // An enlarged label overhangs its tab instead of being truncated.
  label: {
    maxWidth: '200%',
    marginHorizontal: -spacing.lg,
    letterSpacing: -0.2,
    pointerEvents: 'none',
  },
}));
