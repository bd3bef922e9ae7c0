import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPushMessage } from '../../test/buildPushMessage';
import { emitAppState } from '../../test/emitAppState';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { renderApp } from '../../test/renderApp';
import { getPastDate, stubJournal } from '../../test/stubJournal';
import type { NotificationData } from '../platform/localNotifications';
import { listReminders } from '../store/reminder/listReminders';
import { parseLocalDate } from '../utils/dates';
import { navigationRef } from './navigationRef';

const CHAT_TARGET = { action: 'messaged', targetId: 'chat-1' } as const;

async function startAppByTap(data: NotificationData) {
  stubJournal();
  const services = createFakeServices();
  services.notifications.permission = 'granted';
  services.notifications.dispatchTap(data);
  await renderApp({ services });
  await screen.findByRole('button', { name: /^(Back|Close)$/ });
  return services;
}

test('a tap that starts the app opens its target', async () => {
  await startAppByTap({ action: 'liked', targetId: 'entry-1' });

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'PostDetail',
    params: { entryId: 'entry-1' },
  });
});

test("yesterday's reminder opens yesterday's entry", async () => {
  const date = getPastDate(1);
  const [reminder] = listReminders({ hour: 23, minute: 50 }, new Set(), parseLocalDate(date));

  await startAppByTap(reminder.data);

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'EntryEditor', params: { date } });
});

test('a tap for another chat opens it above the current one', async () => {
  const { notifications } = await startAppByTap(CHAT_TARGET);

  await act(async () => notifications.dispatchTap({ ...CHAT_TARGET, targetId: 'chat-2' }));

  expect(navigationRef.getRootState()?.routes).toMatchObject([
    { name: 'Tabs' },
    { params: { chatId: 'chat-1' } },
    { params: { chatId: 'chat-2' } },
  ]);
});

test('a tap for the current screen does not open it twice', async () => {
  const { notifications } = await startAppByTap(CHAT_TARGET);

  await act(async () => notifications.dispatchTap(CHAT_TARGET));

  expect(navigationRef.getRootState()?.routes).toHaveLength(2);
});

test('the open chat gets a notification only while the app is in the background', async () => {
  const { notifications, pushGateway } = await startAppByTap(CHAT_TARGET);

  await act(async () => {
    pushGateway.emitMessage(buildPushMessage({ ...CHAT_TARGET, notificationId: 'foreground' }));
    emitAppState('background');
    pushGateway.emitMessage(buildPushMessage({ ...CHAT_TARGET, notificationId: 'background' }));
  });

  await waitFor(() =>
    expect(notifications.displayed).toMatchObject([{ data: { notificationId: 'background' } }]),
  );
});
