import { canClaimInputVat } from '@treuva/domain/books/inputVat';
import type { Company } from '@treuva/domain/contract/company';
import type { expenseSchema } from '@treuva/domain/contract/expenses';
import type { CalendarDate } from '@treuva/domain/dates';
import type { Document } from '@treuva/domain/documents/document';
import { DEFAULT_EXPENSE_ACCOUNT } from '@treuva/domain/expenses/categories';
import { isBooked, type Expense, type ExpenseValues } from '@treuva/domain/expenses/expense';
import { inferAccount, toExpenseValues } from '@treuva/domain/expenses/receiptValues';
import { HOME_CURRENCY } from '@treuva/domain/money';
import { STANDARD_VAT_RATE, type VatRate } from '@treuva/domain/vatRates';
import type { UseFormReturn } from 'react-hook-form';
import type { InferType } from 'yup';

export interface ExpenseFormValues extends Omit<ExpenseValues, 'amounts'> {
  amounts: { gross: string; vatRate: VatRate | null }[];
}

export type ExpenseFormOutput = InferType<typeof expenseSchema>;
export type ExpenseForm = UseFormReturn<ExpenseFormValues, unknown, ExpenseFormOutput>;

export function createEmptyValues(company: Company, today: CalendarDate): ExpenseFormValues {
  return {
    date: today,
    supplier: '',
    contactId: null,
    description: '',
    account: DEFAULT_EXPENSE_ACCOUNT,
    amounts: [{ gross: '', vatRate: canClaimInputVat(company, today) ? STANDARD_VAT_RATE : null }],
    currency: HOME_CURRENCY,
    foreignTotal: null,
    paymentMethod: 'bank',
    dueDate: null,
    reference: '',
    documentId: null,
  };
}

/** A booked expense is a template for the next one, so it passes on no dates and no receipt. */
export function toFormValues(expense: Expense, today: CalendarDate): ExpenseFormValues {
  // A bill that was paid on a later day is entered as unpaid again.
  const wasPaidLater = expense.paidDate !== null && expense.paidDate !== expense.date;
  const values: ExpenseValues = wasPaidLater ? { ...expense, paymentMethod: 'unpaid' } : expense;
  if (!isBooked(expense)) return values;
  return { ...values, date: today, dueDate: null, reference: null, documentId: null };
}

/** Returns `values` with `document` as the receipt, and with whatever was read from it. */
export function applyDocument(
  values: ExpenseFormValues,
  { id, suggestion, ocrText, suggestedContactId, suggestedContactName }: Document,
  today: CalendarDate,
): ExpenseFormValues {
  if (!suggestion) return { ...values, documentId: id };
  const { amounts, supplier, paymentMethod, ...receiptValues } = toExpenseValues(suggestion, today);
  const hasCategory = values.account !== DEFAULT_EXPENSE_ACCOUNT;
  return {
    ...values,
    ...receiptValues,
    documentId: id,
    supplier: suggestedContactName ?? (supplier || values.supplier),
    contactId: suggestedContactId,
    // A reading recognizes a bill, but not whose money paid a receipt.
    paymentMethod: paymentMethod === 'unpaid' ? paymentMethod : values.paymentMethod,
    account: hasCategory ? values.account : (inferAccount(ocrText ?? '') ?? values.account),
    amounts: amounts.length > 0 ? amounts : [{ gross: '', vatRate: null }],
  };
}
