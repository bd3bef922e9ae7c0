import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { MenuAction } from '../../components/overlays/ActionMenu';
import { MenuButton } from '../../components/overlays/MenuButton';
import { StackHeader } from '../../components/StackHeader';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useUpdateChatMutation } from '../../services/api/chatApi';
import type { Community, UserSummary } from '../../services/api/generated';
import { formatCount } from '../../utils/formatCount';
import type { ChatDetails } from './useChatDetails';

export function ChatHeader({ chat }: { chat: ChatDetails }): ReactElement {
  if (chat.peer) {
    return <ConversationHeader chat={chat} peer={chat.peer} />;
  }
  return chat.community ? (
    <GroupHeader chat={chat} community={chat.community} />
  ) : (
    <StackHeader title="Chat" />
  );
}

function ConversationHeader({
  chat,
  peer,
}: {
  chat: ChatDetails;
  peer: UserSummary;
}): ReactElement {
  const navigation = useNavigation();
  const safetyActions = useSafetyActions(
    { targetType: 'user', targetId: peer.id, user: peer },
    navigation.goBack,
  );
  return (
    <HeaderWithMenu
      chat={chat}
      title={peer.displayName}
      subtitle={`@${peer.handle}`}
      viewAction={{
        label: 'View profile',
        icon: 'account-outline',
        onPress: () => navigation.navigate('UserProfile', { userId: peer.id }),
      }}
      safetyActions={safetyActions}
    />
  );
}

function GroupHeader({
  chat,
  community,
}: {
  chat: ChatDetails;
  community: Community;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <HeaderWithMenu
      chat={chat}
      title={community.name}
      subtitle={formatCount(community.memberCount, 'member')}
      viewAction={{
        label: 'View community',
        icon: 'account-group-outline',
        onPress: () => navigation.navigate('CommunityHome', { communityId: community.id }),
      }}
    />
  );
}

interface HeaderWithMenuProps {
  chat: ChatDetails;
  title: string;
  subtitle: string;
  viewAction: MenuAction;
  safetyActions?: MenuAction[];
}

function HeaderWithMenu({
  chat: { id, isMuted },
  title,
  subtitle,
  viewAction,
  safetyActions = [],
}: HeaderWithMenuProps): ReactElement {
  const showError = useErrorToast();
  const [updateChat] = useUpdateChatMutation();
  const muteAction: MenuAction = {
    label: isMuted ? 'Unmute notifications' : 'Mute notifications',
    icon: isMuted ? 'bell-outline' : 'bell-off-outline',
    onPress: () =>
      updateChat({ id, updateChatRequest: { isMuted: !isMuted } })
        .unwrap()
        .catch(showError),
  };
  return (
    <StackHeader
      title={title}
      subtitle={isMuted ? `Muted · ${subtitle}` : subtitle}
      actions={
        <MenuButton
          label="Chat options"
          variant="outlined"
          actions={[viewAction, muteAction, ...safetyActions]}
        />
      }
    />
  );
}
