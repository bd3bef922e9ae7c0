import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { MenuButton } from '../../components/overlays/MenuButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { EntryGrid } from '../../components/social/EntryGrid';
import { ProfileCounts } from '../../components/social/ProfileCounts';
import { StackHeader } from '../../components/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { QueryView } from '../../components/states/QueryView';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useRemoveFollower } from '../../hooks/useRemoveFollower';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import type { ScreenProps } from '../../navigation/routes';
import { useGetProfileQuery, type Profile } from '../../services/api/generated';
import { ProfileCard, ProfileCardSkeleton } from './ProfileCard';

export function UserProfileScreen({ route }: ScreenProps<'UserProfile'>): ReactElement {
  const profileQuery = useGetProfileQuery({ id: route.params.userId });
  const { currentData, refetch } = profileQuery;
  useRefetchOnReturn(refetch);
  return (
    <Screen>
      <StackHeader
        title={currentData ? `@${currentData.handle}` : 'Profile'}
        actions={currentData && <ProfileMenu profile={currentData} />}
      />
      <OfflineBanner />
      <QueryView query={profileQuery} skeleton={<ProfileCardSkeleton />}>
        {profile =>
          profile.isLocked ? (
            <ScreenScrollView onRefresh={refetch}>
              <ProfileCard profile={profile} />
              <ProfileCounts userId={profile.id} profile={profile} />
              <LockedCard profile={profile} />
            </ScreenScrollView>
          ) : (
            <EntryGrid
              userId={profile.id}
              onRefresh={refetch}
              emptyState={{
                icon: 'book-heart-outline',
                title: 'Nothing shared yet',
                message: `Entries that ${profile.displayName} shares with you will show up here.`,
              }}
            >
              <ProfileCard profile={profile} />
              <ProfileCounts userId={profile.id} profile={profile} />
            </EntryGrid>
          )
        }
      </QueryView>
    </Screen>
  );
}

function ProfileMenu({ profile }: { profile: Profile }): ReactElement | null {
  const navigation = useNavigation();
  const removeFollower = useRemoveFollower(profile);
  const safetyActions = useSafetyActions(
    { targetType: 'user', targetId: profile.id, user: profile },
    navigation.goBack,
  );
  if (safetyActions.length === 0) {
    return null;
  }
  return (
    <MenuButton
      label="Profile options"
      variant="outlined"
      actions={[
        profile.isFollower && {
          label: 'Remove follower',
          icon: 'account-minus-outline',
          onPress: removeFollower,
        },
        ...safetyActions,
      ]}
    />
  );
}

function LockedCard({ profile }: { profile: Profile }): ReactElement {
  const { canMessage, displayName, followStatus } = profile;
  const benefit = canMessage ? 'see their entries' : 'see their entries and send a message';
  return (
    <Card>
      <EmptyState
        icon="lock-outline"
        title="This account is private"
        message={
          followStatus === 'pending'
            ? `Once ${displayName} approves your request, you can ${benefit}.`
            : `Ask to follow ${displayName} to ${benefit}.`
        }
      />
    </Card>
  );
}
