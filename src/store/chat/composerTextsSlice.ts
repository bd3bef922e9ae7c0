import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What is typed in each composer, by the id of its chat or post. */
export const composerTextsSlice = createSlice({
  name: 'composerTexts',
  initialState: {} as Record<string, string | undefined>,
  reducers: {
    composerTextChanged(state, { payload }: PayloadAction<{ threadId: string; text: string }>) {
      if (payload.text === '') {
        delete state[payload.threadId];
      } else {
        state[payload.threadId] = payload.text;
      }
    },
  },
  selectors: {
    selectComposerText: (state, threadId: string) => state[threadId] ?? '',
  },
});

export const { composerTextChanged } = composerTextsSlice.actions;
export const { selectComposerText } = composerTextsSlice.selectors;
