import { calculateFigures, type FiguresByMonth } from '@treuva/domain/dashboard/figures';
import type { BookHistory } from '@treuva/domain/dashboard/forecast';
import type { Company } from '@treuva/domain/contract/company';
import { toMonth, toZurichDate, type Month } from '@treuva/domain/dates';
import type { Money } from '@treuva/domain/money';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';

/** The balance of one account class in one month. `account` is the class digit. */
export interface ClassBalance {
  month: Month;
  account: string;
  isOpening: boolean;
  balance: Money;
}

/** Oldest first. The row count depends on the age of the books, not on the number of postings. */
export function listClassBalances({ db, companyId }: CompanyContext): Promise<ClassBalance[]> {
  const accountClass = sql<string>`left(account, 1)`;
  return db
    .selectFrom('accountMonths')
    .select([
      'month',
      'isOpening',
      accountClass.as('account'),
      sql<Money>`sum(debit - credit)`.as('balance'),
    ])
    .where('companyId', '=', companyId)
    .groupBy(['month', 'isOpening', accountClass])
    .orderBy('month')
    .execute();
}

export function buildBookHistory(
  { today }: CompanyContext,
  company: Company,
  balances: ClassBalance[],
): BookHistory {
  const balancesByMonth = new Map<Month, ClassBalance[]>();
  for (const balance of balances.filter(({ isOpening }) => !isOpening)) {
    balancesByMonth.set(balance.month, [...(balancesByMonth.get(balance.month) ?? []), balance]);
  }
  const actuals: FiguresByMonth = {};
  for (const [month, monthBalances] of balancesByMonth)
    actuals[month] = calculateFigures(monthBalances);
  return { today, actuals, signUpMonth: toMonth(toZurichDate(new Date(company.createdAt))) };
}
