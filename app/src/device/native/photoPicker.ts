import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { LocalFile } from '../device';
import { parsePhotoResponse } from './photoResponse';
import { moveToTemporaryFile } from './temporaryFiles';

/** Resolves an A4 page at 350 dpi, and stays within the server's pixel and size limits. */
const MAX_EDGE_PIXELS = 4096;

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_EDGE_PIXELS,
  maxHeight: MAX_EDGE_PIXELS,
  // At quality 1, iOS returns HEIC data under a .jpg name instead of converting it.
  quality: 0.9,
};

async function storePhotos(response: ImagePickerResponse): Promise<LocalFile[]> {
  const photos = parsePhotoResponse(response, new Date());
  return Promise.all(photos.map(photo => moveToTemporaryFile(photo.path, photo)));
}

export async function takePhoto(): Promise<LocalFile[]> {
  return storePhotos(await launchCamera({ ...PHOTO_OPTIONS, presentationStyle: 'fullScreen' }));
}

export async function pickPhotos(maxCount: number): Promise<LocalFile[]> {
  return storePhotos(await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: maxCount }));
}
