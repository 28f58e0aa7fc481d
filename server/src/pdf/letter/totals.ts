import { convertMmToPoints, PDF_COLORS } from '../document';
import { STYLES } from '../styles';
import { drawLines, sumLineHeights, wrapText, type TextStyle } from '../text';
import type { LabeledValue, Letter } from './letter';
import { CONTENT_RIGHT, ensureSpace, type PageFlow } from './pageFlow';

const BLOCK_GAP = 6;
const ROW_GAP = 2;
const BAND_PADDING = 5;
const LABEL_GAP = convertMmToPoints(5);

/** Draws the rows on one page, between `left` and the right margin, the total on a tinted band. */
export function drawTotals(
  flow: PageFlow,
  { subtotals, total }: Pick<Letter, 'subtotals' | 'total'>,
  left: number,
): void {
  const { document } = flow;
  const width = CONTENT_RIGHT - left;

  function layOutRow([label, value]: LabeledValue, labelStyle: TextStyle, valueStyle: TextStyle) {
    const valueLines = wrapText(document, { text: value, style: valueStyle }, width / 2);
    const labelWidth = width - LABEL_GAP - Math.max(...valueLines.map(line => line.width));
    const labelLines = wrapText(document, { text: label, style: labelStyle }, labelWidth);
    const height = Math.max(sumLineHeights(labelLines), sumLineHeights(valueLines));
    return { labelLines, valueLines, height };
  }

  function drawRow(row: ReturnType<typeof layOutRow>, gapAbove: number): void {
    const y = flow.y + gapAbove;
    drawLines(document, row.labelLines, { x: left, y });
    drawLines(document, row.valueLines, { x: CONTENT_RIGHT, y, align: 'right' });
    flow.y = y + row.height + ROW_GAP;
  }

  const rows = subtotals.map(subtotal => layOutRow(subtotal, STYLES.secondary, STYLES.body));
  const totalRow = layOutRow(total, STYLES.total, STYLES.total);
  const bandHeight = totalRow.height + 2 * BAND_PADDING;

  flow.y += BLOCK_GAP;
  ensureSpace(
    flow,
    rows.reduce((sum, row) => sum + row.height + ROW_GAP, bandHeight),
  );
  for (const row of rows) drawRow(row, 0);
  document
    .roundedRect(left - BAND_PADDING, flow.y, width + 2 * BAND_PADDING, bandHeight, 3)
    .fill(PDF_COLORS.tint);
  drawRow(totalRow, BAND_PADDING);
  flow.y += BAND_PADDING + BLOCK_GAP;
}
