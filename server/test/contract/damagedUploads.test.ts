import { readFile } from 'node:fs/promises';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createOwner } from '../../../dev/accounts';
import { renderReceiptPdf } from '../../../dev/receiptImage';
import { STATIONERY_RECEIPT } from '../../../dev/sampleDocuments';
import { startTestServer } from '../testServer';
import { listEndpointNames, PROPERTY_OPTIONS, SAMPLE_FILES, sendRequest } from './requests';

const server = await startTestServer();
const owner = await createOwner(server);

const readFixture = path => readFile(new URL(`../../src/${path}`, import.meta.url));

const BYTES_BY_FORMAT = {
  png: SAMPLE_FILES.uploadFile.bytes,
  jpg: await sharp(SAMPLE_FILES.uploadFile.bytes).jpeg().toBuffer(),
  heic: await readFixture('files/fixtures/receipt.heic'),
  pdf: await renderReceiptPdf(STATIONERY_RECEIPT),
  csv: SAMPLE_FILES.importContacts.bytes,
  vcf: await readFixture('contactImport/fixtures/made-android-2.1-qp.vcf'),
  xlsx: await owner.download('exportReport', { type: 'balanceSheet', format: 'xlsx' }),
  xml: await readFixture('bank/fixtures/made-day-053-v08-detailed.xml'),
};

/** Generates a file of `format` that is truncated, has a gap, or has a few bytes overwritten. */
function generateDamagedFiles(format) {
  const bytes = BYTES_BY_FORMAT[format];
  const offsets = fc.nat(bytes.length - 1);
  return fc
    .oneof(
      offsets.map(end => bytes.subarray(0, end)),
      offsets.map(start => Buffer.concat([bytes.subarray(0, start), bytes.subarray(start + 9)])),
      fc
        .array(fc.tuple(offsets, fc.constantFrom(0x00, 0x22, 0x39, 0xff)), { minLength: 1 })
        .map(changes => changes.reduce((copy, change) => copy.with(...change), bytes)),
    )
    .map(damagedBytes => ({ fileName: `damaged.${format}`, bytes: damagedBytes }));
}

function checkDamagedFiles(format, checkFile) {
  const options = { ...PROPERTY_OPTIONS, numRuns: 15 };
  return fc.assert(fc.asyncProperty(generateDamagedFiles(format), checkFile), options);
}

async function expectNoServerError(name, input, file) {
  const response = await sendRequest(owner, name, input, file);
  expect(response.status).toBeLessThan(500);
  return response;
}

describe('a damaged file causes no server error', () => {
  it.each(['png', 'jpg', 'heic', 'pdf'])('in the upload or preview of a %s file', format =>
    checkDamagedFiles(format, async file => {
      await expectNoServerError('uploadNoteFile', {}, file);
      const { status, text } = await expectNoServerError('uploadFile', {}, file);
      if (status === 200)
        await expectNoServerError('getFileThumbnail', { id: JSON.parse(text).fileId });
    }),
  );

  it.each(['csv', 'vcf', 'xlsx'])('in the contact import of a %s file', format =>
    checkDamagedFiles(format, async file => {
      await expectNoServerError('previewContactImport', {}, file);
      await expectNoServerError('importContacts', { mapping: ['name'] }, file);
    }),
  );

  it('in the bank import', () =>
    checkDamagedFiles('xml', async file => {
      await expectNoServerError('importBankStatement', { acceptOtherAccount: true }, file);
    }));
});

describe.each(listEndpointNames(({ upload }) => upload))('%s', name => {
  it('rejects an empty file', async () => {
    const file = { ...SAMPLE_FILES[name], bytes: Buffer.alloc(0) };
    expect(await sendRequest(owner, name, {}, file)).toMatchObject({ code: 'file_empty' });
  });

  it('rejects a file of another type whatever its name', async () => {
    const file = {
      ...SAMPLE_FILES[name],
      bytes: await sharp(BYTES_BY_FORMAT.png).gif().toBuffer(),
    };
    expect(await sendRequest(owner, name, {}, file)).toMatchObject({ status: 415 });
  });

  it.each(['../../a"b\r\n.txt', '\u202E', '😀'.repeat(300)])(
    'accepts file name %#',
    async fileName => {
      const file = { ...SAMPLE_FILES[name], fileName };
      expect(await sendRequest(owner, name, {}, file)).toMatchObject({ status: 200 });
    },
  );
});
