import {
  generatedApi,
  type addTagTypes,
  type NotificationPrefs,
  type NotificationType,
} from '../../services/api/generated';
import { serverEvents } from '../realtime/socketSlice';
import type { AppThunk, StartAppListening } from '../types';

/** The data that the event behind each type of notification has changed. */
const STALE_TAGS: Record<NotificationType, (typeof addTagTypes)[number][]> = {
  follow: ['follows', 'users'],
  request: ['follows'],
  like: ['entries', 'journal', 'likes'],
  comment: ['comments', 'entries', 'journal'],
  message: [],
  community: ['communities', 'members'],
  news: [],
};

export function cacheNotificationPrefs(prefs: NotificationPrefs): AppThunk {
  return dispatch => {
    dispatch(
      // Responses and socket events can arrive out of order.
      generatedApi.util.updateQueryData('getNotificationPrefs', undefined, cachedPrefs =>
        Date.parse(prefs.updatedAt) < Date.parse(cachedPrefs.updatedAt) ? cachedPrefs : prefs,
      ),
    );
  };
}

export function addNotificationListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: serverEvents['notification:new'],
    effect: ({ payload: { type } }, { dispatch }) => {
      dispatch(generatedApi.util.invalidateTags(['badges', 'notifications', ...STALE_TAGS[type]]));
    },
  });
  startListening({
    actionCreator: serverEvents['prefs:updated'],
    effect: ({ payload: prefs }, { dispatch }) => dispatch(cacheNotificationPrefs(prefs)),
  });
}
