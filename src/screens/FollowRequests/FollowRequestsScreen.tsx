import type { ReactElement } from 'react';

import { ApprovalButtons } from '../../components/ApprovalButtons';
import { Screen } from '../../components/Screen';
import { UserList } from '../../components/social/UserList';
import { StackHeader } from '../../components/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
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

  function handleApprove(): void {
    approveRequest({ userId })
      .unwrap()
      .then(() => showToast(`${displayName} now follows you`), showError);
  }

  return (
    <ApprovalButtons
      requesterName={displayName}
      isPending={approval.isLoading || refusal.isLoading}
      onApprove={handleApprove}
      onDecline={() => declineRequest({ userId }).unwrap().catch(showError)}
    />
  );
}
