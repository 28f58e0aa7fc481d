import { convertMmToPoints, type PdfDocument } from '../document';
import { wrapText, type TextLine, type TextStyle } from '../text';
import type { LetterRow, LetterTable } from './letter';
import { CONTENT_LEFT, CONTENT_RIGHT } from './pageFlow';
import { STYLES } from './styles';

const POSITION_WIDTH = convertMmToPoints(9);
export const DESCRIPTION_LEFT = CONTENT_LEFT + POSITION_WIDTH;
const MAX_FIGURE_WIDTH = convertMmToPoints(28);
const COLUMN_GAP = convertMmToPoints(5);

type RowStyles = Record<keyof LetterRow, TextStyle>;

const BODY_STYLES: RowStyles = {
  position: STYLES.secondary,
  title: STYLES.body,
  description: STYLES.secondary,
  figures: STYLES.figure,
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

/** Each figure column is as wide as its widest cell, and the description takes the rest. */
export function layOutTable(document: PdfDocument, { headings, rows }: LetterTable) {
  const wrapFigures = (row: LetterRow, styles: RowStyles) => ({
    row,
    styles,
    cells: row.figures.map(text =>
      wrapText(document, { text, style: styles.figures }, MAX_FIGURE_WIDTH),
    ),
  });
  const headingRow = wrapFigures(headings, HEADING_STYLES);
  const bodyRows = rows.map(row => wrapFigures(row, BODY_STYLES));

  const columnWidths = headings.figures.map((_, index) => {
    const lines = [headingRow, ...bodyRows].flatMap(({ cells }) => cells[index] ?? []);
    return Math.max(...lines.map(line => line.width)) + COLUMN_GAP;
  });
  const getColumnLeft = (index: number) =>
    columnWidths.slice(index).reduce((left, width) => left - width, CONTENT_RIGHT);
  const textWidth = getColumnLeft(0) - DESCRIPTION_LEFT;

  const layOutRow = ({ row, styles, cells }: typeof headingRow): RowLayout => ({
    positionLines: wrapText(
      document,
      { text: row.position, style: styles.position },
      POSITION_WIDTH,
    ),
    textLines: (['title', 'description'] as const)
      .filter(field => row[field])
      .flatMap(field => wrapText(document, { text: row[field], style: styles[field] }, textWidth)),
    figures: cells.map((lines, index) => ({ lines, right: getColumnLeft(index + 1) })),
  });
  return { headings: layOutRow(headingRow), rows: bodyRows.map(layOutRow) };
}
