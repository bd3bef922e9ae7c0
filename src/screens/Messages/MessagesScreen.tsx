import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { ConnectionBanner } from '../../components/chat/ConnectionBanner';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/Screen';
import { Banner } from '../../components/states/Banner';
import { EmptyState } from '../../components/states/EmptyState';
import { TabHeader } from '../../components/TabHeader';
import { useListConversationPagesInfiniteQuery } from '../../services/api/chatApi';
import { flattenPages } from '../../services/api/cursorPaging';
import type { Conversation } from '../../services/api/generated';
import { selectEmptyConversations } from '../../store/chat/emptyConversationsSlice';
import { selectFirstRefusedMessage } from '../../store/chat/messageQueueSlice';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { ConversationRow } from './ConversationRow';
import { selectPreview } from './selectPreview';

function selectUnsentConversations(state: RootState): Conversation[] {
  return selectEmptyConversations(state).filter(
    conversation => selectPreview(state, conversation).unsentStatus !== undefined,
  );
}

export function MessagesScreen(): ReactElement {
  const navigation = useNavigation();
  const conversationsQuery = useListConversationPagesInfiniteQuery();
  const { currentData } = conversationsQuery;
  const unsentConversations = useAppSelector(selectUnsentConversations, shallowEqual);
  // Its chat may be in no list, as after a block or a removal.
  const refusedMessage = useAppSelector(selectFirstRefusedMessage);
  const openNewMessage = (): void => navigation.navigate('NewMessage');

  return (
    <Screen>
      <TabHeader
        title="Messages"
        actions={
          <IconButton icon="square-edit-outline" label="New message" onPress={openNewMessage} />
        }
      />
      <ConnectionBanner />
      {refusedMessage && (
        <Banner
          icon="alert-circle-outline"
          message="A message wasn't sent."
          action={{
            label: 'View',
            onPress: () => navigation.navigate('Chat', { chatId: refusedMessage.chatId }),
          }}
        />
      )}
      <PagedList
        variant="group"
        query={conversationsQuery}
        items={currentData ? [...unsentConversations, ...flattenPages(currentData)] : []}
        keyExtractor={conversation => conversation.id}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        emptyState={
          <EmptyState
            icon="chat-outline"
            title="No messages yet"
            message="Say hello, or tell someone what you appreciate about them."
            action={{ label: 'Write a message', icon: 'pencil-outline', onPress: openNewMessage }}
          />
        }
      />
    </Screen>
  );
}
