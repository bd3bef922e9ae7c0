import { useState, type ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Composer } from '../../components/forms/Composer';
import { IconButton } from '../../components/IconButton';
import { PhotoMenu } from '../../components/media/PhotoMenu';
import { useMediaPicker } from '../../hooks/useMediaPicker';
import { limits } from '../../services/api/limits.generated';
import { queueMessage } from '../../store/chat/chatThunks';
import { composerTextChanged, selectComposerText } from '../../store/chat/composerTextsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface ChatComposerProps {
  chatId: string;
  isChatAvailable: boolean;
}

export function ChatComposer({ chatId, isChatAvailable }: ChatComposerProps): ReactElement {
  const dispatch = useAppDispatch();
  const composerText = useAppSelector(state => selectComposerText(state, chatId));
  const [isPhotoMenuOpen, setIsPhotoMenuOpen] = useState(false);
  const { isPicking, pickMedia } = useMediaPicker(([media]) =>
    dispatch(queueMessage(chatId, { media })),
  );

  function setText(text: string): void {
    dispatch(composerTextChanged({ threadId: chatId, text }));
  }

  function sendText(text: string): void {
    dispatch(queueMessage(chatId, { text }));
    setText('');
  }

  // Typed text outlasts a block or a removal, until the user clears it.
  if (!isChatAvailable && composerText === '') {
    return <SafeAreaView edges={['bottom']} />;
  }
  return (
    <>
      <Composer
        label="Message"
        value={composerText}
        maxLength={limits.messageText.maxLength}
        leading={
          <IconButton
            icon="image-outline"
            label="Add a photo"
            variant="plain"
            color="primaryText"
            disabled={isPicking}
            onPress={() => setIsPhotoMenuOpen(true)}
          />
        }
        onChangeText={setText}
        onSend={sendText}
      />
      <PhotoMenu
        title="Send a photo"
        isOpen={isPhotoMenuOpen}
        pickMedia={pickMedia}
        onClose={() => setIsPhotoMenuOpen(false)}
      />
    </>
  );
}
