import type { ColumnMapping, ImportField } from '../contract/contactImport';
import { ADDRESS_FIELDS, parseHeading } from './headings';

export interface MappedCell {
  field: ImportField;
  /** As in ParsedHeading. */
  rank: number;
  text: string;
}

/** Google joins several values in one cell. */
const VALUE_SEPARATOR = ':::';
/** Google labels each number in the column before it. */
const FAX_LABEL_PATTERN = /^(\* )?((Home|Work|Other) Fax|Pager)$/;

function listColumns(headings: string[], mapping: ColumnMapping) {
  const columns = headings.flatMap((heading, index) => {
    const field = mapping[index];
    return field ? [{ field, index, rank: parseHeading(heading).rank }] : [];
  });
  const addressFields = mapping.filter(field => ADDRESS_FIELDS.includes(field));
  // If no part repeats, the file has one address, whatever its headings say.
  const hasOneAddress = new Set(addressFields).size === addressFields.length;
  return columns
    .map(column =>
      hasOneAddress && addressFields.includes(column.field) ? { ...column, rank: 0 } : column,
    )
    .sort((first, second) => first.rank - second.rank);
}

/** Returns a function that lists a row's non-empty mapped cells, lowest rank first. */
export function createCellMapper(headings: string[], mapping: ColumnMapping) {
  const columns = listColumns(headings, mapping);
  return (cells: string[]): MappedCell[] =>
    columns
      .filter(
        ({ field, index }) => field !== 'phone' || !FAX_LABEL_PATTERN.test(cells[index - 1] ?? ''),
      )
      .map(({ field, rank, index }) => {
        const [firstValue = ''] = cells[index]?.split(VALUE_SEPARATOR) ?? [];
        return { field, rank, text: firstValue.trim() };
      })
      .filter(({ text }) => text);
}

export function getText(cells: MappedCell[], field: ImportField): string | undefined {
  return cells.find(cell => cell.field === field)?.text;
}
