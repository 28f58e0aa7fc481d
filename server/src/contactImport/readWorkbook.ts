import {
  assertColumnCount,
  assertRowCount,
  buildTable,
  normalizeCell,
  countKnownHeadings,
  HEADER_SEARCH_ROW_COUNT,
  type Table,
  type TableRow,
} from '@treuva/domain/contactImport/table';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@treuva/domain/contract/contactImport';
import { BYTES_PER_MEGABYTE } from '@treuva/domain/contract/endpoint';
import { ApiError } from '@treuva/domain/errors/apiError';
import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile, { type SheetData } from 'read-excel-file/node';

const MAX_UNPACKED_MEGABYTES = 50;
/** Leaves room for an empty row after each row of the largest table. */
const MAX_CELL_COUNT = 2 * MAX_IMPORT_ROWS * MAX_IMPORT_COLUMNS;
const LAST_EXCEL_ROW_NUMBER = 1_048_576;

const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>/g;
const ROW_PATTERN = /<(?:\w+:)?row\s[^<>]*?\br=["']([^"'<>]+)/g;

/** fflate allocates each entry at its declared size, so a false declaration cannot exceed it. */
function unpackXmlParts(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
        throw new ApiError('import_workbook_too_large', { maxMegabytes: MAX_UNPACKED_MEGABYTES });
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
}

/** A is 1, and AA is 27. */
function parseColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** read-excel-file fills the rectangle up to the last value, so one distant cell costs gigabytes. */
function assertSheetExtent(xml: string): void {
  let columnCount = 0;
  let rowCount = 0;
  for (const [, letters = '', rowNumber] of xml.matchAll(FILLED_CELL_PATTERN)) {
    columnCount = Math.max(columnCount, parseColumnNumber(letters));
    rowCount = Math.max(rowCount, Number(rowNumber));
  }
  assertColumnCount(columnCount);
  if (rowCount * columnCount > MAX_CELL_COUNT) assertRowCount(rowCount);
  for (const [, rowNumber] of xml.matchAll(ROW_PATTERN)) {
    if (Number(rowNumber) > LAST_EXCEL_ROW_NUMBER) throw new ApiError('import_format_unsupported');
  }
}

async function readSheets(bytes: Uint8Array) {
  try {
    const parts = unpackXmlParts(bytes);
    for (const part of Object.values(parts)) assertSheetExtent(strFromU8(part));
    // Repacked, so that the reader sees only the parts that were checked.
    return await readXlsxFile(Buffer.from(zipSync(parts, { level: 0 })));
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('import_format_unsupported');
  }
}

function listFilledRows(data: SheetData): TableRow[] {
  return data.flatMap((values, index) => {
    const cells = values.map(value =>
      normalizeCell(value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '')),
    );
    return cells.some(Boolean) ? [{ rowNumber: index + 1, cells }] : [];
  });
}

function hasContactHeader(rows: TableRow[]): boolean {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).some(({ cells }) => countKnownHeadings(cells) > 1);
}

/** Reads the first sheet with known headings, or else the first that is not empty. */
export async function readWorkbook(bytes: Uint8Array): Promise<Table> {
  const sheets = (await readSheets(bytes)).map(({ data }) => listFilledRows(data));
  return buildTable(sheets.find(hasContactHeader) ?? sheets.find(rows => rows.length > 0) ?? []);
}
