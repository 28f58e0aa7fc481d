import type { Invoice, InvoiceLine } from '@treuva/domain/contract/invoices';
import type { CalendarDate, Timestamp } from '@treuva/domain/dates';
import type { InvoiceState } from '@treuva/domain/invoices/changes';
import type { InvoiceSnapshot } from '@treuva/domain/invoices/snapshot';
import type { VatGroup } from '@treuva/domain/invoices/totals';
import type { Money } from '@treuva/domain/money';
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
  | 'isConflictCopy'
  | 'isCarriedOver'
  | 'version';

export type InvoicesTable = Omit<InvoiceState, DefaultedField | 'contactName' | 'vatByRate'> &
  Pick<Invoice, 'serviceDateFrom' | 'serviceDateTo' | 'message'> & {
    [Field in DefaultedField]: Generated<Invoice[Field]>;
  } & {
    vatByRate: JSONColumnType<VatGroup[]>;
    snapshot: InvoiceSnapshot | null;
    /** From `snapshot`. Null until the invoice is issued, like `searchText`. */
    customerName: GeneratedAlways<string | null>;
    logoFileId: GeneratedAlways<string | null>;
    searchText: string | null;
    createdAt: Timestamp;
    /** Lists sort by `sortDate`, then `sortSequence`. Drafts get a date that puts them first. */
    sortDate: GeneratedAlways<CalendarDate>;
    sortSequence: Generated<number>;
  };

/** Maintained by triggers on `invoices`. A group whose invoices have all left it stays, empty. */
export interface InvoiceGroup {
  companyId: string;
  state: 'unpaid' | 'partially_paid' | 'paid' | 'cancelled';
  /** Both dates are null in the total of a state. Only open invoices also have dated groups. */
  issueDate: CalendarDate | null;
  dueDate: CalendarDate | null;
  invoiceCount: number;
  openAmount: Money;
  paidAmount: Money;
}

export interface InvoiceTables {
  invoices: InvoicesTable;
  invoiceLines: InvoiceLine & { companyId: string; position: number };
  invoiceGroups: InvoiceGroup;
}
