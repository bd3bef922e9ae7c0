import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications, RESULTS } from 'react-native-permissions';

import type {
  LocalNotification,
  LocalNotifications,
  NotificationChannel,
  NotificationData,
} from '../localNotifications';
import { createTapDispatcher } from '../tapDispatcher';

const CHANNELS: Record<NotificationChannel, Omit<AndroidChannel, 'id'>> = {
  messages: { name: 'Messages', importance: AndroidImportance.HIGH },
  activity: { name: 'Friends and communities', importance: AndroidImportance.DEFAULT },
  reminders: { name: 'Daily reminder', importance: AndroidImportance.DEFAULT },
};

/** Call it while the bundle loads: notifee needs its background handler before any event. */
export function createLocalNotifications(): LocalNotifications {
  const { onTap, dispatchTap } = createTapDispatcher();
  // Android reports the tap that starts the app twice: as an event and as the initial notification.
  const tappedIds = new Set<string>();

  function handleTap(notification: Notification | undefined): void {
    if (notification?.id && !tappedIds.has(notification.id)) {
      tappedIds.add(notification.id);
      dispatchTap((notification.data ?? {}) as NotificationData);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  async function prepareNotification(notification: LocalNotification): Promise<Notification> {
    const { id, channel, title, body, data } = notification;
    tappedIds.delete(id);
    await notifee.createChannel({ id: channel, sound: 'default', ...CHANNELS[channel] });
    return {
      id,
      title: escapeMarkup(title),
      body: escapeMarkup(body),
      data,
      // Without a press action, a tap does not open the app.
      android: { channelId: channel, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: 'default', threadId: channel },
    };
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => handleTap(initial?.notification));
  }

  return {
    onTap,
    dismiss: id => notifee.cancelDisplayedNotification(id),
    dismissAll: () => notifee.cancelDisplayedNotifications(),
    cancelReminders: () => notifee.cancelTriggerNotifications(),

    async getPermission() {
      const { status } = await checkNotifications();
      if (status === RESULTS.GRANTED) {
        return 'granted';
      }
      // The library's DENIED means "can be requested". A refusal is BLOCKED.
      return status === RESULTS.DENIED ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const { status } = await requestNotifications(['alert', 'sound']);
      return status === RESULTS.GRANTED ? 'granted' : 'denied';
    },

    async display(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },

    async scheduleReminder({ fireAt, ...content }) {
      const notification = await prepareNotification({ ...content, channel: 'reminders' });
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt.getTime(),
        // An inexact alarm fires in Doze and needs no exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
  };
}

/** On Android, notifee parses titles and bodies as HTML, and they contain users' names. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}
