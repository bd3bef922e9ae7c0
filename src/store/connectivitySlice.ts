import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { hasNetwork: true, isServerReachable: true },
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.hasNetwork = action.payload;
    },
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: {
    selectIsOffline: state => !state.hasNetwork || !state.isServerReachable,
  },
});

export const { networkChanged, reachabilityChanged } = connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;

export const connectionRestored = createAction('connectivity/connectionRestored');
export const appForegrounded = createAction('connectivity/appForegrounded');
