import { createSelector } from '@reduxjs/toolkit';

import { useListEntryDatesQuery } from '../services/api/generated';
import { useAppSelector } from '../store/hooks';
import { selectWrittenDates } from '../store/journal/journalCache';
import type { RootState } from '../store/types';
import type { LocalDate } from '../utils/dates';
import { computeStreaks, type Streaks } from '../utils/streaks';
import { useToday } from './useToday';

const selectStreaks = createSelector(
  [selectWrittenDates, (_state: RootState, today: LocalDate) => today],
  computeStreaks,
);

export interface StreakSummary extends Streaks {
  /** The dates with an entry or a saved draft. */
  writtenDates: ReadonlySet<LocalDate>;
  /** False until the server's dates have arrived, from the network or from the page cache. */
  isLoaded: boolean;
  error: unknown;
  refetch(): void;
}

export function useStreaks(): StreakSummary {
  const today = useToday();
  const { currentData, error, refetch } = useListEntryDatesQuery();
  const writtenDates = useAppSelector(selectWrittenDates);
  const streaks = useAppSelector(state => selectStreaks(state, today));
  return { ...streaks, writtenDates, isLoaded: currentData !== undefined, error, refetch };
}
