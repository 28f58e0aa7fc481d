import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { LocalFile } from '../device';
import { sanitizeFileName } from './fileNames';

const IMAGE_TYPES =
  Platform.OS === 'ios'
    ? ['public.jpeg', 'public.png', 'public.heic']
    : ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];

const TYPES_BY_FILTER = {
  images: IMAGE_TYPES,
  documents: [types.pdf, ...IMAGE_TYPES],
  any: [types.allFiles],
};

/** Access to a picked URI (content:// on Android) can expire before an upload is retried. */
async function copyToCache(pickedFile: DocumentPickerResponse): Promise<LocalFile> {
  const name = sanitizeFileName(pickedFile.name ?? '');
  const [copy] = await keepLocalCopy({
    files: [{ uri: pickedFile.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy() failed: ${copy.copyError}`);
  return {
    uri: copy.localUri,
    name,
    mimeType: pickedFile.type ?? 'application/octet-stream',
    sizeBytes: pickedFile.size,
  };
}

/** The system picker cannot limit a multiple selection, so the result may exceed `maxCount`. */
export async function pickFiles(
  filter: keyof typeof TYPES_BY_FILTER,
  maxCount: number,
): Promise<LocalFile[]> {
  try {
    const pickedFiles = await pick({
      type: TYPES_BY_FILTER[filter],
      allowMultiSelection: maxCount > 1,
    });
    return await Promise.all(pickedFiles.map(copyToCache));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  }
}
