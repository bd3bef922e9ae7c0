import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { renderWithProviders } from '../../../test/render';
import type { AuthenticationResult } from '../../platform/deviceAuthentication';
import { selectIsLocked } from '../../store/appLockSlice';
import { AppLockRow } from './AppLockRow';

async function pressSwitch(result: AuthenticationResult) {
  const device = await renderWithProviders(<AppLockRow />);
  device.services.deviceAuthentication.authenticate.mockResolvedValue(result);
  await act(async () => {
    fireEvent.press(screen.getByRole('switch'));
  });
  return device;
}

test('turning the lock on leaves the app unlocked', async () => {
  const { store } = await pressSwitch('authenticated');

  expect(screen.getByRole('switch')).toBeChecked();
  expect(selectIsLocked(store.getState())).toBe(false);
});

test.each(['cancelled', 'failed'] as const)('a %s prompt leaves the lock off', async result => {
  await pressSwitch(result);

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test("a phone without a passcode leads to the system's settings", async () => {
  const { services } = await pressSwitch('unavailable');

  await pressButton('Open Settings');

  expect(services.systemSettings.open).toHaveBeenCalled();
  expect(screen.getByRole('switch')).not.toBeChecked();
});
