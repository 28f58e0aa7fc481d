import { ACCOUNTS } from '../books/accounts';
import { createReversalPostings } from '../books/journal';
import {
  getBalanceChange,
  normalizePostings,
  reversePosting,
  type Posting,
} from '../books/postings';
import type { WriteOffAccount } from '../contract/payments';
import type { CalendarDate } from '../dates';
import { ApiError } from '../errors/apiError';
import {
  assertInvoiceOpen,
  changeInvoice,
  selectRowsWithVat,
  type EffectiveRow,
  type InvoiceChange,
  type InvoiceState,
} from '../invoices/changes';
import { createChargePostings } from '../invoices/vatShares';
import {
  Decimal,
  isGreaterThan,
  isNegative,
  isZero,
  subtractMoney,
  sumMoney,
  ZERO,
  type Money,
} from '../money';

interface WriteOffRequest {
  rows: readonly EffectiveRow[];
  account?: WriteOffAccount;
  reason?: string | null;
}

/** A larger unpaid share of the total is a bad debt, not a discount that the customer took. */
const MAX_DISCOUNT_SHARE = '0.1';

export function getDefaultWriteOffAccount({ total, paidAmount }: InvoiceState): WriteOffAccount {
  const maxDiscount = new Decimal(total).times(MAX_DISCOUNT_SHARE);
  const isBadDebt = isGreaterThan(subtractMoney(total, paidAmount), maxDiscount);
  return isBadDebt ? ACCOUNTS.badDebts : ACCOUNTS.discounts;
}

export function createWriteOffPostings(
  invoice: InvoiceState,
  account: WriteOffAccount,
  amount: Money,
): Posting[] {
  return createChargePostings(invoice, { kind: 'write_off', account, amount }).map(reversePosting);
}

/** Mirrors each fee row on `account`, because the VAT of every fee was rounded separately. */
function createFeeWriteOffPostings(rows: readonly EffectiveRow[], account: WriteOffAccount) {
  return normalizePostings(
    selectRowsWithVat(rows, 'fee').map(row => ({
      kind: row.kind === 'vat' ? 'vat' : 'write_off',
      debitAccount: row.kind === 'vat' ? ACCOUNTS.vatOwed : account,
      creditAccount: ACCOUNTS.receivables,
      amount: getBalanceChange(row, ACCOUNTS.receivables),
      vatRate: row.vatRate,
      vatAmount: row.vatAmount,
    })),
  );
}

/** Payments settle the invoice before its fees, so `writtenOffAmount` covers the fees first. */
function createLossPostings(
  invoice: InvoiceState,
  rows: readonly EffectiveRow[],
  account: WriteOffAccount,
): Posting[] {
  const { writtenOffAmount, feeTotal } = invoice;
  const amountWithoutFees = subtractMoney(writtenOffAmount, feeTotal);
  if (isNegative(amountWithoutFees)) {
    return createWriteOffPostings(invoice, account, writtenOffAmount);
  }
  return [
    ...createWriteOffPostings(invoice, account, amountWithoutFees),
    ...createFeeWriteOffPostings(rows, account),
  ];
}

function createWriteOffReversals(rows: readonly EffectiveRow[]) {
  return createReversalPostings(selectRowsWithVat(rows, 'write_off'));
}

/**
 * A reversed payment can reopen a written-off invoice. The next write-off then replaces the first,
 * so that the VAT of the whole loss is rounded once.
 */
export function planWriteOff(
  invoice: InvoiceState,
  { rows, account = getDefaultWriteOffAccount(invoice), reason }: WriteOffRequest,
  today: CalendarDate,
): InvoiceChange {
  assertInvoiceOpen(invoice);
  const amount = invoice.openAmount;
  const writtenOffAmount = sumMoney([invoice.writtenOffAmount, amount]);
  const writtenOff = changeInvoice(invoice, { writtenOffAmount }, today);
  const postings = [
    ...createLossPostings(writtenOff, rows, account),
    ...createWriteOffReversals(rows),
  ];
  return {
    invoice: writtenOff,
    entry: { date: today, sourceType: 'invoice', note: reason, postings },
    activity: { type: 'invoice_written_off', amount, reason: reason ?? undefined },
  };
}

export function planWriteOffReversal(
  invoice: InvoiceState,
  rows: readonly EffectiveRow[],
  today: CalendarDate,
): InvoiceChange {
  if (isZero(invoice.writtenOffAmount)) throw new ApiError('not_written_off');
  const postings = createWriteOffReversals(rows);
  return {
    invoice: changeInvoice(invoice, { writtenOffAmount: ZERO }, today),
    entry: { date: today, sourceType: 'invoice', postings },
    activity: { type: 'write_off_undone', amount: invoice.writtenOffAmount },
  };
}
