import { randomUUID } from 'node:crypto';

import type { PushMessage } from '../src/services/api/generated';

export function buildPushMessage(overrides: Partial<PushMessage> = {}): PushMessage {
  return {
    notificationId: randomUUID(),
    action: 'liked',
    targetId: randomUUID(),
    title: 'Rosa Diaz',
    body: 'liked your entry',
    createdAt: '2026-01-15T12:00:00Z',
    ...overrides,
  };
}
