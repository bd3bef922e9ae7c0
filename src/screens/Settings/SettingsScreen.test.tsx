import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders';
import { renderScreen } from '../../../test/render';
import { stubApi } from '../../../test/stubApi';
import { SettingsScreen } from './SettingsScreen';

test('a privacy setting that another device changed shows on opening', async () => {
  stubApi({ 'GET /me': buildUser({ isPrivate: true }) });

  await renderScreen('Settings', SettingsScreen, { user: buildUser({ isPrivate: false }) });

  const options = { name: 'Private account', checked: true };
  expect(await screen.findByRole('switch', options)).toBeOnTheScreen();
});
