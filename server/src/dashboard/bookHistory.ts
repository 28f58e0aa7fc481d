import { REVENUE_CLASS } from '@treuva/domain/books/accounts';
import { calculateFigures, type FiguresByMonth } from '@treuva/domain/dashboard/figures';
import type { BookHistory } from '@treuva/domain/dashboard/forecast';
import type { Company } from '@treuva/domain/contract/company';
import {
  getMonthRange,
  toMonth,
  toZurichDate,
  type CalendarDate,
  type Month,
} from '@treuva/domain/dates';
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

/** Returns the balances from the first of the month up to `date`, for class 3 and above. */
export async function listMonthToDateBalances(
  { db, companyId }: CompanyContext,
  date: CalendarDate,
) {
  const month = toMonth(date);
  // Naming the accounts lets the account indexes skip the month's other rows.
  const { rows } = await sql<{ account: string; balance: Money }>`
    select account, (
      select coalesce(sum(debit - credit), 0.00) from account_rows
      where company_id = ${companyId} and account = accounts.account collate "default"
        and date between ${getMonthRange(month).from} and ${date}
    ) as balance
    from account_months as accounts
    where company_id = ${companyId} and month = ${month} and account >= ${REVENUE_CLASS}
    group by account
  `.execute(db);
  return rows;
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
