import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { Timestamp } from '@treuva/domain/dates';

/** Keys are relative paths built from ids, never from user input. */
export interface FileStore {
  /** Resolves once the bytes are durable. A reader never sees a partial file. */
  write(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Buffer>;
  readIfExists(key: string): Promise<Buffer | null>;
  createReadStream(key: string): Readable;
  /** Returns the keys directly below `key`. */
  list(key: string): Promise<string[]>;
  findModificationTime(key: string): Promise<Timestamp | null>;
  /** Removes `key` and everything below it. A missing key is not an error. */
  remove(key: string): Promise<void>;
}

const PARTIAL_WRITE_SUFFIX = '.tmp';

/** True for what a write in progress, or one ended by a crash, has stored. */
export function isPartialWrite(key: string): boolean {
  return key.endsWith(PARTIAL_WRITE_SUFFIX);
}

function ignoreMissingPath(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await fs.open(directory, 'r');
  await handle.sync().finally(() => handle.close());
}

/** A new directory survives a power cut only once its parent is synced. */
async function createDirectory(directory: string): Promise<void> {
  const firstCreated = await fs.mkdir(directory, { recursive: true, mode: 0o700 });
  if (!firstCreated) return;
  for (let created = directory; created.startsWith(firstCreated); created = path.dirname(created)) {
    await syncDirectory(path.dirname(created));
  }
}

async function writeAtomically(filePath: string, bytes: Uint8Array): Promise<void> {
  const temporaryPath = `${filePath}.${crypto.randomUUID()}${PARTIAL_WRITE_SUFFIX}`;
  await createDirectory(path.dirname(filePath));
  try {
    await fs.writeFile(temporaryPath, bytes, { flush: true, mode: 0o600 });
    await fs.rename(temporaryPath, filePath);
  } catch (error) {
    await fs.rm(temporaryPath, { force: true });
    throw error;
  }
  await syncDirectory(path.dirname(filePath));
}

export function createDiskFileStore(rootDirectory: string): FileStore {
  const resolvePath = (key: string) => path.resolve(rootDirectory, key);
  return {
    write: (key, bytes) => writeAtomically(resolvePath(key), bytes),
    read: key => fs.readFile(resolvePath(key)),
    readIfExists: key => fs.readFile(resolvePath(key)).catch(ignoreMissingPath),
    createReadStream: key => createReadStream(resolvePath(key)),
    async list(key) {
      const names = await fs.readdir(resolvePath(key)).catch(ignoreMissingPath);
      return (names ?? []).map(name => `${key}/${name}`);
    },
    async findModificationTime(key) {
      const stats = await fs.stat(resolvePath(key)).catch(ignoreMissingPath);
      return stats && stats.mtime.toISOString();
    },
    remove: key => fs.rm(resolvePath(key), { force: true, recursive: true }),
  };
}
