import type { Environment } from '../environment';
import type { OfflineCache } from './offlineCache';

/** What thunks, listeners and the base query receive as their extra argument. */
export interface ThunkExtra extends Environment {
  offlineCache: OfflineCache;
  /** The idempotency keys of writes whose outcome is unknown, by serialized request. */
  unansweredWrites: Map<string, string>;
}
