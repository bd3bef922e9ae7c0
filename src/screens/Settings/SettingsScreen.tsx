import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { NotificationPermissionBanner } from '../../components/states/NotificationPermissionBanner';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useGetMeQuery } from '../../services/api/generated';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { JournalSection } from './JournalSection';
import { NotificationsSection } from './NotificationsSection';
import { PrivacySection } from './PrivacySection';

export function SettingsScreen(): ReactElement {
  // Another device may have changed the privacy settings, which no event announces.
  useGetMeQuery();
  return (
    <Screen>
      <StackHeader title="Settings" />
      <OfflineBanner message="Offline. Some settings need a connection." />
      <ScreenScrollView>
        <NotificationsSection />
        <NotificationPermissionBanner consequence="Phone alerts are off, so these only show in the app." />
        <PrivacySection />
        <JournalSection />
        <AppearanceSection />
        <AccountSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
