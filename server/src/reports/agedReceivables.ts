import { ACCOUNTS } from '@treuva/domain/books/accounts';
import type { Input } from '@treuva/domain/contract/endpoints';
import { DEFAULT_PAGE_SIZE } from '@treuva/domain/contract/pagination';
import type { AgedCustomer, AgedReceivables } from '@treuva/domain/contract/reports';
import type { DateRange } from '@treuva/domain/dates';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { decodeStartIndex, slicePage } from '../db/pagination';

/** An invoice's open amount on a past date is today's, less its later rows on account 1100. */
export async function calculateAgedReceivables(
  { db, companyId, today }: CompanyContext,
  { to: date = today }: Partial<DateRange>,
  maxItemCount: number | null = null,
): Promise<AgedReceivables> {
  const { rows } = await sql<AgedCustomer>`
    with movements as (
      (
        select contact_id, ${date}::date - due_date as days_overdue, open_amount::numeric as amount
        from invoices where company_id = ${companyId} and open_amount > 0
        -- Sorted rows are grouped without a hash table, which many customers would spill to disk.
        order by contact_id
      )
      union all
      select contact_id, ${date}::date - due_date, credit - debit from account_rows
      join invoices on invoices.id = invoice_id and invoices.company_id = account_rows.company_id
      where account_rows.company_id = ${companyId}
        and account = ${ACCOUNTS.receivables} and date > ${date}
    ), sums as (
      select contact_id as id,
        coalesce(sum(amount) filter (where days_overdue <= 0), 0.00) as not_due,
        coalesce(sum(amount) filter (where days_overdue between 1 and 30), 0.00) as overdue_1_to_30,
        coalesce(sum(amount) filter (where days_overdue between 31 and 60), 0.00) as overdue_31_to_60,
        coalesce(sum(amount) filter (where days_overdue between 61 and 90), 0.00) as overdue_61_to_90,
        coalesce(sum(amount) filter (where days_overdue > 90), 0.00) as overdue_over_90,
        coalesce(sum(amount), 0.00) as total
      from movements group by rollup (contact_id)
    )
    select sums.*, contacts.name from sums
    left join contacts on contacts.id = sums.id and contacts.company_id = ${companyId}
    where sums.id is null
      or 0 <> any(array[not_due, overdue_1_to_30, overdue_31_to_60, overdue_61_to_90, overdue_over_90])
    order by sums.id is not null, total desc, contacts.name, sums.id
    limit 1 + ${maxItemCount}::bigint
  `.execute(db);
  // The rollup always adds the row of totals, which sorts first.
  const { id, name, ...totals } = rows.shift() as AgedCustomer;
  return { date, items: rows, nextCursor: null, totals };
}

export async function getAgedReceivables(
  context: CompanyContext,
  { limit = DEFAULT_PAGE_SIZE, cursor, to }: Input<'getAgedReceivables'>,
): Promise<AgedReceivables> {
  const start = decodeStartIndex(cursor);
  const report = await calculateAgedReceivables(context, { to }, start + limit + 1);
  return { ...report, ...slicePage(report.items, { limit, cursor }) };
}
