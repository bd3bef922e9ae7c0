import { isTransientError, type ApiError, type ApiResult } from '../../services/api/apiError';
import type { Entry, SaveEntryRequest } from '../../services/api/generated';
import { buildSaveRequest, isLocalMedia, type Draft } from '../../services/sync/draft';
import type { LocalDate } from '../../utils/dates';
import type { AppThunk } from '../types';
import { listFileNames } from '../uploads/localFiles';
import { uploadMedia } from '../uploads/uploadMedia';
import { uploadsReset } from '../uploads/uploadsSlice';
import { requestAccepted, requestPrepared, requestDropped, selectDraft } from './draftsSlice';
import { cacheOwnEntry } from './journalCache';

/** Resolves to the error that stopped the step, if any. */
type SyncStep = AppThunk<Promise<ApiError | undefined>>;

/** Sends a draft's `unansweredRequest`, which stays in place unless the answer is final. */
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

function uploadAndSend(draft: Draft): SyncStep {
  return async (dispatch, getState, { persistor }) => {
    const { date, idempotencyKey } = draft;
    const isSuperseded = (): boolean =>
      selectDraft(getState(), date)?.idempotencyKey !== idempotencyKey;

    const mediaIds: string[] = [];
    for (const media of draft.content.media) {
      const upload: ApiResult<string> = isLocalMedia(media)
        ? await dispatch(uploadMedia(media))
        : { data: media.id };
      if (upload.error || isSuperseded()) {
        return upload.error;
      }
      mediaIds.push(upload.data);
    }

    // The request is on disk before it is sent, so that a restart resends it unchanged.
    const request = buildSaveRequest(draft, mediaIds);
    dispatch(requestPrepared({ date, request }));
    await persistor.flush();
    if (isSuperseded()) {
      // It was never sent, and the newer save may have a narrower audience.
      dispatch(requestDropped(date));
      return undefined;
    }
    return (await dispatch(sendSaveRequest(date, request))).error;
  };
}

function attemptSync(draft: Draft): SyncStep {
  return async dispatch => {
    const request = draft.unansweredRequest;
    if (request === undefined) {
      return dispatch(uploadAndSend(draft));
    }
    const { error } = await dispatch(sendSaveRequest(draft.date, request));
    // The refusal of an earlier save says nothing about the current one.
    const isEarlierSave = request.idempotencyKey !== draft.idempotencyKey;
    return error && isEarlierSave && !isTransientError(error) ? undefined : error;
  };
}

/** Makes one attempt to sync `draft`, uploading its media again if the server has expired them. */
export function syncDraft(draft: Draft): SyncStep {
  return async dispatch => {
    const error = await dispatch(attemptSync(draft));
    const localMedia = draft.content.media.filter(isLocalMedia);
    if (error?.code !== 'media_unavailable' || localMedia.length === 0) {
      return error;
    }
    dispatch(uploadsReset(localMedia.flatMap(listFileNames)));
    return dispatch(uploadAndSend(draft));
  };
}
