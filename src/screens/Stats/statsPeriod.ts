import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';

import type { Weekday } from '../../platform/locale';
import {
  addLocalDays,
  DAYS_PER_WEEK,
  getWeekStart,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../../utils/dates';

export type StatsRange = 'days' | 'weeks' | 'months';

export const RANGE_LABELS: Record<StatsRange, string> = {
  days: '30 days',
  weeks: '12 weeks',
  months: '12 months',
};

/** Both ends are inclusive. */
export interface Period {
  from: LocalDate;
  to: LocalDate;
}

export interface WeekCount {
  /** The week's first date inside the period. */
  startDate: LocalDate;
  entryCount: number;
}

/** The period ends today. The current week or month counts as the twelfth. */
export function computePeriod(
  range: StatsRange,
  today: LocalDate,
  firstDayOfWeek: Weekday,
): Period {
  const startDates: Record<StatsRange, LocalDate> = {
    days: addLocalDays(today, -29),
    weeks: addLocalDays(getWeekStart(today, firstDayOfWeek), -11 * DAYS_PER_WEEK),
    months: toLocalDate(startOfMonth(subMonths(parseLocalDate(today), 11))),
  };
  return { from: startDates[range], to: today };
}

export function filterByPeriod(dates: LocalDate[], { from, to }: Period): LocalDate[] {
  return dates.filter(date => from <= date && date <= to);
}

/** Returns every week that overlaps `period`, oldest first. `entryDates` must lie inside it. */
export function countEntriesByWeek(
  entryDates: LocalDate[],
  period: Period,
  firstDayOfWeek: Weekday,
): WeekCount[] {
  const interval = { start: parseLocalDate(period.from), end: parseLocalDate(period.to) };
  const weekStarts = eachWeekOfInterval(interval, { weekStartsOn: firstDayOfWeek }).map(
    toLocalDate,
  );
  return weekStarts.map((weekStart, index) => {
    const week = { from: weekStart, to: addLocalDays(weekStart, DAYS_PER_WEEK - 1) };
    return {
      startDate: index === 0 ? period.from : weekStart,
      entryCount: filterByPeriod(entryDates, week).length,
    };
  });
}
