import { formatAddressLines } from '../address';
import type { ColumnMapping, ImportRow } from '../contract/contactImport';
import type { ContactValues } from '../contract/contacts';
import type { Language } from '../languages';
import { createCellMapper } from './mappedCells';
import type { CountryLookup } from './rowAddress';
import { readContactInput, type RowInput } from './rowInput';
import type { Table, TableRow } from './table';
import { validateRow } from './validateRow';

interface ImportSource {
  table: Table;
  mapping: ColumnMapping;
  findCountry: CountryLookup;
  /** For rows that state no language. */
  language?: Language;
}

/** A row that is validated, but not yet compared with other rows or existing contacts. */
export interface ParsedRow {
  row: ImportRow;
  /** Null if `row.reason` is set. */
  contact: ContactValues | null;
}

function parseRow({ rowNumber, isMalformed }: TableRow, input: RowInput): ParsedRow {
  const row: ImportRow = {
    row: rowNumber,
    name: input.name ?? '',
    email: input.email || null,
    addressLines: [],
    reason: null,
    duplicate: false,
    duplicateOf: null,
    similarName: null,
    invalidValues: [],
  };
  if (isMalformed) return { row: { ...row, reason: 'malformed_row' }, contact: null };
  if (!input.name) return { row: { ...row, reason: 'missing_name' }, contact: null };
  const { contact, invalidValues } = validateRow(input);
  if (!contact) return { row: { ...row, reason: 'invalid_value', invalidValues }, contact };

  const { name, email, address } = contact;
  const addressLines = formatAddressLines(address);
  return { row: { ...row, name, email, addressLines, invalidValues }, contact };
}

export function parseRows({ table, mapping, findCountry, language }: ImportSource): ParsedRow[] {
  const mapCells = createCellMapper(table.headings, mapping);
  return table.rows.map(tableRow => {
    const input = readContactInput(mapCells(tableRow.cells), findCountry);
    return parseRow(tableRow, { ...input, language: input.language ?? language });
  });
}
