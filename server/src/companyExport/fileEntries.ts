import { Readable } from 'node:stream';
import type { CompanyContext } from '../context';
import { getDeliveryPdf } from '../deliveries/downloads';
import { getFileKey } from '../files/storedFiles';
import { listFileSources, type FileSource } from './fileSources';
import type { ZipEntry } from './generateZip';

async function* generateDeliveryPdf(context: CompanyContext, deliveryId: string) {
  yield (await getDeliveryPdf(context, deliveryId)).bytes;
}

/** Returns null if the file is gone. Any other error is thrown when the stream is read. */
async function openSource(context: CompanyContext, source: FileSource): Promise<Readable | null> {
  if ('deliveryId' in source) return Readable.from(generateDeliveryPdf(context, source.deliveryId));
  const key = getFileKey({ companyId: context.companyId, id: source.fileId });
  const stream = context.services.fileStore.createReadStream(key);
  const error = await new Promise<NodeJS.ErrnoException | void>(resolve =>
    stream.once('readable', resolve).once('error', resolve),
  );
  return error?.code === 'ENOENT' ? null : stream;
}

/** `snapshot` lists the files. It is read-only, so a PDF's first rendering is stored via `context`. */
export async function* generateFileEntries(
  snapshot: CompanyContext,
  context: CompanyContext,
): AsyncGenerator<ZipEntry> {
  const missingPaths: string[] = [];
  for await (const sources of listFileSources(snapshot)) {
    // Opened one at a time, small files would leave the export waiting for the disk.
    const streams = await Promise.all(sources.map(source => openSource(context, source)));
    try {
      for (const [index, { path }] of sources.entries()) {
        const content = streams[index];
        if (content) yield { path, content };
        else missingPaths.push(path);
      }
    } finally {
      for (const stream of streams) stream?.destroy();
    }
  }
  // The file store has no snapshot, so a file deleted during the export is gone.
  if (missingPaths.length > 0) {
    yield { path: 'MISSING-FILES.txt', content: [Buffer.from(`${missingPaths.join('\n')}\n`)] };
  }
}
