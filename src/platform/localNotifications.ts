import type { Unsubscribe } from './subscription';

/** `undetermined` means that `requestPermission` may still show the system's dialog. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** On Android, each channel has its own switch in the system's Settings. */
export type NotificationChannel = 'messages' | 'activity' | 'reminders';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Handed to the `onTap` listener. */
  data: NotificationData;
}

export interface Reminder extends Omit<LocalNotification, 'channel'> {
  /** Must be in the future. */
  fireAt: Date;
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Shows nothing without permission. */
  display(notification: LocalNotification): Promise<void>;
  /** Removes the displayed notification with this id, if there is one. */
  dismiss(id: string): Promise<void>;
  /** Removes displayed notifications. Scheduled reminders stay. */
  dismissAll(): Promise<void>;
  /**
   * Sets the one tap listener. The last tap made while there was none, such as the tap that
   * started the app, is delivered to it once.
   */
  onTap(listener: (data: NotificationData) => void): Unsubscribe;
  /** Fires once, also if the app is closed. The system keeps at most 50 reminders. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  /** Cancels every reminder that has not fired. */
  cancelReminders(): Promise<void>;
}
