import { randomUUID } from 'node:crypto';

import type { Community, Entry, Media, User, UserSummary } from '../src/services/api/generated';

const CREATED_AT = '2026-01-15T12:00:00Z';

/** The account that the render helpers sign in by default. */
export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'maya@example.com',
    handle: 'maya',
    displayName: 'Maya Chen',
    bio: '',
    isPrivate: false,
    defaultVisibility: 'private',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildUserSummary(overrides: Partial<UserSummary> = {}): UserSummary {
  return { id: randomUUID(), handle: 'rosa', displayName: 'Rosa Diaz', ...overrides };
}

/** By default, the signed-in user is the author. */
export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  const { id, handle, displayName } = buildUser();
  const author = overrides.author ?? { id, handle, displayName };
  return {
    id: randomUUID(),
    authorId: author.id,
    author,
    date: '2026-01-15',
    items: ['Morning coffee'],
    visibility: 'private',
    media: [],
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    revision: 1,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMedia(overrides: Partial<Media> = {}): Media {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    kind: 'photo',
    url: `/media/${id}`,
    width: 2048,
    height: 1536,
    status: 'ready',
    receivedBytes: 400_000,
    ...overrides,
  };
}

export function buildCommunity(overrides: Partial<Community> = {}): Community {
  return {
    id: randomUUID(),
    name: 'Morning Walkers',
    description: '',
    joinMode: 'open',
    memberCount: 3,
    chatGroupId: randomUUID(),
    membership: { role: 'member', status: 'active' },
    unreadCount: 0,
    joinRequestCount: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}
