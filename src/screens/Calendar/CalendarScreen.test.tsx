import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildEntry } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { buildProblem, setServerReachable, stubApi } from '../../../test/stubApi';
import { buildVersion, stubJournal } from '../../../test/stubJournal';
import { autosaveUpdated } from '../../store/journal/autosavesSlice';
import { CalendarScreen } from './CalendarScreen';
import { listMonthWeeks } from './months';

/** Opens March 2020, whose one entry is too old to be among the recent ones. */
function renderOldMonth() {
  stubJournal([buildEntry({ date: '2020-03-10', items: ['An empty seat'] })]);
  stubApi({ 'GET /me/entries': { results: [] } });
  return renderScreen('Calendar', CalendarScreen, { params: { date: '2020-03-01' } });
}

async function swipeMonth(translationX: number) {
  await screen.findByRole('button', { name: /choose a month/ });
  await act(async () =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: 0 }, { translationX }]),
  );
}

test('a written day shows its entry, with Edit', async () => {
  const { onNavigate } = await renderOldMonth();

  await pressButton('March 10, 2020, written');
  await pressButton('Edit');

  expect(screen.getByText('An empty seat')).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith('EntryEditor', { date: '2020-03-10' });
});

test('an entry that fails to load is not shown as a missed day', async () => {
  await renderOldMonth();
  stubApi({ 'GET /me/entries/:date': buildProblem(503, 'unavailable') });

  await pressButton('March 10, 2020, written');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('offline, an entry that is not on the device opens on reconnect', async () => {
  const { services } = await renderOldMonth();
  await screen.findByText('March 2020');
  setServerReachable(false);
  act(() => services.network.setOnline(false));
  await pressButton('March 10, 2020, written');
  expect(await screen.findByText(/isn't stored on this phone/)).toBeOnTheScreen();

  setServerReachable(true);
  act(() => services.network.setOnline(true));

  expect(await screen.findByText('An empty seat')).toBeOnTheScreen();
});

test('a missed day can be written', async () => {
  const { onNavigate } = await renderOldMonth();

  await pressButton('March 9, 2020, no entry');
  await pressButton('Write about this day');

  expect(onNavigate).toHaveBeenCalledWith('EntryEditor', { date: '2020-03-09' });
});

test('a day with unsaved text offers to continue it', async () => {
  const { store } = await renderOldMonth();

  await act(async () =>
    store.dispatch(autosaveUpdated({ date: '2020-03-01', version: buildVersion() })),
  );

  expect(await screen.findByRole('button', { name: 'Continue writing' })).toBeOnTheScreen();
});

test.each([
  [-80, 'April 2020'],
  [80, 'February 2020'],
])('a swipe of %d pages to %s', async (translationX, expectedTitle) => {
  await renderOldMonth();

  await swipeMonth(translationX);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a swipe does not page past the current month', async () => {
  stubJournal();
  await renderScreen('Calendar', CalendarScreen);

  await swipeMonth(-80);

  expect(screen.getByRole('button', { name: /^Today, / })).toBeOnTheScreen();
});

test('Back to today selects today', async () => {
  await renderOldMonth();

  await pressButton('Back to today');

  expect(screen.getByRole('button', { name: /^Today, / })).toBeSelected();
});

test('the month picker jumps to another year', async () => {
  await renderOldMonth();

  await pressButton('March 2020, choose a month');
  await pressButton('Previous year');
  await pressButton(/^July 2019/);

  expect(screen.getByRole('button', { name: 'July 31, 2019, no entry' })).toBeOnTheScreen();
});

test('the month picker counts the written days', async () => {
  await renderOldMonth();

  await pressButton('March 2020, choose a month');

  expect(await screen.findByLabelText('March 2020, 1 day written')).toBeOnTheScreen();
});

test('the current month is the last', async () => {
  stubJournal();

  await renderScreen('Calendar', CalendarScreen);

  expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();
});

test.each([
  [0, '2020-03-01', 5],
  [1, '2020-02-24', 6],
] as const)(
  'with first weekday %d, the grid starts on %s',
  (weekday, expectedDate, expectedWeekCount) => {
    const weeks = listMonthWeeks('2020-03-01', weekday);

    expect(weeks[0][0]).toBe(expectedDate);
    expect(weeks).toHaveLength(expectedWeekCount);
  },
);
