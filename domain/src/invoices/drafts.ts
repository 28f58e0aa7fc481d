import type { InvoiceHeader } from '../contract/invoices';
import { ApiError } from '../errors/apiError';

/** Only a draft can be changed, deleted or sent, and only from the version the caller has seen. */
export function assertCurrentDraft(
  invoice: Pick<InvoiceHeader, 'status' | 'version'>,
  expectedVersion = invoice.version,
): void {
  if (invoice.status !== 'draft') throw new ApiError('invoice_locked');
  if (invoice.version !== expectedVersion) throw new ApiError('version_conflict');
}
