import type { Delivery } from '../contract/deliveries';
import type { InvoiceHeader } from '../contract/invoices';

/** Keeps Resend from being used to flood an address. */
export const MAX_RESENDS = 5;

type InvoiceState = Pick<InvoiceHeader, 'status' | 'reminderLevel'>;

/** A paid invoice is not obsolete: customers ask for copies. */
export function isDeliveryObsolete(delivery: Delivery, invoice: InvoiceState): boolean {
  if (delivery.kind === 'cancellation') return false;
  if (invoice.status === 'cancelled') return true;
  if (delivery.kind === 'invoice') return false;
  return invoice.status === 'paid' || delivery.reminderLevel !== invoice.reminderLevel;
}

/** True until the first attempt to send the mail has ended. */
export function isDeliveryInProgress(delivery: Delivery): boolean {
  return delivery.status === 'queued' && delivery.failureReason === null;
}

/** Returns the error code with which Resend is refused, or null if it is allowed. */
export function findResendError(delivery: Delivery, invoice: InvoiceState) {
  if (isDeliveryObsolete(delivery, invoice)) return 'delivery_obsolete';
  if (isDeliveryInProgress(delivery)) return 'delivery_in_progress';
  return delivery.resendCount >= MAX_RESENDS ? 'resend_limit_reached' : null;
}
