import type { KeyValueStorage } from '../device/device';
import type { Scope } from './slices/session';
import { buildScopedKey } from './storageKeys';

/** Raise it when a cached response changes shape. Older entries are then ignored and evicted. */
const FORMAT_VERSION = 'v1';
const MAX_ENTRIES_PER_SCOPE = 600;
/** These entries are far from eviction, so a refetch of one need not rewrite the index. */
const RECENT_ENTRY_COUNT = 100;

/** Stores the latest response per URL, for use while the server is unreachable. */
export function createOfflineCache(storage: KeyValueStorage) {
  const buildKey = (scope: Scope, name: string) =>
    buildScopedKey({ area: 'cache', ...scope }, name);
  let lastWrite = Promise.resolve();

  async function readJson(key: string): Promise<unknown> {
    return JSON.parse((await storage.getItem(key)) ?? 'null');
  }

  /** The index lists keys from newest to oldest. */
  async function writeEntry(scope: Scope, url: string, data: unknown): Promise<void> {
    const key = buildKey(scope, FORMAT_VERSION + url);
    const indexKey = buildKey(scope, 'index');
    const previousKeys = ((await readJson(indexKey)) ?? []) as string[];
    await storage.setItem(key, JSON.stringify(data));
    if (previousKeys.slice(0, RECENT_ENTRY_COUNT).includes(key)) return;

    const keys = [key, ...previousKeys.filter(previousKey => previousKey !== key)];
    const evictedKeys = keys.splice(MAX_ENTRIES_PER_SCOPE);
    await storage.setItem(indexKey, JSON.stringify(keys));
    if (evictedKeys.length > 0) await storage.removeMany(evictedKeys);
  }

  return {
    /** Resolves to null for a missing or unreadable entry. */
    read: (scope: Scope, url: string) =>
      readJson(buildKey(scope, FORMAT_VERSION + url)).catch(() => null),
    /** Writes run one at a time because they share the index. A failed write only loses a copy. */
    write(scope: Scope, url: string, data: unknown): void {
      lastWrite = lastWrite.then(() => writeEntry(scope, url, data)).catch(() => undefined);
    },
    waitForWrites: () => lastWrite,
  };
}

export type OfflineCache = ReturnType<typeof createOfflineCache>;
