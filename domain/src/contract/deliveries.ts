import type { Timestamp } from '../dates';
import type { DeliveryKind } from '../deliveries/content';
import { idInputSchema } from '../schemas/primitives';
import { declareJson, FILE_OUTPUT, type Endpoints } from './endpoint';
import { previewFields, type PagePreview } from './files';

/** `withdrawn` means that the document became obsolete while its mail was waiting for a retry. */
export type DeliveryStatus = 'queued' | 'handed_over' | 'failed' | 'shared' | 'withdrawn';

export type DeliveryFailureReason =
  | 'recipient_rejected'
  | 'message_rejected'
  | 'sender_rejected'
  | 'temporarily_rejected'
  | 'server_unreachable'
  | 'pdf_failed';

/** One document for the customer, and the state of its latest mail. */
export interface Delivery {
  id: string;
  invoiceId: string;
  kind: DeliveryKind;
  /** Null unless `kind` is `reminder`. */
  reminderLevel: number | null;
  status: DeliveryStatus;
  /** Null if the document was never mailed. */
  recipient: string | null;
  /** Also set while a queued mail waits for its retry. */
  failureReason: DeliveryFailureReason | null;
  /** The SMTP server's response, if it sent one. */
  failureDetail: string | null;
  resendCount: number;
  /** When `status` was last set. */
  statusChangedAt: Timestamp;
  createdAt: Timestamp;
}

export const deliveryEndpoints = {
  downloadInvoicePdf: {
    method: 'GET',
    path: '/invoices/:id/pdf',
    access: 'records.read',
    summary: 'Download the PDF of an invoice, or the marked preview of a draft.',
    input: idInputSchema,
    output: FILE_OUTPUT,
  },
  getInvoicePages: {
    method: 'GET',
    path: '/invoices/:id/pages',
    access: 'records.read',
    summary: 'Render the pages of an invoice as pictures.',
    input: idInputSchema.shape(previewFields),
    output: declareJson<PagePreview>(),
  },
  downloadDeliveryPdf: {
    method: 'GET',
    path: '/deliveries/:id/pdf',
    access: 'records.read',
    summary: 'Download an invoice, reminder or cancellation notice as the customer gets it.',
    input: idInputSchema,
    output: FILE_OUTPUT,
  },
  getDeliveryPages: {
    method: 'GET',
    path: '/deliveries/:id/pages',
    access: 'records.read',
    summary: 'Render the pages of a delivered document as pictures.',
    input: idInputSchema.shape(previewFields),
    output: declareJson<PagePreview>(),
  },
  resendDelivery: {
    method: 'POST',
    path: '/deliveries/:id/resend',
    access: 'invoices.send',
    summary: 'Mail a document again, to the current address of the contact.',
    input: idInputSchema,
    output: declareJson<Delivery>(),
  },
  markDeliveryShared: {
    method: 'POST',
    path: '/deliveries/:id/mark-shared',
    access: 'invoices.send',
    summary: 'Record that a document whose mail failed was shared instead.',
    input: idInputSchema,
    output: declareJson<Delivery>(),
  },
} satisfies Endpoints;
