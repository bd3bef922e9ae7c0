import type { AppThunk } from '../types';
import { selectWrittenDates } from './journalCache';
import { ratingPrompted } from './ratingSlice';

const MIN_ENTRY_COUNT = 7;
const MIN_INTERVAL_MS = 90 * 24 * 60 * 60 * 1000;

/** Shows the system's rating dialog if it is due. Call it after a successful save. */
export function promptForRating(now: Date): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { lastPromptedAtMs } = getState().rating;
    const isDue = lastPromptedAtMs === null || now.getTime() - lastPromptedAtMs >= MIN_INTERVAL_MS;
    if (isDue && selectWrittenDates(getState()).size >= MIN_ENTRY_COUNT) {
      dispatch(ratingPrompted(now.getTime()));
      await services.appReview.requestReview().catch(services.crashReporter.reportError);
    }
  };
}
