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
import { createOfflineCache } from './offlineCache';
import { addSessionListeners } from './sessionListeners';
import { connectivitySlice } from './slices/connectivity';
import { sessionSlice } from './slices/session';
import type { ThunkExtra } from './thunkExtra';

const reducer = combineSlices(sessionSlice, connectivitySlice, baseService);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkExtra,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;

export function createAppStore(environment: Environment) {
  const extra: ThunkExtra = {
    ...environment,
    offlineCache: createOfflineCache(environment.device.storage),
    unansweredWrites: new Map(),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
  addSessionListeners(listeners.startListening);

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
