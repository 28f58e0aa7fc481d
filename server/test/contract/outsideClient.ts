import { expect } from 'vitest';

/** The fields that outside clients read. A record can have more. */
const FIELD_NAMES = {
  user: 'id email displayName createdAt',
  company: `id legalName legalForm uid vatNumber vatRegistered address iban qrIban logoFileId
    fiscalYearStart invoicePrefix nextInvoiceNo reminderFeeChf createdAt`,
  membership: 'id companyId userId email role status invitedAt acceptedAt',
  contact: `id companyId kind type name firstName lastName uid email phone address language
    paymentTermDays importSource createdAt updatedAt`,
  item: `id companyId type name description unit unitPriceChf discountPct vatRate imageFileIds
    attachmentFileIds archived`,
  variant: 'id itemId name sku priceOverrideChf',
  invoice: `id companyId number contactId status issueDate dueDate currency subtotal discountTotal
    vatTotal total paidAmount reminderLevel pdfFileId createdBy sentAt lines openAmount reference`,
  line: 'id invoiceId itemId variantId description quantity unitPrice discountPct vatRate lineNet',
  payment: 'id invoiceId amount date note',
  reminder: 'id invoiceId level sentAt feeChf',
  journalRow: `id companyId date sourceType sourceId debitAccount creditAccount amount vatAmount
    createdBy note`,
  document: `id companyId folderId fileId fileName mimeType sizeBytes tags ocrStatus ocrText
    linkedContactId linkedInvoiceId uploadedBy uploadedAt`,
  folder: 'id companyId name parentId',
  expense: 'id companyId date supplier total',
  dashboard: 'revenue expenses result openReceivables overdueTotal months',
  forecast: 'enoughData openReceivables overdue dueRestOfThisMonth dueLater months',
};

export function expectFields(record, recordType) {
  const expectedNames = FIELD_NAMES[recordType].split(/\s+/);
  expect(Object.keys(record)).toEqual(expect.arrayContaining(expectedNames));
}

export function createForm({ fileName, bytes }, fields = {}) {
  const form = new FormData();
  form.set('file', new Blob([bytes]), fileName);
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  return form;
}

/** Takes routes such as `GET /me`. `send` returns any response, and `call` expects a success. */
export function createClient(server, token?) {
  async function send(route, body, headers = {}) {
    const [method, path] = route.split(' ');
    const isForm = body instanceof FormData;
    const contentType = isForm ? {} : { 'Content-Type': 'application/json' };
    const response = await fetch(server.url + path, {
      method,
      headers: { Authorization: `Bearer ${token}`, ...contentType, ...headers },
      body: isForm ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  }

  async function call(route, body, headers) {
    const response = await send(route, body, headers);
    expect(response.status, `${route}: ${response.body.message}`).toBeLessThan(300);
    return response.body;
  }
  return { send, call };
}
