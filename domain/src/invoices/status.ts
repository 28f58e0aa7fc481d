import type { CalendarDate } from '../dates';
import { isPositive, isZero, type Money } from '../money';

export const INVOICE_STATUSES = [
  'draft',
  'sent',
  'partially_paid',
  'paid',
  'overdue',
  'cancelled',
] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export interface StatusInput {
  status: InvoiceStatus;
  dueDate: CalendarDate | null;
  paidAmount: Money;
  openAmount: Money;
}

/** Returns the status on `today`. Only `draft` and `cancelled` are taken from the stored status. */
export function deriveStatus(invoice: StatusInput, today: CalendarDate): InvoiceStatus {
  if (invoice.status === 'draft' || invoice.status === 'cancelled') return invoice.status;
  if (isZero(invoice.openAmount)) return 'paid';
  if (invoice.dueDate !== null && today > invoice.dueDate) return 'overdue';
  return isPositive(invoice.paidAmount) ? 'partially_paid' : 'sent';
}
