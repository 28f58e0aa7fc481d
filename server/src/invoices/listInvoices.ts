import type { Input, Output } from '@treuva/domain/contract/endpoints';
import { dateSchema, sequenceSchema } from '@treuva/domain/schemas/primitives';
import type { CompanyContext } from '../context';
import { fetchPage } from '../db/pagination';
import { assertRecordExists } from '../db/queries';
import { matchFilter, matchItem, matchSearch } from './filters';
import { refreshStatus, selectInvoiceHeaders } from './invoiceRows';

const NEWEST_FIRST = {
  direction: 'desc',
  keys: [
    { column: 'sortDate', property: 'sortDate', schema: dateSchema },
    { column: 'sortSequence', property: 'sortSequence', schema: sequenceSchema },
  ],
} as const;

async function assertFilterRecordsExist(
  context: CompanyContext,
  { contactId, itemId }: Input<'listInvoices'>,
) {
  if (contactId) await assertRecordExists(context, 'contacts', contactId);
  if (itemId) await assertRecordExists(context, 'items', itemId);
}

export async function listInvoices(
  context: CompanyContext,
  input: Input<'listInvoices'>,
): Promise<Output<'listInvoices'>> {
  let query = selectInvoiceHeaders(context).select(['sortDate', 'sortSequence']);
  if (input.status) query = query.where(matchFilter(context, input.status));
  if (input.contactId) query = query.where('contactId', '=', input.contactId);
  if (input.itemId) query = query.where(matchItem(context, input.itemId));
  if (input.q) query = query.where(matchSearch(input.q));

  const page = await fetchPage(query, NEWEST_FIRST, input);
  if (page.items.length === 0) await assertFilterRecordsExist(context, input);
  // JSON omits undefined. Removing the sort keys with a rest pattern takes a tenth of the request.
  const items = page.items.map(row =>
    refreshStatus({ ...row, sortDate: undefined, sortSequence: undefined }, context.today),
  );
  return { ...page, items };
}
