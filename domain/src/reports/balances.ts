import { ACCOUNTS, isIncomeStatementAccount } from '../books/accounts';
import type { AccountBalance } from '../contract/reports';
import { isZero, subtractMoney, sumMoney, ZERO, type Money } from '../money';

/** Debit minus credit, keyed by account number. */
export type BalanceMap = ReadonlyMap<string, Money>;

export interface AccountMovement {
  openingBalance: Money;
  debit: Money;
  credit: Money;
  closingBalance: Money;
}

export const MOVEMENT_COLUMNS = ['openingBalance', 'debit', 'credit', 'closingBalance'] as const;

export interface TrialBalanceRow extends AccountMovement {
  account: string;
}

export function toBalanceMap(balances: readonly AccountBalance[]): BalanceMap {
  return new Map(balances.map(({ account, balance }) => [account, balance]));
}

/** Returns the accounts with a balance other than zero in any of `balanceMaps`, ordered by number. */
export function listAccountsWithBalance(...balanceMaps: BalanceMap[]): string[] {
  const entries = balanceMaps.flatMap(balances => [...balances]);
  const accounts = entries.filter(([, balance]) => !isZero(balance)).map(([account]) => account);
  return [...new Set(accounts)].sort();
}

/** Moves the income and expenses in `earlierYears` to 2970, in place of closing entries. */
export function carryResultsForward(balances: BalanceMap, earlierYears: BalanceMap): BalanceMap {
  const carried = new Map(balances);
  const getBalance = (account: string) => carried.get(account) ?? ZERO;
  for (const [account, amount] of earlierYears) {
    if (!isIncomeStatementAccount(account)) continue;
    carried.set(account, subtractMoney(getBalance(account), amount));
    carried.set(ACCOUNTS.carriedForward, sumMoney([getBalance(ACCOUNTS.carriedForward), amount]));
  }
  return carried;
}

export function buildTrialBalanceRows(
  openingBalances: BalanceMap,
  turnover: readonly AccountBalance[],
): TrialBalanceRow[] {
  const turnoverByAccount = new Map(turnover.map(row => [row.account, row]));
  const accounts = new Set([
    ...listAccountsWithBalance(openingBalances),
    ...turnoverByAccount.keys(),
  ]);
  return [...accounts].sort().map(account => {
    const openingBalance = openingBalances.get(account) ?? ZERO;
    const { debit = ZERO, credit = ZERO, balance = ZERO } = turnoverByAccount.get(account) ?? {};
    return {
      account,
      openingBalance,
      debit,
      credit,
      closingBalance: sumMoney([openingBalance, balance]),
    };
  });
}

export function sumColumns<Column extends string>(
  rows: readonly Record<NoInfer<Column>, Money>[],
  columns: readonly Column[],
): Record<Column, Money> {
  const sums = columns.map(column => [column, sumMoney(rows.map(row => row[column]))]);
  return Object.fromEntries(sums) as Record<Column, Money>;
}
