import { useMemo, type ReactElement } from 'react';

import { ScreenScrollView } from '../../components/ScreenScrollView';
import { ErrorState } from '../../components/states/ErrorState';
import { useCurrentUser } from '../../hooks/useSession';
import type { ChatHistory } from '../../services/realtime/chatHistory';
import { useLoadOlderMessagesMutation } from '../../store/chat/chatHistoryApi';
import { selectMessageQueue } from '../../store/chat/messageQueueSlice';
import { useAppSelector } from '../../store/hooks';
import { isModerator } from '../../utils/membership';
import { buildMessageRows } from './buildMessageRows';
import { ChatSkeleton } from './ChatSkeleton';
import { EmptyChatState } from './EmptyChatState';
import { MessageList } from './MessageList';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import type { ChatDetails } from './useChatDetails';

interface ChatMessagesProps {
  chat: ChatDetails;
  history: ChatHistory | undefined;
  readPosition: number | undefined;
  error: unknown;
  onRetry(): void;
}

/** Queued messages show in every state, so that their text is never out of the user's reach. */
export function ChatMessages({
  chat,
  history,
  readPosition,
  error,
  onRetry,
}: ChatMessagesProps): ReactElement {
  const chatId = chat.id;
  const currentUserId = useCurrentUser().id;
  const queue = useAppSelector(selectMessageQueue);
  const [loadOlderMessages, olderRequest] = useLoadOlderMessagesMutation();
  const rows = useMemo(() => {
    const queuedMessages = queue.filter(message => message.chatId === chatId);
    return buildMessageRows(history?.results ?? [], queuedMessages, currentUserId, readPosition);
  }, [chatId, currentUserId, history, queue, readPosition]);

  function loadOlderPage(): void {
    if (history?.nextCursor !== undefined && !olderRequest.isLoading) {
      void loadOlderMessages({ chatId, before: Number(history.nextCursor) });
    }
  }

  function renderStatus(): ReactElement | null {
    if (!history) {
      return error ? <ErrorState error={error} onRetry={onRetry} /> : <ChatSkeleton />;
    }
    if (history.nextCursor !== undefined) {
      return <OlderMessagesStatus request={olderRequest} onLoad={loadOlderPage} />;
    }
    return rows.length > 0 ? null : <EmptyChatState chat={chat} />;
  }

  if (rows.length === 0) {
    return <ScreenScrollView>{renderStatus()}</ScreenScrollView>;
  }
  return (
    <MessageList
      rows={rows}
      isGroupChat={chat.peer === undefined}
      canModerate={chat.community !== undefined && isModerator(chat.community)}
      header={renderStatus()}
      onOldestReached={olderRequest.isError ? undefined : loadOlderPage}
    />
  );
}
