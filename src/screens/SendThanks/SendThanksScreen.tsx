import type { ReactElement } from 'react';

import { RecipientPicker } from '../../components/chat/RecipientPicker';
import { ThanksCard } from '../../components/chat/ThanksCard';
import { IconLabel } from '../../components/IconLabel';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useConfirm } from '../../hooks/useConfirm';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../platform/ServicesProvider';
import type { UserSummary } from '../../services/api/generated';
import { queueMessage } from '../../store/chat/chatThunks';
import { useAppDispatch } from '../../store/hooks';

export function SendThanksScreen({ navigation, route }: ScreenProps<'SendThanks'>): ReactElement {
  const { text } = route.params;
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function handlePick(chatId: string, user: UserSummary): Promise<void> {
    const isConfirmed = await confirm({
      title: `Send to ${user.displayName}?`,
      message: `@${user.handle} will get this one gratitude as a message.`,
      confirmLabel: 'Send',
    });
    if (isConfirmed) {
      dispatch(queueMessage(chatId, { text, isThanks: true }));
      haptics.trigger('success');
      navigation.replace('Chat', { chatId });
    }
  }

  return (
    <Screen avoidsKeyboard>
      <StackHeader title="Send as thanks" backVariant="close" />
      <RecipientPicker
        introduction={
          <>
            <ThanksCard isOwn text={text} numberOfLines={4} />
            <IconLabel icon="lock-outline" label="Who can see your entry doesn't change." />
          </>
        }
        onPick={handlePick}
      />
    </Screen>
  );
}
