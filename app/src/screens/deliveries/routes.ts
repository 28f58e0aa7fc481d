import type { PdfSource } from '../../components/deliveries/useSharePdf';
import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { InvoicePdfScreen } from './InvoicePdfScreen';

export type DeliveryRoutes = {
  /** Every page of a PDF that belongs to an invoice. A draft is shown as a marked preview. */
  InvoicePdf: PdfSource & { title: string };
};

export const deliveryScreens: ScreenDefinitions<DeliveryRoutes> = {
  InvoicePdf: { component: InvoicePdfScreen },
};
