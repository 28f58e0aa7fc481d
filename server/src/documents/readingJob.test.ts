import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { createOwner } from '../../../dev/accounts';
import { renderReceiptImage, renderReceiptPdf, renderScannedPdf } from '../../../dev/receiptImage';
import { STATIONERY_RECEIPT, uploadDocument } from '../../../dev/sampleDocuments';
import { startTestServer } from '../../test/testServer';
import { createBaseContext } from '../context';
import { discardExhaustedJobs } from '../jobs/exhaustedJobs';
import { createLogger } from '../logger';
import { readDocumentJob } from './readingJob';

const OCR_TIMEOUT_MS = 120_000;

const server = await startTestServer({ logger: createLogger('silent') });
const receiptPdf = await renderReceiptPdf(STATIONERY_RECEIPT);

let owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

function createPendingDocument(bytes = receiptPdf, client = owner) {
  return uploadDocument(client, { fileName: 'scan', bytes });
}

/** Runs one attempt of the job. `beforeRecognition` runs after the job has read the file. */
function runReading({ id }, { isLastAttempt = false, beforeRecognition } = {}) {
  const ocr = {
    async run(name, input) {
      await beforeRecognition?.();
      return server.services.ocr.run(name, input);
    },
  };
  const context = { ...createBaseContext({ ...server.services, ocr }), isLastAttempt };
  return readDocumentJob.run(context, { companyId: owner.companyId, documentId: id });
}

function getDocument({ id }) {
  return owner.call('getDocument', { id });
}

async function readBytes(bytes) {
  const document = await createPendingDocument(bytes);
  await runReading(document);
  return getDocument(document);
}

async function searchHighlights(q) {
  const { items } = await owner.call('listDocuments', { q });
  return items.flatMap(({ snippet }) =>
    snippet.highlights.map(({ start, end }) => snippet.text.slice(start, end)),
  );
}

async function countQueuedJobs({ companyId }) {
  const { rows } =
    await sql`select id from graphile_worker.jobs where queue_name = ${`reading:${companyId}`}`.execute(
      server.db,
    );
  return rows.length;
}

function simulateCrash() {
  throw new Error('process exited');
}

test('a reading stores the text and the suggested values', async () => {
  expect(await readBytes(receiptPdf)).toMatchObject({
    ocrStatus: 'done',
    ocrText: expect.stringContaining('Druckerpapier A4'),
    suggestion: {
      supplier: 'Papeterie Müller AG',
      date: '2026-01-05',
      total: '29.90',
      currency: 'CHF',
    },
  });
});

test('the supplier is suggested as a contact, but not linked', async () => {
  const contact = await owner.call('createContact', {
    name: 'Papeterie Mueller',
    type: 'supplier',
  });
  expect(await readBytes(receiptPdf)).toMatchObject({
    suggestedContactId: contact.id,
    linkedContactId: null,
  });
});

test.each([3, 6, 8])(
  'a photo with EXIF orientation %i is found and highlighted',
  async exifOrientation => {
    await readBytes(await renderReceiptImage(STATIONERY_RECEIPT, { exifOrientation }));
    expect(await searchHighlights('Druckerpapier')).toEqual(['Druckerpapier']);
  },
  OCR_TIMEOUT_MS,
);

test(
  'a scan that is flagged as a tagged PDF is found and highlighted',
  async () => {
    await readBytes(
      await renderScannedPdf([await renderReceiptImage(STATIONERY_RECEIPT)], { isTagged: true }),
    );
    expect(await searchHighlights('Druckerpapier')).toEqual(['Druckerpapier']);
  },
  OCR_TIMEOUT_MS,
);

test(
  'a picture without text is done, not failed',
  async () => {
    expect(await readBytes(await renderReceiptImage([]))).toMatchObject({
      ocrStatus: 'done',
      ocrText: '',
      awaitsBooking: false,
    });
  },
  OCR_TIMEOUT_MS,
);

test('a damaged file fails at the first attempt with its reason', async () => {
  expect(await readBytes(receiptPdf.subarray(0, 200))).toMatchObject({
    ocrStatus: 'failed',
    ocrError: { code: 'file_damaged' },
  });
});

test('a failed document is still found by its name', async () => {
  await readBytes(receiptPdf.subarray(0, 200));
  expect(await searchHighlights('scan')).toEqual(['scan']);
});

test('a crash leaves the document pending while attempts remain', async () => {
  const document = await createPendingDocument();
  await expect(runReading(document, { beforeRecognition: simulateCrash })).rejects.toThrow(
    'process exited',
  );
  expect(await getDocument(document)).toMatchObject({ ocrStatus: 'pending' });
});

test('a crash at the last attempt fails the document', async () => {
  const document = await createPendingDocument();
  await expect(
    runReading(document, { beforeRecognition: simulateCrash, isLastAttempt: true }),
  ).rejects.toThrow();
  expect(await getDocument(document)).toMatchObject({
    ocrStatus: 'failed',
    ocrError: { code: 'reading_failed' },
  });
});

test('Retry clears the failure and queues one reading, however often it is sent', async () => {
  const { id } = await readBytes(receiptPdf.subarray(0, 200));
  const previousJobCount = await countQueuedJobs(owner);
  await owner.call('retryDocumentReading', { id });
  expect(await owner.call('retryDocumentReading', { id })).toMatchObject({
    ocrStatus: 'pending',
    ocrError: null,
  });
  expect(await countQueuedJobs(owner)).toBe(previousJobCount + 1);
});

test('a repeated job does not read the file again', async () => {
  const document = await readBytes(receiptPdf);
  await runReading(document, { beforeRecognition: simulateCrash });
  expect(await getDocument(document)).toEqual(document);
});

test('a document deleted during its reading leaves no word in the dictionary', async () => {
  const { id } = await createPendingDocument();
  await runReading({ id }, { beforeRecognition: () => owner.call('deleteDocument', { id }) });
  const words = await server.db
    .selectFrom('searchWords')
    .selectAll()
    .where('companyId', '=', owner.companyId)
    .execute();
  expect(words).toEqual([]);
});

test('a document renamed during its reading is found by its new name', async () => {
  const { id } = await createPendingDocument();
  await runReading(
    { id },
    { beforeRecognition: () => owner.call('updateDocument', { id, fileName: 'Einkauf' }) },
  );
  expect(await searchHighlights('einkauf')).toEqual(['Einkauf']);
});

test('each company has a queue of its own', async () => {
  const otherOwner = await createOwner(server);
  await createPendingDocument();
  await createPendingDocument(receiptPdf, otherOwner);
  expect([await countQueuedJobs(owner), await countQueuedJobs(otherOwner)]).toEqual([1, 1]);
});

test('a queued reading does not count as abandoned', async () => {
  const document = await createPendingDocument();
  await discardExhaustedJobs(createBaseContext(server.services), [readDocumentJob]);
  expect(await getDocument(document)).toMatchObject({ ocrStatus: 'pending' });
});

test('a reading whose job has no attempts left is marked as failed', async () => {
  const document = await createPendingDocument();
  await sql`
    select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))
  `.execute(server.db);
  await discardExhaustedJobs(createBaseContext(server.services), [readDocumentJob]);
  expect(await getDocument(document)).toMatchObject({
    ocrStatus: 'failed',
    ocrError: { code: 'reading_failed' },
  });
});
