import { PDF_COLORS, type PdfDocument } from '../document';
import { FONTS } from '../fonts';

const FONT_SIZE = 84;
const OPACITY = 0.1;

/** Draws `text` diagonally across every page. Call it after the last page is added. */
export function drawWatermarks(document: PdfDocument, text: string): void {
  for (let pageIndex = 0; pageIndex < document.bufferedPageRange().count; pageIndex++) {
    const { width, height } = document.switchToPage(pageIndex);
    const textWidth = document.font(FONTS.bold, FONT_SIZE).widthOfString(text);
    document
      .save()
      .translate(width / 2, height * 0.4)
      .rotate(-30)
      .fillColor(PDF_COLORS.brand, OPACITY)
      .text(text, -textWidth / 2, 0, { lineBreak: false, baseline: 'middle' })
      .restore();
  }
}
