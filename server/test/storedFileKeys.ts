import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Lists the file store's keys that contain `id`, which is that of a company or a file. */
export async function listStoredKeys({ filesDirectory }: { filesDirectory: string }, id: string) {
  const entries = await readdir(filesDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.relative(filesDirectory, path.join(entry.parentPath, entry.name)))
    .filter(key => key.includes(id));
}
