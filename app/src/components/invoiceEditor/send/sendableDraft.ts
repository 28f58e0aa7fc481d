import type { Invoice } from '@treuva/domain/contract/invoices';
import type { LineAmounts } from '@treuva/domain/invoices/totals';

/** A draft as the user sees it when they tap Send. */
export interface SendableDraft extends Pick<Invoice, 'id' | 'version' | 'contactId' | 'issueDate'> {
  lines: readonly LineAmounts[];
}
