import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl, Text } from 'react-native';

import { renderWithProviders } from '../../../test/render';
import { NETWORK_ERROR } from '../../services/api/apiError';
import { PagedList, type PagedQuery } from './PagedList';

const TWO_PAGES = { pages: [{ results: ['first'] }, { results: ['second'] }] };

async function renderList(state: Partial<PagedQuery<string>>) {
  const query = {
    isFetching: false,
    hasNextPage: false,
    fetchNextPage: jest.fn(),
    refetch: jest.fn().mockResolvedValue({}),
    ...state,
  };
  await renderWithProviders(
    <PagedList<string>
      query={query}
      keyExtractor={item => item}
      renderItem={({ item }) => <Text>{item}</Text>}
      emptyState={<Text>Nothing here</Text>}
    />,
  );
  return query;
}

test('a skeleton shows until the first page arrives', async () => {
  await renderList({ isFetching: true });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('an empty first page shows the empty state', async () => {
  await renderList({ currentData: { pages: [{ results: [] }] } });

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

test('the items of every page are shown', async () => {
  await renderList({ currentData: TWO_PAGES });

  expect(screen.getAllByText(/first|second/)).toHaveLength(2);
});

test('Retry refetches a failed first page', async () => {
  const query = await renderList({ error: NETWORK_ERROR });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('cached items stay when the server is unreachable', async () => {
  await renderList({ currentData: TWO_PAGES, error: NETWORK_ERROR });

  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('cached items give way to the not-available state when access is lost', async () => {
  await renderList({ currentData: TWO_PAGES, error: { code: 'forbidden', status: 403 } });

  expect(screen.getByText("This isn't available")).toBeOnTheScreen();
  expect(screen.queryByText('first')).toBeNull();
});

test('the next page is fetched when the end of the list is in view', async () => {
  const query = await renderList({ currentData: TWO_PAGES, hasNextPage: true });

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

test('a failed next page is fetched again only on Retry', async () => {
  const query = await renderList({
    currentData: TWO_PAGES,
    hasNextPage: true,
    error: NETWORK_ERROR,
  });
  expect(query.fetchNextPage).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

test('a failed pull to refresh says why', async () => {
  await renderList({ currentData: TWO_PAGES, refetch: async () => ({ error: NETWORK_ERROR }) });

  await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

  expect(screen.getByText(/can't reach Threefold/)).toBeOnTheScreen();
});
