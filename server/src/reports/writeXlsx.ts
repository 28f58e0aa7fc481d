import writeXlsxFile, { type CellObject, type Row } from 'write-excel-file/node';
import { isBoldRow, type CompanyTable, type TableColumn, type TableRow } from './table';

const MAX_SHEET_NAME_LENGTH = 31;

/** Text gets an explicit type, so a spreadsheet never evaluates one that starts with `=`. */
function toCell(value: string | null | undefined, { type }: TableColumn): CellObject {
  if (!value) return {};
  if (type === 'amount') return { type: Number, value: Number(value), format: '#,##0.00' };
  if (type === 'date') return { type: Date, value: new Date(value), format: 'dd.mm.yyyy' };
  return { type: String, value, format: '@' };
}

function toRow(row: TableRow, columns: TableColumn[]): Row {
  return columns.map((column, index) => ({
    ...toCell(row.cells[index], column),
    ...(isBoldRow(row) && { fontWeight: 'bold' }),
    ...(row.style === 'detail' && index === 0 && { align: 'left', indent: 1 }),
  }));
}

export function writeTableXlsx({
  companyName,
  title,
  subtitle,
  columns,
  rows,
}: CompanyTable): Promise<Buffer> {
  const headerRows: Row[] = [
    [{ value: `${title} · ${companyName}`, fontWeight: 'bold' }],
    [subtitle],
    [],
    columns.map(({ label, type }) => ({
      value: label,
      fontWeight: 'bold',
      align: type === 'text' ? 'left' : 'right',
    })),
  ];
  return writeXlsxFile([...headerRows, ...rows.map(row => toRow(row, columns))], {
    sheet: title.slice(0, MAX_SHEET_NAME_LENGTH),
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: headerRows.length,
  }).toBuffer();
}
