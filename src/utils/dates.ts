import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { Weekday } from '../platform/locale';

/** A calendar date without a time zone, as `yyyy-MM-dd`. String order is date order. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone, where `new Date(date)` would use UTC. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** `pattern` is a date-fns format string. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseLocalDate(date), pattern);
}

function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** Returns "Thursday, January 21", or "January 21, 2025" outside the year of `today`. */
export function formatDayTitle(date: LocalDate, today: LocalDate): string {
  return formatLocalDate(date, isSameYear(date, today) ? 'EEEE, MMMM d' : 'MMMM d, yyyy');
}

/** Returns "Thu, Jan 21", or "Jan 21, 2025" outside the year of `today`. */
export function formatShortDayTitle(date: LocalDate, today: LocalDate): string {
  return formatLocalDate(date, isSameYear(date, today) ? 'EEE, MMM d' : 'MMM d, yyyy');
}

export function getWeekStart(date: LocalDate, firstDayOfWeek: Weekday): LocalDate {
  return toLocalDate(startOfWeek(parseLocalDate(date), { weekStartsOn: firstDayOfWeek }));
}

export function listWeekDates(date: LocalDate, firstDayOfWeek: Weekday): LocalDate[] {
  const weekStart = getWeekStart(date, firstDayOfWeek);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addLocalDays(weekStart, index));
}
