import type { Invoice, InvoiceHeader } from '../contract/invoices';
import { ApiError, createValidationError } from '../errors/apiError';

/** Only a draft can be changed, deleted or sent, and only from the version the caller has seen. */
export function assertCurrentDraft(
  invoice: Pick<InvoiceHeader, 'status' | 'version'>,
  expectedVersion = invoice.version,
): void {
  if (invoice.status !== 'draft') throw new ApiError('invoice_locked');
  if (invoice.version !== expectedVersion) throw new ApiError('version_conflict');
}

/** The schema cannot check the order when a change names only one of the two dates. */
export function assertServicePeriod({
  serviceDateFrom,
  serviceDateTo,
}: Pick<Invoice, 'serviceDateFrom' | 'serviceDateTo'>): void {
  if (serviceDateFrom && serviceDateTo && serviceDateTo < serviceDateFrom) {
    throw createValidationError({ serviceDateTo: 'date_before_start' });
  }
}
