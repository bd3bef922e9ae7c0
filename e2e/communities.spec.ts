import {
  chooseCommunityOption,
  createCommunity,
  createMember,
  createRequester,
  openCommunities,
  openCommunity,
  openCommunityFromSearch,
  pressDialogButton,
} from './support/communities';
import { fillItems, pressSave } from './support/editor';
import { getPastDate, saveEntry } from './support/entries';
import { expect, test } from './support/fixtures';
import { pickPhoto } from './support/photos';
import { createUser } from './support/users';

async function createCommunityWithMember() {
  const leader = await createUser({ displayName: 'Priya Nair' });
  const community = await createCommunity(leader);
  return { community, leader, member: await createMember(community, leader, 'Grace Lee') };
}

test('a Member cannot open Members, and approves a join once promoted', async ({ openApp }) => {
  const { community, leader, member } = await createCommunityWithMember();
  const requester = await createRequester(community, 'Omar Haddad');
  const memberPage = await openApp(member);
  await openCommunity(memberPage, community);
  await memberPage.getByRole('button', { name: 'Community options' }).click();
  await expect(memberPage.getByRole('button', { name: 'Leave community' })).toBeVisible();
  await expect(memberPage.getByRole('button', { name: /members|join request/i })).toHaveCount(0);
  await memberPage.getByRole('button', { name: 'Cancel' }).click();

  const leaderPage = await openApp(leader);
  await openCommunity(leaderPage, community);
  await chooseCommunityOption(leaderPage, 'Manage members');
  await leaderPage.getByRole('button', { name: 'Options for Grace Lee' }).click();
  await leaderPage.getByRole('button', { name: 'Make Co-Leader' }).click();
  await memberPage.getByRole('button', { name: '1 join request' }).click();
  await memberPage.getByRole('button', { name: 'Approve Omar Haddad' }).click();

  await expect(memberPage.getByRole('button', { name: 'Options for Omar Haddad' })).toBeVisible();
  expect(await requester.api.get(`/communities/${community.id}`)).toMatchObject({
    membership: { role: 'member', status: 'active' },
  });
});

test('the creator of a community becomes its Leader', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  await openCommunities(page);

  await page.getByRole('button', { name: 'Create' }).click();
  await page.getByRole('button', { name: 'Add a cover photo' }).click();
  await pickPhoto(page.getByRole('button', { name: 'Choose from library' }));
  await page.getByRole('textbox', { name: 'Name' }).fill('Book Club');
  await page.getByRole('radio', { name: 'Open to all' }).click();
  await page.getByRole('button', { name: 'Create community' }).click();

  await expect(page.getByText('No posts yet')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Communities' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Book Club, Leader, 1 member' })).toBeVisible();
  expect(await user.api.get('/communities')).toMatchObject({
    results: [{ joinMode: 'open', coverUrl: expect.any(String) }],
  });
});

test('joining an open community shows its earlier posts', async ({ openApp }) => {
  const leader = await createUser();
  const community = await createCommunity(leader, { joinMode: 'open' });
  await saveEntry(leader, {
    items: ['A solo'],
    visibility: 'community',
    communityId: community.id,
  });
  const page = await openApp(await createUser());
  await openCommunityFromSearch(page, community);

  await page.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(page.getByTestId('post-card')).toContainText('A solo');
});

test('a pending request opens the community once it is approved', async ({ openApp }) => {
  const [leader, user] = await Promise.all([createUser(), createUser()]);
  const community = await createCommunity(leader);
  const page = await openApp(user);
  await openCommunityFromSearch(page, community);
  await page.getByRole('button', { name: 'Ask to join' }).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await leader.api.patch(`/communities/${community.id}/members/${user.id}`, { status: 'active' });

  await expect(page.getByRole('button', { name: 'Group chat' })).toBeVisible();
});

test('returning to Community home shows a post that was written meanwhile', async ({ openApp }) => {
  const { community, leader, member } = await createCommunityWithMember();
  const page = await openApp(member);
  await openCommunity(page, community);
  await expect(page.getByText('No posts yet')).toBeVisible();
  await page.getByRole('button', { name: 'Group chat' }).click();
  await saveEntry(leader, {
    items: ['A solo'],
    visibility: 'community',
    communityId: community.id,
  });

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('post-card')).toContainText('A solo');
});

test('returning to Community home shows that a request was declined', async ({ openApp }) => {
  const leader = await createUser();
  const community = await createCommunity(leader);
  const requester = await createRequester(community, 'Omar Haddad');
  const page = await openApp(requester);
  await openCommunity(page, community);
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await page.getByRole('tab', { name: 'Today' }).click();
  await leader.api.delete(`/communities/${community.id}/members/${requester.id}`);

  await openCommunities(page);

  await expect(page.getByRole('button', { name: 'Ask to join' })).toBeVisible();
});

