import { formatDate, type CalendarDate } from '@treuva/domain/dates';
import { formatAmount } from '@treuva/domain/money';
import {
  convertMmToPoints,
  createPdfDocument,
  finishPdfDocument,
  PDF_COLORS,
  RULE_WIDTH,
  type PdfDocument,
} from '../pdf/document';
import { drawFooters } from '../pdf/footer';
import { STYLES } from '../pdf/styles';
import { drawLines, sumLineHeights, wrapText, type TextStyle } from '../pdf/text';
import { isBoldRow, type CompanyTable, type TableColumn, type TableRow } from './table';

const MARGIN = convertMmToPoints(18);
const CELL_PADDING = { x: 4, y: 2.5 };
const DETAIL_INDENT = 10;
/** Below the title, below a total and above the footer. */
const BLOCK_GAP = 14;
/** A heading moves to the next page unless this much space remains for the rows below it. */
const KEEP_WITH_NEXT_HEIGHT = 40;
/** A table with more characters across is printed in landscape. */
const MAX_PORTRAIT_WIDTH = 105;

type RowLayout = ReturnType<typeof layOutRow>;

function sumWidths(columns: TableColumn[]): number {
  return columns.reduce((sum, column) => sum + column.width, 0);
}

function getContentWidth(document: PdfDocument): number {
  return document.page.width - 2 * MARGIN;
}

function formatCell(value: string | null | undefined, { type }: TableColumn): string {
  if (!value) return '';
  if (type === 'amount') return formatAmount(value);
  if (type === 'date') return formatDate(value as CalendarDate);
  // A row is never split, and line breaks could make it taller than a page.
  return value.replace(/\s+/g, ' ');
}

function getTextStyle(row: TableRow): TextStyle {
  if (row.style === 'heading') return STYLES.reportHeading;
  if (row.style === 'detail') return STYLES.reportDetail;
  return isBoldRow(row) ? STYLES.reportStrong : STYLES.reportBody;
}

function layOutRow(
  document: PdfDocument,
  columns: TableColumn[],
  row: TableRow,
  textStyle = getTextStyle(row),
) {
  const pointsPerCharacter = getContentWidth(document) / sumWidths(columns);
  const cells = columns.map((column, index) => {
    const indent = row.style === 'detail' && index === 0 ? DETAIL_INDENT : 0;
    const offset = sumWidths(columns.slice(0, index)) * pointsPerCharacter;
    const left = MARGIN + offset + CELL_PADDING.x + indent;
    const width = column.width * pointsPerCharacter - 2 * CELL_PADDING.x - indent;
    const lines = wrapText(document, { text: row.cells[index] ?? '', style: textStyle }, width);
    return column.type === 'amount'
      ? ({ lines, x: left + width, align: 'right' } as const)
      : ({ lines, x: left, align: 'left' } as const);
  });
  const textHeight = Math.max(...cells.map(cell => sumLineHeights(cell.lines)));
  return { cells, style: row.style, height: textHeight + 2 * CELL_PADDING.y };
}

function fillBand(document: PdfDocument, top: number, height: number, color: string): void {
  document.rect(MARGIN, top, getContentWidth(document), height).fill(color);
}

/** Returns the y below the row. */
function drawCells(document: PdfDocument, { cells, height }: RowLayout, top: number): number {
  for (const { lines, x, align } of cells) {
    drawLines(document, lines, { x, y: top + CELL_PADDING.y, align });
  }
  return top + height;
}

function drawColumnLabels(document: PdfDocument, columns: TableColumn[], top: number): number {
  const row = { cells: columns.map(column => column.label) };
  const bottom = drawCells(document, layOutRow(document, columns, row, STYLES.columnHeading), top);
  fillBand(document, bottom, RULE_WIDTH, PDF_COLORS.text);
  return bottom + RULE_WIDTH;
}

function drawRow(document: PdfDocument, row: RowLayout, top: number): number {
  const isTotal = row.style === 'total';
  if (isTotal || row.style === 'subtotal') fillBand(document, top, row.height, PDF_COLORS.tint);
  if (row.style !== 'detail' && row.style !== 'heading') {
    fillBand(document, top, RULE_WIDTH, isTotal ? PDF_COLORS.text : PDF_COLORS.hairline);
  }
  return drawCells(document, row, top) + (isTotal ? BLOCK_GAP : 0);
}

function drawRows(document: PdfDocument, { columns, rows }: CompanyTable, top: number): void {
  let y = drawColumnLabels(document, columns, top);
  for (const row of rows) {
    const cells = columns.map((column, index) => formatCell(row.cells[index], column));
    const layout = layOutRow(document, columns, { ...row, cells });
    const keepsWithNext = row.style === 'heading' || row.style === 'group';
    const requiredHeight = layout.height + (keepsWithNext ? KEEP_WITH_NEXT_HEIGHT : 0);
    if (y + requiredHeight > document.page.height - MARGIN) {
      document.addPage();
      y = drawColumnLabels(document, columns, MARGIN);
    }
    y = drawRow(document, layout, y);
  }
}

function drawTitle(document: PdfDocument, { companyName, title, subtitle }: CompanyTable): number {
  const lines = [
    { text: companyName, style: STYLES.strong },
    { text: title, style: STYLES.title },
    { text: subtitle, style: STYLES.secondary },
  ].flatMap(paragraph => wrapText(document, paragraph, getContentWidth(document)));
  return drawLines(document, lines, { x: MARGIN, y: MARGIN }) + BLOCK_GAP;
}

export function writeTablePdf(table: CompanyTable): Promise<Buffer> {
  const { title, companyName, columns } = table;
  const document = createPdfDocument({
    layout: sumWidths(columns) > MAX_PORTRAIT_WIDTH ? 'landscape' : 'portrait',
    info: { Title: title, Author: companyName },
  });
  const titleBottom = drawTitle(document, table);
  drawRows(document, table, titleBottom);
  drawFooters(document, `${title} · ${formatDate(table.date)} · ${companyName}`, {
    x: MARGIN,
    y: document.page.height - MARGIN + BLOCK_GAP,
    width: getContentWidth(document),
  });
  return finishPdfDocument(document);
}
