import type { ReactElement } from 'react';

import type { Entry } from '../../services/api/generated';
import { addLocalDays, formatDayTitle, toLocalDate } from '../../utils/dates';
import { IconLabel } from '../IconLabel';

/** Names the date of an entry that was shared days later. Renders nothing for other entries. */
export function PastDateLabel({ entry }: { entry: Entry }): ReactElement | null {
  const sharedDate = toLocalDate(new Date(entry.sharedAt ?? entry.createdAt));
  // One day of difference can come from the author's time zone, or from writing after midnight.
  return addLocalDays(entry.date, 1) < sharedDate ? (
    <IconLabel
      icon="history"
      label={`From ${formatDayTitle(entry.date, toLocalDate(new Date()))}`}
    />
  ) : null;
}
