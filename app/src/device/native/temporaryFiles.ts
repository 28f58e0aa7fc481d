import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '../device';
import { isTemporaryEntry, sanitizeFileName, toFileUri } from './fileNames';

const { fs } = BlobUtil;

/** On Android, react-native-share can expose no other private directory than the cache. */
export function createTemporaryPath(): string {
  return `${fs.dirs.CacheDir}/${createUuid()}`;
}

/** Gives the file a directory of its own, because the share sheet shows the name on disk. */
export async function moveToTemporaryFile(
  sourcePath: string,
  { name, mimeType }: Pick<LocalFile, 'name' | 'mimeType'>,
): Promise<LocalFile> {
  const directory = createTemporaryPath();
  const path = `${directory}/${sanitizeFileName(name)}`;
  await fs.mkdir(directory);
  await fs.mv(sourcePath, path);
  const { size } = await fs.stat(path);
  return { uri: toFileUri(path), name, mimeType, sizeBytes: size };
}

/** An entry that cannot be deleted is left for the next call. */
export async function deleteTemporaryFiles(): Promise<void> {
  const entryNames = await fs.ls(fs.dirs.CacheDir);
  await Promise.allSettled(
    entryNames.filter(isTemporaryEntry).map(name => fs.unlink(`${fs.dirs.CacheDir}/${name}`)),
  );
}
