import type { CalendarDate } from '@treuva/domain/dates';
import type { CompanyContext, Transactional } from '../context';
import type { StoredFile } from '../files/tables';
import { addToIndex } from './search/searchIndex';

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

/** Files an invoice, reminder or cancellation in DocuBox. Filing the same file again does nothing. */
export async function fileIssuedDocument(
  context: Transactional<CompanyContext>,
  { file, text, invoiceId, contactId, date, createdBy }: IssuedDocument,
): Promise<void> {
  const document = await context.db
    .insertInto('documents')
    .values({
      id: crypto.randomUUID(),
      companyId: context.companyId,
      origin: 'issued',
      issueDate: date,
      fileId: file.id,
      fileName: file.fileName,
      ocrStatus: 'done',
      ocrText: text,
      linkedContactId: contactId,
      linkedInvoiceId: invoiceId,
      uploadedBy: createdBy,
      uploadedAt: context.now,
    })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (document) await addToIndex(context, document);
}
