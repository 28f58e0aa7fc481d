import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { pino } from 'pino';
import workerpool from 'workerpool';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { renderReceiptImage, renderReceiptPdf, renderScannedPdf } from '../../../dev/receiptImage';
import { createBlankPng } from '../../../dev/sampleImage';
import { MAX_PAGES } from './limits';
import { createOcrPool } from './ocrPool';
import { readDocument } from './readDocument';

const LINES = ['Papeterie Müller AG', ['Druckerpapier', '24.90'], ['Total CHF', '291.85']];
const EXPECTED_TEXT = 'Papeterie Müller AG\nDruckerpapier 24.90\nTotal CHF 291.85';
const qrBill = {
  currency: 'CHF',
  amount: 291.85,
  creditor: {
    account: 'CH5800791123000889012',
    name: 'Papeterie Müller AG',
    address: 'Seeweg',
    zip: 8001,
    city: 'Zürich',
    country: 'CH',
  },
};

const logger = pino({ level: 'silent' });
const pool = createOcrPool(logger);
afterAll(() => pool.close());

const readJpeg = bytes => readDocument(pool, { bytes, mimeType: 'image/jpeg' });
const readPng = bytes => readDocument(pool, { bytes, mimeType: 'image/png' });
const readPdf = bytes => readDocument(pool, { bytes, mimeType: 'application/pdf' });

function createPdf(pageCount, options = {}) {
  const document = new PDFDocument({ autoFirstPage: false, ...options });
  for (let number = 1; number <= pageCount; number++) document.addPage().text(`Seite ${number}`);
  document.end();
  return buffer(document);
}

describe('pictures', () => {
  test.each([1, 3, 6, 8])('a photo with EXIF orientation %i is read', async exifOrientation => {
    const { text } = await readJpeg(await renderReceiptImage(LINES, { exifOrientation }));
    expect(text).toBe(EXPECTED_TEXT);
  });

  test.each([12, 90, 180, 270])(
    'an untagged photo rotated by %i° is read',
    async rotationDegrees => {
      const { text } = await readJpeg(await renderReceiptImage(LINES, { rotationDegrees }));
      expect(text).toBe(EXPECTED_TEXT);
    },
  );

  test('German, French, Italian and English are read', async () => {
    const lines = [
      'Büromöbel und Getränke',
      'Matériel pour une école',
      'Grazie per la visita',
      'Thank you for shopping',
    ];
    const { text } = await readPng(await renderReceiptImage(lines, { format: 'png' }));
    expect(text.split('\n')).toEqual(lines);
  });

  test.each([
    [800, 600],
    [1, 1],
    [20_000, 2],
  ])('a blank picture of %i × %i has no text', async (width, height) => {
    const reading = await readPng(await createBlankPng(width, height));
    expect(reading).toEqual({ text: '', alternativeText: '', qrPayloads: [] });
  });

  test('a Swiss QR code is read from a skewed photo', async () => {
    const { qrPayloads } = await readJpeg(
      await renderReceiptImage(LINES, { qrBill, rotationDegrees: 100 }),
    );
    expect(qrPayloads).toEqual([expect.stringContaining('\nPapeterie Müller AG\n')]);
  });
});

describe('PDFs', () => {
  test('a digital PDF is read from its text layer, without recognition', async () => {
    expect(await readPdf(await renderReceiptPdf(LINES, { qrBill }))).toEqual({
      text: EXPECTED_TEXT,
      alternativeText: '',
      qrPayloads: [expect.stringContaining('\n291.85\nCHF\n')],
    });
  });

  test('a scan that is marked as a tagged PDF is recognized', async () => {
    const pdf = await renderScannedPdf([await renderReceiptImage(LINES)], { isTagged: true });
    expect(pdf.includes('/Marked true')).toBe(true);
    expect((await readPdf(pdf)).text).toBe(EXPECTED_TEXT);
  });

  test('a scan is recognized even though it has a text layer', async () => {
    const textLayer = 'Papelerie Muiler Drucherpapler '.repeat(10);
    const pdf = await renderScannedPdf([await renderReceiptImage(LINES)], { textLayer });
    expect((await readPdf(pdf)).text).toBe(EXPECTED_TEXT);
  });

  test('pages are joined in order', async () => {
    expect((await readPdf(await createPdf(3))).text).toBe('Seite 1\n\nSeite 2\n\nSeite 3');
  });

  test('a short document finishes before a long one that started earlier', async () => {
    const pdfs = await Promise.all([createPdf(5), createPdf(1)]);
    const finishedIndexes = [];
    await Promise.all(
      pdfs.map((pdf, index) => readPdf(pdf).then(() => finishedIndexes.push(index))),
    );
    expect(finishedIndexes).toEqual([1, 0]);
  });
});

describe('failures', () => {
  test('a truncated photo is damaged', async () => {
    const jpeg = await renderReceiptImage(LINES);
    await expect(readJpeg(jpeg.subarray(0, jpeg.length / 2))).rejects.toMatchObject({
      code: 'file_damaged',
    });
  });

  test('a PDF that has only a header is damaged', async () => {
    await expect(readPdf(Buffer.from('%PDF-1.7'))).rejects.toMatchObject({ code: 'file_damaged' });
  });

  test('an encrypted PDF is password-protected', async () => {
    const pdf = await createPdf(1, { userPassword: 'secret' });
    await expect(readPdf(pdf)).rejects.toMatchObject({ code: 'file_password_protected' });
  });

  test('a PDF past the page limit is rejected with the limit', async () => {
    await expect(readPdf(await createPdf(MAX_PAGES + 1))).rejects.toMatchObject({
      code: 'too_many_pages',
      params: { maxPages: MAX_PAGES },
    });
  });

  test('a picture past the pixel limit is rejected', async () => {
    await expect(readPng(await createBlankPng(8100, 8000))).rejects.toMatchObject({
      code: 'image_too_large',
    });
  });

  test('a page past the timeout is aborted', async () => {
    const shortTimeoutPool = createOcrPool(logger, 1);
    onTestFinished(() => shortTimeoutPool.close());
    const file = { bytes: await createPdf(1), mimeType: 'application/pdf' };
    await expect(readDocument(shortTimeoutPool, file)).rejects.toMatchObject({
      code: 'reading_timeout',
    });
  });

  test('a page is retried after its process dies', async () => {
    const run = vi.fn(pool.run).mockRejectedValueOnce(new workerpool.TerminateError());
    const file = { bytes: await createPdf(1), mimeType: 'application/pdf' };
    expect((await readDocument({ run }, file)).text).toBe('Seite 1');
  });

  test('a page that kills every process fails', async () => {
    const run = vi.fn().mockRejectedValue(new workerpool.TerminateError());
    const file = { bytes: await createPdf(1), mimeType: 'application/pdf' };
    await expect(readDocument({ run }, file)).rejects.toMatchObject({ code: 'reading_failed' });
  });
});
