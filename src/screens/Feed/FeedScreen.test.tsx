import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createDeferred } from '../../../test/createDeferred';
import { emitAppState } from '../../../test/emitAppState';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { buildPost } from '../../../test/socialBuilders';
import { buildProblem, setServerReachable, stubApi, type StubRequest } from '../../../test/stubApi';
import { ItemList } from '../../components/journal/ItemList';
import type { Entry } from '../../services/api/generated';
import { FeedScreen } from './FeedScreen';

// Each card renders one ItemList, so its calls count the cards' renders.
jest.mock('../../components/journal/ItemList', () => ({
  ItemList: jest.fn(jest.requireActual('../../components/journal/ItemList').ItemList),
}));

const newPost = buildPost('Fresh bread', { sharedAt: '2026-01-17T12:00:00Z' });
const soupPost = buildPost('Soup', { sharedAt: '2026-01-16T12:00:00Z', likeCount: 4 });
const rainPost = buildPost('Rain', { sharedAt: '2026-01-15T12:00:00Z' });

async function renderFeed() {
  stubApi({ 'GET /feed': { results: [soupPost, rainPost] } });
  const view = await renderScreen('Feed', FeedScreen);
  await screen.findByText('Rain');
  return view;
}

async function foregroundWithFeed(results: Entry[], nextCursor?: string) {
  stubApi({ 'GET /feed': { results, nextCursor } });
  await act(async () => emitAppState('active'));
}

test('an empty feed leads to Search', async () => {
  stubApi({ 'GET /feed': { results: [] } });
  const { onNavigate } = await renderScreen('Feed', FeedScreen);

  await pressButton('Find people');

  expect(onNavigate).toHaveBeenCalledWith('Search', undefined);
});

test('the end of the feed leads to Search', async () => {
  const { onNavigate } = await renderFeed();

  await pressButton('Find more people');

  expect(onNavigate).toHaveBeenCalledWith('Search', undefined);
});

test('only an entry that was shared days later names its date', async () => {
  const sharedAt = '2020-01-15T12:00:00Z';
  const results = ['2020-01-15', '2020-01-10'].map(date => buildPost('Soup', { date, sharedAt }));
  stubApi({ 'GET /feed': { results } });

  await renderScreen('Feed', FeedScreen);

  expect(await screen.findByText(/^From /)).toHaveTextContent('From January 10, 2020');
});

test('the next page loads by cursor', async () => {
  stubApi({
    'GET /feed': ({ query }: StubRequest) =>
      query.cursor === 'page-2'
        ? { results: [rainPost] }
        : { results: [soupPost], nextCursor: 'page-2' },
  });

  await renderScreen('Feed', FeedScreen);

  expect(await screen.findByText('Rain')).toBeOnTheScreen();
});

test('pull to refresh loads new posts', async () => {
  await renderFeed();
  stubApi({ 'GET /feed': { results: [newPost] } });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Fresh bread')).toBeOnTheScreen();
});

test('a like shows at once and rolls back on failure', async () => {
  const response = createDeferred<object>();
  stubApi({ 'PUT /entries/:id/like': () => response.promise });
  await renderFeed();

  await pressButton('Like, 4 likes');
  expect(screen.getByRole('button', { name: 'Unlike, 5 likes' })).toBeOnTheScreen();
  await act(async () => response.resolve(buildProblem(503, 'unavailable')));

  expect(await screen.findByText(/Threefold is busy/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Like, 4 likes' })).toBeOnTheScreen();
});

test('a like re-renders one card', async () => {
  stubApi({ 'PUT /entries/:id/like': { isLiked: true, likeCount: 9 } });
  await renderFeed();
  jest.mocked(ItemList).mockClear();

  await pressButton('Like, 4 likes');

  await screen.findByRole('button', { name: 'Unlike, 9 likes' });
  expect(jest.mocked(ItemList).mock.calls.map(([props]) => props.items)).toEqual([['Soup']]);
});

test('new posts are inserted only after a press on the indicator', async () => {
  await renderFeed();

  await foregroundWithFeed([newPost, soupPost, rainPost]);
  await screen.findByText('New posts');
  expect(screen.queryByText('Fresh bread')).toBeNull();
  await pressButton('New posts');

  expect(await screen.findByText('Fresh bread')).toBeOnTheScreen();
  expect(screen.queryByText('New posts')).toBeNull();
});

test('loaded posts stay when new ones fill the first page', async () => {
  await renderFeed();

  await foregroundWithFeed([newPost], 'page-2');

  await screen.findByText('New posts');
  expect(screen.getAllByText(/Soup|Rain/)).toHaveLength(2);
});

test('a post that is no longer shared leaves the loaded feed', async () => {
  await renderFeed();

  await foregroundWithFeed([rainPost]);

  await waitFor(() => expect(screen.queryByText('Soup')).not.toBeOnTheScreen());
});

test('the menu opens a post while its comment button is disabled', async () => {
  const { services, onNavigate } = await renderFeed();
  await act(async () => services.network.setOnline(false));
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Post options' })[0]);

  await pressButton('Open post');

  expect(onNavigate).toHaveBeenCalledWith('PostDetail', { entryId: soupPost.id });
});

test('an offline start shows the stored page with likes and comments disabled', async () => {
  const { services, killApp } = await renderFeed();
  await killApp();
  setServerReachable(false);
  services.network.setOnline(false);

  await renderScreen('Feed', FeedScreen, { services });

  expect(await screen.findByRole('button', { name: 'Like, 4 likes' })).toBeDisabled();
  expect(screen.getAllByRole('button', { name: '0 comments', disabled: true })).toHaveLength(2);
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});
