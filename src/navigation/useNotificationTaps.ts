import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import type { NotificationData } from '../platform/localNotifications';
import { useServices } from '../platform/ServicesProvider';
import type { NotificationAction } from '../services/api/generated';
import { useMarkNotificationsReadMutation } from '../services/api/notificationsApi';
import { selectIsLocked } from '../store/appLockSlice';
import { useAppSelector } from '../store/hooks';
import { isCurrentRoute } from './currentRoute';
import { getNotificationRoute } from './getNotificationRoute';
import { navigationRef } from './navigationRef';

function openTarget({ reminderDate, action, targetId }: NotificationData): void {
  // A reminder opens its own date, also when it is tapped after midnight.
  const { name, params } = reminderDate
    ? { name: 'EntryEditor' as const, params: { date: reminderDate } }
    : getNotificationRoute({ action: action as NotificationAction, targetId });
  if (!isCurrentRoute(name, params)) {
    // `navigate` would reuse an open screen of the same name, along with its typed text.
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

/** Opens a tapped system notification and marks it read. While the app is locked, the tap waits. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const isLocked = useAppSelector(selectIsLocked);
  const [markRead] = useMarkNotificationsReadMutation();

  useEffect(() => {
    function handleTap(data: NotificationData): void {
      openTarget(data);
      if (data.notificationId) {
        void markRead({ markNotificationsReadRequest: { ids: [data.notificationId] } });
      }
    }
    return isLocked ? undefined : notifications.onTap(handleTap);
  }, [isLocked, markRead, notifications]);
}
