import { matchesQuery } from '@treuva/domain/searchText';
import { deleteRecord, getRecord, upsertRecord, toPage, type Handlers } from './records';

/** File contents are never read, so every document is one in which no text was found. */
const DOCUMENT_DEFAULTS = {
  origin: 'upload',
  folderId: null,
  sha256: '',
  ocrStatus: 'done',
  ocrText: '',
  ocrError: null,
  suggestion: null,
  suggestedContactId: null,
  suggestedContactName: null,
  awaitsBooking: false,
  linkedContactId: null,
  linkedContactName: null,
  linkedInvoiceId: null,
  linkedInvoiceNumber: null,
  retainedUntil: null,
  duplicateOfId: null,
} as const;

export const documentHandlers: Handlers = {
  uploadFile({ files }, _input, { name, mimeType, sizeBytes }) {
    const file = {
      fileId: crypto.randomUUID(),
      fileName: name,
      mimeType,
      sizeBytes: sizeBytes ?? 0,
    };
    files.set(file.fileId, file);
    return file;
  },
  listDocuments({ documents }, { q = '', contactId, invoiceId, ...page }) {
    const matches = [...documents.values()]
      .filter(({ fileName, tags }) => matchesQuery([fileName, ...tags].join(' '), q))
      .filter(({ linkedContactId }) => !contactId || linkedContactId === contactId)
      .filter(({ linkedInvoiceId }) => !invoiceId || linkedInvoiceId === invoiceId);
    return toPage(matches.reverse(), page);
  },
  getDocument: ({ documents }, { id }) => getRecord(documents, id),
  createDocument: ({ documents, files, company, user, now }, input) =>
    upsertRecord(documents, {
      ...DOCUMENT_DEFAULTS,
      tags: [],
      voucherEntries: [],
      ...getRecord(files, input.fileId),
      ...input,
      id: crypto.randomUUID(),
      companyId: company.id,
      uploadedBy: user.id,
      uploadedAt: now,
    }),
  updateDocument: ({ documents }, changes) =>
    upsertRecord(documents, { ...getRecord(documents, changes.id), ...changes }),
  deleteDocument: ({ documents }, { id }) => deleteRecord(documents, id),
};
