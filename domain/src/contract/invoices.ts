import { object } from 'yup';
import type { ActivityDetails, ActivityType } from '../activity';
import type { CalendarDate, Timestamp } from '../dates';
import { carriedOverInvoiceSchema, draftSchema } from '../invoices/schemas';
import { INVOICE_STATUSES, type InvoiceStatus } from '../invoices/status';
import type { InvoiceTotals, LineAmounts } from '../invoices/totals';
import type { Money } from '../money';
import {
  createChoiceSchema,
  createIntegerSchema,
  idInputSchema,
  uuidSchema,
} from '../schemas/primitives';
import { createNullableTextSchema, createTextSchema } from '../schemas/text';
import type { Delivery } from './deliveries';
import { declareJson, EMPTY_OUTPUT, type Endpoints } from './endpoint';
import { pageFields, type Page } from './pagination';
import type { Payment } from './payments';
import type { Reminder } from './reminders';

const DELIVERY_METHODS = ['email', 'share'] as const;
export type DeliveryMethod = (typeof DELIVERY_METHODS)[number];

/** `open` matches every invoice with an open amount. */
export const INVOICE_FILTERS = [
  ...INVOICE_STATUSES,
  'open',
  'ready_to_send',
  'delivery_failed',
] as const;
export type InvoiceFilter = (typeof INVOICE_FILTERS)[number];

export interface InvoiceLineValues extends LineAmounts {
  itemId: string | null;
  variantId: string | null;
  /** The item's name when the line was added. Null on a free-text line. */
  name: string | null;
  variantName: string | null;
  description: string;
  unit: string;
}

export interface InvoiceLine extends InvoiceLineValues {
  id: string;
  invoiceId: string;
  lineNet: Money;
}

/** An invoice as lists show it. */
export interface InvoiceHeader extends Omit<InvoiceTotals, 'vatByRate'> {
  id: string;
  companyId: string;
  number: string | null;
  contactId: string;
  /** The contact's current name on a draft, and the name at sending afterwards. */
  contactName: string;
  status: InvoiceStatus;
  /** On a draft, null means the day of sending. */
  issueDate: CalendarDate | null;
  dueDate: CalendarDate | null;
  currency: 'CHF';
  paidAmount: Money;
  feeTotal: Money;
  writtenOffAmount: Money;
  openAmount: Money;
  reminderLevel: number;
  lastReminderDate: CalendarDate | null;
  reference: string | null;
  pdfFileId: string | null;
  readyToSend: boolean;
  /** A draft that holds offline edits whose original had changed meanwhile. */
  isConflictCopy: boolean;
  /** Issued in a former system. It has no lines and no PDF. */
  isCarriedOver: boolean;
  version: number;
  createdBy: string;
  sentAt: Timestamp | null;
}

export interface InvoiceEvent {
  type: ActivityType;
  details: ActivityDetails;
  createdBy: string;
  createdByName: string;
  createdAt: Timestamp;
}

export interface Invoice extends InvoiceHeader, InvoiceTotals {
  serviceDateFrom: CalendarDate | null;
  serviceDateTo: CalendarDate | null;
  /** Shown to the customer in the PDF and the mail. */
  message: string | null;
  lines: InvoiceLine[];
  /** Includes reversed payments. This list and the following ones are oldest first. */
  payments: Payment[];
  reminders: Reminder[];
  deliveries: Delivery[];
  history: InvoiceEvent[];
}

export interface InvoiceSummary {
  counts: Record<InvoiceFilter | 'all', number>;
  /** The paid amounts of all invoices that are not cancelled. */
  paidTotal: Money;
  openTotal: Money;
  /** Part of `openTotal`. */
  overdueTotal: Money;
}

export const deliveryMethodSchema = createChoiceSchema(DELIVERY_METHODS);

export const cancellationSchema = object({
  reason: createNullableTextSchema(500),
  /** How the customer gets a cancellation notice. By default there is none. */
  notice: deliveryMethodSchema.nullable(),
});

const versionSchema = createIntegerSchema(0, 2_000_000_000);

export const invoiceEndpoints = {
  listInvoices: {
    method: 'GET',
    path: '/invoices',
    access: 'records.read',
    summary: 'List invoices: drafts, then the newest first. q matches the number or the customer.',
    input: object({
      ...pageFields,
      status: createChoiceSchema(INVOICE_FILTERS),
      contactId: uuidSchema,
      itemId: uuidSchema,
      q: createTextSchema(200),
    }),
    output: declareJson<Page<InvoiceHeader>>(),
  },
  getInvoiceSummary: {
    method: 'GET',
    path: '/invoices/summary',
    access: 'records.read',
    summary: 'Count the invoices per filter and sum the paid, open and overdue amounts.',
    input: object({ contactId: uuidSchema }),
    output: declareJson<InvoiceSummary>(),
  },
  getInvoice: {
    method: 'GET',
    path: '/invoices/:id',
    access: 'records.read',
    summary: 'Read an invoice with its lines, payments, reminders, deliveries and history.',
    input: idInputSchema,
    output: declareJson<Invoice>(),
  },
  createInvoice: {
    method: 'POST',
    path: '/invoices',
    access: 'drafts.write',
    summary: 'Create a draft. Repeating an id returns the stored invoice.',
    input: draftSchema.shape({ id: uuidSchema }),
    output: declareJson<Invoice>(),
  },
  updateInvoice: {
    method: 'PATCH',
    path: '/invoices/:id',
    access: 'drafts.write',
    summary: 'Change a draft.',
    input: draftSchema.partial().concat(idInputSchema).shape({ version: versionSchema }),
    output: declareJson<Invoice>(),
  },
  deleteInvoice: {
    method: 'DELETE',
    path: '/invoices/:id',
    access: 'drafts.write',
    summary: 'Delete a draft. A Member can delete only their own.',
    input: idInputSchema,
    output: EMPTY_OUTPUT,
  },
  sendInvoice: {
    method: 'POST',
    path: '/invoices/:id/send',
    access: 'invoices.send',
    summary: 'Number and post a draft, and queue its mail.',
    input: idInputSchema.shape({
      delivery: deliveryMethodSchema,
      version: versionSchema,
    }),
    output: declareJson<Invoice>(),
  },
  cancelInvoice: {
    method: 'POST',
    path: '/invoices/:id/cancel',
    access: 'invoices.send',
    summary: 'Cancel an unpaid invoice and reverse its postings. Money received becomes credit.',
    input: cancellationSchema.concat(idInputSchema),
    output: declareJson<Invoice>(),
  },
  duplicateInvoice: {
    method: 'POST',
    path: '/invoices/:id/duplicate',
    access: 'drafts.write',
    summary: 'Create a draft with the same contact, message and lines.',
    input: idInputSchema,
    output: declareJson<Invoice>(),
  },
  carryOverInvoice: {
    method: 'POST',
    path: '/invoices/carried-over',
    access: 'invoices.carryOver',
    summary: 'Enter an open invoice from a former system. It posts no revenue and sends nothing.',
    input: carriedOverInvoiceSchema,
    output: declareJson<Invoice>(),
  },
} satisfies Endpoints;
