import { isTransientError, type ApiResult } from '../../services/api/apiError';
import type { Entry, SaveEntryRequest } from '../../services/api/generated';
import {
  buildSaveRequest,
  getMediaKey,
  isLocalMedia,
  type Draft,
  type DraftFailure,
} from '../../services/sync/draft';
import type { LocalDate } from '../../utils/dates';
import type { AppThunk, RootState } from '../types';
import { listFileNames } from '../uploads/localFiles';
import { uploadMedia } from '../uploads/uploadMedia';
import { uploadsReset } from '../uploads/uploadsSlice';
import { requestAccepted, requestDropped, requestPrepared, selectDraft } from './draftsSlice';
import { cacheOwnEntry, loadJournal } from './journalCache';

/** Resolves to the error that stopped the step, if any. */
type SyncStep = AppThunk<Promise<DraftFailure | undefined>>;

/** Whether the date has been saved again, or discarded, since `draft` was read. */
function isSuperseded(state: RootState, { date, idempotencyKey }: Draft): boolean {
  return selectDraft(state, date)?.idempotencyKey !== idempotencyKey;
}

/** Call it inside `enqueueEntryWrite`. The request stays on the draft unless the answer is final. */
export function sendSaveRequest(
  date: LocalDate,
  request: SaveEntryRequest,
): AppThunk<Promise<ApiResult<Entry>>> {
  return async (dispatch, _getState, { apiClient }) => {
    const url = `/me/entries/${date}`;
    const result = await apiClient.sendRequest<Entry>({ url, method: 'PUT', body: request });
    if (!result.error) {
      dispatch(cacheOwnEntry(date, result.data));
      dispatch(requestAccepted({ date, request, revision: result.data.revision }));
    } else if (!isTransientError(result.error)) {
      dispatch(requestDropped(date));
    }
    return result;
  };
}

function sendUnansweredRequest({ date, idempotencyKey }: Draft): SyncStep {
  return (dispatch, getState, { enqueueEntryWrite }) =>
    enqueueEntryWrite(async () => {
      const request = selectDraft(getState(), date)?.unansweredRequest;
      if (request === undefined) {
        return undefined;
      }
      const { error } = await dispatch(sendSaveRequest(date, request));
      // The refusal of an earlier save says nothing about the current one.
      const isEarlierSave = request.idempotencyKey !== idempotencyKey;
      return error && isEarlierSave && !isTransientError(error) ? undefined : error;
    });
}

function attemptSync(draft: Draft): SyncStep {
  return async (dispatch, getState, { persistor }) => {
    const { date } = draft;

    // Uploads come first, so that a replayed earlier save is replaced without a long wait.
    const mediaIds: string[] = [];
    for (const media of draft.content.media) {
      const upload: ApiResult<string> = isLocalMedia(media)
        ? await dispatch(uploadMedia(media))
        : { data: media.id };
      if (upload.error || isSuperseded(getState(), draft)) {
        return upload.error && { ...upload.error, mediaKey: getMediaKey(media) };
      }
      mediaIds.push(upload.data);
    }

    if (selectDraft(getState(), date)?.unansweredRequest === undefined) {
      // The request is on disk before it is sent, so that a restart resends it unchanged.
      dispatch(requestPrepared({ date, request: buildSaveRequest(draft, mediaIds) }));
      await persistor.flush();
      if (isSuperseded(getState(), draft)) {
        dispatch(requestDropped(date));
      }
    }
    return dispatch(sendUnansweredRequest(draft));
  };
}

/** Makes one attempt to sync `draft`, uploading its media again if the server has expired them. */
export function syncDraft(draft: Draft): SyncStep {
  return async (dispatch, getState) => {
    await dispatch(loadJournal());
    if (isSuperseded(getState(), draft)) {
      return undefined;
    }
    const error = await dispatch(attemptSync(draft));
    const localMedia = draft.content.media.filter(isLocalMedia);
    if (error?.code !== 'media_unavailable' || localMedia.length === 0) {
      return error;
    }
    dispatch(uploadsReset(localMedia.flatMap(listFileNames)));
    return dispatch(attemptSync(draft));
  };
}
