import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Requested values that the server has not confirmed, by entry id, user id or preference name. */
type TogglesState = Record<string, boolean | undefined>;

const initialState: TogglesState = {};

/** A control shows its pending value over the cached one, so removing the value rolls it back. */
export const togglesSlice = createSlice({
  name: 'toggles',
  initialState,
  reducers: {
    toggleRequested(state, { payload }: PayloadAction<{ key: string; isOn: boolean }>) {
      state[payload.key] = payload.isOn;
    },
    toggleSettled(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
  selectors: {
    selectPendingToggle: (state, key: string) => state[key],
  },
});

export const { toggleRequested, toggleSettled } = togglesSlice.actions;
export const { selectPendingToggle } = togglesSlice.selectors;
