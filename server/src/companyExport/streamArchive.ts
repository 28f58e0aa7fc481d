import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import type { CalendarDate } from '@treuva/domain/dates';
import { generateZip, observeChunks, type ZipEntry } from './generateZip';
import { createSpool } from './spool';

const IDLE_TIMEOUT_MS = 120_000;

/** Appends an entry in the format of `sha256sum`. Each content must be read before the next entry. */
async function* appendChecksums(entries: AsyncIterable<ZipEntry>): AsyncGenerator<ZipEntry> {
  const lines = createSpool();
  for await (const { path, content } of entries) {
    const hash = createHash('sha256');
    yield { path, content: observeChunks(content, chunk => hash.update(chunk)) };
    lines.append(Buffer.from(`${hash.digest('hex')}  ${path}\n`));
  }
  yield { path: 'SHA256SUMS', content: lines.read() };
}

/** Reads `entries` only as fast as the result is read, and fails if that stalls. */
export function streamArchive(entries: AsyncIterable<ZipEntry>, date: CalendarDate): Readable {
  const idleTimer = setTimeout(
    () => archive.destroy(new Error(`ZIP output made no progress for ${IDLE_TIMEOUT_MS} ms`)),
    IDLE_TIMEOUT_MS,
  );
  const chunks = observeChunks(generateZip(appendChecksums(entries), date), () =>
    idleTimer.refresh(),
  );
  const archive: Readable = Readable.from(chunks, { objectMode: false });
  return archive.once('close', () => clearTimeout(idleTimer));
}
