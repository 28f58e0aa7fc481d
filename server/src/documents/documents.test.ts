import { hash } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { addMember, createOwner } from '../../../dev/accounts';
import { renderReceiptImage, renderReceiptPdf } from '../../../dev/receiptImage';
import { STATIONERY_RECEIPT, uploadDocument } from '../../../dev/sampleDocuments';
import { createCustomer, createDraft, createSentInvoice } from '../../../dev/sampleRecords';
import { waitForJobs } from '../../../dev/waitForJobs';
import { createExpense } from '../../test/expenses';
import { listStoredKeys } from '../../test/storedFileKeys';
import { startTestServer, TEST_DATE } from '../../test/testServer';

const server = await startTestServer({ runsJobs: true });
const receiptFile = { fileName: 'Quittung.pdf', bytes: await renderReceiptPdf(STATIONERY_RECEIPT) };

let owner;
beforeEach(async () => {
  server.clock.setDate(TEST_DATE);
  owner = await createOwner(server);
});

async function createReceipt(overrides = {}) {
  const { id } = await uploadDocument(owner, receiptFile, overrides);
  await waitForJobs(server);
  return owner.call('getDocument', { id });
}

async function listIds(filter) {
  const { items } = await owner.call('listDocuments', filter);
  return items.map(({ id }) => id);
}

async function createIssuedDocument() {
  const invoice = await createSentInvoice(owner);
  await waitForJobs(server);
  const [id] = await listIds({ invoiceId: invoice.id });
  return { invoice, document: await owner.call('getDocument', { id }) };
}

async function createVoucher() {
  const invoice = await createSentInvoice(owner);
  const {
    items: [{ entryId }],
  } = await owner.call('listJournal', { invoiceId: invoice.id });
  const { id } = await createReceipt();
  await owner.call('attachVoucher', { id, entryId });
  return { id, entryId };
}

async function deleteDocument({ id }) {
  await owner.call('deleteDocument', { id });
  await waitForJobs(server);
}

function selectCompanyRows(table) {
  return server.db.selectFrom(table).selectAll().where('companyId', '=', owner.companyId).execute();
}

describe('organising', () => {
  test('a document records its file with the SHA-256', async () => {
    expect(await uploadDocument(owner, receiptFile)).toMatchObject({
      fileName: 'Quittung.pdf',
      mimeType: 'application/pdf',
      sizeBytes: receiptFile.bytes.length,
      sha256: hash('sha256', receiptFile.bytes),
      ocrStatus: 'pending',
      uploadedBy: owner.user.id,
    });
  });

  test('an identical upload names the first document', async () => {
    const first = await uploadDocument(owner, receiptFile);
    const second = await uploadDocument(owner, receiptFile);
    expect([first.duplicateOfId, second.duplicateOfId]).toEqual([null, first.id]);
  });

  test('tags that differ only in case are stored once', async () => {
    const { tags } = await createReceipt({ tags: ['Büro', ' büro ', 'Spesen'] });
    expect(tags).toEqual(['Büro', 'Spesen']);
  });

  test('a change keeps the fields that it leaves out', async () => {
    const document = await createReceipt({ tags: ['Büro'] });
    const renamed = await owner.call('updateDocument', { id: document.id, fileName: 'Papier' });
    expect(renamed).toEqual({ ...document, fileName: 'Papier' });
  });

  test('an empty name is rejected', async () => {
    const { id } = await createReceipt();
    await expect(owner.call('updateDocument', { id, fileName: ' ' })).rejects.toMatchObject({
      fields: { fileName: 'required' },
    });
  });

  test('a download has the new name and the original extension', async () => {
    const { id } = await createReceipt({ fileName: 'Papier' });
    const { headers } = await owner.sendRequest('downloadDocument', { id });
    expect(headers.get('Content-Disposition')).toContain('Papier.pdf');
  });

  test('a document survives the deletion of its linked draft and contact', async () => {
    const draft = await createDraft(owner);
    const { id } = await createReceipt({
      linkedInvoiceId: draft.id,
      linkedContactId: draft.contactId,
    });
    await owner.call('deleteInvoice', { id: draft.id });
    await owner.call('deleteContact', { id: draft.contactId });
    expect(await owner.call('getDocument', { id })).toMatchObject({
      linkedInvoiceId: null,
      linkedContactId: null,
    });
  });

  test.each([
    ['folderId', 'folderId', client => client.call('createFolder', { name: 'Belege' })],
    ['linkedContactId', 'contactId', createCustomer],
    ['linkedInvoiceId', 'invoiceId', createDraft],
  ])("another company's id in %s gets 404", async (field, filterName, createRecord) => {
    const record = await createRecord(await createOwner(server));
    const { id } = await createReceipt();
    await expect(owner.call('updateDocument', { id, [field]: record.id })).rejects.toMatchObject({
      status: 404,
    });
    await expect(listIds({ [filterName]: record.id })).rejects.toMatchObject({ status: 404 });
  });

  test.each([
    'getDocument',
    'downloadDocument',
    'updateDocument',
    'deleteDocument',
    'retryDocumentReading',
    'dismissDocumentBooking',
  ])("%s gets 404 for another company's document", async name => {
    const { id } = await uploadDocument(await createOwner(server), receiptFile);
    await expect(owner.call(name, { id })).rejects.toMatchObject({ status: 404 });
  });
});

