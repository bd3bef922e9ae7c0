import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { useScreenReaderAnnouncement } from '../../../hooks/useScreenReaderAnnouncement';
import { useServices } from '../../../platform/ServicesProvider';

const FAILURE_MESSAGE = 'Suggestions unavailable, try again.';

/** The quota resets at midnight UTC, which is another time of day for most users. */
function formatQuotaResetTime(uses24HourClock: boolean): string {
  return format(new Date().setUTCHours(24, 0, 0, 0), uses24HourClock ? 'HH:mm' : 'h:mm a');
}

export function UnavailableBanner({
  isQuotaExhausted,
}: {
  isQuotaExhausted: boolean;
}): ReactElement {
  const { locale } = useServices();
  const message = isQuotaExhausted
    ? `${FAILURE_MESSAGE} You get more at ${formatQuotaResetTime(locale.uses24HourClock())}.`
    : FAILURE_MESSAGE;
  useScreenReaderAnnouncement(message);
  return <Banner variant="inset" icon="alert-circle-outline" message={message} />;
}
