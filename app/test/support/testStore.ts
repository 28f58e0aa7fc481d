import { afterEach, beforeEach, jest } from '@jest/globals';
import { refreshProfile, restoreSession } from '../../src/store/sessionThunks';
import { createAppStore } from '../../src/store/store';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

/** Lets listeners, storage writes and requests finish. */
export function advanceTime(durationMs = 1000) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the app's store without screens. A second call simulates a restart. */
export async function startStore({ api, device }) {
  const store = createAppStore({ api, device });
  await store.dispatch(restoreSession());
  await advanceTime();
  return store;
}

/** Makes the server reachable and sends the probe that the running app sends. */
export async function reconnectStore(store, api) {
  api.isReachable = true;
  await store.dispatch(refreshProfile());
  await advanceTime();
}
