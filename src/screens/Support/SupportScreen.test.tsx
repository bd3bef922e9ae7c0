import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { SupportScreen } from './SupportScreen';

test('a helpline opens the dialer with its number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderScreen('Support', SupportScreen);

  await pressButton('UK and Ireland');

  expect(openUrl).toHaveBeenCalledWith('tel:116123');
});

test('a device that cannot call shows the number to dial', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler for scheme=tel'));
  await renderScreen('Support', SupportScreen);

  await pressButton('Australia');

  expect(await screen.findByText('Dial 13 11 14 from any phone.')).toBeOnTheScreen();
});
