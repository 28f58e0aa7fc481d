import sharp, { type Sharp } from 'sharp';

export interface Size {
  width: number;
  height: number;
}

/** One byte per pixel in row-major order. 0 is black. */
export interface GreyImage extends Size {
  pixels: Uint8Array;
}

export async function toGreyImage(image: Sharp): Promise<GreyImage> {
  const { data, info } = await image
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function toSharp({ pixels, width, height }: GreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export function resizeImage(image: GreyImage, size: Size): Promise<GreyImage> {
  return toGreyImage(toSharp(image).resize({ ...size, fit: 'fill' }));
}

export function scaleImage(image: GreyImage, scale: number): Promise<GreyImage> {
  return resizeImage(image, {
    width: Math.ceil(image.width * scale),
    height: Math.ceil(image.height * scale),
  });
}

/** Encodes as a binary portable graymap, which ZXing and Tesseract read without decompressing. */
export function encodePgm({ pixels, width, height }: GreyImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}
