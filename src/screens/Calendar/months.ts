import { addMonths } from 'date-fns/addMonths';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';

import type { Weekday } from '../../platform/locale';
import {
  addLocalDays,
  DAYS_PER_WEEK,
  listWeekDates,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../../utils/dates';

/** A month is represented by its first date. */
export function getMonth(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function addLocalMonths(month: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(month), monthCount));
}

/** Returns the full weeks that cover `month`, including days of its neighbors. */
export function listMonthWeeks(month: LocalDate, firstDayOfWeek: Weekday): LocalDate[][] {
  const weekCount = getWeeksInMonth(parseLocalDate(month), { weekStartsOn: firstDayOfWeek });
  return Array.from({ length: weekCount }, (_, index) =>
    listWeekDates(addLocalDays(month, index * DAYS_PER_WEEK), firstDayOfWeek),
  );
}
