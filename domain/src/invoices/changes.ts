import type { ActivityDetails, ActivityType } from '../activity';
import type { JournalRow } from '../books/journal';
import type { Posting, PostingKind, SourceType } from '../books/postings';
import type { Invoice, InvoiceHeader } from '../contract/invoices';
import type { CalendarDate } from '../dates';
import { ApiError } from '../errors/apiError';
import { isPositive, subtractMoney, sumMoney, ZERO, type Money } from '../money';
import { deriveStatus } from './status';

/** What the lifecycle rules read of an invoice. Its `status` must be derived for today. */
export type InvoiceState = InvoiceHeader & Pick<Invoice, 'vatByRate'>;

/** A journal row of the invoice that is neither a reversal nor reversed. */
export type EffectiveRow = Posting & Pick<JournalRow, 'id' | 'sourceId'>;

export interface PlannedEntry {
  date: CalendarDate;
  sourceType: SourceType;
  note?: string | null;
  postings: readonly (Posting & { reversesRowId?: string | null })[];
}

type ChangeableField =
  'status' | 'paidAmount' | 'feeTotal' | 'writtenOffAmount' | 'reminderLevel' | 'lastReminderDate';

/** Everything that one action on an invoice stores. Each plan function returns one, or throws. */
export interface InvoiceChange {
  /** The invoice after the action. */
  invoice: InvoiceState;
  entry: PlannedEntry;
  /** Added to the customer's credit. */
  creditChange?: Money;
  activity: ActivityDetails & { type: ActivityType };
}

/** Returns `invoice` with `values` set, and its open amount and status recalculated. */
export function changeInvoice(
  invoice: InvoiceState,
  values: Partial<Pick<InvoiceState, ChangeableField>>,
  today: CalendarDate,
): InvoiceState {
  const changed = { ...invoice, ...values };
  const charged = sumMoney([changed.total, changed.feeTotal]);
  const settled = sumMoney([changed.paidAmount, changed.writtenOffAmount]);
  const openAmount = changed.status === 'cancelled' ? ZERO : subtractMoney(charged, settled);
  return { ...changed, openAmount, status: deriveStatus({ ...changed, openAmount }, today) };
}

export function isInvoiceOpen(invoice: Pick<InvoiceHeader, 'openAmount'>): boolean {
  return isPositive(invoice.openAmount);
}

export function assertInvoiceOpen(invoice: InvoiceHeader): void {
  if (invoice.status === 'draft') throw new ApiError('invoice_not_issued');
  if (!isInvoiceOpen(invoice)) throw new ApiError('invoice_locked');
}

/** Returns the rows of `kind` together with their VAT rows, which share their `sourceId`. */
export function selectRowsWithVat(
  rows: readonly EffectiveRow[],
  kind: PostingKind,
): EffectiveRow[] {
  const sourceIds = new Set(rows.filter(row => row.kind === kind).map(row => row.sourceId));
  return rows.filter(row => sourceIds.has(row.sourceId));
}
