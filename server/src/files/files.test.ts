import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createOwner } from '../../../dev/accounts';
import { renderReceiptImage, renderReceiptPdf, renderScannedPdf } from '../../../dev/receiptImage';
import { uploadDocument } from '../../../dev/sampleDocuments';
import { createBlankPng } from '../../../dev/sampleImage';
import { listStoredKeys } from '../../test/storedFileKeys';
import { startTestServer } from '../../test/testServer';
import { getFileKey } from './storedFiles';

const HEIC_BRAND_OFFSET = 8;

const server = await startTestServer();
const owner = await createOwner(server);
const pdf = await renderReceiptPdf(['Druckerpapier']);
const jpeg = await renderReceiptImage(['Druckerpapier']);
const heic = await readFile(new URL('fixtures/receipt.heic', import.meta.url));

function uploadBytes(bytes, client = owner) {
  return client.upload('uploadFile', { fileName: 'Büro.txt', bytes });
}

describe('upload', () => {
  test.each([
    ['application/pdf', () => pdf],
    ['image/jpeg', () => jpeg],
    ['image/png', () => createBlankPng(10)],
  ])('%s is recognised by its content', async (mimeType, createBytes) => {
    expect(await uploadBytes(await createBytes())).toMatchObject({
      mimeType,
      fileName: 'Büro.txt',
    });
  });

  test.each(['heic', 'heix', 'mif1', 'msf1', 'hevc'])(
    'a HEIC photo of brand %s gets a preview',
    async brand => {
      const bytes = Buffer.from(heic);
      bytes.write(brand, HEIC_BRAND_OFFSET);
      const { fileId, mimeType } = await uploadBytes(bytes);
      expect(mimeType).toBe('image/heic');
      expect(await owner.call('getFileThumbnail', { id: fileId })).toMatchObject({
        width: 320,
        height: 120,
      });
    },
  );

  test('the original is downloaded unchanged', async () => {
    const { fileId } = await uploadBytes(heic);
    expect(await owner.download('downloadFile', { id: fileId })).toEqual(heic);
  });

  test.each([
    ['a 26 MB file', 413, 'file_too_large', () => Buffer.concat([pdf], 26 * 1024 * 1024)],
    ['a wrong type', 415, 'unsupported_file_type', () => Buffer.from('name;amount')],
    ['an empty file', 400, 'file_empty', () => Buffer.alloc(0)],
    ['a picture of 65 megapixels', 413, 'image_too_large', () => createBlankPng(8100)],
    ['a picture without a complete header', 409, 'file_damaged', () => jpeg.subarray(0, 20)],
  ])('%s gets %i %s and leaves no file', async (_description, status, code, createBytes) => {
    const client = await createOwner(server);
    await expect(uploadBytes(await createBytes(), client)).rejects.toMatchObject({ status, code });
    expect(await listStoredKeys(server, client.companyId)).toEqual([]);
  });

  test('rejectDuplicate names the identical document and stores nothing', async () => {
    const client = await createOwner(server);
    const file = { fileName: 'Beleg.pdf', bytes: pdf };
    const { id: documentId } = await uploadDocument(client, file);
    await expect(
      client.upload('uploadFile', file, { rejectDuplicate: true }),
    ).rejects.toMatchObject({
      code: 'duplicate_file',
      params: { documentId },
    });
    expect(await listStoredKeys(server, client.companyId)).toHaveLength(1);
  });

  test("another company's identical document is no duplicate", async () => {
    const file = { fileName: 'Beleg.pdf', bytes: pdf };
    await uploadDocument(await createOwner(server), file);
    await expect(
      owner.upload('uploadFile', file, { rejectDuplicate: true }),
    ).resolves.toHaveProperty('fileId');
  });
});

describe('previews', () => {
  test('a preview carries no GPS position', async () => {
    const gps = { GPSLatitudeRef: 'N', GPSLatitude: '47/1 22/1 0/1' };
    const { fileId } = await uploadBytes(await sharp(jpeg).withExif({ IFD3: gps }).toBuffer());
    const { pages } = await owner.call('getFilePages', { id: fileId });
    const previewBytes = Buffer.from(pages[0].dataUri.split(',')[1], 'base64');
    expect(await sharp(previewBytes).metadata()).not.toHaveProperty('exif');
  });

  test('a thumbnail follows the orientation tag', async () => {
    const { fileId } = await uploadBytes(
      await renderReceiptImage(['Toner'], { exifOrientation: 6 }),
    );
    expect(await owner.call('getFileThumbnail', { id: fileId })).toMatchObject({
      width: 240,
      height: 320,
    });
  });

  test('a PDF is rendered from firstPage on', async () => {
    const { fileId } = await uploadBytes(await renderScannedPdf([jpeg, jpeg, jpeg]));
    const { pageCount, pages } = await owner.call('getFilePages', { id: fileId, firstPage: 2 });
    expect([pageCount, pages.length]).toEqual([3, 2]);
  });

  test.each(['getFileThumbnail', 'getFilePages'])(
    'a repeated %s does not read the original',
    async name => {
      const { fileId: id } = await uploadBytes(jpeg);
      const preview = await owner.call(name, { id });
      await server.services.fileStore.remove(getFileKey({ companyId: owner.companyId, id }));
      expect(await owner.call(name, { id })).toEqual(preview);
    },
  );

  test('another company gets 404 for a cached thumbnail', async () => {
    const { fileId: id } = await uploadBytes(jpeg);
    await owner.call('getFileThumbnail', { id });
    const otherOwner = await createOwner(server);
    await expect(otherOwner.call('getFileThumbnail', { id })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('a damaged PDF has no preview', async () => {
    const { fileId: id } = await uploadBytes(pdf.subarray(0, 200));
    await expect(owner.call('getFilePages', { id })).rejects.toMatchObject({
      code: 'file_damaged',
    });
  });
});
