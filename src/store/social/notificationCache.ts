import {
  generatedApi,
  type addTagTypes,
  type Notification,
  type NotificationPrefs,
  type NotificationType,
} from '../../services/api/generated';
import type { AppThunk } from '../types';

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

export function applyNotification({ type }: Notification): AppThunk {
  return dispatch => {
    dispatch(generatedApi.util.invalidateTags(['badges', 'notifications', ...STALE_TAGS[type]]));
  };
}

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
