import { sub } from 'date-fns/sub';

import { parseLocalDate, toLocalDate, type LocalDate } from '../../utils/dates';

const INTERVALS = [
  { title: 'One year ago', duration: { years: 1 } },
  { title: 'One month ago', duration: { months: 1 } },
  { title: 'One week ago', duration: { weeks: 1 } },
];

export interface Memory {
  title: string;
  date: LocalDate;
}

/** Returns the oldest written date that lies a year, a month or a week before `today`. */
export function findMemory(
  writtenDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): Memory | undefined {
  const candidates = INTERVALS.map(({ title, duration }) => ({
    title,
    date: toLocalDate(sub(parseLocalDate(today), duration)),
  }));
  return candidates.find(({ date }) => writtenDates.has(date));
}
