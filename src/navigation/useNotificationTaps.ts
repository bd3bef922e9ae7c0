import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import type { NotificationData } from '../platform/localNotifications';
import { useServices } from '../platform/ServicesProvider';
import type { NotificationAction } from '../services/api/generated';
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

/** Opens the target of a tapped system notification. While the app is locked, the tap waits. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const isLocked = useAppSelector(selectIsLocked);
  useEffect(
    () => (isLocked ? undefined : notifications.onTap(openTarget)),
    [isLocked, notifications],
  );
}
