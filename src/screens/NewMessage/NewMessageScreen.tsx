import type { ReactElement } from 'react';

import { RecipientPicker } from '../../components/chat/RecipientPicker';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/routes';

export function NewMessageScreen({ navigation }: ScreenProps<'NewMessage'>): ReactElement {
  return (
    <Screen avoidsKeyboard>
      <StackHeader title="New message" backVariant="close" />
      <RecipientPicker onPick={chatId => navigation.replace('Chat', { chatId })} />
    </Screen>
  );
}
