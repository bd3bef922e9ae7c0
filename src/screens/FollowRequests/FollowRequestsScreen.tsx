import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { UserRow } from '../../components/social/UserRow';
import { StackHeader } from '../../components/StackHeader';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useToast } from '../../hooks/useToast';
import type { ListedUser } from '../../services/api/generated';
import {
  useApproveFollowRequestMutation,
  useDeclineFollowRequestMutation,
  useListFollowRequestPagesInfiniteQuery,
} from '../../services/api/usersApi';
import { createStyles } from '../../theme/createStyles';

export function FollowRequestsScreen(): ReactElement {
  const requestsQuery = useListFollowRequestPagesInfiniteQuery();
  return (
    <Screen>
      <StackHeader title="Follow requests" />
      <OfflineBanner />
      <PagedList
        variant="group"
        query={requestsQuery}
        keyExtractor={requester => requester.id}
        // The key resets the pending state of a recycled cell.
        renderItem={({ item }) => <RequestRow key={item.id} requester={item} />}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            title="No requests waiting"
            message="When your account is private, people who ask to follow you show up here."
          />
        }
      />
    </Screen>
  );
}

function RequestRow({ requester }: { requester: ListedUser }): ReactElement {
  const { id: userId, displayName } = requester;
  const styles = useStyles();
  const showToast = useToast();
  const showError = useErrorToast();
  const [approveRequest, { isLoading: isApproving }] = useApproveFollowRequestMutation();
  const [declineRequest, { isLoading: isDeclining }] = useDeclineFollowRequestMutation();

  function handleApprove(): void {
    approveRequest({ userId })
      .unwrap()
      .then(() => showToast(`${displayName} now follows you`), showError);
  }

  return (
    <>
      <UserRow user={requester} />
      <View style={styles.buttons}>
        <Button
          label="Decline"
          aria-label={`Decline ${displayName}`}
          variant="secondary"
          size="small"
          isPending={isDeclining}
          disabled={isApproving}
          style={styles.button}
          onPress={() => declineRequest({ userId }).unwrap().catch(showError)}
        />
        <Button
          label="Approve"
          aria-label={`Approve ${displayName}`}
          size="small"
          isPending={isApproving}
          disabled={isDeclining}
          style={styles.button}
          onPress={handleApprove}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.lg },
  button: { flex: 1 },
}));
