import { skipToken } from '@reduxjs/toolkit/query';

import { useLoadedConversations } from '../../hooks/useLoadedConversations';
import {
  useGetChatQuery,
  useGetCommunityQuery,
  type Community,
  type UserSummary,
} from '../../services/api/generated';

export interface ChatDetails {
  id: string;
  peer?: UserSummary;
  community?: Community;
  isMuted: boolean;
  error: unknown;
  refetch(): unknown;
}

export function useChatDetails(chatId: string): ChatDetails {
  const { currentData: chat, error, refetch } = useGetChatQuery({ id: chatId });
  const communityQuery = useGetCommunityQuery(
    chat?.communityId ? { id: chat.communityId } : skipToken,
  );
  // The row that opened the chat names it at once, also offline.
  const conversation = useLoadedConversations().find(loaded => loaded.chatId === chatId);
  const { peer, isMuted = false } = chat ?? conversation ?? {};
  return { id: chatId, peer, community: communityQuery.currentData, isMuted, error, refetch };
}
