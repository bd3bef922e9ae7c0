import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTransferLeadership } from '../../components/communities/useTransferLeadership';
import { MenuButton } from '../../components/overlays/MenuButton';
import { Pill } from '../../components/Pill';
import { useConfirmedRequest } from '../../hooks/useConfirmedRequest';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCurrentUser } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import {
  useRemoveMemberMutation,
  useUpdateMemberMutation,
} from '../../services/api/communitiesApi';
import type { Community, Member } from '../../services/api/generated';
import { isLeader, ROLE_LABELS } from '../../utils/membership';

interface MemberMenuProps {
  community: Community;
  member: Member;
}

/** The leader changes roles and removes anyone else. A coleader only removes plain members. */
export function MemberMenu({ community, member }: MemberMenuProps): ReactElement | null {
  const { userId, user, role } = member;
  const isCurrentUser = useCurrentUser().id === userId;
  const isOffline = useIsOffline();
  const showToast = useToast();
  const showError = useErrorToast();
  const sendConfirmedRequest = useConfirmedRequest();
  const [updateMember] = useUpdateMemberMutation();
  const [removeMember] = useRemoveMemberMutation();
  const transferLeadership = useTransferLeadership(community.id);
  const otherRole = role === 'member' ? 'coleader' : 'member';

  function handleRoleChange(): void {
    updateMember({ id: community.id, userId, updateMemberRequest: { role: otherRole } })
      .unwrap()
      .then(() => showToast(`${user.displayName} is now a ${ROLE_LABELS[otherRole]}`), showError);
  }

  function handleRemove(): Promise<void> {
    return sendConfirmedRequest({
      title: `Remove ${user.displayName}?`,
      message:
        "Their posts here become private and stay in their journal. They'll need approval to rejoin.",
      confirmLabel: 'Remove',
      isDestructive: true,
      sendRequest: () => removeMember({ id: community.id, userId }),
      successMessage: `${user.displayName} was removed`,
    });
  }

  if (isCurrentUser) {
    return <Pill label="You" size="small" tone="neutral" />;
  }
  if (role !== 'member' && !isLeader(community)) {
    return null;
  }
  return (
    <MenuButton
      label={`Options for ${user.displayName}`}
      title={user.displayName}
      disabled={isOffline}
      style={styles.button}
      actions={[
        isLeader(community) && {
          label: `Make ${ROLE_LABELS[otherRole]}`,
          icon: otherRole === 'coleader' ? 'shield-account-outline' : 'account-outline',
          onPress: handleRoleChange,
        },
        isLeader(community) && {
          label: 'Transfer leadership',
          icon: 'crown-outline',
          onPress: () => transferLeadership(member),
        },
        {
          label: 'Remove from community',
          icon: 'account-remove-outline',
          isDestructive: true,
          onPress: handleRemove,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: -10 } });
