import type { TableFormat } from '@treuva/domain/contract/reports';
import { getCompany } from '../company/queries';
import type { CompanyContext } from '../context';
import type { FileResponse } from '../http/route';
import { packRows, type PackedTable } from './packedTable';
import type { Table } from './table';

const WRITERS = {
  pdf: { task: 'writeTablePdf', mimeType: 'application/pdf' },
  xlsx: {
    task: 'writeTableXlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
} as const;

/** Writes `table` in a compute process. Call it outside a transaction, since it can take seconds. */
export async function exportPackedTable(
  context: CompanyContext,
  table: PackedTable,
  format: TableFormat,
): Promise<FileResponse> {
  const { task, mimeType } = WRITERS[format];
  const { legalName: companyName } = await getCompany(context);
  const bytes = await context.services.compute.run(task, { ...table, companyName });
  return { fileName: `${table.title} ${table.date}.${format}`, mimeType, body: Buffer.from(bytes) };
}

export function exportTable(
  context: CompanyContext,
  { rows, ...table }: Table,
  format: TableFormat,
): Promise<FileResponse> {
  return exportPackedTable(context, { ...table, rowBatches: [packRows(rows)] }, format);
}
