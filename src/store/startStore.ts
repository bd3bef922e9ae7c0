import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '../platform/services';
import { ApiClient } from '../services/api/apiClient';
import { generatedApi } from '../services/api/generated';
import { SocketClient } from '../services/realtime/socketClient';
import { createSerialQueue } from '../utils/createSerialQueue';
import { addListeners } from './addListeners';
import { watchConnectivity } from './connectivityListeners';
import { appForegrounded, reachabilityChanged } from './connectivitySlice';
import { expireSession } from './expireSession';
import { EncryptedStorage } from './persistence/encryptedStorage';
import { PageCache } from './persistence/pageCache';
import { hasPersistedChange, SlicePersistor } from './persistence/slicePersistor';
import { rootReducer } from './rootReducer';
import { restoreSession } from './sessionThunks';
import type { AppDispatch, RootState, ThunkExtra } from './types';
import { deleteUnreferencedFiles } from './uploads/localFiles';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface RunningStore {
  store: AppStore;
  /** Cancels every listener, timer and subscription. */
  stop(): void;
}

/** Creates the store, restores it from the device and starts its effects. Rejects on a read error. */
export async function startStore(services: Services): Promise<RunningStore> {
  const reportError = (error: unknown): void => services.crashReporter.reportError(error);
  const storage = await EncryptedStorage.open(services);
  const apiClient = new ApiClient({
    apiUrl: services.config.apiUrl,
    keystore: services.keystore,
    onSessionExpired: () => store.dispatch(expireSession()).catch(reportError),
    onReachabilityChange: isReachable => store.dispatch(reachabilityChanged(isReachable)),
  });
  const extra: ThunkExtra = {
    services,
    pageCache: new PageCache(storage),
    persistor: new SlicePersistor(storage, () => store.getState()),
    enqueueEntryWrite: createSerialQueue(),
    apiClient,
    socketClient: new SocketClient(services.config.socketUrl, apiClient),
  };
  const { middleware, startListening, clearListeners } = createListenerMiddleware<
    RootState,
    AppDispatch,
    ThunkExtra
  >({ extra, onError: reportError });
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // Both development checks walk every cached page on each keystroke.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(generatedApi.middleware, middleware),
  });

  // Listeners start after this, so that the initial state never overwrites the stored state.
  await store.dispatch(restoreSession());
  await store.dispatch(deleteUnreferencedFiles()).catch(reportError);

  startListening({
    predicate: (action, state, previousState) =>
      appForegrounded.match(action) || hasPersistedChange(state, previousState),
    effect: () => extra.persistor.flush(),
  });
  addListeners(startListening);
  const stopWatching = watchConnectivity(store.dispatch, startListening, services.network);
  store.dispatch(appForegrounded());

  return {
    store,
    stop: () => {
      clearListeners();
      stopWatching();
      store.dispatch(generatedApi.util.resetApiState());
    },
  };
}
