import type { DocumentReading } from '@treuva/domain/receipts/suggestion';
import { decodePage, type DecodedPage, type PageRequest } from './decodePage';
import { composePageText, type PageText } from './pageText';
import { readSwissQrCodes } from './qrCodes';
import { mergeTextLayer } from './textLayer';

export interface PageReading extends DocumentReading {
  /** Of the whole document. */
  pageCount: number;
}

async function readText({ image, textLayer, needsRecognition }: DecodedPage): Promise<PageText> {
  if (!needsRecognition) return { text: textLayer, alternativeText: '' };

  // Imported on demand, so that a digital PDF loads neither the engines nor their models.
  const { recognizeBoxes } = await import('./recognition/recognizeBoxes');
  return mergeTextLayer(composePageText(await recognizeBoxes(image)), textLayer);
}

export async function readPage(request: PageRequest): Promise<PageReading> {
  const page = await decodePage(request);
  return {
    pageCount: page.pageCount,
    qrPayloads: await readSwissQrCodes(page.image),
    ...(await readText(page)),
  };
}
