import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { Message } from '../../services/api/generated';
import type { OutgoingMessage } from '../../services/realtime/outgoingMessage';

const TIME_LABEL_GAP_MINUTES = 60;

export type ChatMessage = Message | OutgoingMessage;

/** A group is a run of one sender's messages with no time label between them. */
export interface MessageRowData {
  key: string;
  message: ChatMessage;
  isOwn: boolean;
  hasTimeLabel: boolean;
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

/** Takes `sentMessages` newest first and `queuedMessages` oldest first. Rows are newest first. */
export function buildMessageRows(
  sentMessages: Message[],
  queuedMessages: OutgoingMessage[],
  currentUserId: string,
): MessageRowData[] {
  function getSenderId(message: ChatMessage): string {
    return isSent(message) ? message.senderId : currentUserId;
  }
  function isSameGroup(newer: ChatMessage | undefined, older: ChatMessage | undefined): boolean {
    return (
      !!newer &&
      !!older &&
      getSenderId(newer) === getSenderId(older) &&
      !needsTimeLabel(newer, older)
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
    isFirstInGroup: !isSameGroup(message, messages[index + 1]),
    isLastInGroup: !isSameGroup(messages[index - 1], message),
    isNewest: index === 0 || message === sentMessages[0],
  }));
}
