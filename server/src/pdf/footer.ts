import { convertMmToPoints, type Box, type PdfDocument } from './document';
import { STYLES } from './styles';
import { drawLines, truncateText, wrapText } from './text';

const PAGE_NUMBER_WIDTH = convertMmToPoints(20);

/** Draws `text` and the page number on every page. Call it after the last page is added. */
export function drawFooters(
  document: PdfDocument,
  text: string,
  { x, y, width, lastPageY = y }: Omit<Box, 'height'> & { lastPageY?: number },
): void {
  const style = STYLES.footer;
  const pageCount = document.bufferedPageRange().count;
  const textLines = truncateText(document, { text, style }, width - PAGE_NUMBER_WIDTH);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const top = pageNumber === pageCount ? lastPageY : y;
    const numberLines = wrapText(document, { text: `${pageNumber} / ${pageCount}`, style }, width);
    document.switchToPage(pageNumber - 1);
    drawLines(document, textLines, { x, y: top });
    drawLines(document, numberLines, { x: x + width, y: top, align: 'right' });
  }
}
