import { ACCOUNTS } from '../books/accounts';
import type { JournalRow } from '../books/journal';
import { toManualRows } from '../books/manualEntries';
import { calculateBalances } from '../books/postings';
import type { CalendarDate } from '../dates';
import { isInvoiceOpen } from '../invoices/changes';
import {
  HOME_CURRENCY,
  isGreaterThan,
  negateMoney,
  subtractMoney,
  sumMoney,
  ZERO,
  type Money,
} from '../money';
import type { BankLine, ReviewReason } from './line';

export interface ReferencedInvoice {
  id: string;
  reference: string | null;
  openAmount: Money;
  /** The amounts of its typed payments that no bank line is matched to. */
  typedAmounts: Money[];
}

type ImportedLine = Omit<BankLine, 'entryId'> & { postingDate: CalendarDate };

function findReviewReason(
  line: ImportedLine,
  invoice: ReferencedInvoice | undefined,
  today: CalendarDate,
): ReviewReason | null {
  if (line.currency !== HOME_CURRENCY) return 'foreign_currency';
  if (line.reviewReason) return line.reviewReason;
  if (line.isReversal) return 'reversal';
  if (line.direction === 'debit') return 'debit';
  if (!line.reference) return 'no_reference';
  if (!invoice) return 'unknown_reference';
  if (invoice.typedAmounts.includes(line.amount)) return 'typed_payment';
  if (!isInvoiceOpen(invoice)) return 'invoice_closed';
  if (isGreaterThan(line.amount, invoice.openAmount)) return 'overpayment';
  return line.postingDate > today ? 'future_date' : null;
}

/** Sets either `invoiceId` or `reviewReason` on each line. Each match lowers the open amount. */
export function matchInvoices<Line extends ImportedLine>(
  lines: readonly Line[],
  invoices: readonly ReferencedInvoice[],
  today: CalendarDate,
): Line[] {
  const invoicesByReference = new Map(invoices.map(invoice => [invoice.reference, invoice]));
  return lines.map(line => {
    const invoice = invoicesByReference.get(line.reference);
    const reviewReason = findReviewReason(line, invoice, today);
    if (reviewReason || !invoice) return { ...line, reviewReason };
    const openAmount = subtractMoney(invoice.openAmount, line.amount);
    invoicesByReference.set(line.reference, { ...invoice, openAmount });
    return { ...line, invoiceId: invoice.id };
  });
}

/**
 * True if every line has its own part of a record's movements on account 1020: a single movement,
 * or all that remain. All amounts are signed.
 */
export function canMatchAmounts(
  bookedAmounts: readonly Money[],
  lineAmounts: readonly Money[],
): boolean {
  const remainingAmounts = [...bookedAmounts];
  const unmatchedAmounts: Money[] = [];
  for (const amount of lineAmounts) {
    const index = remainingAmounts.indexOf(amount);
    if (index >= 0) remainingAmounts.splice(index, 1);
    else unmatchedAmounts.push(amount);
  }
  if (unmatchedAmounts.length === 0) return true;
  return unmatchedAmounts.length === 1 && unmatchedAmounts[0] === sumMoney(remainingAmounts);
}

/**
 * Returns the signed movements on account 1020 in the journal rows of one source. Each row of a
 * manual entry can be a transfer of its own, while any other source is one transfer.
 */
export function listBookedAmounts(rows: readonly JournalRow[]): Money[] {
  if (rows[0]?.sourceType !== 'manual') return [calculateBalances(rows)[ACCOUNTS.bank] ?? ZERO];
  const reversedIds = new Set(rows.map(row => row.reversesRowId));
  const effectiveRows = rows.filter(row => !row.reversesRowId && !reversedIds.has(row.id));
  return toManualRows(effectiveRows).flatMap(({ debitAccount, creditAccount, amount }) => {
    if (debitAccount === ACCOUNTS.bank) return amount;
    return creditAccount === ACCOUNTS.bank ? negateMoney(amount) : [];
  });
}
