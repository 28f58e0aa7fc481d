import sharp from 'sharp';
import type { FileToUpload } from './apiClient';

/** A PNG filled with `color`. */
export async function createSampleImage(
  color = '#1E5BAC',
): Promise<FileToUpload & { bytes: Buffer }> {
  const image = sharp({ create: { width: 240, height: 120, channels: 3, background: color } });
  return { fileName: 'picture.png', bytes: await image.png().toBuffer() };
}

export function createBlankPng(width: number, height = width): Promise<Buffer> {
  const image = sharp({ create: { width, height, channels: 3, background: 'white' } });
  return image.png({ compressionLevel: 1 }).toBuffer();
}
