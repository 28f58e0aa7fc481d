import { array, boolean, object, type InferType } from 'yup';
import type { CalendarDate, Timestamp } from '../dates';
import { INVOICE_STATUSES, type InvoiceStatus } from '../invoices/status';
import type { InvoiceTotals, LineAmounts } from '../invoices/totals';
import type { Money } from '../money';
import {
  percentageSchema,
  quantitySchema,
  unitPriceSchema,
  vatRateSchema,
} from '../schemas/decimals';
import {
  createChoiceSchema,
  createEndDateSchema,
  createIntegerSchema,
  dateSchema,
  idInputSchema,
  uuidSchema,
} from '../schemas/primitives';
import { createNullableTextSchema, createTextSchema } from '../schemas/text';
import { declareJson, EMPTY_OUTPUT, type Endpoints } from './endpoint';
import { pageFields, type Page } from './pagination';

export const MAX_INVOICE_LINES = 500;

export const DELIVERY_METHODS = ['email', 'share'] as const;
export type DeliveryMethod = (typeof DELIVERY_METHODS)[number];

/** `open` matches every invoice with an open amount. */
export const INVOICE_FILTERS = [...INVOICE_STATUSES, 'open'] as const;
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
  reference: string | null;
  pdfFileId: string | null;
  readyToSend: boolean;
  version: number;
  createdBy: string;
  sentAt: Timestamp | null;
}

export interface Invoice extends InvoiceHeader, InvoiceTotals {
  serviceDateFrom: CalendarDate | null;
  serviceDateTo: CalendarDate | null;
  /** Shown to the customer in the PDF and the mail. */
  message: string | null;
  lines: InvoiceLine[];
}

export const invoiceLineSchema = object({
  itemId: uuidSchema.nullable(),
  variantId: uuidSchema.nullable(),
  name: createNullableTextSchema(200),
  variantName: createNullableTextSchema(200),
  description: createTextSchema(2000, { multiline: true }).when(
    ['itemId', 'name'],
    ([itemId, name], schema) => (itemId || name ? schema : schema.required('required')),
  ),
  unit: createTextSchema(30),
  quantity: quantitySchema,
  unitPrice: unitPriceSchema.when('itemId', ([itemId], schema) =>
    itemId ? schema : schema.required('required'),
  ),
  discountPct: percentageSchema,
  vatRate: vatRateSchema,
});
export type InvoiceLineInput = InferType<typeof invoiceLineSchema>;

export const draftSchema = object({
  contactId: uuidSchema.required('required'),
  issueDate: dateSchema.nullable(),
  serviceDateFrom: dateSchema.nullable(),
  serviceDateTo: createEndDateSchema('serviceDateFrom').nullable(),
  message: createNullableTextSchema(2000, { multiline: true }),
  readyToSend: boolean(),
  lines: array(invoiceLineSchema).max(MAX_INVOICE_LINES, 'too_many'),
});

const versionSchema = createIntegerSchema(0, 2_000_000_000);

export const invoiceEndpoints = {
  listInvoices: {
    method: 'GET',
    path: '/invoices',
    access: 'records.read',
    summary: 'List invoices, newest first.',
    input: object({
      ...pageFields,
      status: createChoiceSchema(INVOICE_FILTERS),
      contactId: uuidSchema,
    }),
    output: declareJson<Page<InvoiceHeader>>(),
  },
  getInvoice: {
    method: 'GET',
    path: '/invoices/:id',
    access: 'records.read',
    summary: 'Read an invoice with its lines.',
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
      delivery: createChoiceSchema(DELIVERY_METHODS),
      version: versionSchema,
    }),
    output: declareJson<Invoice>(),
  },
} satisfies Endpoints;
