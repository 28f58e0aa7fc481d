import type { KeyValueStorage } from '../device/device';
import type { Scope } from './slices/session';

export const SESSION_KEY = 'session/v1';
export const LANGUAGE_KEY = 'language';

/** `cache` holds copies of server data. `drafts` holds work that may exist nowhere else. */
type ScopedArea = 'cache' | 'drafts';

interface ScopedKey extends Scope {
  area: ScopedArea;
}

export function buildScopedKey({ area, userId, companyId }: ScopedKey, name: string): string {
  return [area, userId, companyId, name].join('/');
}

export async function removeScopedKeys(
  storage: KeyValueStorage,
  predicate: (key: ScopedKey) => boolean,
): Promise<void> {
  const matchingKeys = (await storage.getAllKeys()).filter(key => {
    const [area, userId = '', companyId = ''] = key.split('/');
    return (area === 'cache' || area === 'drafts') && predicate({ area, userId, companyId });
  });
  if (matchingKeys.length > 0) await storage.removeMany(matchingKeys);
}
