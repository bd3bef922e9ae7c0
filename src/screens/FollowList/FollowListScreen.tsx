import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PillButton } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { UserList } from '../../components/social/UserList';
import { StackHeader } from '../../components/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useInvitationAction } from '../../hooks/useInvitationAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useRemoveFollower } from '../../hooks/useRemoveFollower';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { generatedApi, type ListedUser } from '../../services/api/generated';
import {
  useListFolloweePagesInfiniteQuery,
  useListFollowerPagesInfiniteQuery,
} from '../../services/api/usersApi';

export function FollowListScreen({ route }: ScreenProps<'FollowList'>): ReactElement {
  const { userId, kind } = route.params;
  const isOwn = useCurrentUser().id === userId;
  const { data: profile } = generatedApi.endpoints.getProfile.useQueryState({ id: userId });
  const List = kind === 'followers' ? FollowerList : FolloweeList;
  return (
    <Screen>
      <StackHeader
        title={kind === 'followers' ? 'Followers' : 'Following'}
        subtitle={profile && `@${profile.handle}`}
      />
      <OfflineBanner />
      <List userId={userId} isOwn={isOwn} />
    </Screen>
  );
}

interface ListProps {
  userId: string;
  isOwn: boolean;
}

function FollowerList({ userId, isOwn }: ListProps): ReactElement {
  const invitationAction = useInvitationAction();
  const followersQuery = useListFollowerPagesInfiniteQuery(userId);
  return (
    <UserList
      query={followersQuery}
      renderTrailing={isOwn ? user => <RemoveButton follower={user} /> : undefined}
      emptyState={{
        icon: 'account-multiple-outline',
        title: 'No followers yet',
        message: isOwn
          ? 'Invite a friend. You choose which entries they can see.'
          : 'You could be the first.',
        action: isOwn ? invitationAction : undefined,
      }}
    />
  );
}

function FolloweeList({ userId, isOwn }: ListProps): ReactElement {
  const { navigate } = useNavigation();
  const followeesQuery = useListFolloweePagesInfiniteQuery(userId);
  useRefetchOnReturn(followeesQuery.refetch);
  return (
    <UserList
      query={followeesQuery}
      emptyState={{
        icon: 'account-heart-outline',
        title: 'Not following anyone yet',
        message: `People ${isOwn ? 'you' : 'they'} follow will show up here.`,
        action: isOwn
          ? { label: 'Find people', icon: 'magnify', onPress: () => navigate('Search') }
          : undefined,
      }}
    />
  );
}

function RemoveButton({ follower }: { follower: ListedUser }): ReactElement {
  const isOffline = useIsOffline();
  const removeFollower = useRemoveFollower(follower);
  return (
    <PillButton
      label="Remove"
      aria-label={`Remove ${follower.displayName}`}
      tone="neutral"
      disabled={isOffline}
      onPress={removeFollower}
    />
  );
}
