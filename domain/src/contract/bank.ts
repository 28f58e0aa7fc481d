import { boolean, object } from 'yup';
import { BANK_LINE_STATUSES, type BankLine } from '../bank/line';
import type { Suggestion } from '../bank/suggestions';
import { ACCOUNTS } from '../books/accounts';
import { reasonSchema, requiredAccountSchema } from '../books/schemas';
import type { CalendarDate } from '../dates';
import type { Money } from '../money';
import { vatRateSchema } from '../schemas/decimals';
import {
  createChoiceSchema,
  emptyInputSchema,
  idInputSchema,
  uuidSchema,
} from '../schemas/primitives';
import { createNullableTextSchema } from '../schemas/text';
import { declareJson, type Endpoints } from './endpoint';
import { expenseSchema } from './expenses';
import { pageFields, type Page } from './pagination';

export const MAX_STATEMENT_MEGABYTES = 10;
export const MAX_STATEMENT_PAYMENTS = 10_000;
export const MAX_STATEMENT_DEPTH = 32;

export interface BankImportSummary {
  /** New payments: the sum of `matched` and `toReview`. */
  imported: number;
  /** Recorded as payments of invoices. */
  matched: number;
  toReview: number;
  /** Payments known from an earlier import. */
  duplicates: number;
  /** Entries that the bank has not booked yet. They are ignored. */
  pending: number;
  /** Not zero if the entries do not lead from the opening to the closing balance. */
  balanceGap: Money;
}

export interface Reconciliation {
  /** The date of the latest closing balance. */
  date: CalendarDate;
  /** The sum of the latest closing balance of each imported CHF account. */
  closingBalance: Money;
  /** Account 1020 on `date`. */
  bookBalance: Money;
  /** Credits minus debits of the CHF lines to review up to `date`. */
  reviewTotal: Money;
  /** `closingBalance` minus `bookBalance` and `reviewTotal`. */
  difference: Money;
}

export interface BankSummary {
  reviewCount: number;
  hasLines: boolean;
  /** Null until a statement with a closing balance is imported. */
  reconciliation: Reconciliation | null;
}

export const bankExpenseSchema = expenseSchema
  .pick(['supplier', 'description', 'account'])
  .shape({ vatRate: vatRateSchema.nullable() });

export const bankPostingSchema = object({
  account: requiredAccountSchema.notOneOf([ACCOUNTS.bank], 'same_account'),
  vatRate: vatRateSchema.nullable(),
  note: createNullableTextSchema(500),
});

const lineAction = {
  method: 'POST',
  access: 'bank.write',
  output: declareJson<BankLine>(),
} as const;

export const bankEndpoints = {
  importBankStatement: {
    method: 'POST',
    path: '/bank/statements',
    access: 'bank.write',
    summary:
      'Import a camt.053 or camt.054 file and record the payments that name an open invoice.',
    input: object({ acceptOtherAccount: boolean() }),
    upload: { maxMegabytes: MAX_STATEMENT_MEGABYTES },
    output: declareJson<BankImportSummary>(),
  },
  getBankSummary: {
    method: 'GET',
    path: '/bank/summary',
    access: 'records.read',
    summary: 'Count the transactions to review and compare the closing balance with account 1020.',
    input: emptyInputSchema,
    output: declareJson<BankSummary>(),
  },
  listBankLines: {
    method: 'GET',
    path: '/bank/transactions',
    access: 'records.read',
    summary: 'List bank transactions, one per payment, newest first.',
    input: object({ ...pageFields, status: createChoiceSchema(BANK_LINE_STATUSES) }),
    output: declareJson<Page<BankLine>>(),
  },
  getBankLine: {
    method: 'GET',
    path: '/bank/transactions/:id',
    access: 'records.read',
    summary: 'Read a bank transaction.',
    input: idInputSchema,
    output: declareJson<BankLine>(),
  },
  listBankSuggestions: {
    method: 'GET',
    path: '/bank/transactions/:id/suggestions',
    access: 'records.read',
    summary: 'List the journal entries, invoices and expenses that fit a transaction, best first.',
    input: idInputSchema,
    output: declareJson<Page<Suggestion>>(),
  },
  assignBankLine: {
    ...lineAction,
    path: '/bank/transactions/:id/assign',
    summary: 'Record a credit as a payment of an invoice.',
    input: idInputSchema.shape({
      invoiceId: uuidSchema.required('required'),
      acceptOverpayment: boolean(),
    }),
  },
  matchBankLine: {
    ...lineAction,
    path: '/bank/transactions/:id/match',
    summary: 'Link a transaction to the journal entry that already books it. Nothing is posted.',
    input: idInputSchema.shape({ entryId: uuidSchema.required('required') }),
  },
  payExpenseWithBankLine: {
    ...lineAction,
    path: '/bank/transactions/:id/pay-expense',
    summary: 'Record a debit as the payment of an unpaid expense with the same total.',
    input: idInputSchema.shape({ expenseId: uuidSchema.required('required') }),
  },
  bookBankLineAsExpense: {
    ...lineAction,
    path: '/bank/transactions/:id/book-expense',
    summary: 'Book a debit as a new expense.',
    input: bankExpenseSchema.concat(idInputSchema).shape({ acceptDuplicate: boolean() }),
  },
  bookBankLineToAccount: {
    ...lineAction,
    path: '/bank/transactions/:id/book',
    summary: 'Post a transaction between account 1020 and `account`.',
    input: bankPostingSchema.concat(idInputSchema),
  },
  setBankLineAside: {
    ...lineAction,
    path: '/bank/transactions/:id/set-aside',
    summary: 'Take a transaction out of review without booking it.',
    input: idInputSchema,
  },
  reopenBankLine: {
    ...lineAction,
    path: '/bank/transactions/:id/reopen',
    summary: 'Return a transaction to review. Reversing what it posted requires `reason`.',
    input: reasonSchema.partial().concat(idInputSchema),
  },
} satisfies Endpoints;
