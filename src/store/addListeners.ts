import { addChatListeners } from './chat/chatListeners';
import { addCommunityListeners } from './communities/communityListeners';
import { addReachabilityProbe } from './connectivityListeners';
import { addDraftListeners } from './journal/draftListeners';
import { addPageCacheListeners } from './persistence/pageCacheListeners';
import { addDismissalListeners } from './push/dismissalListeners';
import { addPermissionListeners } from './push/notificationPermission';
import { addSocketListener } from './realtime/socketThunks';
import { addReminderListener } from './reminder/reminderThunks';
import { addSessionListener } from './sessionThunks';
import { addHiddenContentListeners } from './social/hiddenContent';
import { addNotificationListeners } from './social/notificationCache';
import type { StartAppListening } from './types';

/** Registers every effect that reacts to actions. They are cancelled when the store stops. */
export function addListeners(startListening: StartAppListening): void {
  addChatListeners(startListening);
  addCommunityListeners(startListening);
  addDismissalListeners(startListening);
  addDraftListeners(startListening);
  addNotificationListeners(startListening);
  addPageCacheListeners(startListening);
  addHiddenContentListeners(startListening);
  addPermissionListeners(startListening);
  addReachabilityProbe(startListening);
  addReminderListener(startListening);
  addSessionListener(startListening);
  addSocketListener(startListening);
}