test("being blocked removes the blocker's post from the open community", async ({ openApp }) => {
  const { community, leader, member } = await createCommunityWithMember();
  await saveEntry(leader, { visibility: 'community', communityId: community.id });
  const page = await openApp(member);
  await openCommunity(page, community);
  await expect(page.getByTestId('post-card')).toBeVisible();

  await leader.api.put(`/users/${member.id}/block`);

  await expect(page.getByText('No posts yet')).toBeVisible();
});

test('a post written under the pinned prompt appears in the feed', async ({ openApp }) => {
  const { community, leader } = await createCommunityWithMember();
  const page = await openApp(leader);
  await openCommunity(page, community);
  await chooseCommunityOption(page, 'Pin a prompt');
  await page.getByRole('textbox', { name: 'Prompt' }).fill('Who helped you?');
  await page.getByRole('button', { name: 'Pin prompt', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Prompt' })).toBeHidden();

  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await fillItems(page, ['Grace turned my pages']);
  await expect(page.getByText('Who helped you?').filter({ visible: true })).toBeVisible();
  await pressSave(page);

  await expect(page.getByTestId('post-card')).toContainText('Grace turned my pages');
});

test("Post asks before it shares today's private entry", async ({ openApp }) => {
  const { community, member } = await createCommunityWithMember();
  await saveEntry(member, { items: ['A high note'], visibility: 'private' });
  const page = await openApp(member);
  await openCommunity(page, community);

  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByRole('dialog')).toContainText(new RegExp(`only you.*${community.name}`));
  await pressDialogButton(page, 'Change');
  await pressSave(page);

  await expect(page.getByTestId('post-card')).toContainText('A high note');
});

test("after leaving, the user's post is private and saves without a conflict", async ({
  openApp,
}) => {
  const { community, member } = await createCommunityWithMember();
  await saveEntry(member, { visibility: 'community', communityId: community.id });
  const page = await openApp(member);
  await openCommunity(page, community);

  await chooseCommunityOption(page, 'Leave community');
  await pressDialogButton(page, 'Leave');

  await expect(page.getByText('Give thanks together')).toBeVisible();
  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(page.getByText('Private', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await fillItems(page, ['Still mine']);
  await pressSave(page);
  await expect
    .poll(() => member.api.get(`/me/entries/${getPastDate(0)}`))
    .toMatchObject({ items: ['Still mine'], visibility: 'private' });
});

test('a Leader becomes a Co-Leader by a transfer, and can then leave', async ({ openApp }) => {
  const { community, leader } = await createCommunityWithMember();
  const page = await openApp(leader);
  await openCommunity(page, community);

  await chooseCommunityOption(page, 'Leave community');
  await pressDialogButton(page, 'Choose');
  await page.getByRole('button', { name: 'Grace Lee' }).click();
  await pressDialogButton(page, 'Make Leader');
  await expect(
    page.getByText('Co-Leader', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await chooseCommunityOption(page, 'Leave community');
  await pressDialogButton(page, 'Leave');

  await expect(page.getByText('Give thanks together')).toBeVisible();
});

test('a Leader can still remove a blocked member after opening their profile', async ({
  openApp,
}) => {
  const { community, leader, member } = await createCommunityWithMember();
  await leader.api.put(`/users/${member.id}/block`);
  const page = await openApp(leader);
  await openCommunity(page, community);
  await chooseCommunityOption(page, 'Manage members');

  await page.getByRole('button', { name: `@${member.handle}` }).click();
  await page.getByRole('button', { name: 'Go back' }).click();

  await expect(page.getByRole('button', { name: 'Options for Grace Lee' })).toBeVisible();
});

test("a Member's open screen shows their succession to a deleted Leader", async ({ openApp }) => {
  const { community, leader, member } = await createCommunityWithMember();
  const page = await openApp(member);
  await openCommunity(page, community);
  await expect(page.getByText('No posts yet')).toBeVisible();

  await leader.api.delete('/me');

  await expect(page.getByText('Leader', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('deleting a community returns to the list without it', async ({ openApp }) => {
  const { community, leader } = await createCommunityWithMember();
  const page = await openApp(leader);
  await openCommunity(page, community);

  await chooseCommunityOption(page, 'Community settings');
  await page.getByRole('button', { name: 'Delete community' }).click();
  await pressDialogButton(page, 'Delete');

  await expect(page.getByText('Give thanks together')).toBeVisible();
});
