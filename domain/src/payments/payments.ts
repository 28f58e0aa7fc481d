import { ACCOUNTS } from '../books/accounts';
import { getCorrectionDate } from '../books/corrections';
import { assertNotInFuture, createReversalPostings } from '../books/journal';
import { calculateBalances, normalizePostings, type Posting } from '../books/postings';
import type { Payment } from '../contract/payments';
import type { CalendarDate } from '../dates';
import { ApiError } from '../errors/apiError';
import {
  assertInvoiceOpen,
  changeInvoice,
  type EffectiveRow,
  type InvoiceChange,
  type InvoiceState,
} from '../invoices/changes';
import {
  getMinMoney,
  isGreaterThan,
  isPositive,
  negateMoney,
  subtractMoney,
  sumMoney,
  ZERO,
  type Money,
} from '../money';

export interface Transfer {
  amount: Money;
  date?: CalendarDate;
  note?: string | null;
}

export interface PaymentRequest extends Transfer {
  acceptOverpayment?: boolean;
  /** A bank statement proves the payment, so a paid or cancelled invoice takes it as credit. */
  isOnStatement?: boolean;
}

export interface PaymentPlan extends InvoiceChange {
  payment: Pick<Payment, 'method' | 'amount' | 'appliedAmount' | 'date' | 'note'>;
}

interface ReversalRequest {
  payment: Payment;
  reason: string;
  rows: readonly EffectiveRow[];
  creditBalance: Money;
  lockDate: CalendarDate | null;
}

export function createRefundPostings(amount: Money): Posting[] {
  return normalizePostings([
    {
      kind: 'customer_credit',
      debitAccount: ACCOUNTS.customerCredit,
      creditAccount: ACCOUNTS.bank,
      amount,
    },
  ]);
}

/** The part of `amount` that would become customer credit. */
export function calculateExcess(invoice: Pick<InvoiceState, 'openAmount'>, amount: Money): Money {
  return subtractMoney(amount, getMinMoney(amount, invoice.openAmount));
}

function assertPayable(invoice: InvoiceState, { isOnStatement }: PaymentRequest): void {
  // Money for a written-off invoice is not credit: the write-off must be undone first.
  const acceptsCredit = invoice.number !== null && !isPositive(invoice.writtenOffAmount);
  if (isOnStatement && acceptsCredit) return;
  assertInvoiceOpen(invoice);
}

export function planPayment(
  invoice: InvoiceState,
  request: PaymentRequest,
  today: CalendarDate,
): PaymentPlan {
  const { amount, date = today, note = null } = request;
  assertPayable(invoice, request);
  assertNotInFuture(date, today);
  const excess = calculateExcess(invoice, amount);
  if (isPositive(excess) && !request.acceptOverpayment)
    throw new ApiError('overpayment', { excess });

  const appliedAmount = subtractMoney(amount, excess);
  const debitAccount = ACCOUNTS.bank;
  const postings = normalizePostings([
    { kind: 'payment', debitAccount, creditAccount: ACCOUNTS.receivables, amount: appliedAmount },
    {
      kind: 'customer_credit',
      debitAccount,
      creditAccount: ACCOUNTS.customerCredit,
      amount: excess,
    },
  ]);
  return {
    invoice: changeInvoice(
      invoice,
      { paidAmount: sumMoney([invoice.paidAmount, appliedAmount]) },
      today,
    ),
    payment: { method: 'bank', amount, appliedAmount, date, note },
    entry: { date, sourceType: 'payment', note, postings },
    creditChange: excess,
    activity: { type: 'payment_recorded', amount, date },
  };
}

function createPaymentReversalPostings(invoice: InvoiceState, { payment, rows }: ReversalRequest) {
  if (invoice.status !== 'cancelled') {
    return createReversalPostings(rows.filter(row => row.sourceId === payment.id));
  }
  // Cancelling turned the whole payment into credit, which also gave applied credit back.
  if (payment.method === 'credit') throw new ApiError('invoice_locked');
  return createRefundPostings(payment.amount);
}

export function planPaymentReversal(
  invoice: InvoiceState,
  request: ReversalRequest,
  today: CalendarDate,
): InvoiceChange {
  const { payment, reason, creditBalance, lockDate } = request;
  if (payment.reversedAt) throw new ApiError('payment_already_reversed');
  const postings = createPaymentReversalPostings(invoice, request);
  const withdrawnCredit = calculateBalances(postings)[ACCOUNTS.customerCredit] ?? ZERO;
  if (isGreaterThan(withdrawnCredit, creditBalance)) {
    throw new ApiError('credit_spent', { amount: withdrawnCredit });
  }

  const paidAmount = subtractMoney(invoice.paidAmount, payment.appliedAmount);
  const sourceType = payment.method === 'credit' ? 'credit' : 'payment';
  const date = getCorrectionDate(payment.date, lockDate, today);
  return {
    invoice: changeInvoice(invoice, { paidAmount }, today),
    entry: { date, sourceType, note: reason, postings },
    creditChange: negateMoney(withdrawnCredit),
    activity: { type: 'payment_reversed', amount: payment.amount, reason },
  };
}
