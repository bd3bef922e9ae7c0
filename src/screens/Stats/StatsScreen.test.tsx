import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { buildProblem, setServerReachable, stubApi } from '../../../test/stubApi';
import { buildVersion } from '../../../test/stubJournal';
import type { Stats } from '../../services/api/generated';
import { saveDraft } from '../../store/journal/entryThunks';
import { StatsScreen } from './StatsScreen';

jest.useFakeTimers({ now: new Date(2027, 0, 23, 12) });

const RECENT_DATES = ['2027-01-18', '2027-01-19', '2027-01-20'];
const STATS: Stats = {
  entryCount: 3,
  previousEntryCount: 1,
  emotionCounts: [
    { emotion: 'calm', count: 2 },
    { emotion: 'sad', count: 1 },
  ],
  topWords: [{ word: 'walk', count: 2 }],
};

function renderStats({ dates = RECENT_DATES, statsResponse = STATS as object } = {}) {
  stubApi({ 'GET /me/entry-dates': { results: dates }, 'GET /me/stats': statsResponse });
  return renderScreen('Stats', StatsScreen);
}

const selectRange = (name: string) => fireEventAsync.press(screen.getByRole('radio', { name }));

test('the three-entry threshold applies to the selected range', async () => {
  await renderStats({ dates: ['2026-12-01', '2027-01-19', '2027-01-20'] });
  expect(await screen.findByText(/Just 1 to go/)).toBeOnTheScreen();

  await selectRange('12 weeks');

  expect(screen.getByText('Entries per week')).toBeOnTheScreen();
});

test('an offline draft counts as an entry', async () => {
  const { services, store } = await renderStats({ dates: RECENT_DATES.slice(1) });
  await screen.findByText(/Just 1 to go/);
  act(() => services.network.setOnline(false));

  await act(() => store.dispatch(saveDraft('2027-01-23', buildVersion())));

  expect(screen.getByLabelText(/Week of Jan 17: 3 entries$/)).toBeOnTheScreen();
});

test('the bars have a text equivalent that includes empty weeks', async () => {
  await renderStats();

  expect(
    await screen.findByLabelText(/Week of Jan 10: 0 entries\. Week of Jan 17: 3 entries$/),
  ).toBeOnTheScreen();
});

test('the pie has a text equivalent for each emotion', async () => {
  await renderStats();

  expect(await screen.findByLabelText('Calm: 67%, 2 entries')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sad: 33%, 1 entry')).toBeOnTheScreen();
});

test('twelve months add the year grid', async () => {
  await renderStats();

  await selectRange('12 months');

  expect(await screen.findAllByLabelText(/^\w+ 202[67]: /)).toHaveLength(12);
  expect(screen.getByLabelText('January 2027: 3 entries')).toBeOnTheScreen();
});

test.each([
  [0, 'A fresh start, up from none in the 30 days before.'],
  [1, "That's 2 more than in the 30 days before."],
  [3, 'Just as steady as the 30 days before.'],
  [9, 'It was 9 in the 30 days before.'],
])('the summary compares 3 entries with %i before', async (previousEntryCount, expectedText) => {
  await renderStats({ statsResponse: { ...STATS, previousEntryCount } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a top word opens a search for it', async () => {
  const { onNavigate } = await renderStats();

  await pressButton('walk, 2 times');

  expect(onNavigate).toHaveBeenCalledWith('JournalSearch', { query: 'walk' });
});

test('a failed request offers Retry and keeps the bars', async () => {
  await renderStats({ statsResponse: buildProblem(500, 'internal_error') });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Entries per week')).toBeOnTheScreen();
});

test('offline, a range that was never loaded keeps the bars and says what is missing', async () => {
  await renderStats();
  await screen.findByText('Top words');
  setServerReachable(false);

  await selectRange('12 weeks');

  expect(await screen.findByText("They appear when you're back online.")).toBeOnTheScreen();
  expect(screen.getByText('Entries per week')).toBeOnTheScreen();
});
