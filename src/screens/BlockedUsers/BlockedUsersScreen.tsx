import type { ReactElement } from 'react';

import { ListNote } from '../../components/lists/ListNote';
import { PagedList } from '../../components/lists/PagedList';
import { PillButton } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { UserRow } from '../../components/social/UserRow';
import { StackHeader } from '../../components/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useConfirmedRequest } from '../../hooks/useConfirmedRequest';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ListedUser } from '../../services/api/generated';
import {
  useListBlockedUserPagesInfiniteQuery,
  useUnblockUserMutation,
} from '../../services/api/usersApi';

export function BlockedUsersScreen(): ReactElement {
  const blockedUsersQuery = useListBlockedUserPagesInfiniteQuery();
  return (
    <Screen>
      <StackHeader title="Blocked users" />
      <OfflineBanner />
      <PagedList
        variant="group"
        query={blockedUsersQuery}
        keyExtractor={user => user.id}
        renderItem={({ item }) => <BlockedUserRow user={item} />}
        endFooter={
          <ListNote text="You don't see each other's posts, comments or messages. We don't tell anyone that you blocked them." />
        }
        emptyState={
          <EmptyState
            icon="account-cancel-outline"
            title="You haven't blocked anyone"
            message="You can block someone from the menu on their profile or post."
          />
        }
      />
    </Screen>
  );
}

function BlockedUserRow({ user }: { user: ListedUser }): ReactElement {
  const isOffline = useIsOffline();
  const sendConfirmedRequest = useConfirmedRequest();
  const [unblockUser] = useUnblockUserMutation();

  function handleUnblock(): void {
    sendConfirmedRequest({
      title: `Unblock ${user.displayName}?`,
      message: "You'll be able to find each other again. Earlier follows don't come back.",
      confirmLabel: 'Unblock',
      sendRequest: () => unblockUser({ id: user.id }),
      successMessage: `${user.displayName} is unblocked`,
    });
  }

  // A blocked user's profile is hidden, so the row itself offers to unblock too.
  return (
    <UserRow
      user={user}
      onPress={handleUnblock}
      trailing={
        <PillButton
          label="Unblock"
          aria-label={`Unblock ${user.displayName}`}
          disabled={isOffline}
          onPress={handleUnblock}
        />
      }
    />
  );
}
