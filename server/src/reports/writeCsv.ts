import { Readable } from 'node:stream';
import Papa from 'papaparse';

export const CSV_MIME_TYPE = 'text/csv; charset=utf-8';

const LINE_END = '\r\n';

/** Text that a spreadsheet would evaluate gets a leading apostrophe. A negative number does not. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

function toCell(value: unknown): unknown {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

function formatLines(rows: readonly (readonly unknown[])[]): string {
  return Papa.unparse([...rows], { escapeFormulae: FORMULA_PATTERN, newline: LINE_END }) + LINE_END;
}

/** Streams `fields` of each record. Without the byte order mark, Excel would misread UTF-8. */
export function streamCsv<Item>(
  fields: readonly (keyof Item & string)[],
  batches: AsyncIterable<Item[]>,
): Readable {
  async function* generateChunks() {
    yield Papa.BYTE_ORDER_MARK + formatLines([fields]);
    for await (const records of batches) {
      if (records.length === 0) continue;
      yield formatLines(records.map(record => fields.map(field => toCell(record[field]))));
    }
  }
  return Readable.from(generateChunks(), { objectMode: false });
}
