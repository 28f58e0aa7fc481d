import { object } from 'yup';
import { requiredAccountSchema } from '../books/schemas';
import type { CalendarDate, DateRange } from '../dates';
import type { Money } from '../money';
import type { AccountMovement, TrialBalanceRow } from '../reports/balances';
import type { StatementLine } from '../reports/statements';
import {
  createChoiceSchema,
  dateRangeFields,
  dateSchema,
  languageSchema,
} from '../schemas/primitives';
import { JOURNAL_SCAN_TIMEOUT_MS, type JournalListRow } from './books';
import { declareJson, FILE_OUTPUT, type Endpoints } from './endpoint';
import { pageFields, type Page } from './pagination';

export const REPORT_TYPES = [
  'incomeStatement',
  'balanceSheet',
  'trialBalance',
  'agedReceivables',
] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const TABLE_FORMATS = ['pdf', 'xlsx'] as const;
export type TableFormat = (typeof TABLE_FORMATS)[number];

export const JOURNAL_FORMATS = ['csv', 'xlsx', 'hledger'] as const;

export const AGE_BUCKETS = [
  'notDue',
  'overdue1To30',
  'overdue31To60',
  'overdue61To90',
  'overdueOver90',
] as const;
type AgedAmounts = Record<(typeof AGE_BUCKETS)[number] | 'total', Money>;

export interface AccountBalance {
  account: string;
  debit: Money;
  credit: Money;
  /** Debit minus credit. */
  balance: Money;
}

export interface LedgerRow extends JournalListRow {
  /** The account's balance after this row, as debit minus credit. */
  balance: Money;
}

export interface AccountLedger extends Page<LedgerRow>, AccountMovement {}

export interface IncomeStatement {
  period: DateRange;
  previousPeriod: DateRange;
  lines: StatementLine[];
  result: Money;
}

export interface BalanceSheet {
  date: CalendarDate;
  /** The end of the previous fiscal year. */
  previousDate: CalendarDate;
  assets: StatementLine[];
  liabilitiesAndEquity: StatementLine[];
}

export interface TrialBalance {
  period: DateRange;
  items: TrialBalanceRow[];
  totals: AccountMovement;
}

export interface AgedCustomer extends AgedAmounts {
  /** The contact's id. */
  id: string;
  name: string;
}

/** Largest total first. `totals` covers all pages. */
export interface AgedReceivables extends Page<AgedCustomer> {
  date: CalendarDate;
  totals: AgedAmounts;
}

const periodSchema = object(dateRangeFields);
const reportDateSchema = object({ to: dateSchema });

/** `language` defaults to the user's. */
const exportSchema = periodSchema.shape({ language: languageSchema });
const tableExportSchema = exportSchema.shape({ format: createChoiceSchema(TABLE_FORMATS) });

export const reportEndpoints = {
  getBalances: {
    method: 'GET',
    path: '/reports/balances',
    access: 'records.read',
    summary: 'Sum each account over a period, all time by default.',
    input: periodSchema,
    output: declareJson<{ items: AccountBalance[] }>(),
  },
  getAccountLedger: {
    method: 'GET',
    path: '/reports/ledger',
    access: 'records.read',
    summary: 'List the rows of one account with its running balance, newest first.',
    input: periodSchema.shape({ ...pageFields, account: requiredAccountSchema }),
    output: declareJson<AccountLedger>(),
  },
  getIncomeStatement: {
    method: 'GET',
    path: '/reports/income-statement',
    access: 'records.read',
    summary: 'Read the income statement, by default for the fiscal year to date.',
    input: periodSchema,
    output: declareJson<IncomeStatement>(),
  },
  getBalanceSheet: {
    method: 'GET',
    path: '/reports/balance-sheet',
    access: 'records.read',
    summary: 'Read the balance sheet at the end of the day `to`, today by default.',
    input: reportDateSchema,
    output: declareJson<BalanceSheet>(),
  },
  getTrialBalance: {
    method: 'GET',
    path: '/reports/trial-balance',
    access: 'records.read',
    summary: 'Read the trial balance, by default for the fiscal year to date.',
    input: periodSchema,
    output: declareJson<TrialBalance>(),
  },
  getAgedReceivables: {
    method: 'GET',
    path: '/reports/aged-receivables',
    access: 'records.read',
    summary: 'Read what each customer owed at the end of the day `to`, by days overdue.',
    input: reportDateSchema.shape(pageFields),
    output: declareJson<AgedReceivables>(),
  },
  exportReport: {
    method: 'GET',
    path: '/exports/report',
    access: 'records.read',
    summary: 'Download a report, as PDF by default.',
    input: tableExportSchema.shape({ type: createChoiceSchema(REPORT_TYPES).required('required') }),
    output: FILE_OUTPUT,
  },
  exportAccountLedger: {
    method: 'GET',
    path: '/exports/ledger',
    access: 'records.read',
    summary: 'Download the ledger of one account, as PDF by default.',
    input: tableExportSchema.shape({ account: requiredAccountSchema }),
    output: FILE_OUTPUT,
    timeoutMs: JOURNAL_SCAN_TIMEOUT_MS,
  },
  exportJournal: {
    method: 'GET',
    path: '/exports/journal',
    access: 'records.read',
    summary: 'Download the journal, by default all of it as CSV.',
    input: exportSchema.shape({ format: createChoiceSchema(JOURNAL_FORMATS) }),
    output: FILE_OUTPUT,
    timeoutMs: JOURNAL_SCAN_TIMEOUT_MS,
  },
} satisfies Endpoints;
