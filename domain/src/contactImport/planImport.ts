import type {
  ColumnMapping,
  DuplicatePolicy,
  ImportRow,
  ImportSummary,
} from '../contract/contactImport';
import { formatAddressLines } from '../address';
import type { Contact, ContactValues } from '../contract/contacts';
import type { Language } from '../languages';
import { createDuplicateIndex, type ContactGroup, type DuplicateIndex } from './duplicates';
import { createCellMapper } from './mappedCells';
import { mergeContact } from './mergeContact';
import type { CountryLookup } from './rowAddress';
import { readContactInput, type RowInput } from './rowInput';
import { findSimilarNames } from './similarNames';
import { summarizeImport } from './summary';
import type { Table, TableRow } from './table';
import { validateRow } from './validateRow';

export interface ImportSource {
  table: Table;
  mapping: ColumnMapping;
  existingContacts: Contact[];
  findCountry: CountryLookup;
  /** For rows that state no language. */
  language?: Language;
}

export interface ImportPlan {
  newContacts: ContactValues[];
  mergedContacts: Contact[];
  summary: ImportSummary;
}

function classifyRow(
  { rowNumber, isMalformed }: TableRow,
  input: RowInput,
  index: DuplicateIndex,
): ImportRow {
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
  if (isMalformed) return { ...row, reason: 'malformed_row' };
  if (!input.name) return { ...row, reason: 'missing_name' };
  const { contact, invalidValues } = validateRow(input);
  if (!contact) return { ...row, reason: 'invalid_value', invalidValues };

  const match = index.addRow(contact, rowNumber);
  return {
    ...row,
    name: contact.name,
    email: contact.email,
    addressLines: formatAddressLines(contact.address),
    reason: match && `duplicate_${match.field}`,
    duplicate: match !== null,
    duplicateOf: match && { name: match.group.contact.name, row: match.group.rowNumber },
    invalidValues,
  };
}

function classifyRows({ table, mapping, existingContacts, findCountry, language }: ImportSource) {
  const mapCells = createCellMapper(table.headings, mapping);
  const index = createDuplicateIndex(existingContacts);
  const rows = table.rows.map(tableRow => {
    const input = readContactInput(mapCells(tableRow.cells), findCountry);
    return classifyRow(tableRow, { ...input, language: input.language ?? language }, index);
  });
  return { rows, index };
}

export function previewRows(source: ImportSource): ImportRow[] {
  const { rows } = classifyRows(source);
  const newRows = rows.filter(({ reason }) => !reason);
  const similarNames = findSimilarNames(
    source.existingContacts.map(({ name }) => name),
    newRows.map(({ name }) => name),
  );
  const similarNameByRow = new Map(newRows.map((row, index) => [row, similarNames[index]]));
  return rows.map(row => ({ ...row, similarName: similarNameByRow.get(row) ?? null }));
}

export function planImport(
  source: ImportSource,
  onDuplicate: DuplicatePolicy = 'skip',
): ImportPlan {
  const { rows, index } = classifyRows(source);
  const summary = summarizeImport(rows, onDuplicate);
  if (onDuplicate === 'skip') {
    return {
      newContacts: index.newGroups.map(({ contact }) => contact),
      mergedContacts: [],
      summary,
    };
  }
  const mergeGroup = ({ contact, duplicates }: ContactGroup) =>
    duplicates.reduce(mergeContact, contact);
  const mergedContacts = index.existingGroups
    .filter(({ duplicates }) => duplicates.length > 0)
    .map(group => ({ ...group.contact, ...mergeGroup(group) }));
  return { newContacts: index.newGroups.map(mergeGroup), mergedContacts, summary };
}
