import type { AccountBalance } from '@treuva/domain/contract/reports';
import { getMonthRange, toMonth, type DateRange } from '@treuva/domain/dates';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';

const ALL_TIME: DateRange = { from: '1900-01-01', to: '2199-12-31' };

/**
 * Returns the accounts with rows in the range, ordered by number. It sums the monthly balances and
 * subtracts the rows of the first and last month that lie outside the range, so a range from the
 * first of a month until today reads no journal rows.
 */
export async function getAccountBalances(
  { db, companyId }: CompanyContext,
  { from = ALL_TIME.from, to = ALL_TIME.to }: Partial<DateRange>,
): Promise<AccountBalance[]> {
  const [firstMonth, lastMonth] = [toMonth(from), toMonth(to)];
  const { rows } = await sql<AccountBalance>`
    select account, sum(debit) as debit, sum(credit) as credit, sum(debit - credit) as balance
    from (
      select account, debit, credit from account_months
      where company_id = ${companyId} and month between ${firstMonth} and ${lastMonth}
      union all
      select account, -debit, -credit from account_rows
      where company_id = ${companyId}
        and date >= ${getMonthRange(firstMonth).from} and date < ${from}
      union all
      select account, -debit, -credit from account_rows
      where company_id = ${companyId}
        and date > ${to} and date <= ${getMonthRange(lastMonth).to}
    ) as turnover
    group by account
    having sum(debit + credit) > 0
    order by account
  `.execute(db);
  return rows;
}
