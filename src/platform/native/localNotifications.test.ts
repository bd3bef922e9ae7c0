import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';

import type { LocalNotification } from '../localNotifications';
import { createLocalNotifications } from './localNotifications';

const library = jest.mocked(notifee);

const notification: LocalNotification = {
  id: 'first',
  channel: 'messages',
  title: 'Maya',
  body: 'Sent you a message',
  data: { targetId: 'chat' },
};

function emitEvent(type: EventType, registration = library.onForegroundEvent) {
  registration.mock.lastCall?.[0]({ type, detail: { notification } });
}

function subscribeToTaps(notifications = createLocalNotifications()) {
  const listener = jest.fn();
  return { notifications, listener, unsubscribe: notifications.onTap(listener) };
}

async function startFromTapOnAndroid() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const initialNotification = Promise.resolve({ notification, pressAction: { id: 'default' } });
  library.getInitialNotification.mockReturnValueOnce(initialNotification);
  const notifications = createLocalNotifications();
  await initialNotification;
  return notifications;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('permission', () => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
  ] as const)("maps the library's %s to %s", async (status, expectedPermission) => {
    jest.mocked(checkNotifications).mockResolvedValueOnce({ status, settings: {} });

    await expect(createLocalNotifications().getPermission()).resolves.toBe(expectedPermission);
  });

  test('is denied when the user dismisses the dialog', async () => {
    jest.mocked(requestNotifications).mockResolvedValueOnce({ status: 'denied', settings: {} });

    await expect(createLocalNotifications().requestPermission()).resolves.toBe('denied');
  });
});

describe('display', () => {
  test('creates the channel and makes a tap open the app', async () => {
    await createLocalNotifications().display(notification);

    expect(library.createChannel.mock.lastCall?.[0].id).toBe('messages');
    expect(library.displayNotification.mock.lastCall?.[0]).toMatchObject({
      id: 'first',
      data: { targetId: 'chat' },
      android: { channelId: 'messages', pressAction: { id: 'default' } },
    });
  });

  test.each([
    ['android', '&lt;b>Jo &amp; Al'],
    ['ios', '<b>Jo & Al'],
  ] as const)('shows markup in a name as text on %s', async (os, expectedTitle) => {
    jest.replaceProperty(Platform, 'OS', os);

    await createLocalNotifications().display({ ...notification, title: '<b>Jo & Al' });

    expect(library.displayNotification.mock.lastCall?.[0].title).toBe(expectedTitle);
  });
});

describe('a tap', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)('arrives through %s', name => {
    const { listener } = subscribeToTaps();

    emitEvent(EventType.PRESS, library[name] as typeof library.onForegroundEvent);

    expect(listener.mock.calls).toEqual([[{ targetId: 'chat' }]]);
  });

  test('is not reported for a dismissal', () => {
    const { listener } = subscribeToTaps();

    emitEvent(EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('that started the app reaches only the first listener', async () => {
    const first = subscribeToTaps(await startFromTapOnAndroid());
    first.unsubscribe();
    const second = subscribeToTaps(first.notifications);

    expect(first.listener.mock.calls).toEqual([[{ targetId: 'chat' }]]);
    expect(second.listener).not.toHaveBeenCalled();
  });

  test('that Android reports twice is delivered once', async () => {
    const { listener } = subscribeToTaps(await startFromTapOnAndroid());

    emitEvent(EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is delivered again after its id is displayed again', async () => {
    const { notifications, listener } = subscribeToTaps();
    emitEvent(EventType.PRESS);

    await notifications.display(notification);
    emitEvent(EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe('a reminder', () => {
  test('is scheduled with an inexact alarm', async () => {
    const fireAt = new Date(2040, 2, 5, 21, 0);

    await createLocalNotifications().scheduleReminder({ ...notification, fireAt });

    expect(library.createTriggerNotification.mock.lastCall).toMatchObject([
      { android: { channelId: 'reminders' } },
      { timestamp: fireAt.getTime(), alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
    ]);
  });

  test('is cancelled without dismissing displayed notifications', async () => {
    await createLocalNotifications().cancelReminders();

    expect(library.cancelTriggerNotifications).toHaveBeenCalledWith();
    expect(library.cancelDisplayedNotifications).not.toHaveBeenCalled();
  });
});

test('dismiss removes only the displayed notification with that id', async () => {
  await createLocalNotifications().dismiss('first');

  expect(library.cancelDisplayedNotification.mock.calls).toEqual([['first']]);
});
