import assert from 'node:assert';
import { sumCentimes, type Centimes } from './centimes';
import { getMaxDate, shiftDate } from './dates';

/** Debit minus credit per account. All revenue accounts count as one, named `revenue`. */
export type Balances = Record<string, Centimes>;

export interface Entry {
  date: string;
  balances: Balances;
}

export interface Ledger {
  today: string;
  lockDate: string | null;
  balancesByDate: Record<string, Balances>;
}

/** Leaves out the accounts that add up to zero. */
export function sumBalances(...summands: Balances[]): Balances {
  const sums: Balances = {};
  for (const [account, amount] of summands.flatMap(summand => Object.entries(summand))) {
    sums[account] = (sums[account] ?? 0) + amount;
  }
  return Object.fromEntries(Object.entries(sums).filter(([, amount]) => amount !== 0));
}

export function negateBalances(balances: Balances): Balances {
  return Object.fromEntries(
    Object.entries(balances).map(([account, amount]) => [account, -amount]),
  );
}

export function addEntry(balancesByDate: Ledger['balancesByDate'], { date, balances }: Entry) {
  const sums = sumBalances(balancesByDate[date] ?? {}, balances);
  if (Object.keys(sums).length > 0) balancesByDate[date] = sums;
  else delete balancesByDate[date];
}

/** `datePrefix` is a year or a month. By default all dates are summed. */
export function sumPeriod({ balancesByDate }: Ledger, datePrefix = ''): Balances {
  const days = Object.entries(balancesByDate).filter(([date]) => date.startsWith(datePrefix));
  return sumBalances(...days.map(([, balances]) => balances));
}

export function isLocked({ lockDate, today }: Ledger, date = today): boolean {
  return lockDate !== null && date <= lockDate;
}

export function getFirstUnlockedDate({ lockDate }: Ledger, date: string): string {
  return lockDate ? getMaxDate(date, shiftDate(lockDate, 1)) : date;
}

export function getUnlockedDateOrToday(ledger: Ledger, date: string): string {
  return isLocked(ledger, date) ? ledger.today : date;
}

export function postEntry(ledger: Ledger, balances: Balances, date = ledger.today): Entry {
  assert(!isLocked(ledger, date), `date ${date} is not after lockDate ${ledger.lockDate}`);
  assert(sumCentimes(Object.values(balances)) === 0, 'balances must add up to zero');
  const entry = { date, balances };
  addEntry(ledger.balancesByDate, entry);
  return entry;
}

export function reverseEntry(ledger: Ledger, { date, balances }: Entry): Entry {
  return postEntry(ledger, negateBalances(balances), getUnlockedDateOrToday(ledger, date));
}
