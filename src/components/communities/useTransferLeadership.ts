import { useConfirmedRequest } from '../../hooks/useConfirmedRequest';
import { useUpdateMemberMutation } from '../../services/api/communitiesApi';
import type { Member } from '../../services/api/generated';

/** Returns a function that asks first, and then makes `member` the community's leader. */
export function useTransferLeadership(
  communityId: string,
  onTransferred?: () => void,
): (member: Member) => Promise<void> {
  const sendConfirmedRequest = useConfirmedRequest();
  const [updateMember] = useUpdateMemberMutation();
  return ({ userId, user }) =>
    sendConfirmedRequest({
      title: `Make ${user.displayName} the Leader?`,
      message: 'You become a Co-Leader. Only the new Leader can give the role back.',
      confirmLabel: 'Make Leader',
      sendRequest: () =>
        updateMember({ id: communityId, userId, updateMemberRequest: { role: 'leader' } }),
      successMessage: `${user.displayName} is now the Leader`,
      onSuccess: onTransferred,
    });
}
