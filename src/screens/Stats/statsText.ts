import { RANGE_LABELS, type StatsRange } from './statsPeriod';

export function formatEntryCount(entryCount: number): string {
  return `${entryCount} ${entryCount === 1 ? 'entry' : 'entries'}`;
}

export interface Trend {
  entryCount: number;
  previousEntryCount: number;
  range: StatsRange;
}

/** Compares a period with the previous one. It never scolds a decrease. */
export function describeTrend({ entryCount, previousEntryCount, range }: Trend): string {
  const previousPeriod = `the ${RANGE_LABELS[range]} before`;
  if (previousEntryCount === 0) {
    return `A fresh start, up from none in ${previousPeriod}.`;
  }
  if (entryCount > previousEntryCount) {
    return `That's ${entryCount - previousEntryCount} more than in ${previousPeriod}.`;
  }
  if (entryCount === previousEntryCount) {
    return `Just as steady as ${previousPeriod}.`;
  }
  return `It was ${previousEntryCount} in ${previousPeriod}.`;
}
