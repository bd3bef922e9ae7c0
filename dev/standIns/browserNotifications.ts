import type {
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
} from '../../src/platform/localNotifications';
import { createTapDispatcher } from '../../src/platform/tapDispatcher';
import { isSwitchOn } from './previewSwitches';

const PERMISSION_REQUESTED_KEY = 'notifications:permissionRequested';
const BANNER_DURATION_MS = 8000;
const MAX_TIMEOUT_MS = 2 ** 31 - 1;
const BANNER_STYLE = `
  position: fixed; top: 12px; right: 12px; z-index: 1000; width: 296px; padding: 12px 16px;
  border: 0; border-radius: 16px; background: #262633; color: #fff; cursor: pointer;
  font: 14px/20px system-ui; text-align: left; white-space: pre-line;`;

const { onTap, dispatchTap } = createTapDispatcher();
const reminderTimers = new Map<string, number>();
let currentBanner: HTMLElement | undefined;

function readPermission(): NotificationPermission {
  if (isSwitchOn('notificationsDenied')) {
    return 'denied';
  }
  return localStorage.getItem(PERMISSION_REQUESTED_KEY) ? 'granted' : 'undetermined';
}

function showBanner({ id, title, body, data }: Omit<LocalNotification, 'channel'>): void {
  if (readPermission() !== 'granted') {
    return;
  }
  const banner = document.createElement('button');
  banner.id = id;
  banner.dataset.testid = 'system-notification';
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = BANNER_STYLE;
  banner.onclick = () => {
    banner.remove();
    dispatchTap(data);
  };
  currentBanner?.remove();
  currentBanner = document.body.appendChild(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Shows each notification as a banner on the page. Reminders fire only while the page is open. */
export const browserNotifications: LocalNotifications = {
  onTap,
  getPermission: async () => readPermission(),
  display: async notification => showBanner(notification),
  dismiss: async id => document.getElementById(id)?.remove(),
  dismissAll: async () => currentBanner?.remove(),

  async requestPermission() {
    localStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return readPermission() === 'granted' ? 'granted' : 'denied';
  },

  async scheduleReminder(reminder) {
    window.clearTimeout(reminderTimers.get(reminder.id));
    // A longer delay overflows, and the timer would fire at once.
    const delayMs = Math.min(reminder.fireAt.getTime() - Date.now(), MAX_TIMEOUT_MS);
    reminderTimers.set(
      reminder.id,
      window.setTimeout(() => showBanner(reminder), delayMs),
    );
  },

  async cancelReminders() {
    reminderTimers.forEach(timer => window.clearTimeout(timer));
    reminderTimers.clear();
  },
};
