import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type InvoiceEditorRoutes = {
  InvoiceEditor: { invoiceId?: string; contactId?: string } | undefined;
};

export const invoiceEditorScreens: ScreenDefinitions<InvoiceEditorRoutes> = {};
