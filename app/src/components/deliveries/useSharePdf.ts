import { useShareDownload } from '../../hooks/useShareDownload';
import {
  useDownloadDeliveryPdfMutation,
  useDownloadInvoicePdfMutation,
} from '../../services/deliveries';

/** Returns a function that takes the invoice's `{ id }`. */
export function useShareInvoicePdf() {
  const [downloadInvoicePdf] = useDownloadInvoicePdfMutation();
  return useShareDownload(downloadInvoicePdf);
}

/** Returns a function that takes the delivery's `{ id }`. */
export function useShareDeliveryPdf() {
  const [downloadDeliveryPdf] = useDownloadDeliveryPdfMutation();
  return useShareDownload(downloadDeliveryPdf);
}
