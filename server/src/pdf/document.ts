import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { FONTS, loadFont } from './fonts';

export type PdfDocument = PDFKit.PDFDocument;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const PDF_COLORS = {
  text: '#111827',
  secondaryText: '#5F6775',
  brand: '#1E5BAC',
  hairline: '#D9DFE9',
  tint: '#F3F6FB',
};

export const RULE_WIDTH = 0.5;

export function convertMmToPoints(millimeters: number): number {
  return (millimeters * 72) / 25.4;
}

export function convertBoxToPoints({ x, y, width, height }: Box): Box {
  return {
    x: convertMmToPoints(x),
    y: convertMmToPoints(y),
    width: convertMmToPoints(width),
    height: convertMmToPoints(height),
  };
}

/** An A4 document with every font of FONTS registered, and buffered pages for page numbers. */
export function createPdfDocument(options: PDFKit.PDFDocumentOptions = {}): PdfDocument {
  const document = new PDFDocument({
    size: 'A4',
    bufferPages: true,
    displayTitle: true,
    // An empty name stops PDFKit from loading Helvetica.
    font: '',
    ...options,
    info: { Creator: 'Treuva', ...options.info },
  });
  for (const name of Object.values(FONTS)) {
    // @ts-expect-error PDFKit accepts a parsed font, which @types/pdfkit omits.
    document.registerFont(name, loadFont(name));
  }
  return document.font(FONTS.regular);
}

export function finishPdfDocument(document: PdfDocument): Promise<Buffer> {
  document.end();
  return buffer(document);
}
