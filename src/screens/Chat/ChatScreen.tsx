import type { ReactElement } from 'react';

import { ConnectionBanner } from '../../components/chat/ConnectionBanner';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Banner } from '../../components/states/Banner';
import type { ScreenProps } from '../../navigation/routes';
import { isMissingContentError } from '../../services/api/apiError';
import { useGetChatHistoryQuery } from '../../store/chat/chatHistoryApi';
import { useAppSelector } from '../../store/hooks';
import { selectIsSocketConnected } from '../../store/realtime/socketSlice';
import { isModerator } from '../../utils/membership';
import { ChatComposer } from './ChatComposer';
import { ChatHeader } from './ChatHeader';
import { ChatMessages } from './ChatMessages';
import { useChatDetails } from './useChatDetails';
import { useMarkRead } from './useMarkRead';

/** A conversation or a community's group chat. */
export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { chatId } = route.params;
  const isConnected = useAppSelector(selectIsSocketConnected);
  const chat = useChatDetails(chatId);
  const historyQuery = useGetChatHistoryQuery(chatId);
  const accessError = [chat.error, historyQuery.error].find(isMissingContentError);
  const loadError = historyQuery.isFetching ? undefined : historyQuery.error;
  const history = accessError ? undefined : historyQuery.currentData;
  // After a failed fetch, the history may lack messages that the user has not seen.
  useMarkRead(chatId, historyQuery.error ? undefined : history);

  function refetchChat(): void {
    chat.refetch();
    void historyQuery.refetch();
  }

  return (
    // A notification can change `chatId` while the screen stays mounted.
    <Screen key={chatId} avoidsKeyboard>
      {accessError ? <StackHeader title="Chat" /> : <ChatHeader chat={chat} />}
      {history && loadError && isConnected ? (
        <Banner
          icon="alert-circle-outline"
          message="We couldn't check for new messages."
          action={{ label: 'Retry', onPress: refetchChat }}
        />
      ) : (
        <ConnectionBanner offlineMessage="Offline. Messages send when you're back." />
      )}
      <ChatMessages
        chatId={chatId}
        history={history}
        error={accessError ?? loadError}
        isGroupChat={chat.peer === undefined}
        canModerate={chat.community !== undefined && isModerator(chat.community)}
        onRetry={refetchChat}
      />
      <ChatComposer chatId={chatId} isChatAvailable={!accessError} />
    </Screen>
  );
}
