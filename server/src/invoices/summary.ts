import type { Input } from '@treuva/domain/contract/endpoints';
import type { InvoiceSummary } from '@treuva/domain/contract/invoices';
import type { CalendarDate } from '@treuva/domain/dates';
import type { Money } from '@treuva/domain/money';
import { sql, type NotNull, type RawBuilder } from 'kysely';
import { getContact } from '../contacts/queries';
import type { CompanyContext } from '../context';
import { matchFilter } from './filters';

function countInvoices(condition: RawBuilder<unknown>) {
  return sql<number>`coalesce(sum(invoice_count) filter (where ${condition}), 0)::bigint`;
}

function sumAmounts(
  column: 'openAmount' | 'paidAmount',
  condition: RawBuilder<unknown> = sql`true`,
) {
  return sql<Money>`coalesce(sum(${sql.ref(column)}) filter (where ${condition}), 0)::chf`;
}

export async function getInvoiceSummary(
  context: CompanyContext,
  { contactId }: Input<'getInvoiceSummary'>,
): Promise<InvoiceSummary> {
  const { db, companyId, today } = context;
  if (contactId) await getContact(context, { id: contactId });
  const scope = contactId
    ? sql`invoices.company_id = ${companyId} and invoices.contact_id = ${contactId}`
    : sql`invoices.company_id = ${companyId}`;
  // The stored groups cover the whole company, so one contact's invoices are grouped on demand.
  const groups = contactId
    ? sql`(select groups.* from invoices, to_invoice_group(invoices, 1) groups where ${scope})`
    : sql`(select * from invoice_groups where company_id = ${companyId})`;
  const countUngrouped = (filter: 'draft' | 'ready_to_send' | 'delivery_failed') =>
    sql<number>`(select count(*) from invoices where ${scope} and ${matchFilter(context, filter)})`;

  const { paidTotal, openTotal, overdueTotal, ...counts } = await db
    .selectFrom(groups.as('groups'))
    .select([
      countUngrouped('draft').as('draft'),
      countUngrouped('ready_to_send').as('readyToSend'),
      countUngrouped('delivery_failed').as('deliveryFailed'),
      countInvoices(sql`state = 'unpaid' and due_date >= ${today}`).as('sent'),
      countInvoices(sql`state = 'partially_paid'`).as('partiallyPaid'),
      countInvoices(sql`state = 'paid'`).as('paid'),
      countInvoices(sql`state = 'cancelled'`).as('cancelled'),
      countInvoices(sql`open_amount > 0`).as('open'),
      countInvoices(sql`due_date < ${today}`).as('overdue'),
      sumAmounts('paidAmount', sql`state <> 'cancelled'`).as('paidTotal'),
      sumAmounts('openAmount').as('openTotal'),
      sumAmounts('openAmount', sql`due_date < ${today}`).as('overdueTotal'),
    ])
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

/** Earliest due date first. */
export function sumOpenAmountsByDueDate({
  db,
  companyId,
}: CompanyContext): Promise<{ dueDate: CalendarDate; openAmount: Money }[]> {
  return db
    .selectFrom('invoiceGroups')
    .select(['dueDate', sumAmounts('openAmount').as('openAmount')])
    .where('companyId', '=', companyId)
    .where(sql<boolean>`open_amount > 0`)
    .groupBy('dueDate')
    .orderBy('dueDate')
    .$narrowType<{ dueDate: NotNull }>()
    .execute();
}
