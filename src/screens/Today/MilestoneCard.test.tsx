import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../../test/builders';
import { renderScreen } from '../../../test/render';
import { getPastDate, stubJournal } from '../../../test/stubJournal';
import { TodayScreen } from './TodayScreen';

async function renderStreak(dayCount: number, daysSinceLastEntry = 0) {
  stubJournal(
    Array.from({ length: dayCount }, (_, index) =>
      buildEntry({ date: getPastDate(daysSinceLastEntry + index) }),
    ),
  );
  await renderScreen('Today', TodayScreen);
  await screen.findByText(`${dayCount}-day streak`);
}

test.each([
  [7, 'A whole week'],
  [30, 'A month of good things'],
  [100, 'One hundred days'],
  [365, 'A year of gratitude'],
])('a streak of %i is celebrated', async (dayCount, expectedTitle) => {
  await renderStreak(dayCount);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test.each([6, 8])('a streak of %i is no milestone', async dayCount => {
  await renderStreak(dayCount);

  expect(screen.queryByText('A whole week')).toBeNull();
});

test('a milestone is gone on the next day', async () => {
  await renderStreak(7, 1);

  expect(screen.queryByText('A whole week')).toBeNull();
});
