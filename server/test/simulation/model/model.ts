import type { Centimes } from './centimes';
import { getMaxDate } from './dates';
import type { Invoice } from './invoices';
import type { Entry, Ledger } from './ledger';
import type { Payment } from './payments';

export interface Customer {
  id: string;
  paymentTermDays: number;
  credit: Centimes;
}

export interface Expense {
  id: string;
  status: 'unpaid' | 'paid' | 'reversed';
  total: Centimes;
  /** The account that the first of `entries` credits. */
  creditAccount: string;
  entries: Entry[];
  /** Set while a payment that was recorded after the booking is in effect. */
  payment: Entry | null;
}

interface ManualEntry extends Entry {
  id: string;
  isReversed: boolean;
}

export interface BankTransfer {
  /** Unique. It is the model's id of the bank line and of whatever the line posts. */
  text: string;
  /** Negative for a debit. */
  amount: Centimes;
  invoiceId?: string;
  expenseId?: string;
}

export interface BankLine extends BankTransfer {
  postingDate: string;
  resolution:
    | { type: 'setAside' }
    | { type: 'account'; entry: Entry }
    | { type: 'payment' | 'match' | 'expensePayment'; sourceId: string }
    | null;
}

/** The expected state of one company, with its records by id. It shares no code with domain/. */
export interface Model extends Ledger {
  issuedCount: number;
  reminderFee: Centimes;
  customers: Record<string, Customer>;
  invoices: Record<string, Invoice>;
  payments: Record<string, Payment>;
  expenses: Record<string, Expense>;
  manualEntries: Record<string, ManualEntry>;
  bankLines: Record<string, BankLine>;
}

export function createModel(today: string, reminderFee: Centimes, customers: Customer[]): Model {
  return {
    today,
    lockDate: null,
    balancesByDate: {},
    issuedCount: 0,
    reminderFee,
    customers: Object.fromEntries(customers.map(customer => [customer.id, customer])),
    invoices: {},
    payments: {},
    expenses: {},
    manualEntries: {},
    bankLines: {},
  };
}

export function findBankLine(model: Model, sourceId: string): BankLine | undefined {
  return Object.values(model.bankLines).find(
    ({ resolution }) => resolution && 'sourceId' in resolution && resolution.sourceId === sourceId,
  );
}

/** The line cannot be booked again before `reversal`, or its money would count twice until then. */
export function releaseBankLine(line: BankLine | undefined, reversal: Entry) {
  if (!line) return;
  line.resolution = null;
  line.postingDate = getMaxDate(line.postingDate, reversal.date);
}
