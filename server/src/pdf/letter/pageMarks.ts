import { convertMmToPoints, type PdfDocument } from '../document';
import { SLIP_TOP } from '../paymentSlip/drawPaymentSlip';
import { drawLines, wrapText } from '../text';
import type { Letter } from './letter';
import { CONTENT_BOTTOM, CONTENT_LEFT, CONTENT_RIGHT, CONTENT_WIDTH } from './pageFlow';
import { STYLES } from './styles';

/** The lowest position of the content on the page that holds the payment slip. */
export const SLIP_PAGE_BOTTOM = SLIP_TOP - convertMmToPoints(6);

const FOOTER_TOP = CONTENT_BOTTOM + convertMmToPoints(5);
const PAGE_NUMBER_WIDTH = convertMmToPoints(25);
const WATERMARK_OPACITY = 0.1;

function drawFooter(document: PdfDocument, text: string, pageNumber: string, y: number): void {
  const style = STYLES.footer;
  const textLines = wrapText(document, { text, style }, CONTENT_WIDTH - PAGE_NUMBER_WIDTH);
  const numberLines = wrapText(document, { text: pageNumber, style }, PAGE_NUMBER_WIDTH);
  drawLines(document, textLines.slice(0, 1), { x: CONTENT_LEFT, y });
  drawLines(document, numberLines, { x: CONTENT_RIGHT, y, align: 'right' });
}

function drawWatermark(document: PdfDocument, text: string): void {
  const { width, height } = document.page;
  const { font, size, color } = STYLES.watermark;
  document
    .save()
    .translate(width / 2, height * 0.4)
    .rotate(-30)
    .font(font, size);
  document
    .fillColor(color, WATERMARK_OPACITY)
    .text(text, -document.widthOfString(text) / 2, 0, { lineBreak: false, baseline: 'middle' })
    .restore();
}

/** Adds the watermark and, to a letter of several pages, the footers. Call it last. */
export function drawPageMarks(document: PdfDocument, letter: Letter): void {
  const pageCount = document.bufferedPageRange().count;
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    document.switchToPage(pageNumber - 1);
    if (letter.watermark) drawWatermark(document, letter.watermark);
    if (pageCount === 1) return;

    const hasSlip = letter.qrBill !== null && pageNumber === pageCount;
    const text = `${letter.title} · ${letter.senderName}`;
    drawFooter(
      document,
      text,
      `${pageNumber} / ${pageCount}`,
      hasSlip ? SLIP_PAGE_BOTTOM : FOOTER_TOP,
    );
  }
}
