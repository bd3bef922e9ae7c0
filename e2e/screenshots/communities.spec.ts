import { limits } from '../../src/services/api/limits.generated';
import { setAppState } from '../support/appState';
import { captureLoadStates } from '../support/captureLoadStates';
import { captureScreen, captureWithText } from '../support/captureScreen';
import {
  chooseCommunityOption,
  createCommunity,
  createMember,
  createRequester,
  openCommunities,
  openCommunity,
  openCommunityFromSearch,
  pressDialogButton,
} from '../support/communities';
import { expect, test } from '../support/fixtures';
import { pickPhoto } from '../support/photos';
import { failRoute, stubRoute } from '../support/routes';
import {
  ARABIC_TEXT,
  fillToLimit,
  KOREAN_TEXT,
  LONGEST_COMMUNITY_NAME,
  LONGEST_DISPLAY_NAME,
} from '../support/sampleText';
import { setOffline } from '../support/switches';
import { createUser, getDemoUser } from '../support/users';

test('Communities and Community home, content', async ({ openApp }) => {
  const page = await openApp(await getDemoUser());
  await openCommunities(page);
  await captureWithText(page, 'communities-content', 'Night Shift');
  await openCommunity(page, { name: 'Sunday Walkers' });
  await captureWithText(page, 'community-home-content', 'Omar Haddad');
  await page.getByRole('button', { name: '2 join requests' }).click();
  await captureWithText(page, 'members-content', 'Priya Nair');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Edit prompt' }).click();
  await captureWithText(page, 'community-home-prompt', 'Ask your community');
});

test('Communities, loading, error and empty', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await captureLoadStates(page, 'communities', 'GET /communities', () => openCommunities(page));
  await captureWithText(page, 'communities-empty', 'Give thanks together');
});

test('Communities, drawn covers, pending, non-member and deleted', async ({ openApp }) => {
  const leader = await createUser();
  const community = await createCommunity(leader, { name: 'Harbor Choir' });
  const user = await createRequester(community, 'Omar Haddad');
  await createCommunity(user, { name: 'Book Club', description: 'One chapter at a time.' });
  await createCommunity(user, { name: 'Haddad Family', description: '' });
  const page = await openApp(user);
  await openCommunities(page);
  await captureWithText(page, 'communities-drawn', 'Requested');
  await openCommunity(page, community);
  await captureWithText(page, 'community-home-pending', 'Waiting for approval');
  await page.getByRole('button', { name: 'Cancel request' }).click();
  await pressDialogButton(page, 'Yes, cancel');
  await expect(page.getByRole('button', { name: 'Ask to join' })).toBeVisible();
  await expect(page.getByText('Request canceled')).toBeHidden();
  await captureScreen(page, 'community-home-non-member');
  await leader.api.delete(`/communities/${community.id}`);
  await page.getByRole('button', { name: 'Ask to join' }).click();
  await captureWithText(page, 'community-home-missing', 'Go back');
});

test('Create community, from empty to created', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openCommunities(page);
  await page.getByRole('button', { name: 'Create' }).click();
  await captureWithText(page, 'community-create-empty', 'New community');
  await setOffline(page, true);
  await page.getByRole('textbox', { name: 'Name' }).fill('Us');
  await page.getByRole('button', { name: 'Create community' }).click();
  await captureWithText(page, 'community-create-invalid', 'at least 3 characters');
  await setOffline(page, false);
  await page.getByRole('textbox', { name: 'Name' }).fill('Garden Club');
  await page.getByRole('button', { name: 'Add a cover photo' }).click();
  await pickPhoto(page.getByRole('button', { name: 'Choose from library' }));
  const stopFailing = await failRoute(page, 'POST /communities');
  await expect(page.getByRole('button', { name: 'Change cover' })).toBeEnabled();
  await page.getByRole('button', { name: 'Create community' }).click();
  await captureWithText(page, 'community-create-error', 'Something went wrong');
  stopFailing();
  await page.getByRole('button', { name: 'Create community' }).click();
  await captureWithText(page, 'community-created', 'No posts yet');
});

