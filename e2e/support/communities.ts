import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import type { Community, CreateCommunityRequest } from '../../src/services/api/generated';
import { createUser, type TestUser } from './users';

/** By default, the community needs approval and has a name that no other test's has. */
export function createCommunity(
  leader: TestUser,
  fields: Partial<CreateCommunityRequest> = {},
): Promise<Community> {
  return leader.api.post('/communities', {
    name: `Choir ${randomUUID().slice(0, 8)}`,
    description: 'Three good things after every rehearsal.',
    joinMode: 'approval',
    ...fields,
  });
}

/** Returns a new user who has asked to join. */
export async function createRequester({ id }: Community, displayName: string): Promise<TestUser> {
  const user = await createUser({ displayName });
  await user.api.put(`/communities/${id}/membership`);
  return user;
}

export async function createMember(
  community: Community,
  leader: TestUser,
  displayName = 'Grace Lee',
): Promise<TestUser> {
  const user = await createRequester(community, displayName);
  await leader.api.patch(`/communities/${community.id}/members/${user.id}`, { status: 'active' });
  return user;
}

export function openCommunities(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Communities' }).click();
}

export async function openCommunity(page: Page, { name }: { name: string }): Promise<void> {
  await openCommunities(page);
  await page.getByRole('button', { name }).click();
}

export async function openCommunityFromSearch(page: Page, { name }: Community): Promise<void> {
  await openCommunities(page);
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.locator('input:visible').fill(name);
  await page.getByRole('button', { name }).click();
}

export async function chooseCommunityOption(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Community options' }).click();
  await page.getByRole('button', { name }).click();
}

export function pressDialogButton(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
