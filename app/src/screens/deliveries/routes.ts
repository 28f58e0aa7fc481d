import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type DeliveryRoutes = {
  /** Every page of an invoice's PDF. A draft is shown as a marked preview. */
  InvoicePdf: { invoiceId: string; title: string };
};

export const deliveryScreens: ScreenDefinitions<DeliveryRoutes> = {};
