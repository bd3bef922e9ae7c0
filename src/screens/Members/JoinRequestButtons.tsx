import type { ReactElement } from 'react';

import { ApprovalButtons } from '../../components/ApprovalButtons';
import { useConfirmedRequest } from '../../hooks/useConfirmedRequest';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useToast } from '../../hooks/useToast';
import {
  useRemoveMemberMutation,
  useUpdateMemberMutation,
} from '../../services/api/communitiesApi';
import type { Community, Member } from '../../services/api/generated';

interface JoinRequestButtonsProps {
  community: Community;
  member: Member;
}

export function JoinRequestButtons({ community, member }: JoinRequestButtonsProps): ReactElement {
  const showToast = useToast();
  const showError = useErrorToast();
  const sendConfirmedRequest = useConfirmedRequest();
  const [updateMember, { isLoading: isApproving }] = useUpdateMemberMutation();
  const [removeMember, { isLoading: isDeclining }] = useRemoveMemberMutation();
  const { displayName } = member.user;
  const memberKey = { id: community.id, userId: member.userId };

  function approveRequest(): void {
    updateMember({ ...memberKey, updateMemberRequest: { status: 'active' } })
      .unwrap()
      .then(() => showToast(`${displayName} is now a Member`), showError);
  }

  function declineRequest(): Promise<void> {
    return sendConfirmedRequest({
      title: `Decline ${displayName}?`,
      message: "They won't be notified, and they can ask again.",
      confirmLabel: 'Decline',
      isDestructive: true,
      sendRequest: () => removeMember(memberKey),
      successMessage: 'Request declined',
    });
  }

  return (
    <ApprovalButtons
      requesterName={displayName}
      isPending={isApproving || isDeclining}
      onApprove={approveRequest}
      onDecline={declineRequest}
    />
  );
}
