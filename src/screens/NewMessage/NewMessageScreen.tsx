import type { ReactElement } from 'react';

import { RecipientPicker } from '../../components/chat/RecipientPicker';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/routes';

export function NewMessageScreen({ navigation }: ScreenProps<'NewMessage'>): ReactElement {
  return (
    <Screen avoidsKeyboard>
      <StackHeader title="New message" backVariant="close" />
      <OfflineBanner message="Offline. A new conversation needs a connection." />
      <RecipientPicker onPick={chatId => navigation.replace('Chat', { chatId })} />
    </Screen>
  );
}
