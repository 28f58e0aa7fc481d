import type { CalendarDate, Timestamp } from '../dates';
import type { Money } from '../money';
import { hasPermission, type Role } from '../roles';
import type { VatRate } from '../vatRates';

export const EXPENSE_STATUSES = ['proposed', 'unpaid', 'paid', 'reversed'] as const;
export type ExpenseStatus = (typeof EXPENSE_STATUSES)[number];

export const PAYMENT_METHODS = ['bank', 'cash', 'private'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_CHOICES = [...PAYMENT_METHODS, 'unpaid'] as const;
export type PaymentChoice = (typeof PAYMENT_CHOICES)[number];

export interface ExpenseAmount {
  /** In CHF, including VAT. */
  gross: Money;
  /** Null if the receipt shows no Swiss VAT. */
  vatRate: VatRate | null;
}

/** What a user enters. */
export interface ExpenseValues {
  /** The date on the receipt. */
  date: CalendarDate;
  supplier: string;
  contactId: string | null;
  description: string | null;
  /** The expense or asset account that is debited. */
  account: string;
  amounts: ExpenseAmount[];
  /** The receipt's currency, ISO 4217. `amounts` are in CHF regardless. */
  currency: string;
  /** The total in `currency`. Null for CHF. */
  foreignTotal: Money | null;
  paymentMethod: PaymentChoice;
  dueDate: CalendarDate | null;
  /** The bill's QR or creditor reference, by which a bank payment is matched. */
  reference: string | null;
  /** A proposal's document, or the first voucher of a booked expense's entry. */
  documentId: string | null;
}

export interface Expense extends ExpenseValues {
  id: string;
  companyId: string;
  status: ExpenseStatus;
  total: Money;
  /** The input VAT that was claimed. Zero for a proposal. */
  inputVat: Money;
  paidDate: CalendarDate | null;
  /** The journal entry that debits `account`. Null for a proposal. */
  entryId: string | null;
  reversalReason: string | null;
  createdBy: string;
  createdByName: string;
  createdAt: Timestamp;
}

export function isBooked({ status }: Pick<Expense, 'status'>): boolean {
  return status === 'unpaid' || status === 'paid';
}

export function isOverdue({ status, dueDate }: Expense, today: CalendarDate): boolean {
  return status === 'unpaid' && dueDate !== null && dueDate < today;
}

/** As with draft invoices, a Member deletes only their own. */
export function canDeleteProposal(proposal: Expense, role: Role, userId: string): boolean {
  return hasPermission(role, proposal.createdBy === userId ? 'expenses.write' : 'books.write');
}
