import { chatApi } from '../services/api/chatApi';
import { flattenPages } from '../services/api/cursorPaging';
import type { Conversation } from '../services/api/generated';

/** Returns the conversations that another component has loaded, and sends no request. */
export function useLoadedConversations(): Conversation[] {
  return flattenPages(chatApi.endpoints.listConversationPages.useInfiniteQueryState().data);
}
