import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { CarriedOverEditorScreen } from './CarriedOverEditorScreen';
import { InvoiceDetailScreen } from './InvoiceDetailScreen';
import { InvoiceListScreen } from './InvoiceListScreen';
import { RemindAllScreen } from './RemindAllScreen';
import { ReminderPreviewScreen } from './ReminderPreviewScreen';

export type InvoiceRoutes = {
  /** A filtered list with its sum, pushed from a card or to-do row on Home. */
  InvoiceList: { filter: 'open' | 'overdue' | 'ready_to_send' | 'delivery_failed' };
  InvoiceDetail: { invoiceId: string };
  ReminderPreview: { invoiceId: string };
  RemindAll: undefined;
  CarriedOverEditor: undefined;
};

export const invoiceScreens: ScreenDefinitions<InvoiceRoutes> = {
  CarriedOverEditor: { component: CarriedOverEditorScreen, isEditor: true },
  InvoiceDetail: { component: InvoiceDetailScreen },
  InvoiceList: { component: InvoiceListScreen },
  RemindAll: { component: RemindAllScreen },
  ReminderPreview: { component: ReminderPreviewScreen },
};
