import type { Input, Output } from '@treuva/domain/contract/endpoints';
import type { InvoiceFilter } from '@treuva/domain/contract/invoices';
import type { CalendarDate } from '@treuva/domain/dates';
import { deriveStatus } from '@treuva/domain/invoices/status';
import { dateSchema, sequenceSchema } from '@treuva/domain/schemas/primitives';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { fetchPage } from '../db/pagination';
import { selectInvoiceHeaders } from './queries';

/** A part-paid invoice that is past due matches both `partially_paid` and `overdue`. */
function buildStatusCondition(filter: InvoiceFilter, today: CalendarDate) {
  switch (filter) {
    case 'open':
      return sql<boolean>`open_amount > 0`;
    case 'overdue':
      return sql<boolean>`open_amount > 0 and due_date < ${today}`;
    case 'partially_paid':
      return sql<boolean>`open_amount > 0 and paid_amount > 0`;
    case 'sent':
      return sql<boolean>`open_amount > 0 and paid_amount = 0 and due_date >= ${today}`;
    default:
      return sql<boolean>`status = ${filter}`;
  }
}

const NEWEST_FIRST = {
  direction: 'desc',
  keys: [
    { column: 'sortDate', property: 'sortDate', schema: dateSchema },
    { column: 'sortSequence', property: 'sortSequence', schema: sequenceSchema },
  ],
} as const;

export async function listInvoices(
  context: CompanyContext,
  input: Input<'listInvoices'>,
): Promise<Output<'listInvoices'>> {
  let query = selectInvoiceHeaders(context).select(['sortDate', 'sortSequence']);
  if (input.status) query = query.where(buildStatusCondition(input.status, context.today));
  if (input.contactId) query = query.where('contactId', '=', input.contactId);

  const page = await fetchPage(query, NEWEST_FIRST, input);
  const items = page.items.map(({ sortDate, sortSequence, ...header }) => ({
    ...header,
    status: deriveStatus(header, context.today),
  }));
  return { ...page, items };
}
