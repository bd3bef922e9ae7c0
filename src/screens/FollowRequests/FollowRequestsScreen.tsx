import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PillButton } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { UserList } from '../../components/social/UserList';
import { StackHeader } from '../../components/StackHeader';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useToast } from '../../hooks/useToast';
import type { ListedUser } from '../../services/api/generated';
import {
  useApproveFollowRequestMutation,
  useDeclineFollowRequestMutation,
  useListFollowRequestPagesInfiniteQuery,
} from '../../services/api/usersApi';

export function FollowRequestsScreen(): ReactElement {
  const requestsQuery = useListFollowRequestPagesInfiniteQuery();
  return (
    <Screen>
      <StackHeader title="Follow requests" />
      <OfflineBanner />
      <UserList
        query={requestsQuery}
        renderTrailing={user => <RequestButtons key={user.id} requester={user} />}
        emptyState={{
          icon: 'account-check-outline',
          title: 'No requests waiting',
          message: 'When your account is private, people who ask to follow you show up here.',
        }}
      />
    </Screen>
  );
}

function RequestButtons({ requester }: { requester: ListedUser }): ReactElement {
  const { id: userId, displayName } = requester;
  const showToast = useToast();
  const showError = useErrorToast();
  const [approveRequest, approval] = useApproveFollowRequestMutation();
  const [declineRequest, refusal] = useDeclineFollowRequestMutation();
  const isPending = approval.isLoading || refusal.isLoading;

  function handleApprove(): void {
    approveRequest({ userId })
      .unwrap()
      .then(() => showToast(`${displayName} now follows you`), showError);
  }

  return (
    <View style={styles.buttons}>
      <PillButton
        label="Approve"
        aria-label={`Approve ${displayName}`}
        tone="primary"
        disabled={isPending}
        onPress={handleApprove}
      />
      <IconButton
        icon="close"
        label={`Decline ${displayName}`}
        variant="plain"
        color="textSubtle"
        disabled={isPending}
        onPress={() => declineRequest({ userId }).unwrap().catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', marginRight: -12 } });
