import { array, boolean, object } from 'yup';
import { DOCUMENT_ORIGINS, type Document, type DocumentListItem } from '../documents/document';
import {
  createChoiceSchema,
  emptyInputSchema,
  idInputSchema,
  uuidSchema,
} from '../schemas/primitives';
import { createRequiredTextSchema, createTextSchema } from '../schemas/text';
import { declareJson, EMPTY_OUTPUT, FILE_OUTPUT, type Endpoints } from './endpoint';
import { pageFields, type Page } from './pagination';

const MAX_TAGS = 20;

export interface DocumentSummary {
  issuedCount: number;
  /** Documents whose reading has not finished. */
  pendingCount: number;
  awaitingBookingCount: number;
  /** The most used tags, most frequent first. */
  tags: string[];
}

export const tagSchema = createTextSchema(40);

export const documentFields = {
  fileName: createRequiredTextSchema(200).optional(),
  folderId: uuidSchema.nullable(),
  tags: array(tagSchema.required('required')).max(MAX_TAGS, 'too_many'),
  linkedContactId: uuidSchema.nullable(),
  linkedInvoiceId: uuidSchema.nullable(),
};

const voucherInputSchema = idInputSchema.shape({ entryId: uuidSchema.required('required') });

export const documentEndpoints = {
  listDocuments: {
    method: 'GET',
    path: '/documents',
    access: 'records.read',
    summary: 'List documents, newest first, or search their names, tags and text with `q`.',
    input: object({
      ...pageFields,
      q: createTextSchema(200),
      /** With `q`, subfolders are searched too. */
      folderId: uuidSchema,
      tag: tagSchema,
      contactId: uuidSchema,
      invoiceId: uuidSchema,
      origin: createChoiceSchema(DOCUMENT_ORIGINS),
      awaitsBooking: boolean(),
    }),
    output: declareJson<Page<DocumentListItem>>(),
  },
  getDocumentSummary: {
    method: 'GET',
    path: '/documents/summary',
    access: 'records.read',
    summary: 'Count issued, unread and unbooked documents, and list the tags in use.',
    input: emptyInputSchema,
    output: declareJson<DocumentSummary>(),
  },
  createDocument: {
    method: 'POST',
    path: '/documents',
    access: 'documents.write',
    summary: 'Add an uploaded file to DocuBox and queue its reading.',
    input: object({ ...documentFields, fileId: uuidSchema.required('required') }),
    output: declareJson<Document>(),
  },
  getDocument: {
    method: 'GET',
    path: '/documents/:id',
    access: 'records.read',
    summary: 'Read a document with its text.',
    input: idInputSchema,
    output: declareJson<Document>(),
  },
  downloadDocument: {
    method: 'GET',
    path: '/documents/:id/file',
    access: 'records.read',
    summary: 'Download the original file under the current name of the document.',
    input: idInputSchema,
    output: FILE_OUTPUT,
  },
  updateDocument: {
    method: 'PATCH',
    path: '/documents/:id',
    access: 'documents.write',
    summary: 'Rename, move, tag or link a document.',
    input: idInputSchema.shape(documentFields),
    output: declareJson<Document>(),
  },
  deleteDocument: {
    method: 'DELETE',
    path: '/documents/:id',
    access: 'documents.delete',
    summary:
      'Delete a document with its file and search entry, unless the law requires keeping it.',
    input: idInputSchema,
    output: EMPTY_OUTPUT,
  },
  retryDocumentReading: {
    method: 'POST',
    path: '/documents/:id/ocr',
    access: 'documents.write',
    summary: 'Read an uploaded document again.',
    input: idInputSchema,
    output: declareJson<Document>(),
  },
  dismissDocumentBooking: {
    method: 'POST',
    path: '/documents/:id/dismiss-booking',
    access: 'expenses.write',
    summary: 'Mark a document as needing no booking.',
    input: idInputSchema,
    output: declareJson<Document>(),
  },
  attachVoucher: {
    method: 'POST',
    path: '/documents/:id/vouchers',
    access: 'books.write',
    summary: 'Make a document the voucher of a journal entry.',
    input: voucherInputSchema,
    output: declareJson<Document>(),
  },
  detachVoucher: {
    method: 'DELETE',
    path: '/documents/:id/vouchers/:entryId',
    access: 'books.write',
    summary: 'Detach a voucher from a journal entry in an open period.',
    input: voucherInputSchema,
    output: declareJson<Document>(),
  },
} satisfies Endpoints;
