import { ACCOUNTS } from '../books/accounts';
import { createReversalPostings } from '../books/journal';
import { reversePosting, type Posting } from '../books/postings';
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
import { isPositive, isZero, sumMoney, ZERO, type Money } from '../money';

export function getDefaultWriteOffAccount(invoice: InvoiceState): WriteOffAccount {
  return isPositive(invoice.paidAmount) ? ACCOUNTS.discounts : ACCOUNTS.badDebts;
}

export function createWriteOffPostings(
  invoice: InvoiceState,
  account: WriteOffAccount,
  amount: Money,
): Posting[] {
  return createChargePostings(invoice, { kind: 'write_off', account, amount }).map(reversePosting);
}

export function planWriteOff(
  invoice: InvoiceState,
  request: { account?: WriteOffAccount; reason?: string | null },
  today: CalendarDate,
): InvoiceChange {
  const { account = getDefaultWriteOffAccount(invoice), reason } = request;
  assertInvoiceOpen(invoice);
  const amount = invoice.openAmount;
  const writtenOffAmount = sumMoney([invoice.writtenOffAmount, amount]);
  const postings = createWriteOffPostings(invoice, account, amount);
  return {
    invoice: changeInvoice(invoice, { writtenOffAmount }, today),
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
  const postings = createReversalPostings(selectRowsWithVat(rows, 'write_off'));
  return {
    invoice: changeInvoice(invoice, { writtenOffAmount: ZERO }, today),
    entry: { date: today, sourceType: 'invoice', postings },
    activity: { type: 'write_off_undone', amount: invoice.writtenOffAmount },
  };
}
