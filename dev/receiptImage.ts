import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { SwissQRCode } from 'swissqrbill/pdf';
import type { Data as QrBillData } from 'swissqrbill/types';
import { openPdf, renderPdfPage } from '../server/src/files/pdfDocument';

/** A pair is printed as a left-aligned label and a right-aligned amount. */
export type ReceiptLine = string | readonly [label: string, amount: string];

interface ReceiptOptions {
  /** Adds a Swiss QR code below the text. */
  qrBill?: QrBillData;
}

interface ReceiptImageOptions extends ReceiptOptions {
  format?: 'jpeg' | 'png';
  longSidePixels?: number;
  /** Rotates the pixels clockwise, without an orientation tag. */
  rotationDegrees?: number;
  /** Stores the pixels as a rotated camera does, with the tag that turns them upright. */
  exifOrientation?: keyof typeof STORED_ROTATION_BY_ORIENTATION;
}

const STORED_ROTATION_BY_ORIENTATION = { 1: 0, 3: 180, 6: 270, 8: 90 };

const FONT_PATH = path.join(import.meta.dirname, '../app/src/assets/fonts/Inter-Regular.ttf');

// In PDF points. The minimum height gives the 3:4 aspect ratio of a phone photo.
const PAGE_WIDTH = 300;
const MIN_PAGE_HEIGHT = 400;
const MARGIN = 24;
const FONT_SIZE = 11;
const LINE_HEIGHT = 18;
const QR_CODE_HEIGHT = 150;

function finishPdf(document: PDFKit.PDFDocument): Promise<Buffer> {
  document.end();
  return buffer(document);
}

/** Returns a digital PDF of one page. */
export function renderReceiptPdf(
  lines: readonly ReceiptLine[],
  { qrBill }: ReceiptOptions = {},
): Promise<Buffer> {
  const textBottom = MARGIN + lines.length * LINE_HEIGHT;
  const height = Math.max(MIN_PAGE_HEIGHT, textBottom + (qrBill ? QR_CODE_HEIGHT : 0) + MARGIN);
  const document = new PDFDocument({ size: [PAGE_WIDTH, height], margin: 0 });
  document.font(FONT_PATH).fontSize(FONT_SIZE);
  lines.forEach((line, index) => {
    const [label, amount] = typeof line === 'string' ? [line, ''] : line;
    const y = MARGIN + index * LINE_HEIGHT;
    document.text(label, MARGIN, y, { lineBreak: false });
    document.text(amount, MARGIN, y, { width: PAGE_WIDTH - 2 * MARGIN, align: 'right' });
  });
  if (qrBill) new SwissQRCode(qrBill).attachTo(document, MARGIN, textBottom + LINE_HEIGHT);
  return finishPdf(document);
}

/** Returns a picture of a receipt, by default an upright JPEG. It needs no system font. */
export async function renderReceiptImage(
  lines: readonly ReceiptLine[],
  options: ReceiptImageOptions = {},
): Promise<Buffer> {
  const {
    format = 'jpeg',
    longSidePixels = 1200,
    rotationDegrees = 0,
    exifOrientation = 1,
  } = options;
  const pdf = await renderReceiptPdf(lines, options);
  const page = await openPdf(pdf, document => renderPdfPage(document, 0, longSidePixels));
  return page
    .rotate(rotationDegrees + STORED_ROTATION_BY_ORIENTATION[exifOrientation], {
      background: 'grey',
    })
    .withMetadata({ orientation: exifOrientation })
    .toFormat(format)
    .toBuffer();
}

/** Returns a PDF as a scanner writes it: one picture per page, optionally over a text layer. */
export async function renderScannedPdf(
  pageImages: Buffer[],
  { isTagged = false, textLayer = '' } = {},
): Promise<Buffer> {
  const document = new PDFDocument({ autoFirstPage: false, tagged: isTagged, pdfVersion: '1.5' });
  for (const image of pageImages) {
    const { width, height } = await sharp(image).metadata();
    document.addPage({ size: [PAGE_WIDTH, (PAGE_WIDTH * height) / width], margin: 0 });
    document.text(textLayer).image(image, 0, 0, { width: PAGE_WIDTH });
  }
  return finishPdf(document);
}
