import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectSocketStatus } from '../../store/realtime/socketSlice';
import { Banner } from '../states/Banner';
import { OfflineBanner } from '../states/OfflineBanner';

/** Goes directly under a header, and renders nothing while messages can arrive. */
export function ConnectionBanner({ offlineMessage }: { offlineMessage?: string }): ReactElement {
  return useAppSelector(selectSocketStatus) === 'interrupted' ? (
    <Banner icon="sync" message="Reconnecting…" />
  ) : (
    <OfflineBanner message={offlineMessage} />
  );
}
