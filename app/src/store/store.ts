import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Environment } from '../environment';
import { baseService } from '../services/baseService';
import { addDraftListeners } from './draftQueue/draftListeners';
import { createDraftQueue, type DraftQueue } from './draftQueue/draftQueue';
import { addPrefetchListener } from './draftQueue/prefetchListener';
import { createOfflineCache } from './offlineCache';
import { addSessionListeners } from './sessionListeners';
import { connectivitySlice } from './slices/connectivity';
import { documentUploadsSlice } from './slices/documentUploads';
import { draftsSlice } from './slices/drafts';
import { sessionSlice } from './slices/session';
import type { ThunkExtra } from './thunkExtra';

const reducer = combineSlices(
  sessionSlice,
  connectivitySlice,
  draftsSlice,
  documentUploadsSlice,
  baseService,
);

interface StoreExtra extends ThunkExtra {
  draftQueue: DraftQueue;
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  StoreExtra,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreExtra>;

export function createAppStore(environment: Environment) {
  const extra: StoreExtra = {
    ...environment,
    offlineCache: createOfflineCache(environment.device.storage),
    unansweredWrites: new Map(),
    draftQueue: createDraftQueue(environment.device.storage),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreExtra>({ extra });
  addSessionListeners(listeners.startListening);
  addDraftListeners(listeners.startListening);
  addPrefetchListener(listeners.startListening);

  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks walk the whole cache on every action, which stalls long lists in debug builds.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseService.middleware),
  });
}
