import type { Input, Output } from '@treuva/domain/contract/endpoints';
import { getSubtreeIds } from '@treuva/domain/documents/folderTree';
import { sequenceSchema } from '@treuva/domain/schemas/primitives';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { fetchPage } from '../db/pagination';
import { assertRecordExists } from '../db/queries';
import { listFolderNodes } from '../folders/queries';
import { selectDocuments, selectHeaders } from './queries';
import { searchDocuments } from './search/searchDocuments';

type ListInput = Input<'listDocuments'>;

const NEWEST_FIRST = {
  direction: 'desc',
  keys: [{ column: 'documents.sequence', property: 'sequence', schema: sequenceSchema }],
} as const;

async function assertFilterRecordsExist(context: CompanyContext, input: ListInput) {
  if (input.folderId) await assertRecordExists(context, 'folders', input.folderId);
  if (input.contactId) await assertRecordExists(context, 'contacts', input.contactId);
  if (input.invoiceId) await assertRecordExists(context, 'invoices', input.invoiceId);
}

/** Browsing shows one folder's own documents. A search also covers its subfolders. */
async function resolveFolderIds(context: CompanyContext, { folderId, q }: ListInput) {
  if (!folderId) return undefined;
  return q ? getSubtreeIds(await listFolderNodes(context), folderId) : [folderId];
}

function filterDocuments(context: CompanyContext, input: ListInput, folderIds?: string[]) {
  let query = selectDocuments(context);
  if (folderIds) query = query.where('folderId', 'in', folderIds);
  if (input.contactId) query = query.where('linkedContactId', '=', input.contactId);
  if (input.invoiceId) query = query.where('linkedInvoiceId', '=', input.invoiceId);
  if (input.origin) query = query.where('origin', '=', input.origin);
  // The first condition lets the planner use the partial index on tagged documents.
  if (input.tag) query = query.where(sql<boolean>`tags <> '{}' and ${input.tag} = any(tags)`);
  if (input.awaitsBooking !== undefined) {
    query = query.where('awaitsBooking', '=', input.awaitsBooking);
  }
  return query;
}

export async function listDocuments(
  context: CompanyContext,
  input: ListInput,
): Promise<Output<'listDocuments'>> {
  await assertFilterRecordsExist(context, input);
  const documents = filterDocuments(context, input, await resolveFolderIds(context, input));
  if (input.q) return searchDocuments(context, documents, input.q, input);

  const query = selectHeaders(documents).select('documents.sequence');
  const page = await fetchPage(query, NEWEST_FIRST, input);
  return { ...page, items: page.items.map(({ sequence, ...header }) => header) };
}
