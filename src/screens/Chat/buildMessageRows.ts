import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { Message } from '../../services/api/generated';
import type { OutgoingMessage } from '../../services/realtime/outgoingMessage';

const TIME_LABEL_GAP_MINUTES = 60;

export type ChatMessage = Message | OutgoingMessage;

/** A group is a run of one sender's messages with no label between them. */
export interface MessageRowData {
  key: string;
  message: ChatMessage;
  isOwn: boolean;
  hasTimeLabel: boolean;
  isFirstUnread: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  /** True for the newest sent message and for the newest queued one. */
  isNewest: boolean;
}

export function isSent(message: ChatMessage): message is Message {
  return 'id' in message;
}

function needsTimeLabel(message: ChatMessage, older: ChatMessage | undefined): boolean {
  return (
    older === undefined ||
    !isSameDay(message.createdAt, older.createdAt) ||
    differenceInMinutes(message.createdAt, older.createdAt) >= TIME_LABEL_GAP_MINUTES
  );
}

/** Returns undefined if no earlier message is loaded, since there is then nothing to separate. */
function findFirstUnreadMessage(
  sentMessages: Message[],
  currentUserId: string,
  readPosition: number,
): Message | undefined {
  const firstUnreadMessage = sentMessages
    .filter(
      ({ senderId, sequenceNumber }) => senderId !== currentUserId && sequenceNumber > readPosition,
    )
    .at(-1);
  return firstUnreadMessage === sentMessages.at(-1) ? undefined : firstUnreadMessage;
}

/**
 * Takes `sentMessages` newest first and `queuedMessages` oldest first. Rows are newest first.
 * Messages with a sequence number above `readPosition` are unread.
 */
export function buildMessageRows(
  sentMessages: Message[],
  queuedMessages: OutgoingMessage[],
  currentUserId: string,
  readPosition = Infinity,
): MessageRowData[] {
  const firstUnreadMessage = findFirstUnreadMessage(sentMessages, currentUserId, readPosition);

  function getSenderId(message: ChatMessage): string {
    return isSent(message) ? message.senderId : currentUserId;
  }
  function isSameGroup(newer: ChatMessage | undefined, older: ChatMessage | undefined): boolean {
    return (
      !!newer &&
      !!older &&
      getSenderId(newer) === getSenderId(older) &&
      !needsTimeLabel(newer, older) &&
      newer !== firstUnreadMessage
    );
  }

  // The history can hold a message whose acknowledgement has not arrived.
  const sentClientIds = new Set(sentMessages.map(message => message.clientId));
  const unsentMessages = queuedMessages.filter(({ clientId }) => !sentClientIds.has(clientId));
  const messages = [...unsentMessages.reverse(), ...sentMessages];

  return messages.map((message, index) => ({
    key: `${getSenderId(message)}/${message.clientId}`,
    message,
    isOwn: getSenderId(message) === currentUserId,
    hasTimeLabel: needsTimeLabel(message, messages[index + 1]),
    isFirstUnread: message === firstUnreadMessage,
    isFirstInGroup: !isSameGroup(message, messages[index + 1]),
    isLastInGroup: !isSameGroup(messages[index - 1], message),
    isNewest: index === 0 || message === sentMessages[0],
  }));
}
