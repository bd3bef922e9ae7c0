import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EntryVersion } from '../../services/sync/draft';
import type { LocalDate } from '../../utils/dates';
import { draftDiscarded, draftSaved, requestAccepted, saveRolledBack } from './draftsSlice';

/** The editor's unsaved changes, by date. They are stored on each keystroke and never synced. */
export const autosavesSlice = createSlice({
  name: 'autosaves',
  initialState: {} as Record<LocalDate, EntryVersion | undefined>,
  reducers: {
    autosaveUpdated(state, { payload }: PayloadAction<{ date: LocalDate; version: EntryVersion }>) {
      state[payload.date] = payload.version;
    },
    autosaveDiscarded(state, { payload: date }: PayloadAction<LocalDate>) {
      delete state[date];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(draftSaved, (state, { payload }) => {
        delete state[payload.date];
      })
      .addCase(draftDiscarded, (state, { payload: date }) => {
        delete state[date];
      })
      .addCase(saveRolledBack, (state, { payload }) => {
        state[payload.date] = payload.autosave;
      })
      // A draft can sync while it is being edited. The edit must not conflict with that draft.
      .addCase(requestAccepted, (state, { payload }) => {
        const autosave = state[payload.date];
        if (autosave && autosave.baseRevision === payload.request.baseRevision) {
          autosave.baseRevision = payload.revision;
        }
      }),
  selectors: {
    selectAutosave: (state, date: LocalDate) => state[date],
    selectHasAutosave: (state, date: LocalDate) => state[date] !== undefined,
  },
});

export const { autosaveUpdated, autosaveDiscarded } = autosavesSlice.actions;
export const { selectAutosave, selectHasAutosave } = autosavesSlice.selectors;
