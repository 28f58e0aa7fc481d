import { MAX_IMAGE_MEGAPIXELS } from '@treuva/domain/contract/files';
import { ApiError } from '@treuva/domain/errors/apiError';
import sharp, { type Sharp } from 'sharp';

export interface FileContent {
  bytes: Uint8Array;
  mimeType: string;
}

/** Reads only the header, so an oversized picture is rejected before it is decoded. */
export async function assertImageSize(bytes: Uint8Array): Promise<void> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw new ApiError('file_damaged');
    });
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000) {
    throw new ApiError('image_too_large', { maxMegapixels: MAX_IMAGE_MEGAPIXELS });
  }
}

/** Returns the picture with its orientation tag applied. */
export async function decodeImage({ bytes, mimeType }: FileContent): Promise<Sharp> {
  await assertImageSize(bytes);
  if (mimeType !== 'image/heic') return sharp(bytes, { failOn: 'error' }).autoOrient();

  // sharp has no HEVC decoder. Imported on demand because libheif is slow to load.
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}
