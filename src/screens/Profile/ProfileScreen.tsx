import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { IconLabel } from '../../components/IconLabel';
import { PillButton } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { EntryGrid } from '../../components/social/EntryGrid';
import { FollowRequestsRow } from '../../components/social/FollowRequestsRow';
import { ProfileCounts } from '../../components/social/ProfileCounts';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { TabHeader } from '../../components/TabHeader';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useCurrentUser } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useGetBadgesQuery, useGetProfileQuery } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';

export function ProfileScreen(): ReactElement {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const user = useCurrentUser();
  const today = useToday();
  const { currentData: profile, refetch: refetchProfile } = useGetProfileQuery({ id: user.id });
  // With follow notifications off, no event announces a request.
  const { refetch: refetchBadges } = useGetBadgesQuery();
  const refetch = (): Promise<unknown> => Promise.all([refetchProfile(), refetchBadges()]);
  useRefetchOnReturn(refetch);
  return (
    <Screen>
      <TabHeader
        title="Profile"
        actions={
          <IconButton icon="cog-outline" label="Settings" onPress={() => navigate('Settings')} />
        }
      />
      <OfflineBanner />
      <EntryGrid
        userId={user.id}
        onRefresh={refetch}
        emptyState={{
          icon: 'book-heart-outline',
          title: 'Good things gather here',
          message: 'Each day you write becomes a card. You choose who sees it.',
          action: {
            label: "Write today's entry",
            icon: 'pencil-outline',
            onPress: () => navigate('EntryEditor', { date: today }),
          },
        }}
      >
        <View style={styles.header}>
          <Avatar user={user} size={72} />
          <View style={styles.names}>
            <AppText variant="sectionTitle" numberOfLines={3}>
              {user.displayName}
            </AppText>
            <AppText variant="metadata" color="textSubtle" numberOfLines={1}>
              @{user.handle}
            </AppText>
            {user.isPrivate && <IconLabel icon="lock-outline" label="Private account" />}
          </View>
          <PillButton
            label="Edit"
            aria-label="Edit profile"
            onPress={() => navigate('EditProfile')}
          />
        </View>
        {user.bio !== '' && (
          <AppText color="textMuted" style={styles.bio}>
            {user.bio}
          </AppText>
        )}
        <ProfileCounts
          userId={user.id}
          profile={profile}
          onEntriesPress={() => navigate('Calendar')}
        />
        <FollowRequestsRow />
      </EntryGrid>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  names: { flex: 1, gap: 2 },
  bio: { paddingHorizontal: spacing.xs },
}));
