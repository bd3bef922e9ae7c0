import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { io } from 'socket.io-client';

import type { ChatSendRequest, Conversation } from '../../src/services/api/generated';
import { createUser, type TestUser } from './users';

type MessageContent = string | Omit<ChatSendRequest, 'chatId' | 'clientId'>;

/** Sends messages in order, as from another of the sender's devices. */
export async function sendMessages(
  sender: TestUser,
  chatId: string,
  contents: MessageContent[],
): Promise<void> {
  const socket = io(`http://${process.env.SOCKET_ADDRESS}`, {
    auth: { token: sender.accessToken },
    transports: ['websocket'],
    forceNew: true,
  });
  try {
    for (const content of contents) {
      const fields = typeof content === 'string' ? { text: content } : content;
      const { error } = await socket.emitWithAck('chat:send', {
        chatId,
        clientId: randomUUID(),
        ...fields,
      });
      if (error) {
        throw new Error(`chat:send returned error=${JSON.stringify(error)}`);
      }
    }
  } finally {
    socket.disconnect();
  }
}

/** Returns the id of the conversation's chat. */
export async function sendDirectMessages(
  sender: TestUser,
  recipient: TestUser,
  contents: MessageContent[],
): Promise<string> {
  const { chatId } = await sender.api.post<Conversation>('/conversations', {
    userId: recipient.id,
  });
  await sendMessages(sender, chatId, contents);
  return chatId;
}

/** Creates a user who has `friendTexts` unread from Grace Lee. */
export async function createConversation(
  friendTexts = ['Good morning'],
): Promise<{ user: TestUser; friend: TestUser; chatId: string }> {
  const [user, friend] = [await createUser(), await createUser({ displayName: 'Grace Lee' })];
  const chatId = await sendDirectMessages(friend, user, friendTexts);
  return { user, friend, chatId };
}

export function openMessages(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Messages' }).click();
}

export async function openConversation(page: Page, peer: TestUser): Promise<void> {
  await openMessages(page);
  await page.getByRole('button', { name: peer.displayName }).click();
}

export async function submitMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function pickRecipient(page: Page, { handle }: TestUser): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search people' }).fill(handle);
  await page.getByRole('button', { name: `@${handle}` }).click();
}
