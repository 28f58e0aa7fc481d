import type { CalendarDate } from '@treuva/domain/dates';

export interface EntryHeader {
  path: string;
  date: CalendarDate;
  isDeflated: boolean;
}

export interface EntryTotals {
  crc32: number;
  compressedSize: number;
  uncompressedSize: number;
}

type Fields = Record<string, [byteCount: 2 | 4 | 8, value: number]>;

/** A field with its maximum value refers the reader to the ZIP64 record. */
const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;
/** The limit of `Buffer.writeUIntLE()`. The upper bytes of an 8-byte field stay zero. */
const MAX_INTEGER_BYTES = 6;

const VERSIONS = { deflate: 20, zip64: 45, madeOnUnix: 0x0300 | 45 };
const FLAGS = { dataDescriptor: 0x0008, utf8Path: 0x0800 };
const METHODS = { stored: 0, deflated: 8 };
const REGULAR_FILE_MODE = 0o100644;

/** Throws a RangeError if a value does not fit its field. */
function encodeFields(fields: Fields): Buffer {
  const values = Object.values(fields);
  const bytes = Buffer.alloc(values.reduce((sum, [byteCount]) => sum + byteCount, 0));
  let offset = 0;
  for (const [byteCount, value] of values) {
    bytes.writeUIntLE(value, offset, Math.min(byteCount, MAX_INTEGER_BYTES));
    offset += byteCount;
  }
  return bytes;
}

function toDosDate(calendarDate: CalendarDate): number {
  const date = new Date(calendarDate);
  return (
    ((date.getUTCFullYear() - 1980) << 9) | ((date.getUTCMonth() + 1) << 5) | date.getUTCDate()
  );
}

function listHeaderFields({ date, isDeflated }: EntryHeader): Fields {
  return {
    flags: [2, FLAGS.dataDescriptor | FLAGS.utf8Path],
    method: [2, isDeflated ? METHODS.deflated : METHODS.stored],
    time: [2, 0],
    date: [2, toDosDate(date)],
  };
}

function listTotalFields({ crc32, compressedSize, uncompressedSize }: EntryTotals): Fields {
  return {
    crc32: [4, crc32],
    compressedSize: [4, compressedSize],
    uncompressedSize: [4, uncompressedSize],
  };
}

/** Precedes the content. The totals are not known yet and follow in the data descriptor. */
export function encodeLocalHeader(header: EntryHeader): Buffer {
  const path = Buffer.from(header.path);
  const fields = encodeFields({
    signature: [4, 0x04034b50],
    requiredVersion: [2, VERSIONS.deflate],
    ...listHeaderFields(header),
    ...listTotalFields({ crc32: 0, compressedSize: 0, uncompressedSize: 0 }),
    pathLength: [2, path.length],
    extraLength: [2, 0],
  });
  return Buffer.concat([fields, path]);
}

export function encodeDataDescriptor(totals: EntryTotals): Buffer {
  return encodeFields({ signature: [4, 0x08074b50], ...listTotalFields(totals) });
}

/** `offset` is that of the entry's local header. */
export function encodeDirectoryHeader(
  header: EntryHeader,
  totals: EntryTotals,
  offset: number,
): Buffer {
  const path = Buffer.from(header.path);
  const needsZip64 = offset >= MAX_UINT32;
  const extra = encodeFields(needsZip64 ? { tag: [2, 1], size: [2, 8], offset: [8, offset] } : {});
  const fields = encodeFields({
    signature: [4, 0x02014b50],
    writerVersion: [2, VERSIONS.madeOnUnix],
    requiredVersion: [2, needsZip64 ? VERSIONS.zip64 : VERSIONS.deflate],
    ...listHeaderFields(header),
    ...listTotalFields(totals),
    pathLength: [2, path.length],
    extraLength: [2, extra.length],
    commentLength: [2, 0],
    disk: [2, 0],
    internalAttributes: [2, 0],
    dosAttributes: [2, 0],
    unixMode: [2, REGULAR_FILE_MODE],
    offset: [4, Math.min(offset, MAX_UINT32)],
  });
  return Buffer.concat([fields, path, extra]);
}

interface Directory {
  entryCount: number;
  offset: number;
  size: number;
}

function encodeZip64DirectoryEnd({ entryCount, offset, size }: Directory): Buffer {
  const record = encodeFields({
    signature: [4, 0x06064b50],
    remainingSize: [8, 44],
    writerVersion: [2, VERSIONS.madeOnUnix],
    requiredVersion: [2, VERSIONS.zip64],
    disk: [4, 0],
    directoryDisk: [4, 0],
    diskEntryCount: [8, entryCount],
    entryCount: [8, entryCount],
    size: [8, size],
    offset: [8, offset],
  });
  const locator = encodeFields({
    signature: [4, 0x07064b50],
    recordDisk: [4, 0],
    recordOffset: [8, offset + size],
    diskCount: [4, 1],
  });
  return Buffer.concat([record, locator]);
}

/** Follows the central directory and ends the archive. */
export function encodeDirectoryEnd(directory: Directory): Buffer {
  const { entryCount, offset, size } = directory;
  const record = encodeFields({
    signature: [4, 0x06054b50],
    disk: [2, 0],
    directoryDisk: [2, 0],
    diskEntryCount: [2, Math.min(entryCount, MAX_UINT16)],
    entryCount: [2, Math.min(entryCount, MAX_UINT16)],
    size: [4, size],
    offset: [4, Math.min(offset, MAX_UINT32)],
    commentLength: [2, 0],
  });
  const needsZip64 = entryCount >= MAX_UINT16 || offset >= MAX_UINT32;
  return needsZip64 ? Buffer.concat([encodeZip64DirectoryEnd(directory), record]) : record;
}
