import type { Conversation, Message } from '../../services/api/generated';
import { isRefused } from '../../services/realtime/outgoingMessage';
import { selectComposerText } from '../../store/chat/composerTextsSlice';
import { selectMessageQueue } from '../../store/chat/messageQueueSlice';
import type { RootState } from '../../store/types';

export type UnsentStatus = 'draft' | 'queued' | 'refused';

export interface Preview {
  /** Absent if `text` describes the last message. */
  unsentStatus?: UnsentStatus;
  text: string;
}

function describeMessage({ text, isThanks }: Message, isOwn: boolean): string {
  if (text === undefined) {
    return isOwn ? 'You sent a photo' : 'Sent a photo';
  }
  if (isThanks) {
    return isOwn ? `You sent thanks: ${text}` : `Sent you thanks: ${text}`;
  }
  return isOwn ? `You: ${text}` : text;
}

/** Describes what is unsent in the conversation, or else its last message. */
export function selectPreview(
  state: RootState,
  { chatId, peer, lastMessage }: Conversation,
): Preview {
  const composerText = selectComposerText(state, chatId).trim();
  const queuedMessage = selectMessageQueue(state)
    .filter(message => message.chatId === chatId)
    .at(-1);
  if (queuedMessage) {
    const unsentStatus = isRefused(queuedMessage) ? 'refused' : 'queued';
    return { unsentStatus, text: queuedMessage.text ?? 'Photo' };
  }
  if (composerText !== '') {
    return { unsentStatus: 'draft', text: composerText };
  }
  return {
    text: lastMessage ? describeMessage(lastMessage, lastMessage.senderId !== peer.id) : '',
  };
}
