import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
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
import { ProfileHeader } from './ProfileHeader';

export function ProfileScreen(): ReactElement {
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
        <ProfileHeader user={user} />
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
