import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConnectionBanner } from '../../components/chat/ConnectionBanner';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Banner } from '../../components/states/Banner';
import type { ScreenProps } from '../../navigation/routes';
import { isMissingContentError } from '../../services/api/apiError';
import { useGetChatHistoryQuery } from '../../store/chat/chatHistoryApi';
import { useAppSelector } from '../../store/hooks';
import { selectIsSocketConnected } from '../../store/realtime/socketSlice';
import { createStyles } from '../../theme/createStyles';
import { ChatComposer } from './ChatComposer';
import { ChatHeader } from './ChatHeader';
import { ChatMessages } from './ChatMessages';
import { useChatDetails } from './useChatDetails';
import { useReadPosition } from './useReadPosition';

/** A conversation or a community's group chat. */
export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { chatId } = route.params;
  // A notification can change `chatId` while the screen stays mounted.
  return <ChatView key={chatId} chatId={chatId} />;
}

function ChatView({ chatId }: { chatId: string }): ReactElement {
  const styles = useStyles();
  const isConnected = useAppSelector(selectIsSocketConnected);
  const chat = useChatDetails(chatId);
  const historyQuery = useGetChatHistoryQuery(chatId);
  const accessError = [chat.error, historyQuery.error].find(isMissingContentError);
  const loadError = historyQuery.isFetching ? undefined : historyQuery.error;
  const history = accessError ? undefined : historyQuery.currentData;
  // After a failed fetch, the history may lack messages that the user has not seen.
  const readPosition = useReadPosition(chatId, historyQuery.error ? undefined : history);

  function refetchChat(): void {
    chat.refetch();
    void historyQuery.refetch();
  }

  return (
    <Screen avoidsKeyboard>
      <View style={styles.header}>
        {accessError ? <StackHeader title="Chat" /> : <ChatHeader chat={chat} />}
      </View>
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
        chat={chat}
        history={history}
        readPosition={readPosition}
        error={accessError ?? loadError}
        onRetry={refetchChat}
      />
      <ChatComposer chat={chat} isChatAvailable={!accessError} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
