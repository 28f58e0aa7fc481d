import type { CalendarDate } from '@treuva/domain/dates';

export interface TableColumn {
  label: string;
  /** An `amount` cell holds a Money string and a `date` cell a CalendarDate. */
  type: 'text' | 'amount' | 'date';
  /** In characters. A PDF divides its page width in these proportions. */
  width: number;
}

export interface TableRow {
  /** One per column. Null leaves the cell empty. */
  cells: (string | null)[];
  /** A `detail` row is indented below a `group` row. */
  style?: 'heading' | 'group' | 'detail' | 'subtotal' | 'total';
}

/** A report in a form that can be written as PDF or XLSX. */
export interface Table {
  title: string;
  subtitle: string;
  /** The last day covered, for the file name. */
  date: CalendarDate;
  columns: TableColumn[];
  rows: TableRow[];
}

export interface CompanyTable extends Table {
  companyName: string;
}

export function isBoldRow({ style }: TableRow): boolean {
  return style !== undefined && style !== 'detail';
}
