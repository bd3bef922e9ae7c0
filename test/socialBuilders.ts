import { randomUUID } from 'node:crypto';

import type {
  Badges,
  Comment,
  Entry,
  ListedUser,
  Notification,
  NotificationPrefs,
  Profile,
} from '../src/services/api/generated';
import { buildEntry, buildUserSummary } from './builders';

const CREATED_AT = '2026-01-15T12:00:00Z';

/** Another user's public entry. */
export function buildPost(item: string, overrides: Partial<Entry> = {}): Entry {
  const author = buildUserSummary();
  return buildEntry({
    author,
    items: [item],
    visibility: 'public',
    sharedAt: CREATED_AT,
    ...overrides,
  });
}

export function buildComment(overrides: Partial<Comment> = {}): Comment {
  const author = overrides.author ?? buildUserSummary({ displayName: 'Sam Lee' });
  return {
    id: randomUUID(),
    entryId: randomUUID(),
    authorId: author.id,
    author,
    text: 'Lovely',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildListedUser(overrides: Partial<ListedUser> = {}): ListedUser {
  return { ...buildUserSummary(), isPrivate: false, followStatus: 'none', ...overrides };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildListedUser(),
    bio: '',
    isFollower: false,
    isLocked: false,
    canMessage: true,
    entryCount: 0,
    followerCount: 0,
    followingCount: 0,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  const actor = buildUserSummary();
  return {
    id: randomUUID(),
    type: 'like',
    action: 'liked',
    actorId: actor.id,
    actor,
    targetId: randomUUID(),
    summary: 'liked your entry',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildBadges(overrides: Partial<Badges> = {}): Badges {
  return {
    unreadNotificationCount: 0,
    followRequestCount: 0,
    unreadConversationMessageCount: 0,
    unreadCommunityMessageCount: 0,
    ...overrides,
  };
}

export function buildPrefs(overrides: Partial<NotificationPrefs> = {}): NotificationPrefs {
  return {
    follow: true,
    like: true,
    comment: true,
    message: true,
    community: true,
    news: true,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}
