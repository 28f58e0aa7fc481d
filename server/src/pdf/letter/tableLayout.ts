import { convertMmToPoints, type PdfDocument } from '../document';
import { STYLES } from '../styles';
import { wrapText, type TextLine, type TextStyle } from '../text';
import type { LetterRow, LetterTable } from './letter';
import { CONTENT_LEFT, CONTENT_RIGHT } from './pageFlow';

const POSITION_WIDTH = convertMmToPoints(9);
export const DESCRIPTION_LEFT = CONTENT_LEFT + POSITION_WIDTH;
const MAX_FIGURE_WIDTH = convertMmToPoints(30);
const COLUMN_GAP = convertMmToPoints(5);

type RowStyles = Record<keyof LetterRow, TextStyle>;

const BODY_STYLES: RowStyles = {
  position: STYLES.secondary,
  title: STYLES.body,
  description: STYLES.secondary,
  figures: STYLES.body,
};
const HEADING_STYLES: RowStyles = {
  position: STYLES.columnHeading,
  title: STYLES.columnHeading,
  description: STYLES.columnHeading,
  figures: STYLES.columnHeading,
};

export interface RowLayout {
  positionLines: TextLine[];
  textLines: TextLine[];
  figures: { lines: TextLine[]; right: number }[];
}

interface MeasuredRow {
  row: LetterRow;
  styles: RowStyles;
  figureCells: TextLine[][];
}

function measureRow(document: PdfDocument, row: LetterRow, styles: RowStyles): MeasuredRow {
  const figureCells = row.figures.map(text =>
    wrapText(document, { text, style: styles.figures }, MAX_FIGURE_WIDTH),
  );
  return { row, styles, figureCells };
}

function layOutRow(
  document: PdfDocument,
  { row, styles, figureCells }: MeasuredRow,
  columnWidths: number[],
): RowLayout {
  const getColumnLeft = (index: number) =>
    columnWidths.slice(index).reduce((left, width) => left - width, CONTENT_RIGHT);
  const wrapField = (field: 'position' | 'title' | 'description', width: number) =>
    row[field] ? wrapText(document, { text: row[field], style: styles[field] }, width) : [];

  const titleLines = wrapField('title', getColumnLeft(0) - DESCRIPTION_LEFT);
  // Below the figures, the description has room up to the amount column.
  const isBesideFigure = figureCells.some(lines => lines.length > titleLines.length);
  const descriptionRight = getColumnLeft(isBesideFigure ? 0 : columnWidths.length - 1);
  return {
    positionLines: wrapField('position', POSITION_WIDTH),
    textLines: [...titleLines, ...wrapField('description', descriptionRight - DESCRIPTION_LEFT)],
    figures: figureCells.map((lines, index) => ({ lines, right: getColumnLeft(index + 1) })),
  };
}

/** Each figure column is as wide as its widest cell, and the text takes the rest. */
export function layOutTable(document: PdfDocument, table: LetterTable) {
  const headings = measureRow(document, table.headings, HEADING_STYLES);
  const rows = table.rows.map(row => measureRow(document, row, BODY_STYLES));
  const columnWidths = headings.figureCells.map((_, index) => {
    const lines = [headings, ...rows].flatMap(row => row.figureCells[index] ?? []);
    return Math.max(...lines.map(line => line.width)) + COLUMN_GAP;
  });
  return {
    headings: layOutRow(document, headings, columnWidths),
    rows: rows.map(row => layOutRow(document, row, columnWidths)),
  };
}
