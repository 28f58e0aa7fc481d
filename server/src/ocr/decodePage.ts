import type { PDFiumDocument, PDFiumPage } from '@hyzyla/pdfium';
import { ApiError } from '@treuva/domain/errors/apiError';
import { decodeImage, type FileContent } from '../files/imageDecoding';
import { openPdf } from '../files/pdfDocument';
import { scaleImage, toGreyImage, type GreyImage } from './greyImage';
import { MAX_PAGES, MAX_WORKING_PIXELS } from './limits';
import { isDigitalPage, readTextLayer } from './textLayer';

export interface PageRequest extends FileContent {
  pageIndex: number;
}

export interface DecodedPage {
  pageCount: number;
  image: GreyImage;
  /** The text that a PDF page carries. Empty for a picture. */
  textLayer: string;
  needsRecognition: boolean;
}

/** A4 at 300 dpi. */
const SCAN_LONG_SIDE_PIXELS = 3508;
/** A4 at 200 dpi, which resolves the densest Swiss QR code. */
const DIGITAL_LONG_SIDE_PIXELS = 2339;

/** Closes `page`. Converting a colour rendering to grey would take longer than the rendering. */
async function renderGreyPage(page: PDFiumPage, longSidePixels: number): Promise<GreyImage> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = longSidePixels / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({
    scale,
    render: 'bitmap',
    colorSpace: 'Gray',
  });
  return { pixels: data, width, height };
}

async function decodePdfPage(document: PDFiumDocument, pageIndex: number): Promise<DecodedPage> {
  const pageCount = document.getPageCount();
  if (pageCount > MAX_PAGES) throw new ApiError('too_many_pages', { maxPages: MAX_PAGES });

  const page = document.getPage(pageIndex);
  const textLayer = readTextLayer(page);
  const needsRecognition = !(await isDigitalPage(page, textLayer));
  const longSidePixels = needsRecognition ? SCAN_LONG_SIDE_PIXELS : DIGITAL_LONG_SIDE_PIXELS;
  const image = await renderGreyPage(page, longSidePixels);
  return { pageCount, image, textLayer, needsRecognition };
}

async function decodePicture(file: FileContent): Promise<DecodedPage> {
  const fullImage = await toGreyImage(await decodeImage(file));
  const scale = Math.sqrt(MAX_WORKING_PIXELS / fullImage.pixels.length);
  const image = scale < 1 ? await scaleImage(fullImage, scale) : fullImage;
  return { pageCount: 1, image, textLayer: '', needsRecognition: true };
}

export async function decodePage(request: PageRequest): Promise<DecodedPage> {
  try {
    return request.mimeType === 'application/pdf'
      ? await openPdf(request.bytes, document => decodePdfPage(document, request.pageIndex))
      : await decodePicture(request);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('file_damaged');
  }
}
