import { unpackTable, type PackedTable } from './packedTable';
import type { CompanyTable } from './table';
import { writeTablePdf } from './writePdf';
import { writeTableXlsx } from './writeXlsx';

export const reportTasks = {
  writeTablePdf: (table: PackedTable<CompanyTable>) => writeTablePdf(unpackTable(table)),
  writeTableXlsx: (table: PackedTable<CompanyTable>) => writeTableXlsx(unpackTable(table)),
};
