import type { CalendarDate, Timestamp } from '../dates';
import type { ErrorBody } from '../errors/apiError';
import type { ReceiptSuggestion } from '../receipts/suggestion';
import type { Snippet } from '../search/snippet';

/** `issued` marks the invoices, reminders and cancellations that the server files itself. */
export const DOCUMENT_ORIGINS = ['upload', 'issued'] as const;
type DocumentOrigin = (typeof DOCUMENT_ORIGINS)[number];

type OcrStatus = 'pending' | 'done' | 'failed';

/** A document as lists show it, without its text. */
export interface DocumentHeader {
  id: string;
  companyId: string;
  origin: DocumentOrigin;
  folderId: string | null;
  fileId: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  sha256: string;
  tags: string[];
  ocrStatus: OcrStatus;
  /** Set while `ocrStatus` is `failed`. */
  ocrError: ErrorBody | null;
  suggestion: ReceiptSuggestion | null;
  /** The contact that matches the suggested supplier. */
  suggestedContactId: string | null;
  /** True if a total was read and the document was neither booked nor dismissed. */
  awaitsBooking: boolean;
  linkedContactId: string | null;
  linkedContactName: string | null;
  linkedInvoiceId: string | null;
  uploadedBy: string;
  uploadedAt: Timestamp;
}

export interface DocumentListItem extends DocumentHeader {
  /** Set on the hits of a search. */
  snippet?: Snippet;
}

/** A journal entry of which a document is the voucher. */
export interface VoucherEntry {
  entryId: string;
  date: CalendarDate;
}

export interface Voucher extends VoucherEntry {
  documentId: string;
  fileId: string;
  fileName: string;
}

export interface Document extends DocumentHeader {
  ocrText: string | null;
  /** Null for a draft. */
  linkedInvoiceNumber: string | null;
  suggestedContactName: string | null;
  voucherEntries: VoucherEntry[];
  /** The last day on which deletion is refused. */
  retainedUntil: CalendarDate | null;
  /** The oldest other document with identical bytes. */
  duplicateOfId: string | null;
}
