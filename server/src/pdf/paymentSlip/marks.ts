import { convertMmToPoints, type Box, type PdfDocument } from '../document';

const CORNER_LENGTH = convertMmToPoints(3);
const SCISSORS_OFFSET = convertMmToPoints(10);

/** Draws open scissors at the given point. At 0 degrees they cut to the right. */
function drawScissors(document: PdfDocument, x: number, y: number, degrees: number): void {
  document.save().translate(x, y).rotate(degrees);
  for (const side of [-1, 1]) {
    document
      .circle(-4.6, 2.2 * side, 1.4)
      .moveTo(-3.3, 1.6 * side)
      .lineTo(5.5, -2.4 * side);
  }
  document.lineWidth(0.7).stroke('black').restore();
}

/** Draws the top and right edges of `receipt`, the top one across the whole page. */
export function drawCutLines(document: PdfDocument, receipt: Box): void {
  document
    .moveTo(0, receipt.y)
    .lineTo(document.page.width, receipt.y)
    .moveTo(receipt.width, receipt.y)
    .lineTo(receipt.width, receipt.y + receipt.height)
    .lineWidth(0.5)
    .dash(2, { space: 2 })
    .stroke('black')
    .undash();
  drawScissors(document, SCISSORS_OFFSET, receipt.y, 0);
  drawScissors(document, receipt.width, receipt.y + SCISSORS_OFFSET, 90);
}

/** Marks a field to be filled in by hand. */
export function drawCornerMarks(document: PdfDocument, { x, y, width, height }: Box): void {
  for (const cornerX of [x, x + width]) {
    for (const cornerY of [y, y + height]) {
      document
        .moveTo(cornerX + (cornerX === x ? CORNER_LENGTH : -CORNER_LENGTH), cornerY)
        .lineTo(cornerX, cornerY)
        .lineTo(cornerX, cornerY + (cornerY === y ? CORNER_LENGTH : -CORNER_LENGTH));
    }
  }
  document.lineWidth(0.75).stroke('black');
}
