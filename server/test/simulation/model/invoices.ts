import { formatCentimes, type Centimes } from './centimes';
import type { InvoiceAmounts } from './invoiceAmounts';
import type { Balances } from './ledger';

export interface Invoice extends InvoiceAmounts {
  id: string;
  customerId: string;
  state: 'draft' | 'issued' | 'cancelled';
  number: string | null;
  reference: string | null;
  issueDate: string | null;
  dueDate: string | null;
  paidAmount: Centimes;
  /** The open amount with which it was carried over from former books. */
  carriedOverAmount: Centimes | null;
  reminderDates: string[];
  fees: Balances;
  writeOffs: Balances;
}

export function createInvoice(
  values: InvoiceAmounts & Pick<Invoice, 'id' | 'customerId' | 'issueDate'> & Partial<Invoice>,
): Invoice {
  return {
    state: 'draft',
    number: null,
    reference: null,
    dueDate: null,
    paidAmount: 0,
    carriedOverAmount: null,
    reminderDates: [],
    fees: {},
    writeOffs: {},
    ...values,
  };
}

export function getFeeTotal(invoice: Invoice): Centimes {
  return invoice.fees[1100] ?? 0;
}

export function getOpenAmount(invoice: Invoice): Centimes {
  if (invoice.state !== 'issued') return 0;
  return invoice.total + getFeeTotal(invoice) + (invoice.writeOffs[1100] ?? 0) - invoice.paidAmount;
}

export function isOpen(invoice: Invoice): boolean {
  return getOpenAmount(invoice) > 0;
}

export function getStatus(invoice: Invoice, today: string) {
  if (invoice.state !== 'issued') return invoice.state;
  if (!isOpen(invoice)) return 'paid';
  if (invoice.dueDate && invoice.dueDate < today) return 'overdue';
  return invoice.paidAmount > 0 ? 'partially_paid' : 'sent';
}

/** The errors of every action that needs an open invoice. */
export function getClosedInvoiceErrors(invoice: Invoice) {
  const isDraft = invoice.state === 'draft';
  return { invoice_not_issued: isDraft, invoice_locked: !isDraft && !isOpen(invoice) };
}

/** A paid or cancelled invoice takes a bank line as credit, unless it was written off. */
export function getBankPaymentErrors(invoice: Invoice) {
  const errors = getClosedInvoiceErrors(invoice);
  const acceptsCredit = invoice.number !== null && !invoice.writeOffs[1100];
  return { ...errors, invoice_locked: errors.invoice_locked && !acceptsCredit };
}

/** Returns the fields that the API must show. */
export function describeInvoice(invoice: Invoice, today: string) {
  return {
    number: invoice.number,
    status: getStatus(invoice, today),
    total: formatCentimes(invoice.total),
    feeTotal: formatCentimes(getFeeTotal(invoice)),
    paidAmount: formatCentimes(invoice.paidAmount),
    openAmount: formatCentimes(getOpenAmount(invoice)),
    reminderLevel: invoice.reminderDates.length,
  };
}
