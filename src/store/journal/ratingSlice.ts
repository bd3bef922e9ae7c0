import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const ratingSlice = createSlice({
  name: 'rating',
  initialState: { lastPromptedAtMs: null as number | null },
  reducers: {
    ratingPrompted(state, action: PayloadAction<number>) {
      state.lastPromptedAtMs = action.payload;
    },
  },
});

export const { ratingPrompted } = ratingSlice.actions;
