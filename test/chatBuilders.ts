import { randomUUID } from 'node:crypto';

import type { Chat, Conversation, Message } from '../src/services/api/generated';
import { buildUser, buildUserSummary } from './builders';

export const CHAT_ID = '00000000-0000-4000-8000-0000000000c1';
export const PEER = buildUserSummary({ id: '00000000-0000-4000-8000-000000000002' });

/** By default, `PEER` is the sender. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  const { sender = PEER, sequenceNumber = 1 } = overrides;
  return {
    id: randomUUID(),
    chatId: CHAT_ID,
    clientId: randomUUID(),
    sequenceNumber,
    senderId: sender.id,
    sender,
    text: `Message ${sequenceNumber}`,
    isThanks: false,
    createdAt: '2026-01-15T12:00:00Z',
    ...overrides,
  };
}

export function buildChat(overrides: Partial<Chat> = {}): Chat {
  return {
    id: CHAT_ID,
    peer: PEER,
    unreadCount: 0,
    lastReadSequenceNumber: 0,
    isMuted: false,
    ...overrides,
  };
}

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  const { lastMessage = buildMessage() } = overrides;
  return {
    id: randomUUID(),
    memberIds: [buildUser().id, PEER.id],
    chatId: CHAT_ID,
    peer: PEER,
    lastMessage,
    lastMessageAt: lastMessage.createdAt,
    unreadCount: 0,
    isMuted: false,
    ...overrides,
  };
}
