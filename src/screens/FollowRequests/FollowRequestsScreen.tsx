import type { ReactElement } from 'react';

import { ApprovalButtons } from '../../components/ApprovalButtons';
import { ListNote } from '../../components/lists/ListNote';
import { Screen } from '../../components/Screen';
import { UserList } from '../../components/social/UserList';
import { StackHeader } from '../../components/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useToast } from '../../hooks/useToast';
import type { ListedUser } from '../../services/api/generated';
import {
  useApproveFollowRequestMutation,
  useDeclineFollowRequestMutation,
  useListFollowRequestPagesInfiniteQuery,
} from '../../services/api/usersApi';

export function FollowRequestsScreen(): ReactElement {
  const requestsQuery = useListFollowRequestPagesInfiniteQuery();
  useRefetchOnReturn(requestsQuery.refetch);
  return (
    <Screen>
      <StackHeader title="Follow requests" />
      <OfflineBanner />
      <UserList
        query={requestsQuery}
        renderTrailing={user => <RequestButtons key={user.id} requester={user} />}
        endFooter={
          <ListNote text="People you approve can read what you share with followers, past entries too. Private entries stay private." />
        }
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
  const [declineRequest, decline] = useDeclineFollowRequestMutation();

  function handleApprove(): void {
    approveRequest({ userId })
      .unwrap()
      .then(() => showToast(`${displayName} now follows you`), showError);
  }

  return (
    <ApprovalButtons
      requesterName={displayName}
      isPending={approval.isLoading || decline.isLoading}
      onApprove={handleApprove}
      onDecline={() => declineRequest({ userId }).unwrap().catch(showError)}
    />
  );
}
