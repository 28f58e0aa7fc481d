import { REVENUE_CLASS } from '@treuva/domain/books/accounts';
import { calculateFigures, type FiguresByMonth } from '@treuva/domain/dashboard/figures';
import type { BookHistory } from '@treuva/domain/dashboard/forecast';
import type { Company } from '@treuva/domain/contract/company';
import {
  countDaysBetween,
  getMonthRange,
  toMonth,
  toZurichDate,
  type CalendarDate,
  type Month,
} from '@treuva/domain/dates';
import { groupBy } from '@treuva/domain/groupBy';
import type { Money } from '@treuva/domain/money';
import { sql } from 'kysely';
import { getAccountBalances } from '../books/balances';
import type { CompanyContext } from '../context';

const HALF_MONTH_DAYS = 15;

/** The balance of one account class in one month. `account` is the class digit. */
interface ClassBalance {
  month: Month;
  account: string;
  isOpening: boolean;
  balance: Money;
}

function selectFirstRevenueMonth({ db, companyId }: CompanyContext) {
  return db
    .selectFrom('accountMonths')
    .select('month')
    .where(eb => eb.and({ companyId, isOpening: false }))
    .where('account', 'like', `${REVENUE_CLASS}%`)
    .groupBy('month')
    .having(sql<boolean>`sum(debit - credit) <> 0`)
    .orderBy('month')
    .limit(1);
}

/**
 * Returns the months from `fromMonth` on, and those up to the first revenue, which show when the
 * books start. The years between are skipped, so old books cost no more than new ones. Oldest first.
 */
export async function listClassBalances(
  context: CompanyContext,
  fromMonth: Month,
): Promise<ClassBalance[]> {
  const months = sql`select * from account_months where company_id = ${context.companyId}`;
  const { rows } = await sql<ClassBalance>`
    select month, is_opening, left(account, 1) as account, sum(debit - credit) as balance
    from (
      ${months} and month >= ${fromMonth}
      union all
      ${months} and month < ${fromMonth}
        and month <= coalesce(${selectFirstRevenueMonth(context)}, ${fromMonth})
    ) as months
    group by 1, 2, 3
    order by month
  `.execute(context.db);
  return rows;
}

/**
 * Returns the balances from the first of the month up to `to`, from at most half a month of journal
 * rows: early in the month it adds those up to `to`, later getAccountBalances() subtracts the rest.
 */
export async function listMonthToDateBalances(context: CompanyContext, to: CalendarDate) {
  const { from } = getMonthRange(toMonth(to));
  if (countDaysBetween(from, to) >= HALF_MONTH_DAYS)
    return getAccountBalances(context, { from, to });

  const { rows } = await sql<{ account: string; balance: Money }>`
    select account, sum(debit - credit) as balance from account_rows
    where company_id = ${context.companyId} and date between ${from} and ${to}
    group by account
  `.execute(context.db);
  return rows;
}

export function buildBookHistory(
  { today }: CompanyContext,
  company: Company,
  balances: ClassBalance[],
): BookHistory {
  const movements = balances.filter(({ isOpening }) => !isOpening);
  const actuals: FiguresByMonth = {};
  for (const [month, monthBalances] of groupBy(movements, balance => balance.month)) {
    actuals[month] = calculateFigures(monthBalances);
  }
  return { today, actuals, signUpMonth: toMonth(toZurichDate(new Date(company.createdAt))) };
}
