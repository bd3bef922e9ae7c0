import type { ReactElement } from 'react';

import { useServices } from '../../platform/ServicesProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestNotificationPermission } from '../../store/push/notificationPermission';
import { selectNotificationPermission } from '../../store/push/pushSlice';
import { Banner } from './Banner';

interface NotificationPermissionBannerProps {
  /** One sentence on what happens without the permission. */
  consequence: string;
}

/** Says how to allow system notifications. Renders nothing once they are allowed. */
export function NotificationPermissionBanner({
  consequence,
}: NotificationPermissionBannerProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { systemSettings } = useServices();

  switch (useAppSelector(selectNotificationPermission)) {
    case 'granted':
      return null;
    case 'undetermined':
      return (
        <Banner
          variant="inset"
          tone="info"
          icon="bell-outline"
          message={consequence}
          action={{ label: 'Allow', onPress: () => dispatch(requestNotificationPermission()) }}
        />
      );
    case 'denied':
      return (
        <Banner
          variant="inset"
          icon="bell-off-outline"
          message={`${consequence} Allow notifications in your phone's settings.`}
          action={{ label: 'Open', onPress: () => systemSettings.open() }}
        />
      );
  }
}
