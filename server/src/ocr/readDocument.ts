import { ApiError } from '@treuva/domain/errors/apiError';
import type { DocumentReading } from '@treuva/domain/receipts/suggestion';
import workerpool from 'workerpool';
import type { FileContent } from '../files/imageDecoding';
import type { PageRequest } from './decodePage';
import type { OcrPool } from './ocrPool';
import type { PageReading } from './readPage';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const isTimeout = error instanceof workerpool.Promise.TimeoutError;
  const apiError = new ApiError(isTimeout ? 'reading_timeout' : 'reading_failed');
  apiError.cause = error;
  return apiError;
}

/** The process may have been killed for memory that earlier pages left. A new one starts empty. */
async function readPageWithRetry(ocrPool: OcrPool, request: PageRequest): Promise<PageReading> {
  try {
    return await ocrPool.run('readPage', request);
  } catch (error) {
    if (error instanceof workerpool.TerminateError) return ocrPool.run('readPage', request);
    throw error;
  }
}

function joinPages(texts: string[]): string {
  return texts.filter(Boolean).join('\n\n');
}

/**
 * Reads the text and the Swiss QR codes of a picture or PDF, or throws an ApiError. A page is
 * queued only when the previous one is done, so the pages of concurrent documents interleave.
 */
export async function readDocument(
  ocrPool: OcrPool,
  { bytes, mimeType }: FileContent,
): Promise<DocumentReading> {
  const pages: PageReading[] = [];
  let pageCount = 1;
  try {
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      const page = await readPageWithRetry(ocrPool, { bytes, mimeType, pageIndex });
      pageCount = page.pageCount;
      pages.push(page);
    }
  } catch (error) {
    throw toApiError(error);
  }
  return {
    text: joinPages(pages.map(page => page.text)),
    alternativeText: joinPages(pages.map(page => page.alternativeText)),
    qrPayloads: [...new Set(pages.flatMap(page => page.qrPayloads))],
  };
}
