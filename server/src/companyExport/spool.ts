import { deflateRawSync, inflateRawSync } from 'node:zlib';

const CHUNKS_PER_BLOCK = 200;

interface Spool {
  append(chunk: Buffer): void;
  read(): Iterable<Buffer>;
}

/** Holds small chunks in compressed blocks, in a fraction of the memory that an array takes. */
export function createSpool(): Spool {
  const blocks: Buffer[] = [];
  const pendingChunks: Buffer[] = [];
  return {
    append(chunk) {
      pendingChunks.push(chunk);
      if (pendingChunks.length < CHUNKS_PER_BLOCK) return;
      // The copy releases zlib's larger output buffer.
      blocks.push(Buffer.copyBytesFrom(deflateRawSync(Buffer.concat(pendingChunks.splice(0)))));
    },
    *read() {
      for (const block of blocks) yield inflateRawSync(block);
      yield Buffer.concat(pendingChunks);
    },
  };
}
