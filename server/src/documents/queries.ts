import type { Document } from '@treuva/domain/documents/document';
import { getRetentionEnd } from '@treuva/domain/documents/retention';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import { sql } from 'kysely';
import { getCompany } from '../company/queries';
import type { CompanyContext, Transactional } from '../context';

export function selectDocuments({ db, companyId }: CompanyContext) {
  return db.selectFrom('documents').where('documents.companyId', '=', companyId);
}

export type DocumentQuery = ReturnType<typeof selectDocuments>;

const linkedContactName = sql<string | null>`(
  select name from contacts
  where contacts.id = documents.linked_contact_id and contacts.company_id = documents.company_id
)`.as('linkedContactName');

export function selectHeaders(documents: DocumentQuery) {
  return documents
    .innerJoin('files', 'files.id', 'documents.fileId')
    .select(['files.mimeType', 'files.sizeBytes', 'files.sha256'])
    .select([
      'documents.id',
      'documents.companyId',
      'documents.origin',
      'documents.folderId',
      'documents.fileId',
      'documents.fileName',
      'documents.tags',
      'documents.ocrStatus',
      'documents.ocrError',
      'documents.suggestion',
      'documents.suggestedContactId',
      'documents.awaitsBooking',
      'documents.linkedContactId',
      linkedContactName,
      'documents.linkedInvoiceId',
      'documents.uploadedBy',
      'documents.uploadedAt',
    ]);
}

/** Starts an update of one document's row. */
export function updateDocumentRow({ db, companyId }: CompanyContext, id: string) {
  return db.updateTable('documents').where('companyId', '=', companyId).where('id', '=', id);
}

/** Locks the row until the transaction ends. Resolves to undefined for an unknown id. */
export function findAndLockDocument(context: Transactional<CompanyContext>, id: string) {
  return selectDocuments(context).selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

export async function lockDocument(context: Transactional<CompanyContext>, id: string) {
  const document = await findAndLockDocument(context, id);
  if (!document) throw createNotFoundError();
  return document;
}

/** Returns the id of the oldest document with this content, other than `excludedId`. */
export async function findIdenticalDocumentId(
  context: CompanyContext,
  sha256: string,
  excludedId: string | null = null,
): Promise<string | null> {
  const document = await selectDocuments(context)
    .innerJoin('files', 'files.id', 'documents.fileId')
    .select('documents.id')
    .where('files.sha256', '=', sha256)
    .where('documents.id', 'is distinct from', excludedId)
    .orderBy('documents.uploadedAt')
    .limit(1)
    .executeTakeFirst();
  return document?.id ?? null;
}

function listVoucherEntries({ db, companyId }: CompanyContext, documentId: string) {
  return db
    .selectFrom('vouchers')
    .select(['entryId', 'date'])
    .where('companyId', '=', companyId)
    .where('documentId', '=', documentId)
    .orderBy('date')
    .execute();
}

export async function getDocument(
  context: CompanyContext,
  { id }: { id: string },
): Promise<Document> {
  const { issueDate, ...document } = await selectHeaders(selectDocuments(context))
    .leftJoin('contacts as suggestedContact', 'suggestedContact.id', 'documents.suggestedContactId')
    .leftJoin('invoices', 'invoices.id', 'documents.linkedInvoiceId')
    .select([
      'documents.ocrText',
      'documents.issueDate',
      'suggestedContact.name as suggestedContactName',
      'invoices.number as linkedInvoiceNumber',
    ])
    .where('documents.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  const voucherEntries = await listVoucherEntries(context, id);
  const { fiscalYearStart } = await getCompany(context);
  const recordDates = [issueDate, ...voucherEntries.map(({ date }) => date)].filter(
    date => date !== null,
  );
  return {
    ...document,
    voucherEntries,
    retainedUntil: getRetentionEnd(recordDates, fiscalYearStart),
    duplicateOfId: await findIdenticalDocumentId(context, document.sha256, id),
  };
}
