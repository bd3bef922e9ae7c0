import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What is needed to resume or reuse the upload of one file. */
export interface Upload {
  fileName: string;
  clientId: string;
  receivedBytes: number;
  /** Present once the upload is complete. */
  mediaId?: string;
}

type ByFileName<Value> = Record<string, Value | undefined>;

/** Carries file names. The next upload of each file starts from its first byte. */
export const uploadsReset = createAction<string[]>('uploads/uploadsReset');

function removeFiles(state: ByFileName<unknown>, action: PayloadAction<string[]>): void {
  for (const fileName of action.payload) {
    delete state[fileName];
  }
}

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {} as ByFileName<Upload>,
  reducers: {
    uploadUpdated(state, { payload: upload }: PayloadAction<Upload>) {
      state[upload.fileName] = upload;
    },
  },
  extraReducers: builder => builder.addCase(uploadsReset, removeFiles),
});

/** Apart from `uploads`, because it changes too often to be stored. */
export const uploadProgressSlice = createSlice({
  name: 'uploadProgress',
  initialState: {} as ByFileName<number>,
  reducers: {
    uploadProgressed(state, action: PayloadAction<{ fileName: string; fraction: number }>) {
      state[action.payload.fileName] = action.payload.fraction;
    },
    uploadStopped(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: builder => builder.addCase(uploadsReset, removeFiles),
  selectors: {
    /** Returns a fraction from 0 to 1, or undefined before an upload starts and after it fails. */
    selectUploadProgress: (state, fileName: string) => state[fileName],
  },
});

export const { uploadUpdated } = uploadsSlice.actions;
export const { uploadProgressed, uploadStopped } = uploadProgressSlice.actions;
export const { selectUploadProgress } = uploadProgressSlice.selectors;
