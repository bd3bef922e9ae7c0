import { StackActions, useNavigation } from '@react-navigation/native';

import { useConfirm } from '../../hooks/useConfirm';
import { useConfirmedRequest } from '../../hooks/useConfirmedRequest';
import { useLeaveCommunityMutation, type Community } from '../../services/api/generated';
import { isLeader } from '../../utils/membership';

const OWN_POSTS_NOTICE = 'Your posts here become private and stay in your journal.';

/** A leader must transfer leadership first or, as the only member, deletes the community. */
export function useLeaveCommunity(community: Community): () => Promise<void> {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const sendConfirmedRequest = useConfirmedRequest();
  const [leaveCommunity] = useLeaveCommunityMutation();
  const { id, name, memberCount } = community;
  const leaveRequest = {
    isDestructive: true,
    sendRequest: () => leaveCommunity({ id }),
    // The screen below can be the group chat, which is no longer available.
    onSuccess: () => navigation.dispatch(StackActions.popToTop()),
  };

  function leaveAsMember(): Promise<void> {
    return sendConfirmedRequest({
      ...leaveRequest,
      title: `Leave ${name}?`,
      message: `You'll no longer see its posts or group chat. ${OWN_POSTS_NOTICE}`,
      confirmLabel: 'Leave',
      successMessage: `You left ${name}`,
    });
  }

  function leaveAsOnlyMember(): Promise<void> {
    return sendConfirmedRequest({
      ...leaveRequest,
      title: `Leave and delete ${name}?`,
      message: `You're its only member, so leaving deletes the community and its group chat. ${OWN_POSTS_NOTICE}`,
      confirmLabel: 'Leave and delete',
      successMessage: 'Community deleted',
    });
  }

  async function offerTransfer(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Choose a new Leader first',
      message: `${name} needs a Leader. Hand the role to another member, and then you can leave.`,
      confirmLabel: 'Choose',
    });
    if (isConfirmed) {
      navigation.navigate('TransferLeadership', { communityId: id });
    }
  }

  if (!isLeader(community)) {
    return leaveAsMember;
  }
  return memberCount === 1 ? leaveAsOnlyMember : offerTransfer;
}
