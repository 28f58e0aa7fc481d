import type { CalendarDate } from '@treuva/domain/dates';
import type { Insertable } from 'kysely';
import type { CompanyContext, Transactional } from '../context';
import { compileOnce, type Placeholders } from '../db/compileOnce';
import type { StoredFile } from '../files/tables';
import { addToIndex } from './search/searchIndex';
import type { DocumentTables } from './tables';

interface IssuedDocument {
  file: StoredFile;
  /** The text printed on the PDF. It is indexed in place of an OCR reading. */
  text: string;
  invoiceId: string;
  contactId: string;
  /** The date printed on the PDF, which determines its retention period. */
  date: CalendarDate;
  createdBy: string;
}

const insertDocument = compileOnce(
  (db, row: Placeholders<Insertable<DocumentTables['documents']>>) =>
    db
      .insertInto('documents')
      .values(row)
      .onConflict(conflict => conflict.doNothing())
      .returning('sequence'),
);

/** Files an invoice, reminder or cancellation in DocuBox. Filing the same file again does nothing. */
export async function fileIssuedDocument(
  context: Transactional<CompanyContext>,
  { file, text, invoiceId, contactId, date, createdBy }: IssuedDocument,
): Promise<void> {
  const content = { fileName: file.fileName, tags: [], ocrText: text, alternativeText: null };
  const [document] = await insertDocument(context.db, {
    ...content,
    id: crypto.randomUUID(),
    companyId: context.companyId,
    origin: 'issued',
    issueDate: date,
    fileId: file.id,
    ocrStatus: 'done',
    linkedContactId: contactId,
    linkedInvoiceId: invoiceId,
    uploadedBy: createdBy,
    uploadedAt: context.now,
  });
  if (document) await addToIndex(context, { ...content, sequence: document.sequence });
}
