import { runInTransaction, type CompanyContext, type Transactional } from '../context';
import { compileOnce, type Placeholders } from '../db/compileOnce';
import type { RecordKey } from '../db/queries';
import { fileIssuedDocument } from '../documents/fileIssuedDocument';
import { getFileKey, readFileBytes, storeFile, type NewFile } from '../files/storedFiles';
import type { StoredFile } from '../files/tables';
import { formatLetterText, type Letter } from '../pdf/letter/letter';
import { loadIssuedDocument } from './customerDocuments';
import type { CustomerDocument, MailableDocument } from './letters/documentSource';
import { getScaledLogo } from './logos';
import { getDeliveryRow, getStoredInvoice, lockDeliveryRow, type StoredInvoice } from './queries';
import type { DeliveryRow } from './tables';

export interface DeliveryDocument extends MailableDocument {
  delivery: DeliveryRow;
  invoice: StoredInvoice;
}

export async function loadDeliveryDocument(
  context: CompanyContext,
  deliveryId: string,
): Promise<DeliveryDocument> {
  const delivery = await getDeliveryRow(context, deliveryId);
  const invoice = await getStoredInvoice(context, delivery.invoiceId);
  return { ...(await loadIssuedDocument(context, invoice, delivery.content)), delivery, invoice };
}

function toPdfFile({ title }: Letter, bytes: Buffer): NewFile {
  return {
    fileName: `${title.replace(/[/\\:*?"<>|]/g, '-')}.pdf`,
    mimeType: 'application/pdf',
    bytes,
  };
}

/** Stores nothing. */
export async function renderPdf(
  context: CompanyContext,
  { letter, logoFileId }: CustomerDocument,
): Promise<NewFile> {
  const logo = logoFileId ? await getScaledLogo(context, logoFileId) : null;
  return toPdfFile(letter, await context.services.compute.run('renderLetter', { letter, logo }));
}

function compilePdfUpdate(table: 'deliveries' | 'invoices') {
  return compileOnce((db, { pdfFileId, ...key }: Placeholders<RecordKey & { pdfFileId: string }>) =>
    db
      .updateTable(table)
      .set({ pdfFileId })
      .where(eb => eb.and(key)),
  );
}

const updateDeliveryPdf = compilePdfUpdate('deliveries');
const updateInvoicePdf = compilePdfUpdate('invoices');

async function linkPdf(
  context: Transactional<CompanyContext>,
  { delivery, invoice, letter, date }: DeliveryDocument,
  file: StoredFile,
): Promise<void> {
  const { db, companyId } = context;
  const link = { companyId, pdfFileId: file.id };
  await updateDeliveryPdf(db, { ...link, id: delivery.id });
  if (delivery.kind === 'invoice') await updateInvoicePdf(db, { ...link, id: invoice.id });
  await fileIssuedDocument(context, {
    file,
    text: formatLetterText(letter),
    invoiceId: invoice.id,
    contactId: invoice.contactId,
    date,
    createdBy: delivery.createdBy,
  });
}

/** Returns the bytes of the first stored file, which are not `pdf`'s if another caller won. */
async function storeFirstPdf(
  context: Transactional<CompanyContext>,
  document: DeliveryDocument,
  pdf: NewFile,
): Promise<Buffer> {
  const { pdfFileId } = await lockDeliveryRow(context, document.delivery.id);
  if (pdfFileId) return readFileBytes(context, pdfFileId);

  const file = await storeFile(context, pdf);
  try {
    await linkPdf(context, document, file);
  } catch (error) {
    await context.services.fileStore.remove(getFileKey(file));
    throw error;
  }
  return pdf.bytes;
}

/** Renders the PDF for whoever needs it first. Every caller gets the same bytes. */
export async function getOrCreatePdf(
  context: CompanyContext,
  document: DeliveryDocument,
): Promise<NewFile> {
  const { pdfFileId } = document.delivery;
  if (pdfFileId) return toPdfFile(document.letter, await readFileBytes(context, pdfFileId));

  // Rendering comes before the transaction, so that it holds neither a connection nor a lock.
  const pdf = await renderPdf(context, document);
  const bytes = await runInTransaction(context, transaction =>
    storeFirstPdf(transaction, document, pdf),
  );
  return { ...pdf, bytes };
}
