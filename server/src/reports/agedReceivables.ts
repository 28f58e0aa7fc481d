import { ACCOUNTS } from '@treuva/domain/books/accounts';
import {
  AGE_BUCKETS,
  type AgedCustomer,
  type AgedReceivables,
} from '@treuva/domain/contract/reports';
import type { DateRange } from '@treuva/domain/dates';
import { sumColumns } from '@treuva/domain/reports/balances';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';

/** An invoice's open amount on a past date is today's, less its later rows on account 1100. */
export async function getAgedReceivables(
  { db, companyId, today }: CompanyContext,
  { to: date = today }: Partial<DateRange>,
): Promise<AgedReceivables> {
  const { rows: items } = await sql<AgedCustomer>`
    with movements as (
      select contact_id, due_date, open_amount as amount from invoices
      where company_id = ${companyId} and open_amount > 0
      union all
      select contact_id, due_date, credit - debit from account_rows
      join invoices on invoices.id = invoice_id and invoices.company_id = account_rows.company_id
      where account_rows.company_id = ${companyId}
        and account = ${ACCOUNTS.receivables} and date > ${date}
    ), open_items as (
      select contact_id, ${date}::date - due_date as days_overdue, sum(amount) as amount
      from movements group by 1, 2 having sum(amount) <> 0
    )
    select contacts.id, contacts.name,
      coalesce(sum(amount) filter (where days_overdue <= 0), 0.00) as not_due,
      coalesce(sum(amount) filter (where days_overdue between 1 and 30), 0.00) as overdue_1_to_30,
      coalesce(sum(amount) filter (where days_overdue between 31 and 60), 0.00) as overdue_31_to_60,
      coalesce(sum(amount) filter (where days_overdue between 61 and 90), 0.00) as overdue_61_to_90,
      coalesce(sum(amount) filter (where days_overdue > 90), 0.00) as overdue_over_90,
      sum(amount) as total
    from open_items
    join contacts on contacts.id = contact_id and contacts.company_id = ${companyId}
    group by contacts.id, contacts.name
    order by total desc, contacts.name
  `.execute(db);
  return { date, items, nextCursor: null, totals: sumColumns(items, [...AGE_BUCKETS, 'total']) };
}
