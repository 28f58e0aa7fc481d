import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

/** Keys are relative paths built from ids, never from user input. */
export interface FileStore {
  /** Resolves once the bytes are durable. A reader never sees a partial file. */
  write(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Buffer>;
  readIfExists(key: string): Promise<Buffer | null>;
  createReadStream(key: string): Readable;
  /** Removes `key` and everything below it. A missing key is not an error. */
  remove(key: string): Promise<void>;
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await fs.open(directory, 'r');
  await handle.sync().finally(() => handle.close());
}

export function createDiskFileStore(rootDirectory: string): FileStore {
  const resolvePath = (key: string) => path.resolve(rootDirectory, key);
  return {
    async write(key, bytes) {
      const filePath = resolvePath(key);
      const temporaryPath = `${filePath}.${crypto.randomUUID()}.tmp`;
      await fs.mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      await fs.writeFile(temporaryPath, bytes, { flush: true, mode: 0o600 });
      await fs.rename(temporaryPath, filePath);
      await syncDirectory(path.dirname(filePath));
    },
    read: key => fs.readFile(resolvePath(key)),
    readIfExists: key =>
      fs.readFile(resolvePath(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    createReadStream: key => createReadStream(resolvePath(key)),
    remove: key => fs.rm(resolvePath(key), { force: true, recursive: true }),
  };
}
