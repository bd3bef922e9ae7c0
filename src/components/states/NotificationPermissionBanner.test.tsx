import { act, screen } from '@testing-library/react-native';

import { emitAppState } from '../../../test/emitAppState';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressButton } from '../../../test/pressButton';
import { renderWithProviders } from '../../../test/render';
import type { NotificationPermission } from '../../platform/localNotifications';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';

async function renderBanner(permission: NotificationPermission) {
  const services = createFakeServices();
  services.notifications.permission = permission;
  await renderWithProviders(<NotificationPermissionBanner consequence="In-app only." />, {
    services,
  });
  return services;
}

test('an undetermined permission can be requested', async () => {
  const { notifications } = await renderBanner('undetermined');

  await pressButton('Allow');

  expect(notifications.permission).toBe('granted');
});

test("a denied permission leads to the system's settings", async () => {
  const { systemSettings } = await renderBanner('denied');

  await pressButton('Open');

  expect(systemSettings.open).toHaveBeenCalled();
});

test("the banner goes away on returning from the system's settings with the permission", async () => {
  const { notifications } = await renderBanner('denied');
  expect(screen.getByText(/In-app only/)).toBeOnTheScreen();

  notifications.permission = 'granted';
  await act(async () => emitAppState('active'));

  expect(screen.queryByText(/In-app only/)).toBeNull();
});
