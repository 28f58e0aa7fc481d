import { array, boolean, object } from 'yup';
import { reasonSchema } from '../books/schemas';
import { isPurchaseAccount } from '../expenses/categories';
import {
  EXPENSE_STATUSES,
  PAYMENT_CHOICES,
  PAYMENT_METHODS,
  type Expense,
} from '../expenses/expense';
import type { Money } from '../money';
import { positiveMoneySchema, vatRateSchema } from '../schemas/decimals';
import {
  accountNumberSchema,
  createChoiceSchema,
  dateRangeFields,
  dateSchema,
  emptyInputSchema,
  idInputSchema,
  uuidSchema,
} from '../schemas/primitives';
import {
  convertToUpperCase,
  createNullableTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  transformString,
} from '../schemas/text';
import { normalizeReference } from '../swiss/reference';
import { VAT_RATES } from '../vatRates';
import { declareJson, EMPTY_OUTPUT, type Endpoints } from './endpoint';
import { pageFields, type Page } from './pagination';

export interface ExpenseSummary {
  proposedCount: number;
  unpaidCount: number;
  /** Equals the balance of account 2000. */
  unpaidTotal: Money;
  /** Part of `unpaidTotal`. */
  overdueTotal: Money;
}

/** A supplier with the values of its latest booked expense. */
export type RecentSupplier = Pick<Expense, 'supplier' | 'contactId' | 'account' | 'paymentMethod'>;

export const expenseAmountSchema = object({
  gross: positiveMoneySchema.required('required'),
  vatRate: vatRateSchema.nullable(),
});

export const expenseSchema = object({
  /** Today by default. */
  date: dateSchema,
  supplier: createRequiredTextSchema(200),
  contactId: uuidSchema.nullable(),
  description: createNullableTextSchema(200),
  /** 6700 by default. */
  account: accountNumberSchema.test(
    'purchase',
    'invalid_choice',
    account => !account || isPurchaseAccount(account),
  ),
  amounts: array(expenseAmountSchema)
    .required('required')
    .min(1, 'required')
    .max(VAT_RATES.length, 'too_many'),
  currency: createTextSchema(3)
    .transform(convertToUpperCase)
    .matches(/^[A-Z]{3}$/, 'invalid'),
  foreignTotal: positiveMoneySchema.nullable(),
  /** By default `unpaid` if there is a `dueDate`, otherwise `bank`. */
  paymentMethod: createChoiceSchema(PAYMENT_CHOICES),
  /** By default 30 days after `date`. Ignored unless the expense is unpaid. */
  dueDate: dateSchema.nullable(),
  reference: createNullableTextSchema(40).transform(transformString(normalizeReference)),
  documentId: uuidSchema.nullable(),
});

const saveSchema = expenseSchema.shape({
  /** Saves despite `duplicate_expense` or `document_already_booked`. */
  acceptDuplicate: boolean(),
});

const bookingSchema = saveSchema.shape({
  /** Posts today if `date` is in a locked period, instead of failing with `period_locked`. */
  acceptLatePosting: boolean(),
});

/** By bank and today by default. */
export const expensePaymentSchema = object({
  date: dateSchema,
  paymentMethod: createChoiceSchema(PAYMENT_METHODS),
});

export const expenseEndpoints = {
  listExpenses: {
    method: 'GET',
    path: '/expenses',
    access: 'records.read',
    summary: 'List expenses, newest first. `q` searches supplier, description and total.',
    input: object({
      ...pageFields,
      ...dateRangeFields,
      q: createTextSchema(200),
      status: createChoiceSchema(EXPENSE_STATUSES),
      account: accountNumberSchema,
      contactId: uuidSchema,
    }),
    output: declareJson<Page<Expense>>(),
  },
  getExpenseSummary: {
    method: 'GET',
    path: '/expenses/summary',
    access: 'records.read',
    summary: 'Count proposals and sum the unpaid bills.',
    input: emptyInputSchema,
    output: declareJson<ExpenseSummary>(),
  },
  listRecentSuppliers: {
    method: 'GET',
    path: '/expenses/suppliers',
    access: 'records.read',
    summary: 'List the latest suppliers that match `q` or `contactId`, with the values last used.',
    input: object({ q: createTextSchema(200), contactId: uuidSchema }),
    output: declareJson<Page<RecentSupplier>>(),
  },
  createExpense: {
    method: 'POST',
    path: '/expenses',
    access: 'expenses.write',
    summary: 'Book an expense, or propose it if the role cannot book.',
    input: bookingSchema,
    output: declareJson<Expense>(),
  },
  getExpense: {
    method: 'GET',
    path: '/expenses/:id',
    access: 'records.read',
    summary: 'Read an expense.',
    input: idInputSchema,
    output: declareJson<Expense>(),
  },
  updateExpense: {
    method: 'PATCH',
    path: '/expenses/:id',
    access: 'expenses.write',
    summary: 'Change a proposal.',
    input: saveSchema.partial().concat(idInputSchema),
    output: declareJson<Expense>(),
  },
  deleteExpense: {
    method: 'DELETE',
    path: '/expenses/:id',
    access: 'expenses.write',
    summary: 'Delete a proposal. A Member can delete only their own.',
    input: idInputSchema,
    output: EMPTY_OUTPUT,
  },
  bookExpense: {
    method: 'POST',
    path: '/expenses/:id/book',
    access: 'books.write',
    summary: 'Book a proposal, optionally with changed values.',
    input: bookingSchema.partial().concat(idInputSchema),
    output: declareJson<Expense>(),
  },
  payExpense: {
    method: 'POST',
    path: '/expenses/:id/pay',
    access: 'books.write',
    summary: 'Record the full payment of an unpaid expense.',
    input: expensePaymentSchema.concat(idInputSchema),
    output: declareJson<Expense>(),
  },
  undoExpensePayment: {
    method: 'POST',
    path: '/expenses/:id/undo-payment',
    access: 'postings.correct',
    summary: 'Make a paid expense unpaid.',
    input: reasonSchema.concat(idInputSchema),
    output: declareJson<Expense>(),
  },
  reverseExpense: {
    method: 'POST',
    path: '/expenses/:id/reverse',
    access: 'postings.correct',
    summary: 'Reverse a booked expense together with its payment.',
    input: reasonSchema.concat(idInputSchema),
    output: declareJson<Expense>(),
  },
} satisfies Endpoints;
