import { createHash, type Hash } from 'node:crypto';
import { finished, PassThrough, Readable } from 'node:stream';
import { finished as waitUntilFinished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: Buffer | Readable;
}

interface ZipWriter {
  output: Readable;
  /** Reads `entries` only as fast as `output` is read. A failure destroys `output`. */
  writeEntries(entries: AsyncIterable<ZipEntry>): Promise<void>;
}

const IDLE_TIMEOUT_MS = 120_000;

/** Ends the archive with the file `checksumsPath`, in the format of `sha256sum`. */
export function createZipWriter(mtime: Date, checksumsPath: string): ZipWriter {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const abortController = new AbortController();
  const idleTimer = setTimeout(
    () => output.destroy(new Error(`ZIP output made no progress for ${IDLE_TIMEOUT_MS} ms`)),
    IDLE_TIMEOUT_MS,
  );
  finished(output, () => {
    clearTimeout(idleTimer);
    abortController.abort();
  });

  // yazl keeps each entry's callback until the end. One per entry would keep every stream in memory.
  let currentStream: Readable;
  const provideStream = (callback: (error: null, stream: Readable) => void) =>
    callback(null, currentStream);

  async function* hashChunks({ content }: ZipEntry, hash: Hash) {
    for await (const chunk of Buffer.isBuffer(content) ? [content] : content) {
      idleTimer.refresh();
      hash.update(chunk as Buffer);
      yield chunk;
    }
  }

  /** Returns the SHA-256 of the entry's content. */
  async function writeEntry(entry: ZipEntry): Promise<string> {
    const hash = createHash('sha256');
    const options = { mtime, compress: entry.path.endsWith('.csv') };
    currentStream = Readable.from(hashChunks(entry, hash), { objectMode: false });
    zip.addReadStreamLazy(entry.path, options, provideStream);
    try {
      await waitUntilFinished(currentStream, { signal: abortController.signal });
    } finally {
      currentStream.destroy();
    }
    return hash.digest('hex');
  }

  async function writeArchive(entries: AsyncIterable<ZipEntry>): Promise<void> {
    const checksumLines: string[] = [];
    for await (const entry of entries) {
      checksumLines.push(`${await writeEntry(entry)}  ${entry.path}\n`);
    }
    await writeEntry({ path: checksumsPath, content: Buffer.from(checksumLines.join('')) });
    zip.end();
  }

  return {
    output,
    writeEntries: entries =>
      writeArchive(entries).catch((error: Error) => void output.destroy(error)),
  };
}
