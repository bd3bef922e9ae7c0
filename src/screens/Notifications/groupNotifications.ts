import { parseISO } from 'date-fns/parseISO';

import type { Notification } from '../../services/api/generated';
import { toLocalDate, type LocalDate } from '../../utils/dates';

export interface SectionRow {
  notification: Notification;
  sectionTitle: string;
  isFirst: boolean;
  isLast: boolean;
}

/** Assigns `notifications`, newest first, to the Today and Earlier sections. */
export function groupNotifications(notifications: Notification[], today: LocalDate): SectionRow[] {
  const sectionTitles = notifications.map(({ createdAt }) =>
    toLocalDate(parseISO(createdAt)) >= today ? 'Today' : 'Earlier',
  );
  return sectionTitles.map((sectionTitle, index) => ({
    notification: notifications[index],
    sectionTitle,
    isFirst: sectionTitle !== sectionTitles[index - 1],
    isLast: sectionTitle !== sectionTitles[index + 1],
  }));
}
