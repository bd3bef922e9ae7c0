import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../platform/services';
import type { ApiClient } from '../services/api/apiClient';
import type { SocketClient } from '../services/realtime/socketClient';
import type { Enqueue } from '../utils/createSerialQueue';
import type { PageCache } from './persistence/pageCache';
import type { SlicePersistor } from './persistence/slicePersistor';
import type { RootState } from './rootReducer';

export type { RootState };

export interface ThunkExtra {
  services: Services;
  apiClient: ApiClient;
  socketClient: SocketClient;
  pageCache: PageCache;
  persistor: SlicePersistor;
  /** Orders entry saves and deletions, so that a slow save cannot recreate a deleted entry. */
  enqueueEntryWrite: Enqueue;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type StartAppListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
