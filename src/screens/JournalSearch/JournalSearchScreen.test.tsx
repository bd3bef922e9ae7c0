import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { buildEntry } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { listRequests, setServerReachable, stubApi } from '../../../test/stubApi';
import { getPastDate } from '../../../test/stubJournal';
import { JournalSearchScreen } from './JournalSearchScreen';

jest.useFakeTimers();

const SEARCH_ROUTE = 'GET /me/entries';
const ENTRY = buildEntry({ date: '2020-03-10', items: ['Café with Ana'] });

function renderSearch() {
  stubApi({ [SEARCH_ROUTE]: ({ query }) => ({ results: query.emotion ? [] : [ENTRY] }) });
  return renderScreen('JournalSearch', JournalSearchScreen);
}

async function typeQuery(text: string) {
  await fireEventAsync.changeText(screen.getByLabelText('Search your entries'), text);
  await act(() => jest.advanceTimersByTimeAsync(300));
}

test('before a search, the whole journal is listed', async () => {
  await renderSearch();

  expect(await screen.findByText('Café with Ana')).toBeOnTheScreen();
});

test('an empty journal offers to write', async () => {
  stubApi({ [SEARCH_ROUTE]: { results: [] } });
  const { onNavigate } = await renderScreen('JournalSearch', JournalSearchScreen);

  await pressButton("Write today's entry");

  expect(onNavigate).toHaveBeenCalledWith('EntryEditor', { date: getPastDate(0) });
});

test('a result opens its entry', async () => {
  const { onNavigate } = await renderSearch();
  await typeQuery('cafe');

  await pressButton(/Café with Ana/);

  expect(onNavigate).toHaveBeenCalledWith('Calendar', { date: '2020-03-10' });
});

test('the emotion filter is sent with the query', async () => {
  await renderSearch();
  await typeQuery(' cafe ');

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Sad' }));

  expect(listRequests(SEARCH_ROUTE).at(-1)?.query).toMatchObject({ query: 'cafe', emotion: 'sad' });
});

test('without a match, the emotion filter can be cleared', async () => {
  await renderSearch();
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Sad' }));
  await typeQuery('cafe');

  await pressButton('Search any mood');

  expect(await screen.findByTestId('search-match')).toHaveTextContent('Café');
});

test('a query over the limit is flagged and not sent', async () => {
  await renderSearch();

  await typeQuery('a'.repeat(101));

  expect(screen.getByRole('alert')).toHaveTextContent(/limit of 100/);
  expect(listRequests(SEARCH_ROUTE).map(request => request.query.query)).toEqual(['']);
});

test('a search typed offline runs on reconnect', async () => {
  const { services } = await renderSearch();
  setServerReachable(false);
  act(() => services.network.setOnline(false));
  await typeQuery('cafe');
  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();

  setServerReachable(true);
  act(() => services.network.setOnline(true));

  expect(await screen.findByText('Café with Ana')).toBeOnTheScreen();
});
