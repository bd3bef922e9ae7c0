import { StackActions } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders';
import { createDeferred } from '../../../test/createDeferred';
import { pressButton } from '../../../test/pressButton';
import { PREVIOUS_ROUTE_NAME, renderScreen } from '../../../test/render';
import { buildProfile } from '../../../test/socialBuilders';
import { buildProblem, listRequests, stubApi } from '../../../test/stubApi';
import type { Profile } from '../../services/api/generated';
import { UserProfileScreen } from './UserProfileScreen';

const LOCKED = { isPrivate: true, isLocked: true, canMessage: false };

async function renderProfile(overrides: Partial<Profile> = {}) {
  const profile = buildProfile(overrides);
  stubApi({ 'GET /users/:id': profile, 'GET /users/:id/entries': { results: [] } });
  const view = await renderScreen('UserProfile', UserProfileScreen, {
    params: { userId: profile.id },
  });
  await screen.findByText(profile.isLocked ? 'This account is private' : 'Nothing shared yet');
  return { ...view, profile };
}

test('a locked profile shows its follower count without a link to the list', async () => {
  await renderProfile({ ...LOCKED, followerCount: 18 });

  expect(screen.getByLabelText('Followers: 18')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Followers: 18' })).toBeNull();
});

test('a locked profile requests no entries', async () => {
  await renderProfile(LOCKED);

  expect(listRequests('GET /users/:id/entries')).toEqual([]);
});

test('a follow request shows at once and rolls back on failure', async () => {
  const response = createDeferred<object>();
  stubApi({ 'PUT /users/:id/follow': () => response.promise });
  await renderProfile(LOCKED);

  await pressButton('Follow Rosa Diaz');
  expect(screen.getByText('Requested')).toBeOnTheScreen();
  await act(async () => response.resolve(buildProblem(503, 'unavailable')));

  expect(await screen.findByText('Follow')).toBeOnTheScreen();
});

test('a press on Requested cancels the request', async () => {
  const { profile } = await renderProfile({ ...LOCKED, followStatus: 'pending' });
  stubApi({
    'DELETE /users/:id/follow': null,
    'GET /users/:id': { ...profile, followStatus: 'none' },
  });

  await pressButton('Requested Rosa Diaz');

  expect(await screen.findByText(/^Ask to follow/)).toBeOnTheScreen();
  expect(listRequests('DELETE /users/:id/follow')).toHaveLength(1);
});

test('unfollowing a private account asks first', async () => {
  await renderProfile({ isPrivate: true, followStatus: 'accepted' });

  await pressButton('Following Rosa Diaz');

  expect(await screen.findByText('Unfollow Rosa Diaz?')).toBeOnTheScreen();
  expect(listRequests('DELETE /users/:id/follow')).toEqual([]);
});

test("a follower's profile offers to follow back", async () => {
  await renderProfile({ isFollower: true });

  expect(screen.getByText('Follow back')).toBeOnTheScreen();
});

test("a follower is removed from their profile's menu", async () => {
  const { profile } = await renderProfile({ isFollower: true });
  stubApi({ 'DELETE /.*': null, 'GET /users/:id': { ...profile, isFollower: false } });

  await pressButton('Profile options');
  await pressButton('Remove follower');
  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByText('Follows you')).not.toBeOnTheScreen());
  expect(listRequests('DELETE /me/followers/:id')).toMatchObject([{ params: { id: profile.id } }]);
});

test('a request that was approved meanwhile unlocks the profile on return', async () => {
  const { navigationRef, profile } = await renderProfile({ ...LOCKED, followStatus: 'pending' });
  await act(async () => navigationRef.dispatch(StackActions.push(PREVIOUS_ROUTE_NAME)));
  stubApi({ 'GET /users/:id': { ...profile, followStatus: 'accepted', isLocked: false } });

  await act(async () => navigationRef.goBack());

  expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
});

test('Message opens the chat of the conversation', async () => {
  stubApi({ 'POST /conversations': { chatId: 'chat-1' } });
  const { onNavigate, profile } = await renderProfile();

  await pressButton('Message');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Chat', { chatId: 'chat-1' }));
  expect(listRequests('POST /conversations')).toMatchObject([{ body: { userId: profile.id } }]);
});

test('a confirmed block leaves the profile', async () => {
  const { navigationRef } = await renderProfile();
  stubApi({ 'PUT /users/:id/block': null, 'GET /users/.*': buildProblem(403, 'forbidden') });

  await pressButton('Profile options');
  await pressButton('Block @rosa');
  await pressButton('Block');

  await screen.findByText('Rosa Diaz is blocked');
  expect(navigationRef.getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE_NAME);
});

test("one's own profile offers no follow, message or block", async () => {
  await renderProfile({ id: buildUser().id });

  expect(screen.getByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Follow |Message|options/ })).toBeNull();
});
