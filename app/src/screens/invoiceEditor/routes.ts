import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { InvoiceEditorScreen } from './InvoiceEditorScreen';

export type InvoiceEditorRoutes = {
  /** Edits the draft `invoiceId`, or starts a new one, optionally for `contactId`. */
  InvoiceEditor: { invoiceId?: string; contactId?: string } | undefined;
};

export const invoiceEditorScreens: ScreenDefinitions<InvoiceEditorRoutes> = {
  InvoiceEditor: { component: InvoiceEditorScreen, isEditor: true },
};
