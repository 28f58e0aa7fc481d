import type { Input } from '@treuva/domain/contract/endpoints';
import type { InvoiceSummary } from '@treuva/domain/contract/invoices';
import { addDays, type CalendarDate } from '@treuva/domain/dates';
import type { Money } from '@treuva/domain/money';
import { sql, type RawBuilder } from 'kysely';
import { getContact } from '../contacts/queries';
import type { CompanyContext } from '../context';
import { matchFilter } from './filters';
import type { InvoiceGroup } from './tables';

const IS_TOTAL = sql`due_date is null`;
const IS_OPEN_TOTAL = sql`${IS_TOTAL} and open_amount > 0`;

function countInvoices(condition: RawBuilder<unknown>) {
  return sql<number>`coalesce(sum(invoice_count) filter (where ${condition}), 0)::bigint`;
}

function countState(state: InvoiceGroup['state']) {
  return countInvoices(sql`${IS_TOTAL} and state = ${state}`);
}

function sumAmounts(column: 'openAmount' | 'paidAmount', condition: RawBuilder<unknown>) {
  return sql<Money>`coalesce(sum(${sql.ref(column)}) filter (where ${condition}), 0)::chf`;
}

/** The stored groups cover the whole company, so one contact's invoices are grouped on demand. */
function groupInvoices(condition: RawBuilder<unknown>) {
  return sql`(
    select state, groups.due_date, sum(invoice_count) as invoice_count,
      sum(groups.open_amount) as open_amount, sum(groups.paid_amount) as paid_amount
    from invoices, to_invoice_group(invoices, 1) groups
    where ${condition}
    group by state, groups.due_date
  )`;
}

/** Overdue is the total less what is not due yet, so the groups of past dates are never read. */
export async function getInvoiceSummary(
  context: CompanyContext,
  { contactId }: Input<'getInvoiceSummary'>,
): Promise<InvoiceSummary> {
  const { db, companyId, today } = context;
  if (contactId) await getContact(context, { id: contactId });
  const scope = contactId
    ? sql`invoices.company_id = ${companyId} and invoices.contact_id = ${contactId}`
    : sql`invoices.company_id = ${companyId}`;
  const groups = contactId
    ? groupInvoices(scope)
    : sql`(select * from invoice_groups where company_id = ${companyId})`;
  const countUngrouped = (filter: 'draft' | 'ready_to_send' | 'delivery_failed') =>
    sql<number>`(select count(*) from invoices where ${scope} and ${matchFilter(context, filter)})`;

  const isNotDue = sql`due_date >= ${today}`;
  const { paidTotal, openTotal, overdueTotal, ...counts } = await db
    .selectFrom(groups.as('groups'))
    .select([
      countUngrouped('draft').as('draft'),
      countUngrouped('ready_to_send').as('readyToSend'),
      countUngrouped('delivery_failed').as('deliveryFailed'),
      countInvoices(sql`state = 'unpaid' and ${isNotDue}`).as('sent'),
      countState('partially_paid').as('partiallyPaid'),
      countState('paid').as('paid'),
      countState('cancelled').as('cancelled'),
      countInvoices(IS_OPEN_TOTAL).as('open'),
      sql<number>`${countInvoices(IS_OPEN_TOTAL)} - ${countInvoices(isNotDue)}`.as('overdue'),
      sumAmounts('paidAmount', sql`${IS_TOTAL} and state <> 'cancelled'`).as('paidTotal'),
      sumAmounts('openAmount', IS_TOTAL).as('openTotal'),
      sql<Money>`${sumAmounts('openAmount', IS_TOTAL)} - ${sumAmounts('openAmount', isNotDue)}`.as(
        'overdueTotal',
      ),
    ])
    .where(sql<boolean>`${IS_TOTAL} or ${isNotDue}`)
    .executeTakeFirstOrThrow();

  const { readyToSend, deliveryFailed, partiallyPaid, ...statusCounts } = counts;
  return {
    counts: {
      ...statusCounts,
      all: counts.draft + counts.open + counts.paid + counts.cancelled,
      partially_paid: partiallyPaid,
      ready_to_send: readyToSend,
      delivery_failed: deliveryFailed,
    },
    paidTotal,
    openTotal,
    overdueTotal,
  };
}

/** Earliest due date first. Everything overdue is summed under yesterday's date. */
export async function sumOpenAmountsByDueDate({ db, companyId, today }: CompanyContext) {
  const { rows } = await sql<{ dueDate: CalendarDate; openAmount: Money }>`
    select greatest(due_date, ${addDays(today, -1)}) as due_date, sum(open_amount) as open_amount
    from invoice_groups
    where company_id = ${companyId} and due_date is not null and open_amount > 0
    group by 1 order by 1
  `.execute(db);
  return rows;
}
