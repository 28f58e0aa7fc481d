import {
  MAX_PREVIEW_PAGES,
  type PagePreview,
  type PreviewImage,
} from '@treuva/domain/contract/files';
import { ApiError } from '@treuva/domain/errors/apiError';
import type { Sharp } from 'sharp';
import { decodeImage, type FileContent } from './imageDecoding';
import { openPdf, renderPdfPage } from './pdfDocument';

export interface PreviewOptions {
  /** 1-based. */
  firstPage?: number;
  pageLimit?: number;
  longSidePixels?: number;
}

const PAGE_LONG_SIDE_PIXELS = 1750;

/** sharp writes no metadata unless asked to, so a photo's GPS position is dropped. */
async function encodeImage(image: Sharp, longSidePixels: number): Promise<PreviewImage> {
  const { data, info } = await image
    .resize(longSidePixels, longSidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#FFFFFF' })
    .jpeg({ quality: 78 })
    .toBuffer({ resolveWithObject: true });
  const dataUri = `data:image/jpeg;base64,${data.toString('base64')}`;
  return { dataUri, width: info.width, height: info.height };
}

async function renderPages({
  firstPage = 1,
  pageLimit = MAX_PREVIEW_PAGES,
  longSidePixels = PAGE_LONG_SIDE_PIXELS,
  ...content
}: FileContent & PreviewOptions): Promise<PagePreview> {
  if (content.mimeType !== 'application/pdf') {
    if (firstPage > 1) return { pageCount: 1, pages: [] };
    return { pageCount: 1, pages: [await encodeImage(await decodeImage(content), longSidePixels)] };
  }
  return openPdf(content.bytes, async document => {
    const pageCount = document.getPageCount();
    const endIndex = Math.min(pageCount, firstPage - 1 + pageLimit);
    const pages: PreviewImage[] = [];
    for (let index = firstPage - 1; index < endIndex; index++) {
      const page = await renderPdfPage(document, index, longSidePixels);
      pages.push(await encodeImage(page, longSidePixels));
    }
    return { pageCount, pages };
  });
}

export function renderPreview(request: FileContent & PreviewOptions): Promise<PagePreview> {
  return renderPages(request).catch((error: unknown) => {
    throw error instanceof ApiError ? error : new ApiError('file_damaged');
  });
}
