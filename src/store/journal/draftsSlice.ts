import { createSelector, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { isTransientError, type ApiError } from '../../services/api/apiError';
import type { SaveEntryRequest } from '../../services/api/generated';
import { toPrivateReplay, type Draft, type EntryVersion } from '../../services/sync/draft';
import type { LocalDate } from '../../utils/dates';
import { isSameAudience } from '../../utils/visibility';
import { appForegrounded, connectionRestored } from '../connectivitySlice';

type DraftsState = Record<LocalDate, Draft | undefined>;
type DateAction<Payload> = PayloadAction<{ date: LocalDate } & Payload>;

function clearTransientFailures(state: DraftsState): void {
  for (const draft of Object.values(state)) {
    if (draft?.failure && isTransientError(draft.failure)) {
      delete draft.failure;
    }
  }
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as DraftsState,
  reducers: {
    draftSaved(state, { payload }: DateAction<EntryVersion & { idempotencyKey: string }>) {
      const request = state[payload.date]?.unansweredRequest;
      const isWithdrawn = request !== undefined && !isSameAudience(request, payload.content);
      const unansweredRequest = isWithdrawn ? toPrivateReplay(request) : request;
      state[payload.date] = { ...payload, unansweredRequest };
    },
    /** Undoes a `draftSaved` that could not be written to disk. */
    saveRolledBack(state, { payload }: DateAction<{ draft?: Draft; autosave?: EntryVersion }>) {
      state[payload.date] = payload.draft;
    },
    draftDiscarded(state, { payload: date }: PayloadAction<LocalDate>) {
      delete state[date];
    },
    requestPrepared(state, { payload }: DateAction<{ request: SaveEntryRequest }>) {
      const draft = state[payload.date];
      if (draft?.idempotencyKey === payload.request.idempotencyKey) {
        draft.unansweredRequest = payload.request;
      }
    },
    requestAccepted(
      state,
      { payload }: DateAction<{ request: SaveEntryRequest; revision: number }>,
    ) {
      const draft = state[payload.date];
      if (draft?.idempotencyKey === payload.request.idempotencyKey) {
        delete state[payload.date];
      } else if (draft) {
        delete draft.unansweredRequest;
        draft.baseRevision = payload.revision;
      }
    },
    requestDropped(state, { payload: date }: PayloadAction<LocalDate>) {
      delete state[date]?.unansweredRequest;
    },
    /** Has no effect if the date has been saved again since the failed attempt began. */
    syncFailed(state, { payload }: DateAction<{ idempotencyKey: string; error: ApiError }>) {
      const draft = state[payload.date];
      if (draft?.idempotencyKey === payload.idempotencyKey) {
        draft.failure = payload.error;
      }
    },
    retryRequested: clearTransientFailures,
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(appForegrounded, connectionRestored), clearTransientFailures),
  selectors: {
    selectDraft: (state, date: LocalDate) => state[date],
    /** Returns every draft, newest date first. */
    selectDrafts: createSelector([(state: DraftsState) => state], state =>
      Object.values(state)
        .filter(draft => draft !== undefined)
        .sort((first, second) => second.date.localeCompare(first.date)),
    ),
  },
});

export const {
  draftSaved,
  saveRolledBack,
  draftDiscarded,
  requestPrepared,
  requestAccepted,
  requestDropped,
  syncFailed,
  retryRequested,
} = draftsSlice.actions;
export const { selectDraft, selectDrafts } = draftsSlice.selectors;
