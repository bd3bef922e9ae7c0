import type { ReactElement } from 'react';

import { useIsOffline } from '../../hooks/useIsOffline';
import { Banner } from './Banner';

/** Goes directly under a header, and renders nothing while online. */
export function OfflineBanner({
  message = 'Offline. This may be out of date.',
}: {
  message?: string;
}): ReactElement | null {
  return useIsOffline() ? <Banner icon="wifi-off" message={message} /> : null;
}
