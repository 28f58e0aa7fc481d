import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import { ApiError } from '@treuva/domain/errors/apiError';
import sharp, { type Sharp } from 'sharp';

let library: Promise<PDFiumLibrary> | undefined;

async function loadPdf(bytes: Uint8Array): Promise<PDFiumDocument> {
  const pdfium = await (library ??= PDFiumLibrary.init());
  try {
    return await pdfium.loadDocument(bytes);
  } catch (error) {
    const isProtected = error instanceof Error && /password/i.test(error.message);
    throw new ApiError(isProtected ? 'file_password_protected' : 'file_damaged');
  }
}

/** Frees PDFium's memory once `action` settles. */
export async function openPdf<Result>(
  bytes: Uint8Array,
  action: (document: PDFiumDocument) => Result | Promise<Result>,
): Promise<Result> {
  const document = await loadPdf(bytes);
  try {
    return await action(document);
  } finally {
    document.destroy();
  }
}

/** Sized by `longSidePixels` and not by resolution, so a huge page cannot exhaust memory. */
export async function renderPdfPage(
  document: PDFiumDocument,
  pageIndex: number,
  longSidePixels: number,
): Promise<Sharp> {
  const page = document.getPage(pageIndex);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = longSidePixels / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({ scale, render: 'bitmap' });
  return sharp(data, { raw: { width, height, channels: 4 } });
}
