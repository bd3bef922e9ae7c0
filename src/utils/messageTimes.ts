import { format } from 'date-fns/format';

import { addLocalDays, DAYS_PER_WEEK, toLocalDate, type LocalDate } from './dates';

export interface ClockContext {
  today: LocalDate;
  uses24HourClock: boolean;
}

function formatDay(instant: Date, today: LocalDate): string {
  const date = toLocalDate(instant);
  if (date === today) {
    return 'Today';
  }
  if (date === addLocalDays(today, -1)) {
    return 'Yesterday';
  }
  if (date > addLocalDays(today, -DAYS_PER_WEEK)) {
    return format(instant, 'EEEE');
  }
  return format(instant, today.startsWith(format(instant, 'yyyy')) ? 'MMM d' : 'MMM d, yyyy');
}

export function formatTime(instant: Date, { uses24HourClock }: ClockContext): string {
  return format(instant, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** Returns "Today, 7:58 PM" or "Jan 12, 9:05 AM". */
export function formatMessageTime(instant: Date, clock: ClockContext): string {
  return `${formatDay(instant, clock.today)}, ${formatTime(instant, clock)}`;
}

/** Returns "8:12 PM" for today, and otherwise "Yesterday", "Thursday" or "Jan 12". */
export function formatConversationTime(instant: Date, clock: ClockContext): string {
  const isToday = toLocalDate(instant) === clock.today;
  return isToday ? formatTime(instant, clock) : formatDay(instant, clock.today);
}
