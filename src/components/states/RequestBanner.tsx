import type { ReactElement } from 'react';

import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import { getErrorMessage } from '../../services/api/errorMessages';
import { Banner } from './Banner';
import { OfflineBanner } from './OfflineBanner';

interface RequestBannerProps {
  error: unknown;
  offlineMessage: string;
}

/** Goes directly under a form's header, and says why its request failed or cannot be sent. */
export function RequestBanner({ error, offlineMessage }: RequestBannerProps): ReactElement {
  const message = error ? getErrorMessage(error) : undefined;
  useScreenReaderAnnouncement(message);
  return message ? (
    <Banner icon="alert-circle-outline" message={message} />
  ) : (
    <OfflineBanner message={offlineMessage} />
  );
}
