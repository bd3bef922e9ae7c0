import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useGetBadgesQuery } from '../services/api/generated';
import { IconButton } from './IconButton';

/** The bell of a tab header, with the unread count. */
export function NotificationsButton(): ReactElement {
  const navigation = useNavigation();
  const { data: badges } = useGetBadgesQuery();
  return (
    <IconButton
      icon="bell-outline"
      label="Notifications"
      badgeCount={badges?.unreadNotificationCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
