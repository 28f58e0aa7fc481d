import type { ImagePickerResponse } from 'react-native-image-picker';
import { PermissionDeniedError } from '../device';
import { createPhotoName, toFilePath } from './fileNames';

interface PickedPhoto {
  path: string;
  name: string;
  mimeType: string;
}

const PNG = { extension: 'png', mimeType: 'image/png' };
const JPEG = { extension: 'jpg', mimeType: 'image/jpeg' };

/** The image picker never rejects: a failure has an `errorCode`, and a cancel has no `assets`. */
export function parsePhotoResponse(response: ImagePickerResponse, pickedAt: Date): PickedPhoto[] {
  const { errorCode, errorMessage = '', assets = [] } = response;
  if (errorCode === 'permission') throw new PermissionDeniedError();
  if (errorCode) throw new Error(`The image picker failed with ${errorCode}: ${errorMessage}`);

  return assets.map(({ uri, type }, index) => {
    if (!uri) throw new Error(`The image picker returned no uri for asset ${index}`);
    const { extension, mimeType } = type === PNG.mimeType ? PNG : JPEG;
    return { path: toFilePath(uri), name: createPhotoName(pickedAt, index, extension), mimeType };
  });
}
