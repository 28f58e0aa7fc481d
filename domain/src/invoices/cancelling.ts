import { ACCOUNTS } from '../books/accounts';
import { createReversalPostings } from '../books/journal';
import {
  calculateBalances,
  normalizePostings,
  type Posting,
  type PostingKind,
} from '../books/postings';
import type { CalendarDate } from '../dates';
import { ApiError } from '../errors/apiError';
import { negateMoney, ZERO, type Money } from '../money';
import { createWriteOffPostings } from '../payments/writeOffs';
import { changeInvoice, type EffectiveRow, type InvoiceChange, type InvoiceState } from './changes';

const SETTLEMENT_KINDS: readonly PostingKind[] = ['payment', 'customer_credit'];

function calculateReceivable(postings: readonly Posting[]): Money {
  return calculateBalances(postings)[ACCOUNTS.receivables] ?? ZERO;
}

/** The revenue of a carried-over invoice is in the former books, so it is written off instead. */
function createChargeReversals(invoice: InvoiceState, charges: readonly EffectiveRow[]) {
  return charges.flatMap(row =>
    row.kind === 'opening'
      ? createWriteOffPostings(invoice, ACCOUNTS.discounts, row.amount)
      : createReversalPostings([row]),
  );
}

export function isCancellable({ status }: Pick<InvoiceState, 'status'>): boolean {
  return status !== 'paid' && status !== 'cancelled';
}

export function planCancellation(
  invoice: InvoiceState,
  { rows, reason }: { rows: readonly EffectiveRow[]; reason?: string | null },
  today: CalendarDate,
): InvoiceChange {
  if (!isCancellable(invoice)) throw new ApiError('invoice_locked');
  const charges = rows.filter(row => !SETTLEMENT_KINDS.includes(row.kind));
  const settlements = rows.filter(row => SETTLEMENT_KINDS.includes(row.kind));
  const receivedAmount = negateMoney(calculateReceivable(settlements));
  const creditPostings = normalizePostings([
    {
      kind: 'customer_credit',
      debitAccount: ACCOUNTS.receivables,
      creditAccount: ACCOUNTS.customerCredit,
      amount: receivedAmount,
    },
  ]);
  const postings = [...createChargeReversals(invoice, charges), ...creditPostings];
  return {
    invoice: changeInvoice(invoice, { status: 'cancelled', writtenOffAmount: ZERO }, today),
    entry: { date: today, sourceType: 'invoice', note: reason, postings },
    creditChange: receivedAmount,
    activity: { type: 'invoice_cancelled', amount: invoice.total, reason: reason ?? undefined },
  };
}
