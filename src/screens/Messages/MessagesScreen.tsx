import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TabHeader } from '../../components/TabHeader';

export function MessagesScreen(): ReactElement {
  const navigation = useNavigation();
  const openNewMessage = (): void => navigation.navigate('NewMessage');
  return (
    <Screen>
      <TabHeader
        title="Messages"
        actions={
          <IconButton icon="square-edit-outline" label="New message" onPress={openNewMessage} />
        }
      />
      <ScreenScrollView>
        <EmptyState
          icon="chat-outline"
          title="No messages yet"
          message="Say hello, or tell someone what you appreciate about them."
          action={{ label: 'Write a message', icon: 'pencil-outline', onPress: openNewMessage }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
