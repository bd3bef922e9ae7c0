import type { LocalMedia } from '../../platform/mediaPicker';
import { isTransientError, type ApiError } from '../api/apiError';

/** Either text or a photo. */
export interface MessageContent {
  text?: string;
  media?: LocalMedia;
  isThanks?: boolean;
}

/** A message on the device that the server has not acknowledged yet. */
export interface OutgoingMessage extends MessageContent {
  chatId: string;
  clientId: string;
  createdAt: string;
  /** Why the last attempt failed. The queue skips the message until this is cleared. */
  failure?: ApiError;
}

export function isRefused({ failure }: OutgoingMessage): boolean {
  return failure !== undefined && !isTransientError(failure);
}

/** To keep the order, a message that awaits a retry holds back the later messages of its chat. */
export function findNextMessage(queue: OutgoingMessage[]): OutgoingMessage | undefined {
  const blockedChatIds = new Set<string>();
  for (const message of queue) {
    if (message.failure === undefined && !blockedChatIds.has(message.chatId)) {
      return message;
    }
    if (!isRefused(message)) {
      blockedChatIds.add(message.chatId);
    }
  }
  return undefined;
}