test('Community home without posts, and settings', async ({ openApp }) => {
  const leader = await createUser();
  const community = await createCommunity(leader, { name: 'Harbor Choir' });
  const page = await openApp(leader);
  await captureLoadStates(page, 'community-home', 'GET /communities/*/feed', () =>
    openCommunity(page, community),
  );
  await captureWithText(page, 'community-home-empty', 'No posts yet');
  await chooseCommunityOption(page, 'Community settings');
  await captureWithText(page, 'community-settings-content', 'How people join');
  await page.getByRole('button', { name: 'Delete community' }).click();
  await captureWithText(page, 'community-settings-delete', 'Delete Harbor Choir?');
  await pressDialogButton(page, 'Cancel');
  await failRoute(page, 'PATCH /communities/*');
  await page.getByRole('textbox', { name: 'Name' }).fill('Harbor Singers');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureWithText(page, 'community-settings-save-error', 'Something went wrong');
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
  await captureWithText(page, 'community-home-longest', 'No posts yet');
  await chooseCommunityOption(page, 'Leave community');
  await pressDialogButton(page, 'Choose');
  await captureWithText(page, 'community-transfer-longest', '박지민');
  await page.getByRole('button', { name: 'Back' }).click();
  await chooseCommunityOption(page, 'Manage members');
  await captureWithText(page, 'members-longest', 'Join requests');
  await page.getByRole('button', { name: 'Options for 박지민' }).click();
  await captureWithText(page, 'members-menu', 'Make Co-Leader');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await setOffline(page, true);
  await captureWithText(page, 'communities-longest-offline', 'Offline');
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
  await captureWithText(page, 'members-role-required', 'For Leaders and Co-Leaders');
});

test('Members, loading and error', async ({ openApp }) => {
  const leader = await createUser();
  const community = await createCommunity(leader, { name: 'Harbor Choir' });
  const page = await openApp(leader);
  await openCommunity(page, community);
  await captureLoadStates(page, 'members', 'GET /communities/*/members', () =>
    chooseCommunityOption(page, 'Manage members'),
  );
});

test('Communities, other scripts and four-digit counts', async ({ openApp }) => {
  const user = await createUser();
  const counts = { memberCount: 9876, joinRequestCount: 1234 };
  const korean = {
    ...(await createCommunity(user, { name: '새벽 산책 모임 🌄', description: KOREAN_TEXT })),
    ...counts,
    unreadCount: 100,
  };
  const arabic = {
    ...(await createCommunity(user, { name: 'أصدقاء الصباح', description: ARABIC_TEXT })),
    ...counts,
  };
  const page = await openApp(user);
  await stubRoute(page, 'GET /communities', { results: [korean, arabic] });
  await stubRoute(page, 'GET /communities/*', korean);
  await openCommunities(page);
  await captureWithText(page, 'communities-counts', '9,876 members');
  await openCommunity(page, korean);
  await expect(page.getByText('No posts yet')).toBeVisible();
  await setOffline(page, true);
  await captureWithText(page, 'community-home-counts-offline', 'Offline');
});

test('Community home from search, loading, error and open to join', async ({ openApp }) => {
  const community = await createCommunity(await createUser(), { joinMode: 'open' });
  const page = await openApp(await createUser());
  await captureLoadStates(page, 'community-home-first', 'GET /communities/*', () =>
    openCommunityFromSearch(page, community),
  );
  await captureWithText(page, 'community-home-open', 'Open to all');
});

test('Community settings, from longest to missing', async ({ openApp }) => {
  const leader = await createUser();
  const community = await createCommunity(leader, {
    name: LONGEST_COMMUNITY_NAME,
    description: fillToLimit(limits.communityDescription),
  });
  const path = `/communities/${community.id}`;
  const member = await createMember(community, leader);
  const page = await openApp(leader);
  await openCommunity(page, community);
  await chooseCommunityOption(page, 'Community settings');
  await setOffline(page, true);
  await captureWithText(page, 'community-settings-longest-offline', 'Offline');
  await leader.api.patch(`${path}/members/${member.id}`, { role: 'leader' });
  await setOffline(page, false);
  await captureWithText(page, 'community-settings-role-required', 'For the Leader');
  await member.api.delete(path);
  await captureWithText(page, 'community-settings-missing', "This isn't available");

  // The screen opens on loaded data, so only a refetch after that data is dropped has these states.
  await setAppState(page, 'background');
  await captureLoadStates(page, 'community-settings', 'GET /communities/*', () =>
    setAppState(page, 'active'),
  );
});

test('Transfer leadership, loading, error and empty', async ({ openApp }) => {
  const leader = await createUser();
  const community = await createCommunity(leader, { name: 'Harbor Choir' });
  const page = await openApp(leader);
  await openCommunity(page, community);
  await chooseCommunityOption(page, 'Community settings');
  await captureLoadStates(page, 'community-transfer', 'GET /communities/*/members', () =>
    page.getByRole('button', { name: 'Transfer leadership' }).click(),
  );
  await captureWithText(page, 'community-transfer-empty', "It's just you so far");
});

test('Members, alone and offline', async ({ openApp }) => {
  const leader = await createUser();
  const community = await createCommunity(leader, { name: 'Harbor Choir' });
  const page = await openApp(leader);
  await openCommunity(page, community);
  await chooseCommunityOption(page, 'Manage members');
  await captureWithText(page, 'members-alone', "It's just you so far");
  await createMember(community, leader);
  await createRequester(community, 'Omar Haddad');
  await expect(page.getByText('Omar Haddad')).toBeVisible();
  await setOffline(page, true);
  await captureWithText(page, 'members-offline', 'Offline');
});
