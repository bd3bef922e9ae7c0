import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';

import { DAYS_PER_WEEK } from './dates';

/** Shortly after midnight, "2h" says more than "Yesterday". */
const MAX_HOURS_ACROSS_MIDNIGHT = 6;

/** Returns "Jan 15", or "Jan 15, 2025" outside the year of `now`. */
export function formatMonthDay(date: Date, now: Date): string {
  return format(date, date.getFullYear() === now.getFullYear() ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns "Today", "Yesterday", a weekday of the last week, or a date. */
export function formatRelativeDay(date: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 1) {
    return dayCount === 1 ? 'Yesterday' : 'Today';
  }
  return dayCount < DAYS_PER_WEEK ? format(date, 'EEEE') : formatMonthDay(date, now);
}

/** Returns "Just now", "12m", "2h", "Yesterday", "Thursday" or a date, for an RFC 3339 timestamp. */
export function formatRelativeTime(timestamp: string, now: Date): string {
  const time = parseISO(timestamp);
  const minuteCount = differenceInMinutes(now, time);
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount < 1) {
    return minuteCount < 1 ? 'Just now' : `${minuteCount}m`;
  }
  if (isSameDay(time, now) || hourCount <= MAX_HOURS_ACROSS_MIDNIGHT) {
    return `${hourCount}h`;
  }
  return formatRelativeDay(time, now);
}
