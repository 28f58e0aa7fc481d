import { createZipWriter, type ZipEntry } from './zipWriter';

/**
 * Yields the first `partSize` entries as they are, and the rest in nested archives of that size.
 * yazl keeps every entry in memory and scans them all on each addition, so a single archive of
 * 100,000 files would take minutes of CPU time.
 */
export async function* splitIntoParts(
  entries: AsyncIterator<ZipEntry>,
  partSize: number,
  mtime: Date,
): AsyncGenerator<ZipEntry> {
  let next = await entries.next();

  async function* readPart() {
    for (let entryCount = 0; entryCount < partSize && !next.done; entryCount++) {
      yield next.value;
      next = await entries.next();
    }
  }

  async function* packPart(partNumber: number) {
    const writer = createZipWriter(mtime, `SHA256SUMS-part-${partNumber}`);
    const writing = writer.writeEntries(readPart());
    try {
      yield { path: `part-${partNumber}.zip`, content: writer.output };
    } finally {
      writer.output.destroy();
      await writing;
    }
  }

  try {
    yield* readPart();
    for (let partNumber = 2; !next.done; partNumber++) yield* packPart(partNumber);
  } finally {
    await entries.return?.();
  }
}
