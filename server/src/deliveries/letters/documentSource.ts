import type { InvoiceLine } from '@treuva/domain/contract/invoices';
import type { InvoiceSnapshot } from '@treuva/domain/invoices/snapshot';
import type { InvoiceTotals } from '@treuva/domain/invoices/totals';
import type { BilledInvoice } from '@treuva/domain/qrBill/billingInformation';
import type { CalendarDate } from '@treuva/domain/dates';
import type { MailBlock } from '../../mail/mailBody';
import type { Letter } from '../../pdf/letter/letter';

export interface PrintedInvoice extends BilledInvoice, InvoiceTotals {
  reference: string | null;
  message: string | null;
  lines: InvoiceLine[];
}

/** The values from which every document about one invoice is composed. */
export interface DocumentSource extends InvoiceSnapshot {
  invoice: PrintedInvoice;
}

export interface DraftSource extends InvoiceSnapshot {
  invoice: Omit<PrintedInvoice, 'number' | 'reference'>;
}

export interface CustomerDocument {
  letter: Letter;
  logoFileId: string | null;
}

export interface MailableDocument extends CustomerDocument {
  date: CalendarDate;
  /** The mail's text between the greeting and the signature. */
  mailBlocks: MailBlock[];
}
