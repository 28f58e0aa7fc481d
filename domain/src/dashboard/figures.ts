import { isExpenseAccount, isRevenueAccount } from '../books/accounts';
import { addMonths, type Month } from '../dates';
import { Decimal, isZero, negateMoney, subtractMoney, sumMoney, ZERO, type Money } from '../money';

export type FigureName = 'revenue' | 'expenses' | 'result';

/** Net of VAT. */
export type Figures = Record<FigureName, Money>;

export interface MonthFigures extends Figures {
  month: Month;
}

/** A month without postings is absent. */
export type FiguresByMonth = Partial<Record<Month, Omit<Figures, 'result'>>>;

/** Each `balance` is debit minus credit. */
export function calculateFigures(
  balances: readonly { account: string; balance: Money }[],
): Figures {
  const sumAccounts = (predicate: (account: string) => boolean) =>
    sumMoney(balances.filter(({ account }) => predicate(account)).map(({ balance }) => balance));
  const revenue = negateMoney(sumAccounts(isRevenueAccount));
  const expenses = sumAccounts(isExpenseAccount);
  return { revenue, expenses, result: subtractMoney(revenue, expenses) };
}

/** Returns the `monthCount` months that end with `lastMonth`, oldest first. */
export function listMonthFigures(
  actuals: FiguresByMonth,
  lastMonth: Month,
  monthCount: number,
): MonthFigures[] {
  return Array.from({ length: monthCount }, (_, index) => {
    const month = addMonths(lastMonth, index + 1 - monthCount);
    const { revenue, expenses } = actuals[month] ?? { revenue: ZERO, expenses: ZERO };
    return { month, revenue, expenses, result: subtractMoney(revenue, expenses) };
  });
}

/** Returns the change in whole percent, or null if `previous` is zero. */
export function calculateChangePercent(current: Money, previous: Money): string | null {
  if (isZero(previous)) return null;
  const change = new Decimal(current).minus(previous).dividedBy(new Decimal(previous).abs());
  return change.times(100).round().toFixed(0);
}

/** Balance sheet accounts alone, as after opening balances, leave every card at zero. */
export function hasFigures(
  balances: readonly { account: string }[],
  openReceivables: Money,
): boolean {
  return (
    !isZero(openReceivables) ||
    balances.some(({ account }) => isRevenueAccount(account) || isExpenseAccount(account))
  );
}
