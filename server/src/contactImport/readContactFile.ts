import type { Table } from '@treuva/domain/contactImport/table';
import type { ImportFormat } from '@treuva/domain/contract/contactImport';
import { ApiError } from '@treuva/domain/errors/apiError';
import { decodeText } from '../files/decodeText';
import { readCsv } from './readCsv';
import { readVcards } from './readVcards';
import { readWorkbook } from './readWorkbook';

const ZIP_SIGNATURE = 'PK\x03\x04';
const SNIFFED_CHARACTER_COUNT = 1000;
/** PDF, markup, JSON, or the NUL bytes of a binary file such as a picture or an old `.xls`. */
const OTHER_FORMAT_PATTERN = /^\s*(%PDF|<[?!a-z]|\[?\s*\{)|\0[^]*\0/i;

/** The content decides the format, because phones often report no usable file name or type. */
export async function readContactFile(
  bytes: Buffer,
): Promise<{ format: ImportFormat; table: Table }> {
  if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
    return { format: 'xlsx', table: await readWorkbook(bytes) };
  }
  // Some iPhone exports end their lines with CR CR LF.
  const text = decodeText(bytes)?.replace(/\r{1,2}\n|\r/g, '\n');
  if (text === undefined) throw new ApiError('import_format_unsupported');
  const start = text.slice(0, SNIFFED_CHARACTER_COUNT);
  if (/^\s*BEGIN:VCARD/im.test(start)) return { format: 'vcard', table: readVcards(text) };
  if (OTHER_FORMAT_PATTERN.test(start)) throw new ApiError('import_format_unsupported');
  return { format: 'csv', table: readCsv(text) };
}
