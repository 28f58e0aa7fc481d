import { HttpError } from '../../../dev/apiClient';
import { renderReceiptPdf } from '../../../dev/receiptImage';
import { STATIONERY_RECEIPT } from '../../../dev/sampleDocuments';
import { CONSULTING_LINE } from '../../../dev/sampleRecords';
import { waitUntil } from '../../../dev/waitUntil';

const INVOICES_PER_SENDER = 5;
const UPLOADS_PER_BATCH = 3;

async function repeatAction(count, action) {
  for (let index = 0; index < count; index++) await action();
}

/** Sends and uploads like the app: a failed request is repeated under its idempotency key. */
export function createWorkload(getClient, contactId) {
  const invoices = [];
  const documents = [];

  function callWithRetries(name, input, file) {
    const options = { idempotencyKey: crypto.randomUUID(), file };
    return waitUntil(`${name} succeeds`, () =>
      getClient()
        .call(name, input, options)
        .catch(error => {
          if (error instanceof HttpError && error.status < 500) throw error;
        }),
    );
  }

  async function sendInvoice() {
    const { id } = await callWithRetries('createInvoice', { contactId, lines: [CONSULTING_LINE] });
    invoices.push(await callWithRetries('sendInvoice', { id }));
  }

  async function uploadReceipt() {
    const bytes = await renderReceiptPdf([...STATIONERY_RECEIPT, crypto.randomUUID()]);
    const { fileId } = await callWithRetries('uploadFile', {}, { fileName: 'receipt.pdf', bytes });
    documents.push({ ...(await callWithRetries('createDocument', { fileId })), bytes });
  }

  return {
    /** The acknowledged writes. */
    invoices,
    documents,
    runBatch: () =>
      Promise.all([
        repeatAction(INVOICES_PER_SENDER, sendInvoice),
        repeatAction(INVOICES_PER_SENDER, sendInvoice),
        repeatAction(UPLOADS_PER_BATCH, uploadReceipt),
      ]),
  };
}
