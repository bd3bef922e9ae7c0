import type {
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
  Reminder,
} from '../../src/platform/localNotifications';
import { createTapDispatcher } from '../../src/platform/tapDispatcher';

export class FakeNotifications implements LocalNotifications {
  permission: NotificationPermission = 'undetermined';
  /** What the user chooses in the system's permission dialog. */
  permissionAnswer: 'granted' | 'denied' = 'granted';
  /** Every notification shown and not dismissed, including repeats of an id. */
  displayed: LocalNotification[] = [];
  reminders: Reminder[] = [];

  private readonly tapDispatcher = createTapDispatcher();
  readonly onTap = this.tapDispatcher.onTap;
  readonly dispatchTap = this.tapDispatcher.dispatchTap;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = this.permissionAnswer;
    }
    return this.permission;
  }

  async display(notification: LocalNotification) {
    if (this.permission === 'granted') {
      this.displayed.push(notification);
    }
  }

  async dismiss(id: string) {
    this.displayed = this.displayed.filter(notification => notification.id !== id);
  }

  async dismissAll() {
    this.displayed = [];
  }

  async scheduleReminder(reminder: Reminder) {
    if (reminder.fireAt.getTime() <= Date.now()) {
      throw new Error(`fireAt=${reminder.fireAt.toISOString()} is not in the future`);
    }
    this.reminders = [...this.reminders.filter(({ id }) => id !== reminder.id), reminder];
  }

  async cancelReminders() {
    this.reminders = [];
  }
}
