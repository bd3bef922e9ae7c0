import { useCommunity } from '../../hooks/useCommunity';
import { useLoadedConversations } from '../../hooks/useLoadedConversations';
import { useGetChatQuery, type Community, type UserSummary } from '../../services/api/generated';
import { selectJoinedCommunityId } from '../../store/communities/joinedCommunitiesSlice';
import { useAppSelector } from '../../store/hooks';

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
  // The screen that opened the chat has loaded what names it, so the name shows at once and offline.
  const joinedCommunityId = useAppSelector(state => selectJoinedCommunityId(state, chatId));
  const communityQuery = useCommunity(chat?.communityId ?? joinedCommunityId);
  const conversation = useLoadedConversations().find(loaded => loaded.chatId === chatId);
  const { peer, isMuted = false } = chat ?? conversation ?? {};
  return { id: chatId, peer, community: communityQuery.currentData, isMuted, error, refetch };
}
