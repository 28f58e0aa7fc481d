import { buffer } from 'node:stream/consumers';
import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { generateZip } from './generateZip';
import { encodeDataDescriptor, encodeDirectoryHeader } from './zipRecords';

const DATE = '2027-01-07';
const FIVE_GIBIBYTES = 5 * 2 ** 30;

function zipTexts(textsByPath) {
  const entries = Object.entries(textsByPath).map(([path, chunks]) => ({
    path,
    content: chunks.map(text => Buffer.from(text)),
  }));
  return buffer(generateZip(entries, DATE));
}

it.each(['Büro/Beleg ć.txt', 'records/contacts.csv'])(
  'writes %s from several chunks',
  async path => {
    const archive = unzipSync(await zipTexts({ [path]: ['Grüezi ', 'mitenand'] }));
    expect(Buffer.from(archive[path]).toString()).toBe('Grüezi mitenand');
  },
);

it('writes the CRC-32 of all chunks after the content', async () => {
  const bytes = await zipTexts({ digits: ['1234', '56789', ''] });
  expect(bytes.readUInt32LE(bytes.indexOf('PK\x07\x08') + 4)).toBe(0xcbf43926);
});

it('lists more entries than a 16-bit count holds', async () => {
  const paths = Array.from({ length: 65_600 }, (_, index) => `file-${index}`);
  const chunks = [];
  for await (const chunk of generateZip(
    paths.map(path => ({ path, content: [] })),
    DATE,
  )) {
    chunks.push(chunk);
  }
  expect(Object.keys(unzipSync(Buffer.concat(chunks)))).toHaveLength(paths.length);
});

it('moves an offset beyond 4 GiB to the ZIP64 extra field', () => {
  const totals = { crc32: 0, compressedSize: 0, uncompressedSize: 0 };
  const bytes = encodeDirectoryHeader({ path: 'a', date: DATE }, totals, FIVE_GIBIBYTES);
  expect(bytes.subarray(42).toString('hex')).toBe(
    ['ffffffff', '61', '0100', '0800', '0000004001000000'].join(''),
  );
});

it('refuses an entry beyond 4 GiB instead of writing a wrong size', () => {
  const totals = { crc32: 0, compressedSize: 0, uncompressedSize: FIVE_GIBIBYTES };
  expect(() => encodeDataDescriptor(totals)).toThrow(RangeError);
});
