import { pipeline } from 'node:stream';
import { crc32, createDeflateRaw } from 'node:zlib';
import type { CalendarDate } from '@treuva/domain/dates';
import { createSpool } from './spool';
import {
  encodeDataDescriptor,
  encodeDirectoryEnd,
  encodeDirectoryHeader,
  encodeLocalHeader,
  type EntryHeader,
  type EntryTotals,
} from './zipRecords';

export type Chunks = Iterable<Buffer> | AsyncIterable<Buffer>;

export interface ZipEntry {
  path: string;
  content: Chunks;
}

export async function* observeChunks(chunks: Chunks, onChunk: (chunk: Buffer) => void) {
  for await (const chunk of chunks) {
    onChunk(chunk);
    yield chunk;
  }
}

function deflateChunks(chunks: Chunks): Chunks {
  // The callback ignores the error, because iterating the result throws it.
  return pipeline(chunks, createDeflateRaw(), () => {});
}

/** Adds to `totals` as the content passes. */
async function* generateEntry(header: EntryHeader, content: Chunks, totals: EntryTotals) {
  const input = observeChunks(content, chunk => {
    totals.crc32 = crc32(chunk, totals.crc32);
    totals.uncompressedSize += chunk.length;
  });
  yield encodeLocalHeader(header);
  for await (const chunk of header.isDeflated ? deflateChunks(input) : input) {
    totals.compressedSize += chunk.length;
    yield chunk;
  }
  yield encodeDataDescriptor(totals);
}

/**
 * Yields a ZIP archive of any size, whose entries must each be below 4 GiB. Only CSV is deflated.
 * A library such as yazl keeps objects for every entry until the end, which takes hundreds of
 * megabytes for 200,000 files.
 */
export async function* generateZip(entries: AsyncIterable<ZipEntry>, date: CalendarDate) {
  const directoryHeaders = createSpool();
  const directory = { entryCount: 0, offset: 0, size: 0 };
  for await (const { path, content } of entries) {
    const header = { path, date, isDeflated: path.endsWith('.csv') };
    const totals = { crc32: 0, compressedSize: 0, uncompressedSize: 0 };
    const entryOffset = directory.offset;
    for await (const chunk of generateEntry(header, content, totals)) {
      directory.offset += chunk.length;
      yield chunk;
    }
    const directoryHeader = encodeDirectoryHeader(header, totals, entryOffset);
    directoryHeaders.append(directoryHeader);
    directory.size += directoryHeader.length;
    directory.entryCount++;
  }
  yield* directoryHeaders.read();
  yield encodeDirectoryEnd(directory);
}
