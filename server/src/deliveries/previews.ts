import type { Input } from '@treuva/domain/contract/endpoints';
import type { PagePreview } from '@treuva/domain/contract/files';
import type { DeliveryContent } from '@treuva/domain/deliveries/content';
import type { CompanyContext } from '../context';
import type { PreviewOptions } from '../files/renderPreview';
import type { NewFile } from '../files/storedFiles';
import { loadIssuedDocument } from './customerDocuments';
import { renderPdf } from './deliveryPdf';
import { getDeliveryPdf, getInvoicePdf } from './downloads';
import { getStoredInvoice } from './queries';

function renderPages(
  context: CompanyContext,
  { bytes, mimeType }: NewFile,
  options: PreviewOptions,
) {
  return context.services.compute.run('renderPreview', { bytes, mimeType, ...options });
}

export async function getInvoicePages(
  context: CompanyContext,
  { id, ...options }: Input<'getInvoicePages'>,
): Promise<PagePreview> {
  return renderPages(context, await getInvoicePdf(context, id), options);
}

export async function getDeliveryPages(
  context: CompanyContext,
  { id, ...options }: Input<'getDeliveryPages'>,
): Promise<PagePreview> {
  return renderPages(context, await getDeliveryPdf(context, id), options);
}

/** Shows what queueDelivery() would send about an issued invoice. Stores nothing. */
export async function previewCustomerDocument(
  context: CompanyContext,
  invoiceId: string,
  content: DeliveryContent,
  options: PreviewOptions,
): Promise<PagePreview> {
  const invoice = await getStoredInvoice(context, invoiceId);
  const pdf = await renderPdf(context, await loadIssuedDocument(context, invoice, content));
  return renderPages(context, pdf, options);
}
