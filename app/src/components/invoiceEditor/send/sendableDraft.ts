import type { Invoice } from '@treuva/domain/contract/invoices';
import type { LineAmounts } from '@treuva/domain/invoices/totals';
import { hasUnsyncedChanges, type LocalDraft } from '../../../store/draftQueue/localDraft';

/** A draft as the user sees it when they tap Send. */
export interface SendableDraft extends Pick<Invoice, 'id' | 'version' | 'contactId' | 'issueDate'> {
  lines: readonly LineAmounts[];
}

/** Returns null unless the server has exactly this draft. */
export function toSendableDraft(draft: LocalDraft): SendableDraft | null {
  const { contact, issueDate, lines } = draft.values;
  if (draft.version === null || !contact || hasUnsyncedChanges(draft)) return null;
  return { id: draft.invoiceId, version: draft.version, contactId: contact.id, issueDate, lines };
}
