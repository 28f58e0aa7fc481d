import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS, type ImportColumn } from '../contract/contactImport';
import { ApiError } from '../errors/apiError';
import { parseHeading } from './headings';

export interface TableRow {
  /** 1-based, counting empty rows and the header. */
  rowNumber: number;
  cells: string[];
  /** The cells cannot be trusted: there are more than headings, or the card is cut off. */
  isMalformed?: boolean;
}

export interface Table {
  headings: string[];
  rows: TableRow[];
}

/** How many non-empty rows are searched for the header. */
export const HEADER_SEARCH_ROW_COUNT = 20;

/** Longer than any field allows, so a truncated value still fails as too long. */
const MAX_CELL_LENGTH = 400;
/** Control and format characters and unpaired surrogates, except white space and joiners. */
const INVISIBLE_CHARACTERS = /(?![\t-\r]|\p{Join_Control})[\p{Cc}\p{Cf}\p{Cs}]/gu;
const TOTAL_LABEL_PATTERN = /^(total|totale|summe|gesamt):?$/i;
const EMPTY_VALUE_PATTERN = /^([-–—?`]+|#?N\/A|n\/a|#NV|NULL)$/;
/** Spreadsheet exports mark a number as text with ="0123" or '+41. */
const TEXT_MARKER_PATTERN = /^="(.*)"$|^'([-+=@\d].*)$/;

export function normalizeCell(cell: string): string {
  const text = cell
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(TEXT_MARKER_PATTERN, '$1$2');
  return EMPTY_VALUE_PATTERN.test(text) ? '' : text;
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROWS) {
    throw new ApiError('import_has_too_many_rows', { maxRows: MAX_IMPORT_ROWS });
  }
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_IMPORT_COLUMNS) {
    throw new ApiError('import_has_too_many_columns', { maxColumns: MAX_IMPORT_COLUMNS });
  }
}

export function countKnownHeadings(cells: string[]): number {
  return cells.filter(cell => parseHeading(cell).field).length;
}

function findIndexOfMaximum(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

/** Returns -1 for a file without a header. A title has fewer cells than the header below it. */
function findHeaderIndex(rows: TableRow[]): number {
  const firstRows = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }) => cells.filter(Boolean));
  const widestIndex = findIndexOfMaximum(firstRows.map(cells => cells.length));
  const headingCounts = firstRows.slice(0, widestIndex + 1).map(countKnownHeadings);
  const index = headingCounts.some(Boolean) ? findIndexOfMaximum(headingCounts) : widestIndex;
  const holdsContactData = firstRows[index]?.some(cell => /\w@\w|^\d{4,5}$/.test(cell));
  return holdsContactData && Math.max(...headingCounts) < 2 ? -1 : index;
}

function isTotalRow({ cells }: TableRow): boolean {
  const [label = '', ...values] = cells.filter(Boolean);
  return TOTAL_LABEL_PATTERN.test(label) && !values.some(value => /[a-z]/i.test(value));
}

/** Takes the non-empty rows of a sheet. Drops titles, repeated headers and totals. */
export function buildTable(sheetRows: TableRow[]): Table {
  const headerIndex = findHeaderIndex(sheetRows);
  const columnCount = sheetRows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  assertColumnCount(columnCount);
  const headings = sheetRows[headerIndex]?.cells ?? Array<string>(columnCount).fill('');
  const rows = sheetRows
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.some((cell, index) => cell !== headings[index]))
    .filter(row => !isTotalRow(row))
    .map(row => ({ ...row, isMalformed: row.cells.slice(headings.length).some(Boolean) }));
  assertRowCount(rows.length);
  return { headings, rows };
}

export function describeColumns({ headings, rows }: Table): ImportColumn[] {
  return headings.map((heading, index) => ({
    heading,
    example: rows.find(({ cells }) => cells[index])?.cells[index] ?? '',
  }));
}
