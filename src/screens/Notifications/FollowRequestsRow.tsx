import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { CountBadge, formatBadgeCount } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';

export function FollowRequestsRow({ requestCount }: { requestCount: number }): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  if (requestCount === 0) {
    return null;
  }
  return (
    <Touchable
      aria-label={`Follow requests, ${formatBadgeCount(requestCount)} waiting`}
      style={styles.row}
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
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.input,
    backgroundColor: colors.primaryContainer,
  },
  title: { flex: 1 },
}));
