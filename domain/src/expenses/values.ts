import { assertNotInFuture } from '../books/journal';
import { addDays, type CalendarDate } from '../dates';
import { createValidationError } from '../errors/apiError';
import { HOME_CURRENCY, sumMoney, type Money } from '../money';
import { DEFAULT_EXPENSE_ACCOUNT } from './categories';
import type { ExpenseAmount, ExpenseValues } from './expense';

const DEFAULT_PAYMENT_TERM_DAYS = 30;

type ExpenseInput = Partial<Omit<ExpenseValues, 'amounts'>> & {
  supplier: string;
  amounts: (Partial<ExpenseAmount> & { gross: Money })[];
};

export function getDefaultDueDate(date: CalendarDate): CalendarDate {
  return addDays(date, DEFAULT_PAYMENT_TERM_DAYS);
}

export function sumGross(amounts: readonly { gross: Money }[]): Money {
  return sumMoney(amounts.map(({ gross }) => gross));
}

/** Fills in the defaults and checks the dates. Throws `invalid_input`. */
export function resolveExpenseValues(input: ExpenseInput, today: CalendarDate): ExpenseValues {
  const { date = today, currency = HOME_CURRENCY } = input;
  const paymentMethod = input.paymentMethod ?? (input.dueDate ? 'unpaid' : 'bank');
  const dueDate = paymentMethod === 'unpaid' ? (input.dueDate ?? getDefaultDueDate(date)) : null;
  const isForeign = currency !== HOME_CURRENCY;
  assertNotInFuture(date, today);
  if (dueDate && dueDate < date) throw createValidationError({ dueDate: 'date_before_start' });
  return {
    date,
    supplier: input.supplier,
    contactId: input.contactId ?? null,
    description: input.description ?? null,
    account: input.account ?? DEFAULT_EXPENSE_ACCOUNT,
    // Foreign VAT is not deductible, so it stays part of the cost.
    amounts: input.amounts.map(({ gross, vatRate = null }) => ({
      gross,
      vatRate: isForeign ? null : vatRate,
    })),
    currency,
    foreignTotal: isForeign ? (input.foreignTotal ?? null) : null,
    paymentMethod,
    dueDate,
    reference: input.reference ?? null,
    documentId: input.documentId ?? null,
  };
}
