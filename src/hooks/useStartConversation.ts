import { useNavigation } from '@react-navigation/native';

import { hasErrorCode } from '../services/api/apiError';
import { useOpenConversationMutation, type UserSummary } from '../services/api/generated';
import { useConfirm } from './useConfirm';
import { useErrorToast } from './useErrorToast';
import { useLoadedConversations } from './useLoadedConversations';

interface ConversationStarter {
  /** Resolves to the chat's id, or to undefined after telling the user why there is none. */
  startConversation(user: UserSummary): Promise<string | undefined>;
  pendingUserId: string | undefined;
}

export function useStartConversation(): ConversationStarter {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const conversations = useLoadedConversations();
  const [openConversation, { isLoading, originalArgs }] = useOpenConversationMutation();

  async function offerProfile({ id, displayName }: UserSummary): Promise<void> {
    const isConfirmed = await confirm({
      title: `${displayName} has a private account`,
      message: 'You can message them once they approve your follow request.',
      confirmLabel: 'See profile',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      navigation.navigate('UserProfile', { userId: id });
    }
  }

  async function startConversation(user: UserSummary): Promise<string | undefined> {
    // A known conversation needs no request, so it also opens offline.
    const knownConversation = conversations.find(({ peer }) => peer.id === user.id);
    if (knownConversation) {
      return knownConversation.chatId;
    }
    const { data, error } = await openConversation({
      openConversationRequest: { userId: user.id },
    });
    if (hasErrorCode(error, 'cannot_message')) {
      await offerProfile(user);
    } else if (error) {
      showError(error);
    }
    return data?.chatId;
  }

  const pendingUserId = isLoading ? originalArgs?.openConversationRequest.userId : undefined;
  return { startConversation, pendingUserId };
}
