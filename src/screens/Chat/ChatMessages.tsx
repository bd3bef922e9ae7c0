import { useMemo, type ReactElement } from 'react';

import { ScreenScrollView } from '../../components/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { useCurrentUser } from '../../hooks/useSession';
import type { ChatHistory } from '../../services/realtime/chatHistory';
import { useLoadOlderMessagesMutation } from '../../store/chat/chatHistoryApi';
import { selectMessageQueue } from '../../store/chat/messageQueueSlice';
import { useAppSelector } from '../../store/hooks';
import { buildMessageRows } from './buildMessageRows';
import { ChatSkeleton, OlderMessagesStatus } from './loadingStates';
import { MessageList } from './MessageList';

interface ChatMessagesProps {
  chatId: string;
  history: ChatHistory | undefined;
  error: unknown;
  isGroupChat: boolean;
  canModerate: boolean;
  onRetry(): void;
}

/** Queued messages show in every state, so that their text is never out of the user's reach. */
export function ChatMessages({
  chatId,
  history,
  error,
  onRetry,
  ...listProps
}: ChatMessagesProps): ReactElement {
  const currentUserId = useCurrentUser().id;
  const queue = useAppSelector(selectMessageQueue);
  const [loadOlderMessages, olderRequest] = useLoadOlderMessagesMutation();
  const rows = useMemo(() => {
    const queuedMessages = queue.filter(message => message.chatId === chatId);
    return buildMessageRows(history?.results ?? [], queuedMessages, currentUserId);
  }, [chatId, currentUserId, history, queue]);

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
    return rows.length > 0 ? null : (
      <EmptyState
        icon="hand-wave-outline"
        title="Say hello"
        message="A kind word is a good way to start."
      />
    );
  }

  if (rows.length === 0) {
    return <ScreenScrollView>{renderStatus()}</ScreenScrollView>;
  }
  return (
    <MessageList
      {...listProps}
      rows={rows}
      header={renderStatus()}
      onOldestReached={olderRequest.isError ? undefined : loadOlderPage}
    />
  );
}
