import { showErrorToast } from '../../components/common/toasts';
import type { KeyValueStorage } from '../../device/device';
import { i18n } from '../../i18n/i18n';
import { createDraftStorage, type DraftStorage } from './draftStorage';

/** The parts of the queue that are not Redux state. */
export interface DraftQueue {
  storage: DraftStorage;
  /** Each sync waits for the previous one, so no request is in flight twice. */
  lastSync: Promise<void>;
}

export function createDraftQueue(storage: KeyValueStorage): DraftQueue {
  const reportWriteError = () => showErrorToast(i18n.t('invoiceEditor.queue.storageFailed'));
  return { storage: createDraftStorage(storage, reportWriteError), lastSync: Promise.resolve() };
}
