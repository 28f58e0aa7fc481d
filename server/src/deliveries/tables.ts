import type { Delivery } from '@treuva/domain/contract/deliveries';
import type { DeliveryContent } from '@treuva/domain/deliveries/content';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export interface DeliveriesTable extends Omit<Delivery, 'kind' | 'reminderLevel' | 'resendCount'> {
  companyId: string;
  sequence: GeneratedAlways<number>;
  content: DeliveryContent;
  kind: GeneratedAlways<Delivery['kind']>;
  reminderLevel: GeneratedAlways<Delivery['reminderLevel']>;
  resendCount: Generated<number>;
  /** Null until the PDF is first rendered. */
  pdfFileId: string | null;
  createdBy: string;
}

export type DeliveryRow = Selectable<DeliveriesTable>;

export interface DeliveryTables {
  deliveries: DeliveriesTable;
}
