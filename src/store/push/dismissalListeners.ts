import { notificationsApi } from '../../services/api/notificationsApi';
import { serverEvents } from '../realtime/socketSlice';
import type { StartAppListening } from '../types';

/** Removes the system notifications of what the user has read in the app. */
export function addDismissalListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: serverEvents['chat:unread'],
    effect: async ({ payload: { chatId, unreadCount } }, { extra }) => {
      if (unreadCount === 0) {
        await extra.services.notifications.dismiss(chatId);
      }
    },
  });
  startListening({
    matcher: notificationsApi.endpoints.markNotificationsRead.matchFulfilled,
    effect: async ({ meta }, { extra }) => {
      const { notifications } = extra.services;
      const { ids } = meta.arg.originalArgs.markNotificationsReadRequest;
      await (ids
        ? Promise.all(ids.map(id => notifications.dismiss(id)))
        : notifications.dismissAll());
    },
  });
}