describe('folders', () => {
  let parent, child;
  beforeEach(async () => {
    parent = await owner.call('createFolder', { name: 'Belege' });
    child = await owner.call('createFolder', { name: '2027', parentId: parent.id });
  });

  test('the count includes the documents in subfolders', async () => {
    await createReceipt({ folderId: child.id });
    await createReceipt({ folderId: parent.id });
    const { items } = await owner.call('listFolders');
    expect(items).toMatchObject([
      { name: '2027', documentCount: 1 },
      { name: 'Belege', documentCount: 2 },
    ]);
  });

  test('a search in a folder covers its subfolders, and browsing does not', async () => {
    const { id } = await createReceipt({ folderId: child.id });
    expect(await listIds({ folderId: parent.id, q: 'papier' })).toEqual([id]);
    expect(await listIds({ folderId: parent.id })).toEqual([]);
  });

  test('siblings cannot share a name', async () => {
    await expect(owner.call('createFolder', { name: 'BELEGE' })).rejects.toMatchObject({
      fields: { name: 'already_used' },
    });
  });

  test('a folder can be moved to the top level', async () => {
    await owner.call('updateFolder', { id: child.id, parentId: null });
    expect(await owner.call('getFolder', { id: child.id })).toEqual({ ...child, parentId: null });
  });

  test('a folder cannot be moved into its subfolder', async () => {
    await expect(
      owner.call('updateFolder', { id: parent.id, parentId: child.id }),
    ).rejects.toMatchObject({ code: 'folder_inside_itself' });
  });

  test('an empty folder can be deleted', async () => {
    await owner.call('deleteFolder', { id: child.id });
    expect((await owner.call('listFolders')).items).toEqual([parent]);
  });

  test('a folder with a subfolder cannot be deleted', async () => {
    await expect(owner.call('deleteFolder', { id: parent.id })).rejects.toMatchObject({
      code: 'folder_not_empty',
    });
  });

  test('a folder with a document cannot be deleted', async () => {
    await createReceipt({ folderId: child.id });
    await expect(owner.call('deleteFolder', { id: child.id })).rejects.toMatchObject({
      code: 'folder_not_empty',
    });
  });
});

