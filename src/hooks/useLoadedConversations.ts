import { chatApi } from '../services/api/chatApi';
import { flattenPages } from '../services/api/cursorPaging';
import type { Conversation } from '../services/api/generated';
import { selectEmptyConversations } from '../store/chat/emptyConversationsSlice';
import { useAppSelector } from '../store/hooks';

/** Returns the conversations that another component has loaded or opened, and sends no request. */
export function useLoadedConversations(): Conversation[] {
  const { data } = chatApi.endpoints.listConversationPages.useInfiniteQueryState();
  const emptyConversations = useAppSelector(selectEmptyConversations);
  return [...flattenPages(data), ...emptyConversations];
}
