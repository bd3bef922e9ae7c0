import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useCurrentUser } from '../../hooks/useSession';
import type { ChatHistory } from '../../services/realtime/chatHistory';
import { selectIsLocked } from '../../store/appLockSlice';
import { joinChat, markChatRead } from '../../store/chat/chatThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSocketConnected } from '../../store/realtime/socketSlice';

/**
 * Joins the chat whenever the user can see it, and then marks its messages as read. Returns the
 * sequence number up to which the user had read, from the latest join that found unread messages.
 */
export function useReadPosition(
  chatId: string,
  history: ChatHistory | undefined,
): number | undefined {
  const dispatch = useAppDispatch();
  const currentUserId = useCurrentUser().id;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isConnected = useAppSelector(selectIsSocketConnected);
  const isLocked = useAppSelector(selectIsLocked);
  const canJoin = isFocused && isAppActive && !isLocked && isConnected;
  const [hasJoined, setHasJoined] = useState(false);
  const [readPosition, setReadPosition] = useState<number>();
  const sequenceNumber = history?.results.find(
    ({ senderId }) => senderId !== currentUserId,
  )?.sequenceNumber;

  useEffect(() => {
    if (!canJoin) {
      return undefined;
    }
    let isCancelled = false;
    void dispatch(joinChat(chatId)).then(chat => {
      if (isCancelled) {
        return;
      }
      if (chat && chat.unreadCount > 0) {
        setReadPosition(chat.lastReadSequenceNumber);
      }
      setHasJoined(true);
    });
    return () => {
      isCancelled = true;
      setHasJoined(false);
    };
  }, [canJoin, chatId, dispatch]);

  // Marking moves the read position, so it waits for the join's answer.
  const canMark = canJoin && hasJoined;
  useEffect(() => {
    if (canMark && sequenceNumber !== undefined) {
      dispatch(markChatRead({ chatId, sequenceNumber }));
    }
  }, [canMark, chatId, dispatch, sequenceNumber]);

  return readPosition;
}
