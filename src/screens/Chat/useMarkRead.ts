import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useCurrentUser } from '../../hooks/useSession';
import type { ChatHistory } from '../../services/realtime/chatHistory';
import { selectIsLocked } from '../../store/appLockSlice';
import { markChatRead } from '../../store/chat/chatThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSocketConnected } from '../../store/realtime/socketSlice';

/** Marks the newest received message as read while the user can see the chat. */
export function useMarkRead(chatId: string, history: ChatHistory | undefined): void {
  const dispatch = useAppDispatch();
  const currentUserId = useCurrentUser().id;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isConnected = useAppSelector(selectIsSocketConnected);
  const isLocked = useAppSelector(selectIsLocked);
  const canMark = isFocused && isAppActive && !isLocked && isConnected;
  const sequenceNumber = history?.results.find(
    ({ senderId }) => senderId !== currentUserId,
  )?.sequenceNumber;

  useEffect(() => {
    if (canMark && sequenceNumber !== undefined) {
      dispatch(markChatRead({ chatId, sequenceNumber }));
    }
  }, [canMark, chatId, dispatch, sequenceNumber]);
}
