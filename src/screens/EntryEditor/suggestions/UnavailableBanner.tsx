import type { ReactElement } from 'react';

import { Banner } from '../../../components/states/Banner';
import { useClockContext } from '../../../hooks/useClockContext';
import { useScreenReaderAnnouncement } from '../../../hooks/useScreenReaderAnnouncement';
import { formatTime, type ClockContext } from '../../../utils/messageTimes';

const FAILURE_MESSAGE = 'Suggestions unavailable, try again.';

/** The quota resets at midnight UTC, which is another time of day for most users. */
function formatQuotaResetTime(clock: ClockContext): string {
  return formatTime(new Date(new Date().setUTCHours(24, 0, 0, 0)), clock);
}

export function UnavailableBanner({
  isQuotaExhausted,
}: {
  isQuotaExhausted: boolean;
}): ReactElement {
  const clock = useClockContext();
  const message = isQuotaExhausted
    ? `${FAILURE_MESSAGE} You get more at ${formatQuotaResetTime(clock)}.`
    : FAILURE_MESSAGE;
  useScreenReaderAnnouncement(message);
  return <Banner variant="inset" icon="alert-circle-outline" message={message} />;
}
