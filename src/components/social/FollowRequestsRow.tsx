import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useGetBadgesQuery } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { CountBadge, formatBadgeCount } from '../CountBadge';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** Renders nothing while no request waits. */
export function FollowRequestsRow({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const requestCount = useGetBadgesQuery().data?.followRequestCount ?? 0;
  if (requestCount === 0) {
    return null;
  }
  return (
    <Touchable
      aria-label={`Follow requests, ${formatBadgeCount(requestCount)} waiting`}
      style={[styles.row, style]}
      onPress={() => navigation.navigate('FollowRequests')}
    >
      <Icon name="account-plus-outline" size={22} color="primaryText" />
      <AppText weight="bold" style={styles.title}>
        Follow requests
      </AppText>
      <CountBadge count={requestCount} />
      <Icon name="chevron-right" size={22} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.input,
    backgroundColor: colors.primaryContainer,
  },
  title: { flex: 1 },
}));
