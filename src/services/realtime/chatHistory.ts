import type { ApiClient } from '../api/apiClient';
import type { ApiResult } from '../api/apiError';
import type { Message, MessagePage } from '../api/generated';

export const MESSAGES_PER_PAGE = 50;

/** A chat's loaded messages, newest first and without a gap. `nextCursor` leads to older ones. */
export interface ChatHistory extends MessagePage {
  /** A deletion can arrive before its message. */
  deletedIds: string[];
}

export type HistoryChange =
  | { kind: 'added'; message: Message }
  | { kind: 'deleted'; messageId: string }
  | { kind: 'olderPage'; before: number; page: MessagePage };

export function applyChange(history: ChatHistory, change: HistoryChange): ChatHistory {
  switch (change.kind) {
    case 'added':
      return mergeMessages(history, [change.message]);
    case 'deleted':
      return mergeMessages(
        { ...history, deletedIds: [...history.deletedIds, change.messageId] },
        [],
      );
    case 'olderPage': {
      // A refetch may have moved the history's end while the page was loading.
      const isAdjacent = change.before === Number(history.nextCursor);
      const { results, nextCursor } = change.page;
      return isAdjacent ? mergeMessages({ ...history, nextCursor }, results) : history;
    }
  }
}

function mergeMessages(history: ChatHistory, messages: Message[]): ChatHistory {
  const messagesById = new Map(
    [...messages, ...history.results].map(message => [message.id, message]),
  );
  history.deletedIds.forEach(id => messagesById.delete(id));
  const results = [...messagesById.values()].sort(
    (first, second) => second.sequenceNumber - first.sequenceNumber,
  );
  return { ...history, results };
}

export function keepNewestMessages(history: ChatHistory): ChatHistory {
  if (history.results.length <= MESSAGES_PER_PAGE) {
    return history;
  }
  const results = history.results.slice(0, MESSAGES_PER_PAGE);
  return { ...history, results, nextCursor: String(results[MESSAGES_PER_PAGE - 1].sequenceNumber) };
}

export function fetchMessagePage(
  apiClient: ApiClient,
  chatId: string,
  before?: number,
): Promise<ApiResult<MessagePage>> {
  return apiClient.sendRequest({
    url: `/chats/${chatId}/messages`,
    params: { before, limit: MESSAGES_PER_PAGE },
  });
}

/**
 * Fetches from the newest message back to the oldest one in `loadedHistory`. The result thus has
 * every message that was missed, and none that has been deleted or hidden.
 */
export async function fetchHistory(
  apiClient: ApiClient,
  chatId: string,
  loadedHistory: ChatHistory | undefined,
): Promise<ApiResult<ChatHistory>> {
  const oldestSequenceNumber = loadedHistory ? Number(loadedHistory.nextCursor ?? 0) : Infinity;
  const history: ChatHistory = { results: [], deletedIds: loadedHistory?.deletedIds ?? [] };
  let before: number | undefined;
  do {
    const { data: page, error } = await fetchMessagePage(apiClient, chatId, before);
    if (error) {
      return { error };
    }
    history.results.push(...page.results);
    history.nextCursor = page.nextCursor;
    before = Number(page.nextCursor ?? 0);
  } while (before > oldestSequenceNumber);
  return { data: history };
}
