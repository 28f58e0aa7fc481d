import { ACCOUNTS } from '../books/accounts';
import { assertNotInFuture } from '../books/journal';
import { normalizePostings } from '../books/postings';
import type { CalendarDate } from '../dates';
import { ApiError } from '../errors/apiError';
import {
  assertInvoiceOpen,
  changeInvoice,
  type InvoiceState,
  type PlannedEntry,
} from '../invoices/changes';
import { getMinMoney, isGreaterThan, isZero, negateMoney, sumMoney, type Money } from '../money';
import { createRefundPostings, type PaymentPlan, type Transfer } from './payments';

function assertCreditCovers(balance: Money, amount: Money): void {
  if (isZero(balance) || isGreaterThan(amount, balance)) {
    throw new ApiError('credit_insufficient', { balance });
  }
}

export function planCreditApplication(
  invoice: InvoiceState,
  request: { creditBalance: Money; amount?: Money },
  today: CalendarDate,
): PaymentPlan {
  const { openAmount } = invoice;
  const { creditBalance, amount = getMinMoney(creditBalance, openAmount) } = request;
  assertInvoiceOpen(invoice);
  assertCreditCovers(creditBalance, amount);
  if (isGreaterThan(amount, openAmount))
    throw new ApiError('credit_exceeds_open_amount', { openAmount });

  const postings = normalizePostings([
    {
      kind: 'customer_credit',
      debitAccount: ACCOUNTS.customerCredit,
      creditAccount: ACCOUNTS.receivables,
      amount,
    },
  ]);
  return {
    invoice: changeInvoice(invoice, { paidAmount: sumMoney([invoice.paidAmount, amount]) }, today),
    payment: { method: 'credit', amount, appliedAmount: amount, date: today, note: null },
    entry: { date: today, sourceType: 'credit', postings },
    creditChange: negateMoney(amount),
    activity: { type: 'credit_applied', amount },
  };
}

export function planCreditRefund(
  creditBalance: Money,
  refund: Transfer,
  today: CalendarDate,
): PlannedEntry {
  const { amount, date = today, note } = refund;
  assertNotInFuture(date, today);
  assertCreditCovers(creditBalance, amount);
  return { date, sourceType: 'credit', note, postings: createRefundPostings(amount) };
}
