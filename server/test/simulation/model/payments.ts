import type { Centimes } from './centimes';
import { getOpenAmount } from './invoices';
import { isLocked, postEntry, reverseEntry, type Balances } from './ledger';
import { findBankLine, releaseBankLine, type Model } from './model';

export interface Payment {
  id: string;
  invoiceId: string;
  origin: 'typed' | 'imported' | 'credit';
  date: string;
  amount: Centimes;
  appliedAmount: Centimes;
  isReversed: boolean;
}

function toBalances({ origin, amount }: Payment, appliedAmount: Centimes): Balances {
  const receivedAmount = origin === 'credit' ? 0 : amount;
  return { 1020: receivedAmount, 1100: -appliedAmount, 2030: appliedAmount - receivedAmount };
}

/** Cancelling an invoice turns all of its payments into credit. */
function getBalancesInEffect(model: Model, payment: Payment): Balances {
  const isCancelled = model.invoices[payment.invoiceId].state === 'cancelled';
  return toBalances(payment, isCancelled ? 0 : payment.appliedAmount);
}

export function addPayment(
  model: Model,
  values: Omit<Payment, 'date' | 'appliedAmount' | 'isReversed'>,
  date: string,
) {
  const invoice = model.invoices[values.invoiceId];
  const appliedAmount = Math.min(values.amount, getOpenAmount(invoice));
  const payment = { ...values, date, appliedAmount, isReversed: false };
  const { balances } = postEntry(model, toBalances(payment, appliedAmount), date);
  model.payments[payment.id] = payment;
  model.customers[invoice.customerId].credit -= balances[2030];
  invoice.paidAmount += appliedAmount;
}

export function getPaymentReversalErrors(model: Model, payment: Payment) {
  const { state, customerId } = model.invoices[payment.invoiceId];
  return {
    payment_already_reversed: payment.isReversed,
    invoice_locked: state === 'cancelled' && payment.origin === 'credit',
    credit_spent: -getBalancesInEffect(model, payment)[2030] > model.customers[customerId].credit,
    period_locked: isLocked(model),
  };
}

export function reversePayment(model: Model, payment: Payment) {
  const invoice = model.invoices[payment.invoiceId];
  const balances = getBalancesInEffect(model, payment);
  const reversal = reverseEntry(model, { date: payment.date, balances });
  model.customers[invoice.customerId].credit -= reversal.balances[2030];
  invoice.paidAmount -= payment.appliedAmount;
  payment.isReversed = true;
  releaseBankLine(findBankLine(model, payment.id), reversal);
}

/** Returns the typed payments in effect that no bank line is matched to. */
export function listUnmatchedPayments(model: Model, invoiceId?: string): Payment[] {
  return Object.values(model.payments)
    .filter(payment => payment.invoiceId === invoiceId && payment.origin === 'typed')
    .filter(payment => !payment.isReversed && !findBankLine(model, payment.id));
}
