import { deflateRawSync, inflateRawSync } from 'node:zlib';
import type { CompanyTable, Table, TableRow } from './table';

/** A table on its way to a compute process. As objects, 50,000 rows would take about 40 MB. */
export type PackedTable<Source extends Table = Table> = Omit<Source, 'rows'> & {
  /** Results of packRows(). */
  rowBatches: Buffer[];
};

export function packRows(rows: TableRow[]): Buffer {
  return deflateRawSync(JSON.stringify(rows));
}

function unpackRows(batch: Buffer): TableRow[] {
  return JSON.parse(inflateRawSync(batch).toString()) as TableRow[];
}

export function unpackTable({ rowBatches, ...table }: PackedTable<CompanyTable>): CompanyTable {
  return { ...table, rows: rowBatches.flatMap(unpackRows) };
}
