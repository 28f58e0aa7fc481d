import { ACCOUNTS } from '../books/accounts';
import type { AccountPair } from '../books/manualEntries';
import type { BankEntry, Direction, EntryDetail } from './statement';

export const BANK_LINE_STATUSES = ['review', 'booked', 'set_aside'] as const;
export type BankLineStatus = (typeof BANK_LINE_STATUSES)[number];

export type ReviewReason =
  | NonNullable<EntryDetail['defect']>
  | 'foreign_currency'
  | 'possible_duplicate'
  | 'reopened'
  | 'reversal'
  | 'debit'
  | 'no_reference'
  | 'unknown_reference'
  | 'typed_payment'
  | 'invoice_closed'
  | 'overpayment'
  | 'future_date';

/** `match` links the line to an existing journal entry. The others post a new one. */
type Resolution = 'invoice_payment' | 'expense_payment' | 'expense' | 'account' | 'match';

/** One payment on the bank account, and what the books made of it. */
export interface BankLine
  extends
    Pick<BankEntry, 'account' | 'bookingDate' | 'currency' | 'isReversal'>,
    Pick<EntryDetail, 'amount' | 'direction' | 'reference' | 'counterparty' | 'text'> {
  id: string;
  status: BankLineStatus;
  /** Why the line was not booked automatically. */
  reviewReason: ReviewReason | null;
  /** Set while the line is booked, like `entryId`. */
  resolution: Resolution | null;
  /** The journal entry. */
  entryId: string | null;
  /** The invoice that the line paid. */
  invoiceId: string | null;
  /** Details arrived after the line was resolved. Reopening it applies them. */
  hasDeferredDetails: boolean;
}

/** True if reopening the line reverses a posting. */
export function hasOwnPosting({ resolution }: Pick<BankLine, 'resolution'>): boolean {
  return resolution !== null && resolution !== 'match';
}

export function getAccountPair(direction: Direction, counterAccount: string): AccountPair {
  return direction === 'credit'
    ? { debitAccount: ACCOUNTS.bank, creditAccount: counterAccount }
    : { debitAccount: counterAccount, creditAccount: ACCOUNTS.bank };
}
