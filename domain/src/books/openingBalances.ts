import type { Money } from '../money';
import { ACCOUNTS, assertNoControlAccount, isControlAccount } from './accounts';
import { calculateBalances, normalizePostings, type Posting } from './postings';

export interface OpeningBalance {
  account: string;
  /** Debit minus credit. */
  balance: Money;
}

export function acceptsOpeningBalance(account: string): boolean {
  return account !== ACCOUNTS.opening && !isControlAccount(account);
}

export function createOpeningPostings(balances: readonly OpeningBalance[]): Posting[] {
  assertNoControlAccount(balances.map(({ account }) => account));
  return normalizePostings(
    balances.map(({ account, balance }) => ({
      kind: 'opening',
      debitAccount: account,
      creditAccount: ACCOUNTS.opening,
      amount: balance,
    })),
  );
}

export function toOpeningBalances(postings: readonly Posting[]): OpeningBalance[] {
  return Object.entries(calculateBalances(postings))
    .filter(([account]) => account !== ACCOUNTS.opening)
    .map(([account, balance]) => ({ account, balance }));
}
