import { formatDayTitle, type LocalDate } from '../../utils/dates';

/** The accessible name of a day in the calendar and in the week strip. */
export function formatDayLabel(date: LocalDate, today: LocalDate, isWritten: boolean): string {
  const title = formatDayTitle(date, today);
  return `${date === today ? `Today, ${title}` : title}, ${isWritten ? 'written' : 'no entry'}`;
}
