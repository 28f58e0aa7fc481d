import { formatTimestamp } from '@treuva/domain/dates';
import { countUtf8Bytes } from '@treuva/domain/textLength';

const RESERVED_CHARACTERS = /[\p{Cc}"*/:<>?\\|]/gu;
const EXTENSION = /\.\w{1,10}$/;
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;
const MAX_FILE_NAME_BYTES = 255;

/** Returns a name that is valid on disk, and in a multipart header, which blob-util does not escape. */
export function sanitizeFileName(name: string): string {
  const printableName = name.normalize('NFC').replace(RESERVED_CHARACTERS, '-');
  const extension = EXTENSION.exec(printableName)?.[0] ?? '';
  const stemCharacters = Array.from(printableName.replace(EXTENSION, '').replace(/^\.*$/, 'file'));
  const joinName = () => stemCharacters.join('') + extension;
  // iOS stores the decomposed form, which is the longer one.
  while (countUtf8Bytes(joinName().normalize('NFD')) > MAX_FILE_NAME_BYTES) stemCharacters.pop();
  return joinName();
}

/** The image picker names photos by UUID. `index` is the photo's position in the selection. */
export function createPhotoName(pickedAt: Date, index: number, extension: string): string {
  const time = formatTimestamp(pickedAt.toISOString()).replace(':', '.');
  return `Scan ${time}${index > 0 ? ` (${index + 1})` : ''}.${extension}`;
}

/** The pickers return percent-encoded URIs, and blob-util takes plain paths. */
export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Our cache entries and those of both pickers contain a UUID. The system's entries do not. */
export function isTemporaryEntry(entryName: string): boolean {
  return UUID.test(entryName);
}
