import { isTransientError, STORAGE_ERROR, type ApiError } from '../../services/api/apiError';
import { listWrittenItems, toPrivateReplay, type EntryVersion } from '../../services/sync/draft';
import { createUuid } from '../../utils/createUuid';
import type { LocalDate } from '../../utils/dates';
import type { AppThunk } from '../types';
import { selectAutosave } from './autosavesSlice';
import { draftDiscarded, draftSaved, saveRolledBack, selectDraft } from './draftsSlice';
import { cacheOwnEntry } from './journalCache';
import { sendSaveRequest } from './syncDraft';

/** Resolves to the error to show, or to undefined on success. */
type EntryThunk = AppThunk<Promise<ApiError | undefined>>;

/** Saves a version as the date's draft, without its blank items. Resolves once it is on disk. */
export function saveDraft(date: LocalDate, { content, baseRevision }: EntryVersion): EntryThunk {
  return async (dispatch, getState, { persistor, services }) => {
    const draft = selectDraft(getState(), date);
    const autosave = selectAutosave(getState(), date);
    const items = listWrittenItems(content.items);
    const idempotencyKey = createUuid(services.random);

    dispatch(draftSaved({ date, content: { ...content, items }, baseRevision, idempotencyKey }));
    try {
      await persistor.flush();
      return undefined;
    } catch {
      dispatch(saveRolledBack({ date, draft, autosave }));
      return STORAGE_ERROR;
    }
  };
}

function deleteServerEntry(date: LocalDate, baseRevision: number): EntryThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const url = `/me/entries/${date}`;
    const { error } = await apiClient.sendRequest({
      url,
      method: 'DELETE',
      params: { baseRevision },
    });
    if (!error || error.currentEntry) {
      dispatch(cacheOwnEntry(date, error?.currentEntry));
    }
    return error;
  };
}

/**
 * Deletes the version of an entry that the user sees, whose server revision is `seenRevision`.
 * It needs a connection, unless the entry never left the device.
 */
export function deleteEntry(date: LocalDate, seenRevision: number | undefined): EntryThunk {
  return (dispatch, getState, { enqueueEntryWrite }) => {
    const request = selectDraft(getState(), date)?.unansweredRequest;
    return enqueueEntryWrite(async () => {
      // An unanswered save may have created a revision. Only its replay tells which.
      const replay = request && (await dispatch(sendSaveRequest(date, toPrivateReplay(request))));
      if (replay?.error && isTransientError(replay.error)) {
        return replay.error;
      }

      const revision = replay?.data?.revision ?? seenRevision;
      const error =
        revision === undefined ? undefined : await dispatch(deleteServerEntry(date, revision));
      if (!error) {
        dispatch(draftDiscarded(date));
      }
      return error;
    });
  };
}
