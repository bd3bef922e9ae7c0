import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';

import type { Comment, CreateProfileRequest, Entry } from '../../src/services/api/generated';
import { createUser, type TestUser } from './users';

export async function followUser(follower: TestUser, followee: TestUser): Promise<void> {
  await follower.api.put(`/users/${followee.id}/follow`);
}

/** Creates an account that follows `followee`, or has asked to. */
export async function createFollower(
  followee: TestUser,
  profile?: Partial<CreateProfileRequest>,
): Promise<TestUser> {
  const follower = await createUser(profile);
  await followUser(follower, followee);
  return follower;
}

export function addComment(author: TestUser, entry: Entry, text: string): Promise<Comment> {
  return author.api.post(`/entries/${entry.id}/comments`, { clientId: randomUUID(), text });
}

/** A string `name` must match the whole label. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Screens below the current one keep their text in the document. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));
}

export async function openFeed(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Feed' }).click();
}

export async function openProfile(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
}

export async function openUserProfile(page: Page, user: TestUser): Promise<void> {
  await openFeed(page);
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill(`@${user.handle}`);
  await page.getByRole('button', { name: `@${user.handle}` }).click();
}

/** Opens the Report screen for the feed's only post. */
export async function openPostReport(page: Page): Promise<void> {
  await openFeed(page);
  await getButton(page, 'Post options').click();
  await getButton(page, 'Report').click();
}
