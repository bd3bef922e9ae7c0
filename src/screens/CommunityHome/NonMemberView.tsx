import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CommunityCard } from '../../components/communities/CommunityCard';
import { JOIN_MODES } from '../../components/communities/joinModes';
import { IconLabel } from '../../components/IconLabel';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import { useConfirmedRequest } from '../../hooks/useConfirmedRequest';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  useJoinCommunityMutation,
  useLeaveCommunityMutation,
  type Community,
} from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';

interface NonMemberViewProps {
  community: Community;
  onRefresh: () => unknown;
}

export function NonMemberView({ community, onRefresh }: NonMemberViewProps): ReactElement {
  const { icon, title } = JOIN_MODES[community.joinMode];
  const hasRequested = community.membership !== undefined;
  // A removed member's request waits even in an open community, where the label would mislead.
  const joinModeLabel = !hasRequested && <IconLabel icon={icon} label={title} />;
  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <CommunityCard community={community} variant="full" detail={joinModeLabel}>
        {hasRequested ? (
          <CancelRequestButton community={community} />
        ) : (
          <JoinButton community={community} />
        )}
      </CommunityCard>
      {hasRequested ? (
        <EmptyState
          icon="clock-outline"
          title="Waiting for approval"
          message="Posts and the group chat open once a Leader or Co-Leader lets you in."
        />
      ) : (
        <EmptyState
          icon="lock-outline"
          title="Shared with members only"
          message="Join to read the posts, add your own and take part in the group chat."
        />
      )}
    </ScreenScrollView>
  );
}

function JoinButton({ community: { id, joinMode } }: { community: Community }): ReactElement {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const showError = useErrorToast();
  const [joinCommunity, { isLoading }] = useJoinCommunityMutation();
  return (
    <Button
      label={joinMode === 'open' ? 'Join' : 'Ask to join'}
      icon="account-plus-outline"
      disabled={isOffline}
      isPending={isLoading}
      style={styles.button}
      onPress={() => joinCommunity({ id }).unwrap().catch(showError)}
    />
  );
}

function CancelRequestButton({ community: { id } }: { community: Community }): ReactElement {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const sendConfirmedRequest = useConfirmedRequest();
  const [cancelRequest, { isLoading }] = useLeaveCommunityMutation();
  return (
    <Button
      label="Cancel request"
      variant="secondary"
      disabled={isOffline}
      isPending={isLoading}
      style={styles.button}
      onPress={() =>
        sendConfirmedRequest({
          title: 'Cancel your request?',
          message: 'You can ask to join again at any time.',
          confirmLabel: 'Yes, cancel',
          cancelLabel: 'Keep it',
          sendRequest: () => cancelRequest({ id }),
          successMessage: 'Request canceled',
        })
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ button: { marginTop: spacing.sm } }));
