import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type InvoiceRoutes = {
  /** A filtered list with its sum, pushed from a card or to-do row on Home. */
  InvoiceList: { filter: 'open' | 'overdue' | 'ready_to_send' | 'delivery_failed' };
  InvoiceDetail: { invoiceId: string };
  RemindAll: undefined;
  CarriedOverEditor: undefined;
};

export const invoiceScreens: ScreenDefinitions<InvoiceRoutes> = {};
