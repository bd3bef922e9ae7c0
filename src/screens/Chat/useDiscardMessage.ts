import { useConfirm } from '../../hooks/useConfirm';
import type { OutgoingMessage } from '../../services/realtime/outgoingMessage';
import { messageDiscarded } from '../../store/chat/messageQueueSlice';
import { useAppDispatch } from '../../store/hooks';

/** Returns a function that asks first, and then removes `message` from the queue. */
export function useDiscardMessage(message: OutgoingMessage): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return async () => {
    const isConfirmed = await confirm({
      title: 'Discard this message?',
      message: "We'll stop trying to send it.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(messageDiscarded(message));
    }
  };
}
