import { formatDate, type CalendarDate } from '@treuva/domain/dates';
import { formatAmount } from '@treuva/domain/money';
import {
  convertMmToPoints,
  createPdfDocument,
  finishPdfDocument,
  PDF_COLORS,
  type PdfDocument,
} from '../pdf/document';
import { FONTS } from '../pdf/fonts';
import { isBoldRow, type CompanyTable, type TableColumn, type TableRow } from './table';

const MARGIN = convertMmToPoints(18);
const FONT_SIZE = 8.5;
const CELL_PADDING = 4;
const DETAIL_INDENT = 10;
/** A heading moves to the next page unless this much space remains for the rows below it. */
const KEEP_WITH_NEXT_HEIGHT = 40;
/** A table with more characters across is printed in landscape. */
const MAX_PORTRAIT_WIDTH = 105;

function sumWidths(columns: TableColumn[]): number {
  return columns.reduce((sum, column) => sum + column.width, 0);
}

function formatCell(value: string | null | undefined, { type }: TableColumn): string {
  if (!value) return '';
  if (type === 'amount') return formatAmount(value);
  return type === 'date' ? formatDate(value as CalendarDate) : value;
}

function selectRowFont(document: PdfDocument, row: TableRow): void {
  document.font(isBoldRow(row) ? FONTS.bold : FONTS.regular, FONT_SIZE);
}

/** Returns the position of each cell and the row's height. */
function layOutRow(document: PdfDocument, columns: TableColumn[], row: TableRow) {
  selectRowFont(document, row);
  const pointsPerCharacter = (document.page.width - 2 * MARGIN) / sumWidths(columns);
  const cells = columns.map(({ type, width }, index) => {
    const indent = row.style === 'detail' && index === 0 ? DETAIL_INDENT : 0;
    const options: PDFKit.Mixins.TextOptions = {
      width: width * pointsPerCharacter - 2 * CELL_PADDING - indent,
      ...(type === 'amount' && { align: 'right', features: ['tnum'] }),
    };
    const left = MARGIN + sumWidths(columns.slice(0, index)) * pointsPerCharacter;
    return { text: row.cells[index] ?? '', x: left + CELL_PADDING + indent, options };
  });
  const textHeights = cells.map(({ text, options }) => document.heightOfString(text, options));
  return { cells, height: Math.max(...textHeights) + 2 * CELL_PADDING };
}

function getTextColor({ style }: TableRow): string {
  if (style === 'heading') return PDF_COLORS.brand;
  return style === 'detail' ? PDF_COLORS.secondaryText : PDF_COLORS.text;
}

function drawRow(
  document: PdfDocument,
  row: TableRow,
  { cells, height }: ReturnType<typeof layOutRow>,
): void {
  const top = document.y;
  const width = document.page.width - 2 * MARGIN;
  if (row.style === 'subtotal' || row.style === 'total') {
    document.rect(MARGIN, top, width, height).fill(PDF_COLORS.tint);
  }
  if (row.style !== 'detail' && row.style !== 'heading') {
    const ruleColor = row.style === 'total' ? PDF_COLORS.text : PDF_COLORS.hairline;
    document.rect(MARGIN, top, width, 0.5).fill(ruleColor);
  }
  selectRowFont(document, row);
  document.fillColor(getTextColor(row));
  for (const { text, x, options } of cells) document.text(text, x, top + CELL_PADDING, options);
  document.y = top + height;
}

function drawColumnLabels(document: PdfDocument, columns: TableColumn[]): void {
  const row: TableRow = { cells: columns.map(column => column.label), style: 'heading' };
  drawRow(document, row, layOutRow(document, columns, row));
}

function drawRows(document: PdfDocument, { columns, rows }: CompanyTable): void {
  drawColumnLabels(document, columns);
  for (const row of rows) {
    const cells = columns.map((column, index) => formatCell(row.cells[index], column));
    const layout = layOutRow(document, columns, { ...row, cells });
    const keepsWithNext = row.style === 'heading' || row.style === 'group';
    const requiredHeight = layout.height + (keepsWithNext ? KEEP_WITH_NEXT_HEIGHT : 0);
    if (document.y + requiredHeight > document.page.height - MARGIN) {
      document.addPage();
      drawColumnLabels(document, columns);
    }
    drawRow(document, row, layout);
    if (row.style === 'total') document.moveDown();
  }
}

function drawTitle(document: PdfDocument, { companyName, title, subtitle }: CompanyTable): void {
  document.fontSize(10).fillColor(PDF_COLORS.secondaryText).text(companyName);
  document.font(FONTS.bold).fontSize(18).fillColor(PDF_COLORS.text).text(title);
  document.font(FONTS.regular).fontSize(10).fillColor(PDF_COLORS.secondaryText).text(subtitle);
  document.moveDown(1.5);
}

function drawFooters(document: PdfDocument, { companyName, title }: CompanyTable): void {
  const { count: pageCount } = document.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const { width, height } = document.switchToPage(pageIndex);
    const footer = `${companyName} · ${title} · ${pageIndex + 1}/${pageCount}`;
    document.font(FONTS.regular).fontSize(7.5).fillColor(PDF_COLORS.secondaryText);
    // With `height` set, text in the bottom margin does not start a new page.
    document.text(footer, MARGIN, height - MARGIN + 12, {
      width: width - 2 * MARGIN,
      height: 24,
      align: 'right',
    });
  }
}

export function writeTablePdf(table: CompanyTable): Promise<Buffer> {
  const document = createPdfDocument({
    margin: MARGIN,
    layout: sumWidths(table.columns) > MAX_PORTRAIT_WIDTH ? 'landscape' : 'portrait',
    info: { Title: table.title, Author: table.companyName },
  });
  drawTitle(document, table);
  drawRows(document, table);
  drawFooters(document, table);
  return finishPdfDocument(document);
}
