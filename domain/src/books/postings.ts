import {
  getAbsoluteMoney,
  isNegative,
  isZero,
  negateMoney,
  subtractMoney,
  sumMoney,
  ZERO,
  type Money,
} from '../money';
import type { VatRate } from '../vatRates';

export const SOURCE_TYPES = [
  'invoice',
  'payment',
  'manual',
  'credit',
  'expense',
  'opening',
  'bank',
  'vat',
] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];

export type PostingKind =
  | 'revenue'
  | 'vat'
  | 'rounding'
  | 'payment'
  | 'fee'
  | 'customer_credit'
  | 'write_off'
  | 'expense'
  | 'input_vat'
  | 'opening'
  | 'manual'
  | 'vat_settlement';

/** One journal row. `amount` is positive; the two accounts give the direction. */
export interface Posting {
  kind: PostingKind;
  debitAccount: string;
  creditAccount: string;
  amount: Money;
  /** Set on a net row and on its VAT row. Null keeps the row out of the VAT figures. */
  vatRate: VatRate | null;
  /** The VAT that belongs to a net row. Informational: it never enters a balance. */
  vatAmount: Money;
}

export type SignedPosting = Omit<Posting, 'vatRate' | 'vatAmount'> & Partial<Posting>;

/** Drops zero rows and swaps the accounts of negative ones. */
export function normalizePostings(rows: readonly SignedPosting[]): Posting[] {
  return rows
    .filter(row => !isZero(row.amount))
    .map(row => {
      const posting = {
        ...row,
        amount: getAbsoluteMoney(row.amount),
        vatRate: row.vatRate ?? null,
        vatAmount: getAbsoluteMoney(row.vatAmount ?? ZERO),
      };
      return isNegative(row.amount) ? reversePosting(posting) : posting;
    });
}

export function reversePosting(posting: Posting): Posting {
  return {
    kind: posting.kind,
    debitAccount: posting.creditAccount,
    creditAccount: posting.debitAccount,
    amount: posting.amount,
    vatRate: posting.vatRate,
    vatAmount: posting.vatAmount,
  };
}

/** Returns debit minus credit per account, without the accounts that net to zero. */
export function calculateBalances(postings: readonly Posting[]): Record<string, Money> {
  const balances = new Map<string, Money>();
  for (const { debitAccount, creditAccount, amount } of postings) {
    balances.set(debitAccount, sumMoney([balances.get(debitAccount) ?? ZERO, amount]));
    balances.set(creditAccount, subtractMoney(balances.get(creditAccount) ?? ZERO, amount));
  }
  return Object.fromEntries([...balances].filter(([, balance]) => !isZero(balance)));
}

/** Returns debit minus credit for `account`, which is one of the posting's two accounts. */
export function getBalanceChange(posting: Posting, account: string): Money {
  return posting.debitAccount === account ? posting.amount : negateMoney(posting.amount);
}

export function getCounterAccount(posting: Posting, account: string): string {
  return posting.debitAccount === account ? posting.creditAccount : posting.debitAccount;
}
