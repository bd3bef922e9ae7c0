import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildEntry, buildUserSummary } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { PREVIOUS_ROUTE_NAME, renderScreen } from '../../../test/render';
import { buildProblem, listRequests, stubApi } from '../../../test/stubApi';
import { stubCommunity } from '../../../test/stubCommunity';
import { communitiesApi } from '../../services/api/communitiesApi';
import type { Community, Role } from '../../services/api/generated';
import { toLocalDate } from '../../utils/dates';
import { CommunityHomeScreen } from './CommunityHomeScreen';

jest.useFakeTimers();

function renderHome({ id }: Community) {
  return renderScreen('CommunityHome', CommunityHomeScreen, { params: { communityId: id } });
}

async function chooseOption(name: string) {
  await pressButton('Community options');
  await pressButton(name);
}

function stubPost({ id: communityId }: Community) {
  const entry = buildEntry({ author: buildUserSummary(), visibility: 'community', communityId });
  stubApi({ 'GET /communities/:id/feed': { results: [entry] } });
  return entry;
}

test.each<[string, Partial<Community>]>([
  ['Join', { membership: undefined, joinMode: 'open' }],
  ['Ask to join', { membership: undefined, joinMode: 'approval' }],
  ['Cancel request', { membership: { role: 'member', status: 'pending' } }],
])('a non-member gets "%s" in place of the feed and chat', async (name, fields) => {
  await renderHome(stubCommunity('member', fields));

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Group chat' })).toBeNull();
  expect(listRequests('GET /communities/:id/feed')).toEqual([]);
});

test("the row in the user's list stands in for a community that fails to load", async () => {
  const community = stubCommunity('member');
  stubApi({
    'GET /communities': { results: [community] },
    'GET /communities/:id': buildProblem(503, 'unavailable'),
  });
  const { store } = await renderHome(community);

  await act(async () => {
    await store.dispatch(communitiesApi.endpoints.listMyCommunityPages.initiate());
  });

  expect(await screen.findByRole('button', { name: 'Group chat' })).toBeOnTheScreen();
});

test("Post opens today's entry for the community", async () => {
  const community = stubCommunity('member');
  const { onNavigate } = await renderHome(community);

  await pressButton('Post');

  const expectedParams = { date: toLocalDate(new Date()), communityId: community.id };
  expect(onNavigate).toHaveBeenCalledWith('EntryEditor', expectedParams);
});

test.each<[Role, string[]]>([
  ['member', ['Report community']],
  ['coleader', ['Pin a prompt', 'Manage members', 'Report community']],
  ['leader', ['Pin a prompt', 'Manage members', 'Community settings']],
])("a %s's menu offers %j", async (role, expectedOptions) => {
  await renderHome(stubCommunity(role));

  await pressButton('Community options');

  await screen.findByRole('button', { name: 'Leave community' });
  const options = ['Pin a prompt', 'Manage members', 'Community settings', 'Report community'];
  expect(options.filter(name => screen.queryByRole('button', { name }))).toEqual(expectedOptions);
});

test('leaving first says that the posts become private', async () => {
  await renderHome(stubCommunity('member'));

  await chooseOption('Leave community');

  expect(await screen.findByText(/Your posts here become private/)).toBeOnTheScreen();
  expect(listRequests('DELETE /communities/:id/membership')).toEqual([]);
});

test('a Leader with other members is sent to transfer leadership instead of leaving', async () => {
  const community = stubCommunity('leader', { memberCount: 2 });
  const { onNavigate } = await renderHome(community);

  await chooseOption('Leave community');
  await pressButton('Choose');

  expect(onNavigate).toHaveBeenCalledWith('TransferLeadership', { communityId: community.id });
});

test('the only member deletes the community by leaving', async () => {
  stubApi({ 'DELETE /communities/:id/membership': null });
  const { navigationRef } = await renderHome(stubCommunity('leader', { memberCount: 1 }));

  await chooseOption('Leave community');
  await pressButton('Leave and delete');

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE_NAME));
});

test('a post that a Co-Leader removes leaves the feed, even if the refetch fails', async () => {
  const community = stubCommunity('coleader');
  const entry = stubPost(community);
  await renderHome(community);
  await pressButton('Post options');
  stubApi({
    [`DELETE /communities/:id/entries/${entry.id}`]: null,
    'GET /communities/:id/feed': buildProblem(503, 'unavailable'),
  });

  await pressButton('Remove from community');
  await pressButton('Remove');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('a Member cannot remove a post', async () => {
  const community = stubCommunity('member');
  stubPost(community);
  await renderHome(community);

  await pressButton('Post options');

  await screen.findByRole('button', { name: 'Report' });
  expect(screen.queryByRole('button', { name: 'Remove from community' })).toBeNull();
});

test('a Member reads the pinned prompt but cannot edit it', async () => {
  await renderHome(stubCommunity('member', { prompt: 'Who helped you?' }));

  expect(await screen.findByText('Who helped you?')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit prompt' })).toBeNull();
});

test('a prompt that fails to save says why and keeps its text', async () => {
  stubApi({ 'PUT /communities/:id/prompt': buildProblem(500, 'internal_error') });
  await renderHome(stubCommunity('coleader'));
  await chooseOption('Pin a prompt');
  await fireEventAsync.changeText(await screen.findByLabelText('Prompt'), 'Who helped you?');

  await pressButton('Pin prompt');

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Prompt')).toHaveDisplayValue('Who helped you?');
});

test('an unpinned prompt leaves the screen', async () => {
  const community = stubCommunity('coleader', { prompt: 'Who helped you?' });
  stubApi({
    'DELETE /communities/:id/prompt': () => stubCommunity('coleader', { id: community.id }),
  });
  await renderHome(community);

  await pressButton('Edit prompt');
  await pressButton('Unpin prompt');
  await pressButton('Unpin');

  await waitFor(() => expect(screen.queryByText('Pinned prompt')).not.toBeOnTheScreen());
});

test('Read more shows the whole of a long description', async () => {
  const description = 'We walk every Sunday. '.repeat(10).trim();
  await renderHome(stubCommunity('member', { description }));
  expect(await screen.findByText(description)).toHaveProp('numberOfLines');

  await pressButton('Read more');

  expect(screen.getByText(description).props.numberOfLines).toBeUndefined();
});
