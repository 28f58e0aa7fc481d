import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { DeliveryPdfScreen } from './DeliveryPdfScreen';
import { InvoicePdfScreen } from './InvoicePdfScreen';

export type DeliveryRoutes = {
  /** Every page of an invoice's PDF. A draft is shown as a marked preview. */
  InvoicePdf: { invoiceId: string; title: string };
  /** Every page of a delivered invoice, reminder or cancellation notice. */
  DeliveryPdf: { deliveryId: string; title: string };
};

export const deliveryScreens: ScreenDefinitions<DeliveryRoutes> = {
  InvoicePdf: { component: InvoicePdfScreen },
  DeliveryPdf: { component: DeliveryPdfScreen },
};
