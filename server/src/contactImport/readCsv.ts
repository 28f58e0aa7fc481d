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
import { MAX_IMPORT_COLUMNS } from '@treuva/domain/contract/contactImport';
import { ApiError } from '@treuva/domain/errors/apiError';
import Papa from 'papaparse';

/** On a tie the first wins, so a single column keeps its commas and semicolons. */
const DELIMITERS = ['\t', ';', ',', '|'];

function scoreDelimiter(text: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
  const rowScores = data
    .map(cells => cells.slice(0, MAX_IMPORT_COLUMNS).map(normalizeCell))
    .map(cells => countKnownHeadings(cells) * MAX_IMPORT_COLUMNS + cells.length);
  return Math.max(...rowScores);
}

/**
 * Returns the delimiter that gives one row the most known headings, then the most cells. A title
 * above the header misleads papaparse's own guess.
 */
function findHeaderDelimiter(text: string): string | undefined {
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(text, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** `text` must have LF line ends. */
export function readCsv(text: string): Table {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: findHeaderDelimiter(text),
    newline: '\n',
    step({ data, errors }) {
      rowNumber++;
      // A stray quotation mark joins the following rows into one cell.
      if (errors.some(({ type }) => type === 'Quotes')) {
        throw new ApiError('import_quotes_unbalanced', { row: rowNumber });
      }
      assertColumnCount(data.length);
      assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
      const cells = data.map(normalizeCell);
      if (cells.some(Boolean)) rows.push({ rowNumber, cells });
    },
  });
  return buildTable(rows);
}
