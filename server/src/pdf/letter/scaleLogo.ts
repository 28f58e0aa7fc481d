import { decodeImage, type FileContent } from '../../files/imageDecoding';
import { LOGO_BOX } from './letterhead';

const PIXELS_PER_POINT = 300 / 72;

/**
 * Returns the logo at print resolution as a JPEG, which PDFKit embeds without decoding. Returns
 * null for a damaged picture, which must not keep an issued invoice from being rendered.
 */
export async function scaleLogo(content: FileContent): Promise<Buffer | null> {
  const width = Math.round(LOGO_BOX.width * PIXELS_PER_POINT);
  const height = Math.round(LOGO_BOX.height * PIXELS_PER_POINT);
  try {
    const image = await decodeImage(content);
    return await image
      .resize(width, height, { fit: 'inside' })
      .flatten({ background: '#FFFFFF' })
      .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
      .toBuffer();
  } catch {
    return null;
  }
}
