import type { LocalNotifications, NotificationData } from './localNotifications';

interface TapDispatcher extends Pick<LocalNotifications, 'onTap'> {
  dispatchTap(data: NotificationData): void;
}

/** Implements `LocalNotifications.onTap`: buffers the last tap until there is a listener. */
export function createTapDispatcher(): TapDispatcher {
  let currentListener: ((data: NotificationData) => void) | null = null;
  let pendingTap: NotificationData | null = null;

  function dispatchTap(data: NotificationData): void {
    pendingTap = currentListener ? null : data;
    currentListener?.(data);
  }

  return {
    dispatchTap,
    onTap(listener) {
      currentListener = listener;
      if (pendingTap) {
        dispatchTap(pendingTap);
      }
      return () => {
        if (currentListener === listener) {
          currentListener = null;
        }
      };
    },
  };
}
