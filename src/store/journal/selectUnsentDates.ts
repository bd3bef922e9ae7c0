import type { LocalDate } from '../../utils/dates';
import type { RootState } from '../types';

/** Returns the dates that have a draft or an autosave, newest first. */
export function selectUnsentDates({ autosaves, drafts }: RootState): LocalDate[] {
  return Object.keys({ ...drafts, ...autosaves })
    .filter(date => drafts[date] ?? autosaves[date])
    .sort()
    .reverse();
}
