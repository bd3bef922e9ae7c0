import type { Page } from '@playwright/test';

import { limits } from '../../src/services/api/limits.generated';
import { captureScreen } from '../support/captureScreen';
import {
  chooseCommunityOption,
  createCommunity,
  createMember,
  createRequester,
  openCommunities,
  openCommunity,
  pressDialogButton,
} from '../support/communities';
import { expect, test } from '../support/fixtures';
import { failRoute, holdRoute } from '../support/routes';
import { fillToLimit, LONGEST_COMMUNITY_NAME, LONGEST_DISPLAY_NAME } from '../support/sampleText';
import { setOffline } from '../support/switches';
import { createUser, getDemoUser } from '../support/users';

async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('Communities and Community home, content', async ({ openApp }) => {
  const page = await openApp(await getDemoUser());
  await openCommunities(page);
  await captureWithText(page, 'Night Shift', 'communities-content');
  await openCommunity(page, { name: 'Sunday Walkers' });
  await captureWithText(page, 'Omar Haddad', 'community-home-content');
  await page.getByRole('button', { name: '2 join requests' }).click();
  await captureWithText(page, 'Priya Nair', 'members-content');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Edit prompt' }).click();
  await captureWithText(page, 'Ask your community', 'community-home-prompt');
});

test('Communities, loading, error and empty', async ({ openApp }) => {
  const page = await openApp(await createUser());
  const stopFailing = await failRoute(page, 'GET /communities');
  const releaseRequests = await holdRoute(page, 'GET /communities');
  await openCommunities(page);
  await captureWithText(page, 'Create', 'communities-loading');
  releaseRequests();
  await captureWithText(page, 'Retry', 'communities-error');
  stopFailing();
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureWithText(page, 'Give thanks together', 'communities-empty');
});

test('Communities, drawn covers, pending, non-member and deleted', async ({ openApp }) => {
  const leader = await createUser();
  const community = await createCommunity(leader, { name: 'Harbor Choir' });
  const user = await createRequester(community, 'Omar Haddad');
  await createCommunity(user, { name: 'Book Club', description: 'One chapter at a time.' });
  await createCommunity(user, { name: 'Haddad Family', description: '' });
  const page = await openApp(user);
  await openCommunities(page);
  await captureWithText(page, 'Requested', 'communities-drawn');
  await openCommunity(page, community);
  await captureWithText(page, 'Waiting for approval', 'community-home-pending');
  await page.getByRole('button', { name: 'Cancel request' }).click();
  await pressDialogButton(page, 'Yes, cancel');
  await expect(page.getByRole('button', { name: 'Ask to join' })).toBeVisible();
  await expect(page.getByText('Request canceled')).toBeHidden();
  await captureScreen(page, 'community-home-non-member');
  await leader.api.delete(`/communities/${community.id}`);
  await page.getByRole('button', { name: 'Ask to join' }).click();
  await captureWithText(page, 'Go back', 'community-home-missing');
});

test('Create community, empty and invalid', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openCommunities(page);
  await page.getByRole('button', { name: 'Create' }).click();
  await captureWithText(page, 'New community', 'community-create-empty');
  await setOffline(page, true);
  await page.getByRole('textbox', { name: 'Name' }).fill('Us');
  await page.getByRole('button', { name: 'Create community' }).click();
  await captureWithText(page, 'at least 3 characters', 'community-create-invalid');
});

test('Community home without posts, and settings', async ({ openApp }) => {
  const leader = await createUser();
  const community = await createCommunity(leader, { name: 'Harbor Choir' });
  const page = await openApp(leader);
  const stopFailing = await failRoute(page, 'GET /communities/*/feed');
  const releaseRequests = await holdRoute(page, 'GET /communities/*/feed');
  await openCommunity(page, community);
  await captureWithText(page, 'Group chat', 'community-home-loading');
  releaseRequests();
  await captureWithText(page, 'Retry', 'community-home-error');
  stopFailing();
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureWithText(page, 'No posts yet', 'community-home-empty');
  await chooseCommunityOption(page, 'Community settings');
  await captureWithText(page, 'How people join', 'community-settings-content');
  await page.getByRole('button', { name: 'Delete community' }).click();
  await captureWithText(page, 'Delete Harbor Choir?', 'community-settings-delete');
});

test('Community screens, longest content and offline', async ({ openApp }) => {
  const leader = await createUser();
  const community = await createCommunity(leader, {
    name: LONGEST_COMMUNITY_NAME,
    description: fillToLimit(limits.communityDescription),
  });
  const path = `/communities/${community.id}`;
  await leader.api.put(`${path}/prompt`, { text: fillToLimit(limits.communityPrompt) });
  const coleader = await createMember(community, leader, LONGEST_DISPLAY_NAME);
  await leader.api.patch(`${path}/members/${coleader.id}`, { role: 'coleader' });
  await createMember(community, leader, '박지민');
  await createRequester(community, LONGEST_DISPLAY_NAME);
  const page = await openApp(leader);
  await openCommunity(page, community);
  await captureWithText(page, 'No posts yet', 'community-home-longest');
  await chooseCommunityOption(page, 'Leave community');
  await pressDialogButton(page, 'Choose');
  await captureWithText(page, '박지민', 'community-transfer-longest');
  await page.getByRole('button', { name: 'Back' }).click();
  await chooseCommunityOption(page, 'Manage members');
  await page.getByRole('button', { name: 'Options for 박지민' }).click();
  await captureWithText(page, 'Make Co-Leader', 'members-longest');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await setOffline(page, true);
  await captureWithText(page, 'Offline', 'communities-longest-offline');
});

test('Members, after losing the role', async ({ openApp }) => {
  const leader = await createUser();
  const community = await createCommunity(leader, { name: 'Harbor Choir' });
  const user = await createMember(community, leader);
  const memberPath = `/communities/${community.id}/members/${user.id}`;
  await leader.api.patch(memberPath, { role: 'coleader' });
  const page = await openApp(user);
  await openCommunity(page, community);
  await chooseCommunityOption(page, 'Manage members');
  await leader.api.patch(memberPath, { role: 'member' });
  await captureWithText(page, 'For Leaders and Co-Leaders', 'members-role-required');
});
