import { useState, type ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Composer } from '../../components/forms/Composer';
import { IconButton } from '../../components/IconButton';
import { PhotoMenu } from '../../components/media/PhotoMenu';
import { useMediaPicker } from '../../hooks/useMediaPicker';
import type { LocalMedia } from '../../platform/mediaPicker';
import { limits } from '../../services/api/limits.generated';
import { queueMessage } from '../../store/chat/chatThunks';
import { composerTextChanged, selectComposerText } from '../../store/chat/composerTextsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteLocalMedia } from '../../store/uploads/localFiles';
import { SendPhotoSheet } from './SendPhotoSheet';
import type { ChatDetails } from './useChatDetails';

interface ChatComposerProps {
  chat: ChatDetails;
  isChatAvailable: boolean;
}

export function ChatComposer({ chat, isChatAvailable }: ChatComposerProps): ReactElement {
  const chatId = chat.id;
  const dispatch = useAppDispatch();
  const composerText = useAppSelector(state => selectComposerText(state, chatId));
  const [isPhotoMenuOpen, setIsPhotoMenuOpen] = useState(false);
  const [pickedPhoto, setPickedPhoto] = useState<LocalMedia>();
  const { isPicking, pickMedia } = useMediaPicker(([photo]) => setPickedPhoto(photo));

  function setText(text: string): void {
    dispatch(composerTextChanged({ threadId: chatId, text }));
  }

  function sendText(text: string): void {
    dispatch(queueMessage(chatId, { text }));
    setText('');
  }

  function sendPhoto(photo: LocalMedia): void {
    dispatch(queueMessage(chatId, { media: photo }));
    setPickedPhoto(undefined);
  }

  function discardPhoto(photo: LocalMedia): void {
    void dispatch(deleteLocalMedia(photo));
    setPickedPhoto(undefined);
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
      {pickedPhoto && (
        <SendPhotoSheet
          photo={pickedPhoto}
          chatName={chat.peer?.displayName ?? chat.community?.name}
          onSend={() => sendPhoto(pickedPhoto)}
          onCancel={() => discardPhoto(pickedPhoto)}
        />
      )}
    </>
  );
}
