import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionMenu, type MenuAction } from '../../components/overlays/ActionMenu';
import { useClockContext } from '../../hooks/useClockContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useCurrentUser } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../platform/ServicesProvider';
import { useDeleteMessageMutation } from '../../services/api/chatApi';
import type { Message } from '../../services/api/generated';
import type { OutgoingMessage } from '../../services/realtime/outgoingMessage';
import { changeHistory } from '../../store/chat/chatHistoryApi';
import { useAppDispatch } from '../../store/hooks';
import { formatMessageTime } from '../../utils/messageTimes';
import { isSent, type ChatMessage } from './buildMessageRows';
import { useDiscardMessage } from './useDiscardMessage';

const DELETE_ACTION = { icon: 'trash-can-outline', isDestructive: true } as const;

interface MenuProps<Target> {
  message: Target;
  /** Whether the user may remove other members' messages. */
  canModerate: boolean;
  onClose(): void;
}

export function MessageMenu({ message, ...menuProps }: MenuProps<ChatMessage>): ReactElement {
  return isSent(message) ? (
    <SentMessageMenu message={message} {...menuProps} />
  ) : (
    <QueuedMessageMenu message={message} {...menuProps} />
  );
}

function useCopyAction({ text }: ChatMessage): MenuAction | false {
  const { clipboard } = useServices();
  const showToast = useToast();
  return (
    text !== undefined && {
      label: 'Copy',
      icon: 'content-copy',
      onPress: () => {
        clipboard.copyText(text);
        showToast('Copied');
      },
    }
  );
}

function SentMessageMenu({ message, canModerate, onClose }: MenuProps<Message>): ReactElement {
  const { id, chatId, sender } = message;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const clock = useClockContext();
  const [deleteMessage] = useDeleteMessageMutation();
  const copyAction = useCopyAction(message);
  const safetyActions = useSafetyActions({ targetType: 'message', targetId: id, user: sender });
  const isOwn = useCurrentUser().id === sender.id;
  const deleteLabel = isOwn ? 'Delete' : 'Remove';

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: `${deleteLabel} this message?`,
      message: 'It will disappear for everyone in this chat.',
      confirmLabel: deleteLabel,
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteMessage({ id })
        .unwrap()
        .then(() => dispatch(changeHistory(chatId, { kind: 'deleted', messageId: id })), showError);
    }
  }

  return (
    <ActionMenu
      isOpen
      title={formatMessageTime(new Date(message.createdAt), clock)}
      onClose={onClose}
      actions={[
        copyAction,
        !isOwn && {
          label: 'View profile',
          icon: 'account-outline',
          onPress: () => navigation.navigate('UserProfile', { userId: sender.id }),
        },
        ...safetyActions,
        (isOwn || canModerate) && {
          ...DELETE_ACTION,
          label: `${deleteLabel} message`,
          onPress: handleDelete,
        },
      ]}
    />
  );
}

function QueuedMessageMenu({ message, onClose }: MenuProps<OutgoingMessage>): ReactElement {
  const copyAction = useCopyAction(message);
  const discardMessage = useDiscardMessage(message);
  return (
    <ActionMenu
      isOpen
      title="Not sent yet"
      onClose={onClose}
      actions={[
        copyAction,
        { ...DELETE_ACTION, label: 'Discard message', onPress: discardMessage },
      ]}
    />
  );
}
