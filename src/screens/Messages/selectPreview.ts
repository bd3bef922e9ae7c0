import type { Conversation, Message } from '../../services/api/generated';
import { isRefused } from '../../services/realtime/outgoingMessage';
import { selectComposerText } from '../../store/chat/composerTextsSlice';
import type { RootState } from '../../store/types';

function describeMessage({ text, isThanks }: Message, isOwn: boolean): string {
  if (text === undefined) {
    return isOwn ? 'You sent a photo' : 'Sent a photo';
  }
  if (isThanks) {
    return isOwn ? `You sent thanks: ${text}` : `Sent you thanks: ${text}`;
  }
  return isOwn ? `You: ${text}` : text;
}

function describeConversation(
  state: RootState,
  { chatId, peer, lastMessage }: Conversation,
): string {
  const composerText = selectComposerText(state, chatId).trim();
  const queuedMessage = state.messageQueue.filter(message => message.chatId === chatId).at(-1);
  if (queuedMessage) {
    return `${isRefused(queuedMessage) ? 'Not sent' : 'Sending'}: ${queuedMessage.text ?? 'photo'}`;
  }
  if (composerText !== '') {
    return `Draft: ${composerText}`;
  }
  return lastMessage ? describeMessage(lastMessage, lastMessage.senderId !== peer.id) : '';
}

/** Returns one line about what is unsent in the conversation, or else about its last message. */
export function selectPreview(state: RootState, conversation: Conversation): string {
  return describeConversation(state, conversation).replace(/\s+/g, ' ');
}
