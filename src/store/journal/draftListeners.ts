import type { LocalMedia } from '../../platform/mediaPicker';
import { isTransientError, STORAGE_ERROR } from '../../services/api/apiError';
import { isLocalMedia, type Draft } from '../../services/sync/draft';
import { selectIsOffline } from '../connectivitySlice';
import type { RootState, StartAppListening } from '../types';
import { deleteLocalMedia } from '../uploads/localFiles';
import { retryRequested, selectDrafts, syncFailed } from './draftsSlice';
import { syncDraft } from './syncDraft';

const DEFAULT_RETRY_DELAY_SEC = 30;

function selectNextDraft(state: RootState): Draft | undefined {
  return selectIsOffline(state) ? undefined : selectDrafts(state).find(draft => !draft.failure);
}

function listLocalMedia({ drafts, autosaves }: RootState): LocalMedia[] {
  return [...Object.values(drafts), ...Object.values(autosaves)]
    .flatMap(version => version?.content.media ?? [])
    .filter(isLocalMedia);
}

/** The queue: while the app is online, it syncs each draft without a failure, one at a time. */
function addQueueListener(startListening: StartAppListening): void {
  let isRunning = false;
  startListening({
    predicate: (_action, state) => !isRunning && selectNextDraft(state) !== undefined,
    effect: async (_action, { dispatch, extra, getState, pause }) => {
      isRunning = true;
      for (let draft = selectNextDraft(getState()); draft; draft = selectNextDraft(getState())) {
        const attempt = dispatch(syncDraft(draft)).catch(cause => {
          extra.services.crashReporter.reportError(cause);
          return STORAGE_ERROR;
        });
        const error = await pause(attempt);
        if (error) {
          dispatch(syncFailed({ date: draft.date, idempotencyKey: draft.idempotencyKey, error }));
        }
      }
      isRunning = false;
    },
  });
}

function addRetryListener(startListening: StartAppListening): void {
  startListening({
    actionCreator: syncFailed,
    effect: async ({ payload: { error } }, { cancelActiveListeners, delay, dispatch }) => {
      if (isTransientError(error)) {
        cancelActiveListeners();
        await delay((error.retryAfterSec ?? DEFAULT_RETRY_DELAY_SEC) * 1000);
        dispatch(retryRequested());
      }
    },
  });
}

/** Deletes a file once no draft or autosave refers to it, in memory or on disk. */
function addFileCleanupListener(startListening: StartAppListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.drafts !== previousState.drafts || state.autosaves !== previousState.autosaves,
    effect: async (_action, { dispatch, extra, getOriginalState, getState }) => {
      const previousState = getOriginalState();
      await extra.persistor.flush();
      // A forced sign-out empties both slices in memory, while their stored copies stay.
      if (getState().session.user?.id !== previousState.session.user?.id) {
        return;
      }
      const usedFileNames = listLocalMedia(getState()).map(media => media.fileName);
      const unusedMedia = listLocalMedia(previousState).filter(
        media => !usedFileNames.includes(media.fileName),
      );
      await Promise.all(unusedMedia.map(media => dispatch(deleteLocalMedia(media))));
    },
  });
}

export function addDraftListeners(startListening: StartAppListening): void {
  addQueueListener(startListening);
  addRetryListener(startListening);
  addFileCleanupListener(startListening);
}
