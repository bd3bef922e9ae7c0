import { BackHandler, Platform } from 'react-native';

import { renderWithProviders } from '../../../test/render';
import { LockScreen } from './LockScreen';

test('Android Back leaves the app and does not reach the covered screens', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await renderWithProviders(<LockScreen />);
  const [, handleBack] = addListener.mock.calls[0];

  const isHandled = (handleBack as () => boolean)();

  expect(isHandled).toBe(true);
  expect(exitApp).toHaveBeenCalled();
});
