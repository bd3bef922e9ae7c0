import { screen, userEvent } from '@testing-library/react-native';

import { dependencies } from '../../../package.json';
import { renderScreen } from '../../../test/render';
import notices from '../../assets/licenses/notices.generated.json';
import { LicensesScreen } from './LicensesScreen';

test('every dependency of the app is credited', () => {
  expect(notices.libraries.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

test('a row opens its license', async () => {
  await renderScreen('Licenses', LicensesScreen);

  await userEvent.press(screen.getByRole('button', { name: 'Twemoji' }));

  expect(await screen.findByText(/Creative Commons Attribution 4.0/)).toBeOnTheScreen();
});