describe('deletion', () => {
  test('the file and its previews are removed', async () => {
    const document = await createReceipt();
    await owner.call('getFileThumbnail', { id: document.fileId });
    expect(await listStoredKeys(server, document.fileId)).toHaveLength(2);
    await deleteDocument(document);
    expect(await listStoredKeys(server, document.fileId)).toEqual([]);
    await expect(owner.download('downloadFile', { id: document.fileId })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('no word remains in the index, not even from an earlier name or tag', async () => {
    const { id } = await createReceipt({ tags: ['Spesen'] });
    await owner.call('updateDocument', { id, fileName: 'Beleg', tags: [] });
    await deleteDocument({ id });
    expect(await selectCompanyRows('searchEntries')).toEqual([]);
    expect(await selectCompanyRows('searchWords')).toEqual([]);
  });

  test('no response stored for an idempotency key keeps its text or notes', async () => {
    const { id } = await createReceipt();
    const note = { targetType: 'document', targetId: id, text: 'Kopie' };
    await owner.call('updateDocument', { id, fileName: 'Beleg' }, { idempotencyKey: 'rename' });
    await owner.call('createNote', note, { idempotencyKey: 'note' });
    await owner.call('createContact', { name: 'Keller' }, { idempotencyKey: 'unrelated' });
    await deleteDocument({ id });
    const keys = await server.db
      .selectFrom('idempotencyKeys')
      .select('response')
      .where('userId', '=', owner.user.id)
      .execute();
    expect(keys).toMatchObject([{ response: { name: 'Keller' } }]);
  });

  test('words that another document contains stay in the dictionary', async () => {
    await createReceipt();
    await deleteDocument(await createReceipt());
    expect((await selectCompanyRows('searchWords')).map(({ word }) => word)).toContain(
      'druckerpapier',
    );
  });

  test.each([
    ['another document', 'createDocument', fileId => ({ fileId })],
    [
      'an item',
      'createItem',
      fileId => ({ name: 'Papier', unitPriceChf: '24.90', attachmentFileIds: [fileId] }),
    ],
    [
      'a note',
      'createNote',
      fileId => ({ targetType: 'company', targetId: owner.companyId, text: 'Beleg', fileId }),
    ],
  ])('a file that %s uses survives', async (_description, name, createInput) => {
    const document = await createReceipt();
    await owner.call(name, createInput(document.fileId));
    await deleteDocument(document);
    expect(await owner.download('downloadFile', { id: document.fileId })).toEqual(
      receiptFile.bytes,
    );
  });

  test('a file that is the logo survives', async () => {
    const bytes = await renderReceiptImage([], { longSidePixels: 100 });
    const document = await uploadDocument(owner, { fileName: 'Logo.jpg', bytes });
    await owner.call('updateCompany', { logoFileId: document.fileId });
    await deleteDocument(document);
    expect(await owner.download('downloadFile', { id: document.fileId })).toEqual(bytes);
  });

  test('the attachments of its notes are removed', async () => {
    const { id } = await createReceipt();
    const { fileId } = await owner.upload('uploadFile', receiptFile);
    await owner.call('createNote', { targetType: 'document', targetId: id, text: 'Kopie', fileId });
    await deleteDocument({ id });
    expect(await listStoredKeys(server, owner.companyId)).toEqual([]);
  });

  test('a mere link to an issued invoice does not block it', async () => {
    const invoice = await createSentInvoice(owner);
    await deleteDocument(await createReceipt({ linkedInvoiceId: invoice.id }));
    expect(await listIds({ origin: 'upload' })).toEqual([]);
  });
});

describe('issued PDFs', () => {
  test('a sent invoice files itself, linked and searchable', async () => {
    const { invoice, document } = await createIssuedDocument();
    expect(document).toMatchObject({
      origin: 'issued',
      ocrStatus: 'done',
      linkedContactId: invoice.contactId,
      awaitsBooking: false,
    });
    expect(await listIds({ q: 'consulting 291.85' })).toEqual([document.id]);
  });

  test('the list names its customer', async () => {
    await createIssuedDocument();
    const { items } = await owner.call('listDocuments');
    expect(items).toMatchObject([{ linkedContactName: 'Keller Bau GmbH' }]);
  });

  test('invoices sent at the same time are all filed', async () => {
    await Promise.all(Array.from({ length: 8 }, () => createSentInvoice(owner)));
    await waitForJobs(server);
    expect(await listIds({ q: 'consulting' })).toHaveLength(8);
  });

  test('its links cannot be changed', async () => {
    const { document } = await createIssuedDocument();
    await expect(
      owner.call('updateDocument', { id: document.id, linkedInvoiceId: null }),
    ).rejects.toMatchObject({ code: 'issued_document_linked' });
  });

  test('the refusal to delete it names the end of the retention period', async () => {
    const { document } = await createIssuedDocument();
    await expect(deleteDocument(document)).rejects.toMatchObject({
      status: 409,
      code: 'document_retained',
      params: { retainedUntil: '2037-12-31' },
    });
  });

  test('it can be deleted after the retention period', async () => {
    const { document } = await createIssuedDocument();
    server.clock.setDate('2038-01-01');
    await deleteDocument(document);
    expect(await listIds({})).toEqual([]);
  });

  test('deleting a second document of the same file keeps the PDF', async () => {
    const {
      document: { fileId },
    } = await createIssuedDocument();
    await deleteDocument(await owner.call('createDocument', { fileId }));
    expect(await listStoredKeys(server, fileId)).toHaveLength(1);
  });
});

describe('vouchers', () => {
  test('a receipt with a total awaits booking', async () => {
    const { id } = await createReceipt();
    expect(await listIds({ awaitsBooking: true })).toEqual([id]);
  });

  test('a dismissal outlasts a repeated reading', async () => {
    const { id } = await createReceipt();
    await owner.call('dismissDocumentBooking', { id });
    await owner.call('retryDocumentReading', { id });
    await waitForJobs(server);
    expect(await listIds({ awaitsBooking: true })).toEqual([]);
  });

  test('a voucher no longer awaits booking', async () => {
    await createVoucher();
    expect(await owner.call('getDocumentSummary')).toMatchObject({ awaitingBookingCount: 0 });
  });

  test('a voucher cannot be deleted', async () => {
    await expect(deleteDocument(await createVoucher())).rejects.toMatchObject({
      code: 'document_retained',
    });
  });

  test('a detached voucher is an ordinary receipt again', async () => {
    expect(await owner.call('detachVoucher', await createVoucher())).toMatchObject({
      voucherEntries: [],
      retainedUntil: null,
      awaitsBooking: true,
    });
  });

  test('a detached voucher that a proposal uses does not await booking', async () => {
    const voucher = await createVoucher();
    const member = await addMember(server, owner.companyId, 'member');
    await createExpense(member, { documentId: voucher.id, acceptDuplicate: true });
    expect(await owner.call('detachVoucher', voucher)).toMatchObject({ awaitsBooking: false });
  });

  test('a voucher in a locked period cannot be detached', async () => {
    const voucher = await createVoucher();
    await server.db
      .updateTable('companies')
      .set({ lockDate: TEST_DATE })
      .where('id', '=', owner.companyId)
      .execute();
    await expect(owner.call('detachVoucher', voucher)).rejects.toMatchObject({
      code: 'period_locked',
    });
  });
});
