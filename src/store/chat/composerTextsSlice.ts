import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What is typed in each chat's composer, by chat id. */
export const composerTextsSlice = createSlice({
  name: 'composerTexts',
  initialState: {} as Record<string, string | undefined>,
  reducers: {
    composerTextChanged(state, { payload }: PayloadAction<{ chatId: string; text: string }>) {
      if (payload.text === '') {
        delete state[payload.chatId];
      } else {
        state[payload.chatId] = payload.text;
      }
    },
  },
  selectors: {
    selectComposerText: (state, chatId: string) => state[chatId] ?? '',
  },
});

export const { composerTextChanged } = composerTextsSlice.actions;
export const { selectComposerText } = composerTextsSlice.selectors;
