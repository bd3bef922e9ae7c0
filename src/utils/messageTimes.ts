import { format } from 'date-fns/format';

import { parseLocalDate, toLocalDate, type LocalDate } from './dates';
import { formatRelativeDay } from './formatRelativeTime';

export interface ClockContext {
  today: LocalDate;
  uses24HourClock: boolean;
}

export function formatTime(instant: Date, { uses24HourClock }: ClockContext): string {
  return format(instant, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** Returns "Today, 7:58 PM" or "Jan 12, 9:05 AM". */
export function formatMessageTime(instant: Date, clock: ClockContext): string {
  return `${formatRelativeDay(instant, parseLocalDate(clock.today))}, ${formatTime(instant, clock)}`;
}

/** Returns "8:12 PM" for today, and otherwise "Yesterday", "Thursday" or "Jan 12". */
export function formatConversationTime(instant: Date, clock: ClockContext): string {
  const isToday = toLocalDate(instant) === clock.today;
  return isToday
    ? formatTime(instant, clock)
    : formatRelativeDay(instant, parseLocalDate(clock.today));
}
