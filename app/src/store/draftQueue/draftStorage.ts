import type { KeyValueStorage } from '../../device/device';
import type { Scope } from '../slices/session';
import { buildScopedKey } from '../storageKeys';
import type { LocalDraft } from './localDraft';
import { DRAFT_FORMAT_VERSION, storedDraftSchema } from './storedDraftSchema';

function buildKey({ userId, companyId }: Scope, localId: string): string {
  return buildScopedKey({ area: 'drafts', userId, companyId }, localId);
}

/** Returns null for an entry that is corrupt or has another format version. */
function parseEntry(json: string | null): LocalDraft | null {
  try {
    const entry: unknown = JSON.parse(json ?? 'null');
    return storedDraftSchema.validateSync(entry, { strict: true }).draft as LocalDraft;
  } catch {
    return null;
  }
}

/** Stores each draft under its own key, so an unreadable entry affects no other draft. */
export function createDraftStorage(storage: KeyValueStorage, onWriteError: () => void) {
  /** Null stands for a removal. */
  const unwrittenDrafts = new Map<string, LocalDraft | null>();
  let lastWrite = Promise.resolve();

  function writeEntry(key: string): Promise<void> {
    const draft = unwrittenDrafts.get(key);
    unwrittenDrafts.delete(key);
    return draft
      ? storage.setItem(key, JSON.stringify({ formatVersion: DRAFT_FORMAT_VERSION, draft }))
      : storage.removeMany([key]);
  }

  /** Keystrokes that arrive during a write are coalesced into the next one. */
  function scheduleWrite(key: string, draft: LocalDraft | null): void {
    if (!unwrittenDrafts.has(key)) {
      lastWrite = lastWrite.then(() => writeEntry(key)).catch(onWriteError);
    }
    unwrittenDrafts.set(key, draft);
  }

  return {
    async readDrafts(scopes: Scope[]): Promise<LocalDraft[]> {
      await lastWrite;
      const prefixes = scopes.map(scope => buildKey(scope, ''));
      const allKeys = await storage.getAllKeys();
      const keys = allKeys.filter(key => prefixes.some(prefix => key.startsWith(prefix)));
      const entries = await Promise.all(keys.map(key => storage.getItem(key)));
      return entries.flatMap(json => parseEntry(json) ?? []);
    },
    writeDraft: (draft: LocalDraft) => scheduleWrite(buildKey(draft, draft.localId), draft),
    removeDraft: (draft: LocalDraft) => scheduleWrite(buildKey(draft, draft.localId), null),
    waitForWrites: () => lastWrite,
  };
}

export type DraftStorage = ReturnType<typeof createDraftStorage>;
