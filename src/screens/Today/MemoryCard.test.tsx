import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildEntry } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderWithProviders } from '../../../test/render';
import { getPastDate, stubJournal } from '../../../test/stubJournal';
import { MemoriesRow } from '../Settings/MemoriesRow';
import { findMemory } from './findMemory';
import { TodayScreen } from './TodayScreen';

test.each([
  [['2026-01-23', '2026-12-23', '2027-01-16'], 'One year ago'],
  [['2026-12-23', '2027-01-16'], 'One month ago'],
  [['2027-01-16'], 'One week ago'],
  [['2027-01-15', '2027-01-22'], undefined],
])('on 2027-01-23, the memory among %j is %s', (dates, expectedTitle) => {
  expect(findMemory(new Set(dates), '2027-01-23')?.title).toBe(expectedTitle);
});

test('a leap day recalls February 28', () => {
  expect(findMemory(new Set(['2027-02-28']), '2028-02-29')?.title).toBe('One year ago');
});

function renderTodayWithSwitch() {
  stubJournal([buildEntry({ date: getPastDate(7), items: ['The first snow'] })]);
  return renderWithProviders(
    <>
      <TodayScreen />
      <MemoriesRow />
    </>,
  );
}

test('the card opens its entry', async () => {
  const { onNavigate } = await renderTodayWithSwitch();

  await pressButton(/The first snow/);

  expect(onNavigate).toHaveBeenCalledWith('Calendar', { date: getPastDate(7) });
});

test('the switch hides the card', async () => {
  await renderTodayWithSwitch();
  await screen.findByText('One week ago');

  await fireEventAsync.press(screen.getByRole('switch', { name: 'Memories' }));

  expect(screen.queryByText('One week ago')).toBeNull();
});
