import type { Invoice, InvoiceLine } from '@treuva/domain/contract/invoices';
import type { CalendarDate, Timestamp } from '@treuva/domain/dates';
import type { InvoiceSnapshot } from '@treuva/domain/invoices/snapshot';
import type { VatGroup } from '@treuva/domain/invoices/totals';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

type DefaultedField =
  | 'status'
  | 'currency'
  | 'paidAmount'
  | 'feeTotal'
  | 'writtenOffAmount'
  | 'openAmount'
  | 'reminderLevel'
  | 'readyToSend'
  | 'version';

type InvoicesTable = Omit<Invoice, DefaultedField | 'contactName' | 'lines' | 'vatByRate'> & {
  [Field in DefaultedField]: Generated<Invoice[Field]>;
} & {
  vatByRate: JSONColumnType<VatGroup[]>;
  snapshot: InvoiceSnapshot | null;
  createdAt: Timestamp;
  /** Lists sort by `sortDate`, then `sortSequence`. Drafts get a date that puts them first. */
  sortDate: GeneratedAlways<CalendarDate>;
  sortSequence: Generated<number>;
};

export interface InvoiceTables {
  invoices: InvoicesTable;
  invoiceLines: InvoiceLine & { companyId: string; position: number };
}
