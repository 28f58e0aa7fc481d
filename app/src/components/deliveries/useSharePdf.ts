import { useShareDownload } from '../../hooks/useShareDownload';
import {
  useDownloadDeliveryPdfMutation,
  useDownloadInvoicePdfMutation,
} from '../../services/deliveries';

/** An invoice or draft, or a delivered invoice, reminder or cancellation notice. */
export type PdfSource = { invoiceId: string } | { deliveryId: string };

export function useSharePdf(): (source: PdfSource) => Promise<void> {
  const [downloadInvoicePdf] = useDownloadInvoicePdfMutation();
  const [downloadDeliveryPdf] = useDownloadDeliveryPdfMutation();
  return useShareDownload((source: PdfSource) =>
    'invoiceId' in source
      ? downloadInvoicePdf({ id: source.invoiceId })
      : downloadDeliveryPdf({ id: source.deliveryId }),
  );
}
