import { ApiError } from '@treuva/domain/errors/apiError';
import type { CompanyContext } from '../context';
import type { NewFile } from '../files/storedFiles';
import type { FileResponse } from '../http/route';
import { loadDraftDocument } from './customerDocuments';
import { getOrCreatePdf, loadDeliveryDocument, renderPdf } from './deliveryPdf';
import { getStoredInvoice, listDeliveries } from './queries';

export async function getDeliveryPdf(
  context: CompanyContext,
  deliveryId: string,
): Promise<NewFile> {
  return getOrCreatePdf(context, await loadDeliveryDocument(context, deliveryId));
}

export async function getInvoicePdf(context: CompanyContext, invoiceId: string): Promise<NewFile> {
  const invoice = await getStoredInvoice(context, invoiceId);
  if (invoice.number === null) return renderPdf(context, await loadDraftDocument(context, invoice));

  const deliveries = await listDeliveries(context, invoiceId);
  const delivery = deliveries.find(({ kind }) => kind === 'invoice');
  if (!delivery) throw new ApiError('invoice_has_no_pdf');
  return getDeliveryPdf(context, delivery.id);
}

function toFileResponse({ bytes, ...file }: NewFile): FileResponse {
  return { ...file, body: bytes };
}

export async function downloadInvoicePdf(context: CompanyContext, { id }: { id: string }) {
  return toFileResponse(await getInvoicePdf(context, id));
}

export async function downloadDeliveryPdf(context: CompanyContext, { id }: { id: string }) {
  return toFileResponse(await getDeliveryPdf(context, id));
}
